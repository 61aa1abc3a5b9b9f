import type { DeviceLocale } from '@/types/locale';
import type { DecimalString } from '@/types/primitives';
import { toDecimalString } from './money';

type DecimalSeparator = DeviceLocale['decimalSeparator'];

const MAX_INTEGER_DIGITS = 15;

/** Matches spaces, apostrophes and common currency symbols, which carry no value: `£1 234`. */
const IGNORED_CHARACTER_PATTERN = /[\s'’£$€¥₹]/g;

/** Each matches a number with that decimal separator and optional grouping: `1,234.50`. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^([-−+]?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^([-−+]?)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

function parseWithSeparator(text: string, separator: DecimalSeparator): DecimalString | null {
  const [, sign, groupedDigits = '', fractionDigits = ''] =
    NUMBER_PATTERNS[separator].exec(text) ?? [];
  const integerDigits = groupedDigits.replace(/\D/g, '');
  if (integerDigits + fractionDigits === '' || integerDigits.length > MAX_INTEGER_DIGITS) {
    return null;
  }
  const isNegative = sign === '-' || sign === '−';
  return toDecimalString(`${isNegative ? '-' : ''}0${integerDigits}.${fractionDigits}0`);
}

/**
 * Parses a typed number in either convention, `1,234.50` or `1.234,50`. `localeSeparator` decides
 * when both fit, as in `1,234`. Returns null when `text` is not a number.
 */
export function parseAmountInput(
  text: string,
  localeSeparator: DecimalSeparator,
): DecimalString | null {
  const compactText = text.replace(IGNORED_CHARACTER_PATTERN, '');
  return (
    parseWithSeparator(compactText, localeSeparator) ??
    parseWithSeparator(compactText, localeSeparator === '.' ? ',' : '.')
  );
}

/** Returns the text that prefills a field, and that `parseAmountInput` reads back as `amount`. */
export function formatAmountInput(
  amount: DecimalString,
  localeSeparator: DecimalSeparator,
): string {
  return (amount.endsWith('.00') ? amount.slice(0, -3) : amount).replace('.', localeSeparator);
}
