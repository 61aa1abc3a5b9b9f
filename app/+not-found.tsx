import type { ReactNode } from 'react';
import { NotFoundScreen } from '@/components/ui';

export default function UnknownRouteScreen(): ReactNode {
  return <NotFoundScreen subject="page" />;
}
