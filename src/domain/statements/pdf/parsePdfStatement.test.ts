import { buildPdfText, listRowValues, parsePages, parsePdfText } from '@test/support/pdfText';

const TABLE = `
Date         Description       Amount
15/03/2026   CAFE              -64.50
16/03/2026   EMPLOYER          900.00`;

describe('reconciliation', () => {
  it('reports the difference from the printed balances', async () => {
    const { accounts, warnings } = await parsePages(
      `Opening balance 100.00\nClosing balance 925.50\n${TABLE}`,
    );

    expect(accounts[0].reconciliation).toEqual({ status: 'mismatched', difference: '-10.00' });
    expect(warnings).toEqual(['balance-mismatch']);
  });

  it('accepts printed totals where there are no balances', async () => {
    const { warnings } = await parsePages(`Total money in 900.00\nTotal money out 64.50\n${TABLE}`);

    expect(warnings).toEqual([]);
  });

  it('reports the difference from the printed totals', async () => {
    const { accounts } = await parsePages(`Total money in 900.00\nTotal money out 70.00\n${TABLE}`);

    expect(accounts[0].reconciliation).toEqual({ status: 'mismatched', difference: '-5.50' });
  });

  it('reports a row that is missing from a running balance', async () => {
    const { accounts } = await parsePages(`
Date         Description       Amount     Balance
15/03/2026   CAFE              -64.50      135.50
17/03/2026   BAKERY            -35.50       60.00`);

    expect(accounts[0].reconciliation).toEqual({ status: 'mismatched', difference: '-40.00' });
  });

  it('warns when nothing confirms the rows', async () => {
    expect((await parsePages(TABLE)).warnings).toEqual(['unverified']);
  });
});

describe('skipped rows', () => {
  it('include a row whose status is not booked', async () => {
    const { skippedRows } = await parsePages(`
Date         Description     Status        Amount
15/03/2026   CAFE            Completed     -64.50
16/03/2026   HOTEL           Declined      -90.00`);

    expect(skippedRows).toEqual([{ reason: 'pending', text: '16/03/2026 HOTEL Declined -90.00' }]);
  });

  it.each([
    ['amount', '17/03/2026   BAKERY            -3S.5O'],
    ['date', '29/02/2026   BAKERY            -35.50'],
  ])('include a row with an unreadable %s', async (_field, line) => {
    const { skippedRows } = await parsePages(`${TABLE}\n${line}`);

    expect(skippedRows).toEqual([
      { reason: 'unreadable', text: expect.stringContaining('BAKERY') },
    ]);
  });

  it('include the rows of a table that the balances exclude', async () => {
    const statement = await parsePages(`Opening balance 100.00\nClosing balance 935.50\n${TABLE}

Your instalment plans

Date         Merchant          Amount
20/01/2026   FURNITURE        -480.00`);

    expect(listRowValues(statement, 'description')).toEqual(['CAFE', 'EMPLOYER']);
    expect(statement.skippedRows).toMatchObject([{ text: '20/01/2026 FURNITURE -480.00' }]);
  });
});

it('rejects a document with no rows', async () => {
  await expect(
    parsePages('Dear customer,\nour fees change\non 15 March 2026.'),
  ).rejects.toMatchObject({ code: 'no-rows' });
});

it('rejects a statement with only pending rows', async () => {
  await expect(parsePages(`Pending transactions\n${TABLE}`)).rejects.toMatchObject({
    code: 'only-pending-rows',
  });
});

it('negates every amount for flipSigns', async () => {
  const statement = await parsePdfText(buildPdfText(TABLE), { overrides: { flipSigns: true } });

  expect(listRowValues(statement, 'amount')).toEqual(['64.50', '-900.00']);
});
