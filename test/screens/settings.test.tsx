import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { formatRecoveryCode } from '@/domain/backup/recoveryCode';
import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { createBackupFile } from '@test/support/createBackupFile';
import { createFakePicker } from '@test/support/createFakePicker';
import { buildRate } from '@test/support/netWorthBuilders';
import { pressButton, pressControl, renderApp, typeText } from '@test/support/renderApp';

it('saves a payday', async () => {
  await renderApp({ initialUrl: '/settings' });

  await pressButton(/^Payday/);
  await pressControl('radio', '25th');

  expect(screen.getByRole('button', { name: /^Payday/ })).toHaveTextContent(/25th/);
});

it('asks for the buffer again when the home currency changes', async () => {
  const snapshot = buildSnapshot({ settings: { bufferAmount: '170.00' }, fxRates: [buildRate()] });
  await renderApp({ initialUrl: '/settings', snapshot });
  await pressButton(/^Home currency/);
  await typeText('Search currencies', 'Euro');
  await pressControl('radio', /Euro/);
  expect(screen.getByLabelText('Buffer')).toHaveDisplayValue('200');

  await typeText('Buffer', '250');
  await pressButton('Switch to EUR');

  expect(screen.getByText('€250.00')).toBeOnTheScreen();
});

it('applies the chosen appearance to native controls', async () => {
  const { setNativeAppearance } = await renderApp({ initialUrl: '/settings' });

  await pressButton(/Appearance/);
  await pressControl('radio', 'Dark');

  expect(setNativeAppearance).toHaveBeenLastCalledWith('dark');
});

it('does not erase until ERASE is typed', async () => {
  await renderApp({ initialUrl: '/settings' });

  await pressButton('Erase all data');
  await typeText('Type ERASE to confirm', 'ERAS');

  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
});

it('hands the CSV export to the share sheet', async () => {
  const snapshot = buildSnapshot({ transactions: [buildTransaction()] });
  const { shareFile } = await renderApp({
    initialUrl: '/settings',
    snapshot,
    shareFile: jest.fn(),
  });

  await pressButton('Export transactions');
  await pressButton('Export CSV');

  expect(shareFile).toHaveBeenCalledWith({
    name: 'pocketfold-transactions-2026-12-02.csv',
    mimeType: 'text/csv',
    contents: expect.stringContaining('Tesco'),
  });
});

describe('Restore', () => {
  async function openBackupFile(snapshot, typedCode = null) {
    const { file, code } = await createBackupFile(snapshot);
    const app = await renderApp({ initialUrl: '/restore', documentPicker: createFakePicker(file) });
    const decrypt = jest.spyOn(app.cipher, 'decrypt');
    await pressButton('Choose backup file');
    await typeText('Recovery code', typedCode ?? code);
    await pressButton('Open backup');
    // Web Crypto runs on another thread, which fake timers do not advance.
    await Promise.allSettled(decrypt.mock.results.map(({ value }) => value));
    return app;
  }

  it('says that a wrong code changed nothing', async () => {
    await openBackupFile(buildSnapshot(), formatRecoveryCode(new Uint8Array(16)));

    expect(await screen.findByText(/own code. Nothing was changed/)).toBeOnTheScreen();
  });

  it('returns to the previous step on the system back action', async () => {
    await openBackupFile(buildSnapshot());
    await screen.findByText('This backup is intact');

    act(() => router.back());

    expect(await screen.findByText('Enter its code')).toBeOnTheScreen();
  });

  it('replaces the data only after the confirmation', async () => {
    const snapshot = buildSnapshot({ transactions: [buildTransaction()] });
    const app = await openBackupFile(snapshot);
    await pressButton('Restore this backup');
    expect(await app.readStoredSnapshot()).toEqual(buildSnapshot());

    await pressButton('Replace my data');

    expect(await app.readStoredSnapshot()).toEqual(snapshot);
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
