import fc from 'fast-check';
import { REQUIRED_CATEGORY_IDS } from '@/constants/categories';
import { listTransactions } from '@/domain/transactions/partitions';
import { loadSampleData } from '@dev/samples/loadSampleData';
import { createBackupFile } from '@test/support/createBackupFile';
import { createTestContext } from '@test/support/createTestContext';
import { deleteAccount, deleteStatement } from './accounts';
import { openBackup } from './backup';
import { deleteCategory } from './categories';
import { askQuestion } from './chat';
import { saveRule } from './rules';
import { cancelSubscription } from './subscriptions';
import { deleteTransaction, editTransaction, restoreTransaction } from './transactions';

function listPairedRows({ transactionsByMonth }) {
  return listTransactions(transactionsByMonth).filter((row) => row.transferCounterpart);
}

function listDeletableCategories({ categories }) {
  return categories.filter(({ id }) => !REQUIRED_CATEGORY_IDS.includes(id));
}

const EDITS = {
  deleteAccount: {
    listTargets: ({ accounts }) => accounts,
    applyEdit: (context, { id }) => deleteAccount(context, id),
  },
  deleteStatement: {
    listTargets: ({ statements }) => statements,
    applyEdit: (context, { id }) => deleteStatement(context, id),
  },
  deleteCategory: {
    listTargets: listDeletableCategories,
    applyEdit: (context, { id }) => deleteCategory(context, id),
  },
  saveRule: {
    listTargets: listDeletableCategories,
    applyEdit: (context, { id }) => saveRule(context, { patternText: 'tesco', categoryId: id }),
  },
  cancelSubscription: {
    listTargets: ({ subscriptions }) => subscriptions,
    applyEdit: (context, { id }) => cancelSubscription(context, id),
  },
  deletePairedRow: { listTargets: listPairedRows, applyEdit: deleteTransaction },
  recategorizePairedRow: {
    listTargets: listPairedRows,
    applyEdit: (context, key) =>
      editTransaction(context, { key, changes: { categoryId: 'uncategorized' } }),
  },
  undoDeletionAfterStatementIsDeleted: {
    listTargets: listPairedRows,
    applyEdit: async (context, row) => {
      await deleteTransaction(context, row);
      await deleteStatement(context, row.statementIds[0]);
      await restoreTransaction(context, row);
    },
  },
};

// Restore refuses a dangling reference, so a service that left one would make backups unusable.
it('opens a backup that was made after any sequence of edits', async () => {
  const sampleContext = await createTestContext({ snapshot: null });
  await loadSampleData(sampleContext);
  await askQuestion(sampleContext, { id: 'question', text: 'Where did my money go last month?' });
  const stepArbitrary = fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(1000));

  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 6 }), async (steps) => {
    const context = await createTestContext({ snapshot: sampleContext.store.getSnapshot() });
    for (const [editName, targetIndex] of steps) {
      const { listTargets, applyEdit } = EDITS[editName];
      const targets = listTargets(context.store.getSnapshot());
      if (targets.length > 0) {
        await applyEdit(context, targets[targetIndex % targets.length]);
      }
    }
    const { bytes, key } = await createBackupFile(context.store.getSnapshot());

    const { snapshot } = await openBackup(context, { fileBytes: bytes, key });

    expect(snapshot).toEqual(context.store.getSnapshot());
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});
