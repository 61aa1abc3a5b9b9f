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
