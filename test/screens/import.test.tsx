import { screen } from 'expo-router/testing-library';
import { extractPdfText } from '@/adapters/pdf/extractPdfText';
import { StatementImportError } from '@/domain/statements/StatementImportError';
import { listTransactions } from '@/domain/transactions/partitions';
import { createFakeLanguageModel } from '@dev/stand-ins/fakeLanguageModel';
import { pressButton, pressControl, typeText } from '@test/support/renderApp';
import { startImport } from '@test/support/startImport';
import {
  buildCsvFile,
  buildFile,
  buildPdfFile,
  buildPlainCsvFile,
} from '@test/support/statementFiles';

async function readStoredRows(app) {
  return listTransactions((await app.readStoredSnapshot()).transactionsByMonth);
}

async function extractProtectedText(bytes, { password }) {
  if (password !== 'correct') {
    throw new StatementImportError(password ? 'password-incorrect' : 'password-required');
  }
  return extractPdfText(bytes);
}

it('saves nothing and releases every queued file when the import is closed', async () => {
  const queuedFile = buildPlainCsvFile();
  const app = await startImport([buildPlainCsvFile(), queuedFile]);

  await pressButton('Close');

  expect(queuedFile.release).toHaveBeenCalled();
  expect(await readStoredRows(app)).toEqual([]);
});

it('reviews several files in turn, past one that fails', async () => {
  const files = [buildPlainCsvFile('2026-10-20'), buildFile('empty.csv', ''), buildPlainCsvFile()];
  const app = await startImport(files);

  await pressButton('Confirm');
  await pressButton('Skip file');
  await pressButton('Confirm');

  expect(await readStoredRows(app)).toHaveLength(2);
});

it('reviews the file that replaces a refused one', async () => {
  const { documentPicker } = await startImport([buildFile('statement.xlsx', 'text')]);
  documentPicker.pickStatements.mockResolvedValue([buildPlainCsvFile()]);

  await pressButton('Choose another file');

  expect(screen.getByLabelText('1 new row')).toBeOnTheScreen();
});

it('opens a protected PDF after a wrong password', async () => {
  await startImport([await buildPdfFile()], { extractPdfText: extractProtectedText });
  await typeText('Password', 'wrong');
  await pressButton('Unlock');
  expect(screen.getByText(/That password didn't work/)).toBeOnTheScreen();

  await typeText('Password', 'correct');
  await pressButton('Unlock');

  expect(await screen.findByText('Adds up to your closing balance')).toBeOnTheScreen();
});

it('swaps days and months when the date order is ambiguous', async () => {
  const app = await startImport([buildPlainCsvFile('03/11/2026')]);

  await pressButton(/was read as 3 November/);
  await pressButton('Confirm');

  expect(await readStoredRows(app)).toMatchObject([{ date: '2026-03-11' }]);
});

it('imports the amounts of a column that the user maps', async () => {
  const app = await startImport([
    buildCsvFile('Date,Description,Amount,Xq', '2026-11-20,TESCO,-1.00,-46.20'),
  ]);

  await pressButton('Looks wrong?');
  await pressButton(/^Amount/);
  await pressControl('radio', /Xq/);
  await pressButton('Use these columns');
  await pressButton('Confirm');

  expect(await readStoredRows(app)).toMatchObject([{ amount: '-46.20' }]);
});

it('previews flipped signs for a PDF', async () => {
  await startImport([await buildPdfFile()]);
  await pressButton('Looks wrong?');

  await pressButton('Money in');

  expect(screen.getByText('+£46.20')).toBeOnTheScreen();
});

it('opens the column mapping when no columns are recognised', async () => {
  await startImport([buildCsvFile('Aa,Bb,Cc', 'soon,TESCO,-46.20', 'later,LIDL,-3.00')]);

  expect(screen.getByRole('heading', { name: 'Match the columns' })).toBeOnTheScreen();
});

it('imports a file whose columns the user matches from scratch', async () => {
  const app = await startImport([buildCsvFile('Date,Details,Balance', '2026-11-20,TESCO,-46.20')]);

  await pressButton('Date, Choose');
  await pressControl('radio', /Date/);
  await pressButton('Description, Choose');
  await pressControl('checkbox', /Details/);
  await pressButton('Done');
  await pressButton('Amount, Choose');
  await pressControl('radio', /Balance/);
  await pressButton('Use these columns');
  await pressButton('Confirm');

  expect(await readStoredRows(app)).toMatchObject([{ description: 'TESCO', amount: '-46.20' }]);
});

it('creates the account with the bank, name and type that the user chose', async () => {
  const app = await startImport([buildPlainCsvFile()]);

  await pressButton(/^Bank/);
  await typeText('Search banks', 'monzo');
  await pressControl('radio', /Monzo/);
  await pressButton(/^Account/);
  await typeText('Name', 'Holiday fund');
  await pressButton(/^Type/);
  await pressControl('radio', /Savings/);
  await pressButton('Use this account');
  await pressButton('Confirm');

  expect((await app.readStoredSnapshot()).accounts).toMatchObject([
    { bankName: 'Monzo', name: 'Holiday fund', type: 'savings' },
  ]);
});

it('imports a cross-format duplicate anyway', async () => {
  const app = await startImport([buildPlainCsvFile(), await buildPdfFile()]);
  await pressButton('Confirm');

  await pressButton(/1 row already came from a CSV/);
  await pressControl('checkbox', /CARD PAYMENT TO TESCO/);
  await pressButton('Done');
  await pressButton('Confirm');

  expect(await readStoredRows(app)).toHaveLength(2);
});

it('lists the pending rows that are left out', async () => {
  await startImport([
    buildCsvFile(
      'Date,Description,Amount,Status',
      '2026-11-20,TESCO,-46.20,Completed',
      '2026-11-21,UNIQLO,-29.90,Pending',
    ),
  ]);

  await pressButton(/1 pending or declined row/);

  expect(screen.getByText(/UNIQLO/)).toBeOnTheScreen();
});

it('keeps the review for another try when the write fails', async () => {
  const app = await startImport([buildPlainCsvFile()]);
  jest.spyOn(app.fileSystem, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Confirm');
  expect(screen.getByText(/Nothing was saved/)).toBeOnTheScreen();

  await pressButton('Confirm');

  expect(await readStoredRows(app)).toHaveLength(1);
});

it('skips a slow model step', async () => {
  const file = buildCsvFile('Date,Description,Amount', '2026-11-20,ZZYZX,-12.00');
  await startImport([file], { languageModel: createFakeLanguageModel('slow') });

  await pressButton('Skip to review');

  expect(screen.getByLabelText('1 new row')).toBeOnTheScreen();
});

it("imports a replaced card's file into the account that has its rows", async () => {
  const buildCardFile = (cardNumber, days) =>
    buildCsvFile(
      'Date,Description,Amount,Account number',
      ...days.map((day) => `2026-11-${day},TESCO STORES,-${day}.20,${cardNumber}`),
    );
  const app = await startImport([
    buildCardFile('10001234', [20, 21, 22]),
    buildCardFile('10009999', [20, 21, 22, 23]),
  ]);
  await pressButton('Confirm');

  await pressButton(/These rows are already in Current account/);
  await pressButton('Confirm');

  expect(await readStoredRows(app)).toHaveLength(4);
});
