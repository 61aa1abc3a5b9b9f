import { screen } from 'expo-router/testing-library';
import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { buildItem, buildNetWorthSnapshot, buildRate } from '@test/support/netWorthBuilders';
import { pressButton, pressControl, renderApp, typeText } from '@test/support/renderApp';

it('returns to onboarding with no data after ERASE is typed', async () => {
  const snapshot = buildNetWorthSnapshot({
    transactions: [buildTransaction()],
    items: [buildItem({ values: { '2026-11-01': '1000.00' } })],
    fxRates: [buildRate()],
  });
  const app = await renderApp({ snapshot });

  await pressControl('tab', 'Settings');
  await pressButton('Erase all data');
  await typeText('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');

  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
  expect(await app.fileSystem.listFileNames()).toEqual([]);
  expect(app.keyValueStore.getItems()).toEqual({});

  await pressButton('Continue');
  await pressButton('Continue with GBP');
  await pressButton('Skip');

  expect(screen.getByText('Import your first statement')).toBeOnTheScreen();
  await pressControl('tab', 'Net Worth');
  expect(screen.getByText("See what you're worth")).toBeOnTheScreen();
  expect(await app.readStoredSnapshot()).toEqual(buildSnapshot());
});
