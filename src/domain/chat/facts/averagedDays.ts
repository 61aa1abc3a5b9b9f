import sumBy from 'lodash/sumBy';
import type { DateRange } from '@/types/primitives';
import { countDaysBetween, getMonthRange } from '@/utils/dates';
import { intersectRanges } from '../periods';
import { listUsableMonths, type FactContext } from './factContext';
import { RECENT_MONTH_COUNT } from './monthlySeries';
import { getRequestedRange } from './resolveSelection';

interface AveragedDays {
  monthRanges: DateRange[];
  /** From the first of `monthRanges` to the last. */
  range: DateRange;
  count: number;
}

/** Keeps the days of the usable months, so that a missing statement does not lower an average. */
export function findAveragedDays(context: FactContext, range: DateRange): AveragedDays | null {
  const coveredRange = intersectRanges(range, context.dataRange) ?? range;
  const usableMonths = listUsableMonths(context, coveredRange);
  const months = getRequestedRange(context)
    ? usableMonths
    : usableMonths.slice(-RECENT_MONTH_COUNT);
  const monthRanges = months.flatMap(
    (month) => intersectRanges(getMonthRange(month), coveredRange) ?? [],
  );
  const [start, end] = [monthRanges[0]?.start, monthRanges.at(-1)?.end];
  if (!start || !end) {
    return null;
  }
  const count = sumBy(monthRanges, (month) => countDaysBetween(month.start, month.end) + 1);
  return { monthRanges, range: { start, end }, count };
}
