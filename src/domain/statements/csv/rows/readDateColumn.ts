import type { ParseOptions } from '@/types/parsedStatement';
import type { DateRange, IsoDate } from '@/types/primitives';
import { mapInChunks } from '@/utils/chunks';
import { addMonthsToDate, MONTHS_PER_YEAR } from '@/utils/dates';
import { memoizeByValue } from '@/utils/memoize';
import { hasDigit } from '@/utils/text';
import {
  getLocaleDateOrder,
  resolveDateOrder,
  type DateOrderDecision,
} from '../../values/dateOrder';
import { isMonthName, resolveDate, type PrintedDate } from '../../values/dateText';
import { findPeriod, findPrintedPeriod } from '../../values/period';
import { splitFoldedWords } from '../../values/words';
import type { MappedTable } from '../mapping/chooseMapping';
import { getCell, parseDateCell } from '../table/cells';

export interface DateColumnReading extends DateOrderDecision {
  readDate: (cell: string) => IsoDate | null;
  printedPeriod: DateRange | null;
  /** True when the file does not state the year, or which number is the year. */
  isYearAssumed: boolean;
}

const MAX_STATEMENT_AGE_YEARS = 15;
const MIN_VARIED_COUNTERPARTY_COUNT = 3;

/** Evenly spaced dates that fit both orders span at most 12 days or months. */
const COUNTERPARTY_SAMPLE_COUNT = 12;

/** The shortest date that can precede a time, with the hour: `1/2/26 9`. */
const MIN_DATE_AND_HOUR_LENGTH = 8;

/** Captures a numeric date that a time follows: `2026-01-31` in `2026-01-31T09:30`. */
const DATE_BEFORE_TIME_PATTERN = /^([\d./-]{6,10})[ T]\d\d?:\d\d/;

/** Drops the time, so that the rows of one day share one cached result. */
function toDateKey(cell: string): string {
  return cell.indexOf(':') < MIN_DATE_AND_HOUR_LENGTH
    ? cell
    : (DATE_BEFORE_TIME_PATTERN.exec(cell)?.[1] ?? cell);
}

/** True for `26-01-05`, `26-01-19`, `26-02-02`: the first number is a recent year, and varies least. */
function hasLeadingShortYear(dates: readonly PrintedDate[], today: IsoDate): boolean {
  const currentYear = Number(today.slice(2, 4));
  const isPossible = dates.every(
    ({ isOrderDependent, year, month, day }) =>
      isOrderDependent &&
      year !== null &&
      year <= 31 &&
      month <= 12 &&
      day <= currentYear &&
      day >= currentYear - MAX_STATEMENT_AGE_YEARS,
  );
  if (!isPossible) {
    return false;
  }
  const measureSpread = (numbers: number[]): number =>
    Math.max(...new Set(numbers)) - Math.min(...new Set(numbers));
  return (
    measureSpread(dates.map(({ year }) => year ?? 0)) >
    measureSpread(dates.map(({ day }) => day)) + 1
  );
}

/** Counts descriptions by their first word, ignoring the date in `March interest`. */
function countCounterparties({ table, mapping }: MappedTable): number {
  const descriptions = table.columns[mapping.descriptionIndexes[0] ?? -1]?.values ?? [];
  const firstWords = descriptions
    .slice(0, COUNTERPARTY_SAMPLE_COUNT)
    .map((text) => splitFoldedWords(text).find((word) => !hasDigit(word) && !isMonthName(word)));
  return new Set(firstWords).size;
}

function swapYearAndDay(date: PrintedDate): PrintedDate {
  return { ...date, year: date.day, day: date.year ?? 0, isOrderDependent: false };
}

/** Decides the file's one date format from every distinct date in its date column. */
export async function readDateColumn(
  mappedTable: MappedTable,
  { locale, today, overrides, checkpoint }: ParseOptions,
): Promise<DateColumnReading> {
  const { table, mapping, layout } = mappedTable;
  const yieldThread = (): Promise<void> => checkpoint(0);
  const parseDateKey = memoizeByValue(parseDateCell);
  const dateKeys = await mapInChunks(
    table.rows,
    (row) => toDateKey(getCell(row, mapping.dateIndex)),
    yieldThread,
  );
  const parsedDates = await mapInChunks([...new Set(dateKeys)], parseDateKey, yieldThread);
  const dates = parsedDates.filter((date) => date !== null);
  const otherDates = table.columns
    .filter(({ kind, index }) => kind === 'date' && index !== mapping.dateIndex)
    .flatMap(({ values }) => values.flatMap((value) => parseDateKey(toDateKey(value)) ?? []));

  const isYearFirst = !overrides.dateOrder && hasLeadingShortYear(dates, today);
  const isLayoutLocal = !layout?.country || layout.country === locale.regionCode;
  const decision = resolveDateOrder(isYearFirst ? [] : dates, {
    overrideOrder: overrides.dateOrder,
    profileOrder: isLayoutLocal ? layout?.dateOrder : undefined,
    localeOrder: getLocaleDateOrder(locale),
    referenceDate: today,
    otherDates: [...otherDates, ...(findPrintedPeriod(table.preambleText) ?? [])],
    hasVariedRows: countCounterparties(mappedTable) >= MIN_VARIED_COUNTERPARTY_COUNT,
  });
  const printedPeriod = findPeriod(table.preambleText, decision.order, today);
  const resolveDateKey = memoizeByValue((dateKey: string) => {
    const printedDate = parseDateKey(dateKey);
    if (printedDate?.year === null) {
      const date = resolveDate(printedDate, decision.order, printedPeriod?.end ?? today);
      return date && date > today ? addMonthsToDate(date, -MONTHS_PER_YEAR) : date;
    }
    return (
      printedDate &&
      resolveDate(isYearFirst ? swapYearAndDay(printedDate) : printedDate, decision.order, today)
    );
  });
  return {
    ...decision,
    readDate: (cell) => resolveDateKey(toDateKey(cell)),
    printedPeriod,
    isYearAssumed: isYearFirst || (!printedPeriod && dates.some(({ year }) => year === null)),
  };
}
