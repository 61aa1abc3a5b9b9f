import { canAffectTransfers } from '@/domain/cash-flow/transfers/pairTransfers';
import {
  detectSubscriptions,
  redetectMerchantSubscriptions,
} from '@/domain/subscriptions/detectSubscriptions';
import { listTransactions } from '@/domain/transactions/partitions';
import type { Checkpoint } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { skipCheckpoint } from '@/utils/chunks';
import { isNegativeAmount } from '@/utils/money';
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

function redetectSubscriptions(
  previous: Snapshot,
  next: Snapshot,
  merchants: readonly string[],
): Snapshot {
  const affectedMerchants = new Set([...merchants, ...listChangedMerchants(previous, next)]);
  return { ...next, subscriptions: redetectMerchantSubscriptions(next, [...affectedMerchants]) };
}

/**
 * Equals `recomputePatterns` after `changedRows` were added or removed, or a transfer decision
 * changed, while the statements' periods stayed the same.
 */
export function recomputeRowPatterns(
  snapshot: Snapshot,
  changedRows: readonly Pick<Transaction, 'merchant'>[],
): Snapshot {
  const merchants = changedRows.map(({ merchant }) => merchant);
  return redetectSubscriptions(snapshot, applySalary(applyTransfers(snapshot)), merchants);
}

/**
 * Equals `recomputePatterns` after the category, name or `excluded` flag of rows of `merchants`
 * changed. After a rename, `merchants` holds both names.
 */
export function recomputeMerchantPatterns(
  snapshot: Snapshot,
  merchants: readonly string[],
): Snapshot {
  const merchantSet = new Set(merchants);
  const rows = listTransactions(snapshot.transactionsByMonth).filter((row) =>
    merchantSet.has(row.merchant),
  );
  if (canAffectTransfers(snapshot, rows)) {
    return redetectSubscriptions(snapshot, applySalary(applyTransfers(snapshot)), merchants);
  }
  const hasInflow = rows.some(({ amount }) => !isNegativeAmount(amount));
  return redetectSubscriptions(snapshot, hasInflow ? applySalary(snapshot) : snapshot, merchants);
}
