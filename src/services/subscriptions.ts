import {
  recordAnswers,
  recordRecurringMark,
  recordRestoration,
} from '@/domain/subscriptions/recordDecision';
import { findTransaction } from '@/domain/transactions/partitions';
import type { ServiceContext } from '@/types/dependencies';
import type { Snapshot, Store } from '@/types/store';
import type { Subscription, SubscriptionCadence } from '@/types/subscriptions';
import type { TransactionKey } from '@/types/transactions';
import { toIsoDate } from '@/utils/dates';
import { findRecord } from '@/utils/records';

type StoreContext = Pick<ServiceContext, 'store'>;

export interface UsageAnswer {
  subscriptionId: string;
  /** Null withdraws the answer. */
  isUsed: boolean | null;
}

export interface RecurringMark {
  transactionKey: TransactionKey;
  /** Null removes the mark. */
  cadence: SubscriptionCadence | null;
}

/** Commits nothing when an earlier commit removed the subscription, as before a late Undo. */
function commitDecision(
  store: Store,
  subscriptionId: string,
  recordDecision: (snapshot: Snapshot, subscription: Subscription) => Partial<Snapshot>,
): Promise<void> {
  return store.commit((snapshot) => {
    const subscription = findRecord(snapshot.subscriptions, subscriptionId);
    return subscription ? recordDecision(snapshot, subscription) : {};
  });
}

export function answerSubscriptionUsage(
  { store }: StoreContext,
  { subscriptionId, isUsed }: UsageAnswer,
): Promise<void> {
  return commitDecision(store, subscriptionId, (snapshot, subscription) =>
    recordAnswers(snapshot, subscription, { isUsed }),
  );
}

export function dismissSubscription(
  { store }: StoreContext,
  subscriptionId: string,
): Promise<void> {
  return commitDecision(store, subscriptionId, (snapshot, subscription) =>
    recordAnswers(snapshot, subscription, { isDismissed: true }),
  );
}

export function cancelSubscription(
  { store, clock }: Pick<ServiceContext, 'store' | 'clock'>,
  subscriptionId: string,
): Promise<void> {
  return commitDecision(store, subscriptionId, (snapshot, subscription) =>
    recordAnswers(snapshot, subscription, { cancelledOn: toIsoDate(clock.getCurrentTime()) }),
  );
}

export function restoreSubscription(
  { store }: StoreContext,
  subscriptionId: string,
): Promise<void> {
  return commitDecision(store, subscriptionId, recordRestoration);
}

export function markRecurring(
  { store }: StoreContext,
  { transactionKey, cadence }: RecurringMark,
): Promise<void> {
  return store.commit((snapshot) => {
    const transaction = findTransaction(snapshot.transactionsByMonth, transactionKey);
    return transaction ? recordRecurringMark(snapshot, transaction, cadence) : {};
  });
}
