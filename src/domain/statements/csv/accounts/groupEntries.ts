import { groupByKey } from '@/utils/groupByKey';
import { memoizeByValue } from '@/utils/memoize';
import { findLastFourDigits } from '../../values/accountDetails';
import type { CsvEntry } from '../rows/readEntries';
import { getCell } from '../table/cells';
import { findEntryChain } from './entryChain';

/** More groups than this mean that the account column holds something else. */
const MAX_GROUP_COUNT = 60;

/** Returns the entries of each day, oldest day first, in their given order within a day. */
export function groupByDate(entries: readonly CsvEntry[]): CsvEntry[][] {
  const groups = groupByKey(entries, ({ date }) => date);
  return [...groups.keys()].sort().map((date) => groups.get(date) ?? []);
}

/** Returns the entries of each account and currency. */
export function groupByAccount(
  entries: CsvEntry[],
  accountIndex: number | undefined,
): CsvEntry[][] {
  const findSectionDigits = memoizeByValue(findLastFourDigits);
  const defaultCurrency = entries.find(({ currency }) => currency)?.currency;
  const groups = groupByKey(
    entries,
    ({ row, currency, sectionHeading }) =>
      `${currency ?? defaultCurrency} ${findSectionDigits(sectionHeading)} ${getCell(row, accountIndex)}`,
  );
  if (groups.size > MAX_GROUP_COUNT && accountIndex !== undefined) {
    return groupByAccount(entries, undefined);
  }
  // One balance that runs through every row proves that there is one account.
  const chain = groups.size > 1 ? findEntryChain(entries) : null;
  const hasOneBalance = chain?.stepCount === entries.length - 1 && chain.breakCount === 0;
  return hasOneBalance ? [entries] : [...groups.values()];
}
