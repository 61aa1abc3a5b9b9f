import difference from 'lodash/difference';
import { CATEGORY_IDS } from '@/constants/categories';
import { ENGLISH, INTERNATIONAL_WORDING, LANGUAGES } from '@/data/categorization/languages';
import { LISTED_MERCHANTS } from '@/data/categorization/merchants';
import brandRecords from '@/data/generated/brands.json';
import { categorizeDescription } from '@test/support/categorizationBuilders';
import { parseMerchantEntry } from './merchantEntries';
import { MAX_PHRASE_WORD_COUNT, splitWords } from './words';

const ALL_LANGUAGES = [ENGLISH, ...LANGUAGES];
const KEYWORD_LISTS = ALL_LANGUAGES.flatMap(({ keywords, weakKeywords }) => [
  keywords,
  weakKeywords,
]);

it('has at least 5,000 generated brands', () => {
  const keys = new Set(brandRecords.map((record) => record.split('|')[0]));

  expect(keys.size).toBeGreaterThanOrEqual(5000);
});

it('sorts the generated brands for binary search', () => {
  expect(brandRecords).toEqual([...brandRecords].sort());
});

it('uses only built-in category IDs', () => {
  const categoryIds = [
    ...brandRecords.map((record) => record.split('|')[2]),
    ...[...Object.values(LISTED_MERCHANTS), ...KEYWORD_LISTS].flatMap(Object.keys),
  ];

  expect(difference(categoryIds, Object.values(CATEGORY_IDS))).toEqual([]);
});

it('has no phrase that is too long to match', () => {
  const lists = [
    INTERNATIONAL_WORDING,
    ...ALL_LANGUAGES.map(({ wording }) => wording),
    ...KEYWORD_LISTS,
  ];
  const entries = lists.flatMap(Object.values).flat();

  expect(entries.filter((entry) => splitWords(entry).length > MAX_PHRASE_WORD_COUNT)).toEqual([]);
});

it.each(Object.entries(LISTED_MERCHANTS))(
  'resolves every spelling listed for %s to its merchant',
  (regionCode, entriesByCategory) => {
    const merchants = Object.values(entriesByCategory).flat().map(parseMerchantEntry);

    const unresolvedSpellings = merchants.flatMap(({ name, spellings }) =>
      spellings
        .map(({ text }) => text)
        .filter((text) => categorizeDescription(text, { regionCode }).merchant !== name),
    );

    expect(unresolvedSpellings).toEqual([]);
  },
);
