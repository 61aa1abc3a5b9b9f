import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { buildItem, buildNetWorthSnapshot, buildRate } from '@test/support/netWorthBuilders';
import { getDisplayedRate, isRateStale, listForeignCurrencies, upsertRate } from './exchangeRates';
import { getHomeRates } from './homeRates';

it('lists each foreign currency of the items and transactions once', () => {
  const snapshot = buildNetWorthSnapshot({
    items: [buildItem({ currency: 'USD' }), buildItem({ name: 'House' })],
    transactions: [buildTransaction({ currency: 'USD' }), buildTransaction({ currency: 'CHF' })],
    fxRates: [buildRate()],
  });

  expect(listForeignCurrencies(snapshot).map(({ currency }) => currency)).toEqual(['CHF', 'USD']);
});

it('replaces the inverse of a saved rate', () => {
  const inverseRate = buildRate({ currency: 'GBP', baseCurrency: 'EUR', perHome: '1.20' });

  expect(upsertRate([buildRate()], inverseRate)).toEqual([inverseRate]);
});

it("keeps a currency's rate to another base", () => {
  expect(upsertRate([buildRate()], buildRate({ baseCurrency: 'USD' }))).toHaveLength(2);
});

it.each([
  ['2026-11-01', false],
  ['2026-10-31', true],
])('treats a rate from %s as stale on 2 December: %s', (asOf, expected) => {
  expect(isRateStale({ asOf }, '2026-12-02')).toBe(expected);
});

it('displays every digit of an entered rate', () => {
  const snapshot = buildSnapshot({ fxRates: [buildRate({ perHome: '0.851234567' })] });

  expect(getDisplayedRate(getHomeRates(snapshot).get('EUR'))).toBe('0.851234567');
});

it('displays six significant digits of a derived rate', () => {
  const snapshot = buildSnapshot({ settings: { homeCurrency: 'EUR' }, fxRates: [buildRate()] });

  expect(getDisplayedRate(getHomeRates(snapshot).get('GBP'))).toBe('1.17647');
});
