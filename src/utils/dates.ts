import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange, IsoDate, IsoMonth } from '@/types/primitives';
import { groupByKey } from './groupByKey';
import { memoizeByValue } from './memoize';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

const DAY_MS = 86_400_000;

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3;

/** Returns the calendar date of `date` in the device's time zone. */
export function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: IsoDate): Date {
  return parseISO(date);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export const toEpochDay = memoizeByValue((date: IsoDate): number => Date.parse(date) / DAY_MS);

const fromEpochDay = memoizeByValue((epochDay: number): IsoDate =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return toEpochDay(end) - toEpochDay(start);
}

export function addDaysToDate(date: IsoDate, dayCount: number): IsoDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns 0 for Monday and 6 for Sunday. Unlike date-fns, it is fast enough to call for each row. */
export function getWeekdayIndex(date: IsoDate): number {
  const remainder = (toEpochDay(date) + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToDate(date: IsoDate, monthCount: number): IsoDate {
  const month = addMonthsToMonth(getMonthOfDate(date), monthCount);
  const unclampedDate = month + date.slice(7);
  const { end } = getMonthRange(month);
  return unclampedDate < end ? unclampedDate : end;
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function getMonthOfDate(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

/** Uses integer arithmetic, because date-fns takes 150 µs a call on Hermes. */
export function addMonthsToMonth(month: IsoMonth, monthCount: number): IsoMonth {
  const monthIndex =
    Number(month.slice(0, 4)) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1 + monthCount;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return `${year}-${String((monthIndex % MONTHS_PER_YEAR) + 1).padStart(2, '0')}`;
}

export const getMonthRange = memoizeByValue((month: IsoMonth): Readonly<DateRange> => {
  const start = `${month}-01`;
  return { start, end: toIsoDate(endOfMonth(toLocalDate(start))) };
});

/** Lists every month from `firstMonth` to `lastMonth`, inclusive. */
export function listMonthsBetween(firstMonth: IsoMonth, lastMonth: IsoMonth): IsoMonth[] {
  const months: IsoMonth[] = [];
  for (let month = firstMonth; month <= lastMonth; month = addMonthsToMonth(month, 1)) {
    months.push(month);
  }
  return months;
}

export function isDateInRange(date: IsoDate, { start, end }: DateRange): boolean {
  return date >= start && date <= end;
}

/** Returns the items of each day, oldest day first, in their given order within a day. */
export function groupByDate<Item extends { date: IsoDate }>(items: readonly Item[]): Item[][] {
  const groups = groupByKey(items, ({ date }) => date);
  return [...groups.keys()].sort().map((date) => groups.get(date) ?? []);
}

/** A stable sort, oldest first. Returns `items` itself when they are in order, as most files are. */
export function sortByDate<Item extends { date: IsoDate }>(
  items: readonly Item[],
): readonly Item[] {
  const isSorted = items.every(({ date }, index) => date <= (items[index + 1]?.date ?? date));
  return isSorted ? items : groupByDate(items).flat();
}

/** Checks text from outside the store, such as a route parameter. */
export function isIsoDate(text: string): boolean {
  const date = toLocalDate(text);
  return isValid(date) && toIsoDate(date) === text;
}
