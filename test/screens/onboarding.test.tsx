import { screen } from 'expo-router/testing-library';
import { createFakeLanguageModel } from '@dev/stand-ins/fakeLanguageModel';
import { createFakePicker } from '@test/support/createFakePicker';
import { pressButton, pressControl, renderApp, typeText } from '@test/support/renderApp';

async function openCurrencyStep(options = {}) {
  const app = await renderApp({ snapshot: null, ...options });
  await pressButton('Continue');
  return app;
}

async function openLastStep(options = {}) {
  const app = await openCurrencyStep(options);
  await pressButton('Continue with GBP');
  return app;
}

it('opens the file picker at the third tap', async () => {
  const { documentPicker } = await openLastStep({ documentPicker: createFakePicker() });

  await pressButton('Import a statement');

  expect(documentPicker.pickStatements).toHaveBeenCalledTimes(1);
});

it('stays on the last step when the picker is cancelled', async () => {
  await openLastStep();

  await pressButton('Import a statement');

  expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

it('saves a currency that was found by search', async () => {
  const app = await openCurrencyStep();

  await typeText('Search currencies', 'yen');
  await pressControl('radio', /Japanese yen/);
  await pressButton('Continue with JPY');
  await pressButton('Skip');

  expect((await app.readStoredSnapshot()).settings.homeCurrency).toBe('JPY');
});

it('keeps the selected currency after Back', async () => {
  await openCurrencyStep();
  await typeText('Search currencies', '€');
  await pressControl('radio', /Euro/);
  await pressButton('Continue with EUR');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Continue with EUR' })).toBeOnTheScreen();
});

it('says why chat is off when the model is unavailable', async () => {
  await openLastStep({ languageModel: createFakeLanguageModel('unavailable') });

  expect(
    screen.getByText(/needs a built-in AI model. Import and charts still work/),
  ).toBeOnTheScreen();
});

it('completes while the model check is still pending', async () => {
  const languageModel = { ...createFakeLanguageModel(), getStatus: () => new Promise(() => {}) };
  await openLastStep({ languageModel });

  await pressButton('Skip');

  expect(screen.getByText('Import your first statement')).toBeOnTheScreen();
});

it('explains how to export a statement', async () => {
  await openLastStep();

  await pressButton(/How do I get a statement/);

  expect(screen.getByText('1. Open your banking app')).toBeOnTheScreen();
});

it('shows a toast when the write fails', async () => {
  const { fileSystem } = await openLastStep();
  jest.spyOn(fileSystem, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Skip');

  expect(screen.getByText(/Couldn't save, so nothing changed/)).toBeOnTheScreen();
});
