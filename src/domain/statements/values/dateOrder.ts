import sum from 'lodash/sum';
import type { DeviceLocale } from '@/types/locale';
import type { ParsedStatement } from '@/types/parsedStatement';
import type { DateOrder, IsoDate } from '@/types/primitives';
import { toEpochDay } from '@/utils/dates';
import { fitsDateOrder, resolveDate, type PrintedDate } from './dateText';

interface DateOrderSources {
  overrideOrder?: DateOrder;
  profileOrder?: DateOrder;
  localeOrder: DateOrder;
  /** The end of the statement period, else today. */
  referenceDate: IsoDate;
  /** Dates outside the date column, such as a printed period. Only their validity is evidence. */
  otherDates?: readonly PrintedDate[];
  /** True when the rows have too many different counterparties to be one monthly payment. */
  hasVariedRows?: boolean;
}

export interface DateOrderDecision {
  order: DateOrder;
  /** True when neither the file, the profile nor the user confirms `order`. */
  isAmbiguous: boolean;
  dateReading: ParsedStatement['dateReading'];
}

/** The distinct dates whose spacing can confirm the locale's order, and can overrule it. */
const MIN_DATES_TO_CONFIRM_ORDER = 3;
const MIN_DATES_TO_OVERRULE_ORDER = 5;

/** A statement can list a payment that is scheduled for the next few days. */
const MAX_DAYS_AHEAD = 7;

/** How many times longer the path through the dates must be for a reading to be rejected. */
const MIN_PATH_LENGTH_RATIO = 3;

/** Regions that write the month before the day, with the year either first or last. */
const MONTH_FIRST_REGIONS = new Set(['US', 'PR', 'CA', 'PH', 'JP', 'CN', 'KR', 'TW', 'HU']);

export function getLocaleDateOrder({ languageTag, regionCode }: DeviceLocale): DateOrder {
  return MONTH_FIRST_REGIONS.has(regionCode ?? '') && languageTag !== 'fr-CA'
    ? 'month-first'
    : 'day-first';
}

function chooseOrder(dayFirstScore: number): DateOrder | null {
  if (dayFirstScore === 0) {
    return null;
  }
  return dayFirstScore > 0 ? 'day-first' : 'month-first';
}

/** Returns the order in which more of `dates` exist, or null for a tie. */
export function findOrderByValidity(dates: readonly PrintedDate[]): DateOrder | null {
  const countFits = (order: DateOrder): number =>
    dates.filter((date) => fitsDateOrder(date, order)).length;
  return chooseOrder(countFits('day-first') - countFits('month-first'));
}

function listSteps(epochDays: readonly number[]): number[] {
  return epochDays
    .slice(1)
    .map((epochDay, index) => Math.abs(epochDay - (epochDays[index] ?? epochDay)))
    .filter((step) => step > 0);
}

/**
 * Whether consecutive rows are much closer in time as `epochDays` than as `otherEpochDays`. Evenly
 * spaced dates count only with `hasVariedRows`: `01/02`, `01/03`, `01/04` may be a monthly payment.
 */
function isMuchCloser(
  epochDays: number[],
  otherEpochDays: number[],
  minDateCount: number,
  hasVariedRows: boolean,
): boolean {
  const steps = listSteps(epochDays);
  return (
    new Set(epochDays).size >= minDateCount &&
    (hasVariedRows || new Set(steps).size > 1) &&
    sum(steps) * MIN_PATH_LENGTH_RATIO <= sum(listSteps(otherEpochDays))
  );
}

/** Judges by the separator, then by dates in the future, then by the spacing of the dates. */
function findLikelyOrder(
  dates: readonly PrintedDate[],
  { localeOrder, referenceDate, hasVariedRows = false }: DateOrderSources,
): DateOrder | null {
  // No region writes `12.31.2026`.
  if (dates.length > 0 && dates.every(({ text }) => text.includes('.'))) {
    return 'day-first';
  }
  const otherOrder = localeOrder === 'day-first' ? 'month-first' : 'day-first';
  const listEpochDays = (order: DateOrder): number[] =>
    dates.flatMap((date) => resolveDate(date, order, referenceDate) ?? []).map(toEpochDay);
  const localeDays = listEpochDays(localeOrder);
  const otherDays = listEpochDays(otherOrder);
  const isFuture = (epochDay: number): boolean =>
    epochDay > toEpochDay(referenceDate) + MAX_DAYS_AHEAD;
  if (localeDays.some(isFuture) !== otherDays.some(isFuture)) {
    return otherDays.some(isFuture) ? localeOrder : otherOrder;
  }
  if (isMuchCloser(localeDays, otherDays, MIN_DATES_TO_CONFIRM_ORDER, hasVariedRows)) {
    return localeOrder;
  }
  return isMuchCloser(otherDays, localeDays, MIN_DATES_TO_OVERRULE_ORDER, hasVariedRows)
    ? otherOrder
    : null;
}

/**
 * Chooses one order for `dates`, which are in file order. The precedence is dates that exist in one
 * order only, the user's override, the bank profile, the likelier reading, the locale.
 */
export function resolveDateOrder(
  dates: readonly PrintedDate[],
  sources: DateOrderSources,
): DateOrderDecision {
  const { overrideOrder, profileOrder, localeOrder, referenceDate, otherDates = [] } = sources;
  const numericDates = dates.filter((date) => date.isOrderDependent);
  const provenOrder = findOrderByValidity(numericDates);
  const knownOrder =
    provenOrder ?? overrideOrder ?? findOrderByValidity(otherDates) ?? profileOrder;
  const likelyOrder = knownOrder ? null : findLikelyOrder(numericDates, sources);
  const order = knownOrder ?? likelyOrder ?? localeOrder;

  const sample = numericDates.find((date) => date.day !== date.month && fitsDateOrder(date, order));
  const sampleDate = sample && resolveDate(sample, order, referenceDate);
  if (!sample || !sampleDate || provenOrder === order) {
    return { order, isAmbiguous: false, dateReading: null };
  }
  return {
    order,
    isAmbiguous: !knownOrder && likelyOrder !== localeOrder,
    dateReading: { order, sampleText: sample.text, sampleDate },
  };
}
