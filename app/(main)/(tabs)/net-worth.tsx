import type { ReactNode } from 'react';
import { Screen, ScreenHeader } from '@/components/ui';

export default function NetWorthScreen(): ReactNode {
  return (
    <Screen isTab header={<ScreenHeader overline="Pocketfold" title="NetWorth" />}>
      {null}
    </Screen>
  );
}
