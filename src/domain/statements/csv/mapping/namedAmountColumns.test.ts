import { parseCsv } from '@test/support/parseCsv';

it('pairs a credit column with a debit column whose header is unknown', async () => {
  const { amounts } = await parseCsv([
    'Date,Description,Credit,Disbursed',
    '16/03/2026,Alder,0.00,4.50',
    '17/03/2026,Birch,9.00,0.00',
  ]);

  expect(amounts).toEqual(['-4.50', '9.00']);
});

it('prefers the amount column whose currency is the same on every row', async () => {
  const statement = await parseCsv([
    'Date,Description,Purchase amount,Purchase currency,Settled amount,Settled currency',
    '16/03/2026,Alder,-5.20,EUR,-4.50,GBP',
    '17/03/2026,Birch,-9.00,GBP,-9.00,GBP',
  ]);

  expect(statement).toMatchObject({ amounts: ['-4.50', '-9.00'], currency: 'GBP' });
});

it('does not choose an amount column that is mostly zero', async () => {
  const { amounts } = await parseCsv([
    'Date,Description,Overseas amount,Settled amount',
    '16/03/2026,Alder,0,-4.50',
  ]);

  expect(amounts).toEqual(['-4.50']);
});

it.each([
  ['differ', '-5.20', ['unverified']],
  ['agree', '-4.50', []],
])('judges two equally named amount columns that %s', async (_, purchaseAmount, warnings) => {
  const statement = await parseCsv([
    'Date,Description,Purchase amount,Settled amount',
    `16/03/2026,Alder,${purchaseAmount},-4.50`,
  ]);

  expect(statement.warnings).toEqual(warnings);
});
