import type { Categorizer } from '@/domain/statements/import/Categorizer';
import { unlinkStatements } from '@/domain/statements/import/unlinkStatements';
import {
  addTransactions,
  listTransactions,
  updateTransactions,
} from '@/domain/transactions/partitions';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { removeRecord } from '@/utils/records';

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

/** Removes a statement and the transactions that no other statement contains. */
export function removeStatement(
  snapshot: Snapshot,
  statementId: string,
  categorizeRow: Categorizer,
): Snapshot {
  const statements = removeRecord(snapshot.statements, statementId);
  // A row that gets its PDF date back is removed and added again, to keep the partitions sorted.
  const restoredRows: Transaction[] = [];

  function unlinkTransaction(transaction: Transaction): Transaction | null {
    if (!transaction.statementIds.includes(statementId)) {
      return transaction;
    }
    if (transaction.statementIds.length === 1) {
      return null;
    }
    const unlinkedRow = unlinkStatements(snapshot, transaction, [statementId], categorizeRow);
    if (unlinkedRow.date === transaction.date) {
      return unlinkedRow;
    }
    restoredRows.push(unlinkedRow);
    return null;
  }

  const keptPartitions = updateTransactions(snapshot.transactionsByMonth, unlinkTransaction);
  return {
    ...snapshot,
    statements,
    transactionsByMonth: addTransactions(keptPartitions, restoredRows),
  };
}
