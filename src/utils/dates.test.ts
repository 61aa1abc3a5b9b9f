import {
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getMonthRange,
  listMonthsBetween,
  sortByDate,
} from './dates';

it('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2026-03-28', '2026-03-30')).toBe(2);
});

it('adds days across a year boundary', () => {
  expect(addDaysToDate('2026-12-30', 3)).toBe('2027-01-02');
});

it('clamps an added month to its last day', () => {
  expect(addMonthsToDate('2026-01-31', 1)).toBe('2026-02-28');
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthRange('2028-02')).toEqual({ start: '2028-02-01', end: '2028-02-29' });
});

it('lists months with both ends included', () => {
  expect(listMonthsBetween('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});

it('sorts by date, and keeps the order of the items of one day', () => {
  const items = [
    { date: '2026-03-02', name: 'second' },
    { date: '2026-03-01', name: 'first' },
    { date: '2026-03-02', name: 'third' },
  ];

  expect(sortByDate(items).map(({ name }) => name)).toEqual(['first', 'second', 'third']);
});
