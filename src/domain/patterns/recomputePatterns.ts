import { canAffectTransfers } from '@/domain/cash-flow/transfers/pairTransfers';
import {
  detectSubscriptions,
  redetectMerchantSubscriptions,
} from '@/domain/subscriptions/detectSubscriptions';
import { concatPartitions, listTransactionMonths } from '@/domain/transactions/partitions';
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

/** Lists the rows of `snapshot` that differ from those of `other`, which has the same row order. */
function listChangedRows(snapshot: Snapshot, other: Snapshot): Transaction[] {
  return concatPartitions(
    listTransactionMonths(snapshot.transactionsByMonth).map((month) => {
      const rows = snapshot.transactionsByMonth[month] ?? [];
      const otherRows = other.transactionsByMonth[month];
      return rows === otherRows ? [] : rows.filter((row, index) => row !== otherRows?.[index]);
    }),
  );
}

/** Covers the merchants of `changedRows`, and of the rows that differ between the snapshots. */
function redetectSubscriptions(
  previous: Snapshot,
  next: Snapshot,
  changedRows: readonly Pick<Transaction, 'merchant'>[],
): Snapshot {
  const merchants = changedRows.concat(listChangedRows(next, previous)).map((row) => row.merchant);
  return { ...next, subscriptions: redetectMerchantSubscriptions(next, [...new Set(merchants)]) };
}

/**
 * Equals `recomputePatterns` after `changedRows` were added or removed, or a transfer decision
 * changed, while the statements' periods stayed the same.
 */
export function recomputeRowPatterns(
  snapshot: Snapshot,
  changedRows: readonly Pick<Transaction, 'merchant'>[],
): Snapshot {
  return redetectSubscriptions(snapshot, applySalary(applyTransfers(snapshot)), changedRows);
}

/**
 * Equals `recomputePatterns(edited)` when its rows differ from those of `original` only in their
 * category, merchant or `excluded` flag.
 */
export function recomputeEditedPatterns(original: Snapshot, edited: Snapshot): Snapshot {
  const editedRows = listChangedRows(edited, original);
  const originalRows = listChangedRows(original, edited);
  const changedRows = editedRows.concat(originalRows);
  if (canAffectTransfers(edited, editedRows)) {
    return recomputeRowPatterns(edited, changedRows);
  }
  // A merchant's purchases decide whether its inflows are refunds or pay.
  const canAffectSalary = editedRows.some(
    ({ amount, merchant }, index) =>
      !isNegativeAmount(amount) || merchant !== originalRows[index]?.merchant,
  );
  return redetectSubscriptions(edited, canAffectSalary ? applySalary(edited) : edited, changedRows);
}
