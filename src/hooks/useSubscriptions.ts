import { useMemo } from 'react';
import { listSubscriptionCharges } from '@/domain/subscriptions/subscriptionCharges';
import {
  summarizeSubscriptions,
  type SubscriptionSummary,
} from '@/domain/subscriptions/summarizeSubscriptions';
import {
  answerSubscriptionUsage,
  cancelSubscription,
  dismissSubscription,
  markRecurring,
  restoreSubscription,
  type RecurringMark,
  type UsageAnswer,
} from '@/services/subscriptions';
import type { Subscription } from '@/types/subscriptions';
import type { Transaction } from '@/types/transactions';
import { getRecord } from '@/utils/records';
import { useServiceMutation, type ServiceMutation } from './useService';
import { useSnapshot, useTable } from './useStore';

export function useSubscriptionSummary(): SubscriptionSummary {
  const snapshot = useSnapshot();
  return useMemo(() => summarizeSubscriptions(snapshot), [snapshot]);
}

/** Matches any of a subscription's charges, because an earlier import changes its own ID. */
export function useSubscription(id: string): Subscription | undefined {
  return useTable('subscriptions').find(({ transactionIds }) => transactionIds.includes(id));
}

/** Returns null unless another account has a subscription to the same merchant. */
export function useDistinguishingAccountName(
  subscription: Subscription | undefined,
): string | null {
  const accounts = useTable('accounts');
  const isAmbiguous = useTable('subscriptions').some(
    ({ merchant, accountId }) =>
      merchant === subscription?.merchant && accountId !== subscription.accountId,
  );
  return subscription && isAmbiguous ? getRecord(accounts, subscription.accountId).name : null;
}

export function useSubscriptionCharges(subscription: Subscription): Transaction[] {
  const partitions = useTable('transactionsByMonth');
  return useMemo(
    () => listSubscriptionCharges(partitions, subscription),
    [partitions, subscription],
  );
}

export function useAnswerSubscriptionUsage(): ServiceMutation<UsageAnswer> {
  return useServiceMutation(answerSubscriptionUsage);
}

export function useDismissSubscription(): ServiceMutation<string> {
  return useServiceMutation(dismissSubscription);
}

export function useCancelSubscription(): ServiceMutation<string> {
  return useServiceMutation(cancelSubscription);
}

export function useRestoreSubscription(): ServiceMutation<string> {
  return useServiceMutation(restoreSubscription);
}

export function useMarkRecurring(): ServiceMutation<RecurringMark> {
  return useServiceMutation(markRecurring);
}
