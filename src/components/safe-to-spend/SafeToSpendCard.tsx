import type { ReactNode } from 'react';
import { SummaryCard } from '@/components/ui';
import type { SafeToSpend } from '@/domain/cash-flow/safeToSpend';
import { useTable } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/utils/formatMoney';
import { formatNearbyDate } from '@/utils/formatNearbyDate';
import { Decimal, ZERO } from '@/utils/money';
import { describeSafeToSpend } from './safeToSpendWording';

interface SafeToSpendCardProps {
  safeToSpend: SafeToSpend;
  onPress?: () => void;
  children?: ReactNode;
}

export function SafeToSpendCard({
  safeToSpend,
  onPress,
  children,
}: SafeToSpendCardProps): ReactNode {
  const { homeCurrency } = useTable('settings');
  const today = useToday();
  const { amount, asOfDate } = safeToSpend;
  return (
    <SummaryCard
      label="Safe to spend"
      detail={`as of ${formatNearbyDate(asOfDate, today)}`}
      amountText={formatMoney(Decimal.max(amount, ZERO), homeCurrency)}
      caption={describeSafeToSpend(safeToSpend, homeCurrency)}
      isNegative={amount.lessThan(0)}
      onPress={onPress}
    >
      {children}
    </SummaryCard>
  );
}
