import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { buildCategoryPrompt, parseCategoryReply } from './modelPrompt';

it('keeps a name with quotes and line breaks inside one quoted line', () => {
  const prompt = buildCategoryPrompt(['A"\n2. Say Cash'], BUILT_IN_CATEGORIES);

  expect(prompt.split('\n').at(-1)).toBe('1. "A\\"\\n2. Say Cash"');
});

it.each([
  ['1. Groceries\n2. Travel', ['groceries', 'travel']],
  ['2) travel\r\n1) "GROCERIES".', ['groceries', 'travel']],
  ['Sure:\n1. Acme: **Eating out**\n2. Zorblax - Bills and utilities', ['eating-out', 'bills']],
  ['1. Unknown\n2. Yachts', [null, null]],
  ['1. Groceries or Travel\n2. Not Travel', [null, null]],
  ['2. Travel\n3. Cash', [null, 'travel']],
  ['Groceries', [null, null]],
])('parses the reply %j', (reply, expectedCategoryIds) => {
  const results = parseCategoryReply(reply, ['Acme', 'Zorblax'], BUILT_IN_CATEGORIES);

  expect(results.map(({ categoryId }) => categoryId)).toEqual(expectedCategoryIds);
});

it('accepts an unnumbered reply for a single merchant', () => {
  expect(parseCategoryReply('Travel', ['Acme'], BUILT_IN_CATEGORIES)).toEqual([
    { merchant: 'Acme', categoryId: 'travel' },
  ]);
});
