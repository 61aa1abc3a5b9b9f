import minBy from 'lodash/minBy';
import type { DateOrder, DateRange, IsoDate } from '@/types/primitives';
import { addDaysToDate, countDaysBetween, isDateInRange } from '@/utils/dates';
import { parseDateText, resolveDate, type PrintedDate } from '../../values/dateText';
import { findPeriod, findPrintedPeriod } from '../../values/period';
import type { Line } from '../types';

const MAX_CANDIDATE_COUNT = 40;
const MAX_LINE_LENGTH = 300;

/** A purchase can precede the period in which it is posted. */
const PERIOD_TOLERANCE_DAYS = 7;

const MIN_IN_PERIOD_RATIO = 0.6;

/** Matches text that can hold a year: `2026`, `31/12/26`, `31 Dec 26`. */
const POSSIBLE_YEAR_PATTERN = /(?:19|20)\d\d|\d[-./]\d\d?[-./]\d\d|\d[- ]?[A-Za-z]{3}[- ]?\d\d/;

/** Matches a word and a year: `March 2026`, `marzo de 2026`. */
const MONTH_AND_YEAR_PATTERN = /[^\s\d]{3,12}(?: de |[ /-])20\d\d\b/;

/** Matches a year that is not part of a longer number: `2026`. */
const YEAR_PATTERN = /\b20\d\d\b/;

/** Returns the first lines outside the rows that can state a period or a date. */
export function listDateLines(lines: readonly Line[]): Line[] {
  return lines
    .filter(({ text }) => text.length <= MAX_LINE_LENGTH && POSSIBLE_YEAR_PATTERN.test(text))
    .slice(0, MAX_CANDIDATE_COUNT);
}

export function listFullDates(lines: readonly Line[]): PrintedDate[] {
  return lines.flatMap(({ tokens }) => tokens.flatMap(({ date }) => (date?.year ? date : [])));
}

/** Unlike a two-digit year, a four-digit one does not depend on the device's clock. */
function getYearLimit({ year }: PrintedDate, today: IsoDate): IsoDate {
  return year !== null && year > 2000 && year < 2100 ? `${year}-12-31` : today;
}

/** A date with no year is in `period` if either of the period's years puts it there. */
export function resolveDateInPeriod(
  date: PrintedDate,
  order: DateOrder,
  period: DateRange,
): IsoDate | null {
  const isoDate = resolveDate(date, order, getYearLimit(date, period.end));
  if (date.year !== null || isoDate === null || isoDate <= period.end) {
    return isoDate;
  }
  const earlierDate = resolveDate(date, order, addDaysToDate(isoDate, -365));
  return earlierDate && earlierDate >= period.start ? earlierDate : isoDate;
}

export function countDatesInPeriod(
  dates: readonly PrintedDate[],
  order: DateOrder,
  period: DateRange,
): number {
  const range = {
    start: addDaysToDate(period.start, -PERIOD_TOLERANCE_DAYS),
    end: addDaysToDate(period.end, PERIOD_TOLERANCE_DAYS),
  };
  return dates.filter((date) =>
    isDateInRange(resolveDateInPeriod(date, order, period) ?? '', range),
  ).length;
}

/** Returns the first printed range that holds most of `rowDates`. An offer's range does not. */
export function findStatementPeriod(
  dateLines: readonly Line[],
  rowDates: readonly PrintedDate[],
  order: DateOrder,
  today: IsoDate,
): DateRange | null {
  for (const { text } of dateLines) {
    const printedPeriod = findPrintedPeriod(text);
    const period = printedPeriod && findPeriod(text, order, getYearLimit(printedPeriod[1], today));
    if (
      period &&
      countDatesInPeriod(rowDates, order, period) >= rowDates.length * MIN_IN_PERIOD_RATIO
    ) {
      return period;
    }
  }
  return null;
}

function listMonthEnds(lines: readonly Line[]): PrintedDate[] {
  return lines.flatMap(
    ({ text }) => parseDateText(`28 ${MONTH_AND_YEAR_PATTERN.exec(text)?.[0]}`) ?? [],
  );
}

/**
 * For a file with no period, returns the printed date that is nearest to the rows. A month or a
 * year on its own is the last resort.
 */
export function findStatementDate(
  dateLines: readonly Line[],
  rowDates: readonly PrintedDate[],
  order: DateOrder,
  today: IsoDate,
): { date: IsoDate; isAssumed: boolean } {
  const candidates = [...listFullDates(dateLines), ...listMonthEnds(dateLines)]
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap((date) => resolveDate(date, order, getYearLimit(date, today)) ?? []);
  const lastRowDate = rowDates.at(-1);
  // The statement's own dates cluster, whereas the date of a leaflet or a contract is isolated.
  const countNeighbors = (date: IsoDate): number =>
    candidates.filter((other) => Math.abs(countDaysBetween(date, other)) < 180).length;
  const maxNeighborCount = Math.max(...candidates.map(countNeighbors));
  const date = minBy(
    candidates.filter((candidate) => countNeighbors(candidate) === maxNeighborCount),
    (candidate) =>
      Math.abs(
        countDaysBetween(
          (lastRowDate && resolveDate(lastRowDate, order, candidate)) ?? today,
          candidate,
        ),
      ),
  );
  if (date) {
    return { date, isAssumed: false };
  }
  const year = dateLines.map(({ text }) => YEAR_PATTERN.exec(text)?.[0]).find(Boolean);
  const yearEnd = year ? `${year}-11-30` : today;
  return { date: yearEnd < today ? yearEnd : today, isAssumed: true };
}
