import {
  findBalanceChain,
  isNewestFirst,
  toThousandths,
  type BalanceChain,
} from '../../balanceChain';
import type { CsvEntry } from '../rows/readEntries';

/** `fees` holds one fee for each entry, in thousandths, to charge on top of its amount. */
export function findEntryChain(
  entries: readonly CsvEntry[],
  fees: readonly number[] = [],
): BalanceChain | null {
  if (entries.every(({ balance }) => balance === null)) {
    return null;
  }
  return findBalanceChain(
    entries.map(({ amount }, index) => toThousandths(amount) - (fees[index] ?? 0)),
    entries.map(({ balance }) => (balance === null ? null : toThousandths(balance))),
    isNewestFirst(entries),
  );
}
