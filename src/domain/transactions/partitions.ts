import type { DateRange, IsoMonth } from '@/types/primitives';
import type { Transaction, TransactionKey, TransactionsByMonth } from '@/types/transactions';
import { getMonthOfDate, isDateInRange, sortByDate } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { memoizeByIdentity } from '@/utils/memoize';

/** Lists the months that have transactions, oldest first. */
export const listTransactionMonths = memoizeByIdentity(
  (partitions: TransactionsByMonth): readonly IsoMonth[] => Object.keys(partitions).sort(),
);

/** Faster than `flat` on Hermes. */
export function concatPartitions(partitions: readonly (readonly Transaction[])[]): Transaction[] {
  return ([] as Transaction[]).concat(...partitions);
}

/** Lists every transaction, oldest first. */
export const listTransactions = memoizeByIdentity(
  (partitions: TransactionsByMonth): readonly Transaction[] =>
    concatPartitions(listTransactionMonths(partitions).map((month) => partitions[month] ?? [])),
);

/** Lists the transactions in `range`, oldest first. Reads only the partitions that overlap it. */
export function listTransactionsInRange(
  partitions: TransactionsByMonth,
  range: DateRange,
): Transaction[] {
  const firstMonth = getMonthOfDate(range.start);
  const lastMonth = getMonthOfDate(range.end);
  const rowsByMonth = listTransactionMonths(partitions)
    .filter((month) => month >= firstMonth && month <= lastMonth)
    .map((month) => {
      const rows = partitions[month] ?? [];
      const isBoundaryMonth = month === firstMonth || month === lastMonth;
      return isBoundaryMonth ? rows.filter(({ date }) => isDateInRange(date, range)) : rows;
    });
  return concatPartitions(rowsByMonth);
}

export function findTransaction(
  partitions: TransactionsByMonth,
  key: TransactionKey,
): Transaction | undefined {
  return partitions[getMonthOfDate(key.date)]?.find(({ id }) => id === key.id);
}

/** Within a date, `transactions` keep their order and follow the existing rows. */
export function addTransactions(
  partitions: TransactionsByMonth,
  transactions: readonly Transaction[],
): TransactionsByMonth {
  const result = { ...partitions };
  const additionsByMonth = groupByKey(transactions, ({ date }) => getMonthOfDate(date));
  for (const [month, additions] of additionsByMonth) {
    result[month] = sortByDate((partitions[month] ?? []).concat(additions));
  }
  return result;
}

/**
 * Applies `updateTransaction` to the rows of `months`. It returns its argument to keep a row, a
 * copy with the same `date` to change it, or null to delete it. Unchanged partitions keep their
 * identity, so a commit does not write them again.
 */
export function updateTransactions(
  partitions: TransactionsByMonth,
  updateTransaction: (transaction: Transaction) => Transaction | null,
  months: readonly IsoMonth[] = listTransactionMonths(partitions),
): TransactionsByMonth {
  const result = { ...partitions };
  let hasChanges = false;
  for (const month of months) {
    const rows = partitions[month] ?? [];
    const updatedRows = rows.map((row) => updateTransaction(row));
    if (updatedRows.every((row, index) => row === rows[index])) {
      continue;
    }
    hasChanges = true;
    const remainingRows = updatedRows.filter((row) => row !== null);
    if (remainingRows.length > 0) {
      result[month] = remainingRows;
    } else {
      delete result[month];
    }
  }
  return hasChanges ? result : partitions;
}
