import { TODAY } from '@test/support/builders';
import { buildItem, buildNetWorthSnapshot, buildRate } from '@test/support/netWorthBuilders';
import { calculateNetWorthHistory } from './calculateNetWorthHistory';

function listPoints(...items) {
  const snapshot = buildNetWorthSnapshot({ items, fxRates: [buildRate()] });
  return calculateNetWorthHistory(snapshot, TODAY).map(({ date, total }) => [
    date,
    total.toFixed(),
  ]);
}

it('carries each value forward to the following month ends', () => {
  const points = listPoints(
    buildItem({ values: { '2026-09-10': '100.00', '2026-11-05': '150.00' } }),
    buildItem({ name: 'Loan', kind: 'debt', values: { '2026-10-31': '30.00' } }),
  );

  expect(points).toEqual([
    ['2026-09-30', '100'],
    ['2026-10-31', '70'],
    ['2026-11-30', '120'],
    [TODAY, '120'],
  ]);
});

it('uses the last of two values in one month', () => {
  const item = buildItem({ values: { '2026-12-01': '1.00', '2026-12-02': '2.00' } });

  expect(listPoints(item)).toEqual([[TODAY, '2']]);
});

it('converts a past value at the current rate', () => {
  const item = buildItem({ currency: 'EUR', values: { '2026-01-15': '100.00' } });

  expect(listPoints(item)[0]).toEqual(['2026-01-31', '85']);
});

it('is empty when no value has a rate', () => {
  expect(listPoints(buildItem({ currency: 'USD', values: { '2026-01-15': '1.00' } }))).toEqual([]);
});
