import type { ReactNode } from 'react';
import { ListRow, Text } from '@/components/ui';
import {
  calculateEmergencyFund,
  type FundUnavailableReason,
} from '@/domain/net-worth/calculateEmergencyFund';
import { useSnapshot } from '@/hooks/useStore';

const UNAVAILABLE_WORDING: Record<FundUnavailableReason, string> = {
  'no-cash': 'Add a cash account to see this',
  'missing-rate': 'Your cash needs an exchange rate',
  'no-complete-month': 'Import a full month of statements to see this',
  'no-spend': 'There is no spending to compare with',
};

export function EmergencyFundRow(): ReactNode {
  const { fundMonths, unavailableReason } = calculateEmergencyFund(useSnapshot());
  return (
    <ListRow
      accessible
      title="Emergency fund"
      subtitle={
        unavailableReason
          ? UNAVAILABLE_WORDING[unavailableReason]
          : 'Your cash, at your usual spend'
      }
      trailing={
        <Text variant="amount">{fundMonths ? `${fundMonths.toFixed(1)} months` : '—'}</Text>
      }
    />
  );
}
