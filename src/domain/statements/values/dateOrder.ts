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
}

export interface DateOrderDecision {
  order: DateOrder;
  /** True when neither the file, the profile nor the user confirms `order`. */
  isAmbiguous: boolean;
  dateReading: ParsedStatement['dateReading'];
}

/** Fewer distinct dates than this are too few for their spacing to be evidence. */
const MIN_DATES_FOR_SPACING = 3;

/** How many times longer the path through the dates must be for a reading to be rejected. */
const MIN_PATH_LENGTH_RATIO = 3;

/** Regions that write the month before the day, with the year either first or last. */
const MONTH_FIRST_REGIONS = new Set(['US', 'PR', 'CA', 'PH', 'JP', 'CN', 'KR', 'TW', 'HU']);

export function getLocaleDateOrder({ languageTag, regionCode }: DeviceLocale): DateOrder {
  return MONTH_FIRST_REGIONS.has(regionCode ?? '') && languageTag !== 'fr-CA'
    ? 'month-first'
    : 'day-first';
}

function chooseOrder(dayFirstLead: number): DateOrder | null {
  if (dayFirstLead === 0) {
    return null;
  }
  return dayFirstLead > 0 ? 'day-first' : 'month-first';
}

/** Returns the order in which more of `dates` exist, or null for a tie. */
export function findOrderByValidity(dates: readonly PrintedDate[]): DateOrder | null {
  const countFits = (order: DateOrder): number =>
    dates.filter((date) => fitsDateOrder(date, order)).length;
  return chooseOrder(countFits('day-first') - countFits('month-first'));
}

function listSteps(values: readonly number[]): number[] {
  return values.slice(1).map((value, index) => Math.abs(value - (values[index] ?? value)));
}

/**
 * Returns the order that keeps consecutive rows much closer in time. Evenly spaced dates are no
 * evidence: `01/02`, `01/03`, `01/04` may be three days or three monthly payments.
 */
function findOrderBySpacing(
  dates: readonly PrintedDate[],
  referenceDate: IsoDate,
): DateOrder | null {
  const listDaySteps = (order: DateOrder): number[] =>
    listSteps(
      dates.flatMap((date) => resolveDate(date, order, referenceDate) ?? []).map(toEpochDay),
    ).filter((step) => step > 0);
  const dayFirstSteps = listDaySteps('day-first');
  const monthFirstSteps = listDaySteps('month-first');
  const isMuchShorter = (steps: number[], otherSteps: number[]): boolean =>
    steps.length >= MIN_DATES_FOR_SPACING - 1 &&
    new Set(steps).size > 1 &&
    sum(steps) * MIN_PATH_LENGTH_RATIO <= sum(otherSteps);
  if (isMuchShorter(dayFirstSteps, monthFirstSteps)) {
    return 'day-first';
  }
  return isMuchShorter(monthFirstSteps, dayFirstSteps) ? 'month-first' : null;
}

/**
 * Chooses one order for `dates`, which are in file order. The precedence is the user's override,
 * dates that exist in one order only, the bank profile, the spacing of the dates, the locale.
 */
export function resolveDateOrder(
  dates: readonly PrintedDate[],
  { overrideOrder, profileOrder, localeOrder, referenceDate, otherDates = [] }: DateOrderSources,
): DateOrderDecision {
  const numericDates = dates.filter((date) => date.isOrderDependent);
  const provenOrder = findOrderByValidity(numericDates);
  const knownOrder =
    overrideOrder ?? provenOrder ?? findOrderByValidity(otherDates) ?? profileOrder;
  const spacingOrder = knownOrder ? null : findOrderBySpacing(numericDates, referenceDate);
  const order = knownOrder ?? spacingOrder ?? localeOrder;

  const sample = numericDates.find((date) => date.day !== date.month && fitsDateOrder(date, order));
  const sampleDate = sample && resolveDate(sample, order, referenceDate);
  if (!sample || !sampleDate || provenOrder === order) {
    return { order, isAmbiguous: false, dateReading: null };
  }
  return {
    order,
    isAmbiguous: !knownOrder && spacingOrder !== localeOrder,
    dateReading: { order, sampleText: sample.text, sampleDate },
  };
}
