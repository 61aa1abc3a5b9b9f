import type { DateRange, IsoDate } from '@/types/primitives';
import {
  addDaysToDate,
  addMonthsToMonth,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthRange,
  getWeekdayIndex,
} from '@/utils/dates';
import { getMonday } from '../periods';
import type { CalendarUnit } from './periodTemplates';

const UNIT_LENGTHS: Record<CalendarUnit, { dayCount: number } | { monthCount: number }> = {
  day: { dayCount: 1 },
  week: { dayCount: 7 },
  fortnight: { dayCount: 14 },
  month: { monthCount: 1 },
  quarter: { monthCount: 3 },
  year: { monthCount: 12 },
};

/** Keeps a period, and the periods before it, within four-digit years. */
const MAX_PERIOD_MONTH_COUNT = 480;

/** `firstMonth` counts from January of `year` as 1, and may lie outside that year. */
export function getMonthSpan(year: number, firstMonth: number, monthCount: number): DateRange {
  const startMonth = addMonthsToMonth(`${year}-01`, firstMonth - 1);
  const endMonth = addMonthsToMonth(startMonth, monthCount - 1);
  return { start: getMonthRange(startMonth).start, end: getMonthRange(endMonth).end };
}

export function getDaySpan(start: IsoDate, dayCount: number): DateRange {
  return { start, end: addDaysToDate(start, dayCount - 1) };
}

/** Clamps `day` to the last day of the month. */
export function getSingleDay(year: number, month: number, day: number): DateRange {
  const { start, end } = getMonthSpan(year, month, 1);
  const date = addDaysToDate(start, day - 1);
  return getDaySpan(date > end ? end : date, 1);
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

function getMonthNumber(date: IsoDate): number {
  return Number(date.slice(5, 7));
}

/** Returns the calendar unit that lies `offset` units before the one that contains `today`. */
export function getCalendarUnit(unit: CalendarUnit, offset: number, today: IsoDate): DateRange {
  const length = UNIT_LENGTHS[unit];
  if ('dayCount' in length) {
    const currentStart = unit === 'day' ? today : getMonday(today);
    return getDaySpan(addDaysToDate(currentStart, -offset * length.dayCount), length.dayCount);
  }
  const { monthCount } = length;
  const unitIndex = Math.floor((getMonthNumber(today) - 1) / monthCount) - offset;
  return getMonthSpan(getYear(today), unitIndex * monthCount + 1, monthCount);
}

/** Days and weeks end on `today`. Longer units are whole months, as statements are. */
export function getRecentUnits(unit: CalendarUnit, count: number, today: IsoDate): DateRange {
  const length = UNIT_LENGTHS[unit];
  if ('dayCount' in length) {
    return { start: addDaysToDate(today, 1 - count * length.dayCount), end: today };
  }
  const monthCount = Math.min(count * length.monthCount, MAX_PERIOD_MONTH_COUNT);
  return getMonthSpan(getYear(today), getMonthNumber(today) - monthCount, monthCount);
}

export function getPreviousWeekday(weekdayIndex: number, today: IsoDate): IsoDate {
  const offset = weekdayIndex - getWeekdayIndex(today);
  return addDaysToDate(today, offset < 0 ? offset : offset - DAYS_PER_WEEK);
}

/** Returns the latest date with the day number `day` that is not after `today`. */
export function getLatestDay(day: number, today: IsoDate): DateRange {
  const monthOffset = day > getDayOfMonth(today) ? -1 : 0;
  return getSingleDay(getYear(today), getMonthNumber(today) + monthOffset, day);
}
