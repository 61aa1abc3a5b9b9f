import partition from 'lodash/partition';
import { ENGLISH, INTERNATIONAL_WORDING, LANGUAGES } from '@/data/categorization/languages';
import type {
  EntriesByCategory,
  LanguageData,
  WordingLists,
  WordingRole,
} from '@/types/categorization';
import { memoizeByValue } from '@/utils/memoize';
import { addEntry, createPhraseIndex, type PhraseIndex } from './phraseIndex';
import { toPhraseKey } from './words';

/** A shorter word of a foreign language too often means something else locally: `rente`, `lohn`. */
const MIN_FOREIGN_ENTRY_LENGTH = 7;

/** Entries with these roles are bank codes, which mean the same wherever the user lives. */
const REGION_INDEPENDENT_ROLES: readonly WordingRole[] = ['prefix', 'transfer', 'nameLabel'];

export interface Keyword {
  categoryId: string;
  isWeak: boolean;
}

export interface Vocabulary {
  wording: PhraseIndex<readonly WordingRole[]>;
  keywords: PhraseIndex<Keyword>;
}

function addWording({ wording }: Vocabulary, lists: WordingLists, minLength: number): void {
  // `Object.entries` widens the keys to string.
  for (const [role, entries] of Object.entries(lists) as [WordingRole, string[]][]) {
    const isRegionIndependent = REGION_INDEPENDENT_ROLES.includes(role);
    entries
      .filter((entry) => isRegionIndependent || entry.length >= minLength)
      .forEach((entry) => {
        const otherRoles = wording.valuesByKey.get(toPhraseKey(entry)) ?? [];
        addEntry(wording, entry, otherRoles.concat(role));
      });
  }
}

function addLanguage(vocabulary: Vocabulary, language: LanguageData, minLength: number): void {
  function addKeywords(entriesByCategory: EntriesByCategory, isWeak: boolean): void {
    for (const [categoryId, entries] of Object.entries(entriesByCategory)) {
      const keyword = { categoryId, isWeak };
      entries
        .filter((entry) => entry.length >= minLength)
        .forEach((entry) => addEntry(vocabulary.keywords, entry, keyword));
    }
  }
  addWording(vocabulary, language.wording, minLength);
  addKeywords(language.weakKeywords, true);
  addKeywords(language.keywords, false);
}

/** The region's own languages override English, which overrides the other languages. */
export const getVocabulary = memoizeByValue((regionCode: string): Vocabulary => {
  const vocabulary: Vocabulary = { wording: createPhraseIndex(), keywords: createPhraseIndex() };
  const [localLanguages, foreignLanguages] = partition(LANGUAGES, ({ regionCodes }) =>
    regionCodes.includes(regionCode),
  );
  foreignLanguages.forEach((language) =>
    addLanguage(vocabulary, language, MIN_FOREIGN_ENTRY_LENGTH),
  );
  [ENGLISH, ...localLanguages].forEach((language) => addLanguage(vocabulary, language, 0));
  addWording(vocabulary, INTERNATIONAL_WORDING, 0);
  return vocabulary;
});
