import { TODAY } from '@test/support/builders';
import { buildItem, buildNetWorthSnapshot } from '@test/support/netWorthBuilders';
import { calculateNetWorthTrend } from './calculateNetWorthTrend';

function calculateTrend(monthCount) {
  const values = { '2026-08-15': '100.00', '2026-09-20': '140.00', '2026-12-01': '200.00' };
  const snapshot = buildNetWorthSnapshot({ items: [buildItem({ values })] });
  return calculateNetWorthTrend(snapshot, TODAY, monthCount);
}

it('has a point at the opening date, at each month end and today', () => {
  const dates = calculateTrend(3).points.map(({ date }) => date);

  expect(dates).toEqual(['2026-09-02', '2026-09-30', '2026-10-31', '2026-11-30', TODAY]);
});

it('changes by the difference between the ends of the line', () => {
  const { points, change } = calculateTrend(3);

  expect([points[0].total, change.amount, points.at(-1).total].map(String)).toEqual([
    '100',
    '100',
    '200',
  ]);
});

it('does not cover a range that starts before the first value', () => {
  expect(calculateTrend(12).coversRange).toBe(false);
});

it('measures the whole history from the first value', () => {
  expect(calculateTrend(null).change.sinceDate).toBe('2026-08-15');
});
