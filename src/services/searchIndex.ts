import { indexPartition } from '@/domain/transactions/searchTransactions';
import type { TransactionsByMonth } from '@/types/transactions';
import { createYieldingCheckpoint } from '@/utils/createYieldingCheckpoint';

/** Indexes `partitions` in short tasks, so that the first keystroke of a search does not have to. */
export async function buildSearchIndex(partitions: TransactionsByMonth): Promise<void> {
  const checkpoint = createYieldingCheckpoint();
  for (const partition of Object.values(partitions)) {
    await checkpoint(indexPartition(partition).length);
  }
}
