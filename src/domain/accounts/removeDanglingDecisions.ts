import { listTransactions } from '@/domain/transactions/partitions';
import type { Snapshot } from '@/types/store';
import { findRecord } from '@/utils/records';

/**
 * Drops the references to deleted accounts and transactions. A subscription decision outlives its
 * charges, because it applies again when they are imported again.
 */
export function removeDanglingDecisions(snapshot: Snapshot): Snapshot {
  const ids = new Set(listTransactions(snapshot.transactionsByMonth).map(({ id }) => id));
  return {
    ...snapshot,
    transferDecisions: snapshot.transferDecisions.filter(
      ({ outflowId, inflowId }) => ids.has(outflowId) && ids.has(inflowId),
    ),
    subscriptionDecisions: snapshot.subscriptionDecisions
      .filter(({ accountId }) => findRecord(snapshot.accounts, accountId))
      .map((decision) => ({
        ...decision,
        transactionIds: decision.transactionIds.filter((id) => ids.has(id)),
      })),
  };
}
