import { createCategorizer } from '@/domain/categorization/createCategorizer';
import { listTransactions } from '@/domain/transactions/partitions';
import {
  buildRow,
  buildSection,
  importSection,
  importSections,
} from '@test/support/importBuilders';
import { countStatementRows, removeStatement } from './removeStatement';

const CSV_SECTION = buildSection({ rows: [buildRow({ date: '2026-11-30' })] });
const PDF_SECTION = buildSection({
  format: 'pdf',
  rows: [buildRow({ date: '2026-12-01', description: 'CST CFE 4411' })],
  printedPeriod: { start: '2026-11-15', end: '2026-12-14' },
});

function removeLastStatement(snapshot) {
  return removeStatement(
    snapshot,
    snapshot.statements.at(-1).id,
    createCategorizer(snapshot, 'GB'),
  );
}

function importOverlappingStatements() {
  const rows = [buildRow(), buildRow({ date: '2026-11-20' }), buildRow({ date: '2026-11-21' })];
  return importSections(buildSection(), buildSection({ rows }));
}

it('keeps only the transactions that another statement contains', async () => {
  const { transactionsByMonth } = removeLastStatement(await importOverlappingStatements());

  expect(listTransactions(transactionsByMonth)).toMatchObject([buildRow()]);
});

it('counts the transactions that would go and those that would stay', async () => {
  const snapshot = await importOverlappingStatements();

  expect(countStatementRows(snapshot, snapshot.statements[1].id)).toEqual({
    exclusiveCount: 2,
    sharedCount: 1,
  });
});

it.each([
  ['PDF', PDF_SECTION, CSV_SECTION],
  ['CSV', CSV_SECTION, PDF_SECTION],
])('restores the %s row when the other format is deleted', async (_format, first, second) => {
  const snapshot = await importSections(first);

  const result = removeLastStatement(await importSection(snapshot, second));

  expect(result.transactionsByMonth).toStrictEqual(snapshot.transactionsByMonth);
});
