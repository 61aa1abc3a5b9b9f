import { removeStatement } from '@/domain/accounts/removeStatement';
import { createCategorizer } from '@/domain/categorization/createCategorizer';
import { listTransactions } from '@/domain/transactions/partitions';
import {
  buildRow,
  buildSection,
  importSection,
  importSections,
} from '@test/support/importBuilders';

function buildExport(openingBalance, rows, closingBalance) {
  return buildSection({ openingBalance, rows, closingBalance, printedPeriod: null });
}

/** Each holds one of the two coffees of 10 November. */
const EARLIER_EXPORT = buildExport(
  '20.00',
  [buildRow({ date: '2026-11-09' }), buildRow()],
  '12.30',
);
const LATER_EXPORT = buildExport('12.30', [buildRow(), buildRow({ date: '2026-11-11' })], '4.60');

function countRows({ transactionsByMonth }) {
  return listTransactions(transactionsByMonth).length;
}

it.each([
  ['earlier', [EARLIER_EXPORT, LATER_EXPORT]],
  ['later', [LATER_EXPORT, EARLIER_EXPORT]],
])('keeps both identical rows of a split day with the %s export first', async (_name, sections) => {
  expect(countRows(await importSections(...sections))).toBe(4);
});

it('saves nothing when the renumbered export is imported again', async () => {
  const snapshot = await importSections(EARLIER_EXPORT, LATER_EXPORT);

  expect(await importSection(snapshot, LATER_EXPORT)).toBe(snapshot);
});

it('recognises the renumbered export after the other one is deleted', async () => {
  const stored = await importSections(EARLIER_EXPORT, LATER_EXPORT);
  const snapshot = removeStatement(
    stored,
    stored.statements[0].id,
    createCategorizer(stored, 'GB'),
  );

  expect(await importSection(snapshot, LATER_EXPORT)).toBe(snapshot);
});

it('skips the row when the balances show that the exports overlap', async () => {
  const overlappingExport = { ...LATER_EXPORT, openingBalance: '16.15', closingBalance: '8.45' };

  expect(countRows(await importSections(EARLIER_EXPORT, overlappingExport))).toBe(3);
});

it('skips shared rows that add up to zero', async () => {
  const sharedRows = [buildRow({ description: 'TOP-UP', amount: '3.85' }), buildRow()];

  const snapshot = await importSections(
    buildExport('7.70', [buildRow({ date: '2026-11-09' }), ...sharedRows], '3.85'),
    buildExport('3.85', [...sharedRows, buildRow({ date: '2026-11-11' })], '0.00'),
  );

  expect(countRows(snapshot)).toBe(4);
});
