import { buildMerchantRule } from '@test/support/categorizationBuilders';
import { createRuleMatcher, toMerchantPattern } from './rules';

it('lower-cases a pattern and collapses its whitespace', () => {
  expect(toMerchantPattern('  Pret  A\tManger ')).toBe('pret a manger');
});

it.each([
  ['coffee', 'Corner Coffee House'],
  ['caffe nero', 'Caffè Nero'],
  ['sainsburys', "Sainsbury's"],
  ['ромашка', 'Ромашка'],
  ['__proto__', '__proto__'],
  ['???', '???'],
])('matches the pattern "%s" to "%s"', (pattern, merchant) => {
  const rule = buildMerchantRule(pattern);

  expect(createRuleMatcher([rule])(merchant)).toBe(rule);
});

it.each([
  ['ee', 'Coffee'],
  ['corner house', 'Corner Coffee House'],
  ['.*', 'Tesco'],
  ['', 'Tesco'],
])('does not match the pattern "%s" to "%s"', (pattern, merchant) => {
  expect(createRuleMatcher([buildMerchantRule(pattern)])(merchant)).toBeUndefined();
});

it('prefers the longest pattern to a newer rule', () => {
  const rules = [
    buildMerchantRule('uber eats'),
    buildMerchantRule('uber', { createdAt: '2026-12-01T09:00:00.000Z' }),
  ];

  expect(createRuleMatcher(rules)('Uber Eats').id).toBe('uber eats');
});

it('prefers the newest of two equally long patterns', () => {
  const rules = [
    buildMerchantRule('eats', { createdAt: '2026-12-01T09:00:00.000Z' }),
    buildMerchantRule('uber'),
  ];

  expect(createRuleMatcher(rules)('Uber Eats').id).toBe('eats');
});

it("prefers the rule for a merchant's alias to a longer one for its original name", () => {
  const rules = [buildMerchantRule('pret a manger'), buildMerchantRule('lunch')];
  const aliases = [{ merchant: 'Pret A Manger', alias: 'Lunch' }];

  expect(createRuleMatcher(rules, aliases)('Lunch').id).toBe('lunch');
});
