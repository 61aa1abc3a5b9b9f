import { groupByKey } from '@/utils/groupByKey';
import { memoizeByValue } from '@/utils/memoize';
import { findLastFourDigits } from '../../values/accountDetails';
import type { CsvEntry } from '../rows/readEntries';
import { getCell } from '../table/cells';
import { findEntryChain } from './entryChain';

/** More groups than this mean that the account column holds something else. */
const MAX_GROUP_COUNT = 60;

/** Returns the entries of each account and currency. */
export function groupByAccount(
  entries: CsvEntry[],
  accountIndex: number | undefined,
): CsvEntry[][] {
  const defaultCurrency = entries.find(({ currency }) => currency)?.currency;
  const canHaveSeveralAccounts =
    accountIndex !== undefined ||
    entries.some(
      ({ currency, sectionHeading }) =>
        (currency ?? defaultCurrency) !== defaultCurrency ||
        sectionHeading !== entries[0]?.sectionHeading,
    );
  if (!canHaveSeveralAccounts) {
    return [entries];
  }
  const findSectionDigits = memoizeByValue(findLastFourDigits);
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
