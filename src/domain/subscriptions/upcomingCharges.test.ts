import { buildCharges, buildDetectedSnapshot } from '@test/support/subscriptionBuilders';
import { listUpcomingCharges } from './upcomingCharges';

function listDates(charges, start, end) {
  const { subscriptions } = buildDetectedSnapshot(charges);
  return listUpcomingCharges(subscriptions, { start, end }).map(({ date }) => date);
}

it('lists every occurrence of a weekly subscription', () => {
  const charges = buildCharges({ start: '2026-11-06', intervalDays: 7 });

  expect(listDates(charges, '2026-12-01', '2026-12-18')).toEqual([
    '2026-12-04',
    '2026-12-11',
    '2026-12-18',
  ]);
});

it('leaves out an occurrence that was imported', () => {
  expect(listDates(buildCharges(), '2026-11-01', '2026-11-30')).toEqual([]);
});

it('keeps an overdue occurrence in the range', () => {
  expect(listDates(buildCharges({ count: 3 }), '2026-11-01', '2026-11-30')).toEqual(['2026-11-03']);
});

it('leaves out a cancelled subscription', () => {
  expect(listDates(buildCharges({ start: '2026-01-03' }), '2026-12-01', '2026-12-31')).toEqual([]);
});

it('returns to the 31st after a shorter month', () => {
  const charges = buildCharges({ start: '2026-10-31' });

  expect(listDates(charges, '2027-02-01', '2027-03-31')).toEqual(['2027-02-28', '2027-03-31']);
});
