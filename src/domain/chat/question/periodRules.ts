import type { DateRange, IsoDate } from '@/types/primitives';
import { addDaysToDate, DAYS_PER_WEEK } from '@/utils/dates';
import { getMonday } from '../periods';
import {
  getCalendarUnit,
  getDaySpan,
  getMonthSpan,
  getPreviousWeekday,
  getRecentUnits,
  getSingleDay,
} from './calendarRanges';
import type { Slots } from './periodTemplates';

interface PeriodRule<Anchor> {
  templates: string[];
  resolve: (slots: Slots, anchor: Anchor) => DateRange;
}

const DATE_TEMPLATES = ['{day} {month}', '{day} of {month}', '{month} {day}', '{month} the {day}'];

/** Lists the templates of a date after `prefix`, with or without `the`. */
function listDateTemplates(prefix: string): string[] {
  return DATE_TEMPLATES.flatMap((template) => [
    `${prefix} ${template}`,
    `${prefix} the ${template}`,
  ]);
}

function createMonthPartRule(
  templates: string[],
  firstDay: number,
  lastDay: number,
): PeriodRule<number> {
  return {
    templates,
    resolve: ({ month }, year) => ({
      start: getSingleDay(year, month, firstDay).start,
      end: getSingleDay(year, month, lastDay).end,
    }),
  };
}

/** Periods that count from today. */
export const RELATIVE_PERIOD_RULES: PeriodRule<IsoDate>[] = [
  { templates: ['today'], resolve: (_slots, today) => getCalendarUnit('day', 0, today) },
  { templates: ['yesterday'], resolve: (_slots, today) => getCalendarUnit('day', 1, today) },
  {
    templates: ['day before yesterday'],
    resolve: (_slots, today) => getCalendarUnit('day', 2, today),
  },
  {
    templates: ['last|this|past|on {weekday}'],
    resolve: ({ weekdayIndex }, today) => getDaySpan(getPreviousWeekday(weekdayIndex, today), 1),
  },
  {
    templates: ['since {weekday}'],
    resolve: ({ weekdayIndex }, today) => ({
      start: getPreviousWeekday(weekdayIndex, today),
      end: today,
    }),
  },
  {
    templates: [
      'this|current {unit}',
      'this calendar {unit}',
      '{unit} to date',
      'the {unit} so far',
      'year so far',
    ],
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
    templates: ['last|past half year', 'last|past half a year'],
    resolve: (_slots, today) => getRecentUnits('month', 6, today),
  },
  {
    templates: ['last|past few|several {unit}', 'recent {unit}', 'recently'],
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
    templates: [
      ...DATE_TEMPLATES,
      ...listDateTemplates('{weekday}'),
      ...listDateTemplates('on {weekday}'),
    ],
    resolve: ({ month, day }, year) => getSingleDay(year, month, day),
  },
  {
    templates: listDateTemplates('week of|commencing|beginning|starting'),
    resolve: ({ month, day }, year) =>
      getDaySpan(getSingleDay(year, month, day).start, DAYS_PER_WEEK),
  },
  {
    templates: listDateTemplates('week ending|to'),
    resolve: ({ month, day }, year) =>
      getRecentUnits('week', 1, getSingleDay(year, month, day).end),
  },
  // Without these words, `fall` is a verb.
  { templates: ['this|last|the|in fall'], resolve: (_slots, year) => getMonthSpan(year, 9, 3) },
  {
    templates: ['final quarter', 'last quarter of', 'the last quarter of'],
    resolve: (_slots, year) => getMonthSpan(year, 10, 3),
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
      getDaySpan(
        getSingleDay(year, month, (ordinal - 1) * DAYS_PER_WEEK + 1).start,
        count * DAYS_PER_WEEK,
      ),
  },
  {
    templates: ['first {count} day of|in {month}'],
    resolve: ({ month, count }, year) => getDaySpan(getMonthSpan(year, month, 1).start, count),
  },
  {
    templates: [
      'last|final {dayUnit} of|in {month}',
      'the last|final {dayUnit} of|in {month}',
      'last|final {count} {dayUnit} of|in {month}',
    ],
    resolve: ({ month, unit, count }, year) =>
      getRecentUnits(unit, count, getMonthSpan(year, month, 1).end),
  },
  createMonthPartRule(['first half of {month}'], 1, 15),
  createMonthPartRule(['second half of {month}', 'halfway through {month}'], 16, 31),
  createMonthPartRule(['early {month}'], 1, 10),
  createMonthPartRule(['mid {month}'], 11, 20),
  createMonthPartRule(['late {month}'], 21, 31),
];
