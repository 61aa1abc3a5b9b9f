import { parseCsv } from '@test/support/parseCsv';

const HEADER = 'Date,Description,Amount';
const ROWS = ['16/03/2026,Alder,-4.50', '17/03/2026,Birch,-9.00'];
const AMOUNTS = ['-4.50', '-9.00'];

describe('rows that are not transactions', () => {
  it.each([
    '15/03/2026,Opening balance,100.00',
    '31/03/2026,Balance as of 31 March 2026,86.50',
    '18/03/2026,Card check,0.00',
    ',Total,-13.50',
    ',,-13.50',
    'Number of rows,,2',
    'Generated on 31/03/2026',
    HEADER,
  ])('leaves out "%s" with no warning', async (line) => {
    expect(await parseCsv([HEADER, ...ROWS, line])).toMatchObject({
      amounts: AMOUNTS,
      skippedRows: [],
      warnings: [],
    });
  });

  it('leaves out a dated total that has no description', async () => {
    const { amounts } = await parseCsv([
      `${HEADER},Record type`,
      ...ROWS,
      '31/03/2026,,-13.50,Total',
    ]);

    expect(amounts).toEqual(AMOUNTS);
  });

  it.each(['TOTAL', 'NEW BALANCE 0421', 'Balance transfer'])(
    'keeps a payment described as %s',
    async (description) => {
      const { descriptions } = await parseCsv([HEADER, `16/03/2026,${description},-40.00`]);

      expect(descriptions).toEqual([description]);
    },
  );
});

describe('pending rows', () => {
  it.each(['Pending', 'DECLINED', 'Reverted', 'Vorgemerkt'])(
    'skips the status %s',
    async (status) => {
      const statement = await parseCsv([
        `${HEADER},Status`,
        '16/03/2026,Alder,-4.50,Completed',
        `17/03/2026,Birch,-9.00,${status}`,
      ]);

      expect(statement).toMatchObject({
        amounts: ['-4.50'],
        skippedRows: [{ reason: 'pending' }],
        warnings: [],
      });
    },
  );

  it('skips a row with a status in place of its date', async () => {
    const { skippedRows } = await parseCsv([HEADER, 'Pending,Total Garage,-2.00', ...ROWS]);

    expect(skippedRows).toEqual([{ reason: 'pending', text: 'Pending  Total Garage  -2.00' }]);
  });

  it('skips a row whose date cell starts with a status', async () => {
    const { skippedRows } = await parseCsv([HEADER, 'PENDING - 18/03/2026,Cedar,-2.00', ...ROWS]);

    expect(skippedRows).toMatchObject([{ reason: 'pending' }]);
  });

  it('skips a row with a status in place of its value date', async () => {
    const { amounts } = await parseCsv([
      `${HEADER},Value date`,
      '16/03/2026,Alder,-4.50,17/03/2026',
      '17/03/2026,Birch,-9.00,Pending',
    ]);

    expect(amounts).toEqual(['-4.50']);
  });

  it('warns about an unknown status among known ones', async () => {
    const { warnings } = await parseCsv([
      `${HEADER},Status`,
      '16/03/2026,Alder,-4.50,Completed',
      '17/03/2026,Birch,-9.00,Under review',
    ]);

    expect(warnings).toEqual(['unverified']);
  });

  it('skips a row that has no booking date yet', async () => {
    const { amounts } = await parseCsv([
      `${HEADER},Posted date`,
      '16/03/2026,Alder,-4.50,17/03/2026',
      '17/03/2026,Birch,-9.00,',
    ]);

    expect(amounts).toEqual(['-4.50']);
  });

  it('skips the rows under a pending heading', async () => {
    const { amounts } = await parseCsv([
      HEADER,
      'Pending transactions',
      '18/03/2026,Cedar,-2.00',
      'Posted transactions',
      ...ROWS,
    ]);

    expect(amounts).toEqual(AMOUNTS);
  });

  it('rejects a file that has no other rows', async () => {
    await expect(parseCsv([HEADER, 'Pending,Cedar,-2.00'])).rejects.toMatchObject({
      code: 'only-pending-rows',
    });
  });
});

describe('unreadable rows', () => {
  it.each([
    ['an impossible date', '31/02/2026,Cedar,-2.00'],
    ['a missing date', ',Cedar,-2.00'],
    ['a missing amount', '18/03/2026,Cedar,'],
    ['a malformed amount', '18/03/2026,Cedar,#VALUE!'],
    ['another decimal separator', '18/03/2026,Cedar,"-2,00"'],
    ['an unquoted thousands separator', '18/03/2026,Cedar,-1,200.00'],
    ['another delimiter', '18/03/2026;Cedar;-2.00'],
  ])('reports a row with %s', async (_, line) => {
    expect(await parseCsv([HEADER, ...ROWS, line])).toMatchObject({
      amounts: AMOUNTS,
      skippedRows: [{ reason: 'unreadable' }],
      warnings: ['unreadable-rows'],
    });
  });

  it('reports a malformed first row of a file with no header', async () => {
    const { warnings } = await parseCsv(['15/03/2026,Cedar,#VALUE!', ...ROWS]);

    expect(warnings).toEqual(['unreadable-rows']);
  });

  it.each([
    ['changes', '80.00', ['unreadable-rows']],
    ['repeats', '86.50', []],
  ])('judges a last row with no amount whose balance %s', async (_, balance, warnings) => {
    const statement = await parseCsv([
      `${HEADER},Balance`,
      '16/03/2026,Alder,-4.50,95.50',
      '17/03/2026,Birch,-9.00,86.50',
      `18/03/2026,Cedar,,${balance}`,
    ]);

    expect(statement).toMatchObject({ skippedRows: [{ reason: 'unreadable' }], warnings });
  });
});

describe('descriptions', () => {
  it('joins the payee and the memo', async () => {
    const { rows } = await parseCsv([
      'Date,Memo,Payee,Amount',
      '16/03/2026,Invoice   41,Alder,-4.50',
    ]);

    expect(rows[0]).toMatchObject({ description: 'Alder Invoice 41', payee: 'Alder' });
  });

  it('does not repeat a payee that the memo contains', async () => {
    const { descriptions } = await parseCsv([
      'Date,Payee,Memo,Amount',
      '16/03/2026,Alder,ALDER LEEDS,-4.50',
    ]);

    expect(descriptions).toEqual(['ALDER LEEDS']);
  });

  it('names the recipient of an outflow and the sender of an inflow', async () => {
    const { descriptions } = await parseCsv([
      'Date,Sender,Recipient,Amount',
      '16/03/2026,A CUSTOMER,Alder,-4.50',
      '17/03/2026,Birch,A CUSTOMER,9.00',
    ]);

    expect(descriptions).toEqual(['Alder', 'Birch']);
  });

  it('falls back to the transaction type', async () => {
    const { descriptions } = await parseCsv([
      `${HEADER},Type`,
      '16/03/2026,Alder,-4.50,Card',
      '17/03/2026,,-9.00,Monthly fee',
    ]);

    expect(descriptions).toEqual(['Alder', 'Monthly fee']);
  });

  it('keeps the transaction type apart from the description', async () => {
    const { rows } = await parseCsv([
      `${HEADER},Category,Type`,
      '16/03/2026,Holiday,-50.00,General,Pot transfer',
    ]);

    expect(rows[0]).toMatchObject({ description: 'Holiday', typeLabel: 'Pot transfer' });
  });

  it('continues on an undated row', async () => {
    const { descriptions } = await parseCsv([HEADER, ROWS[0], ',Books of Leeds', ROWS[1]]);

    expect(descriptions).toEqual(['Alder Books of Leeds', 'Birch']);
  });

  it('is rejoined after an unquoted comma', async () => {
    const { rows } = await parseCsv([
      'Date,Description,Debit,Credit',
      '16/03/2026,Alder,4.50,',
      '17/03/2026,Birch, Leeds,9.00,',
    ]);

    expect(rows[1]).toMatchObject({ description: 'Birch, Leeds', amount: '-9.00' });
  });
});

it('carries a date that is printed once a day', async () => {
  const statement = await parseCsv([
    `${HEADER},Balance`,
    '16/03/2026,Alder,-4.50,95.50',
    ',Birch,-9.00,86.50',
    '17/03/2026,Cedar,-2.00,84.50',
    ',Dune,-1.00,83.50',
  ]);

  expect(statement).toMatchObject({
    dates: ['2026-03-16', '2026-03-16', '2026-03-17', '2026-03-17'],
    warnings: [],
  });
});

describe('pending rows with a balance', () => {
  const HEADER = 'Date,Description,Status,Amount,Balance';
  const ROWS = [
    '16/03/2026,Alder,Completed,-4.50,-4.50',
    '17/03/2026,Bank deposit,Pending,4.50,0.00',
    '18/03/2026,Cedar,Pending,-2.00,0.00',
    '19/03/2026,Birch,Completed,9.00,9.00',
  ];

  it.each([
    ['oldest', ROWS],
    ['newest', [...ROWS].reverse()],
  ])('imports only those that a booked balance includes, %s first', async (_, rows) => {
    expect(await parseCsv([HEADER, ...rows])).toMatchObject({
      amounts: ['-4.50', '4.50', '9.00'],
      skippedRows: [{ reason: 'pending', text: expect.stringContaining('Cedar') }],
      warnings: [],
    });
  });

  it('skips one that follows the last booked row', async () => {
    const { amounts } = await parseCsv([HEADER, ...ROWS.slice(0, 2)]);

    expect(amounts).toEqual(['-4.50']);
  });
});

it('skips a row with an unknown status, no booking date and no balance', async () => {
  const { amounts } = await parseCsv([
    'Started Date,Completed Date,Description,Amount,State,Balance',
    '2026-03-16,2026-03-16,Alder,-4.50,Completed,95.50',
    '2026-03-17,,Birch,-9.00,Undone,',
  ]);

  expect(amounts).toEqual(['-4.50']);
});

it('counts a row with no amount and no booking date as pending', async () => {
  const { skippedRows } = await parseCsv([
    'Transaction Date,Booking Date,Description,Amount,Blocked,Balance',
    '2026-03-16,2026-03-16,Alder,-4.50,,95.50',
    '2026-03-17,,Birch,,-9.00,86.50',
  ]);

  expect(skippedRows).toMatchObject([{ reason: 'pending' }]);
});

it('names the other party of a payment request', async () => {
  const { rows } = await parseCsv(
    [
      'ID,Datetime,Type,Status,Note,From,To,Amount (total),Amount (fee),Funding Source,Destination',
      '1,2026-03-16T09:00:00,Charge,Complete,Taxi,A FRIEND,A CUSTOMER,- $4.50,,,',
      '2,2026-03-17T09:00:00,Charge,Complete,Rent,A CUSTOMER,A TENANT,+ $9.00,,,',
    ],
    { bankId: 'venmo' },
  );

  expect(rows.map(({ payee }) => payee)).toEqual(['A FRIEND', 'A TENANT']);
});

it('ignores a footer that has more delimiters than the header', async () => {
  const { skippedRows } = await parseCsv([
    'Date,Description,Amount',
    '16/03/2026,Alder,-4.50',
    'Customer services,,,',
  ]);

  expect(skippedRows).toEqual([]);
});
