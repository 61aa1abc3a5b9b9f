import { parseDateText } from '../../values/dateText';
import { measureOverlap, measurePitch, mergeSpans, splitCells } from '../geometry';
import type { Word, WordLine } from '../types';

const MAX_WRAP_PITCH_EM = 1.7;

/** A vertically centred cell puts its own line between the two lines of a wrapped cell. */
const MAX_WRAP_LINE_DISTANCE = 2;

const MAX_CELLS_PER_LINE = 20;

/** Matches the wrapped end of a date or an amount: `2026`, `-26`, `Jan-2026`, `.50`. */
const TAIL_PATTERN = /^(?:[A-Za-z]{3})?[-./]?\d{1,4}$/;

/** Matches a year: `2026`. */
const YEAR_PATTERN = /^20\d\d$/;

/** Matches a date that breaks at a separator or inside its year: `01-Jan-`, `01/01/202`. */
const BROKEN_DATE_PATTERN = /[-/](?:20\d?)?$/;

/** Matches a grouped amount with two fraction digits: `1,23,456.78`. */
const GROUPED_AMOUNT_PATTERN = /^-?\d{1,3}(?:,\d{2,3}){1,5}\.\d\d$/;

/** Matches a letter: the `J` of `01 Jan`. */
const LETTER_PATTERN = /[A-Za-z]/;

/** Returns the text that goes between `head` and `tail`, or null when they are separate values. */
function findJoiner(head: string, tail: string): string | null {
  if (GROUPED_AMOUNT_PATTERN.test(head + tail)) {
    return '';
  }
  if (
    (BROKEN_DATE_PATTERN.test(head) || '-/'.includes(tail.charAt(0))) &&
    parseDateText(head + tail)?.year
  ) {
    return '';
  }
  const isWrappedYear = YEAR_PATTERN.test(tail) && LETTER_PATTERN.test(head);
  return isWrappedYear && parseDateText(head)?.year === null ? ' ' : null;
}

function appendToCellAbove(tail: Word, cellsAbove: readonly Word[][]): boolean {
  return cellsAbove.some((cell) => {
    const head = mergeSpans(cell);
    const joiner = measureOverlap(head, tail) > 0 ? findJoiner(head.text, tail.text) : null;
    const lastWord = cell[cell.length - 1];
    if (lastWord && joiner !== null) {
      lastWord.text += joiner + tail.text;
    }
    return joiner !== null;
  });
}

/** Moves the end of a date or an amount that wraps in a narrow column up to its start, in place. */
export function joinWrappedValues(lines: readonly WordLine[]): WordLine[] {
  lines.forEach((line, lineIndex) => {
    const tails = line.words.filter(
      (word, index, words) =>
        word.startsCell && words[index + 1]?.startsCell !== false && TAIL_PATTERN.test(word.text),
    );
    if (tails.length === 0) {
      return;
    }
    const cellsAbove = lines
      .slice(Math.max(0, lineIndex - MAX_WRAP_LINE_DISTANCE), lineIndex)
      .filter((upperLine) => measurePitch(upperLine, line) <= MAX_WRAP_PITCH_EM)
      .flatMap(({ words }) => splitCells(words).slice(0, MAX_CELLS_PER_LINE));
    const movedWords = new Set(tails.filter((tail) => appendToCellAbove(tail, cellsAbove)));
    line.words = line.words.filter((word) => !movedWords.has(word));
  });
  return lines.filter(({ words }) => words.length > 0);
}
