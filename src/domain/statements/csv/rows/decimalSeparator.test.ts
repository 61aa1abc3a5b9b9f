import { parseCsv } from '@test/support/parseCsv';

const HEADER = 'Date;Description;Amount';
const ROW = '16.03.2026;Alder;-1.150';

it('decides from an amount late in the file', async () => {
  const { amounts } = await parseCsv([HEADER, ...Array(600).fill(ROW), '17.03.2026;Birch;-6,40']);

  expect(amounts[0]).toBe('-1150.00');
});

it('decides from the balance column', async () => {
  expect((await parseCsv([`${HEADER};Balance`, `${ROW};20,75`])).amounts).toEqual(['-1150.00']);
});

it('does not warn when the locale reads whole amounts', async () => {
  expect(await parseCsv([HEADER, ROW], { languageTag: 'de-DE' })).toMatchObject({
    amounts: ['-1150.00'],
    warnings: [],
  });
});

it('warns when the locale reads three decimal places', async () => {
  expect(await parseCsv([HEADER, ROW])).toMatchObject({
    amounts: ['-1.15'],
    warnings: ['ambiguous-decimal-separator'],
  });
});
