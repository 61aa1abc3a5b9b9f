import {
  detectSubscriptions,
  redetectMerchantSubscriptions,
} from '@/domain/subscriptions/detectSubscriptions';
import type { Checkpoint } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { skipCheckpoint } from '@/utils/chunks';
import { applySalary, applyTransfers } from './applyPatterns';

/**
 * Derives transfers, then salary, then subscriptions from the rows and the user's decisions.
 * Unchanged rows, partitions and tables keep their identity.
 */
export async function recomputePatterns(
  snapshot: Snapshot,
  checkpoint: Checkpoint = skipCheckpoint,
): Promise<Snapshot> {
  const withTransfers = applyTransfers(snapshot);
  await checkpoint(0);
  const withSalary = applySalary(withTransfers);
  await checkpoint(0);
  return { ...withSalary, subscriptions: await detectSubscriptions(withSalary, checkpoint) };
}

/** Lists the merchants of the rows that differ between two snapshots with the same row order. */
function listChangedMerchants(previous: Snapshot, next: Snapshot): string[] {
  return Object.entries(next.transactionsByMonth).flatMap(([month, rows]) => {
    const previousRows = previous.transactionsByMonth[month];
    return rows === previousRows
      ? []
      : rows.filter((row, index) => row !== previousRows?.[index]).map(({ merchant }) => merchant);
  });
}

/**
 * Equals `recomputePatterns` after the category, name or `excluded` flag of rows of `merchants`
 * changed. After a rename, `merchants` holds both names.
 */
export function recomputeMerchantPatterns(
  snapshot: Snapshot,
  merchants: readonly string[],
): Snapshot {
  const updated = applySalary(applyTransfers(snapshot));
  const affectedMerchants = new Set([...merchants, ...listChangedMerchants(snapshot, updated)]);
  return {
    ...updated,
    subscriptions: redetectMerchantSubscriptions(updated, [...affectedMerchants]),
  };
}
