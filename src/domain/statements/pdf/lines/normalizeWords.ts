import { MONTHS_PER_YEAR } from '@/utils/dates';
import { isCurrencyText } from '../../values/currencyText';
import type { Word, WordLine } from '../types';

const SHORT_DATE_LENGTH = 8;
const MIN_EXAMPLE_COUNT = 3;

/** The years of a statement's dates are closer together than this. */
const MIN_DAY_RANGE = 6;

/** Matches a date with a two-digit year at either end: `26-03-31`, `31/03/26`. */
const SHORT_DATE_PATTERN = /^[0-3]\d([-./])[01]\d\1[0-3]\d$/;

/** Captures the sign, the letter and the digits of an amount: `-`, `N` and `1,200.50`. */
const LETTER_PREFIX_PATTERN = /^([-+]?)([A-Z]) ?(\d[\d,]{0,20}\.\d\d)$/;

const MAX_SAMPLE_LINE_COUNT = 200;

function listDistinctNumbers(texts: readonly string[]): number[] {
  return [...new Set(texts)].map(Number).sort((first, second) => first - second);
}

function measureRange(sortedNumbers: readonly number[]): number {
  return (sortedNumbers.at(-1) ?? 0) - (sortedNumbers[0] ?? 0);
}

/** Whether the last two digits of `dateTexts` vary like a day, and the first two like a year. */
export function areYearFirst(dateTexts: readonly string[]): boolean {
  const firstNumbers = listDistinctNumbers(dateTexts.map((text) => text.slice(0, 2)));
  const lastNumbers = listDistinctNumbers(dateTexts.map((text) => text.slice(-2)));
  return (
    firstNumbers.every((number) => number > MONTHS_PER_YEAR) &&
    measureRange(firstNumbers) <= 1 &&
    lastNumbers.length >= MIN_EXAMPLE_COUNT &&
    measureRange(lastNumbers) >= MIN_DAY_RANGE
  );
}

/** Adds the century to dates such as `26-03-31`, in place. */
export function expandYearFirstDates(lines: readonly WordLine[]): void {
  const dates = lines.flatMap(({ words }) =>
    words.filter(({ text }) => text.length === SHORT_DATE_LENGTH && SHORT_DATE_PATTERN.test(text)),
  );
  if (areYearFirst(dates.map(({ text }) => text))) {
    dates.forEach((date) => {
      date.text = `20${date.text}`;
    });
  }
}

/** Returns the letter of `words[index]` when it is the prefix of an amount: `N1.50`, `N 1.50`. */
function readLetterPrefix(words: readonly Word[], index: number): string | undefined {
  const [word, nextWord] = [words[index], words[index + 1]];
  const isDetached =
    word?.text.length === 1 &&
    nextWord?.startsCell === false &&
    (word.startsCell || words[index - 1]?.text.length === 1);
  const text = isDetached ? `${word.text} ${nextWord.text}` : (word?.text ?? '');
  return text[text.length - 3] === '.' ? LETTER_PREFIX_PATTERN.exec(text)?.[2] : undefined;
}

/**
 * Removes, in place, the letter that a file prints for its currency symbol: `N` for the naira, or
 * the code point that a symbol font gives the rupee. Two different letters are direction markers.
 */
export function removeCurrencyLetter(lines: readonly WordLine[]): void {
  const letters = lines
    .slice(0, MAX_SAMPLE_LINE_COUNT)
    .flatMap(({ words }) => words.flatMap((_, index) => readLetterPrefix(words, index) ?? []));
  const [letter = ''] = letters;
  if (letters.length < MIN_EXAMPLE_COUNT || new Set(letters).size > 1 || isCurrencyText(letter)) {
    return;
  }
  for (const line of lines) {
    line.words = line.words.flatMap((word, index, words) => {
      if (readLetterPrefix(words, index) === letter) {
        return word.text === letter ? [] : { ...word, text: word.text.replace(letter, '') };
      }
      const prefix = words[index - 1];
      return prefix?.text === letter && readLetterPrefix(words, index - 1)
        ? { ...word, left: prefix.left, startsCell: prefix.startsCell }
        : word;
    });
  }
}
