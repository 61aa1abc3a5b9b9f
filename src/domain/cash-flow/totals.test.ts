import { buildTransaction } from '@test/support/builders';
import {
  buildHousehold,
  buildInflow,
  buildPeriod,
  EURO_RATE,
} from '@test/support/cashFlowBuilders';
import {
  calculateAverageMonthlySpend,
  calculateMonthlyTotals,
  calculateRangeTotals,
  calculateSavingsRate,
  listTopMerchants,
} from './totals';

function calculateNovember(transactions, tables) {
  return calculateMonthlyTotals(buildHousehold(transactions, tables), '2026-11');
}

describe('calculateMonthlyTotals', () => {
  it('subtracts a refund from its category in the month it arrives', () => {
    const totals = calculateNovember([
      buildTransaction({ date: '2026-10-30', amount: '-80.00' }),
      buildTransaction({ amount: '80.00' }),
      buildTransaction({ amount: '-30.00' }),
    ]);

    expect(totals.spendByCategory.get('groceries').toFixed(2)).toBe('-50.00');
  });

  it.each([
    ['an inflow in Uncategorised', { amount: '9.00', categoryId: 'uncategorized' }],
    ['an inflow in Debt repayments', { amount: '9.00', categoryId: 'debt-repayments' }],
    ['an excluded outflow', { excluded: true }],
    ['an excluded inflow', { amount: '9.00', categoryId: 'salary', excluded: true }],
    ['a transfer', { categoryId: 'transfers' }],
    ['a row of a loan account', { accountId: 'loan', categoryId: 'fees' }],
  ])('counts %s nowhere', (_name, overrides) => {
    const { spend, income } = calculateNovember([buildTransaction(overrides)]);

    expect([spend.toFixed(), income.toFixed()]).toEqual(['0', '0']);
  });

  it('counts a debt repayment as spend', () => {
    expect(
      calculateNovember([buildTransaction({ categoryId: 'debt-repayments' })]).spend.toFixed(2),
    ).toBe('10.00');
  });

  it('converts to the home currency', () => {
    const totals = calculateNovember([buildInflow({ accountId: 'euro', currency: 'EUR' })], {
      fxRates: [EURO_RATE],
    });

    expect(totals.income.toFixed(2)).toBe('170.00');
  });

  it('leaves out and names a currency with no rate', () => {
    const totals = calculateNovember([
      buildTransaction(),
      buildTransaction({ accountId: 'euro', currency: 'EUR' }),
    ]);

    expect([totals.spend.toFixed(2), totals.missingCurrencies]).toEqual(['10.00', ['EUR']]);
  });

  it('rounds converted categories so that they add up as displayed', () => {
    const rows = ['groceries', 'travel'].map((categoryId) =>
      buildTransaction({ accountId: 'euro', currency: 'EUR', amount: '-0.10', categoryId }),
    );

    expect(calculateNovember(rows, { fxRates: [EURO_RATE] }).spend.toFixed()).toBe('0.18');
  });
});

it('includes both ends of a range', () => {
  const dates = ['2026-09-24', '2026-09-25', '2026-10-10', '2026-11-24', '2026-11-25'];
  const snapshot = buildHousehold(dates.map((date) => buildTransaction({ date })));

  expect(
    calculateRangeTotals(snapshot, { start: '2026-09-25', end: '2026-11-24' }).spend.toFixed(2),
  ).toBe('30.00');
});

it('has no savings rate without income', () => {
  expect(calculateSavingsRate(calculateNovember([buildTransaction()]))).toBeNull();
});

describe('calculateAverageMonthlySpend', () => {
  const buildRows = () => [
    buildTransaction({ date: '2026-10-20', amount: '-300.00' }),
    buildTransaction({ date: '2026-11-05', amount: '-100.00' }),
  ];

  it('leaves out an incomplete month', () => {
    const snapshot = buildHousehold(buildRows(), {
      statements: [buildPeriod('2026-10-01', '2026-11-10')],
    });

    expect(calculateAverageMonthlySpend(snapshot).amount.toFixed(2)).toBe('300.00');
  });

  it('uses incomplete months when none is complete', () => {
    const snapshot = buildHousehold(buildRows(), {
      statements: [buildPeriod('2026-10-15', '2026-11-10')],
    });

    expect(calculateAverageMonthlySpend(snapshot).amount.toFixed(2)).toBe('200.00');
  });
});

it('ranks merchants by spend net of refunds', () => {
  const rows = [
    buildTransaction({ merchant: 'Argos', amount: '-90.00' }),
    buildTransaction({ merchant: 'Argos', amount: '85.00' }),
    buildTransaction({ merchant: '__proto__' }),
  ];

  const merchants = listTopMerchants(buildHousehold(rows), rows);

  expect(merchants.map(({ merchant, spend, count }) => [merchant, spend.toFixed(), count])).toEqual(
    [
      ['__proto__', '10', 1],
      ['Argos', '5', 1],
    ],
  );
});
