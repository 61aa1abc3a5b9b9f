import calendar from '@/data/chat/calendar.json';
import type { Token } from '../text/tokenize';
import { findMonthNumber } from '../text/vocabulary';
import { includesStem } from '../text/words';

export type CalendarUnit = keyof typeof calendar.units;

/** The values of a template's placeholders. One that the template lacks has its default. */
export interface Slots {
  day: number;
  month: number;
  count: number;
  ordinal: number;
  unit: CalendarUnit;
  weekdayIndex: number;
}

const DEFAULT_SLOTS: Slots = {
  day: 1,
  month: 1,
  count: 1,
  ordinal: 1,
  unit: 'month',
  weekdayIndex: 0,
};
const CALENDAR_UNITS = Object.keys(calendar.units) as CalendarUnit[];
export const MAX_DAY = 31;
const MAX_UNIT_COUNT = 999;

export function readInteger({ number }: Token, maximum: number): number | undefined {
  if (!number || number.kind === 'money' || number.kind === 'percent') {
    return undefined;
  }
  const value = number.value.toNumber();
  return Number.isInteger(value) && value >= 1 && value <= maximum ? value : undefined;
}

function readOrdinal(token: Token): number | undefined {
  return token.number?.kind === 'ordinal'
    ? readInteger(token, calendar.ordinals.length)
    : calendar.ordinals.indexOf(token.stem) + 1 || undefined;
}

function readMonthSpan({ stem }: Token): Partial<Slots> {
  const span = calendar.monthSpans.find(({ names }) => includesStem(names, stem));
  return { month: span?.firstMonth, count: span?.monthCount };
}

function readUnit({ stem }: Token, units: readonly CalendarUnit[]): Partial<Slots> {
  return { unit: units.find((unit) => calendar.units[unit].includes(stem)) };
}

/** A plural such as `Fridays` is no single date. */
function readWeekday({ stem, text }: Token): Partial<Slots> {
  const index = calendar.weekdays.indexOf(stem);
  return { weekdayIndex: index === -1 || text.toLowerCase().endsWith('s') ? undefined : index };
}

/** A reader returns undefined values when the token does not fit its placeholder. */
const SLOT_READERS = new Map<string, (token: Token) => Partial<Slots>>([
  ['{day}', (token) => ({ day: readInteger(token, MAX_DAY) })],
  ['{month}', ({ stem }) => ({ month: findMonthNumber(stem) })],
  ['{count}', (token) => ({ count: readInteger(token, MAX_UNIT_COUNT) })],
  ['{ordinal}', (token) => ({ ordinal: readOrdinal(token) })],
  ['{unit}', (token) => readUnit(token, CALENDAR_UNITS)],
  ['{dayUnit}', (token) => readUnit(token, ['day', 'week', 'fortnight'])],
  ['{weekday}', readWeekday],
  ['{span}', readMonthSpan],
]);

/** Matches a template such as `last|past {count} {unit}` at `tokens[start]`. */
export function matchTemplate(
  template: string,
  tokens: readonly Token[],
  start: number,
): { slots: Slots; length: number } | null {
  const parts = template.split(' ');
  let slots = DEFAULT_SLOTS;
  const isMatch = parts.every((part, offset) => {
    const token = tokens[start + offset];
    const readSlot = SLOT_READERS.get(part);
    if (!token || !readSlot) {
      return includesStem(part.split('|'), token?.stem);
    }
    const values = readSlot(token);
    slots = { ...slots, ...values };
    return Object.values(values).every((value) => value !== undefined);
  });
  return isMatch ? { slots, length: parts.length } : null;
}
