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

it('ignores a footer that has more delimiters than the header', async () => {
  const { skippedRows } = await parseCsv([
    'Date,Description,Amount',
    '16/03/2026,Alder,-4.50',
    'Customer services,,,',
  ]);

  expect(skippedRows).toEqual([]);
});
