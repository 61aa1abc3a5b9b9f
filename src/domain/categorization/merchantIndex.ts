import omit from 'lodash/omit';
import { LISTED_MERCHANTS } from '@/data/categorization/merchants';
import generatedBrands from '@/data/generated/brands.json';
import type { EntriesByCategory, MerchantsByRegion } from '@/types/categorization';
import { memoizeByValue } from '@/utils/memoize';
import { type MatchScope, parseMerchantEntry, WORLDWIDE } from './merchantEntries';
import { addEntry, createPhraseIndex, type PhraseIndex } from './phraseIndex';

const GENERATED_BRANDS: MerchantsByRegion = generatedBrands;

/** A spelling of at most this length is an acronym, which has other meanings in other regions. */
const MAX_ACRONYM_LENGTH = 3;

/** A shorter generated brand of another region is more likely to be a local namesake. */
const MIN_FOREIGN_BRAND_LENGTH = 8;

export interface KnownMerchant {
  name: string;
  categoryId: string;
  scope: MatchScope;
}

export type MerchantIndex = PhraseIndex<KnownMerchant>;

/** Returns the scope that a spelling has in the user's region, or null to leave it out. */
type AdjustScope = (scope: MatchScope, spelling: string) => MatchScope | null;

const keepScope: AdjustScope = (scope) => scope;

const limitToStart: AdjustScope = (scope) => (scope === 'whole' ? 'whole' : 'start');

const limitForeignMerchant: AdjustScope = (scope, spelling) =>
  spelling.length <= MAX_ACRONYM_LENGTH ? 'whole' : limitToStart(scope, spelling);

const limitForeignBrand: AdjustScope = (scope, spelling) =>
  scope === 'whole' || spelling.length < MIN_FOREIGN_BRAND_LENGTH ? null : 'whole';

function addMerchants(
  index: MerchantIndex,
  entriesByCategory: EntriesByCategory,
  adjustScope: AdjustScope,
): void {
  for (const [categoryId, entries] of Object.entries(entriesByCategory)) {
    entries.map(parseMerchantEntry).forEach(({ name, spellings }) => {
      spellings.forEach((spelling) => {
        const scope = adjustScope(spelling.scope, spelling.text);
        if (scope) {
          addEntry(index, spelling.text, { name, categoryId, scope });
        }
      });
    });
  }
}

function listLocal(merchants: MerchantsByRegion, regionCode: string): EntriesByCategory[] {
  return [merchants[WORLDWIDE] ?? {}, merchants[regionCode] ?? {}];
}

function listForeign(merchants: MerchantsByRegion, regionCode: string): EntriesByCategory[] {
  return Object.values(omit(merchants, WORLDWIDE, regionCode));
}

export const getMerchantIndex = memoizeByValue((regionCode: string): MerchantIndex => {
  const index = createPhraseIndex<KnownMerchant>();
  // A later source overrides an earlier one.
  const sources: [EntriesByCategory[], AdjustScope][] = [
    [listForeign(GENERATED_BRANDS, regionCode), limitForeignBrand],
    [listForeign(LISTED_MERCHANTS, regionCode), limitForeignMerchant],
    [listLocal(GENERATED_BRANDS, regionCode), limitToStart],
    [listLocal(LISTED_MERCHANTS, regionCode), keepScope],
  ];
  for (const [lists, adjustScope] of sources) {
    lists.forEach((entriesByCategory) => addMerchants(index, entriesByCategory, adjustScope));
  }
  return index;
});
