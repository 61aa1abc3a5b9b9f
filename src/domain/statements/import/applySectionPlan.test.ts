import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { listTransactions, updateTransactions } from '@/domain/transactions/partitions';
import { removeTransaction } from '@/domain/transactions/removeTransaction';
import { addDaysToDate } from '@/utils/dates';
import { buildAccount, buildSnapshot } from '@test/support/builders';
import {
  buildRow,
  buildSection,
  importSection,
  importSections,
} from '@test/support/importBuilders';

const CSV_ROW = buildRow({ date: '2026-10-31', description: 'TESCO STORES 3297' });
const PDF_ROW = buildRow({ date: '2026-11-02', description: 'TSC STR 3297' });
const CSV_SECTION = buildSection({
  rows: [CSV_ROW],
  printedPeriod: { start: '2026-10-01', end: '2026-11-30' },
});
const PDF_SECTION = buildSection({ format: 'pdf', rows: [PDF_ROW] });

function listRows({ transactionsByMonth }) {
  return listTransactions(transactionsByMonth);
}

function editRows(snapshot, changes) {
  const transactionsByMonth = updateTransactions(snapshot.transactionsByMonth, (row) => ({
    ...row,
    ...changes,
  }));
  return { ...snapshot, transactionsByMonth };
}

it('saves nothing for an identical file', async () => {
  const snapshot = await importSections(buildSection());

  expect(await importSection(snapshot, buildSection())).toBe(snapshot);
});

it('records every statement that contains a row', async () => {
  const longerSection = buildSection({ rows: [buildRow(), buildRow({ date: '2026-11-20' })] });

  const snapshot = await importSections(buildSection(), longerSection);

  expect(listRows(snapshot)[0].statementIds).toEqual(snapshot.statements.map(({ id }) => id));
});

it.each([
  ['CSV', [CSV_SECTION, PDF_SECTION]],
  ['PDF', [PDF_SECTION, CSV_SECTION]],
])('keeps the CSV version of a row when the %s is first', async (_format, sections) => {
  const { transactionsByMonth } = await importSections(...sections);

  expect(transactionsByMonth).toEqual({
    '2026-10': [
      expect.objectContaining({ ...CSV_ROW, merchant: 'Tesco', categoryId: 'groceries' }),
    ],
  });
});

it("keeps the user's edits when a CSV row replaces a PDF row", async () => {
  const edits = {
    merchant: 'Corner shop',
    categoryId: 'gifts',
    categorySource: 'user',
    note: 'Flowers',
    excluded: true,
  };
  const snapshot = editRows(await importSections(PDF_SECTION), edits);

  expect(listRows(await importSection(snapshot, CSV_SECTION))).toMatchObject([edits]);
});

it('leaves the stored row unchanged when its match is imported anyway', async () => {
  const snapshot = await importSections(PDF_SECTION);
  const forcedHashes = [CSV_SECTION.rows[0].hash];

  const result = await importSection(snapshot, CSV_SECTION, { forcedHashes });

  expect(listRows(result)).toContain(listRows(snapshot)[0]);
});

it('copies a deletion to an overlapping statement', async () => {
  const snapshot = await importSections(buildSection());
  const [deletedRow] = listRows(snapshot);
  const longerSection = buildSection({ rows: [buildRow(), buildRow({ date: '2026-11-20' })] });

  const { statements } = await importSection(
    removeTransaction(snapshot, deletedRow),
    longerSection,
  );

  expect(statements[1].deletedRowHashes).toEqual([deletedRow.hash]);
});

it('counts a hit for each new row that a rule categorises', async () => {
  const rules = [{ id: 'rule', merchantPattern: 'costa', categoryId: 'gifts', hits: 1 }];
  const section = buildSection({ rows: [buildRow(), buildRow(), CSV_ROW] });

  expect((await importSection(buildSnapshot({ rules }), section)).rules[0].hits).toBe(3);
});

it('gives an account the bank and the last digits that it lacked', async () => {
  const accounts = [buildAccount({ bankId: null, bankName: null })];

  const snapshot = await importSection(
    buildSnapshot({ accounts }),
    buildSection({ lastFourDigits: '1234' }),
  );

  expect(snapshot.accounts).toMatchObject([{ bankName: 'Monzo', lastFourDigits: '1234' }]);
});

it("stores only the last digits of an account number in the file's name", async () => {
  const origin = { ...buildSection().origin, fileName: '50912368_20261201.csv' };

  const { statements } = await importSections(buildSection({ origin, lastFourDigits: '2368' }));

  expect(statements[0].fileName).toBe('••••2368_20261201.csv');
});

it('gives a new account the bank that the file was last read with', async () => {
  const { accounts } = await importSections(buildSection({ bankProfile: null }));

  expect(accounts).toMatchObject([{ bankId: null, bankName: null }]);
});

it('stores exactly the CSV rows of a period imported in both formats, in either order', async () => {
  const purchaseArbitrary = fc.record({
    dayIndex: fc.nat(26),
    postingDelayDays: fc.nat(3),
    amount: fc.constantFrom('-2.90', '-3.85'),
    description: fc.constantFrom('COSTA COFFEE', 'TESCO STORES'),
  });
  const serializeRows = (rows) => rows.map((row) => [row.date, row.amount, row.description].join());

  await fc.assert(
    fc.asyncProperty(
      fc.array(purchaseArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
      fc.boolean(),
      async (purchases, isPdfFirst) => {
        const csvRows = sortBy(purchases, 'dayIndex').map((purchase) => ({
          ...purchase,
          date: addDaysToDate('2026-11-01', purchase.dayIndex),
        }));
        const pdfRows = csvRows.map((row) => ({
          ...row,
          date: addDaysToDate(row.date, row.postingDelayDays),
        }));
        const sections = [
          buildSection({ rows: csvRows }),
          buildSection({ format: 'pdf', rows: sortBy(pdfRows, 'date') }),
        ];

        const snapshot = await importSections(...(isPdfFirst ? sections.reverse() : sections));

        expect(serializeRows(listRows(snapshot))).toEqual(serializeRows(csvRows));
      },
    ),
    { seed: 3 },
  );
});
