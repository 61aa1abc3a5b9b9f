import { foldText } from '@/utils/text';

const MIN_PLURAL_LENGTH = 4;

/** Matches straight and curly apostrophes: `what's`. */
export const APOSTROPHE_PATTERN = /['’‘`]/g;

/** Matches a run of digits and letters of any script, or a percent sign: `o2`. */
const WORD_PATTERN = /[a-z\d\u0370-\u1fff\u3040-\ud7af]+|%/g;

/** Removes a final `s`, so that plurals and possessives equal their singular. */
export function stemWord(word: string): string {
  const isPlural = word.length >= MIN_PLURAL_LENGTH && word.endsWith('s') && !word.endsWith('ss');
  return isPlural ? word.slice(0, -1) : word;
}

/** Returns the folded stems of `text`: `Sainsbury's Café` becomes `sainsbury`, `cafe`. */
export function splitIntoStems(text: string): string[] {
  return (foldText(text).replace(APOSTROPHE_PATTERN, '').match(WORD_PATTERN) ?? []).map(stemWord);
}

/** Whether `stem` is the stem of one of the lower-case `words`. */
export function includesStem(words: readonly string[], stem: string | undefined): boolean {
  return words.some((word) => stemWord(word) === stem);
}
