// The fixtures are data as version 1 wrote it. Never regenerate them: add a migration instead.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import isEmpty from 'lodash/isEmpty';
import { parseRecoveryCode } from '@/domain/backup/recoveryCode';
import { calculateMonthlyTotals } from '@/domain/cash-flow/totals';
import { calculateNetWorth } from '@/domain/net-worth/calculateNetWorth';
import { listTransactions } from '@/domain/transactions/partitions';
import { openBackup } from '@/services/backup';
import { importWithDefaults } from '@dev/importWithDefaults';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { createMemoryFileSystem } from '@dev/stand-ins/memoryFileSystem';
import { createTestContext } from '@test/support/createTestContext';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/format-v1');
const RECOVERY_CODE = 'KRMD M62C 80MM 6ZBN 6D36 YKYC Q0QZ';

function readFixture(...pathSegments) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, ...pathSegments));
}

async function openFixtureStore() {
  const fileNames = readdirSync(path.join(FIXTURE_DIRECTORY, 'store'));
  const files = new Map(fileNames.map((name) => [name, readFixture('store', name).toString()]));
  const context = await createTestContext({
    snapshot: null,
    fileSystem: createMemoryFileSystem(files),
  });
  return { context, snapshot: context.store.getSnapshot() };
}

it('opens with every table filled', async () => {
  const { snapshot } = await openFixtureStore();

  expect(Object.keys(snapshot).filter((name) => isEmpty(snapshot[name]))).toEqual([]);
});

it("keeps the user's edits", async () => {
  const { snapshot } = await openFixtureStore();

  expect(listTransactions(snapshot.transactionsByMonth)).toContainEqual(
    expect.objectContaining({ merchant: 'Weekly shop', categoryId: 'gifts', note: 'Party 🎉' }),
  );
});

it('gives the same monthly totals', async () => {
  const { spend, income } = calculateMonthlyTotals((await openFixtureStore()).snapshot, '2026-11');

  expect([spend.toFixed(2), income.toFixed(2)]).toEqual(['64.69', '3102.00']);
});

it('gives the same net worth', async () => {
  expect(calculateNetWorth((await openFixtureStore()).snapshot).total.toFixed(2)).toBe('9502.00');
});

it('still recognises the rows of an imported file as duplicates', async () => {
  const { context } = await openFixtureStore();

  const result = await importWithDefaults(
    context,
    createMemoryFile('current.csv', readFixture('current.csv')),
  );

  expect(result.newRowCount).toBe(0);
});

it('opens a backup with the same tables as the store', async () => {
  const { context, snapshot } = await openFixtureStore();
  const fileBytes = new Uint8Array(readFixture('backup.pocketfold'));

  const backup = await openBackup(context, {
    fileBytes,
    key: parseRecoveryCode(RECOVERY_CODE).key,
  });

  expect(backup.snapshot).toEqual(snapshot);
});
