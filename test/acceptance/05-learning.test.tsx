import { listTransactions } from '@/domain/transactions/partitions';
import { createMemoryFile } from '@dev/stand-ins/memoryFile';
import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { createFakePicker } from '@test/support/createFakePicker';
import { pressButton, pressControl, renderApp } from '@test/support/renderApp';

it("applies a corrected category to the merchant's other rows and to a new import", async () => {
  const transactions = ['-3.10', '-3.20', '-3.30'].map((amount) =>
    buildTransaction({ merchant: 'Zorblat', amount, categoryId: 'shopping' }),
  );
  const file = createMemoryFile(
    'december.csv',
    'Date,Description,Amount\n2026-12-01,SQ *ZORBLAT 0421,-3.40',
  );
  const app = await renderApp({
    initialUrl: '/transactions',
    snapshot: buildSnapshot({ transactions }),
    documentPicker: createFakePicker(file),
  });

  await pressButton(/3.10/);
  await pressButton('Category, Shopping');
  await pressControl('radio', /Eating out/);
  await pressButton('Apply to all');
  await pressButton('Back');
  await pressControl('tab', 'Home');
  await pressButton('Import');
  await pressButton('Confirm');

  const rows = listTransactions((await app.readStoredSnapshot()).transactionsByMonth);
  expect(rows.map(({ categoryId }) => categoryId)).toEqual(Array(4).fill('eating-out'));
});
