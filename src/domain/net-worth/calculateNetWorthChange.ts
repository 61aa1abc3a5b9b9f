import type { AssetItem } from '@/types/netWorth';
import type { DateRange, IsoDate } from '@/types/primitives';
import { addDaysToDate } from '@/utils/dates';
import { sumAmounts, type Decimal } from '@/utils/money';
import {
  calculateContribution,
  findValueAsOf,
  listItemValues,
  type NetWorthTables,
} from './itemValues';

interface ItemChange {
  item: AssetItem;
  /** The effect on net worth, so a debt that shrank is positive. */
  amount: Decimal;
  baseline: Decimal;
  /** The day before the range, or the date of the item's first value when that is later. */
  baselineDate: IsoDate;
  /** False when the item's only value is inside the range. */
  hasEarlierValue: boolean;
}

/** Amounts are in the home currency. */
export interface NetWorthChange {
  amount: Decimal;
  /** `amount` as a share of the baseline. Null unless the baseline is positive. */
  ratio: Decimal | null;
  /** The earliest baseline date, which is inside the range when no value precedes it. */
  sinceDate: IsoDate;
  /** The items whose value moved, largest move first. */
  itemChanges: ItemChange[];
  /** The items whose first value is after `sinceDate`. That value is not counted as a change. */
  addedItems: AssetItem[];
}

function calculateItemChange(
  tables: NetWorthTables,
  item: AssetItem,
  range: DateRange,
): ItemChange | null {
  const values = listItemValues(tables, item);
  const openingDate = addDaysToDate(range.start, -1);
  const openingValue = findValueAsOf(values, openingDate);
  const firstValue = openingValue ?? values[0];
  const lastValue = findValueAsOf(values, range.end);
  const baseline = firstValue && calculateContribution(tables, item, firstValue.value);
  const closing = lastValue && calculateContribution(tables, item, lastValue.value);
  if (!firstValue || !baseline || !closing) {
    return null;
  }
  return {
    item,
    amount: closing.minus(baseline),
    baseline,
    baselineDate: openingValue ? openingDate : firstValue.date,
    hasEarlierValue: openingValue !== undefined || firstValue !== lastValue,
  };
}

/**
 * Compares each item with its own earlier value, so adding an item that the user already owned is
 * not growth. Returns null when no item has an earlier value to compare with.
 */
export function calculateNetWorthChange(
  tables: NetWorthTables,
  range: DateRange,
): NetWorthChange | null {
  const changes = tables.assetItems.flatMap(
    (item) => calculateItemChange(tables, item, range) ?? [],
  );
  const [sinceDate] = changes.map(({ baselineDate }) => baselineDate).sort();
  if (!sinceDate || !changes.some(({ hasEarlierValue }) => hasEarlierValue)) {
    return null;
  }
  const amount = sumAmounts(changes.map((change) => change.amount));
  const baseline = sumAmounts(changes.map((change) => change.baseline));
  return {
    amount,
    ratio: baseline.greaterThan(0) ? amount.dividedBy(baseline) : null,
    sinceDate,
    itemChanges: changes
      .filter((change) => !change.amount.isZero())
      .sort((left, right) => right.amount.abs().comparedTo(left.amount.abs())),
    addedItems: changes.filter((change) => change.baselineDate > sinceDate).map(({ item }) => item),
  };
}
