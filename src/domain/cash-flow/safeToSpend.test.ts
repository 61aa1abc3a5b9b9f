import { recomputePatterns } from '@/domain/patterns/recomputePatterns';
import { buildTransaction, TODAY } from '@test/support/builders';
import { buildHousehold, buildPay, buildPeriod } from '@test/support/cashFlowBuilders';
import { calculateSafeToSpend } from './safeToSpend';

const STATEMENT = buildPeriod('2026-08-01', '2026-11-30');

/** Adds a salary of 3,000 whose cycle runs from 25 November to 24 December. */
async function calculateWithSalary(rows, { today = TODAY, ...tables } = {}) {
  const snapshot = buildHousehold([...buildPay('09-25 10-23 11-25'), ...rows], {
    statements: [STATEMENT],
    ...tables,
  });
  return calculateSafeToSpend(await recomputePatterns(snapshot), today);
}

function buildCharges(monthDays, overrides = {}) {
  return monthDays.split(' ').map((monthDay) =>
    buildTransaction({
      date: `2026-${monthDay}`,
      merchant: 'Netflix',
      categoryId: 'entertainment',
      ...overrides,
    }),
  );
}

it('is null without transactions', () => {
  expect(calculateSafeToSpend(buildHousehold([]), TODAY)).toBeNull();
});

it('subtracts what was spent on payday but not the day before', async () => {
  const { amount } = await calculateWithSalary([
    buildTransaction({ date: '2026-11-24' }),
    buildTransaction({ date: '2026-11-25' }),
  ]);

  expect(amount.toFixed(2)).toBe('2990.00');
});

it('subtracts the buffer, and can be negative', async () => {
  const { amount } = await calculateWithSalary([], { settings: { bufferAmount: '3100.00' } });

  expect(amount.toFixed(2)).toBe('-100.00');
});

it('spreads the amount over the days from the latest imported date to payday', async () => {
  expect((await calculateWithSalary([])).dailyAmount.toFixed(2)).toBe('120.00');
});

it('expects each occurrence of a weekly subscription', async () => {
  const { upcomingCharges } = await calculateWithSalary(buildCharges('11-13 11-20 11-27'));

  expect(upcomingCharges.map(({ date }) => date)).toEqual([
    '2026-12-04',
    '2026-12-11',
    '2026-12-18',
  ]);
});

it('does not expect a charge that is already imported', async () => {
  expect((await calculateWithSalary(buildCharges('09-27 10-27 11-27'))).upcomingCharges).toEqual(
    [],
  );
});

it('names the currency of an expected charge that has no rate', async () => {
  const charges = buildCharges('09-10 10-10 11-10', { accountId: 'euro', currency: 'EUR' });

  expect((await calculateWithSalary(charges)).missingCurrencies).toEqual(['EUR']);
});

describe('with a card whose statements end earlier', () => {
  const statements = [STATEMENT, buildPeriod('2026-08-01', '2026-11-10', { accountId: 'card' })];

  it('names the card', async () => {
    const { laggingAccounts } = await calculateWithSalary([], { statements });

    expect(laggingAccounts).toMatchObject([{ name: 'Amex Card', endDate: '2026-11-10' }]);
  });

  it('expects a charge that was due before the latest imported date', async () => {
    const charges = buildCharges('08-27 09-27 10-27', { accountId: 'card' });

    const { upcomingCharges } = await calculateWithSalary(charges, { statements });

    expect(upcomingCharges.map(({ date }) => date)).toEqual(['2026-11-27']);
  });
});

it.each([
  ['2026-12-24', false],
  ['2026-12-25', true],
])('on %s is out of date: %s', async (today, expected) => {
  expect((await calculateWithSalary([], { today })).isOutOfDate).toBe(expected);
});

it('is as of today when a printed period ends in the future', async () => {
  const statements = [buildPeriod('2026-08-01', '2026-12-31')];

  expect((await calculateWithSalary([], { statements })).asOfDate).toBe(TODAY);
});

it.each([
  ['2026-11-25', false],
  ['2026-11-24', true],
])('with a card imported to %s needs a newer statement: %s', async (cardEnd, expected) => {
  const statements = [STATEMENT, buildPeriod('2026-11-01', cardEnd, { accountId: 'card' })];

  expect((await calculateWithSalary([], { statements })).needsNewerStatement).toBe(expected);
});
