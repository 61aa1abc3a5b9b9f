import { screen } from 'expo-router/testing-library';
import { listTransactions } from '@/domain/transactions/partitions';
import { pressButton, pressControl } from '@test/support/renderApp';
import { startImport } from '@test/support/startImport';
import { buildMonzoFile } from '@test/support/statementFiles';

it('reviews a CSV of 50 rows with its bank, and lists them after Confirm', async () => {
  const app = await startImport([buildMonzoFile(50)]);
  expect(screen.getByLabelText('50 new rows')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Bank, Monzo' })).toBeOnTheScreen();

  await pressButton('Confirm');
  await pressControl('tab', 'Transactions');

  expect(screen.getByText('50 in total')).toBeOnTheScreen();
  expect(listTransactions((await app.readStoredSnapshot()).transactionsByMonth)).toHaveLength(50);
});
