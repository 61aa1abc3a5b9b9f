import numberWords from '@/data/chat/numbers.json';
import type { DeviceLocale } from '@/types/locale';
import type { CurrencyCode } from '@/types/primitives';
import { Decimal, ZERO } from '@/utils/money';
import { parseAmountInput } from '@/utils/parseAmountInput';

export interface ParsedNumber {
  value: Decimal;
  kind: 'plain' | 'money' | 'percent' | 'ordinal';
  /** `code` is the most common currency with `symbol`. */
  currency?: { code: CurrencyCode; symbol: string };
}

type DecimalSeparator = DeviceLocale['decimalSeparator'];

const WORD_VALUES = new Map(Object.entries(numberWords.values));
const MULTIPLIERS = new Map(Object.entries(numberWords.multipliers));
const ORDINAL_SUFFIXES = ['st', 'nd', 'rd', 'th'];
const PERCENT_SUFFIXES = ['%', 'percent'];

/** Matches digits with optional separators: `1,234.50`. */
const DIGITS_PATTERN = /^\d[\d.,]*$/;

/** Matches the minor units that mark a number as money: `12.50`. */
const MINOR_UNITS_PATTERN = /[.,]\d\d$/;

function findCurrencyByStem(stem = ''): ParsedNumber['currency'] {
  return numberWords.currencies.find(
    ({ symbol, words }) => symbol === stem || words.includes(stem),
  );
}

/** Whether `value` continues the spelled-out `group`, as `five` does `twenty` but not `four`. */
function canExtendGroup(group: Decimal, value: number): boolean {
  return group.modulo(value < 10 ? 10 : 100).isZero();
}

/** Reads `1.5 k`, `a grand` or `two hundred and fifty`. */
function readValueAt(
  stems: readonly string[],
  start: number,
  decimalSeparator: DecimalSeparator,
): { value: Decimal; end: number } | null {
  const firstStem = stems[start] ?? '';
  const hasDigits = DIGITS_PATTERN.test(firstStem);
  const isArticle =
    firstStem === 'a' && MULTIPLIERS.has(stems[start + 1] ?? '') && stems[start + 2] !== 'total';
  const firstValue = hasDigits
    ? parseAmountInput(firstStem, decimalSeparator)
    : (WORD_VALUES.get(isArticle ? 'one' : firstStem) ?? null);
  if (firstValue === null) {
    return null;
  }
  let total = ZERO;
  let group = new Decimal(firstValue);
  let end = start + 1;
  for (; end < stems.length; end += 1) {
    const multiplier = MULTIPLIERS.get(stems[end] ?? '');
    const value = hasDigits ? undefined : WORD_VALUES.get(stems[end] ?? '');
    const isConjunction =
      stems[end] === 'and' &&
      MULTIPLIERS.has(stems[end - 1] ?? '') &&
      WORD_VALUES.has(stems[end + 1] ?? '');
    if (multiplier === numberWords.multipliers.hundred) {
      group = group.times(multiplier);
    } else if (multiplier !== undefined) {
      total = total.plus(group.times(multiplier));
      group = ZERO;
    } else if (value !== undefined && canExtendGroup(group, value)) {
      group = group.plus(value);
    } else if (!isConjunction) {
      break;
    }
  }
  return { value: total.plus(group), end };
}

/** Reads the number that begins at `stems[start]`. `end` is the index after its last stem. */
export function readNumberAt(
  stems: readonly string[],
  start: number,
  decimalSeparator: DecimalSeparator,
): { number: ParsedNumber; end: number } | null {
  const leadingCurrency = findCurrencyByStem(stems[start]);
  const match = readValueAt(stems, leadingCurrency ? start + 1 : start, decimalSeparator);
  if (!match) {
    return null;
  }
  const { value, end } = match;
  const suffix = stems[end] ?? '';
  if (leadingCurrency) {
    return { number: { value, kind: 'money', currency: leadingCurrency }, end };
  }
  if (findCurrencyByStem(suffix) && !DIGITS_PATTERN.test(stems[end + 1] ?? '')) {
    return { number: { value, kind: 'money', currency: findCurrencyByStem(suffix) }, end: end + 1 };
  }
  if (PERCENT_SUFFIXES.includes(suffix)) {
    return { number: { value, kind: 'percent' }, end: end + 1 };
  }
  if (ORDINAL_SUFFIXES.includes(suffix)) {
    return { number: { value, kind: 'ordinal' }, end: end + 1 };
  }
  const kind = MINOR_UNITS_PATTERN.test(stems[end - 1] ?? '') ? 'money' : 'plain';
  return { number: { value, kind }, end };
}
