import maxBy from 'lodash/maxBy';
import type { DateOrder, DateRange, IsoDate } from '@/types/primitives';
import { MONTHS_PER_YEAR } from '@/utils/dates';
import { listStems, type Token } from '../text/tokenize';
import { includesStem } from '../text/words';
import { getMonthSpan, getSingleDay, getYear } from './calendarRanges';
import { CALENDAR_PERIOD_RULES, RELATIVE_PERIOD_RULES } from './periodRules';
import { matchTemplate, readInteger } from './periodTemplates';

export interface PeriodOptions {
  today: IsoDate;
  dateOrder: DateOrder;
  /** Reads a bare number such as `2020` as an amount. */
  expectsPrice: boolean;
}

export interface PeriodMatch {
  start: number;
  length: number;
  range: DateRange;
}

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;

/** With no preposition, a number further than this from today's year is an amount: `2000`. */
const MAX_BARE_YEAR_DISTANCE = 10;

const YEAR_PREPOSITIONS = ['in', 'during', 'since'];

/** Matches an ISO month or date: `2026-07`, `2026-07-14`. */
const ISO_DATE_PATTERN = /^(\d{4})-(\d\d)(?:-(\d\d))?$/;

/** Matches a month and year: `07/2026`. */
const SLASHED_MONTH_PATTERN = /^(\d\d?)\/(\d{4})$/;

/** Matches a day and month in either order, with an optional year: `14/07/26`. */
const SLASHED_DATE_PATTERN = /^(\d\d?)\/(\d\d?)(?:\/(?:20)?(\d\d))?$/;

function readYear(token: Token | undefined): number | undefined {
  const year = token?.text.length === 4 ? readInteger(token, MAX_YEAR) : undefined;
  return year !== undefined && year >= MIN_YEAR ? year : undefined;
}

/** Reads the `2025`, `of last year` or `this year` that follows a period. */
function readYearSuffix(
  tokens: readonly Token[],
  start: number,
  today: IsoDate,
): { year: number; length: number } | null {
  const offset = includesStem(['of', 'in'], tokens[start]?.stem) ? 1 : 0;
  const year = readYear(tokens[start + offset]);
  if (year !== undefined) {
    return { year, length: offset + 1 };
  }
  const [modifier, noun] = listStems(tokens.slice(start + offset));
  if (noun !== 'year' || !includesStem(['this', 'the', 'last'], modifier)) {
    return null;
  }
  return { year: getYear(today) - (modifier === 'last' ? 1 : 0), length: offset + 2 };
}

/** Returns the latest occurrence whose `boundary` is not after `today`. */
function resolveLatest(
  resolve: (year: number) => DateRange,
  today: IsoDate,
  boundary: keyof DateRange = 'start',
): DateRange {
  const range = resolve(getYear(today));
  return range[boundary] <= today ? range : resolve(getYear(today) - 1);
}

function matchCalendarPeriods(
  tokens: readonly Token[],
  start: number,
  today: IsoDate,
): PeriodMatch[] {
  return CALENDAR_PERIOD_RULES.flatMap(({ templates, resolve }) =>
    templates
      .flatMap((template) => matchTemplate(template, tokens, start) ?? [])
      .map(({ slots, length }) => {
        const suffix = readYearSuffix(tokens, start + length, today);
        if (suffix) {
          return { start, length: length + suffix.length, range: resolve(slots, suffix.year) };
        }
        const boundary = tokens[start]?.stem === 'last' ? 'end' : 'start';
        return {
          start,
          length,
          range: resolveLatest((year) => resolve(slots, year), today, boundary),
        };
      }),
  );
}

function matchRelativePeriods(
  tokens: readonly Token[],
  start: number,
  today: IsoDate,
): PeriodMatch[] {
  return RELATIVE_PERIOD_RULES.flatMap(({ templates, resolve }) =>
    templates
      .flatMap((template) => matchTemplate(template, tokens, start) ?? [])
      .map(({ slots, length }) => ({ start, length, range: resolve(slots, today) })),
  );
}

/** Returns the year, month and day of a numeric date. A part that `text` lacks is NaN. */
function splitNumericDate(text: string, dateOrder: DateOrder): number[] {
  const isoText = text.replace(
    SLASHED_MONTH_PATTERN,
    (_match, month: string, year: string) => `${year}-${month.padStart(2, '0')}`,
  );
  const isoParts = ISO_DATE_PATTERN.exec(isoText);
  if (isoParts) {
    return isoParts.slice(1).map(Number);
  }
  const [, first = NaN, second = NaN, year = NaN] = (SLASHED_DATE_PATTERN.exec(text) ?? []).map(
    Number,
  );
  const isMonthFirst =
    second > MONTHS_PER_YEAR || (dateOrder === 'month-first' && first <= MONTHS_PER_YEAR);
  return isMonthFirst ? [2000 + year, first, second] : [2000 + year, second, first];
}

function readNumericDate(text: string, { today, dateOrder }: PeriodOptions): DateRange | null {
  const [year, month, day] = splitNumericDate(text, dateOrder);
  if (!month || month > MONTHS_PER_YEAR || (year && (year < MIN_YEAR || year > MAX_YEAR))) {
    return null;
  }
  const resolve = (resolvedYear: number): DateRange =>
    day ? getSingleDay(resolvedYear, month, day) : getMonthSpan(resolvedYear, month, 1);
  return year ? resolve(year) : resolveLatest(resolve, today);
}

function readWholeYear(
  tokens: readonly Token[],
  start: number,
  { today, expectsPrice }: PeriodOptions,
): DateRange | null {
  const year = readYear(tokens[start]);
  const hasPreposition = includesStem(YEAR_PREPOSITIONS, tokens[start - 1]?.stem);
  const isAmount = expectsPrice || Math.abs((year ?? 0) - getYear(today)) > MAX_BARE_YEAR_DISTANCE;
  if (!year || (isAmount && !hasPreposition)) {
    return null;
  }
  const range = getMonthSpan(year, 1, MONTHS_PER_YEAR);
  return year === getYear(today) ? { ...range, end: today } : range;
}

/** Returns the longest single period that begins at `tokens[start]`. */
export function matchPeriodAt(
  tokens: readonly Token[],
  start: number,
  options: PeriodOptions,
): PeriodMatch | undefined {
  const { today } = options;
  const isModalVerb = start === 0 && tokens[0]?.stem === 'may' && tokens[1]?.stem === 'i';
  if (isModalVerb) {
    return undefined;
  }
  const range =
    readNumericDate(tokens[start]?.stem ?? '', options) ?? readWholeYear(tokens, start, options);
  if (range) {
    return { start, length: 1, range };
  }
  return maxBy(
    [...matchCalendarPeriods(tokens, start, today), ...matchRelativePeriods(tokens, start, today)],
    ({ length }) => length,
  );
}
