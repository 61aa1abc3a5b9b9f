import { parseCsv } from '@test/support/parseCsv';

const HEADER = 'Date,Description,Amount';
const BALANCE_HEADER = `${HEADER},Balance`;
const MATCHED = { status: 'matched' };

describe('reconciliation', () => {
  it.each([
    [
      'oldest first',
      [
        '16/03/2026,Alder,-4.50,95.50',
        '17/03/2026,Birch,-9.00,86.50',
        '17/03/2026,Cedar,-2.00,84.50',
      ],
    ],
    [
      'newest first',
      [
        '17/03/2026,Cedar,-2.00,84.50',
        '17/03/2026,Birch,-9.00,86.50',
        '16/03/2026,Alder,-4.50,95.50',
      ],
    ],
    [
      'on some rows only',
      ['16/03/2026,Alder,-4.50,95.50', '17/03/2026,Birch,-9.00,', '17/03/2026,Cedar,-2.00,84.50'],
    ],
    [
      'before each row',
      [
        '16/03/2026,Alder,-4.50,100.00',
        '17/03/2026,Birch,-9.00,95.50',
        '17/03/2026,Cedar,-2.00,86.50',
      ],
    ],
    [
      'for the end of each day',
      [
        '16/03/2026,Alder,-4.50,86.50',
        '16/03/2026,Birch,-9.00,86.50',
        '17/03/2026,Cedar,-2.00,84.50',
      ],
    ],
  ])('follows a running balance printed %s', async (_, rows) => {
    expect(await parseCsv([BALANCE_HEADER, ...rows])).toMatchObject({
      descriptions: ['Alder', 'Birch', 'Cedar'],
      openingBalance: '100.00',
      closingBalance: '84.50',
      reconciliation: MATCHED,
    });
  });

  it('reports the amount of a missing row', async () => {
    const statement = await parseCsv([
      BALANCE_HEADER,
      '16/03/2026,Alder,-4.50,95.50',
      '17/03/2026,Cedar,-2.00,84.50',
    ]);

    expect(statement).toMatchObject({
      reconciliation: { status: 'mismatched', difference: '-9.00' },
      warnings: ['balance-mismatch'],
    });
  });

  it('ignores a balance that is the same on every row', async () => {
    const statement = await parseCsv([
      BALANCE_HEADER,
      '16/03/2026,Alder,-4.50,70.00',
      '17/03/2026,Birch,-9.00,70.00',
    ]);

    expect(statement).toMatchObject({
      closingBalance: null,
      reconciliation: { status: 'unavailable' },
    });
  });

  it('reads an overdrawn balance from its marker', async () => {
    const { closingBalance } = await parseCsv([
      BALANCE_HEADER,
      '16/03/2026,Alder,-4.50,5.00 CR',
      '17/03/2026,Birch,-9.00,4.00 DR',
    ]);

    expect(closingBalance).toBe('-4.00');
  });

  it('makes the amount owed on a card negative', async () => {
    const statement = await parseCsv([
      BALANCE_HEADER,
      '16/03/2026,Payment - thank you,-50.00,10.00',
      '17/03/2026,Birch,9.00,19.00',
    ]);

    expect(statement).toMatchObject({
      accountType: 'credit_card',
      closingBalance: '-19.00',
      warnings: [],
    });
  });

  it.each([
    ['95.50', MATCHED],
    ['90.00', { status: 'mismatched', difference: '-5.50' }],
  ])(
    'checks the rows against a closing balance of %s in the preamble',
    async (balance, expected) => {
      const { reconciliation } = await parseCsv([
        'Opening balance,100.00',
        `Closing balance,${balance}`,
        HEADER,
        '16/03/2026,Alder,-4.50',
      ]);

      expect(reconciliation).toEqual(expected);
    },
  );

  it('checks the rows against a total', async () => {
    const { reconciliation } = await parseCsv([HEADER, '16/03/2026,Alder,-4.50', ',Total,-6.50']);

    expect(reconciliation).toEqual({ status: 'mismatched', difference: '2.00' });
  });

  it('does not close on a balance from months after the last row', async () => {
    const { closingBalance } = await parseCsv([
      'Balance on 30/11/2026,700.00',
      HEADER,
      '16/03/2026,Alder,-4.50',
    ]);

    expect(closingBalance).toBeNull();
  });
});

describe('fees', () => {
  it.each([
    ['adds a fee that the balance shows on top', '79.00', '-21.00'],
    ['ignores a fee that the amount includes', '80.00', '-20.00'],
  ])('%s', async (_, balance, expected) => {
    const statement = await parseCsv([
      `${BALANCE_HEADER},Fee`,
      '16/03/2026,Alder,-4.50,100.00,0.00',
      `17/03/2026,Birch,-20.00,${balance},1.00`,
    ]);

    expect(statement).toMatchObject({ amounts: ['-4.50', expected], warnings: [] });
  });

  it('warns when the balance cannot check the only fee', async () => {
    const { warnings } = await parseCsv([
      `${BALANCE_HEADER},Fee`,
      '16/03/2026,Alder,-4.50,100.00,1.00',
      '17/03/2026,Birch,-20.00,80.00,0.00',
    ]);

    expect(warnings).toEqual(['unverified']);
  });
});

describe('accounts', () => {
  it('reads the details in the preamble', async () => {
    const statement = await parseCsv([
      'Savings account',
      'Account number:,12345678',
      'Currency,EUR',
      'Period,01/03/2026 - 31/03/2026',
      HEADER,
      '16/03/2026,Alder,-4.50',
    ]);

    expect(statement).toMatchObject({
      accountType: 'savings',
      lastFourDigits: '5678',
      currency: 'EUR',
      printedPeriod: { start: '2026-03-01', end: '2026-03-31' },
    });
  });

  it('is not a card when a repayment is one of several kinds of inflow', async () => {
    const inflows = ['Payment thank you', 'Payroll', 'Interest earned'].map(
      (text) => `16/03/2026,${text},50.00`,
    );

    expect((await parseCsv([HEADER, ...inflows, '17/03/2026,Alder,-4.50'])).accountType).toBeNull();
  });

  it('states no currency for a dollar sign', async () => {
    expect((await parseCsv([HEADER, '16/03/2026,Alder,-$4.50'])).currency).toBeNull();
  });

  it('splits by currency', async () => {
    const { accounts } = await parseCsv([
      `${HEADER},Currency`,
      '16/03/2026,Alder,-4.50,EUR',
      '17/03/2026,Birch,-9.00,RON',
      '18/03/2026,Cedar,-2.00,EUR',
    ]);

    expect(accounts.map(({ currency, rows }) => [currency, rows.length])).toEqual([
      ['EUR', 2],
      ['RON', 1],
    ]);
  });

  it('splits by the amount column of each currency', async () => {
    const { accounts } = await parseCsv([
      'Date,Description,CAD$,USD$',
      '16/03/2026,Alder,-4.50,',
      '17/03/2026,Birch,,-9.00',
    ]);

    expect(accounts.map(({ currency }) => currency)).toEqual(['CAD', 'USD']);
  });

  it('splits by account number', async () => {
    const { accounts } = await parseCsv([
      `Account,${HEADER}`,
      '11110001,16/03/2026,Alder,-4.50',
      '11110002,17/03/2026,Birch,-9.00',
      '11110001,18/03/2026,Cedar,-2.00',
    ]);

    expect(accounts.map(({ lastFourDigits }) => lastFourDigits)).toEqual(['0001', '0002']);
  });

  it('splits at a second header that follows another account number', async () => {
    const { accounts } = await parseCsv([
      'Account 11110001',
      HEADER,
      '16/03/2026,Alder,-4.50',
      'Savings account 11110002',
      'Amount,Date,Description',
      '9.00,17/03/2026,Birch',
    ]);

    expect(accounts).toMatchObject([
      { lastFourDigits: '0001', rows: [{ amount: '-4.50' }] },
      { lastFourDigits: '0002', accountType: 'savings', rows: [{ amount: '9.00' }] },
    ]);
  });

  it("does not split by the counterparty's account number", async () => {
    const { accounts } = await parseCsv([
      'Date,Payee,Account number,Amount',
      '16/03/2026,Alder,11110001,-4.50',
      '17/03/2026,Birch,11110002,-9.00',
      '18/03/2026,Alder,11110001,-2.00',
    ]);

    expect(accounts).toMatchObject([{ lastFourDigits: null }]);
  });

  it('does not split a card by cardholder', async () => {
    const { accounts } = await parseCsv([
      'Date,Description,Card Member,Account #,Amount',
      '16/03/2026,Alder,A CUSTOMER,-01005,4.50',
      '17/03/2026,Birch,B CUSTOMER,-01013,9.00',
      '18/03/2026,Cedar,A CUSTOMER,-01005,2.00',
    ]);

    expect(accounts).toHaveLength(1);
  });
});
