import type { ReactNode } from 'react';
import { MissingRatesBanner } from '@/components/currency/MissingRatesBanner';
import { SummaryCard } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import { useSubscriptionSummary } from '@/hooks/useSubscriptions';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/text';
import { SubscriptionSection } from './SubscriptionSection';
import { UsageQuestion } from './UsageQuestion';

export function SubscriptionOverview(): ReactNode {
  const { homeCurrency } = useTable('settings');
  const summary = useSubscriptionSummary();
  const activeCount = summary.subscriptions.length;
  return (
    <>
      <SummaryCard
        label={
          activeCount > 0 ? formatCount(activeCount, 'subscription') : 'No active subscriptions'
        }
        amountText={formatMoney(summary.monthlyTotal, homeCurrency)}
        amountSuffix="a month"
        caption={
          activeCount > 0
            ? `That is ${formatMoney(summary.yearlyTotal, homeCurrency)} a year`
            : undefined
        }
      />
      <MissingRatesBanner
        currencies={summary.missingCurrencies}
        message="Charges with no rate are left out of the totals"
      />
      <UsageQuestion subscription={summary.unanswered[0]} />
      <SubscriptionSection title="Coming up" subscriptions={summary.subscriptions} />
      <SubscriptionSection
        title="Bills"
        detail={`${formatMoney(summary.monthlyBillTotal, homeCurrency)} a month`}
        subscriptions={summary.bills}
      />
      <SubscriptionSection title="Cancelled" subscriptions={summary.cancelled} />
      <SubscriptionSection title="Not subscriptions" subscriptions={summary.dismissed} />
    </>
  );
}
