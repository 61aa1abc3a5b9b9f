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

describe('amounts', () => {
  it('take a sign in parentheses', async () => {
    const amounts = await readValues(
      'amount',
      `
15/03/2026   ALPHA   45,90 (-)
16/03/2026   BETA    70,00 (+)`,
    );

    expect(amounts).toEqual(['-45.90', '70.00']);
  });

  it('come from the billed column, not the original one', async () => {
    const amounts = await readValues(
      'amount',
      `
Date         Description    Txn amount    Billing amount
15/03/2026   ALPHA              -10.00            -87.40`,
    );

    expect(amounts).toEqual(['-87.40']);
  });

  it('have the currency of the last of two currency labels', async () => {
    const { accounts } = await parsePages(`
Date         Description       USD        EUR
15/03/2026   ALPHA          -10.00      -8.70`);

    expect(accounts).toMatchObject([{ currency: 'EUR', rows: [{ amount: '-8.70' }] }]);
  });

  it('under an unknown label beside the credits are debits', async () => {
    const amounts = await readValues(
      'amount',
      `
Date         Description    Credit    Gone
15/03/2026   ALPHA           10.00
16/03/2026   BETA                    20.00`,
    );

    expect(amounts).toEqual(['10.00', '-20.00']);
  });

  it('come from the net column after a fee', async () => {
    const amounts = await readValues(
      'amount',
      `
Date         Description    Amount     Fee      Total
15/03/2026   ALPHA          -10.00   -0.50     -10.50`,
    );

    expect(amounts).toEqual(['-10.50']);
  });

  it('exclude a fee that leaves the balance blank and unchanged', async () => {
    const amounts = await readValues(
      'amount',
      `
Date         Description    Fee     Debit    Credit    Balance
15/03/2026   ALPHA                  10.00                90.00
16/03/2026   ALERT         1.20
17/03/2026   BETA                   20.00                70.00`,
    );

    expect(amounts).toEqual(['-10.00', '-20.00']);
  });

  it('can have a footnote mark', async () => {
    const amounts = await readValues(
      'amount',
      `
15/03/2026   ALPHA   -7,20*`,
    );

    expect(amounts).toEqual(['-7.20']);
  });

  it('take their sign from a column of signs', async () => {
    const amounts = await readValues(
      'amount',
      `
Credit card statement
Date         Description        Amount
15/03/2026   ALPHA         +     10.00
16/03/2026   BETA          -     20.00`,
    );

    expect(amounts).toEqual(['-10.00', '20.00']);
  });

  it('follow letter-spaced labels', async () => {
    const amounts = await readValues(
      'amount',
      `
D A T E      D E T A I L S    C R E D I T    D E B I T
15/03/2026   ALPHA                  10.00
16/03/2026   BETA                                20.00`,
    );

    expect(amounts).toEqual(['10.00', '-20.00']);
  });

  it('on undated lines count towards the columns of a table with no header', async () => {
    const amounts = await readValues(
      'amount',
      `
15/03/2026   CARD
             ALPHA      10.00                90.00
16/03/2026   TRANSFER
             BETA                 25.00     115.00`,
    );

    expect(amounts).toEqual(['-10.00', '25.00']);
  });

  it('above a header in an unknown language are no rows', async () => {
    const amounts = await readValues(
      'amount',
      `
31/03/2026   Terfyn                  500.00

Dyddiad      Manylion    Swm arian   Gweddill
15/03/2026   ALPHA          -10.00      90.00
16/03/2026   BETA           -20.00      70.00`,
    );

    expect(amounts).toEqual(['-10.00', '-20.00']);
  });

  it('that add up their column are totals in any language', async () => {
    const amounts = await readValues(
      'amount',
      `
15/03/2026   ALPHA      -10.00
16/03/2026   BETA       -20.00
             Cyfanswm   -30.00`,
    );

    expect(amounts).toEqual(['-10.00', '-20.00']);
  });

  it('of a payment slip are no rows', async () => {
    const amounts = await readValues(
      'amount',
      `
Payment Due Date    New Balance    AutoPay Amount
20/04/2026                70.00             70.00

Activity
15/03/2026   ALPHA      10.00
16/03/2026   BETA       20.00
17/03/2026   GAMMA      40.00`,
    );

    expect(amounts).toHaveLength(3);
  });
});

describe('rows side by side with no header', () => {
  it('are split', async () => {
    const descriptions = await readValues(
      'description',
      `
* * * * * * * * Checks * * * * * * * *
15/03/2026   101   10.00      17/03/2026   103   40.00
16/03/2026   102   20.00`,
    );

    expect(descriptions).toEqual(['Checks 101', 'Checks 102', 'Checks 103']);
  });

  it('are daily balances when they have only a date and an amount', async () => {
    const amounts = await readValues(
      'amount',
      `
15/03/2026   ALPHA                        -10.00

14/03/2026   100.00      15/03/2026    90.00`,
    );

    expect(amounts).toEqual(['-10.00']);
  });

  it('are not a value date and a balance after the amount', async () => {
    const amounts = await readValues(
      'amount',
      `
15/03/2026   ALPHA   -10.00   15/03/2026   90.00
16/03/2026   BETA    -20.00   16/03/2026   70.00`,
    );

    expect(amounts).toEqual(['-10.00', '-20.00']);
  });
});

describe('descriptions', () => {
  const HEADER = 'Date         Description     Amount';

  it('continue on the next page', async () => {
    const descriptions = await readValues(
      'description',
      `${HEADER}
15/03/2026   ALPHA           -10.00`,
      `${HEADER}
             LONDON
16/03/2026   BETA            -20.00
             LEEDS`,
    );

    expect(descriptions).toEqual(['ALPHA LONDON', 'BETA LEEDS']);
  });

  it('start on the page before their amount', async () => {
    const descriptions = await readValues(
      'description',
      `${HEADER}
15/03/2026   ALPHA           -10.00
16/03/2026   BETA`,
      `${HEADER}
             LEEDS           -20.00`,
    );

    expect(descriptions).toEqual(['ALPHA', 'BETA LEEDS']);
  });

  it('stand under a label that is the title of their section', async () => {
    const descriptions = await readValues(
      'description',
      `
Date         Purchases    Category     Amount
15/03/2026   7.11         Groceries    -10.00`,
    );

    expect(descriptions).toEqual(['7.11']);
  });

  it('leave out a total whose amount is in another column', async () => {
    const descriptions = await readValues(
      'description',
      `
Date         Description        Amount      Total
15/03/2026   ALPHA              -10.00
16/03/2026   BETA               -20.00
             TOTAL CARD SPEND              -30.00`,
    );

    expect(descriptions).toEqual(['ALPHA', 'BETA']);
  });

  it('leave out a date heading with the balance of the day', async () => {
    const descriptions = await readValues(
      'description',
      `
Tuesday, 3rd March 2026 Balance: 70.00
ALPHA                                      -10.00     90.00
BETA                                       -20.00     70.00`,
    );

    expect(descriptions).toEqual(['ALPHA', 'BETA']);
  });

  it('leave out the screen reader text of an empty cell', async () => {
    const descriptions = await readValues(
      'description',
      `
Date         Description    Money in    Money out
15/03/2026   ALPHA             blank        10.00`,
    );

    expect(descriptions).toEqual(['ALPHA']);
  });
});

it("does not take the currency of a foreign amount for the account's", async () => {
  const { accounts } = await parsePages(`
Date         Description     Amount
15/03/2026   ALPHA          -$10.00
             MXN`);

  expect(accounts[0].currency).toBeNull();
});
