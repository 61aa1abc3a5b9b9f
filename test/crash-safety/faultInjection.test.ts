import isEqual from 'lodash/isEqual';
import { listTransactions } from '@/domain/transactions/partitions';
import { deleteStatement } from '@/services/accounts';
import { restoreBackup } from '@/services/backup';
import { saveRule } from '@/services/rules';
import { deleteTransaction, editTransaction } from '@/services/transactions';
import { openStore } from '@/storage/openStore';
import { importWithDefaults } from '@dev/importWithDefaults';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { createMemoryFileSystem } from '@dev/stand-ins/memoryFileSystem';
import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { createTestContext } from '@test/support/createTestContext';
import { createFaultyFileSystem, FAULTS } from './createFaultyFileSystem';

const CSV =
  'Date,Description,Amount\n2026-09-20,NETFLIX.COM,-9.99\n2026-10-20,NETFLIX.COM,-9.99\n2026-11-20,NETFLIX.COM,-9.99';
const OLD_SNAPSHOT = buildSnapshot({
  transactions: [buildTransaction({ date: '2026-10-05' }), buildTransaction()],
});
const BACKUP_SNAPSHOT = buildSnapshot({
  transactions: [buildTransaction({ date: '2025-01-05' })],
  settings: { homeCurrency: 'EUR' },
});
const [FIRST_ROW] = listTransactions(OLD_SNAPSHOT.transactionsByMonth);

const ACTIONS = {
  'an import': (context) => importWithDefaults(context, createMemoryFile('card.csv', CSV)),
  'an edit': (context) => editTransaction(context, { key: FIRST_ROW, changes: { note: 'Edited' } }),
  'apply to all': (context) => saveRule(context, { patternText: 'tesco', categoryId: 'shopping' }),
  'a transaction delete': (context) => deleteTransaction(context, FIRST_ROW),
  'a statement delete': (context) => deleteStatement(context, 'statement'),
  'a restore': (context) => restoreBackup(context, { snapshot: BACKUP_SNAPSHOT }),
  'an erase': (context) => context.store.erase(),
};

/** Runs `runAction` on `OLD_SNAPSHOT` with one fault, then restarts on the files that are left. */
async function runWithFault(runAction, fault, operationIndex) {
  const files = new Map();
  const fileSystem = createFaultyFileSystem(files);
  let idCount = 0;
  const context = await createTestContext({ fileSystem, generateId: () => `id-${(idCount += 1)}` });
  // A second generation gives the action obsolete files to delete.
  await context.store.commit(() => OLD_SNAPSHOT);

  fileSystem.scheduleFault(fault, operationIndex);
  await Promise.allSettled([runAction(context)]);

  async function restartApp() {
    return openStore({ ...context, fileSystem: createMemoryFileSystem(files) });
  }
  return { restartApp, hasInjectedFault: fileSystem.hasInjectedFault() };
}

async function runAtEveryOperation(runAction, fault) {
  const runs = [];
  for (let operationIndex = 0; ; operationIndex += 1) {
    const run = await runWithFault(runAction, fault, operationIndex);
    if (!run.hasInjectedFault) {
      return runs;
    }
    runs.push(run);
  }
}

describe.each(Object.entries(ACTIONS))('during %s', (_name, runAction) => {
  async function createStateClassifier() {
    const cleanRun = await runWithFault(runAction, 'fail', Infinity);
    const newSnapshot = (await cleanRun.restartApp()).getSnapshot();
    expect(newSnapshot).not.toEqual(OLD_SNAPSHOT);
    return (snapshot) =>
      [OLD_SNAPSHOT, newSnapshot].some((expected) => isEqual(snapshot, expected));
  }

  it.each(FAULTS)(
    'the fault "%s" at any file operation leaves the old state or the new one',
    async (fault) => {
      const isWholeState = await createStateClassifier();

      const runs = await runAtEveryOperation(runAction, fault);
      const stores = await Promise.all(runs.map((run) => run.restartApp()));

      expect(new Set(stores.map((store) => isWholeState(store.getSnapshot())))).toEqual(
        new Set([true]),
      );
    },
  );

  it.each(FAULTS)('a commit after the fault "%s" and a restart is stored', async (fault) => {
    expect.hasAssertions();
    for (const { restartApp } of await runAtEveryOperation(runAction, fault)) {
      const store = await restartApp();

      await store.commit(() => ({ dismissedInsightIds: ['later'] }));

      expect((await restartApp()).getSnapshot()).toEqual(store.getSnapshot());
    }
  });
});
