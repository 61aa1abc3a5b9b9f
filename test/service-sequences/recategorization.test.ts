import { listTransactions } from '@/domain/transactions/partitions';
import { deleteStatement, updateAccount } from '@/services/accounts';
import { deleteRule, saveRule } from '@/services/rules';
import { transactionSchema } from '@/storage/schemas/transactions';
import { importWithDefaults } from '@dev/importWithDefaults';
import { createTestContext } from '@test/support/createTestContext';
import { buildCsvFile, buildPdfFile } from '@test/support/statementFiles';

const HEADER = 'Date,Type,Payee,Reference,Amount';

async function importRow(line) {
  const context = await createTestContext();
  await importWithDefaults(context, buildCsvFile(HEADER, line));
  return context;
}

function getStoredRow({ store }) {
  return listTransactions(store.getSnapshot().transactionsByMonth)[0];
}

it('restores the category from the type column when a rule is deleted', async () => {
  const context = await importRow('2026-11-20,Pot transfer,Holiday,,-200.00');
  await saveRule(context, { id: 'rule', patternText: 'holiday', categoryId: 'gifts' });

  await deleteRule(context, 'rule');

  expect(getStoredRow(context).categoryId).toBe('transfers');
});

it('keeps the category from the type column when the account type changes', async () => {
  const context = await importRow('2026-11-20,Pot transfer,Holiday,,200.00');
  const details = { name: 'Savings', type: 'savings', currency: 'GBP' };

  await updateAccount(context, { accountId: getStoredRow(context).accountId, details });

  expect(getStoredRow(context).categoryId).toBe('transfers');
});

it("takes the PDF's merchant when the CSV that named the payee is deleted", async () => {
  const context = await importRow('2026-11-20,Card,Zorblat,Weekly box,-46.20');
  await importWithDefaults(context, await buildPdfFile());

  await deleteStatement(context, context.store.getSnapshot().statements[0].id);

  expect(getStoredRow(context).merchant).toBe('Tesco');
});

it('accepts the payee and type of a row in a backup', async () => {
  const context = await importRow('2026-11-20,Card,Zorblat,Weekly box,-46.20');

  expect(transactionSchema.parse(getStoredRow(context))).toMatchObject({
    payee: 'Zorblat',
    typeLabel: 'Card',
  });
});
