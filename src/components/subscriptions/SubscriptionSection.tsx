import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard, Section, TextButton } from '@/components/ui';
import { usePagedItems } from '@/hooks/usePagedItems';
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
  const { visibleItems, hasMore, showMore } = usePagedItems(subscriptions);
  if (subscriptions.length === 0) {
    return null;
  }
  return (
    <Section title={title} detail={detail}>
      <ListCard>
        {visibleItems.map((subscription) => (
          <SubscriptionRow key={subscription.id} subscription={subscription} />
        ))}
        {hasMore && <TextButton label="Show more" onPress={showMore} style={styles.showMore} />}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  showMore: { alignItems: 'center' },
});
