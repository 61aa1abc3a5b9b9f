import { parseCsv } from '@test/support/parseCsv';

const HEADER = 'Date,Description,Amount';
const ROWS = ['16/03/2026,Alder,-4.50', '17/03/2026,Birch,-9.00'];
const AMOUNTS = ['-4.50', '-9.00'];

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
