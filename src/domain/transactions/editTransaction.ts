import { recomputeEditedPatterns } from '@/domain/patterns/recomputePatterns';
import type { Snapshot } from '@/types/store';
import type { Transaction, TransactionKey } from '@/types/transactions';
import { getMonthOfDate } from '@/utils/dates';
import { assignCategory } from './assignCategory';
import { findTransaction, updateTransactions } from './partitions';

export type TransactionChanges = Partial<
  Pick<Transaction, 'merchant' | 'categoryId' | 'note' | 'excluded'>
>;

/** Applies `changes` to one row. A changed category becomes the user's own. */
export function applyTransactionChanges(
  snapshot: Snapshot,
  key: TransactionKey,
  changes: TransactionChanges,
): Snapshot {
  const previous = findTransaction(snapshot.transactionsByMonth, key);
  if (!previous) {
    return snapshot;
  }
  const { categoryId, ...fields } = changes;
  const categorized = categoryId
    ? assignCategory(previous, { categoryId, categorySource: 'user' })
    : previous;
  const updated = { ...categorized, ...fields };
  const transactionsByMonth = updateTransactions(
    snapshot.transactionsByMonth,
    (row) => (row === previous ? updated : row),
    [getMonthOfDate(key.date)],
  );
  const edited = { ...snapshot, transactionsByMonth };
  const isNoteOnly = Object.keys(changes).every((field) => field === 'note');
  return isNoteOnly ? edited : recomputeEditedPatterns(snapshot, edited);
}
