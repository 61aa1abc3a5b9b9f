import type { ReactNode } from 'react';
import { SummaryCard } from '@/components/ui';
import { CADENCE_WORDING } from '@/constants/cadenceWording';
import { calculateYearlyCost } from '@/domain/subscriptions/summarizeSubscriptions';
import { useTable } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { CurrencyCode, IsoDate } from '@/types/primitives';
import type { Subscription } from '@/types/subscriptions';
import { MONTHS_PER_YEAR } from '@/utils/dates';
import { formatMoney } from '@/utils/formatMoney';
import { formatNearbyDate } from '@/utils/formatNearbyDate';

function describeStatus(
  subscription: Subscription,
  today: IsoDate,
  homeCurrency: CurrencyCode,
): { label: string; caption: string } {
  const { status, cancelledOn, cadence, currency, nextExpected } = subscription;
  if (status === 'dismissed') {
    return { label: 'Not a subscription', caption: 'Left out of subscription totals and alerts' };
  }
  if (status === 'cancelled') {
    const caption = cancelledOn
      ? `You marked it cancelled on ${formatNearbyDate(cancelledOn, today)}`
      : 'Your statements show that the charges stopped';
    return { label: 'Cancelled', caption };
  }
  const yearlyCost = calculateYearlyCost(subscription);
  const isYearly = cadence === 'yearly';
  const equivalentCost = isYearly ? yearlyCost.dividedBy(MONTHS_PER_YEAR) : yearlyCost;
  const { period } = CADENCE_WORDING[isYearly ? 'monthly' : 'yearly'];
  return {
    label: `${nextExpected < today ? 'Was due' : 'Next charge'} ${formatNearbyDate(nextExpected, today)}`,
    caption: `That is ${formatMoney(equivalentCost, currency, { homeCurrency })} ${period}`,
  };
}

export function SubscriptionSummaryCard({
  subscription,
}: {
  subscription: Subscription;
}): ReactNode {
  const today = useToday();
  const { homeCurrency } = useTable('settings');
  return (
    <SummaryCard
      {...describeStatus(subscription, today, homeCurrency)}
      amountText={formatMoney(subscription.typicalAmount, subscription.currency, { homeCurrency })}
      amountSuffix={CADENCE_WORDING[subscription.cadence].period}
    />
  );
}
