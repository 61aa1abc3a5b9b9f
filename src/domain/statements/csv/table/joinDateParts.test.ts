import { parseCsv } from '@test/support/parseCsv';

it.each([
  ['Day,Month,Year', '5,3,2024'],
  ['MONTH,DAY,YEAR', '03,05,2024'],
  ['Jahr,Monat,Tag', '2024,März,5'],
  ['Year,Date', '2024,05 Mar'],
  ['Year,Date', '2024,05.03.'],
  ['Date,Day,Month,Year', '2024-03-05,Tuesday,March,2023'],
])('reads the date from the columns %s with the cells %s', async (headers, cells) => {
  const { dates } = await parseCsv([`${headers},Description,Amount`, `${cells},Alder,-4.50`]);

  expect(dates).toEqual(['2024-03-05']);
});

it('finds the day, month and year columns under a title', async () => {
  const { dates } = await parseCsv([
    'Household account',
    'Day,Month,Year,Description,Amount',
    '5,3,2024,Alder,-4.50',
  ]);

  expect(dates).toEqual(['2024-03-05']);
});

it('does not guess the order of a numeric day and month that have no year', async () => {
  const parsing = parseCsv(['Month,Day,Description,Amount', '3,5,Alder,-4.50']);

  await expect(parsing).rejects.toMatchObject({ code: 'columns-not-found' });
});
