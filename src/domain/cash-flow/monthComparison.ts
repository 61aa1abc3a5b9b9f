import min from 'lodash/min';
import type { DateRange, IsoDate, IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import {
  addDaysToDate,
  addMonthsToDate,
  addMonthsToMonth,
  getMonthRange,
  isDateInRange,
} from '@/utils/dates';
import { getAccountCoverage, isRangeComplete, listAccountsInUse } from './coverage';
import { calculateRangeTotals, type Totals } from './totals';

export interface MonthComparison {
  previousMonth: IsoMonth;
  /** The compared days of an incomplete month. Null when whole months are compared. */
  partialRange: DateRange | null;
  current: Totals;
  previous: Totals;
}

/** Over fewer days, one bill that a weekend moved outweighs any real change. */
const MIN_COMPARED_DAYS = 5;

/** Returns the last day up to which every account in use covers `range` from its start. */
function getCoveredEnd(snapshot: Snapshot, range: DateRange): IsoDate | undefined {
  const ends = listAccountsInUse(snapshot, range).map(
    ({ id }) =>
      getAccountCoverage(snapshot, id).find((item) => isDateInRange(range.start, item))?.end,
  );
  return ends.length === 0 || ends.includes(undefined) ? undefined : min([...ends, range.end]);
}

/**
 * Compares an incomplete month with the same days of the previous one. Returns null when the
 * statements do not cover those days in both months.
 */
export function compareWithPreviousMonth(
  snapshot: Snapshot,
  month: IsoMonth,
): MonthComparison | null {
  const { start, end: monthEnd } = getMonthRange(month);
  const end = getCoveredEnd(snapshot, { start, end: monthEnd });
  if (!end || end < addDaysToDate(start, MIN_COMPARED_DAYS - 1)) {
    return null;
  }
  const isPartial = end < monthEnd;
  const previousMonth = addMonthsToMonth(month, -1);
  const previousRange = isPartial
    ? { start: addMonthsToDate(start, -1), end: addMonthsToDate(end, -1) }
    : getMonthRange(previousMonth);
  if (!isRangeComplete(snapshot, previousRange)) {
    return null;
  }
  return {
    previousMonth,
    partialRange: isPartial ? { start, end } : null,
    current: calculateRangeTotals(snapshot, { start, end }),
    previous: calculateRangeTotals(snapshot, previousRange),
  };
}
