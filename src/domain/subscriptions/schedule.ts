import type { DateRange, IsoDate } from '@/types/primitives';
import type { SubscriptionCadence } from '@/types/subscriptions';
import { addDaysToDate, addMonthsToDate, DAYS_PER_WEEK, MONTHS_PER_YEAR } from '@/utils/dates';

/** A charge this many days before or after its expected date is on schedule. */
export const SCHEDULE_TOLERANCE_DAYS = 4;

/** A series lapses after this many missed dates. */
export const MAX_MISSED_DATES = 2;

/** Adds calendar weeks, months or years. `periodCount` can be negative. */
export function addPeriods(
  date: IsoDate,
  cadence: SubscriptionCadence,
  periodCount: number,
): IsoDate {
  if (cadence === 'weekly') {
    return addDaysToDate(date, periodCount * DAYS_PER_WEEK);
  }
  return addMonthsToDate(date, cadence === 'yearly' ? periodCount * MONTHS_PER_YEAR : periodCount);
}

/** Lists the expected dates after `lastDate`, up to and including `endDate`. */
export function listExpectedDates(
  lastDate: IsoDate,
  cadence: SubscriptionCadence,
  endDate: IsoDate,
): IsoDate[] {
  const dates: IsoDate[] = [];
  let date = addPeriods(lastDate, cadence, 1);
  while (date <= endDate) {
    dates.push(date);
    // Counting from `lastDate` keeps the 31st from drifting to the 28th after February.
    date = addPeriods(lastDate, cadence, dates.length + 1);
  }
  return dates;
}

/** True when `coverage` would show a charge that is expected on `date`, even a late one. */
export function isExpectedDateCovered(coverage: readonly DateRange[], date: IsoDate): boolean {
  const latestDate = addDaysToDate(date, SCHEDULE_TOLERANCE_DAYS);
  return coverage.some(({ start, end }) => start <= date && latestDate <= end);
}
