import type { IsoDate } from '@/types/primitives';
import { addDaysToDate, addMonthsToDate } from '@/utils/dates';
import { sumAmounts, type Decimal } from '@/utils/money';
import { calculateNetWorthChange, type NetWorthChange } from './calculateNetWorthChange';
import { calculateNetWorthHistory } from './calculateNetWorthHistory';
import {
  calculateContribution,
  findValueAsOf,
  listItemValues,
  type NetWorthTables,
} from './itemValues';

/** Precedes every date that a date picker or a statement can give. */
const UNBOUNDED_OPENING_DATE = '1800-01-01';

interface NetWorthTrend {
  /** The total on the range's opening date, at each month end in the range, and today. */
  points: { date: IsoDate; total: Decimal }[];
  change: NetWorthChange | null;
  /** False when the first value is inside the range. */
  coversRange: boolean;
}

/** Returns null when no item has a convertible value dated `date` or earlier. */
function calculateTotalAsOf(tables: NetWorthTables, date: IsoDate): Decimal | null {
  const contributions = tables.assetItems.flatMap((item) => {
    const itemValue = findValueAsOf(listItemValues(tables, item), date);
    return (itemValue && calculateContribution(tables, item, itemValue.value)) ?? [];
  });
  return contributions.length > 0 ? sumAmounts(contributions) : null;
}

/** Covers the `monthCount` months up to `today`, or the whole history when it is null. */
export function calculateNetWorthTrend(
  tables: NetWorthTables,
  today: IsoDate,
  monthCount: number | null,
): NetWorthTrend {
  const openingDate =
    monthCount === null ? UNBOUNDED_OPENING_DATE : addMonthsToDate(today, -monthCount);
  const openingTotal = calculateTotalAsOf(tables, openingDate);
  const points = calculateNetWorthHistory(tables, today).filter(({ date }) => date > openingDate);
  return {
    points: openingTotal ? [{ date: openingDate, total: openingTotal }, ...points] : points,
    change: calculateNetWorthChange(tables, { start: addDaysToDate(openingDate, 1), end: today }),
    coversRange: openingTotal !== null,
  };
}
