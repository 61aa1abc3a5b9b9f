import type { LanguageData, WordingLists } from '@/types/categorization';
import americanEnglish from './americanEnglish.json';
import dutch from './dutch.json';
import english from './english.json';
import finnish from './finnish.json';
import french from './french.json';
import german from './german.json';
import international from './international.json';
import italian from './italian.json';
import polish from './polish.json';
import portuguese from './portuguese.json';
import scandinavian from './scandinavian.json';
import spanish from './spanish.json';

/** Payment processors, legal forms and locations, which belong to no one language. */
export const INTERNATIONAL_WORDING: WordingLists = international;

/** Applies in every region, because banks and merchants everywhere print English. */
export const ENGLISH: LanguageData = english;

export const LANGUAGES: readonly LanguageData[] = [
  americanEnglish,
  dutch,
  finnish,
  french,
  german,
  italian,
  polish,
  portuguese,
  scandinavian,
  spanish,
];
