import type { DeviceLocale } from '@/types/locale';
import type { DecimalString } from '@/types/primitives';
import { Decimal } from '@/utils/money';
import { removeNonDigits } from '@/utils/text';
import { isCurrencyText } from './currencyText';

export type DecimalSeparator = DeviceLocale['decimalSeparator'];

export type Direction = 'debit' | 'credit';

/** An amount as printed, before the file's decimal separator is known. */
export interface PrintedAmount {
  /** The digits with their separators: `1.234,50`. */
  digits: string;
  /** Parentheses and a trailing minus give `-`. */
  sign: '+' | '-' | null;
  /** A `DR` or `CR` beside the digits. */
  marker: Direction | null;
  /** The code or symbol beside the digits. */
  currencyText: string | null;
}

const MAX_TEXT_LENGTH = 48;
const MAX_INTEGER_DIGITS = 15;

const MARKERS = new Map<string, Direction>([
  ...['dr', 'db', 'd', 's', 'od', 'debit', 'af'].map((word) => [word, 'debit'] as const),
  ...['cr', 'c', 'h', 'credit', 'bij'].map((word) => [word, 'credit'] as const),
]);

/** Matches an amount with no affix except a leading minus: `-1,234.50`. */
const BARE_AMOUNT_PATTERN = /^-?\d(?:[\d.,]*\d)?$/;

/** Captures the parts of a spreadsheet's scientific notation: `-4`, `.`, `5` and `E+01`. */
const EXPONENT_PATTERN = /^(-?\d)(?:([.,])(\d+))?([Ee][+-]0?\d)$/;

/** Captures the prefix, digits and suffix of an amount: `(£`, `1 234.50` and `) DR`. */
const AFFIXED_AMOUNT_PATTERN = /^(\D*)(\d(?:[\d.,'’\s]*\d)?)(\D*)$/;

/** Matches a prefix that ends in a decimal separator, as in `-.50` but not in `Rs.50`. */
const LEADING_SEPARATOR_PATTERN = /(?:^|[^A-Za-z.,])[.,]$/;

/** Matches the dash that replaces a zero fraction: the end of `120,-`. */
const ZERO_FRACTION_PATTERN = /^[.,][-–]{1,2}/;

/** Matches a minus sign in any of its printed forms: `-`, `−`, `▲`. */
const MINUS_PATTERN = /[-\u2010-\u2015−－▲△]/;

/** Matches a symbol or a word in an affix: `£`, `US$`, `CR`. */
const AFFIX_TOKEN_PATTERN = /[A-Za-z]{1,2}\$|[A-Za-zčł/]+|[^-\u2010-\u2015−－▲△+().\sA-Za-z]+/g;

/** Each captures the integer and the fraction, with Western or lakh grouping: `1,23,456.50`. */
const DIGITS_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(?:0*(\d*)|([1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3}))(?:\.(\d+))?$/,
  ',': /^(?:0*(\d*)|([1-9]\d{0,2}(?:[.'’\s]\d{3})+))(?:,(\d+))?$/,
};

/** Matches the insignificant end of a fraction: `00` in `1200`. */
const TRAILING_ZEROS_PATTERN = /0+$/;

function findSign(prefix: string, suffix: string): PrintedAmount['sign'] {
  // Some exports negate an amount by prepending a minus, also to a negative one.
  if (prefix === '--') {
    return '+';
  }
  const affixes = prefix + suffix;
  if (MINUS_PATTERN.test(affixes) || (prefix.includes('(') && suffix.includes(')'))) {
    return '-';
  }
  return affixes.includes('+') ? '+' : null;
}

function parseAffixedAmount(text: string): PrintedAmount | null {
  const [, rawPrefix = '', digits, rawSuffix = ''] = AFFIXED_AMOUNT_PATTERN.exec(text) ?? [];
  if (digits === undefined) {
    return null;
  }
  const hasLeadingSeparator = LEADING_SEPARATOR_PATTERN.test(rawPrefix);
  const prefix = hasLeadingSeparator ? rawPrefix.slice(0, -1) : rawPrefix;
  const suffix = rawSuffix.replace(ZERO_FRACTION_PATTERN, '');
  const amount: PrintedAmount = {
    digits: hasLeadingSeparator ? `0${rawPrefix.slice(-1)}${digits}` : digits,
    sign: findSign(prefix, suffix),
    marker: null,
    currencyText: null,
  };
  for (const token of `${prefix} ${suffix}`.match(AFFIX_TOKEN_PATTERN) ?? []) {
    const marker = MARKERS.get(token.toLowerCase());
    // A single letter before the digits starts a reference, such as `C1042`.
    if (marker && (token.length > 1 || suffix.includes(token))) {
      amount.marker = marker;
    } else if (isCurrencyText(token)) {
      amount.currencyText = amount.currencyText?.length === 3 ? amount.currencyText : token;
    } else {
      return null;
    }
  }
  return amount;
}

function expandExponent(text: string): string {
  const [, integer, separator = '.', fraction = '0', exponent] = EXPONENT_PATTERN.exec(text) ?? [];
  return integer
    ? new Decimal(`${integer}.${fraction}${exponent}`).toFixed().replace('.', separator)
    : text;
}

/**
 * Returns null unless the whole of `text` has the form of an amount. The grouping of its digits is
 * checked by `resolveAmount`.
 */
export function parseAmountText(text: string): PrintedAmount | null {
  if (text === '' || text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  if (!BARE_AMOUNT_PATTERN.test(text)) {
    return parseAffixedAmount(expandExponent(text));
  }
  return text[0] === '-'
    ? { digits: text.slice(1), sign: '-', marker: null, currencyText: null }
    : { digits: text, sign: null, marker: null, currencyText: null };
}

/**
 * Returns the canonical value with its `sign` applied. `marker` is left to the caller. Returns null
 * when the digits do not fit `separator`.
 */
export function resolveAmount(
  { digits, sign }: PrintedAmount,
  separator: DecimalSeparator,
): DecimalString | null {
  const match = DIGITS_PATTERNS[separator].exec(digits);
  if (!match) {
    return null;
  }
  const integer = (match[2] && removeNonDigits(match[2])) || match[1] || '0';
  if (integer.length > MAX_INTEGER_DIGITS) {
    return null;
  }
  const printedFraction = match[3] ?? '00';
  const fraction =
    printedFraction.length === 2
      ? printedFraction
      : printedFraction.replace(TRAILING_ZEROS_PATTERN, '').padEnd(2, '0');
  const magnitude = `${integer}.${fraction}`;
  return sign === '-' && magnitude !== '0.00' ? `-${magnitude}` : magnitude;
}

/** Whether `text` is an amount with either decimal separator. */
export function isAmountText(text: string): boolean {
  const amount = parseAmountText(text);
  return amount !== null && (resolveAmount(amount, '.') ?? resolveAmount(amount, ',')) !== null;
}

/** Returns the separator that fits more of `amounts`, or null when both fit equally: `1,234`. */
export function detectDecimalSeparator(amounts: readonly PrintedAmount[]): DecimalSeparator | null {
  const countFits = (separator: DecimalSeparator): number =>
    amounts.filter(({ digits }) => DIGITS_PATTERNS[separator].test(digits)).length;
  const pointScore = countFits('.') - countFits(',');
  if (pointScore === 0) {
    return null;
  }
  return pointScore > 0 ? '.' : ',';
}
