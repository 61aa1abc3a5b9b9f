import uniqBy from 'lodash/uniqBy';
import { recomputeEditedPatterns } from '@/domain/patterns/recomputePatterns';
import type { MerchantAlias } from '@/types/categories';
import type { Snapshot } from '@/types/store';
import { updateTransactions } from './partitions';

/** Aliases do not chain, so those that pointed to `merchant` now point to `alias`. */
function addAlias(
  aliases: readonly MerchantAlias[],
  { merchant, alias }: MerchantAlias,
): MerchantAlias[] {
  const retargetedAliases = aliases.map((existing) =>
    existing.alias === merchant ? { ...existing, alias } : existing,
  );
  return uniqBy([...retargetedAliases, { merchant, alias }], (entry) => entry.merchant).filter(
    (entry) => entry.merchant !== entry.alias,
  );
}

/** Renames every row of `rename.merchant`, now and in later imports. */
export function applyMerchantAlias(snapshot: Snapshot, rename: MerchantAlias): Snapshot {
  const transactionsByMonth = updateTransactions(snapshot.transactionsByMonth, (row) =>
    row.merchant === rename.merchant ? { ...row, merchant: rename.alias } : row,
  );
  const merchantAliases = addAlias(snapshot.merchantAliases, rename);
  return recomputeEditedPatterns(snapshot, { ...snapshot, transactionsByMonth, merchantAliases });
}
