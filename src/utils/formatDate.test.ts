import { formatDateRange } from './formatDate';

it.each([
  ['2026-11-30', '2026-11-30', '30 Nov 2026'],
  ['2026-11-01', '2026-11-30', '1 – 30 Nov 2026'],
  ['2026-09-01', '2026-11-30', '1 Sep – 30 Nov 2026'],
  ['2025-12-15', '2026-01-14', '15 Dec 2025 – 14 Jan 2026'],
])('formats the range from %s to %s as %s', (start, end, expected) => {
  expect(formatDateRange({ start, end })).toBe(expected);
});
