import type { ReactNode } from 'react';
import { IconBadge } from '@/components/ui';
import { ACCOUNT_TYPES } from '@/constants/accountTypes';
import type { AccountType } from '@/types/accounts';

export function AccountIcon({ type }: { type: AccountType }): ReactNode {
  const { icon, color } = ACCOUNT_TYPES[type];
  return <IconBadge icon={icon} hexColor={color} />;
}
