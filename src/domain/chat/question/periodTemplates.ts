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
}

const DEFAULT_SLOTS: Slots = { day: 1, month: 1, count: 1, ordinal: 1, unit: 'month' };
const CALENDAR_UNITS = Object.keys(calendar.units) as CalendarUnit[];
const MAX_DAY = 31;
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

/** A reader returns undefined values when the token does not fit its placeholder. */
const SLOT_READERS = new Map<string, (token: Token) => Partial<Slots>>([
  ['{day}', (token) => ({ day: readInteger(token, MAX_DAY) })],
  ['{month}', ({ stem }) => ({ month: findMonthNumber(stem) })],
  ['{count}', (token) => ({ count: readInteger(token, MAX_UNIT_COUNT) })],
  ['{ordinal}', (token) => ({ ordinal: readOrdinal(token) })],
  [
    '{unit}',
    ({ stem }) => ({ unit: CALENDAR_UNITS.find((unit) => calendar.units[unit].includes(stem)) }),
  ],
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
