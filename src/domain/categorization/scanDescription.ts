import type { WordingRole } from '@/types/categorization';
import { isNumeric } from './fields';
import type { KnownMerchant } from './merchantEntries';
import { getMerchantIndex } from './merchantIndex';
import { findMatches, type PhraseMatch } from './phraseIndex';
import { getVocabulary, type Keyword } from './vocabulary';
import {
  listPhrases,
  NUMBER_MASK,
  type Phrase,
  splitWords,
  type Word,
  type WordRange,
} from './words';

/** Bounds the work per description. The merchant and the payment's purpose come earlier. */
const MAX_SCANNED_LENGTH = 300;

/** A merchant and a street's name come before `RD`, so an earlier `RD` is not an address. */
const MIN_STREET_TYPE_INDEX = 2;

/** Matches a reference or card number: `4402918`. */
const LONG_NUMBER_PATTERN = /\d{5,}/g;

/** Matches a date, a time or an amount: `2026-03-16`, `16/03`, `12:45`, `9.99`. */
const DATE_PATTERN = /\b\d{1,4}(?:-\d\d-\d{2,4}|[./:]\d\d?(?:[./:]\d{2,4})?)\b/g;

/** Matches a name that is joined to its store or ticket number: `TESCO3297`, `AIR00121`. */
const JOINED_NUMBER_PATTERN =
  /\b([a-z]{5,}(?=\d\d(?:\d|\b))|[a-z]{4}(?=\d{2,4}\b)|(?:air|inn)(?=\d))/gi;

/** Matches an upper-case word that is joined to a capitalised one: `ACME` in `ACMEDebit`. */
const JOINED_WORD_PATTERN = /\b([A-Z]{3,})(?=[A-Z][a-z]{3})/g;

/** A description's words, and every word list entry that occurs in them, ordered by position. */
export interface ScannedDescription {
  regionCode: string;
  words: Word[];
  phrases: Phrase[];
  wording: PhraseMatch<readonly WordingRole[]>[];
  keywords: PhraseMatch<Keyword>[];
  merchants: PhraseMatch<KnownMerchant>[];
}

/** Gives descriptions that differ only in references and dates the same text. */
export function maskNumbers(description: string): string {
  return description
    .slice(0, MAX_SCANNED_LENGTH)
    .replace(LONG_NUMBER_PATTERN, NUMBER_MASK)
    .replace(DATE_PATTERN, '0/0');
}

function isStrictlyInside(inner: WordRange, outer: WordRange): boolean {
  return (
    inner.start >= outer.start &&
    inner.end <= outer.end &&
    inner.end - inner.start < outer.end - outer.start
  );
}

function removeNestedMatches<Match extends WordRange>(
  matches: Match[],
  outerRanges: WordRange[],
): Match[] {
  return outerRanges.length === 0
    ? matches
    : matches.filter((match) => !outerRanges.some((range) => isStrictlyInside(match, range)));
}

function separateWords(description: string): string {
  return description
    .replaceAll('&amp;', '&')
    .replace(JOINED_NUMBER_PATTERN, '$1 ')
    .replace(JOINED_WORD_PATTERN, '$1 ');
}

/** Lists the phrases whose words say nothing about the merchant: `INTEREST FREE`, `CHURCH RD`. */
function listNeutralRanges(wording: ScannedDescription['wording']): WordRange[] {
  const ranges: WordRange[] = [];
  wording.forEach(({ start, end, value: roles }) => {
    if (roles.includes('neutral')) {
      ranges.push({ start, end });
    } else if (roles.includes('street') && start >= MIN_STREET_TYPE_INDEX) {
      ranges.push({ start: start - 1, end });
    } else if (roles.includes('footnote') && start > 0) {
      ranges.push({ start: end, end: Infinity });
    }
  });
  return ranges;
}

/** The number `11` has the same key as the merchant `1&1`. */
function isPlainNumber({ key, start, end }: Phrase): boolean {
  return end - start === 1 && isNumeric(key);
}

export function scanDescription(description: string, regionCode: string): ScannedDescription {
  const vocabulary = getVocabulary(regionCode);
  const words = splitWords(separateWords(description));
  const phrases = listPhrases(words);
  const wording = findMatches(vocabulary.wording, phrases);
  const neutralRanges = listNeutralRanges(wording);
  const merchants = findMatches(getMerchantIndex(regionCode), phrases).filter(
    (match) => !isPlainNumber(match),
  );
  return {
    regionCode,
    words,
    phrases,
    // In `CARD FACTORY`, `card` is not boilerplate.
    wording: removeNestedMatches(wording, neutralRanges.concat(merchants)),
    keywords: removeNestedMatches(findMatches(vocabulary.keywords, phrases), neutralRanges),
    merchants: removeNestedMatches(merchants, neutralRanges),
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
  // This runs several times for every word. A plain loop avoids the cost of callbacks on Hermes.
  for (let index = wording.length - 1; index >= 0; index -= 1) {
    const match = wording[index];
    if (match?.start === start && hasAnyRole(match, roles)) {
      return match;
    }
  }
  return undefined;
}

/** Finds the longest phrase that has one of `roles` and ends just before word index `end`. */
export function findWordingUntil(
  { wording }: ScannedDescription,
  end: number,
  roles: readonly WordingRole[],
): WordRange | undefined {
  return wording.find((match) => match.end === end && hasAnyRole(match, roles));
}
