import { screen } from 'expo-router/testing-library';
import { addNetWorthItem } from '@test/support/addNetWorthItem';
import { pressButton, renderApp, typeText } from '@test/support/renderApp';

it('totals a house, a loan and converted euro savings', async () => {
  await renderApp({ initialUrl: '/net-worth' });

  await addNetWorthItem({ name: 'House', value: '200000', kind: 'Property' });
  await addNetWorthItem({ name: 'Loan', value: '50000', kind: 'Loan or card' });
  await addNetWorthItem({ name: 'Savings', value: '10000', currencyName: 'Euro' });
  await pressButton(/Add a rate for EUR/);
  await typeText('1 EUR in GBP', '0.85');
  await pressButton('Save');

  expect(screen.getByText('£158,500.00')).toBeOnTheScreen();
});
