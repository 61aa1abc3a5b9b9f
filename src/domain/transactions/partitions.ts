import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { DateRange, IsoMonth } from '@/types/primitives';
import type { Transaction, TransactionKey, TransactionsByMonth } from '@/types/transactions';
import { getMonthOfDate, isDateInRange } from '@/utils/dates';
import { memoizeByIdentity } from '@/utils/memoize';

/** Lists the months that have transactions, oldest first. */
export const listTransactionMonths = memoizeByIdentity(
  (partitions: TransactionsByMonth): readonly IsoMonth[] => Object.keys(partitions).sort(),
);

function concatPartitions(
  partitions: TransactionsByMonth,
  months: readonly IsoMonth[],
): Transaction[] {
  return ([] as Transaction[]).concat(...months.map((month) => partitions[month] ?? []));
}

/** Lists every transaction, oldest first. */
export const listTransactions = memoizeByIdentity(
  (partitions: TransactionsByMonth): readonly Transaction[] =>
    concatPartitions(partitions, listTransactionMonths(partitions)),
);

/** Lists the transactions in `range`, oldest first. Reads only the partitions that overlap it. */
export function listTransactionsInRange(
  partitions: TransactionsByMonth,
  range: DateRange,
): Transaction[] {
  const months = listTransactionMonths(partitions).filter(
    (month) => month >= getMonthOfDate(range.start) && month <= getMonthOfDate(range.end),
  );
  return concatPartitions(partitions, months).filter(({ date }) => isDateInRange(date, range));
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
  const additionsByMonth = groupBy(transactions, ({ date }) => getMonthOfDate(date));
  for (const [month, additions] of Object.entries(additionsByMonth)) {
    result[month] = sortBy((partitions[month] ?? []).concat(additions), ({ date }) => date);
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
