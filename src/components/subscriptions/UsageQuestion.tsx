import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonPair, Card, IconBadge, ListRow, showSuccessToast, Text } from '@/components/ui';
import { CADENCE_WORDING } from '@/constants/cadenceWording';
import { SPACING } from '@/constants/theme';
import { useSnapshot } from '@/hooks/useStore';
import { useAnswerSubscriptionUsage, useDistinguishingAccountName } from '@/hooks/useSubscriptions';
import type { Subscription } from '@/types/subscriptions';
import { getMonthOfDate } from '@/utils/dates';
import { formatMonth } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { getRecord } from '@/utils/records';

/** Stays mounted without a `subscription`, so that the last answer still gets its toast. */
export function UsageQuestion({
  subscription,
}: {
  subscription: Subscription | undefined;
}): ReactNode {
  const { settings, categories } = useSnapshot();
  const accountName = useDistinguishingAccountName(subscription);
  const answer = useAnswerSubscriptionUsage();
  if (!subscription) {
    return null;
  }
  const {
    id: subscriptionId,
    merchant,
    cadence,
    firstDate,
    typicalAmount,
    currency,
  } = subscription;
  const category = getRecord(categories, subscription.categoryId);
  const history = `${CADENCE_WORDING[cadence].label} since ${formatMonth(getMonthOfDate(firstDate))}`;

  function submitAnswer(isUsed: boolean): void {
    answer.submit({ subscriptionId, isUsed }, () =>
      showSuccessToast(`${merchant} marked as ${isUsed ? 'in use' : 'unused'}`, {
        label: 'Undo',
        onPress: () => answer.mutate({ subscriptionId, isUsed: null }),
      }),
    );
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={`Still using ${merchant}?`}
        subtitle={accountName === null ? history : `${history} on ${accountName}`}
        leading={<IconBadge icon={category.icon} hexColor={category.color} />}
        trailing={<Text variant="amount">{formatMoney(typicalAmount, currency, settings)}</Text>}
      />
      <ButtonPair
        isCompact
        secondary={{ label: 'Yes, I use it', onPress: () => submitAnswer(true) }}
        primary={{ label: 'No, unused', variant: 'secondary', onPress: () => submitAnswer(false) }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
});
