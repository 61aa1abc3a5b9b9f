import uniqBy from 'lodash/uniqBy';
import type { ParseOptions } from '@/types/parsedStatement';
import type { DateOrder, DateRange, IsoDate } from '@/types/primitives';
import { addMonthsToDate, MONTHS_PER_YEAR } from '@/utils/dates';
import { memoizeByIdentity } from '@/utils/memoize';
import {
  getLocaleDateOrder,
  resolveDateOrder,
  type DateOrderDecision,
} from '../../values/dateOrder';
import type { PrintedDate } from '../../values/dateText';
import { UNKNOWN_MONTH } from '../tables/bareDates';
import type { CandidateRow, Line, StatementPart } from '../types';
import {
  countDatesInPeriod,
  findStatementPeriod,
  listDateLines,
  listFullDates,
  resolveDateInPeriod,
} from './findReferenceDates';
import { findStatementDate } from './findStatementDate';
import { listPreambleLines } from './preamble';

export interface Calendar {
  period: DateRange | null;
  /** A row with no date, such as a card's interest charge, gets the statement's date. */
  readDate: (row: CandidateRow) => IsoDate | null;
  /** True when the rows print no year or no month, and the rest of the file does not decide it. */
  isYearAssumed: boolean;
}

/** Captures the first letter of a printed date format: `M` in `MM/DD/YYYY`, `T` in `TT.MM.JJ`. */
const DATE_FORMAT_PATTERN = /\b(?:(m)m[-./]dd|(?:dd|tt|jj)[-./]mm)\b/i;

function listRowDates({ rows }: StatementPart): PrintedDate[] {
  return rows.flatMap(({ printedDate, confidence }) =>
    printedDate && confidence !== 'unlikely' ? printedDate : [],
  );
}

/** Returns the only order in which the rows fall inside the printed period. */
function findOrderByPeriod(
  dateLines: readonly Line[],
  dates: readonly PrintedDate[],
  today: IsoDate,
): DateOrder | undefined {
  const orders = (['day-first', 'month-first'] as const).filter((order) => {
    const period = findStatementPeriod(dateLines, dates, order, today);
    return period && countDatesInPeriod(dates, order, period) === dates.length;
  });
  return orders.length === 1 ? orders[0] : undefined;
}

function findStatedOrder(lines: readonly Line[]): DateOrder | undefined {
  const line = lines.find(({ text }) => DATE_FORMAT_PATTERN.test(text));
  return line && (DATE_FORMAT_PATTERN.exec(line.text)?.[1] ? 'month-first' : 'day-first');
}

/** Decides the one order of day and month for the whole file. */
export function chooseDateOrder(
  part: StatementPart,
  { bankProfile, locale, today, overrides }: ParseOptions,
): DateOrderDecision {
  const dates = listRowDates(part);
  const dateLines = listDateLines(part);
  // A bank's country is a better default than the device's, but no proof: the warning remains.
  const regionCode =
    (bankProfile?.countries.length === 1 && bankProfile.countries[0]) || locale.regionCode;
  const sources = {
    overrideOrder: overrides.dateOrder,
    localeOrder: getLocaleDateOrder({ ...locale, regionCode }),
    referenceDate: today,
    otherDates: listFullDates(dateLines),
  };
  const decision = resolveDateOrder(dates, sources);
  if (decision.dateReading === null) {
    return decision;
  }
  const statedOrder =
    findOrderByPeriod(dateLines, uniqBy(dates, 'text'), today) ?? findStatedOrder(part.otherLines);
  return resolveDateOrder(dates, { ...sources, profileOrder: statedOrder });
}

export function readCalendar(
  part: StatementPart,
  documentDateLines: readonly Line[],
  order: DateOrder,
  today: IsoDate,
): Calendar {
  const allDates = listRowDates(part);
  // Where most rows print no year, the `76` of `15 Jan 76 GAS` is not one either, and nor is the
  // heading `2027` under `23 Dec`.
  const omitsYears = allDates.filter(({ year }) => year === null).length * 2 > allDates.length;
  const dropFalseYear = (date: PrintedDate): PrintedDate =>
    omitsYears && date.year !== null ? { ...date, year: null } : date;
  const dates = uniqBy(allDates, 'text').map(dropFalseYear);
  const dateLines = [
    ...new Set([
      ...listDateLines({ ...part, otherLines: listPreambleLines(part) }),
      ...documentDateLines,
    ]),
  ];
  const period = findStatementPeriod(dateLines, dates, order, today);
  const statementDate = period
    ? { date: period.end, isAssumed: false }
    : findStatementDate(dateLines, dates, order, today);
  const referenceDate = omitsYears ? statementDate.date : today;
  const resolveRowDate = memoizeByIdentity((date: PrintedDate) =>
    resolveDateInPeriod(
      dropFalseYear(date),
      order,
      period ?? { start: referenceDate, end: referenceDate },
    ),
  );
  const isWithinMonth = period !== null && period.end <= addMonthsToDate(period.start, 1);
  const lacksMonths = !isWithinMonth && dates.some(({ month }) => month === UNKNOWN_MONTH);
  const exceedsYear =
    period !== null && addMonthsToDate(period.start, MONTHS_PER_YEAR) < period.end;
  return {
    period,
    readDate: ({ printedDate, hasOwnDate, confidence }) => {
      const date = printedDate ? resolveRowDate(printedDate) : statementDate.date;
      // The date above a line in a summary can be the due date.
      const isSummaryLine = !hasOwnDate && confidence === 'unlikely';
      return isSummaryLine && period && date && date > period.end ? period.end : date;
    },
    isYearAssumed: omitsYears && (statementDate.isAssumed || exceedsYear || lacksMonths),
  };
}
