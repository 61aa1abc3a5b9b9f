import { calculateSafeToSpend } from '@/domain/cash-flow/safeToSpend';
import { calculateMonthlyTotals } from '@/domain/cash-flow/totals';
import { findInsights } from '@/domain/insights/findInsights';
import { listTransactionMonths, listTransactions } from '@/domain/transactions/partitions';
import type { IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { toDecimalString } from '@/utils/money';
import { getRecord } from '@/utils/records';

/** Describes the stored rows and the figures derived from them, without IDs or timestamps. */
export function inspectSnapshot(snapshot: Snapshot, today: IsoDate): object {
  const { accounts, categories, subscriptions, transactionsByMonth } = snapshot;
  const safeToSpend = calculateSafeToSpend(snapshot, today);
  return {
    transactions: listTransactions(transactionsByMonth).map((transaction) => ({
      date: transaction.date,
      amount: transaction.amount,
      currency: transaction.currency,
      description: transaction.description,
      merchant: transaction.merchant,
      category: getRecord(categories, transaction.categoryId).name,
      categorySource: transaction.categorySource,
      account: getRecord(accounts, transaction.accountId).name,
    })),
    monthlyTotals: listTransactionMonths(transactionsByMonth).map((month) => {
      const { spend, income } = calculateMonthlyTotals(snapshot, month);
      return { month, spend: toDecimalString(spend), income: toDecimalString(income) };
    }),
    safeToSpend: safeToSpend && toDecimalString(safeToSpend.amount),
    subscriptions: subscriptions.map((subscription) => {
      const { merchant, cadence, typicalAmount, status, isBill } = subscription;
      const account = getRecord(accounts, subscription.accountId).name;
      return { merchant, cadence, typicalAmount, status, isBill, account };
    }),
    insights: findInsights(snapshot, today).map(({ kind, merchant, title, message }) => ({
      kind,
      merchant,
      title,
      message,
    })),
  };
}
