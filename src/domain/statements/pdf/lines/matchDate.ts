import { memoizeByValue } from '@/utils/memoize';
import { hasDigit } from '@/utils/text';
import type { DecimalSeparator } from '../../values/amountText';
import { parseDateText, type PrintedDate } from '../../values/dateText';
import { joinTexts } from '../geometry';
import type { Word, WordLine } from '../types';

interface DateMatch {
  date: PrintedDate;
  wordCount: number;
}

/** As in `lunes 5 de enero de 2026`. */
const MAX_DATE_WORD_COUNT = 6;

/** A right-aligned day leaves a gap wider than a space: `Jan   5`. */
const MAX_DAY_GAP_EM = 1.6;

/** Matches a word that can start a date of several words: `5`, `5th`, `05-Jan`, `2026`. */
const LEADING_NUMBER_PATTERN = /^(?:\d\d?(?:[-./]?[A-Za-z]{2,9})?|20\d\d)[.,]?$/;

/** Matches a word that has no place in a date: the time `09:30`, the amount `12.50`, a dash. */
const NON_DATE_WORD_PATTERN = /:|\d[.,]\d\d\D*$|^[-–—+]/;

/** Matches a two-digit number: `26`. */
const TWO_DIGITS_PATTERN = /^\d\d$/;

/** Matches a number, which is a date only by coincidence: `20260105`, `12.05`, `-£1,234.50`. */
const PLAIN_NUMBER_PATTERN = /^[-+]?[$£€]?\d+(?:,\d+)*(?:\.\d+)?$/;

/** Matches a day and month that is also an amount: `12.05`. */
const DOTTED_DAY_PATTERN = /^\d\d\.\d\d$/;

/** Matches a month-first date whose last number starts the description: `Jan 5 24`. */
const UNPUNCTUATED_YEAR_PATTERN = /^\D+\d\d? \d\d$/;

/** Matches a footnote mark or a joined value date: the end of `10/05/26*` and `03.02./02.02.`. */
const DATE_SUFFIX_PATTERN = /[*^†]$|^(\d\d\.\d\d\.)\/?\d\d\.\d\d\.$/;

function isUpperCase({ text }: Word): boolean {
  return text === text.toUpperCase();
}

function countAdjacentWords({ words, height }: WordLine, start: number): number {
  let count = 1;
  for (; count < MAX_DATE_WORD_COUNT; count += 1) {
    const word = words[start + count];
    const gap = word && (word.left - (words[start + count - 1]?.right ?? 0)) / height;
    const isAdjacent = !word?.startsCell || (count === 1 && Math.abs(gap ?? 0) <= MAX_DAY_GAP_EM);
    if (!word || !isAdjacent || NON_DATE_WORD_PATTERN.test(word.text)) {
      break;
    }
  }
  return count;
}

/** Where the point is the decimal separator, `12.05` is a date only at the start of a row. */
function isAtRowStart(words: readonly Word[], index: number): boolean {
  const isLeading = index === 0 || (index === 1 && DOTTED_DAY_PATTERN.test(words[0]?.text ?? ''));
  return isLeading && words.slice(1, 3).some(({ text }) => text.length > 3 && !hasDigit(text));
}

/** The returned function finds the longest date that starts at a word. Its cache is per file. */
export function createDateMatcher(
  separator: DecimalSeparator,
): (line: WordLine, start: number) => DateMatch | null {
  const parseDate = memoizeByValue(parseDateText);

  /** In `05 Jan 06 Jan` the second number is a day, and in `05 Jan 26 MAY FAIR` it is a year. */
  function startsNextDate(words: readonly Word[], index: number): boolean {
    const [month, number, nextWord] = words.slice(index - 1, index + 2);
    if (!month || !number || !nextWord || nextWord.startsCell) {
      return false;
    }
    return (
      TWO_DIGITS_PATTERN.test(number.text) &&
      isUpperCase(month) === isUpperCase(nextWord) &&
      parseDate(joinTexts([number, nextWord])) !== null
    );
  }

  function matchSeveralWords(line: WordLine, start: number): DateMatch | null {
    for (let wordCount = countAdjacentWords(line, start); wordCount > 1; wordCount -= 1) {
      const end = start + wordCount;
      const text = joinTexts(line.words.slice(start, end));
      const date = parseDate(text);
      if (!date || UNPUNCTUATED_YEAR_PATTERN.test(text)) {
        continue;
      }
      // In `05 Jan SUN CAFE`, the weekday that `parseDateText` skips starts the description.
      const shorterDate = parseDate(joinTexts(line.words.slice(start, end - 1)));
      if (
        !(wordCount > 2 && startsNextDate(line.words, end - 1)) &&
        shorterDate?.year !== date.year
      ) {
        return { date, wordCount };
      }
    }
    return null;
  }

  function matchOneWord(words: readonly Word[], start: number, text: string): DateMatch | null {
    const isDottedDay =
      DOTTED_DAY_PATTERN.test(text) && (separator === ',' || isAtRowStart(words, start));
    const date =
      isDottedDay || !PLAIN_NUMBER_PATTERN.test(text)
        ? parseDate(text.replace(DATE_SUFFIX_PATTERN, '$1'))
        : null;
    return date && { date, wordCount: 1 };
  }

  const isMonthOrWeekday = memoizeByValue(
    (text: string) =>
      text.length > 2 && (parseDateText(`${text} 1`) ?? parseDateText(`${text} 1 Jan`)) !== null,
  );

  return (line, start) => {
    const { words } = line;
    const text = words[start]?.text ?? '';
    if (!hasDigit(text)) {
      const precedesNumber =
        LEADING_NUMBER_PATTERN.test(words[start + 1]?.text.charAt(0) ?? '') ||
        (start === 0 && LEADING_NUMBER_PATTERN.test(words[2]?.text ?? ''));
      return precedesNumber && isMonthOrWeekday(text) ? matchSeveralWords(line, start) : null;
    }
    const longMatch = LEADING_NUMBER_PATTERN.test(text) ? matchSeveralWords(line, start) : null;
    return longMatch ?? matchOneWord(words, start, text);
  };
}
