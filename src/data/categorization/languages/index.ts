import type { LanguageData, WordingLists } from '@/types/categorization';
import english from './english.json';
import international from './international.json';

/** Payment processors, legal forms and locations, which belong to no one language. */
export const INTERNATIONAL_WORDING: WordingLists = international;

/** Applies in every region, because banks and merchants everywhere print English. */
export const ENGLISH: LanguageData = english;

export const LANGUAGES: readonly LanguageData[] = [];
