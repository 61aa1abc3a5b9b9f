import { listAccountStatements } from '@/domain/accounts/accountStatements';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { Statement } from '@/types/accounts';
import type { DateRange } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';

export type RowTables = Pick<Snapshot, 'statements' | 'transactionsByMonth'>;

/** One account's statements, and its transactions in a date range. */
export interface AccountRows {
  statements: Statement[];
  transactions: Transaction[];
}

export function getAccountRows(
  tables: RowTables,
  accountId: string,
  range: DateRange,
): AccountRows {
  return {
    statements: listAccountStatements(tables, accountId),
    transactions: listTransactionsInRange(tables.transactionsByMonth, range).filter(
      (transaction) => transaction.accountId === accountId,
    ),
  };
}

export function collectDeletedHashes(statements: readonly Statement[]): Set<string> {
  return new Set(statements.flatMap(({ deletedRowHashes }) => deletedRowHashes));
}

/** A transaction that both formats contain has two entries. A deleted row's value is null. */
export function indexByHash({
  statements,
  transactions,
}: AccountRows): Map<string, Transaction | null> {
  const rowsByHash = new Map<string, Transaction | null>();
  collectDeletedHashes(statements).forEach((hash) => rowsByHash.set(hash, null));
  for (const transaction of transactions) {
    rowsByHash.set(transaction.hash, transaction);
    if (transaction.pdfRow) {
      rowsByHash.set(transaction.pdfRow.hash, transaction);
    }
  }
  return rowsByHash;
}

/** Keeps the statements that satisfy `predicate`, and the transactions that they contain. */
export function filterAccountRows(
  accountRows: AccountRows,
  predicate: (statement: Statement) => boolean,
): AccountRows {
  const statements = accountRows.statements.filter(predicate);
  const ids = new Set(statements.map(({ id }) => id));
  const transactions = (ids.size > 0 ? accountRows.transactions : []).filter(({ statementIds }) =>
    statementIds.some((id) => ids.has(id)),
  );
  return { statements, transactions };
}
