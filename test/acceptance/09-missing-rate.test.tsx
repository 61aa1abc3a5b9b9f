import { screen } from 'expo-router/testing-library';
import { addNetWorthItem } from '@test/support/addNetWorthItem';
import { buildItem, buildNetWorthSnapshot } from '@test/support/netWorthBuilders';
import { renderApp } from '@test/support/renderApp';

it('names a currency without a rate and leaves its item out of the total', async () => {
  const items = [
    buildItem({ values: { '2026-11-01': '1000.00' } }),
    buildItem({ name: 'Loan', kind: 'debt', values: { '2026-11-01': '400.00' } }),
  ];
  await renderApp({ initialUrl: '/net-worth', snapshot: buildNetWorthSnapshot({ items }) });

  await addNetWorthItem({ name: 'US shares', value: '5000', currencyName: 'US dollar' });

  expect(screen.getByText('Add a rate for USD')).toBeOnTheScreen();
  expect(screen.getByText('US shares is left out of the total')).toBeOnTheScreen();
  expect(screen.getByText('£600.00')).toBeOnTheScreen();
});
