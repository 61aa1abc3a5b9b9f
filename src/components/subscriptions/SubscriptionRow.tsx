import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge, ListRow, Text } from '@/components/ui';
import { CADENCE_WORDING } from '@/constants/cadenceWording';
import { SPACING } from '@/constants/theme';
import { isActive } from '@/domain/subscriptions/status';
import { useTable } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { Subscription } from '@/types/subscriptions';
import { formatMoney } from '@/utils/formatMoney';
import { formatNearbyDate } from '@/utils/formatNearbyDate';
import { getRecord } from '@/utils/records';
import { openSubscription } from './openSubscription';
import { SubscriptionBadge } from './SubscriptionBadge';

export function SubscriptionRow({ subscription }: { subscription: Subscription }): ReactNode {
  const { id, merchant, cadence, typicalAmount, currency, lastDate, nextExpected } = subscription;
  const today = useToday();
  const { homeCurrency } = useTable('settings');
  const category = getRecord(useTable('categories'), subscription.categoryId);
  return (
    <ListRow
      title={merchant}
      titleAccessory={<SubscriptionBadge subscription={subscription} />}
      subtitle={`${CADENCE_WORDING[cadence].label} · last ${formatNearbyDate(lastDate, today)}`}
      leading={<IconBadge icon={category.icon} hexColor={category.color} />}
      trailing={
        <View style={styles.trailing}>
          <Text variant="amount" color={isActive(subscription) ? 'onSurface' : 'onSurfaceVariant'}>
            {formatMoney(typicalAmount, currency, { homeCurrency })}
          </Text>
          {isActive(subscription) && (
            <Text variant="caption" color="onSurfaceVariant">
              {nextExpected < today ? 'due' : 'next'} {formatNearbyDate(nextExpected, today)}
            </Text>
          )}
        </View>
      }
      hasChevron={false}
      onPress={() => openSubscription(id)}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: SPACING.xxs },
});
