import { listRowValues, parsePages } from '@test/support/pdfText';

async function readValues(field, ...pageTexts) {
  return listRowValues(await parsePages(...pageTexts), field);
}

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
