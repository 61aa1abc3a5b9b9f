import { screen } from 'expo-router/testing-library';
import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { renderApp } from '@test/support/renderApp';

it('shows a savings rate of 20% for income of 3000 and spend of 2400', async () => {
  const transactions = [
    buildTransaction({ merchant: 'Northwind', amount: '3000.00', categoryId: 'salary' }),
    buildTransaction({ merchant: 'Rent', amount: '-2000.00', categoryId: 'housing' }),
    buildTransaction({ amount: '-400.00' }),
  ];

  await renderApp({ snapshot: buildSnapshot({ transactions }) });

  expect(screen.getByRole('button', { name: 'Savings rate, 20%' })).toBeOnTheScreen();
});
