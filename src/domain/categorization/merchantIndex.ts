import without from 'lodash/without';
import { LISTED_MERCHANTS } from '@/data/categorization/merchants';
import { appendToGroup } from '@/utils/appendToGroup';
import { memoizeByValue } from '@/utils/memoize';
import {
  type KnownMerchant,
  type MatchScope,
  parseMerchantEntry,
  WORLDWIDE,
} from './merchantEntries';
import { addEntry, createPhraseIndex, type PhraseIndex } from './phraseIndex';
import { listPhrases, splitWords } from './words';

/** A shorter spelling often has another meaning in other regions: `Dirk`, `Kiwi`, `NS`. */
const MIN_FOREIGN_SPELLING_LENGTH = 7;

/** A shorter prefix of a name does not identify a merchant. */
const MIN_TRUNCATED_KEY_LENGTH = 9;

interface MerchantIndex extends PhraseIndex<KnownMerchant> {
  /** The keys of the long spellings, by their first `MIN_TRUNCATED_KEY_LENGTH` characters. */
  keysByPrefix: Map<string, string[]>;
}

function getForeignScope(spelling: string, scope: MatchScope): MatchScope {
  return scope === 'anywhere' && spelling.length >= MIN_FOREIGN_SPELLING_LENGTH ? 'start' : 'whole';
}

function addRegion(index: MerchantIndex, regionCode: string, isLocal: boolean): void {
  for (const [categoryId, entries] of Object.entries(LISTED_MERCHANTS[regionCode] ?? {})) {
    entries.map(parseMerchantEntry).forEach(({ name, spellings }) => {
      spellings.forEach(({ text: spelling, scope: localScope }) => {
        const scope = isLocal ? localScope : getForeignScope(spelling, localScope);
        addEntry(index, spelling, { name, categoryId, spelling, scope, isLocal });
      });
    });
  }
}

/** The region's own merchants override the worldwide ones, which override other regions'. */
export const getMerchantIndex = memoizeByValue((regionCode: string): MerchantIndex => {
  const index: MerchantIndex = { ...createPhraseIndex(), keysByPrefix: new Map() };
  const localCodes = [WORLDWIDE, regionCode];
  const foreignCodes = without(Object.keys(LISTED_MERCHANTS), ...localCodes);
  foreignCodes.forEach((code) => addRegion(index, code, false));
  localCodes.forEach((code) => addRegion(index, code, true));
  index.valuesByKey.forEach(({ scope }, key) => {
    if (scope === 'anywhere' && key.length > MIN_TRUNCATED_KEY_LENGTH) {
      appendToGroup(index.keysByPrefix, key.slice(0, MIN_TRUNCATED_KEY_LENGTH), key);
    }
  });
  return index;
});

/**
 * Finds the only merchant whose spelling a bank has cut off inside a word: `GROCERY OUTL`. A name
 * that ends with a whole word is complete, so `YORKSHIRE` is not Yorkshire Water.
 */
export function findTruncatedMerchant(
  nameKey: string,
  regionCode: string,
): KnownMerchant | undefined {
  const { keysByPrefix, valuesByKey } = getMerchantIndex(regionCode);
  const merchants = (keysByPrefix.get(nameKey.slice(0, MIN_TRUNCATED_KEY_LENGTH)) ?? [])
    .filter((key) => key.startsWith(nameKey))
    .flatMap((key) => valuesByKey.get(key) ?? []);
  const isIdentified = merchants.every(
    ({ name, spelling }) =>
      name === merchants[0]?.name &&
      !listPhrases(splitWords(spelling)).some(({ key }) => key === nameKey),
  );
  return isIdentified ? merchants[0] : undefined;
}
