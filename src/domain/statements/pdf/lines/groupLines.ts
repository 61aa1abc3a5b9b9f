import type { PdfTextItem } from '@/types/pdf';
import type { Word, WordLine } from '../types';
import { splitItemWords } from './splitItemWords';

/** No page is wide enough for more. Later steps compare the words of a line in pairs. */
const MAX_WORDS_PER_LINE = 120;

/** Less than the half line by which a vertically centred cell is offset. */
const MAX_BASELINE_OFFSET_EM = 0.46;

/** Wider than the space of a monospaced font, which is 0.6. */
const MIN_CELL_GAP_EM = 0.72;

const MIN_WORD_GAP_EM = 0.12;

/** A larger overlap is text that overflows its cell, not kerning. */
const MAX_KERNING_EM = 0.3;

/** Smaller text is an invisible marker for the bank's own software. */
const MIN_TEXT_HEIGHT_POINTS = 2;

/** Matches a complete date or amount: `31.12.2026`, `12/31`, `1,234.50`. */
const VALUE_PATTERN = /^(?:\d\d[-./]\d\d(?:[-./]\d{4})?|-?[\d,.]{1,20}[.,]\d\d)$/;

/** Matches the start of a word that is too long for a currency or a marker: `CAFE`. */
const LONG_WORD_PATTERN = /^[A-Za-z]{4}/;

function groupByBaseline(items: readonly PdfTextItem[]): [PdfTextItem, ...PdfTextItem[]][] {
  const groups: [PdfTextItem, ...PdfTextItem[]][] = [];
  for (const item of [...items].sort((first, second) => first.y - second.y)) {
    const group = groups[groups.length - 1];
    const maxOffset = Math.min(item.height, group?.[0].height ?? 0) * MAX_BASELINE_OFFSET_EM;
    if (group && item.y - group[0].y <= maxOffset) {
      group.push(item);
    } else {
      groups.push([item]);
    }
  }
  return groups;
}

/** Some generators draw bold text by printing it twice with a small offset. */
function isOverprint(item: PdfTextItem, previousItem: PdfTextItem | undefined): boolean {
  return (
    item.text === previousItem?.text && item.x - previousItem.x < item.height * MIN_WORD_GAP_EM
  );
}

/** In a narrow column, a value touches the text or the value in the next one. */
function areSeparateCells(...words: [Word, Word]): boolean {
  const isValue = ({ text }: Word): boolean => VALUE_PATTERN.test(text);
  return (
    words.some(isValue) && words.every((word) => isValue(word) || LONG_WORD_PATTERN.test(word.text))
  );
}

function appendWord(words: Word[], word: Word, height: number): void {
  const previousWord = words[words.length - 1];
  const gap = previousWord ? (word.left - previousWord.right) / height : Infinity;
  word.startsCell ||= gap > MIN_CELL_GAP_EM || gap < -MAX_KERNING_EM;
  const isFragment = !word.startsCell && gap < MIN_WORD_GAP_EM;
  if (previousWord && isFragment && !areSeparateCells(previousWord, word)) {
    previousWord.text += word.text;
    previousWord.right = word.right;
  } else {
    words.push(word);
  }
}

/** Returns the lines of one page from top to bottom, each with its words from left to right. */
export function groupLines(items: readonly PdfTextItem[], pageIndex: number): WordLine[] {
  const visibleItems = items.filter(({ height }) => height >= MIN_TEXT_HEIGHT_POINTS);
  return groupByBaseline(visibleItems).flatMap((lineItems) => {
    const words: Word[] = [];
    let height = 0;
    lineItems.sort((first, second) => first.x - second.x);
    lineItems.forEach((item, index) => {
      const itemWords = isOverprint(item, lineItems[index - 1]) ? [] : splitItemWords(item);
      itemWords.forEach((word) => appendWord(words, word, item.height));
      height = itemWords.length > 0 ? Math.max(height, item.height) : height;
    });
    return words.length > 0
      ? { pageIndex, y: lineItems[0].y, height, words: words.slice(0, MAX_WORDS_PER_LINE) }
      : [];
  });
}
