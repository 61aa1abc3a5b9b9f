import { screen } from 'expo-router/testing-library';
import { pressButton } from '@test/support/renderApp';
import { startImport } from '@test/support/startImport';
import { buildCsvFile } from '@test/support/statementFiles';

it.each([
  ['recent', 2026],
  ['year-old', 2025],
])('lists four charges of 9.99 on the 3rd as monthly, from %s statements', async (_age, year) => {
  const lines = ['08', '09', '10', '11'].map((month) => `${year}-${month}-03,NETFLIX.COM,-9.99`);
  await startImport([buildCsvFile('Date,Description,Amount', ...lines)]);
  await pressButton('Confirm');

  await pressButton('Subscriptions');

  expect(screen.getByRole('button', { name: 'Netflix' })).toHaveTextContent(/£9\.99.*Monthly/);
  expect(screen.getByText('1 subscription')).toBeOnTheScreen();
});
