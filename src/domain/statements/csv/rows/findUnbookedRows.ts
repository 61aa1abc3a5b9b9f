import { isNewestFirst, toThousandths } from '../../balanceChain';
import { findEntryChain } from '../accounts/entryChain';
import { groupByAccount } from '../accounts/groupEntries';
import type { CsvRow } from '../table/cells';
import type { CsvEntry } from './readEntries';

function continuesBalance({ amount, balance }: CsvEntry, previousEntry?: CsvEntry): boolean {
  if (!balance || !previousEntry?.balance) {
    return false;
  }
  return toThousandths(previousEntry.balance) + toThousandths(amount) === toThousandths(balance);
}

function countBreaks(entries: readonly CsvEntry[]): number {
  return findEntryChain(entries)?.breakCount ?? 0;
}

function selectBookedEntries(
  entries: readonly CsvEntry[],
  pendingRows: ReadonlySet<CsvRow>,
): CsvEntry[] {
  const bookedByStatus = entries.filter(({ row }) => !pendingRows.has(row));
  const previousOffset = isNewestFirst(entries) ? 1 : -1;
  const bookedByBalance = entries.filter(
    (entry, index) =>
      !pendingRows.has(entry.row) || continuesBalance(entry, entries[index + previousOffset]),
  );
  const repairsBalance =
    bookedByBalance.length > bookedByStatus.length &&
    countBreaks(bookedByBalance) < countBreaks(bookedByStatus);
  return repairsBalance ? bookedByBalance : bookedByStatus;
}

/**
 * Returns `pendingRows` without those that the balances of the booked rows include. PayPal keeps
 * the status `Pending` on a bank deposit that it has already credited.
 */
export function findUnbookedRows(
  entries: CsvEntry[],
  pendingRows: ReadonlySet<CsvRow>,
  accountIndex: number | undefined,
): Set<CsvRow> {
  const unbookedRows = new Set(pendingRows);
  groupByAccount(entries, accountIndex)
    .flatMap((group) => selectBookedEntries(group, pendingRows))
    .forEach(({ row }) => unbookedRows.delete(row));
  return unbookedRows;
}
