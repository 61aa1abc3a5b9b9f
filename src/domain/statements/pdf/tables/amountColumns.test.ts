import { listRowValues, parsePages } from '@test/support/pdfText';

async function readValues(field, ...pageTexts) {
  return listRowValues(await parsePages(...pageTexts), field);
}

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
