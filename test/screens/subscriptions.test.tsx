import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTime, pressButton, pressControl, renderApp } from '@test/support/renderApp';
import {
  buildCharge,
  buildCharges,
  buildDetectedSnapshot,
} from '@test/support/subscriptionBuilders';

function renderRoute(initialUrl, charges = buildCharges()) {
  return renderApp({ initialUrl, snapshot: buildDetectedSnapshot(charges) });
}

async function openDetail(charges) {
  const app = await renderRoute('/subscriptions', charges);
  await pressButton(/^Netflix/);
  return app;
}

it('says how to get a first subscription', async () => {
  await renderRoute('/subscriptions', []);

  expect(screen.getByText(/It takes three regular charges/)).toBeOnTheScreen();
});

it('opens from an alert on Home', async () => {
  await renderRoute('/');

  await pressButton(/Still using Netflix/);

  expect(screen.getByText('That is £119.88 a year')).toBeOnTheScreen();
});

it('labels a subscription after "No, unused"', async () => {
  await renderRoute('/subscriptions');

  await pressButton('No, unused');

  expect(screen.getByRole('button', { name: 'Netflix' })).toHaveTextContent(/Unused\?/);
});

it('saves the unused hint from the detail screen', async () => {
  const app = await openDetail();

  fireEvent(screen.getByLabelText('Unused'), 'valueChange', true);
  await advanceTime();

  expect((await app.readStoredSnapshot()).subscriptions).toMatchObject([{ unusedHint: true }]);
});

it('shows the price history', async () => {
  await openDetail(buildCharges({ amounts: ['-9.99', '-9.99', '-9.99', '-12.99'] }));

  expect(screen.getByText('From 3 Nov 2026')).toBeOnTheScreen();
});

it('undoes "Mark cancelled"', async () => {
  await openDetail();
  await pressButton(/Mark cancelled/);
  expect(screen.getByText('You marked it cancelled on 2 Dec')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('Next charge 3 Dec')).toBeOnTheScreen();
});

it('restores a dismissed subscription from its own section', async () => {
  await openDetail();
  await pressButton(/Not a subscription/);
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Not subscriptions' })).toBeOnTheScreen();

  await pressButton(/^Netflix/);
  await pressButton(/Restore/);

  expect(screen.getByText('Next charge 3 Dec')).toBeOnTheScreen();
});

it('marks a transaction as yearly', async () => {
  const charge = buildCharge('2026-03-10');
  const app = await renderRoute(`/transactions/${charge.id}?date=${charge.date}`, [charge]);

  await pressButton('Repeats, No');
  await pressControl('radio', 'Yearly');

  expect((await app.readStoredSnapshot()).subscriptions).toMatchObject([{ cadence: 'yearly' }]);
});

it('explains a link to a subscription that no longer exists', async () => {
  await renderRoute('/subscriptions/deleted');

  expect(screen.getByText("This subscription isn't here")).toBeOnTheScreen();
});
