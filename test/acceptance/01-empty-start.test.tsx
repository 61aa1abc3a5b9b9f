import { screen } from 'expo-router/testing-library';
import { pressButton, renderApp } from '@test/support/renderApp';

it('shows the import card and no figures after onboarding is skipped', async () => {
  await renderApp({ snapshot: null });

  await pressButton('Continue');
  await pressButton('Continue with GBP');
  await pressButton('Skip');

  expect(screen.getByRole('heading', { name: 'Import your first statement' })).toBeOnTheScreen();
  expect(screen.queryByText(/£|Safe to spend|Savings rate/)).toBeNull();
});
