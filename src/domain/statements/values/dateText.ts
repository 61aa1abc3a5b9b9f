import once from 'lodash/once';
import dateWords from '@/data/statements/dateWords.json';
import type { DateOrder, IsoDate } from '@/types/primitives';
import { addDaysToDate } from '@/utils/dates';
import { hasDigit } from '@/utils/text';
import { splitFoldedWords } from './words';

/** A date as printed, before the file's day and month order is known. */
export interface PrintedDate {
  text: string;
  /** Below 100 for a two-digit year. Null when no year is printed. */
  year: number | null;
  month: number;
  day: number;
  /** True for `03/04/2026`, whose `day` and `month` hold the day-first reading. */
  isOrderDependent: boolean;
}

const MAX_TEXT_LENGTH = 60;
const MIN_YEAR = 1970;
const MAX_YEARS_AHEAD = 5;
const MISSING_YEAR_TOLERANCE_DAYS = 31;
const MAX_DAYS_BY_MONTH = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Matches a time of day with its zone: `T09:30:00.000+01:00`, `, 9:30 PM EST`, ` 09.30.00`. */
const TIME_PATTERN =
  /(?:(?:^|T|[\s,_-]+)\d{1,2}:\d\d(?::\d\d)?|\s\d\d\.\d\d\.\d\d$)(?:[.:]\d+)?(?:\s?[AaPp]\.?[Mm]\b\.?)?(?:\s?(?:Z|UTC|(?!OCT|OKT|SEPT)[A-Z]{2,3}T)\b)?(?:\s?[+-]\d\d?:?(?:\d\d)?)?[\s,]*/;

/** Captures the two or three numbers of a date: `31/12/2026`, `2026. 12. 31.`, `12月31日`. */
const NUMERIC_DATE_PATTERN =
  /^(\d{4}|\d\d?)(?: ?[-–./年月년월] ?)(\d\d?)(?:(?: ?[-–./'月월] ?)(\d{4}|\d\d?))?[.日일]?$/;

/** Captures the numbers of a date with only spaces between them: `31 12 2026`. */
const SPACED_DATE_PATTERN = /^(\d{4}|\d\d) (\d\d) (\d{4}|\d\d)$/;

/** Captures a year-first date with no separators: `20261231`, `20261231120000[0:GMT]`. */
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)([01]\d)(\d\d)(?:T?\d{6}(?:\.\d+)?Z?(?:\[.*\])?)?$/;

/** Matches a character that no date with a month name contains: the `£` of `May £12`. */
const NON_DATE_CHARACTER_PATTERN = /[£$€%#*+()&@:]/;

const getMonthsByName = once(
  () =>
    new Map(
      dateWords.months.flatMap((names, index) =>
        names.split(' ').map((name) => [name, index + 1] as const),
      ),
    ),
);

const getIgnoredWords = once(() => new Set(dateWords.ignoredWords.split(' ')));

/** `word` must be normalized. */
export function isMonthName(word: string): boolean {
  return getMonthsByName().has(word);
}

function isPossibleDay(month: number, day: number): boolean {
  return day >= 1 && day <= (MAX_DAYS_BY_MONTH[month - 1] ?? 0);
}

/** Whether the day and month of `date` exist when read in `order`. */
export function fitsDateOrder(date: PrintedDate, order: DateOrder): boolean {
  return date.isOrderDependent && order === 'month-first'
    ? isPossibleDay(date.day, date.month)
    : isPossibleDay(date.month, date.day);
}

function isFullYear(digits = ''): boolean {
  return digits.length === 4 && !digits.startsWith('0');
}

function isYearOrMissing(digits: string | undefined): boolean {
  return digits === undefined || digits.length === 2 || isFullYear(digits);
}

function parseNumericDate(text: string): PrintedDate | null {
  const match =
    NUMERIC_DATE_PATTERN.exec(text) ??
    COMPACT_DATE_PATTERN.exec(text) ??
    SPACED_DATE_PATTERN.exec(text);
  if (!match || match[1]?.startsWith('00')) {
    return null;
  }
  const [first, month, last] = [Number(match[1]), Number(match[2]), match[3]];
  if (isFullYear(match[1])) {
    return { text, year: first, month, day: Number(last), isOrderDependent: false };
  }
  if (!isYearOrMissing(last)) {
    return null;
  }
  return { text, year: last ? Number(last) : null, month, day: first, isOrderDependent: true };
}

function parseDateWithWords(text: string): PrintedDate | null {
  const tokens = splitFoldedWords(text);
  const numbers = tokens.filter((token) => hasDigit(token));
  const words = tokens.filter((token) => !hasDigit(token));
  const [monthName, ...otherWords] = words.filter((word) => !getIgnoredWords().has(word));
  if (monthName === undefined) {
    return words.length > 0 && numbers.length === 3 ? parseNumericDate(numbers.join('/')) : null;
  }
  const month = getMonthsByName().get(monthName);
  const [day, year] = isFullYear(numbers[0]) ? [numbers[1], numbers[0]] : numbers;
  if (!month || !day || !isYearOrMissing(year) || otherWords.length > 0 || numbers.length > 2) {
    return null;
  }
  return {
    text,
    year: year ? Number(year) : null,
    month,
    day: Number(day),
    isOrderDependent: false,
  };
}

/**
 * Returns null unless the whole of `text` is a date, with an optional weekday and time. `12.05` is
 * a date with no year as well as an amount, so the caller decides by position.
 */
export function parseDateText(text: string): PrintedDate | null {
  if (text.length > MAX_TEXT_LENGTH || !hasDigit(text)) {
    return null;
  }
  const dateText = text.replace(TIME_PATTERN, ' ').trim();
  const date =
    parseNumericDate(dateText) ??
    (NON_DATE_CHARACTER_PATTERN.test(dateText) ? null : parseDateWithWords(dateText));
  return date && (fitsDateOrder(date, 'day-first') || fitsDateOrder(date, 'month-first'))
    ? date
    : null;
}

function formatCalendarDate(year: number, month: number, day: number): IsoDate | null {
  // Every fourth year from `MIN_YEAR` to 2099 is a leap year.
  if (!isPossibleDay(month, day) || (month === 2 && day === 29 && year % 4 !== 0)) {
    return null;
  }
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/**
 * Returns a calendar date in a plausible year, or null. `referenceDate` is the end of the statement
 * period, else today: a missing year is the latest one that puts the date at most
 * `MISSING_YEAR_TOLERANCE_DAYS` after it.
 */
export function resolveDate(
  date: PrintedDate,
  order: DateOrder,
  referenceDate: IsoDate,
): IsoDate | null {
  const isSwapped = date.isOrderDependent && order === 'month-first';
  const month = isSwapped ? date.day : date.month;
  const day = isSwapped ? date.month : date.day;
  const referenceYear = Number(referenceDate.slice(0, 4));
  if (date.year === null) {
    const latestDate = addDaysToDate(referenceDate, MISSING_YEAR_TOLERANCE_DAYS);
    return (
      [referenceYear + 1, referenceYear, referenceYear - 1]
        .map((year) => formatCalendarDate(year, month, day))
        .find((candidate) => candidate !== null && candidate <= latestDate) ?? null
    );
  }
  const maxYear = referenceYear + MAX_YEARS_AHEAD;
  const century = 2000 + date.year <= maxYear ? 2000 : 1900;
  const year = date.year < 100 ? century + date.year : date.year;
  return year >= MIN_YEAR && year <= maxYear ? formatCalendarDate(year, month, day) : null;
}
