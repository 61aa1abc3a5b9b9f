import { getISODay } from 'date-fns/getISODay';
import type { DateRange, IsoDate } from '@/types/primitives';
import { addDaysToDate, addMonthsToMonth, getMonthRange, toLocalDate } from '@/utils/dates';
import type { CalendarUnit, Slots } from './periodTemplates';

interface PeriodRule<Anchor> {
  templates: string[];
  resolve: (slots: Slots, anchor: Anchor) => DateRange;
}

const UNIT_LENGTHS: Record<CalendarUnit, { dayCount: number } | { monthCount: number }> = {
  day: { dayCount: 1 },
  week: { dayCount: 7 },
  fortnight: { dayCount: 14 },
  month: { monthCount: 1 },
  quarter: { monthCount: 3 },
  year: { monthCount: 12 },
};

const FIRST_HALF_DAY_COUNT = 15;

/** Keeps a period, and the periods before it, within four-digit years. */
const MAX_PERIOD_MONTH_COUNT = 480;

/** `firstMonth` counts from January of `year` as 1, and may lie outside that year. */
export function getMonthSpan(year: number, firstMonth: number, monthCount: number): DateRange {
  const startMonth = addMonthsToMonth(`${year}-01`, firstMonth - 1);
  const endMonth = addMonthsToMonth(startMonth, monthCount - 1);
  return { start: getMonthRange(startMonth).start, end: getMonthRange(endMonth).end };
}

function getDaySpan(start: IsoDate, dayCount: number): DateRange {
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

function getMonday(date: IsoDate): IsoDate {
  return addDaysToDate(date, 1 - getISODay(toLocalDate(date)));
}

/** Returns the calendar unit that lies `offset` units before the one that contains `today`. */
function getCalendarUnit(unit: CalendarUnit, offset: number, today: IsoDate): DateRange {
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
function getRecentUnits(unit: CalendarUnit, count: number, today: IsoDate): DateRange {
  const length = UNIT_LENGTHS[unit];
  if ('dayCount' in length) {
    return { start: addDaysToDate(today, 1 - count * length.dayCount), end: today };
  }
  const monthCount = Math.min(count * length.monthCount, MAX_PERIOD_MONTH_COUNT);
  return getMonthSpan(getYear(today), getMonthNumber(today) - monthCount, monthCount);
}

/** Periods that count from today. */
export const RELATIVE_PERIOD_RULES: PeriodRule<IsoDate>[] = [
  { templates: ['today'], resolve: (_slots, today) => getCalendarUnit('day', 0, today) },
  { templates: ['yesterday'], resolve: (_slots, today) => getCalendarUnit('day', 1, today) },
  {
    templates: ['this|current {unit}', 'this calendar {unit}', '{unit} to date', '{unit} so far'],
    resolve: ({ unit }, today) => ({ start: getCalendarUnit(unit, 0, today).start, end: today }),
  },
  {
    templates: [
      'ytd',
      'all|whole|entire|full|new year',
      'for|of|over|during|across|in the year',
      'the year began|started',
    ],
    resolve: (_slots, today) => ({ start: getCalendarUnit('year', 0, today).start, end: today }),
  },
  {
    templates: [
      'last|previous|prior {unit}',
      'last|previous calendar|full|complete {unit}',
      '{unit} just gone',
    ],
    resolve: ({ unit }, today) => getCalendarUnit(unit, 1, today),
  },
  {
    templates: ['{unit} before last'],
    resolve: ({ unit }, today) => getCalendarUnit(unit, 2, today),
  },
  {
    templates: ['{count} {unit} ago|back', 'a {unit} ago'],
    resolve: ({ unit, count }, today) => getCalendarUnit(unit, count, today),
  },
  {
    templates: [
      'last|past|previous|recent|over {count} {unit}',
      'last|past {count} full|complete|calendar {unit}',
      'past {unit}',
      'the last {unit}',
    ],
    resolve: ({ unit, count }, today) => getRecentUnits(unit, count, today),
  },
  {
    templates: ['last|past couple {unit}', 'last|past couple of {unit}'],
    resolve: ({ unit }, today) => getRecentUnits(unit, 2, today),
  },
  {
    templates: ['last|past few {unit}', 'recent {unit}', 'recently'],
    resolve: ({ unit }, today) => getRecentUnits(unit, 3, today),
  },
  {
    templates: ['last|this|the weekend'],
    resolve: (_slots, today) =>
      getDaySpan(addDaysToDate(getMonday(addDaysToDate(today, 2)), -2), 2),
  },
];

/** Periods within a year, which the question may leave out. */
export const CALENDAR_PERIOD_RULES: PeriodRule<number>[] = [
  {
    templates: ['{month}', '{span}', 'month of {month}', 'this|last {month}', 'this|last {span}'],
    resolve: ({ month, count }, year) => getMonthSpan(year, month, count),
  },
  {
    templates: ['{day} {month}', '{day} of {month}', '{month} {day}', '{month} the {day}'],
    resolve: ({ month, day }, year) => getSingleDay(year, month, day),
  },
  {
    templates: ['{count} month to|ending {month}'],
    resolve: ({ month, count }, year) => getMonthSpan(year, month - count + 1, count),
  },
  {
    templates: ['{ordinal} quarter'],
    resolve: ({ ordinal }, year) => getMonthSpan(year, ordinal * 3 - 2, 3),
  },
  {
    templates: ['{ordinal} half'],
    resolve: ({ ordinal }, year) => getMonthSpan(year, ordinal * 6 - 5, 6),
  },
  {
    templates: ['first {count} month'],
    resolve: ({ count }, year) => getMonthSpan(year, 1, count),
  },
  {
    templates: ['{ordinal} week of|in {month}', 'first {count} week of|in {month}'],
    resolve: ({ month, ordinal, count }, year) =>
      getDaySpan(getSingleDay(year, month, ordinal * 7 - 6).start, count * 7),
  },
  {
    templates: ['last week of|in {month}', 'the last week of|in {month}'],
    resolve: ({ month }, year) => getRecentUnits('week', 1, getMonthSpan(year, month, 1).end),
  },
  {
    templates: ['first half of {month}'],
    resolve: ({ month }, year) =>
      getDaySpan(getMonthSpan(year, month, 1).start, FIRST_HALF_DAY_COUNT),
  },
  {
    templates: ['second half of {month}'],
    resolve: ({ month }, year) => ({
      start: getSingleDay(year, month, FIRST_HALF_DAY_COUNT + 1).start,
      end: getMonthSpan(year, month, 1).end,
    }),
  },
];
