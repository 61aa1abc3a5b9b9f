import type { ReactNode } from 'react';
import { ListCard, SwitchRow, ValueRow } from '@/components/ui';
import { isActive } from '@/domain/subscriptions/status';
import { useSnapshot } from '@/hooks/useStore';
import { useAnswerSubscriptionUsage } from '@/hooks/useSubscriptions';
import type { Subscription } from '@/types/subscriptions';
import type { Transaction } from '@/types/transactions';
import { getMonthOfDate } from '@/utils/dates';
import { formatMonth } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { sumByAmount } from '@/utils/money';
import { getRecord } from '@/utils/records';

interface SubscriptionFactsProps {
  subscription: Subscription;
  charges: readonly Transaction[];
}

export function SubscriptionFacts({ subscription, charges }: SubscriptionFactsProps): ReactNode {
  const { id, accountId, categoryId, currency, firstDate, isBill, unusedHint } = subscription;
  const { settings, accounts, categories } = useSnapshot();
  const answer = useAnswerSubscriptionUsage();
  const paidTotal = sumByAmount(charges).negated();
  return (
    <ListCard>
      <ValueRow label="Account" value={getRecord(accounts, accountId).name} />
      <ValueRow label="Category" value={getRecord(categories, categoryId).name} />
      <ValueRow
        label={`Paid since ${formatMonth(getMonthOfDate(firstDate))}`}
        value={formatMoney(paidTotal, currency, settings)}
      />
      {!isBill && isActive(subscription) && (
        <SwitchRow
          label="Unused"
          description="Count it as a possible leak"
          value={unusedHint}
          onChange={(isUnused) => answer.mutate({ subscriptionId: id, isUsed: !isUnused })}
        />
      )}
    </ListCard>
  );
}
