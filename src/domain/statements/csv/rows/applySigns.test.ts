import { parseCsv } from '@test/support/parseCsv';

function parseRows(headers, rows, options) {
  return parseCsv(
    [`Date,Description,${headers}`, ...rows.map((row, index) => `${16 + index}/03/2026,${row}`)],
    options,
  );
}

it.each([
  ['an indicator column', 'Amount,Dr/Cr', ['Alder,4.50,DR', 'Birch,9.00,CR']],
  ['a column of signs', 'Amount,Sign', ['Alder,4.50,-', 'Birch,9.00,+']],
  ['a transaction type', 'Amount,Type', ['Alder,4.50,ATM withdrawal', 'Birch,9.00,ACH_CREDIT']],
  ['markers', 'Amount', ['Alder,4.50 DR', 'Birch,9.00 CR']],
  ['a marker on credits only', 'Amount', ['Alder,4.50', 'Birch,9.00 CR']],
  ['a plus on credits only', 'Amount', ['Alder,4.50', 'Birch,+9.00']],
  ['unsigned debits', 'Debit,Credit', ['Alder,4.50,', 'Birch,,9.00']],
  ['negative debits', 'Debit,Credit', ['Alder,-4.50,', 'Birch,,9.00']],
  ['negative credits', 'Debit,Credit', ['Alder,4.50,', 'Birch,,-9.00']],
  ['dashes for no amount', 'Debit,Credit', ['Alder,4.50,-', 'Birch,-,9.00']],
  ['signs that repeat the indicator', 'Amount,Type', ['Alder,-4.50,Debit', 'Birch,9.00,Credit']],
  ['signs that oppose the indicator', 'Amount,Type', ['Alder,4.50,Debit', 'Birch,-9.00,Credit']],
  ['a negative card repayment', 'Amount', ['Alder,4.50', 'PAYMENT - THANK YOU,-9.00']],
])('reads the direction from %s', async (_, headers, rows) => {
  expect(await parseRows(headers, rows)).toMatchObject({
    amounts: ['-4.50', '9.00'],
    warnings: [],
  });
});

it('inverts the positive purchases of a file with a cardholder column', async () => {
  const statement = await parseRows('Card Member,Amount', [
    'Alder,A CUSTOMER,4.50',
    'Birch,A CUSTOMER,9.00',
  ]);

  expect(statement).toMatchObject({
    amounts: ['-4.50', '-9.00'],
    accountType: 'credit_card',
    warnings: [],
  });
});

it('inverts many different positive rows, with a warning', async () => {
  const statement = await parseRows(
    'Amount',
    ['Alder', 'Birch', 'Cedar', 'Dune', 'Elm'].map((name) => `${name},4.50`),
  );

  expect(statement).toMatchObject({ amounts: Array(5).fill('-4.50'), warnings: ['unverified'] });
});

it('inverts a file whose only row is a negative card repayment', async () => {
  const statement = await parseRows('Amount', ['PAYMENT - THANK YOU,-90.00']);

  expect(statement).toMatchObject({ amounts: ['90.00'], accountType: 'credit_card' });
});

it('inverts two positive rows when one is worded as a purchase, with a warning', async () => {
  const statement = await parseRows('Amount', ['Alder Coffee,4.50', 'Birch,9.00']);

  expect(statement).toMatchObject({ amounts: ['-4.50', '-9.00'], warnings: ['unverified'] });
});

it.each([
  ['one row of each sign', ['Alder,4.50', 'Birch,-9.00']],
  ['a payment as its only row', ['AUTOPAY,-90.00']],
  ['a payment as its only negative row', ['Alder,4.50', 'DIRECT DEBIT PAYMENT,-90.00']],
  ['one inflow word among positive rows', ['Alder,4.50', 'Birch,9.00', 'Hotel deposit,80.00']],
])('warns about the signs of a short file with %s', async (_, rows) => {
  expect((await parseRows('Amount', rows)).warnings).toEqual(['unverified']);
});

it('inverts a file whose negative row is a received payment', async () => {
  const { amounts } = await parseRows('Amount', ['Alder,4.50', 'PAYMENT RECEIVED,-90.00']);

  expect(amounts).toEqual(['-4.50', '90.00']);
});

it('warns about positive rows beside a balance that never changes', async () => {
  const { warnings } = await parseRows('Amount,Balance', ['Alder,4.50,0', 'Birch,9.00,0']);

  expect(warnings).toEqual(['unverified']);
});

it('keeps printed signs beside a type that only mentions a direction', async () => {
  const { amounts } = await parseRows('Amount,Type', [
    'Alder,-4.50,Checkout',
    'Birch,9.00,Top-up by debit card',
  ]);

  expect(amounts).toEqual(['-4.50', '9.00']);
});

it('keeps a savings file of inflows positive', async () => {
  const statement = await parseRows('Amount', [
    'Transfer from current,200.00',
    'Interest earned,1.20',
  ]);

  expect(statement).toMatchObject({ amounts: ['200.00', '1.20'], warnings: [] });
});

it('warns when income and spending have the same sign', async () => {
  const { warnings } = await parseRows('Amount', [
    'Salary,900.00',
    'Payroll bonus,50.00',
    'ATM withdrawal,20.00',
  ]);

  expect(warnings).toEqual(['unverified']);
});

it('signs unsigned amounts by the change in the balance', async () => {
  const statement = await parseRows('Amount,Balance', [
    'Opening balance,,100.00',
    'Alder,4.50,95.50',
    'Birch,9.00,104.50',
  ]);

  expect(statement).toMatchObject({ amounts: ['-4.50', '9.00'], warnings: [] });
});

it('reads a negative amount among unsigned debits as a reversal', async () => {
  const { amounts } = await parseRows('Debit,Credit', [
    'Alder,4.50,',
    'Birch,9.00,',
    'Birch,-9.00,',
  ]);

  expect(amounts).toEqual(['-4.50', '-9.00', '9.00']);
});

it('warns when debits raise the balance of an account that is not a card', async () => {
  const { warnings } = await parseRows('Debit,Credit,Balance', [
    'Alder,4.50,,104.50',
    'Birch,9.00,,113.50',
  ]);

  expect(warnings).toEqual(['unverified']);
});

it('flips the amounts and the balances on request', async () => {
  const statement = await parseRows('Amount,Balance', ['Alder,-4.50,95.50', 'Birch,-9.00,86.50'], {
    overrides: { flipSigns: true },
  });

  expect(statement).toMatchObject({ amounts: ['4.50', '9.00'], closingBalance: '-86.50' });
});

it('inverts a short file of positive prices, with a warning', async () => {
  const statement = await parseRows('Amount', ['Alder,25.99', 'Birch,8.00']);

  expect(statement).toMatchObject({ amounts: ['-25.99', '-8.00'], warnings: ['unverified'] });
});

it.each([
  ['round amounts', ['Alder,200.00', 'Birch,50.00'], ['200.00', '50.00']],
  ['interest', ['Alder,212.40', 'Interest,1.27'], ['212.40', '1.27']],
])('keeps the signs of a short positive file with %s', async (_, rows, amounts) => {
  expect(await parseRows('Amount', rows)).toMatchObject({ amounts, warnings: ['unverified'] });
});

it('reads a file with a cardholder column and a zero balance as a card', async () => {
  const { amounts } = await parseRows('Cardholder,Amount,Balance', ['Alder,A CUSTOMER,500,0']);

  expect(amounts).toEqual(['-500.00']);
});

it('confirms inverted signs by the wording of both purchases and payments', async () => {
  const statement = await parseRows('Amount', [
    'Alder Cafe,4.50',
    'Birch,9.00',
    'PAYMENT RECEIVED,-90.00',
  ]);

  expect(statement).toMatchObject({ amounts: ['-4.50', '-9.00', '90.00'], warnings: [] });
});

it('confirms the printed signs of a file with an IBAN column', async () => {
  const statement = await parseRows('IBAN,Amount', [
    'Alder,,-4.50',
    'Birch,NL00BANK0123456789,9.00',
  ]);

  expect(statement).toMatchObject({ amounts: ['-4.50', '9.00'], warnings: [] });
});

it('prefers indicators of both directions to the sign convention of a layout', async () => {
  const { amounts } = await parseCsv(
    [
      'Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #',
      ',03/16/2026,Alder,4.50,Debit,,',
      ',03/17/2026,Birch,-9.00,Credit,,',
    ],
    { bankId: 'chase' },
  );

  expect(amounts).toEqual(['-4.50', '9.00']);
});

it('inverts a short file whose only negative row is a refund, with a warning', async () => {
  const statement = await parseRows('Amount', ['Alder,4.50', 'Birch,9.00', 'Birch refund,-9.00']);

  expect(statement).toMatchObject({
    amounts: ['-4.50', '-9.00', '9.00'],
    warnings: ['unverified'],
  });
});

it('negates an amount with a DR marker among signed amounts', async () => {
  const { amounts } = await parseRows('Amount', ['Alder,-4.50', 'Birch,-2.00', 'Cedar,9.00 DR']);

  expect(amounts).toEqual(['-4.50', '-2.00', '-9.00']);
});
