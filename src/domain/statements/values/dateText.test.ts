import { parseDateText, resolveDate } from './dateText';

const TODAY = '2026-12-02';

it.each([
  '05/03/2026',
  '5.3.26',
  '2026-03-05',
  '2026. 03. 05.',
  '20260305',
  '20260305120000[0:GMT]',
  '2026-03-05T23:59:59.000-08:00',
  '05/03/2026 9:30 PM',
  '09:30, 05/03/2026',
  '05MAR26',
  '5th March 2026',
  'Thursday, March 5, 2026',
  'Thu Mar 05 00:00:00 GMT 2026',
  '5. März 2026',
  '5 de marzo de 2026',
  '2026-Mar-05',
  '2026年3月5日',
])('reads %s', (text) => {
  expect(resolveDate(parseDateText(text), 'day-first', TODAY)).toBe('2026-03-05');
});

it.each(['', 'Pending', '13/13/2026', '31/04/2026', 'March 2026', '5 Market Street', '1,234.50'])(
  'rejects "%s"',
  (text) => {
    expect(parseDateText(text)).toBeNull();
  },
);

it('applies the month-first order to an all-numeric date', () => {
  expect(resolveDate(parseDateText('05/03/2026'), 'month-first', TODAY)).toBe('2026-05-03');
});

it('does not apply the month-first order to a year-first date', () => {
  expect(resolveDate(parseDateText('2026/03/05'), 'month-first', TODAY)).toBe('2026-03-05');
});

it.each(['29/02/2026', '01/01/1900', '01/01/2999', '01/01/0001'])('does not resolve %s', (text) => {
  const date = parseDateText(text);

  expect(date && resolveDate(date, 'day-first', TODAY)).toBeNull();
});

it('reads a two-digit year far in the future as the previous century', () => {
  expect(resolveDate(parseDateText('05/03/99'), 'day-first', TODAY)).toBe('1999-03-05');
});

it.each([
  ['28 Dec', '2026-12-28'],
  ['3 Jan', '2027-01-03'],
])('takes the year of %s from a period that crosses New Year', (text, expected) => {
  expect(resolveDate(parseDateText(text), 'day-first', '2027-01-15')).toBe(expected);
});
