import once from 'lodash/once';
import grammar from '@/data/chat/grammar.json';
import subjectWords from '@/data/chat/subjects.json';
import { formatList } from '@/utils/text';
import { listStems, scanTokens, type Token } from '../text/tokenize';
import { getVocabularyStems } from '../text/vocabulary';
import { includesStem, splitIntoStems } from '../text/words';
import {
  isOptionalNameWord,
  type IndexedMerchant,
  type LedgerMerchantIndex,
} from './merchantIndex';
import type { SubjectMatch } from './query';

const MAX_NAME_WORD_COUNT = 6;
const MAX_LISTED_NAME_COUNT = 2;

/** A shorter word inside a name, or at the start of a longer word, matches by coincidence. */
const MIN_PARTIAL_MATCH_LENGTH = 4;

const MERCHANT_PREPOSITIONS = ['at', 'with'];

function joinNameStems(stems: readonly string[]): string {
  return stems.filter((stem) => !isOptionalNameWord(stem)).join('');
}

/** Lists the other names of the merchant or bank whose name has `stems`. */
export function listNicknames(stems: readonly string[]): string[] {
  const key = joinNameStems(stems);
  return getNicknamesByKey().get(key) ?? [];
}

const getNicknamesByKey = once(
  () =>
    new Map(
      subjectWords.nicknames.flatMap((names) =>
        names.map((name) => [joinNameStems(splitIntoStems(name)), names] as const),
      ),
    ),
);

/** A whole name wins over the names that it begins: `Uber` does not include `Uber Eats`. */
function lookUpMerchants(
  index: LedgerMerchantIndex,
  stems: readonly string[],
  requiresWholeName: boolean,
): IndexedMerchant[] {
  const keys = [stems, ...listNicknames(stems).map(splitIntoStems)].map(joinNameStems);
  const merchants = [...new Set(keys.flatMap((key) => index.byPrefix.get(key) ?? []))];
  const wholeMatches = merchants.filter((merchant) => keys.includes(merchant.stems.join('')));
  return wholeMatches.length > 0 || requiresWholeName ? wholeMatches : merchants;
}

function isCommonWord({ stem, number }: Token): boolean {
  return number !== undefined || getVocabularyStems().has(stem);
}

function matchSpan(
  index: LedgerMerchantIndex,
  span: readonly Token[],
  previousStem: string,
): IndexedMerchant[] {
  const stems = listStems(span);
  const [firstStem = ''] = stems;
  if (
    stems.includes('') ||
    isOptionalNameWord(firstStem) ||
    isOptionalNameWord(stems.at(-1) ?? '')
  ) {
    return [];
  }
  // `Next` is a merchant only after a preposition.
  // `Whole Foods` begins a name, but `transport for` does not.
  if (span.every(isCommonWord)) {
    const canBeName = span.length > 1 || MERCHANT_PREPOSITIONS.includes(previousStem);
    const requiresWholeName = span.length === 1 || includesStem(grammar.fillerWords, stems.at(-1));
    return canBeName ? lookUpMerchants(index, stems, requiresWholeName) : [];
  }
  const merchants = lookUpMerchants(index, stems, false);
  if (merchants.length > 0 || span.length > 1 || firstStem.length < MIN_PARTIAL_MATCH_LENGTH) {
    return merchants;
  }
  return index.merchants.filter((merchant) =>
    merchant.stems.some((stem) => stem.startsWith(firstStem)),
  );
}

function formatMerchantNames(names: readonly string[]): string {
  return names.length > MAX_LISTED_NAME_COUNT ? `${names[0]} and similar names` : formatList(names);
}

function matchMerchantAt(
  index: LedgerMerchantIndex,
  tokens: readonly Token[],
  start: number,
): SubjectMatch | null {
  for (let length = Math.min(MAX_NAME_WORD_COUNT, tokens.length - start); length > 0; length -= 1) {
    const span = tokens.slice(start, start + length);
    const merchants = matchSpan(index, span, tokens[start - 1]?.stem ?? '').map(({ name }) => name);
    if (merchants.length > 0) {
      return {
        start,
        length,
        subject: { kind: 'merchant', name: formatMerchantNames(merchants), merchants },
      };
    }
  }
  return null;
}

/** Finds the user's own merchants by whole name, leading words, nickname or distinctive word. */
export function findMerchants(
  tokens: readonly Token[],
  index: LedgerMerchantIndex,
): SubjectMatch[] {
  return scanTokens(tokens, (start) => matchMerchantAt(index, tokens, start));
}
