import type { ReactNode } from 'react';
import { Badge } from '@/components/ui';
import { isActive } from '@/domain/subscriptions/status';
import { useSubscriptionInsights } from '@/hooks/useInsights';
import { useTable } from '@/hooks/useStore';
import type { Subscription } from '@/types/subscriptions';
import { formatMoney } from '@/utils/formatMoney';
import { Decimal } from '@/utils/money';

/** Shows the most urgent fact about `subscription`, if there is one. */
export function SubscriptionBadge({ subscription }: { subscription: Subscription }): ReactNode {
  const { id, currency, typicalAmount, priceIncrease, unusedHint } = subscription;
  const { homeCurrency } = useTable('settings');
  const insightKinds = useSubscriptionInsights(id).map(({ kind }) => kind);

  if (insightKinds.includes('charge_after_cancellation')) {
    return <Badge label="Charged again" tone="error" />;
  }
  if (insightKinds.includes('duplicate_subscription')) {
    return <Badge label="Paid twice" tone="error" />;
  }
  if (unusedHint && isActive(subscription)) {
    return <Badge label="Unused?" tone="warning" />;
  }
  if (insightKinds.includes('upcoming_renewal')) {
    return <Badge label="Renews soon" tone="primary" />;
  }
  if (priceIncrease && insightKinds.includes('price_increase')) {
    const increase = new Decimal(typicalAmount).minus(priceIncrease.previousAmount);
    return (
      <Badge label={`↑ ${formatMoney(increase, currency, { homeCurrency })}`} tone="warning" />
    );
  }
  return null;
}
