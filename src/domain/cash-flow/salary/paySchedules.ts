import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import type { PayCadence } from '@/types/cashFlow';
import type { IsoDate, IsoMonth } from '@/types/primitives';
import {
  addDaysToDate,
  addMonthsToMonth,
  countDaysBetween,
  DAYS_PER_WEEK,
  getDayOfMonth,
  getMonthOfDate,
  getMonthRange,
  getWeekdayIndex,
  toEpochDay,
} from '@/utils/dates';

/** The contractual paydays, before weekends and holidays move them. */
export interface PaySchedule {
  cadence: PayCadence;
  /** Returns the first payday after `date`. */
  getNextPayday: (date: IsoDate) => IsoDate;
}

export const PAY_INTERVAL_DAYS: Record<PayCadence, number> = {
  weekly: 7,
  fortnightly: 14,
  semimonthly: 15,
  four_weekly: 28,
  monthly: 30,
};

const LAST_DAY_OF_MONTH = 31;
const MAX_LATE_PAY_DAYS = 5;
const SEMIMONTHLY_TOLERANCE_DAYS = 2;

function getPositiveRemainder(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

/** Clamps `day` to the last day of a shorter month. */
function getDateInMonth(month: IsoMonth, day: number): IsoDate {
  const { start, end } = getMonthRange(month);
  const date = addDaysToDate(start, day - 1);
  return date < end ? date : end;
}

function getNextDate(date: IsoDate, getDate: (month: IsoMonth) => IsoDate): IsoDate {
  const month = getMonthOfDate(date);
  const dateInMonth = getDate(month);
  return dateInMonth > date
    ? dateInMonth
    : getDate(getMonthOfDate(addDaysToDate(getMonthRange(month).end, 1)));
}

/** Returns the first date after `date` that is `day` of its month. */
export function getNextMonthlyDate(date: IsoDate, day: number): IsoDate {
  return getNextDate(date, (month) => getDateInMonth(month, day));
}

/** Returns the last date on or before `date` that is `day` of its month. */
export function getPreviousMonthlyDate(date: IsoDate, day: number): IsoDate {
  const month = getMonthOfDate(date);
  const dateInMonth = getDateInMonth(month, day);
  return dateInMonth <= date ? dateInMonth : getDateInMonth(addMonthsToMonth(month, -1), day);
}

/** True when `asOfDate` is further past `expectedDate` than a weekend and a holiday explain. */
export function isPayOverdue(expectedDate: IsoDate, asOfDate: IsoDate): boolean {
  return countDaysBetween(expectedDate, asOfDate) > MAX_LATE_PAY_DAYS;
}

function createMonthlySchedule(day: number): PaySchedule {
  return { cadence: 'monthly', getNextPayday: (date) => getNextMonthlyDate(date, day) };
}

/** Pays on the last `weekday` of each month, such as its last Friday. */
function createLastWeekdaySchedule(weekdayIndex: number): PaySchedule {
  function getPayday(month: IsoMonth): IsoDate {
    const { end } = getMonthRange(month);
    return addDaysToDate(
      end,
      -getPositiveRemainder(getWeekdayIndex(end) - weekdayIndex, DAYS_PER_WEEK),
    );
  }
  return { cadence: 'monthly', getNextPayday: (date) => getNextDate(date, getPayday) };
}

function createSemimonthlySchedule(firstDay: number, secondDay: number): PaySchedule {
  return {
    cadence: 'semimonthly',
    getNextPayday: (date) => {
      const first = getNextMonthlyDate(date, firstDay);
      const second = getNextMonthlyDate(date, secondDay);
      return first < second ? first : second;
    },
  };
}

function listSemimonthlySchedules(days: readonly number[]): PaySchedule[] {
  return days.flatMap((firstDay) =>
    days
      .filter(
        (day) =>
          Math.abs(day - firstDay - PAY_INTERVAL_DAYS.semimonthly) <= SEMIMONTHLY_TOLERANCE_DAYS,
      )
      .map((secondDay) => createSemimonthlySchedule(firstDay, secondDay)),
  );
}

function listIntervalSchedules(cadence: PayCadence, dates: readonly IsoDate[]): PaySchedule[] {
  const intervalDays = PAY_INTERVAL_DAYS[cadence];
  return uniqBy(dates, (date) => toEpochDay(date) % intervalDays).map((anchorDate) => ({
    cadence,
    getNextPayday: (date) => {
      const elapsedDays = getPositiveRemainder(countDaysBetween(anchorDate, date), intervalDays);
      return addDaysToDate(date, intervalDays - elapsedDays);
    },
  }));
}

/** Lists the schedules that could produce the ascending `paymentDates`, most likely first. */
export function listCandidateSchedules(paymentDates: readonly IsoDate[]): PaySchedule[] {
  const dates = [...paymentDates].reverse();
  const days = uniq([...dates.map(getDayOfMonth), LAST_DAY_OF_MONTH]);
  return [
    ...days.map(createMonthlySchedule),
    ...listIntervalSchedules('fortnightly', dates),
    ...listIntervalSchedules('weekly', dates),
    ...listSemimonthlySchedules(days),
    ...listIntervalSchedules('four_weekly', dates),
    ...uniq(dates.map(getWeekdayIndex)).map(createLastWeekdaySchedule),
  ];
}
