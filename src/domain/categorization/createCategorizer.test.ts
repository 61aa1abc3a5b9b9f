import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { removeRecord } from '@/utils/records';
import { buildMerchantRule, categorizeDescription } from '@test/support/categorizationBuilders';

const MODEL_CATEGORIES = [
  { merchant: 'Zorblax', categoryId: 'travel' },
  { merchant: 'Tesco', categoryId: 'travel' },
];

const MERCHANT_ALIASES = [{ merchant: 'Zorblax', alias: 'My Agent' }];

it('prefers a rule to a keyword', () => {
  const result = categorizeDescription('TESCO STORES', { rules: [buildMerchantRule('tesco')] });

  expect(result).toEqual({
    merchant: 'Tesco',
    categoryId: 'gifts',
    categorySource: 'rule',
    ruleId: 'tesco',
  });
});

it('matches a rule against the merchant and not the description', () => {
  const result = categorizeDescription('TESCO LONDON', { rules: [buildMerchantRule('london')] });

  expect(result.ruleId).toBeNull();
});

it("prefers a keyword to the model's reply", () => {
  const result = categorizeDescription('TESCO', { modelCategories: MODEL_CATEGORIES });

  expect(result).toMatchObject({ categoryId: 'groceries', categorySource: 'keyword' });
});

it("reuses the model's reply for an unknown merchant", () => {
  const result = categorizeDescription('ZORBLAX 12', { modelCategories: MODEL_CATEGORIES });

  expect(result).toMatchObject({ categoryId: 'travel', categorySource: 'model' });
});

it("does not apply the model's reply to income", () => {
  const result = categorizeDescription('ZORBLAX', {
    amount: '2000.00',
    modelCategories: MODEL_CATEGORIES,
  });

  expect(result.categoryId).toBe('other-income');
});

it("leaves a merchant uncategorised when the model's reply named no category", () => {
  const modelCategories = [{ merchant: 'Zorblax', categoryId: null }];

  const result = categorizeDescription('ZORBLAX', { modelCategories });

  expect(result).toMatchObject({ categoryId: 'uncategorized', categorySource: 'default' });
});

it.each([
  ['keyword', 'RYANAIR', {}],
  ['model reply', 'ZORBLAX', { modelCategories: MODEL_CATEGORIES }],
  ['rule', 'ZORBLAX', { rules: [buildMerchantRule('zorblax', { categoryId: 'travel' })] }],
])('ignores a %s whose category is deleted', (_, description, tables) => {
  const categories = removeRecord(BUILT_IN_CATEGORIES, 'travel');

  const result = categorizeDescription(description, { ...tables, categories });

  expect(result.categoryId).toBe('uncategorized');
});

it('applies an alias to the normalised name', () => {
  const result = categorizeDescription('SQ *ZORBLAX LTD', { merchantAliases: MERCHANT_ALIASES });

  expect(result.merchant).toBe('My Agent');
});

it.each(['zorblax', 'my agent'])('applies the rule "%s" to a renamed merchant', (pattern) => {
  const result = categorizeDescription('ZORBLAX', {
    merchantAliases: MERCHANT_ALIASES,
    rules: [buildMerchantRule(pattern)],
  });

  expect(result.ruleId).toBe(pattern);
});

it("keeps the model's reply after a rename", () => {
  const result = categorizeDescription('ZORBLAX', {
    merchantAliases: MERCHANT_ALIASES,
    modelCategories: MODEL_CATEGORIES,
  });

  expect(result.categoryId).toBe('travel');
});

it('takes the category from the description when the payee has none', () => {
  expect(categorizeDescription('Rent for March', { payee: 'Zorblax' }).categoryId).toBe('housing');
});

it("prefers the payee's keyword to a merchant in the description", () => {
  const result = categorizeDescription('Tesco car park', { payee: 'Zorblax Cafe' });

  expect(result.categoryId).toBe('eating-out');
});

it("does not read a brand in a friend's memo as a refund", () => {
  const result = categorizeDescription('Netflix', { payee: 'A Friend', amount: '5.00' });

  expect(result.categoryId).toBe('other-income');
});

describe('a transaction type column', () => {
  it.each([
    ['Pot transfer', 'Holiday', '-10.00', 'transfers'],
    ['Pot transfer', 'Car Loan', '-10.00', 'transfers'],
    ['Pot transfer', 'Tesco', '10.00', 'transfers'],
    ['Pot transfer', 'Wages', '10.00', 'transfers'],
    ['ATM', 'Tesco', '-10.00', 'cash'],
    ['Card payment', 'Next', '10.00', 'shopping'],
    ['BGC', 'Tesco', '10.00', 'other-income'],
  ])('"%s" puts "%s" of %s in %s', (typeLabel, description, amount, expectedCategoryId) => {
    expect(categorizeDescription(description, { typeLabel, amount }).categoryId).toBe(
      expectedCategoryId,
    );
  });

  it('does not change the merchant', () => {
    expect(categorizeDescription('Holiday', { typeLabel: 'Pot transfer' }).merchant).toBe(
      'Holiday',
    );
  });
});
