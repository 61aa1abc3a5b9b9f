import { listTransactions } from '@/domain/transactions/partitions';
import { buildSnapshot } from './builders';
import { createTestContext } from './createTestContext';

/** Returns a service context that holds `transactions`, with a reader for the current rows. */
export async function createLedgerContext(transactions, tables = {}) {
  const context = await createTestContext({ snapshot: buildSnapshot({ transactions, ...tables }) });
  return {
    ...context,
    listRows: () => listTransactions(context.store.getSnapshot().transactionsByMonth),
  };
}
