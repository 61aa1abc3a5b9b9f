import { buildItem, buildNetWorthSnapshot, buildRate } from '@test/support/netWorthBuilders';
import { calculateNetWorth } from './calculateNetWorth';

function calculateForItems(...items) {
  return calculateNetWorth(buildNetWorthSnapshot({ items, fxRates: [buildRate()] }));
}

it('subtracts the amount owed from the assets', () => {
  const { assets, debts, total } = calculateForItems(
    buildItem({ values: { '2026-11-01': '300.00' } }),
    buildItem({ name: 'Loan', kind: 'debt', values: { '2026-11-01': '500.00' } }),
  );

  expect([assets, debts, total].map(String)).toEqual(['300', '500', '-200']);
});

it('selects the latest value by date, not by entry order', () => {
  const item = buildItem({ values: { '2026-11-01': '300.00', '2026-01-01': '100.00' } });

  expect(calculateForItems(item).total.toFixed()).toBe('300');
});

it('reports the currency of an item without a rate', () => {
  const item = buildItem({ currency: 'USD', values: { '2026-11-01': '300.00' } });

  expect(calculateForItems(item).missingCurrencies).toEqual(['USD']);
});

it('counts nothing for an item without values', () => {
  expect(calculateForItems(buildItem()).total.toFixed()).toBe('0');
});

it('equals the sum of the rounded item values', () => {
  const overrides = { currency: 'EUR', values: { '2026-11-01': '0.10' } };

  const { total } = calculateForItems(
    buildItem(overrides),
    buildItem({ ...overrides, name: 'Pot' }),
  );

  expect(total.toFixed()).toBe('0.18');
});
