import findLast from 'lodash/findLast';
import { findTransactionSubscription } from '@/domain/subscriptions/subscriptionCharges';
import { listTransactions } from '@/domain/transactions/partitions';
import { cancelSubscription, markRecurring } from '@/services/subscriptions';
import type { ServiceContext } from '@/types/dependencies';
import type { Transaction } from '@/types/transactions';
import { addDaysToDate, toLocalDate } from '@/utils/dates';
import {
  CANCELLED_SUBSCRIPTION_DESCRIPTION,
  YEARLY_SUBSCRIPTION_DESCRIPTION,
} from './sampleLedger';

const CANCELLATION_LEAD_DAYS = 12;

/** Makes the two decisions without which there is no renewal or cancellation insight. */
export async function addSampleDecisions({ store }: Pick<ServiceContext, 'store'>): Promise<void> {
  const { transactionsByMonth, subscriptions } = store.getSnapshot();
  const findLatestRow = (description: string): Transaction | undefined =>
    findLast(listTransactions(transactionsByMonth), (row) => row.description === description);

  const yearlyCharge = findLatestRow(YEARLY_SUBSCRIPTION_DESCRIPTION);
  if (yearlyCharge) {
    await markRecurring({ store }, { transactionKey: yearlyCharge, cadence: 'yearly' });
  }

  const lateCharge = findLatestRow(CANCELLED_SUBSCRIPTION_DESCRIPTION);
  const subscription = lateCharge && findTransactionSubscription(subscriptions, lateCharge);
  if (subscription) {
    const cancellationTime = toLocalDate(
      addDaysToDate(subscription.lastDate, -CANCELLATION_LEAD_DAYS),
    );
    await cancelSubscription(
      { store, clock: { getCurrentTime: () => cancellationTime } },
      subscription.id,
    );
  }
}
