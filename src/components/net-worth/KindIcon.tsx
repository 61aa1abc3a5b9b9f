import type { ReactNode } from 'react';
import { IconBadge } from '@/components/ui';
import { ASSET_KIND_DETAILS } from '@/constants/assetKinds';
import type { AssetKind } from '@/types/netWorth';

export function KindIcon({ kind }: { kind: AssetKind }): ReactNode {
  const { icon, color } = ASSET_KIND_DETAILS[kind];
  return <IconBadge icon={icon} hexColor={color} />;
}
