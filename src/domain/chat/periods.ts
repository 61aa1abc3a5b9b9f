import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getLatestImportedDate } from '@/domain/cash-flow/coverage';
import { listTransactionMonths } from '@/domain/transactions/partitions';
import type { DateRange, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getMonthOfDate,
  getMonthRange,
  getWeekdayIndex,
  toLocalDate,
} from '@/utils/dates';
import { formatDate, formatDateRange, formatMonth } from '@/utils/formatDate';

export interface PeriodWording {
  /** Stands alone, as in a label: `November 2026`. */
  name: string;
  /** Ends a sentence: `in November 2026`. */
  phrase: string;
}

/** From the start of the first month with transactions to the last date with data. */
export function getDataRange(snapshot: Snapshot): DateRange | null {
  const months = listTransactionMonths(snapshot.transactionsByMonth);
  const lastRowDate = snapshot.transactionsByMonth[months.at(-1) ?? '']?.at(-1)?.date;
  if (!months[0] || !lastRowDate) {
    return null;
  }
  const importedDate = getLatestImportedDate(snapshot) ?? lastRowDate;
  return {
    start: getMonthRange(months[0]).start,
    end: importedDate > lastRowDate ? importedDate : lastRowDate,
  };
}

export function intersectRanges(left: DateRange, right: DateRange): DateRange | null {
  const start = left.start > right.start ? left.start : right.start;
  const end = left.end < right.end ? left.end : right.end;
  return start <= end ? { start, end } : null;
}

export function getMonday(date: IsoDate): IsoDate {
  return addDaysToDate(date, -getWeekdayIndex(date));
}

function isMonthStart(date: IsoDate): boolean {
  return date === getMonthRange(getMonthOfDate(date)).start;
}

export function isWholeMonths({ start, end }: DateRange): boolean {
  return isMonthStart(start) && isMonthStart(addDaysToDate(end, 1));
}

/** Counts the calendar months that `range` touches. */
export function countMonths({ start, end }: DateRange): number {
  return differenceInCalendarMonths(toLocalDate(end), toLocalDate(start)) + 1;
}

/** Returns the period of equal length before `range`. For a month so far, the same days of the month before. */
export function getPrecedingPeriod(range: DateRange): DateRange {
  const { start, end } = range;
  const dayBefore = addDaysToDate(start, -1);
  if (!isMonthStart(start) || start === end) {
    return { start: addDaysToDate(dayBefore, -countDaysBetween(start, end)), end: dayBefore };
  }
  const monthCount = countMonths(range);
  return {
    start: addMonthsToDate(start, -monthCount),
    end: isWholeMonths(range) ? dayBefore : addMonthsToDate(end, -monthCount),
  };
}

function describeWholeMonths({ start, end }: DateRange): PeriodWording {
  const lastMonthName = formatMonth(getMonthOfDate(end), 'longMonthYear');
  if (getMonthOfDate(start) === getMonthOfDate(end)) {
    return { name: lastMonthName, phrase: `in ${lastMonthName}` };
  }
  const isSameYear = start.slice(0, 4) === end.slice(0, 4);
  const name = `${formatMonth(getMonthOfDate(start), isSameYear ? 'longMonth' : 'longMonthYear')} to ${lastMonthName}`;
  return { name, phrase: `from ${name}` };
}

export function describePeriod(range: DateRange, today: IsoDate): PeriodWording {
  const { start, end } = range;
  const year = end.slice(0, 4);
  if (start === end) {
    return { name: formatDateRange(range), phrase: `on ${formatDateRange(range)}` };
  }
  if (start === `${year}-01-01` && (end === today || end === `${year}-12-31`)) {
    const name = end === today ? `${year} so far` : year;
    return { name, phrase: `in ${name}` };
  }
  if (isWholeMonths(range)) {
    return describeWholeMonths(range);
  }
  const startText = formatDate(
    start,
    start.startsWith(year) && end !== today ? 'dayMonth' : 'dayMonthYear',
  );
  return {
    name: formatDateRange(range),
    phrase:
      end === today
        ? `since ${startText}`
        : `from ${startText} to ${formatDate(end, 'dayMonthYear')}`,
  };
}
