import { foldText } from '@/utils/text';

/** Matches a run of letters in any script, or a run of digits: `betrag`, `日付`, `2`. */
const WORD_PATTERN = /[a-z\u00c0-\u1fff\u3040-\ud7ff]+|\d+/g;

/** Returns the lower-case words and numbers of `text`, without diacritics or punctuation. */
export function splitFoldedWords(text: string): string[] {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** Returns `text` in the form that the word lists use: `Libellé (2)` becomes `libelle 2`. */
export function normalizePhrase(text: string): string {
  return splitFoldedWords(text).join(' ');
}

/** Returns the offset of `phrase` as whole words, or -1. Both arguments must be normalized. */
export function findPhrase(normalizedText: string, phrase: string): number {
  return ` ${normalizedText} `.indexOf(` ${phrase} `);
}

export function containsPhrase(normalizedText: string, phrase: string): boolean {
  return findPhrase(normalizedText, phrase) !== -1;
}

/** Lists each run of up to `maxWordCount` consecutive `words`, longest runs first. */
export function listWordNgrams(words: readonly string[], maxWordCount: number): string[] {
  const phrases: string[] = [];
  for (let wordCount = maxWordCount; wordCount >= 1; wordCount -= 1) {
    for (let start = 0; start + wordCount <= words.length; start += 1) {
      phrases.push(words.slice(start, start + wordCount).join(' '));
    }
  }
  return phrases;
}
