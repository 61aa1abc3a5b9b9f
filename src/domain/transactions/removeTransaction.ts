import difference from 'lodash/difference';
import union from 'lodash/union';
import type { Statement } from '@/types/accounts';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { getMonthOfDate } from '@/utils/dates';
import { findRecord } from '@/utils/records';
import { addTransactions, findTransaction, updateTransactions } from './partitions';

function updateDeletedRowHashes(
  statements: readonly Statement[],
  { statementIds, hash, pdfRow }: Transaction,
  combineHashes: (existingHashes: string[], rowHashes: string[]) => string[],
): Statement[] {
  const rowHashes = pdfRow ? [hash, pdfRow.hash] : [hash];
  return statements.map((statement) =>
    statementIds.includes(statement.id)
      ? { ...statement, deletedRowHashes: combineHashes(statement.deletedRowHashes, rowHashes) }
      : statement,
  );
}

/** Also records the deletion in the row's statements, so a later import does not bring it back. */
export function removeTransaction(snapshot: Snapshot, transaction: Transaction): Snapshot {
  return {
    ...snapshot,
    statements: updateDeletedRowHashes(snapshot.statements, transaction, union),
    transactionsByMonth: updateTransactions(
      snapshot.transactionsByMonth,
      (row) => (row.id === transaction.id ? null : row),
      [getMonthOfDate(transaction.date)],
    ),
  };
}

/** Reverses `removeTransaction`, unless the row exists or a record that it refers to is gone. */
export function reinsertTransaction(snapshot: Snapshot, transaction: Transaction): Snapshot {
  const { accountId, categoryId, statementIds } = transaction;
  const hasValidReferences =
    findRecord(snapshot.accounts, accountId) &&
    findRecord(snapshot.categories, categoryId) &&
    statementIds.every((id) => findRecord(snapshot.statements, id));
  if (!hasValidReferences || findTransaction(snapshot.transactionsByMonth, transaction)) {
    return snapshot;
  }
  return {
    ...snapshot,
    statements: updateDeletedRowHashes(snapshot.statements, transaction, difference),
    transactionsByMonth: addTransactions(snapshot.transactionsByMonth, [transaction]),
  };
}
