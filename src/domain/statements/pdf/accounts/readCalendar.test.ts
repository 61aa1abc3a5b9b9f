import { buildPdfText, listRowValues, parsePages, parsePdfText } from '@test/support/pdfText';

function parseDates(preamble, dateTexts, options) {
  const rows = dateTexts.map((text) => `${text.padEnd(13)}CAFE              -64.50`);
  const pageText = [preamble, '', 'Date         Description       Amount', ...rows].join('\n');
  return parsePdfText(buildPdfText(pageText), options);
}

async function readDates(preamble, dateTexts, options) {
  return listRowValues(await parseDates(preamble, dateTexts, options), 'date');
}

describe('a missing year', () => {
  it.each([
    ['a period across New Year', '15 Dec 2023 to 14 Jan 2024'],
    ['the statement date', 'Statement date 14 Jan 2024'],
    ['the statement month', 'January 2024'],
    [
      'the period that holds the rows',
      'Offer 1 Jun 2021 to 30 Jun 2021\n15 Dec 2023 to 14 Jan 2024',
    ],
    [
      'the statement date and not an old date',
      'Customer since 10 Jan 2015\nStatement date 14 Jan 2024',
    ],
  ])('comes from %s', async (_source, preamble) => {
    expect(await readDates(preamble, ['30 Dec', '02 Jan'])).toEqual(['2023-12-30', '2024-01-02']);
  });

  it('is inside a period of twelve months', async () => {
    expect(await readDates('1 Jan 2024 to 31 Dec 2024', ['05 Jan', '30 Dec'])).toEqual([
      '2024-01-05',
      '2024-12-30',
    ]);
  });

  it('is unverified when the file prints none', async () => {
    const { warnings } = await parseDates('Opening balance 100.00\nClosing balance 35.50', [
      '15 Mar',
    ]);

    expect(warnings).toEqual(['unverified']);
  });
});

describe('the order of day and month', () => {
  it('follows a row that fits one order', async () => {
    expect(await readDates('', ['03/04/2026', '03/25/2026'])).toEqual(['2026-03-04', '2026-03-25']);
  });

  it('follows the period', async () => {
    expect(await readDates('1 March 2026 to 10 March 2026', ['03/04/2026'])).toEqual([
      '2026-03-04',
    ]);
  });

  it('follows a printed format', async () => {
    expect(await readDates('Shown as MM/DD/YYYY', ['03/04/2026'])).toEqual(['2026-03-04']);
  });

  it('follows the locale with a warning when the file has no evidence', async () => {
    const { dateReading, warnings } = await parseDates('', ['03/04/2026'], {
      languageTag: 'en-US',
    });

    expect(dateReading).toMatchObject({ order: 'month-first', sampleDate: '2026-03-04' });
    expect(warnings).toContain('ambiguous-date-order');
  });

  it("follows the bank's country before the locale", async () => {
    expect(await readDates('', ['03/04/2026'], { bankProfile: { countries: ['US'] } })).toEqual([
      '2026-03-04',
    ]);
  });

  it('follows the override', async () => {
    expect(
      await readDates('', ['03/04/2026'], { overrides: { dateOrder: 'month-first' } }),
    ).toEqual(['2026-03-04']);
  });
});

it('reads a period whose ends are on separate lines', async () => {
  const { accounts } = await parsePages(`
Statement starts 1 March 2026
Statement ends 31 March 2026

15/03/2026   ALPHA   -10.00`);

  expect(accounts[0].printedPeriod).toEqual({ start: '2026-03-01', end: '2026-03-31' });
});

it('is unverified when rows print only the day and the period spans several months', async () => {
  const preamble = '1 Jan 2024 to 31 Mar 2024\nOpening balance 200.00\nClosing balance 71.00';

  const { warnings } = await parseDates(preamble, ['15', '20']);

  expect(warnings).toEqual(['unverified']);
});
