import Papa from 'papaparse';
import { BUILT_IN_CATEGORIES } from '@/constants/categories';
import { skipCheckpoint } from '@/utils/chunks';
import { buildAccount, buildSnapshot, buildTransaction } from '@test/support/builders';
import { formatTransactionsCsv } from './formatTransactionsCsv';

async function exportRows(transactionOverrides, tables = {}) {
  const transactions = transactionOverrides.map(buildTransaction);
  const csv = await formatTransactionsCsv(
    buildSnapshot({ transactions, ...tables }),
    skipCheckpoint,
  );
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

it('writes names instead of IDs, and the amount as a plain number', async () => {
  expect(await exportRows([{ note: 'Crème, "extra"' }])).toEqual([
    {
      Date: '2026-11-15',
      Account: 'Monzo Current',
      Merchant: 'Tesco',
      Description: 'TESCO',
      Amount: '-10.00',
      Currency: 'GBP',
      Category: 'Groceries',
      Excluded: 'No',
      Note: 'Crème, "extra"',
    },
  ]);
});

it('writes every row across chunk boundaries', async () => {
  const notes = Array.from({ length: 501 }, (_, index) => String(index));

  const rows = await exportRows(notes.map((note) => ({ note })));

  expect(rows.map((row) => row.Note)).toEqual(notes);
});

it.each([
  ['=1+1', "'=1+1"],
  ['+1+1', "'+1+1"],
  ['-1+1', "'-1+1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['＝1+1', "'＝1+1"],
  ['\t=1+1', "' =1+1"],
  ['a\r\n=1+1', 'a =1+1'],
  ['a;=1+1', "a;'=1+1"],
  ['a;"=1+1"', 'a;\'"=1+1"'],
  ['Co-op + more', 'Co-op + more'],
])('writes the description %j as %j', async (description, expected) => {
  const [row] = await exportRows([{ description }]);

  expect(row.Description).toBe(expected);
});

it.each(['Account', 'Merchant', 'Category', 'Note'])('escapes a formula in %s', async (column) => {
  const [row] = await exportRows([{ merchant: '=A1', note: '=A1' }], {
    accounts: [buildAccount({ name: '=A1' })],
    categories: BUILT_IN_CATEGORIES.map((category) => ({ ...category, name: '=A1' })),
  });

  expect(row[column]).toBe("'=A1");
});
