import type { IsoDate, IsoMonth } from '@/types/primitives';
import { addMonthsToMonth, countDaysBetween, getMonthOfDate, MONTHS_PER_YEAR } from './dates';
import { formatDate, formatMonth } from './formatDate';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Omits the year where `date` is near enough to `today` to be unambiguous. */
export function formatNearbyDate(date: IsoDate, today: IsoDate): string {
  const isNearby = Math.abs(countDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR;
  return formatDate(date, isNearby ? 'dayMonth' : 'dayMonthYear');
}

/** Adds the year to a month that is a year old or more, whose name alone would mean a later one. */
export function formatNearbyMonth(month: IsoMonth, today: IsoDate): string {
  const isNearby = addMonthsToMonth(month, MONTHS_PER_YEAR) > getMonthOfDate(today);
  return formatMonth(month, isNearby ? 'longMonth' : 'longMonthYear');
}
