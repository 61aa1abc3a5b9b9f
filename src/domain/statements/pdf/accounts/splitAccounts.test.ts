import { parsePages } from '@test/support/pdfText';

function buildPage(heading, opening, row, closing) {
  return `${heading}
Opening balance   ${opening}
Closing balance   ${closing}

Date         Description       Amount
${row}`;
}

it('splits tables whose headers name different currencies', async () => {
  const { accounts } = await parsePages(`
Date         Description     Amount (EUR)
15/03/2026   CAFE                  -64.50

Date         Description     Amount (USD)
16/03/2026   DINER                 -35.50`);

  expect(accounts.map(({ currency }) => currency)).toEqual(['EUR', 'USD']);
});

it('splits at a new opening balance', async () => {
  const { accounts } = await parsePages(
    buildPage('Current account', '100.00', '15/03/2026   CAFE              -64.50', '35.50'),
    buildPage('Savings account', '900.00', '31/03/2026   INTEREST           40.00', '940.00'),
  );

  expect(accounts).toMatchObject([
    { accountType: 'current', closingBalance: '35.50' },
    { accountType: 'savings', closingBalance: '940.00' },
  ]);
});

it('does not split at a summary that every page repeats', async () => {
  const { accounts } = await parsePages(
    buildPage('Current account', '100.00', '15/03/2026   CAFE              -64.50', '75.50'),
    buildPage('Current account', '100.00', '31/03/2026   REFUND             40.00', '75.50'),
  );

  expect(accounts).toMatchObject([{ reconciliation: { status: 'matched' } }]);
});

it('joins consecutive statements of one account, each with its own year', async () => {
  const { accounts } = await parsePages(
    buildPage(
      '1 Oct 2025 to 31 Dec 2025',
      '100.00',
      '15 Oct       CAFE              -64.50',
      '35.50',
    ),
    buildPage(
      '1 Jan 2026 to 31 Mar 2026',
      '35.50',
      '20 Mar       REFUND             40.00',
      '75.50',
    ),
  );

  expect(accounts).toMatchObject([
    {
      printedPeriod: { start: '2025-10-01', end: '2026-03-31' },
      closingBalance: '75.50',
      rows: [{ date: '2025-10-15' }, { date: '2026-03-20' }],
    },
  ]);
});

it('reads an account of no stated type after a card as a card', async () => {
  const { accounts } = await parsePages(`
Credit card statement
Date         Description         Amount
             Previous balance     50.00
15/03/2026   ALPHA                10.00
             New balance          60.00

             Previous balance      5.00
16/03/2026   BETA                 20.00
             New balance          25.00`);

  expect(accounts.map(({ closingBalance }) => closingBalance)).toEqual(['-60.00', '-25.00']);
});

it('splits at a heading with another account number, and finds its balances in the summary', async () => {
  const { accounts } = await parsePages(`
Savings      3581234567     100.00     125.00
Checking     3587654321      50.00      40.00

Savings - 3581234567
Date         Description    Amount
15/03/2026   ALPHA          +25.00

Checking - 3587654321
Date         Description    Amount
16/03/2026   BETA           -10.00`);

  expect(accounts.map(({ closingBalance }) => closingBalance)).toEqual(['125.00', '40.00']);
});

it('splits where a header repeats on one page and the running balance breaks', async () => {
  const { accounts } = await parsePages(`
Date         Description    Amount    Balance
15/03/2026   ALPHA          -10.00      90.00
16/03/2026   TO POCKET      -20.00      70.00

Date         Description    Amount    Balance
16/03/2026   TO POCKET      +20.00     520.00`);

  expect(accounts.map(({ closingBalance }) => closingBalance)).toEqual(['70.00', '520.00']);
});
