import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { DecimalString, IsoDate } from '@/types/primitives';
import type { Subscription } from '@/types/subscriptions';
import type { Transaction, TransactionsByMonth } from '@/types/transactions';
import { getAbsoluteAmount } from '@/utils/money';

export interface PricePeriod {
  /** Positive. */
  amount: DecimalString;
  /** Null for the first period. */
  previousAmount: DecimalString | null;
  startDate: IsoDate;
  chargeCount: number;
}

export function findTransactionSubscription(
  subscriptions: readonly Subscription[],
  { id, merchant }: Transaction,
): Subscription | undefined {
  return subscriptions.find(
    (item) => item.merchant === merchant && item.transactionIds.includes(id),
  );
}

/** Lists the transactions of `subscription`, oldest first. */
export function listSubscriptionCharges(
  partitions: TransactionsByMonth,
  { merchant, firstDate, lastDate, transactionIds }: Subscription,
): Transaction[] {
  return listTransactionsInRange(partitions, { start: firstDate, end: lastDate }).filter(
    (row) => row.merchant === merchant && transactionIds.includes(row.id),
  );
}

/** Groups consecutive `charges` of the same amount, oldest first. */
export function listPricePeriods(charges: readonly Transaction[]): PricePeriod[] {
  const periods: PricePeriod[] = [];
  for (const charge of charges) {
    const amount = getAbsoluteAmount(charge.amount);
    const current = periods.at(-1);
    if (current?.amount === amount) {
      current.chargeCount += 1;
    } else {
      const previousAmount = current?.amount ?? null;
      periods.push({ amount, previousAmount, startDate: charge.date, chargeCount: 1 });
    }
  }
  return periods;
}
