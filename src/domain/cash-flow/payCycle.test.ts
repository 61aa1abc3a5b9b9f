import { buildHousehold, buildPay } from '@test/support/cashFlowBuilders';
import { getPayCycle } from './payCycle';

function getRange({ lastDate, nextExpected = '2026-12-25', paydayDay = null }, asOfDate) {
  const salary = lastDate ? { lastDate, nextExpected } : null;
  const { start, end } = getPayCycle(
    buildHousehold([], { salary, settings: { paydayDay } }),
    asOfDate,
  ).range;
  return [start, end];
}

it('runs from the latest salary to the day before the next one', () => {
  expect(getRange({ lastDate: '2026-11-25' }, '2026-11-30')).toEqual(['2026-11-25', '2026-12-24']);
});

it('is the calendar month with no salary and no payday', () => {
  expect(getRange({}, '2026-11-30')).toEqual(['2026-11-01', '2026-11-30']);
});

it('runs between set paydays with no salary', () => {
  expect(getRange({ paydayDay: 15 }, '2026-11-14')).toEqual(['2026-10-15', '2026-11-14']);
});

it("reads day 31 as the month's last day", () => {
  expect(getRange({ paydayDay: 31 }, '2026-02-28')).toEqual(['2026-02-28', '2026-03-30']);
});

it('lets a set payday override the expected date', () => {
  expect(getRange({ lastDate: '2026-11-25', paydayDay: 20 }, '2026-11-30')).toEqual([
    '2026-11-25',
    '2026-12-19',
  ]);
});

it("starts a set payday's cycle with a salary 5 days early", () => {
  expect(getRange({ lastDate: '2026-11-23', paydayDay: 28 }, '2026-11-24')).toEqual([
    '2026-11-23',
    '2026-12-27',
  ]);
});

it('does not start it with a salary 6 days early', () => {
  expect(getRange({ lastDate: '2026-11-22', paydayDay: 28 }, '2026-11-24')).toEqual([
    '2026-11-22',
    '2026-11-27',
  ]);
});

it('extends the cycle while the salary is a few days late', () => {
  expect(getRange({ lastDate: '2026-11-25' }, '2026-12-27')).toEqual(['2026-11-25', '2026-12-27']);
});

it('returns to the calendar month when the salary has stopped', () => {
  expect(getRange({ lastDate: '2026-11-25' }, '2027-02-10')).toEqual(['2027-02-01', '2027-02-28']);
});

it("starts a set payday's cycle with an early salary that is the only one imported", () => {
  const snapshot = buildHousehold(buildPay('10-23', { categoryId: 'salary' }), {
    settings: { paydayDay: 25 },
  });

  expect(getPayCycle(snapshot, '2026-10-31').range).toEqual({
    start: '2026-10-23',
    end: '2026-11-24',
  });
});
