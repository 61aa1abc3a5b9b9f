import type { IsoDate } from '@/types/primitives';
import { countDaysBetween } from './dates';
import { formatDate } from './formatDate';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Omits the year where `date` is near enough to `today` to be unambiguous. */
export function formatNearbyDate(date: IsoDate, today: IsoDate): string {
  const isNearby = Math.abs(countDaysBetween(today, date)) <= MAX_DAYS_WITHOUT_YEAR;
  return formatDate(date, isNearby ? 'dayMonth' : 'dayMonthYear');
}
