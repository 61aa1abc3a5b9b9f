import { buildTransaction, TODAY } from '@test/support/builders';
import { buildHousehold, buildPeriod } from '@test/support/cashFlowBuilders';
import { calculateHomeOverview } from './homeOverview';

function calculateOverview(rows, { start = '2026-01-01', end = '2026-11-30', month } = {}) {
  return calculateHomeOverview(
    buildHousehold(rows, { statements: [buildPeriod(start, end)] }),
    TODAY,
    month,
  );
}

const buildGroceries = () => [
  buildTransaction({ date: '2026-10-10', amount: '-100.00' }),
  buildTransaction({ date: '2026-10-25', amount: '-100.00' }),
  buildTransaction({ date: '2026-11-03', amount: '-150.00' }),
];

it('opens on the latest month with a row outside a loan account', () => {
  expect(
    calculateOverview([
      buildTransaction({ date: '2026-10-10' }),
      buildTransaction({ accountId: 'loan' }),
    ]).month,
  ).toBe('2026-10');
});

it('falls back to the latest month for a malformed month', () => {
  expect(calculateOverview(buildGroceries(), { month: 'soon' }).month).toBe('2026-11');
});

it('has no safe to spend for an earlier month', () => {
  expect(calculateOverview(buildGroceries(), { month: '2026-10' }).safeToSpend).toBeNull();
});

it('compares a complete month with the whole previous month', () => {
  expect(calculateOverview(buildGroceries()).categories[0].change.toFixed()).toBe('-0.25');
});

it('compares an incomplete month with the same days of the previous month', () => {
  expect(
    calculateOverview(buildGroceries(), { end: '2026-11-14' }).categories[0].change.toFixed(),
  ).toBe('0.5');
});

it('compares nothing over fewer than 5 days', () => {
  expect(calculateOverview(buildGroceries(), { end: '2026-11-04' }).comparison).toBeNull();
});

it('compares nothing when the previous month is incomplete', () => {
  expect(calculateOverview(buildGroceries(), { start: '2026-10-10' }).comparison).toBeNull();
});

it.each([
  ['2026-06', '2026-06'],
  ['2026-05', '2025-12'],
])('starts the trend for %s in %s', (month, expected) => {
  const { trend } = calculateOverview(
    [buildTransaction({ date: `${month}-10` }), buildTransaction()],
    { month },
  );

  expect(trend[0].month).toBe(expected);
});

it('adds up the categories after the fifth as one row', () => {
  const categoryIds = ['cash', 'fees', 'bills', 'travel', 'gifts', 'health', 'housing'];
  const rows = categoryIds.map((categoryId, index) =>
    buildTransaction({ categoryId, amount: `-${index + 1}.00` }),
  );

  const { topCategories, otherSpend } = calculateOverview(rows);

  expect([topCategories.length, otherSpend.spend.toFixed()]).toEqual([5, '3']);
});

it('gives a refunded category no share of the donut', () => {
  const { categories } = calculateOverview([
    buildTransaction(),
    buildTransaction({ categoryId: 'shopping', amount: '4.00' }),
  ]);

  expect(categories.map(({ share }) => share.toFixed())).toEqual(['1', '0']);
});
