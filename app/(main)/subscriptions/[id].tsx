import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChargeHistory } from '@/components/subscriptions/ChargeHistory';
import { PriceHistory } from '@/components/subscriptions/PriceHistory';
import { SubscriptionActions } from '@/components/subscriptions/SubscriptionActions';
import { SubscriptionFacts } from '@/components/subscriptions/SubscriptionFacts';
import { SubscriptionFindings } from '@/components/subscriptions/SubscriptionFindings';
import { SubscriptionSummaryCard } from '@/components/subscriptions/SubscriptionSummaryCard';
import { NotFoundScreen, Screen, ScreenHeader } from '@/components/ui';
import { useSubscription, useSubscriptionCharges } from '@/hooks/useSubscriptions';
import type { Subscription } from '@/types/subscriptions';

function SubscriptionDetail({ subscription }: { subscription: Subscription }): ReactNode {
  const { id, merchant, currency, isBill } = subscription;
  const charges = useSubscriptionCharges(subscription);
  const overline = isBill ? 'Bill' : 'Subscription';
  return (
    <Screen header={<ScreenHeader overline={overline} title={merchant} navigation="back" />}>
      <SubscriptionSummaryCard subscription={subscription} />
      <SubscriptionFindings subscriptionId={id} />
      <SubscriptionFacts subscription={subscription} charges={charges} />
      <SubscriptionActions subscription={subscription} />
      <PriceHistory charges={charges} currency={currency} />
      <ChargeHistory subscription={subscription} charges={charges} />
    </Screen>
  );
}

export default function SubscriptionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const subscription = useSubscription(id);
  return subscription ? (
    <SubscriptionDetail subscription={subscription} />
  ) : (
    <NotFoundScreen subject="subscription" />
  );
}
