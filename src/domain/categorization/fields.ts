import { hasDigit } from '@/utils/text';
import type { Word } from './words';

/** Matches a separator between two fields of a description: `*`, ` - `, two spaces. */
const FIELD_SEPARATOR_PATTERN = /[*/\\,;:|#@()[\]<>=_"\t\n•·]|\s\s|\s[-–—]|[-–—]\s/;

/** Matches text that has only digits: `0421`. */
const NUMERIC_PATTERN = /^\d+$/;

/** A description with this many hyphens between words uses them as field separators. */
const MIN_SEPARATING_HYPHEN_COUNT = 3;

export function isFieldStart(words: readonly Word[], index: number): boolean {
  const separator = words[index]?.separator ?? '';
  if (separator === '-') {
    return words.filter((word) => word.separator === '-').length >= MIN_SEPARATING_HYPHEN_COUNT;
  }
  return separator !== ' ' && FIELD_SEPARATOR_PATTERN.test(separator);
}

export function isNumeric(text: string): boolean {
  return NUMERIC_PATTERN.test(text);
}

/** A word with a digit is a reference, a date, a store number or a card number. */
export function isReference(word: Word | undefined): boolean {
  return word !== undefined && (hasDigit(word.key) || word.key.startsWith('xxx'));
}
