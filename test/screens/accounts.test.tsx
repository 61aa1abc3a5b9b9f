import { screen } from 'expo-router/testing-library';
import {
  buildAccount,
  buildSnapshot,
  buildStatement,
  buildTransaction,
} from '@test/support/builders';
import { pressButton, pressControl, renderApp, typeText } from '@test/support/renderApp';

function openAccounts(initialUrl = '/accounts') {
  const snapshot = buildSnapshot({
    accounts: [buildAccount(), buildAccount({ id: 'card', name: 'Amex', type: 'credit_card' })],
    statements: [buildStatement({ closingBalance: '1840.18', rowCount: 2 })],
    transactions: [buildTransaction(), buildTransaction()],
  });
  return renderApp({ initialUrl, snapshot });
}

/** Testing Library's own check also honours `accessibilityViewIsModal`, which Android ignores. */
function hasHiddenAncestor({ parent }) {
  return parent !== null && (parent.props['aria-hidden'] === true || hasHiddenAncestor(parent));
}

it('lists an account with its type, months and balance', async () => {
  await openAccounts();

  expect(screen.getByRole('button', { name: /Monzo Current/ })).toHaveTextContent(
    /Current\sNov 2026.*£1,840.18/,
  );
});

it('says how many transactions go with a statement, then deletes them', async () => {
  const app = await openAccounts();
  await pressButton('Delete statement.csv');
  expect(screen.getByText(/deletes 2 transactions/)).toBeOnTheScreen();

  await pressButton('Delete statement');

  expect((await app.readStoredSnapshot()).transactionsByMonth).toEqual({});
});

it('hides the screen from screen readers while a dialog is open', async () => {
  await openAccounts();
  const row = screen.getByRole('button', { name: /Monzo Current/ });

  await pressButton('Delete statement.csv');

  expect(hasHiddenAncestor(row)).toBe(true);
});

it('exposes the screen to screen readers again when a dialog closes', async () => {
  await openAccounts();
  const row = screen.getByRole('button', { name: /Monzo Current/ });
  await pressButton('Delete statement.csv');

  await pressButton('Cancel');

  expect(hasHiddenAncestor(row)).toBe(false);
});

it('renames an account', async () => {
  await openAccounts('/accounts/current');
  await pressButton('Edit account');

  await typeText('Name', 'Everyday');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Everyday' })).toBeOnTheScreen();
});

it('updates a generated name when the type changes', async () => {
  await openAccounts('/accounts/current/edit');

  await pressButton(/^Type/);
  await pressControl('radio', /Savings/);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Monzo Savings');
});

it("rejects another account's name", async () => {
  await openAccounts('/accounts/current/edit');

  await typeText('Name', ' amex ');
  await pressButton('Save');

  expect(screen.getByText('Another account has this name.')).toBeOnTheScreen();
});

it('returns to the list without a deleted account', async () => {
  await openAccounts();
  await pressButton(/Monzo Current/);

  await pressButton('Delete account');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: /Amex/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Monzo Current/)).toBeNull();
});
