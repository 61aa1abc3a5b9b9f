import { screen } from 'expo-router/testing-library';
import { recomputePatterns } from '@/domain/patterns/recomputePatterns';
import { pressButton, renderApp } from '@test/support/renderApp';
import {
  buildCharge,
  buildCharges,
  buildDetectedSnapshot,
} from '@test/support/subscriptionBuilders';

async function renderInsights(rows = [...buildCharges(), ...buildCharges({ accountId: 'card' })]) {
  const snapshot = await recomputePatterns(buildDetectedSnapshot(rows));
  return renderApp({ initialUrl: '/insights', snapshot });
}

it('offers an import when there is no statement', async () => {
  await renderInsights([]);

  expect(screen.getByRole('button', { name: 'Import a statement' })).toBeOnTheScreen();
});

it('totals the possible leaks', async () => {
  await renderInsights();

  expect(screen.getByText('£119.88 a year')).toBeOnTheScreen();
});

it('opens the transactions behind an insight', async () => {
  await renderInsights();

  await pressButton('See 8 transactions');

  expect(screen.getByText(/^8 transactions/)).toBeOnTheScreen();
});

it.each(['Undo', 'Restore 1 dismissed insight'])(
  'brings back a dismissed insight with "%s"',
  async (label) => {
    await renderInsights();
    await pressButton('Dismiss: You pay for Netflix twice');
    expect(screen.getByText("You're all caught up")).toBeOnTheScreen();

    await pressButton(label);

    expect(screen.getByRole('heading', { name: 'You pay for Netflix twice' })).toBeOnTheScreen();
  },
);

it('leads to the matched transfers', async () => {
  const transfer = { merchant: 'Transfer to savings', categoryId: 'transfers' };
  await renderInsights([
    buildCharge('2026-11-10', { ...transfer, amount: '-300.00' }),
    buildCharge('2026-11-10', { ...transfer, amount: '300.00', accountId: 'savings' }),
  ]);
  expect(screen.getByText('1 transfer matched')).toBeOnTheScreen();

  await pressButton('Review transfers');

  expect(screen).toHavePathname('/transfers');
});
