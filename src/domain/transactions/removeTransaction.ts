import difference from 'lodash/difference';
import union from 'lodash/union';
import xor from 'lodash/xor';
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

/** False once an import, a deletion or an edit has changed a record that `transaction` relies on. */
function canReinsert(
  { accounts, categories, statements }: Snapshot,
  transaction: Transaction,
): boolean {
  const { accountId, categoryId, baseCategory, currency, hash, statementIds } = transaction;
  const recordingStatementIds = statements
    .filter((statement) => statement.accountId === accountId)
    .filter(({ deletedRowHashes }) => deletedRowHashes.includes(hash))
    .map(({ id }) => id);
  return (
    findRecord(accounts, accountId)?.currency === currency &&
    [categoryId, baseCategory?.categoryId ?? categoryId].every((id) =>
      findRecord(categories, id),
    ) &&
    xor(recordingStatementIds, statementIds).length === 0
  );
}

/** Reverses `removeTransaction`, unless the row exists or is out of date. */
export function reinsertTransaction(snapshot: Snapshot, transaction: Transaction): Snapshot {
  if (
    !canReinsert(snapshot, transaction) ||
    findTransaction(snapshot.transactionsByMonth, transaction)
  ) {
    return snapshot;
  }
  return {
    ...snapshot,
    statements: updateDeletedRowHashes(snapshot.statements, transaction, difference),
    transactionsByMonth: addTransactions(snapshot.transactionsByMonth, [transaction]),
  };
}
