import { parsePages } from '@test/support/pdfText';

it('warns when a subtotal reconciles in place of its rows', async () => {
  const { warnings } = await parsePages(`
Statement from 1 March 2026 to 31 March 2026
Opening balance     100.00
Cheques paid        -30.00
Closing balance      60.00

Date         Description    Amount
15/03/2026   ALPHA          -10.00`);

  expect(warnings).toEqual(['unverified']);
});

it('warns when the totals match but an undated charge is left out', async () => {
  const { warnings } = await parsePages(`
Purchases
Date         Description    Amount
15/03/2026   ALPHA           10.00
16/03/2026   BETA            20.00
Total                        30.00

Interest charged
Interest on purchases         1.50`);

  expect(warnings).toEqual(['unverified']);
});

it('warns when the running balance holds but a dated amount is left out', async () => {
  const { warnings } = await parsePages(`
14/03/2026   GAMMA          -40.00

Date         Description    Amount    Balance
15/03/2026   ALPHA          -10.00      90.00
16/03/2026   BETA           -20.00      70.00`);

  expect(warnings).toEqual(['unverified']);
});

it('warns when an account of no stated type reconciles as a card would', async () => {
  const { warnings } = await parsePages(`
Date         Description        Amount
             Opening balance    100.00
15/03/2026   ALPHA               10.00
16/03/2026   BETA                20.00
17/03/2026   GAMMA             -100.00
             Closing balance     30.00`);

  expect(warnings).toEqual(['unverified']);
});

it('warns when dates with no year fall in a period longer than a year', async () => {
  const { warnings } = await parsePages(`
Statement from 1 January 2025 to 30 June 2026
Date     Description    Amount    Balance
15 Mar   ALPHA          -10.00      90.00
16 Apr   BETA           -20.00      70.00`);

  expect(warnings).toEqual(['unverified']);
});

it('reports a mismatch that only changing a printed sign would remove', async () => {
  const { warnings } = await parsePages(`
Date         Description        Amount
             Opening balance    100.00
15/03/2026   ALPHA              -10.00
16/03/2026   BETA               -20.00
             Closing balance    110.00`);

  expect(warnings).toEqual(['balance-mismatch']);
});

it('warns when the dates skip a whole year', async () => {
  const { warnings } = await parsePages(`
Date       Description    Amount    Balance
26-03-02   ALPHA          -10.00      90.00
26-03-25   BETA           -20.00      70.00`);

  expect(warnings).toEqual(['unverified']);
});

it('warns when the running balance covers only one of two tables', async () => {
  const { warnings } = await parsePages(`
Date         Description    Amount
14/03/2026   GAMMA           40.00

Date         Description    Amount    Balance
15/03/2026   ALPHA          -10.00      90.00
16/03/2026   BETA           -20.00      70.00`);

  expect(warnings).toEqual(['unverified']);
});
