import {
  buildPdfText,
  buildTextItem,
  listRowValues,
  parsePages,
  parsePdfText,
} from '@test/support/pdfText';

async function readAmounts(pageText) {
  return listRowValues(await parsePages(pageText), 'amount');
}

it('signs unsigned amounts by the running balance', async () => {
  const amounts = await readAmounts(`
Date         Description       Amount     Balance
             Opening balance               100.00
15/03/2026   ALPHA              64.50
15/03/2026   BETA              200.00      235.50
16/03/2026   GAMMA              35.50      200.00`);

  expect(amounts).toEqual(['-64.50', '200.00', '-35.50']);
});

it('warns when no opening balance confirms the sign of the first row', async () => {
  const { warnings } = await parsePages(`
Date         Description       Amount     Balance
15/03/2026   ALPHA              64.50       35.50
16/03/2026   BETA              200.00      235.50`);

  expect(warnings).toEqual(['unverified']);
});

it('finds which of two unlabelled columns holds the credits', async () => {
  const amounts = await readAmounts(`
15/03/2026   ALPHA                  64.50       35.50
16/03/2026   BETA       200.00                 235.50
17/03/2026   GAMMA                  35.50      200.00`);

  expect(amounts).toEqual(['-64.50', '200.00', '-35.50']);
});

it('reads rows that are plain text with no columns', async () => {
  const amounts = await readAmounts(`
Date Description Amount Balance
15/03/2026 Corner shop 41 -64.50 35.50
16/03/2026 Pay 1,200.00 1,235.50`);

  expect(amounts).toEqual(['-64.50', '1200.00']);
});

it('reads a minus in a debit column as a reversal', async () => {
  const amounts = await readAmounts(`
Date         Description        Debit      Credit
15/03/2026   ALPHA              64.50
16/03/2026   ALPHA             -64.50`);

  expect(amounts).toEqual(['-64.50', '64.50']);
});

it('keeps the signs of a card that prints purchases with a minus', async () => {
  const amounts = await readAmounts(`Credit card statement

Date         Description       Amount
15/03/2026   ALPHA             -64.50
16/03/2026   BETA              -35.50
17/03/2026   GAMMA              80.00`);

  expect(amounts).toEqual(['-64.50', '-35.50', '80.00']);
});

it('recognizes an unnamed card by its repayment', async () => {
  const amounts = await readAmounts(`
Date         Description                     Amount
15/03/2026   ALPHA                            64.50
16/03/2026   BETA                             35.50
17/03/2026   PAYMENT RECEIVED THANK YOU      -80.00`);

  expect(amounts).toEqual(['-64.50', '-35.50', '80.00']);
});

it('does not treat a current account that advertises a card as a card', async () => {
  const { accounts } = await parsePages(`Ask about our credit card

Date         Description     Paid out     Paid in     Balance
15/03/2026   ALPHA              64.50                   35.50
16/03/2026   BETA                          200.00      235.50`);

  expect(accounts).toMatchObject([{ accountType: null, closingBalance: '235.50' }]);
});

it('keeps a transaction that is worded like a total', async () => {
  const amounts = await readAmounts(`
Date         Description       Amount
15/03/2026   TOTAL             -64.50
16/03/2026   Paid in           200.00`);

  expect(amounts).toEqual(['-64.50', '200.00']);
});

it('signs rows by a large heading that sits directly on the header', async () => {
  const pdfText = buildPdfText(`
Date         Description       Amount
15/03/2026   ALPHA              64.50`);
  pdfText.pages[0].push(buildTextItem('Deposits and other additions', 0, 10, 16));

  expect(listRowValues(await parsePdfText(pdfText), 'amount')).toEqual(['64.50']);
});

it('warns when debits raise the balance and no text names a card', async () => {
  const { warnings } = await parsePages(`
Date         Description        Debit      Credit     Balance
15/03/2026   ALPHA              64.50                   64.50
16/03/2026   BETA               35.50                  100.00`);

  expect(warnings).toEqual(['unverified']);
});

it('reads unsigned cheques and withdrawals with a minus as debits alike', async () => {
  const amounts = await readAmounts(`
Withdrawals
15/03/2026   ALPHA   10.00-

Checks
16/03/2026   101     20.00
17/03/2026   102     40.00`);

  expect(amounts).toEqual(['-10.00', '-20.00', '-40.00']);
});

it('reports that a file lists its newest row first', async () => {
  const { accounts } = await parsePages(`
16/03/2026   BETA    -20.00
15/03/2026   ALPHA   -10.00`);

  expect(accounts[0].isNewestFirst).toBe(true);
});
