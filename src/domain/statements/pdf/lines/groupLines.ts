import type { PdfTextItem } from '@/types/pdf';
import type { Word, WordLine } from '../types';
import { splitItemWords } from './splitItemWords';

const MAX_BASELINE_OFFSET_EM = 0.35;

/** Wider than the space of a monospaced font, which is 0.6. */
const MIN_CELL_GAP_EM = 0.72;

const MIN_WORD_GAP_EM = 0.12;

/** A larger overlap is text that overflows its cell, not kerning. */
const MAX_KERNING_EM = 0.3;

/** Smaller text is an invisible marker for the bank's own software. */
const MIN_TEXT_HEIGHT_POINTS = 2;

/** Matches a word that no fragment can continue: `31.12.2026`. */
const FULL_DATE_PATTERN = /^\d\d[-./]\d\d[-./]\d{4}$/;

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

function appendWord(words: Word[], word: Word, height: number): void {
  const previousWord = words[words.length - 1];
  const gap = previousWord ? (word.left - previousWord.right) / height : Infinity;
  word.startsCell ||= gap > MIN_CELL_GAP_EM || gap < -MAX_KERNING_EM;
  const isFragment = !word.startsCell && gap < MIN_WORD_GAP_EM;
  if (previousWord && isFragment && !FULL_DATE_PATTERN.test(previousWord.text)) {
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
    return words.length > 0 ? { pageIndex, y: lineItems[0].y, height, words } : [];
  });
}
