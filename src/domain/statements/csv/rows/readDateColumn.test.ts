import { parseCsv } from '@test/support/parseCsv';

function parseDates(dateTexts, { preamble = [], ...options } = {}) {
  return parseCsv(
    [...preamble, 'Date,Description,Amount', ...dateTexts.map((text) => `${text},Alder,-4.50`)],
    options,
  );
}

it('decides the order from a date late in the file', async () => {
  const { dates } = await parseDates([...Array(500).fill('03/04/2026'), '03/14/2026']);

  expect(dates[0]).toBe('2026-03-04');
});

it('warns when only the locale decides the order', async () => {
  expect(await parseDates(['03/04/2026'], { languageTag: 'en-US' })).toMatchObject({
    dates: ['2026-03-04'],
    warnings: ['ambiguous-date-order'],
  });
});

it("applies the user's order with no warning", async () => {
  expect(
    await parseDates(['03/04/2026'], { overrides: { dateOrder: 'month-first' } }),
  ).toMatchObject({ dates: ['2026-03-04'], warnings: [] });
});

it('takes missing years from the printed period', async () => {
  const statement = await parseDates(['28 Dec', '3 Jan'], {
    preamble: ['Period,16/12/2023 to 15/01/2024'],
  });

  expect(statement).toMatchObject({ dates: ['2023-12-28', '2024-01-03'], warnings: [] });
});

it('warns when nothing states the year', async () => {
  expect(await parseDates(['28 Nov'])).toMatchObject({
    dates: ['2026-11-28'],
    warnings: ['unverified'],
  });
});

it('recognizes a leading two-digit year', async () => {
  const { dates } = await parseDates(['26-01-05', '26-01-19', '26-02-02']);

  expect(dates).toEqual(['2026-01-05', '2026-01-19', '2026-02-02']);
});

it.each(['46097', '16032026', '160326'])('reads the number %s in a date column', async (text) => {
  expect((await parseDates([text])).dates).toEqual(['2026-03-16']);
});

it.each([
  ['different merchants', ['Alder', 'Birch', 'Cedar'], []],
  ['one payment', ['March rent', 'April rent', 'May rent'], ['ambiguous-date-order']],
])('judges evenly spaced dates by their descriptions: %s', async (_, descriptions, expected) => {
  const { warnings } = await parseCsv([
    'Date,Description,Amount',
    ...descriptions.map((description, index) => `0${3 + index}/04/2026,${description},-4.50`),
  ]);

  expect(warnings).toEqual(expected);
});
