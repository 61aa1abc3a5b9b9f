import assert from 'node:assert';
import fc from 'fast-check';
import { calculateHomeOverview } from '@/domain/cash-flow/homeOverview';
import { findInsights } from '@/domain/insights/findInsights';
import { calculateEmergencyFund } from '@/domain/net-worth/calculateEmergencyFund';
import { calculateNetWorth } from '@/domain/net-worth/calculateNetWorth';
import { calculateNetWorthTrend } from '@/domain/net-worth/calculateNetWorthTrend';
import { recomputePatterns } from '@/domain/patterns/recomputePatterns';
import { getHashFormat } from '@/domain/statements/import/rowHash';
import { findTransaction, listTransactions } from '@/domain/transactions/partitions';
import { openBackup, restoreBackup } from '@/services/backup';
import { findRecord } from '@/utils/records';
import { importWithDefaults } from '@dev/importWithDefaults';
import { createRandomGenerator } from '@dev/samples/createRandomGenerator';
import { SAMPLE_STATEMENTS } from '@dev/samples/sampleStatements';
import { TODAY } from '@test/support/builders';
import { createBackupFile } from '@test/support/createBackupFile';
import { createTestContext } from '@test/support/createTestContext';
import { COMMANDS, NoTargetError } from './commands';
import { createStatementFiles } from './statementFiles';

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(COMMANDS)) },
    { weight: 1, arbitrary: fc.constantFrom('importFile', 'deleteRow', 'undoRowDeletion') },
  ),
  seed: fc.noShrink(fc.noBias(fc.integer({ min: 1, max: 1_000_000_000 }))),
});

/** The store is JSON, so equal text means equal data. `toEqual` is too slow to run on every step. */
function expectSameData(actual, expected) {
  if (JSON.stringify(actual) !== JSON.stringify(expected)) {
    assert.deepStrictEqual(
      JSON.parse(JSON.stringify(actual)),
      JSON.parse(JSON.stringify(expected)),
    );
  }
}

/** Checks the references that restoring a backup does not. */
function expectValidReferences({ accounts, transactionsByMonth, subscriptions }) {
  const rows = listTransactions(transactionsByMonth);
  const rowIds = new Set(rows.map(({ id }) => id));
  const hasOneWayTransfer = ({ id, transferCounterpart: key }) =>
    key && findTransaction(transactionsByMonth, key)?.transferCounterpart?.id !== id;
  const hasOtherCurrency = (row) => row.currency !== findRecord(accounts, row.accountId)?.currency;
  const chargeIds = subscriptions.flatMap(({ transactionIds }) => transactionIds);

  expect(rows.filter(hasOneWayTransfer)).toEqual([]);
  expect(rows.filter(hasOtherCurrency)).toEqual([]);
  expect(chargeIds.filter((id) => !rowIds.has(id))).toEqual([]);
}

function expectUniqueHashes({ transactionsByMonth }) {
  const keys = listTransactions(transactionsByMonth).flatMap(({ accountId, hash, pdfRow }) =>
    (pdfRow ? [hash, pdfRow.hash] : [hash]).map((rowHash) => `${accountId} ${rowHash}`),
  );

  expect(new Set(keys).size).toBe(keys.length);
}

/** Each row of a statement is either one transaction or one recorded deletion. */
function expectCompleteStatements({ statements, transactionsByMonth }) {
  const rows = listTransactions(transactionsByMonth);
  for (const { id, format, rowCount, deletedRowHashes } of statements) {
    const storedCount = rows.filter(({ statementIds }) => statementIds.includes(id)).length;
    const deletedHashes = deletedRowHashes.filter((hash) => getHashFormat(hash) === format);

    expect(storedCount + deletedHashes.length).toBe(rowCount);
  }
}

function expectNoDeletedRows({ statements, transactionsByMonth }) {
  const isRecordedAsDeleted = ({ accountId, hash }) =>
    statements.some(
      (statement) => statement.accountId === accountId && statement.deletedRowHashes.includes(hash),
    );

  expect(listTransactions(transactionsByMonth).filter(isRecordedAsDeleted)).toEqual([]);
}

function calculateScreenFigures(snapshot) {
  calculateHomeOverview(snapshot, TODAY, undefined);
  findInsights(snapshot, TODAY);
  calculateNetWorth(snapshot);
  calculateNetWorthTrend(snapshot, TODAY, 12);
  calculateEmergencyFund(snapshot);
}

/** Rejects when a foreign key has no record. */
async function restoreOnNewPhone(snapshot) {
  const { bytes, key } = await createBackupFile(snapshot);
  const context = await createTestContext({ snapshot: null });
  await restoreBackup(context, await openBackup(context, { fileBytes: bytes, key }));
  return context.store.getSnapshot();
}

async function expectConsistentSnapshot(snapshot) {
  expectValidReferences(snapshot);
  expectUniqueHashes(snapshot);
  expectCompleteStatements(snapshot);
  expectNoDeletedRows(snapshot);
  expect(() => calculateScreenFigures(snapshot)).not.toThrow();
  expectSameData(await recomputePatterns(snapshot), snapshot);
  expectSameData(await restoreOnNewPhone(snapshot), snapshot);
}

async function runCommand(context, { commandName, seed }, state) {
  const getRandomInteger = createRandomGenerator(seed);

  function pick(items) {
    if (items.length === 0) {
      throw new NoTargetError();
    }
    return items[getRandomInteger(0, items.length - 1)];
  }

  try {
    await COMMANDS[commandName](context, { ...state, snapshot: context.store.getSnapshot(), pick });
  } catch (error) {
    if (!(error instanceof NoTargetError)) {
      throw error;
    }
  }
}

it('keeps the store consistent after each step of any sequence of services', async () => {
  const files = await createStatementFiles();
  const initialContext = await createTestContext();
  for (const file of files.slice(0, SAMPLE_STATEMENTS.length)) {
    await importWithDefaults(initialContext, file);
  }
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const context = await createTestContext({ snapshot: initialContext.store.getSnapshot() });
    const state = { files, deletedRows: [] };
    for (const step of steps) {
      await runCommand(context, step, state);
      await expectConsistentSnapshot(context.store.getSnapshot());
    }
  });

  await fc.assert(property, { seed: 3, numRuns: 25 });
});
