import deburr from 'lodash/deburr';

/** Matches each position in an integer that takes a thousands separator: `1|234|567`. */
const THOUSANDS_BOUNDARY_PATTERN = /\B(?=(\d{3})+$)/g;

/** Matches any character outside ASCII: `é`. */
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Matches a digit: the `3` of `31/02/2026`. */
const DIGIT_PATTERN = /\d/;

/** Matches each character other than a digit: the commas of `1,234,567`. */
const NON_DIGIT_PATTERN = /\D/g;

/** Matches each run of whitespace: the gap in `corner   cafe`. */
const WHITESPACE_PATTERN = /\s+/g;

/** Adds thousands separators to the integer part of `digits`: `1234.50` becomes `1,234.50`. */
export function groupDigits(digits: string): string {
  const [integerPart = '', ...fractionParts] = digits.split('.');
  return [integerPart.replace(THOUSANDS_BOUNDARY_PATTERN, ','), ...fractionParts].join('.');
}

/** Returns `1 row` or `1,200 rows`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${groupDigits(String(count))} ${count === 1 ? singular : plural}`;
}

/** Returns `A`, `A and B` or `A, B and C`. */
export function formatList(items: readonly string[]): string {
  return items.length <= 1
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Lower-cases `text` and removes Latin diacritics, for comparison and search. */
export function foldText(text: string): string {
  return (NON_ASCII_PATTERN.test(text) ? deburr(text) : text).toLowerCase();
}

export function hasDigit(text: string): boolean {
  return DIGIT_PATTERN.test(text);
}

export function removeNonDigits(text: string): string {
  return text.replace(NON_DIGIT_PATTERN, '');
}

/** Replaces each run of whitespace with one space. Does not trim. */
export function collapseWhitespace(text: string): string {
  return text.replace(WHITESPACE_PATTERN, ' ');
}
