import type { DateOrder, DateRange, IsoDate } from '@/types/primitives';
import { addDaysToDate, addMonthsToDate, getDayOfMonth, isDateInRange } from '@/utils/dates';
import { resolveDate, type PrintedDate } from '../../values/dateText';
import { findPeriod, findPrintedPeriod } from '../../values/period';
import { splitFoldedWords } from '../../values/words';
import { joinTexts } from '../geometry';
import { UNKNOWN_MONTH } from '../tables/bareDates';
import type { Line, StatementPart } from '../types';
import { matchPeriodLabels } from '../vocabulary';
import { findFirstRow } from './preamble';

const MAX_CANDIDATE_COUNT = 40;
const MAX_LINE_LENGTH = 300;
const MAX_CAPTION_WORD_COUNT = 4;

/** A purchase can precede the period in which it is posted. */
const PERIOD_TOLERANCE_DAYS = 7;

const MIN_IN_PERIOD_RATIO = 0.5;

/** Matches text that can hold a year: `2026`, `31/12/26`, `31 Dec 26`. */
const POSSIBLE_YEAR_PATTERN = /(?:19|20)\d\d|\d[-./]\d\d?[-./]\d\d|\d[- ]?[A-Za-z]{3}[- ]?\d\d/;

/** Matches the label that interrupts a range: `Date : ` in `01/01/2026 To Date : 31/01/2026`. */
const DATE_LABEL_PATTERN = /\bdate ?:? /gi;

export function listFullDates(lines: readonly Line[]): PrintedDate[] {
  return lines.flatMap(({ tokens }) => tokens.flatMap(({ date }) => (date?.year ? date : [])));
}

/**
 * Returns the lines that can state the period or the statement date. Notices below the rows mention
 * other dates, so they count only when nothing above the rows has one.
 */
export function listDateLines({ rows, otherLines }: StatementPart): Line[] {
  const firstRowIndex = findFirstRow(rows)?.lineIndex ?? 0;
  const lines = otherLines.filter(
    ({ text }) => text.length <= MAX_LINE_LENGTH && POSSIBLE_YEAR_PATTERN.test(text),
  );
  const leadingLines = lines.filter(
    ({ index, isPageMargin }) => index < firstRowIndex || isPageMargin,
  );
  return (listFullDates(leadingLines).length > 0 ? leadingLines : lines).slice(
    0,
    MAX_CANDIDATE_COUNT,
  );
}

/** Unlike a two-digit year, a four-digit one does not depend on the device's clock. */
export function getYearLimit({ year }: PrintedDate, today: IsoDate): IsoDate {
  return year !== null && year > 2000 && year < 2100 ? `${year}-12-31` : today;
}

/** A date with no year is in `period` if either of the period's years puts it there. */
export function resolveDateInPeriod(
  date: PrintedDate,
  order: DateOrder,
  period: DateRange,
): IsoDate | null {
  if (date.month === UNKNOWN_MONTH) {
    const isInLastMonth = date.day <= getDayOfMonth(period.end);
    const month = Number(addMonthsToDate(period.end, isInLastMonth ? 0 : -1).slice(5, 7));
    return resolveDate({ ...date, month }, order, period.end);
  }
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

/** Writes as one range the ends that have a line each: `Statement starts 1 May 2026`. */
function joinPeriodEnds(dateLines: readonly Line[]): string {
  const findDateText = (kind: 'periodStart' | 'periodEnd'): string | undefined =>
    dateLines
      .flatMap(({ tokens }) =>
        tokens.filter(({ date }, index) => {
          const caption = date?.year
            ? joinTexts(tokens.slice(Math.max(0, index - MAX_CAPTION_WORD_COUNT), index))
            : '';
          return matchPeriodLabels(splitFoldedWords(caption)).at(-1)?.kind === kind;
        }),
      )
      .at(0)?.text;
  return [findDateText('periodStart'), findDateText('periodEnd')].join(' - ');
}

/** Returns the first printed range that holds most of `rowDates`. An offer's range does not. */
export function findStatementPeriod(
  dateLines: readonly Line[],
  rowDates: readonly PrintedDate[],
  order: DateOrder,
  today: IsoDate,
): DateRange | null {
  const lineTexts = dateLines.map(({ text }) => text.replace(DATE_LABEL_PATTERN, ''));
  for (const text of [...lineTexts, joinPeriodEnds(dateLines)]) {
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
