import { buildItem, buildNetWorthSnapshot } from '@test/support/netWorthBuilders';
import { calculateNetWorthChange } from './calculateNetWorthChange';

function calculateNovemberChange(...items) {
  const range = { start: '2026-11-01', end: '2026-11-30' };
  return calculateNetWorthChange(buildNetWorthSnapshot({ items }), range);
}

it('counts the values on the first and last day of the range', () => {
  const change = calculateNovemberChange(
    buildItem({ values: { '2026-10-31': '100.00', '2026-11-01': '110.00' } }),
    buildItem({ name: 'Pot', values: { '2026-08-01': '5.00', '2026-11-30': '6.00' } }),
  );

  expect(change.amount.toFixed()).toBe('11');
});

it('ignores a value after the range', () => {
  const item = buildItem({ values: { '2026-10-01': '100.00', '2026-12-01': '900.00' } });

  expect(calculateNovemberChange(item).amount.toFixed()).toBe('0');
});

it('does not count a newly added item as growth', () => {
  const change = calculateNovemberChange(
    buildItem({ values: { '2026-10-01': '100.00', '2026-11-20': '150.00' } }),
    buildItem({ name: 'House', kind: 'property', values: { '2026-11-10': '200000.00' } }),
  );

  expect(change.amount.toFixed()).toBe('50');
});

it('compares a newly added item with its first value', () => {
  const item = buildItem({ values: { '2026-11-10': '100.00', '2026-11-20': '130.00' } });

  expect(calculateNovemberChange(item).amount.toFixed()).toBe('30');
});

it('counts a repaid debt as growth', () => {
  const item = buildItem({
    kind: 'debt',
    values: { '2026-10-01': '500.00', '2026-11-20': '400.00' },
  });

  expect(calculateNovemberChange(item).amount.toFixed()).toBe('100');
});

it('has no ratio for a negative baseline', () => {
  const item = buildItem({ kind: 'debt', values: { '2026-10-01': '500.00' } });

  expect(calculateNovemberChange(item).ratio).toBeNull();
});

it('returns null when no item has an earlier value', () => {
  expect(calculateNovemberChange(buildItem({ values: { '2026-11-10': '100.00' } }))).toBeNull();
});
