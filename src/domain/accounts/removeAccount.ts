import { unlinkAccountItems } from '@/domain/net-worth/unlinkAccountItems';
import { updateTransactions } from '@/domain/transactions/partitions';
import type { Snapshot } from '@/types/store';
import { removeRecord } from '@/utils/records';

/** Removes an account with its statements and transactions. A linked net worth item stays. */
export function removeAccount(snapshot: Snapshot, accountId: string): Snapshot {
  return {
    ...snapshot,
    ...unlinkAccountItems(snapshot, accountId),
    accounts: removeRecord(snapshot.accounts, accountId),
    statements: snapshot.statements.filter((statement) => statement.accountId !== accountId),
    transactionsByMonth: updateTransactions(snapshot.transactionsByMonth, (transaction) =>
      transaction.accountId === accountId ? null : transaction,
    ),
  };
}
