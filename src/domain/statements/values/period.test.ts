import { findPeriod } from './period';

const TODAY = '2026-12-02';

it.each([
  'Period 01/11/2026 to 30/11/2026',
  '11/01/26 - 11/30/26',
  'Zeitraum: 01.11.2026 bis 30.11.2026',
  'Period 2026-11-01–2026-11-30',
  'Statement 1 Nov 2026 - 30 Nov 2026',
  'November 1, 2026 through November 30, 2026',
  '1 November to 30 November 2026',
  '1 – 30 Nov 2026',
  'du 1er novembre 2026 au 30 novembre 2026',
])('reads %s', (text) => {
  expect(findPeriod(text, 'day-first', TODAY)).toEqual({ start: '2026-11-01', end: '2026-11-30' });
});

it('starts in the previous year when the period crosses New Year', () => {
  expect(findPeriod('16 Dec to 15 Jan 2026', 'day-first', TODAY)).toEqual({
    start: '2025-12-16',
    end: '2026-01-15',
  });
});

it.each(['Issued 30/11/2026', 'Sort code 20-01-02', '30/11/2026 - 01/11/2026'])(
  'finds no period in "%s"',
  (text) => {
    expect(findPeriod(text, 'day-first', TODAY)).toBeNull();
  },
);
