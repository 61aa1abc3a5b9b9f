import type { ReactNode } from 'react';
import { PagedListCard, Section } from '@/components/ui';
import type { Subscription } from '@/types/subscriptions';
import { SubscriptionRow } from './SubscriptionRow';

interface SubscriptionSectionProps {
  title: string;
  detail?: string;
  subscriptions: readonly Subscription[];
}

export function SubscriptionSection({
  title,
  detail,
  subscriptions,
}: SubscriptionSectionProps): ReactNode {
  if (subscriptions.length === 0) {
    return null;
  }
  return (
    <Section title={title} detail={detail}>
      <PagedListCard
        items={subscriptions}
        renderRow={(subscription) => (
          <SubscriptionRow key={subscription.id} subscription={subscription} />
        )}
      />
    </Section>
  );
}
