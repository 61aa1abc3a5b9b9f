import { screen } from 'expo-router/testing-library';
import { pressButton, pressControl } from '@test/support/renderApp';
import { startImport } from '@test/support/startImport';
import { buildMonzoFile } from '@test/support/statementFiles';

it('reports 50 duplicates and no new rows when the same file is imported again', async () => {
  await startImport([buildMonzoFile(50)]);
  await pressButton('Confirm');
  await pressControl('tab', 'Settings');
  await pressButton(/Accounts & Statements/);

  await pressButton('Import a statement');

  expect(screen.getByLabelText('50 duplicates skipped')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 new rows')).toBeOnTheScreen();
});
