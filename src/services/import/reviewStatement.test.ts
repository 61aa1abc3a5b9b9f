import { importWithDefaults } from '@dev/importWithDefaults';
import { buildSnapshot } from '@test/support/builders';
import { createTestContext } from '@test/support/createTestContext';
import { buildCsvFile, buildPlainCsvFile } from '@test/support/statementFiles';

async function importDollarFile(context, date = '2026-11-21') {
  const file = buildCsvFile('Date,Description,Amount', `${date},WALMART,-$46.20`);
  const { review, warnings } = await importWithDefaults(context, file);
  return { currency: review.plans[0].account.currency, warnings };
}

it('proposes US dollars, with a warning, for dollar amounts and a home currency of GBP', async () => {
  expect(await importDollarFile(await createTestContext())).toEqual({
    currency: 'USD',
    warnings: ['ambiguous-currency'],
  });
});

it('proposes a home currency that has the dollar sign', async () => {
  const snapshot = buildSnapshot({ settings: { homeCurrency: 'CAD' } });

  expect(await importDollarFile(await createTestContext({ snapshot }))).toEqual({
    currency: 'CAD',
    warnings: [],
  });
});

it('keeps dollar amounts out of a GBP account with the same layout', async () => {
  const context = await createTestContext();
  await importWithDefaults(context, buildPlainCsvFile());

  expect((await importDollarFile(context)).currency).toBe('USD');
});

it('does not ask for the currency of an existing account', async () => {
  const context = await createTestContext();
  await importDollarFile(context, '2026-10-21');

  expect((await importDollarFile(context)).warnings).toEqual([]);
});

it('ignores a dollar sign in a description', async () => {
  const file = buildCsvFile('Date,Description,Amount', '2026-11-21,WALMART $60.00,-46.20');

  const { review } = await importWithDefaults(await createTestContext(), file);

  expect(review.plans[0].account.currency).toBe('GBP');
});
