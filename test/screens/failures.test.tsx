import { reloadAppAsync } from 'expo';
import { screen } from 'expo-router/testing-library';
import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { pressButton, pressControl, renderApp, typeText } from '@test/support/renderApp';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

function launchWithManifest(contents) {
  return renderApp({
    snapshot: null,
    beforeLaunch: ({ fileSystem }) => fileSystem.writeFile('manifest.3.json', contents),
  });
}

it.each([
  ['/no-such-route', 'page'],
  ['/transactions/deleted?date=2026-11-01', 'transaction'],
  ['/rules/deleted', 'rule'],
])('shows the not-found state at %s', async (initialUrl, subject) => {
  await renderApp({ initialUrl });

  expect(screen.getByText(`This ${subject} isn't here`)).toBeOnTheScreen();
});

it('asks for an update when the store has a newer format', async () => {
  await launchWithManifest('{"formatVersion":2}');

  expect(screen.getByText('Pocketfold needs an update')).toBeOnTheScreen();
});

it('opens onboarding after an unreadable store is erased', async () => {
  await launchWithManifest('{');

  await pressButton('Erase and start again');
  await typeText('Type ERASE to confirm', 'ERASE');
  await pressButton('Erase everything');

  expect(screen.getByLabelText('Step 1 of 3')).toBeOnTheScreen();
});

describe('after a render error', () => {
  async function causeRenderError() {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const transactions = [buildTransaction({ accountId: 'missing' })];
    await renderApp({ initialUrl: '/settings', snapshot: buildSnapshot({ transactions }) });
    await pressControl('tab', 'Transactions');
  }

  afterEach(() => console.error.mockRestore());

  it('shows the recovery screen', async () => {
    await causeRenderError();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('restarts the app on request', async () => {
    await causeRenderError();

    await pressButton('Restart Pocketfold');

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
