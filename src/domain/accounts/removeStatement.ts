import type { Categorizer } from '@/domain/statements/import/Categorizer';
import { replaceSourceRow } from '@/domain/statements/import/replaceSourceRow';
import {
  addTransactions,
  listTransactions,
  updateTransactions,
} from '@/domain/transactions/partitions';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { getRecord, removeRecord } from '@/utils/records';

export interface StatementRowCounts {
  /** The transactions that no other statement contains, which go with the statement. */
  exclusiveCount: number;
  sharedCount: number;
}

export function countStatementRows(
  { transactionsByMonth }: Pick<Snapshot, 'transactionsByMonth'>,
  statementId: string,
): StatementRowCounts {
  const rows = listTransactions(transactionsByMonth).filter(({ statementIds }) =>
    statementIds.includes(statementId),
  );
  const exclusiveCount = rows.filter(({ statementIds }) => statementIds.length === 1).length;
  return { exclusiveCount, sharedCount: rows.length - exclusiveCount };
}

/**
 * Removes a statement and the transactions that no other statement contains. A transaction that
 * only PDF statements still contain gets its PDF date and description back.
 */
export function removeStatement(
  snapshot: Snapshot,
  statementId: string,
  categorizeRow: Categorizer,
): Snapshot {
  const statements = removeRecord(snapshot.statements, statementId);
  // A restored row is removed and added again, because its date may move it to another partition.
  const restoredRows: Transaction[] = [];

  function unlinkTransaction(transaction: Transaction): Transaction | null {
    if (!transaction.statementIds.includes(statementId)) {
      return transaction;
    }
    const statementIds = transaction.statementIds.filter((id) => id !== statementId);
    if (statementIds.length === 0) {
      return null;
    }
    const unlinkedRow = { ...transaction, statementIds };
    const { pdfRow } = transaction;
    if (!pdfRow) {
      return unlinkedRow;
    }
    const formats = new Set(statementIds.map((id) => getRecord(statements, id).format));
    if (formats.size === 1) {
      delete unlinkedRow.pdfRow;
    }
    if (formats.has('csv')) {
      return unlinkedRow;
    }
    const sourceRow = { ...pdfRow, amount: transaction.amount };
    restoredRows.push(replaceSourceRow(snapshot, unlinkedRow, sourceRow, categorizeRow));
    return null;
  }

  const keptPartitions = updateTransactions(snapshot.transactionsByMonth, unlinkTransaction);
  return {
    ...snapshot,
    statements,
    transactionsByMonth: addTransactions(keptPartitions, restoredRows),
  };
}
