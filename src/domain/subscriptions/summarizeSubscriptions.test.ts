import { buildCharges, buildDetectedSnapshot } from '@test/support/subscriptionBuilders';
import { summarizeSubscriptions } from './summarizeSubscriptions';

function summarizeCharges(charges, tables) {
  return summarizeSubscriptions(buildDetectedSnapshot(charges, tables));
}

function buildEuroCharges() {
  return buildCharges({ accountId: 'euro', currency: 'EUR', amount: '-10.00' });
}

it('adds up a year of each cadence', () => {
  const { yearlyTotal } = summarizeCharges([
    ...buildCharges({ amount: '-10.00' }),
    ...buildCharges({ merchant: 'Lottery', start: '2026-11-06', intervalDays: 7, amount: '-2.00' }),
    ...buildCharges({
      merchant: 'Dropbox',
      start: '2023-06-01',
      intervalDays: 365,
      amount: '-76.00',
    }),
  ]);

  expect(yearlyTotal.toFixed(2)).toBe('300.00');
});

it('totals bills separately', () => {
  const summary = summarizeCharges([
    ...buildCharges(),
    ...buildCharges({ merchant: 'Rent', categoryId: 'housing', amount: '-900.00' }),
  ]);

  expect([summary.monthlyTotal.toFixed(2), summary.monthlyBillTotal.toFixed(2)]).toEqual([
    '9.99',
    '900.00',
  ]);
});

it('leaves a cancelled subscription out of the total', () => {
  expect(summarizeCharges(buildCharges({ start: '2026-01-03' })).monthlyTotal.isZero()).toBe(true);
});

it('converts to the home currency', () => {
  const fxRates = [{ currency: 'EUR', baseCurrency: 'GBP', perHome: '0.85', asOf: '2026-11-01' }];

  expect(summarizeCharges(buildEuroCharges(), { fxRates }).monthlyTotal.toFixed(2)).toBe('8.50');
});

it('names a currency that has no rate', () => {
  expect(summarizeCharges(buildEuroCharges()).missingCurrencies).toEqual(['EUR']);
});

it('asks about Entertainment and Software only, the most expensive first', () => {
  const { unanswered } = summarizeCharges([
    ...buildCharges(),
    ...buildCharges({ merchant: 'Zoom', categoryId: 'software', amount: '-14.00' }),
    ...buildCharges({ merchant: 'PureGym', categoryId: 'health', amount: '-29.99' }),
  ]);

  expect(unanswered.map(({ merchant }) => merchant)).toEqual(['Zoom', 'Netflix']);
});
