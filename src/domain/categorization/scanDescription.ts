import type { WordingRole } from '@/types/categorization';
import { getMerchantIndex, type KnownMerchant } from './merchantIndex';
import { findMatches, type PhraseMatch } from './phraseIndex';
import { getVocabulary, type Keyword } from './vocabulary';
import { listPhrases, splitWords, type Word, type WordRange } from './words';

/** Bounds the work per description. The merchant and the payment's purpose come earlier. */
const MAX_SCANNED_LENGTH = 300;

/** Matches a reference or card number: `4402918`. */
const LONG_NUMBER_PATTERN = /\d{5,}/g;

/** Matches a date, a time or an amount: `2026-03-16`, `16/03`, `12:45`, `9.99`. */
const DATE_PATTERN = /\b\d{1,4}(?:-\d\d-\d{2,4}|[./:]\d\d?(?:[./:]\d{2,4})?)\b/g;

/** Matches a name that is joined to its store number: `TESCO3297`. */
const JOINED_NUMBER_PATTERN = /\b([a-z]{5,}(?=\d{2,}\b)|[a-z]{4}(?=\d{2,4}\b))/gi;

/** A description's words, and every word list entry that occurs in them, ordered by position. */
export interface ScannedDescription {
  words: Word[];
  wording: PhraseMatch<readonly WordingRole[]>[];
  keywords: PhraseMatch<Keyword>[];
  merchants: PhraseMatch<KnownMerchant>[];
}

/** Gives descriptions that differ only in references and dates the same text. */
export function maskNumbers(description: string): string {
  return description
    .slice(0, MAX_SCANNED_LENGTH)
    .replace(LONG_NUMBER_PATTERN, '00000')
    .replace(DATE_PATTERN, '0/0');
}

function isStrictlyInside(inner: WordRange, outer: WordRange): boolean {
  return (
    inner.start >= outer.start &&
    inner.end <= outer.end &&
    inner.end - inner.start < outer.end - outer.start
  );
}

function removeCovered<Match extends WordRange>(matches: Match[], covers: WordRange[]): Match[] {
  return covers.length === 0
    ? matches
    : matches.filter((match) => !covers.some((cover) => isStrictlyInside(match, cover)));
}

export function scanDescription(description: string, regionCode: string): ScannedDescription {
  const vocabulary = getVocabulary(regionCode);
  const words = splitWords(description.replace(JOINED_NUMBER_PATTERN, '$1 '));
  const phrases = listPhrases(words);
  const wording = findMatches(vocabulary.wording, phrases);
  const neutralPhrases = wording.filter(({ value }) => value.includes('neutral'));
  const merchants = findMatches(getMerchantIndex(regionCode), phrases);
  return {
    words,
    // In `CARD FACTORY`, `card` is not boilerplate.
    wording: removeCovered(wording, [...neutralPhrases, ...merchants]),
    keywords: removeCovered(findMatches(vocabulary.keywords, phrases), neutralPhrases),
    merchants: removeCovered(merchants, neutralPhrases),
  };
}

function hasAnyRole(
  { value }: PhraseMatch<readonly WordingRole[]>,
  roles: readonly WordingRole[],
): boolean {
  return value.some((role) => roles.includes(role));
}

/** Finds the longest phrase that has one of `roles` and starts at word index `start`. */
export function findWordingFrom(
  { wording }: ScannedDescription,
  start: number,
  roles: readonly WordingRole[],
): WordRange | undefined {
  return wording.filter((match) => match.start === start && hasAnyRole(match, roles)).pop();
}

/** Finds the longest phrase that has one of `roles` and ends just before word index `end`. */
export function findWordingUntil(
  { wording }: ScannedDescription,
  end: number,
  roles: readonly WordingRole[],
): WordRange | undefined {
  return wording.find((match) => match.end === end && hasAnyRole(match, roles));
}
