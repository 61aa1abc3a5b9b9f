import { screen } from 'expo-router/testing-library';
import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { pressButton, pressControl, renderApp, typeText } from '@test/support/renderApp';

function openRoute(initialUrl) {
  return renderApp({ initialUrl, snapshot: buildSnapshot({ transactions: [buildTransaction()] }) });
}

async function addCategory(name) {
  await openRoute('/categories');
  await pressButton('Add category');
  await typeText('Name', name);
  await pressButton('Save');
}

it('lists a new category', async () => {
  await addCategory('Pets');

  expect(screen.getByRole('button', { name: /Pets/ })).toBeOnTheScreen();
});

it('refuses a duplicate category name', async () => {
  await addCategory(' groceries');

  expect(screen.getByText('You already have a category with this name.')).toBeOnTheScreen();
});

it('says how many transactions deleting a category moves', async () => {
  await openRoute('/categories/groceries');

  await pressButton('Delete category');

  expect(screen.getByText('1 transaction will move to Uncategorised.')).toBeOnTheScreen();
});

it('lists a new rule with its hit count', async () => {
  await openRoute('/rules');
  await pressButton('Add rule');
  await typeText('Merchant name contains', 'Tesco');
  await pressButton('Category, Choose');
  await pressControl('radio', /Shopping/);

  await pressButton('Save');

  expect(screen.getByText('Shopping · 1 match')).toBeOnTheScreen();
});
