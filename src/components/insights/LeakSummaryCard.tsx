import type { ReactNode } from 'react';
import { SummaryCard } from '@/components/ui';
import { useLeakSummary } from '@/hooks/useInsights';
import { useTable } from '@/hooks/useStore';
import { formatMoney } from '@/utils/formatMoney';
import { formatList } from '@/utils/text';

export function LeakSummaryCard(): ReactNode {
  const { homeCurrency } = useTable('settings');
  const { yearlyTotal, labels } = useLeakSummary();
  if (yearlyTotal.isZero()) {
    return null;
  }
  return (
    <SummaryCard
      label="Possible leaks"
      amountText={formatMoney(yearlyTotal, homeCurrency)}
      amountSuffix="a year"
      caption={`From ${formatList(labels)}`}
    />
  );
}
