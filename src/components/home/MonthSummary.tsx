import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FreshnessBanner } from '@/components/safe-to-spend/FreshnessBanner';
import { SafeToSpendCard } from '@/components/safe-to-spend/SafeToSpendCard';
import { SummaryCard } from '@/components/ui';
import type { HomeOverview } from '@/domain/cash-flow/homeOverview';
import { useTable } from '@/hooks/useStore';
import { formatMonth } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { MonthFigures } from './MonthFigures';

function LeftOverCard({ overview }: { overview: HomeOverview }): ReactNode {
  const { homeCurrency } = useTable('settings');
  const { month, totals } = overview;
  const leftOver = totals.income.minus(totals.spend);
  const isOverspent = leftOver.lessThan(0);
  return (
    <SummaryCard
      label={`${isOverspent ? 'Overspent' : 'Left over'} in ${formatMonth(month, 'longMonth')}`}
      amountText={formatMoney(leftOver.abs(), homeCurrency)}
      caption={isOverspent ? 'More went out than came in' : 'What came in, less what you spent'}
      isNegative={isOverspent}
    >
      <MonthFigures overview={overview} />
    </SummaryCard>
  );
}

/** Shows safe to spend for the latest month, and what was left over for an earlier one. */
export function MonthSummary({ overview }: { overview: HomeOverview }): ReactNode {
  const { safeToSpend } = overview;
  if (!safeToSpend) {
    return <LeftOverCard overview={overview} />;
  }
  return (
    <>
      <SafeToSpendCard safeToSpend={safeToSpend} onPress={() => router.navigate('/safe-to-spend')}>
        <MonthFigures overview={overview} />
      </SafeToSpendCard>
      {safeToSpend.needsNewerStatement && <FreshnessBanner safeToSpend={safeToSpend} />}
    </>
  );
}
