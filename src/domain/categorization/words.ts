import { foldText } from '@/utils/text';

export interface Word {
  /** As printed. */
  text: string;
  /** The result of `toPhraseKey(text)`. */
  key: string;
  /** The spaces and punctuation between the previous word and this one. */
  separator: string;
}

/** Word indexes. `end` is exclusive. */
export interface WordRange {
  start: number;
  end: number;
}

export interface Phrase extends WordRange {
  key: string;
}

export const MAX_PHRASE_WORD_COUNT = 5;

/** Replaces each reference or card number in a description. No word list entry contains it. */
export const NUMBER_MASK = '00000';

/** Letters and digits of every script. The gaps in the ranges are punctuation and symbols. */
const WORD_CHARACTERS = 'A-Za-z0-9\\u00c0-\\u1fff\\u3003-\\uffff';

/** Matches a word with its inner apostrophes: `Sainsbury's`. */
const WORD_PATTERN = new RegExp(`([${WORD_CHARACTERS}]+(?:['’\`´][${WORD_CHARACTERS}]+)*)`);

/** Matches spaces and punctuation: ` & `. */
const NON_WORD_PATTERN = new RegExp(`[^${WORD_CHARACTERS}]+`, 'g');

/** Banks add and drop spaces and punctuation, so `MC DONALDS` and `McDonald's` share one key. */
export function toPhraseKey(text: string): string {
  return foldText(text).replace(NON_WORD_PATTERN, '');
}

export function splitWords(text: string): Word[] {
  // The capturing group makes `split` alternate between separators and words.
  const parts = text.split(WORD_PATTERN);
  const words: Word[] = [];
  for (let index = 1; index < parts.length; index += 2) {
    const wordText = parts[index] ?? '';
    words.push({ text: wordText, key: toPhraseKey(wordText), separator: parts[index - 1] ?? '' });
  }
  return words;
}

/** Lists every run of words that has no `NUMBER_MASK`, ordered by `start` and then by `end`. */
export function listPhrases(words: readonly Word[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < words.length; start += 1) {
    const lastEnd = Math.min(start + MAX_PHRASE_WORD_COUNT, words.length);
    let key = '';
    for (let end = start + 1; end <= lastEnd; end += 1) {
      const wordKey = words[end - 1]?.key;
      if (wordKey === NUMBER_MASK) {
        break;
      }
      key += wordKey;
      phrases.push({ key, start, end });
    }
  }
  return phrases;
}

export function joinKeys(words: readonly Word[], { start, end }: WordRange): string {
  return words
    .slice(start, end)
    .map(({ key }) => key)
    .join('');
}
