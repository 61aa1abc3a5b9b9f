import { listTransactions } from '@/domain/transactions/partitions';
import { importWithDefaults } from '@dev/importWithDefaults';
import { createFakeLanguageModel } from '@dev/stand-ins/fakeLanguageModel';
import { createTestContext } from '@test/support/createTestContext';
import { buildCsvFile, buildPdfFile, buildPlainCsvFile } from '@test/support/statementFiles';
import { confirmImport } from './confirmImport';
import { ImportCanceledError } from './importProgress';
import { chooseAccount } from './importReview';
import { readStatement } from './readStatement';
import { addModelCategories, prepareReview, reviseReview } from './reviewStatement';

async function reviewFile(file, contextOptions = {}) {
  const context = await createTestContext(contextOptions);
  return { context, review: await prepareReview(context, await readStatement(context, file)) };
}

function listRows({ store }) {
  return listTransactions(store.getSnapshot().transactionsByMonth);
}

async function importWithModel(generate, skipSignal = new AbortController().signal) {
  const file = buildCsvFile('Date,Description,Amount', '2026-11-20,ZZYZX,-12.00');
  const languageModel = { ...createFakeLanguageModel(), generate };
  const { context, review } = await reviewFile(file, { languageModel });
  await confirmImport(context, await addModelCategories(context, review, { skipSignal }));
  return context;
}

it('saves nothing before the review is confirmed', async () => {
  const { context } = await reviewFile(buildPlainCsvFile());

  expect(context.store.getSnapshot().accounts).toEqual([]);
});

it('saves the import in one commit', async () => {
  const { context, review } = await reviewFile(buildPlainCsvFile());
  const listener = jest.fn();
  context.store.subscribe(listener);

  await confirmImport(context, review);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('commits nothing for an identical file', async () => {
  const context = await createTestContext();
  await importWithDefaults(context, buildPlainCsvFile());
  const snapshot = context.store.getSnapshot();

  await importWithDefaults(context, buildPlainCsvFile());

  expect(context.store.getSnapshot()).toBe(snapshot);
});

it('deduplicates against rows that were committed after the review', async () => {
  const context = await createTestContext();
  await importWithDefaults(context, buildPlainCsvFile('2026-10-20'));
  const review = await prepareReview(context, await readStatement(context, buildPlainCsvFile()));
  await importWithDefaults(context, buildPlainCsvFile());

  expect(await confirmImport(context, review)).toEqual({ newRowCount: 0, duplicateRowCount: 1 });
});

it('saves once when the same review is confirmed twice', async () => {
  const { context, review } = await reviewFile(buildPlainCsvFile());

  await Promise.all([confirmImport(context, review), confirmImport(context, review)]);

  expect(listRows(context)).toHaveLength(1);
});

it('saves nothing when it is canceled', async () => {
  const { context, review } = await reviewFile(buildPlainCsvFile());

  const result = confirmImport(context, review, { signal: AbortSignal.abort() });

  await expect(result).rejects.toThrow(ImportCanceledError);
  expect(listRows(context)).toEqual([]);
});

it('merges the PDF of a period into the rows of its CSV', async () => {
  const context = await createTestContext();
  await importWithDefaults(context, buildPlainCsvFile());

  await importWithDefaults(context, await buildPdfFile());

  expect(listRows(context)).toMatchObject([{ description: 'TESCO STORES' }]);
});

it('gives each currency in a file its own account', async () => {
  const context = await createTestContext();
  const file = buildCsvFile(
    'Date,Description,Amount,Currency',
    '2026-11-20,TESCO,-1.00,GBP',
    '2026-11-21,LIDL,-2.00,EUR',
  );

  await importWithDefaults(context, file);

  const { accounts } = context.store.getSnapshot();
  expect(accounts.map(({ currency }) => currency).sort()).toEqual(['EUR', 'GBP']);
});

it('applies a correction to the next file with the same layout', async () => {
  const { context, review } = await reviewFile(buildPlainCsvFile('2026-10-20'));
  const overrides = { flipSigns: true };
  await confirmImport(context, await reviseReview(context, review, { overrides }));

  await importWithDefaults(context, buildPlainCsvFile());

  expect(listRows(context).map(({ amount }) => amount)).toEqual(['46.20', '46.20']);
});

it('applies the chosen bank to the next file with the same layout', async () => {
  const { context, review } = await reviewFile(buildPlainCsvFile('2026-10-20'));
  const bankProfile = context.bankProfiles.find(({ bankId }) => bankId === 'monzo');
  await confirmImport(context, await reviseReview(context, review, { bankProfile }));

  expect((await importWithDefaults(context, buildPlainCsvFile())).bankName).toBe('Monzo');
});

it('keeps the chosen account when the file is parsed again', async () => {
  const { context, review } = await reviewFile(buildPlainCsvFile());
  const [plan] = review.plans;
  const choice = chooseAccount(review, plan, { ...plan.account, name: 'Bills' });
  const renamedReview = await reviseReview(context, review, choice);

  const { plans } = await reviseReview(context, renamedReview, { overrides: { flipSigns: true } });

  expect(plans[0].account.name).toBe('Bills');
});

it("categorises an unknown merchant with the model's reply", async () => {
  const context = await importWithModel(async () => '1. Shopping');

  expect(listRows(context)).toMatchObject([{ categoryId: 'shopping', categorySource: 'model' }]);
});

it("stores the model's reply for later imports", async () => {
  const { store } = await importWithModel(async () => '1. Shopping');

  expect(store.getSnapshot().modelCategories).toMatchObject([{ categoryId: 'shopping' }]);
});

it('imports without the model when its step is skipped', async () => {
  const context = await importWithModel(async () => '1. Shopping', AbortSignal.abort());

  expect(listRows(context)).toMatchObject([{ categoryId: 'uncategorized' }]);
});
