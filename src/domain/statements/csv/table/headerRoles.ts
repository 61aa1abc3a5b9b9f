import once from 'lodash/once';
import headerWords from '@/data/statements/headerWords.json';
import type { CurrencyCode } from '@/types/primitives';
import { foldText } from '@/utils/text';
import { findCurrency, parseCurrencyText } from '../../values/currencyText';
import { listWordNgrams, splitFoldedWords } from '../../values/words';

export type HeaderRole = keyof typeof headerWords.names;

/** The roles that a header can have. A lower rank is a better match. */
type RoleRanks = Partial<Record<HeaderRole, number>>;

export interface ParsedHeader {
  /** The header's letters without its currency: `Amount 2 (EUR)` gives `amount`. */
  baseName: string;
  currency: CurrencyCode | null;
  roleRanks: RoleRanks;
}

/** The rank of a header that only contains a known name. Every exact match ranks lower. */
export const PARTIAL_MATCH_RANK = 1000;

const MAX_HEADER_LENGTH = 80;
const MAX_NAME_WORD_COUNT = 3;

/** A shorter name, such as `in`, is too common to count as a part of a longer header. */
const MIN_PARTIAL_NAME_LENGTH = 3;

const DATE_ROLES: readonly HeaderRole[] = ['date', 'bookingDate', 'valueDate'];
const MONEY_ROLES: readonly HeaderRole[] = [
  'amount',
  'debit',
  'credit',
  'balance',
  'fee',
  'currency',
];
const TEXT_ROLES: readonly HeaderRole[] = ['description', 'memo', 'payee', 'payer', 'type'];

/** Captures the letters on each side of a camel-case boundary: `n` and `D` in `TransactionDate`. */
const CAMEL_CASE_PATTERN = /([a-z])([A-Z])/g;

/** Matches each number: the `2` of `Description 2`. */
const NUMBER_PATTERN = /\d+/g;

/** Matches a run of Latin vowels, spaces and punctuation other than `|`: `ue ` in `value date`. */
const IGNORED_CHARACTERS_PATTERN = /[^|b-df-hj-np-tv-z\d\u00c0-\u1fff\u3040-\ud7ff]+/g;

/** Keyed by names without spaces. A name's rank is its index in the list for its role. */
const getRanksByName = once(() => {
  const ranksByName = new Map<string, RoleRanks>();
  for (const [role, names] of Object.entries(headerWords.names)) {
    names.forEach((name, rank) => {
      const key = removeSpaces(name);
      ranksByName.set(key, { [role]: rank, ...ranksByName.get(key) });
    });
  }
  return ranksByName;
});

function removeSpaces(phrase: string): string {
  return phrase.split(' ').join('');
}

function parseCurrencyWord(word: string): CurrencyCode | null {
  return parseCurrencyText(word.toUpperCase());
}

function findPartialRanks(words: readonly string[]): RoleRanks {
  // In a stem, a space stands for the start or the end of a word.
  const paddedText = ` ${words.join(' ')} `;
  const hasStem = (stems: readonly string[] = []): boolean =>
    stems.some((stem) => paddedText.includes(stem));
  const stemsByRole: Partial<Record<HeaderRole, string[]>> = headerWords.stems;
  const containedRanks = listWordNgrams(words, MAX_NAME_WORD_COUNT)
    .filter((phrase) => phrase.length >= MIN_PARTIAL_NAME_LENGTH)
    .flatMap((phrase) => getRanksByName().get(removeSpaces(phrase)) ?? []);
  const roles = [
    ...DATE_ROLES,
    ...(hasStem(headerWords.secondaryAmountStems) ? [] : MONEY_ROLES),
    ...(hasStem(headerWords.identifierStems) ? [] : TEXT_ROLES),
  ].filter((role) => containedRanks.some((ranks) => role in ranks) || hasStem(stemsByRole[role]));
  return Object.fromEntries(roles.map((role) => [role, PARTIAL_MATCH_RANK]));
}

export function parseHeader(header: string): ParsedHeader {
  const text = header.length > MAX_HEADER_LENGTH ? '' : header.replace(NUMBER_PATTERN, ' ');
  const allWords = splitFoldedWords(text.replace(CAMEL_CASE_PATTERN, '$1 $2'));
  const currency = allWords.map(parseCurrencyWord).find(Boolean) ?? findCurrency(text);
  const words = allWords.filter((word) => !parseCurrencyWord(word));
  const baseName = words.join('');
  if (currency && baseName === '') {
    return { baseName, currency, roleRanks: { amount: PARTIAL_MATCH_RANK } };
  }
  const endsInPreposition = headerWords.currencyPrepositions.includes(words.at(-1) ?? '');
  const exactRanks =
    getRanksByName().get(baseName) ??
    (currency && endsInPreposition ? getRanksByName().get(words.slice(0, -1).join('')) : undefined);
  return { baseName, currency, roleRanks: exactRanks ?? findPartialRanks(words) };
}

export function hasRole({ roleRanks }: ParsedHeader, ...roles: readonly HeaderRole[]): boolean {
  return roles.some((role) => role in roleRanks);
}

export function hasDateRole(header: ParsedHeader): boolean {
  return hasRole(header, ...DATE_ROLES);
}

/**
 * Splits `joinedHeaders` at each `|` into comparable keys. Vowels are dropped, so that `Währung`,
 * `Waehrung` and a copy with a damaged umlaut are equal.
 */
export function toHeaderKeys(joinedHeaders: string): string[] {
  return foldText(joinedHeaders).replace(IGNORED_CHARACTERS_PATTERN, '').split('|');
}

/** Equal for two spellings of one header: `Value Date` and `value_date`. */
export function toHeaderKey(header: string): string {
  return toHeaderKeys(header.slice(0, MAX_HEADER_LENGTH)).join('');
}
