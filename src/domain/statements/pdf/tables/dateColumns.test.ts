import { listRowValues, parsePages } from '@test/support/pdfText';

async function readValues(field, ...pageTexts) {
  return listRowValues(await parsePages(...pageTexts), field);
}

describe('dates', () => {
  it.each(['1503', '03 15', '150326', '3.15'])(
    'include "%s" under a date label',
    async (dateText) => {
      const dates = await readValues(
        'date',
        `
Statement from 1 March 2026 to 31 March 2026
Details     Amount    Date
ALPHA       -10.00    ${dateText}`,
      );

      expect(dates).toEqual(['2026-03-15']);
    },
  );

  it('do not take the year of the heading below them', async () => {
    const dates = await readValues(
      'date',
      `
Statement date 2 January 2026
Date     Description    Amount
04 Dec   ALPHA          -10.00
23 Dec   BETA           -20.00
2026
02 Jan   GAMMA          -40.00`,
    );

    expect(dates).toEqual(['2025-12-04', '2025-12-23', '2026-01-02']);
  });

  it('include a day and a month in separate cells', async () => {
    const dates = await readValues(
      'date',
      `
Statement date 18 March 2026
Purchase date    Details    Amount
21    02         ALPHA      -10.00`,
    );

    expect(dates).toEqual(['2026-02-21']);
  });

  it('stay above their amounts when a page ends in the start of a row', async () => {
    const dates = await readValues(
      'date',
      `
Date         Description     Amount
15/03/2026   ALPHA
             LONDON          -10.00
16/03/2026   BETA`,
    );

    expect(dates).toEqual(['2026-03-15']);
  });

  it('of a worked example outside the period are no rows', async () => {
    const dates = await readValues(
      'date',
      `
Statement from 1 March 2026 to 31 March 2026
Date     Description    Amount
15 Mar   ALPHA          -10.00
16 Mar   BETA           -20.00

Date     Ref    Type        Amount
25 Sep   A1     Example    -500.00`,
    );

    expect(dates).toEqual(['2026-03-15', '2026-03-16']);
  });

  it('of six digits can start with the year', async () => {
    const dates = await readValues(
      'date',
      `
Date     Description    Amount
260302   ALPHA          -10.00
260311   BETA           -20.00
260325   GAMMA          -40.00`,
    );

    expect(dates).toEqual(['2026-03-02', '2026-03-11', '2026-03-25']);
  });

  it('exclude one that follows its caption in a summary', async () => {
    const dates = await readValues(
      'date',
      `
Due date   10/04/2026   Purchases   -10.00
           15/03/2026   ALPHA       -10.00`,
    );

    expect(dates).toEqual(['2026-03-15']);
  });
});
