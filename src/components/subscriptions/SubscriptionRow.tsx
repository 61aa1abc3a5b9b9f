import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge, Text, Touchable } from '@/components/ui';
import { CADENCE_WORDING } from '@/constants/cadenceWording';
import { SPACING } from '@/constants/theme';
import { isActive } from '@/domain/subscriptions/status';
import { useTable } from '@/hooks/useStore';
import { useDistinguishingAccountName } from '@/hooks/useSubscriptions';
import { useToday } from '@/hooks/useToday';
import type { Subscription } from '@/types/subscriptions';
import { formatMoney } from '@/utils/formatMoney';
import { formatNearbyDate } from '@/utils/formatNearbyDate';
import { getRecord } from '@/utils/records';
import { openSubscription } from './openSubscription';
import { SubscriptionBadge } from './SubscriptionBadge';

function Detail({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="onSurfaceVariant">
      {text}
    </Text>
  );
}

export function SubscriptionRow({ subscription }: { subscription: Subscription }): ReactNode {
  const { id, merchant, cadence, typicalAmount, currency, lastDate, nextExpected } = subscription;
  const today = useToday();
  const { homeCurrency } = useTable('settings');
  const category = getRecord(useTable('categories'), subscription.categoryId);
  const accountName = useDistinguishingAccountName(subscription);
  // Unlike a `ListRow`, each line wraps on its own, so a long date does not narrow the name.
  return (
    <Touchable onPress={() => openSubscription(id)} style={styles.row}>
      <IconBadge icon={category.icon} hexColor={category.color} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={styles.title}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.merchant}>
              {merchant}
            </Text>
            <SubscriptionBadge subscription={subscription} />
          </View>
          <Text variant="amount" color={isActive(subscription) ? 'onSurface' : 'onSurfaceVariant'}>
            {formatMoney(typicalAmount, currency, { homeCurrency })}
          </Text>
        </View>
        <View style={styles.schedule}>
          <Detail
            text={`${CADENCE_WORDING[cadence].label} · last ${formatNearbyDate(lastDate, today)}`}
          />
          {isActive(subscription) && (
            <Detail
              text={`${nextExpected < today ? 'due' : 'next'} ${formatNearbyDate(nextExpected, today)}`}
            />
          )}
        </View>
        {accountName !== null && <Detail text={accountName} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  lines: { flex: 1, gap: SPACING.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    rowGap: SPACING.xxs,
  },
  title: {
    flexGrow: 1,
    flexBasis: '55%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  merchant: { flexShrink: 1 },
  schedule: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xxl,
    rowGap: SPACING.xxs,
  },
});
