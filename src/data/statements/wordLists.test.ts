import { normalizePhrase } from '@/domain/statements/values/words';
import accountWords from './accountWords.json';
import dateWords from './dateWords.json';
import headerWords from './headerWords.json';
import rowWords from './rowWords.json';

const { indicators, statuses, descriptions, summaryLabels } = rowWords;
const months = dateWords.months.map((names) => names.split(' '));
const EXCLUSIVE_LISTS = {
  indicators,
  statuses,
  descriptions,
  summaryLabels,
  months,
  accountTypes: accountWords.accountTypes,
};

it.each(Object.entries({ ...EXCLUSIVE_LISTS, headers: headerWords.names }))(
  'lists %s in normalized form',
  (_, lists) => {
    const phrases = Object.values(lists).flat();

    expect(phrases.filter((phrase) => phrase !== normalizePhrase(phrase))).toEqual([]);
  },
);

it.each(Object.entries(EXCLUSIVE_LISTS))('gives each phrase of %s one meaning', (_, lists) => {
  const phrases = Object.values(lists).flat();

  expect(phrases.filter((phrase, index) => phrases.indexOf(phrase) !== index)).toEqual([]);
});
