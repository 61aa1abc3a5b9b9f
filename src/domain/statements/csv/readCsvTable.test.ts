import { readCsv } from '@test/support/parseCsv';
import { MAX_ROW_COUNT } from '@/constants/importLimits';
import { readCsvTable, truncateCsvTable } from './readCsvTable';

const HEADER = 'Date,Description,Amount';
const ROW = '16/03/2026,Alder Books,-4.50';
const CELLS = ROW.split(',');

describe('rows', () => {
  it.each([',', ';', '\t', '|', '~|~'])('splits at the delimiter %j', async (delimiter) => {
    const { rows } = await readCsv([HEADER, ROW].map((line) => line.replaceAll(',', delimiter)));

    expect(rows).toEqual([CELLS]);
  });

  it('prefers a semicolon to more frequent commas inside cells', async () => {
    const { rows } = await readCsv(['16.03.2026;Alder, Birch, Cedar, Dune;-4,50']);

    expect(rows).toEqual([['16.03.2026', 'Alder, Birch, Cedar, Dune', '-4,50']]);
  });

  it('accepts mixed line endings and drops empty rows', async () => {
    const { rows } = await readCsv(Buffer.from(`${HEADER}\r${ROW}\r\n\n,,\n${ROW}\n`));

    expect(rows).toEqual([CELLS, CELLS]);
  });

  it.each([
    ['a quote that is never closed', '"Alder Books', '"Alder Books'],
    ['unescaped quotes', '"The "Alder" Shop, Leeds"', 'The "Alder" Shop, Leeds'],
    ['a space before the opening quote', ' "Alder, Leeds"', 'Alder, Leeds'],
    ['a line break', '"Alder\nBooks"', 'Alder\nBooks'],
    ['a formula escape', '="0042"', '0042'],
    ['an apostrophe escape', "'0042", '0042'],
  ])('reads a cell with %s', async (_, cell, expected) => {
    const { rows } = await readCsv([HEADER, `15/03/2026,${cell},-1.00`, ROW]);

    expect(rows).toEqual([['15/03/2026', expected, '-1.00'], CELLS]);
  });

  it('does not merge the rows between two stray quotes', async () => {
    const { rowCount } = await readCsv([
      HEADER,
      '15/03/2026,"Alder,-1.00',
      ROW,
      '17/03/2026,Pizza 12",-9.00',
    ]);

    expect(rowCount).toBe(3);
  });

  it('splits a row that a spreadsheet saved as one cell', async () => {
    const { rows } = await readCsv([HEADER, '"16/03/2026,""Alder Books"",-4.50"']);

    expect(rows).toEqual([CELLS]);
  });

  it('keeps characters and multi-line cells whole in a large file', async () => {
    const { rows } = await readCsv([
      HEADER,
      ...Array(3000).fill('16/03/2026,"書店\n東京都渋谷区",-450'),
    ]);

    expect(rows).toEqual(Array(3000).fill(['16/03/2026', '書店\n東京都渋谷区', '-450']));
  });

  it('detects the encoding from a first accent late in the file', async () => {
    const { rows } = await readCsv([HEADER, ...Array(500).fill(ROW), '17/03/2026,Café,-3.00']);

    expect(rows.at(-1)[1]).toBe('Café');
  });
});

describe('header', () => {
  it('is found below a preamble that has a date and an amount', async () => {
    const { headerRow, rows } = await readCsv(['Balance,31/03/2026,95.50', HEADER, ROW]);

    expect({ headerRow, rows }).toEqual({ headerRow: HEADER.split(','), rows: [CELLS] });
  });

  it('is not that of a summary table', async () => {
    const { headerRow } = await readCsv([
      'Statement date,Amount due',
      '31/03/2026,4.50',
      HEADER,
      ROW,
    ]);

    expect(headerRow).toEqual(HEADER.split(','));
  });

  it('is not that of a footer', async () => {
    const { headerRow } = await readCsv([
      ...Array(5).fill(ROW),
      'Statement date,Amount due',
      '31/03/2026,22.50',
    ]);

    expect(headerRow).toBeNull();
  });

  it('is recognized in an unknown language', async () => {
    const { columns } = await readCsv(['Tarehe,Maelezo,Kiasi', ROW]);

    expect(columns[2]).toMatchObject({ header: 'Kiasi', sampleValue: '-4.50' });
  });

  it('is null when the first row is a transaction', async () => {
    expect((await readCsv([ROW, ROW])).headerRow).toBeNull();
  });
});

it('takes an account summary above rows with no header as the preamble', async () => {
  const { rows } = await readCsv(['Current account,****1234,31/03/2026,,95.50', ROW, ROW]);

  expect(rows).toEqual([CELLS, CELLS]);
});

it('accepts thousands of empty columns after the table', async () => {
  const { rowCount } = await readCsv([HEADER, ROW].map((line) => line + ','.repeat(10_000)));

  expect(rowCount).toBe(1);
});

describe('layoutKey', () => {
  it('is equal for files with the same header', async () => {
    const first = await readCsv(['Account 11111111', HEADER, ROW]);
    const second = await readCsv(['Account 22222222', HEADER, '17/04/2026,Birch Garage,-9.00']);

    expect(first.layoutKey).toBe(second.layoutKey);
  });

  it('differs when the columns are in another order', async () => {
    const first = await readCsv([HEADER, ROW]);
    const second = await readCsv(['Date,Amount,Description', '16/03/2026,-4.50,Alder Books']);

    expect(first.layoutKey).not.toBe(second.layoutKey);
  });
});

describe('failures', () => {
  it.each([
    ['empty-file', Buffer.alloc(0)],
    ['empty-file', Buffer.from(' \n,,\n')],
    ['no-rows', Buffer.from(HEADER)],
    ['corrupt-file', Buffer.from('PK\x03\x04\x14\0\0\0\x08\0xl/workbook.xml')],
  ])('rejects with %s', async (code, bytes) => {
    await expect(readCsv(bytes)).rejects.toMatchObject({ code });
  });

  it.each([
    ['binary data without a null byte', Uint8Array.from({ length: 255 }, (_, index) => index + 1)],
    ['a line of 1 MB', Buffer.from(`${HEADER}\n${ROW}${'0'.repeat(1_000_000)}`)],
    ['10,000 columns', Buffer.from(ROW + ',1'.repeat(10_000))],
  ])('rejects %s as corrupt', async (_, bytes) => {
    await expect(readCsv(bytes)).rejects.toMatchObject({ code: 'corrupt-file' });
  });

  it('rejects millions of lines that hold no digit', async () => {
    await expect(readCsv(Buffer.from(',\n'.repeat(2_000_000)))).rejects.toMatchObject({
      code: 'too-many-rows',
    });
  });

  it('rejects a file with one row too many', async () => {
    await expect(readCsv([HEADER, ...Array(MAX_ROW_COUNT + 1).fill(ROW)])).rejects.toMatchObject({
      code: 'too-many-rows',
    });
  });

  it('rejects a much larger file before it splits any row', async () => {
    const checkpoint = jest.fn().mockResolvedValue();

    const reading = readCsvTable(Buffer.from(`${ROW}\n`.repeat(MAX_ROW_COUNT * 2)), checkpoint);

    await expect(reading).rejects.toMatchObject({ code: 'too-many-rows' });
    expect(Math.max(...checkpoint.mock.calls.flat())).toBe(0);
  });

  it('stops when the checkpoint rejects', async () => {
    const error = new Error('Cancelled');

    await expect(readCsvTable(Buffer.from(ROW), () => Promise.reject(error))).rejects.toBe(error);
  });
});

it('truncates a table to its first rows', async () => {
  const table = await readCsv([HEADER, ROW, '17/03/2026,Birch Garage,-9.00']);

  expect(truncateCsvTable(table, 1)).toMatchObject({ rows: [CELLS], rowCount: 1 });
});
