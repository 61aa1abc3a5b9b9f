import { PDFDocument } from '@cantoo/pdf-lib';
import { expect } from '@playwright/test';
import { renderStatementPdf } from '@dev/samples/renderStatementPdf';
import {
  chooseFiles,
  clickButton,
  getButton,
  launchApp,
  skipOnboarding,
  test,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';

const NOVEMBER_ROWS = [
  { date: '2026-11-03', description: 'TESCO STORES 3297', amount: '-46.20' },
  { date: '2026-11-04', description: 'TFL TRAVEL CHARGE', amount: '-8.90' },
  { date: '2026-11-24', description: 'NETFLIX.COM', amount: '-12.99' },
  { date: '2026-11-25', description: 'NORTHWIND LTD SALARY', amount: '3000.00' },
  { date: '2026-11-30', description: 'PRET A MANGER 0421', amount: '-7.45' },
];

function createCsvPayload(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

async function createPdfPayload(name, document) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await document.save()) };
}

async function createProtectedPdfPayload(password) {
  const document = await PDFDocument.load(
    await renderStatementPdf({
      headingLines: ['Monzo Bank Limited', 'monzo.com', 'Current Account'],
      period: { start: '2026-11-01', end: '2026-11-30' },
      openingBalance: '1240.18',
      rows: NOVEMBER_ROWS,
    }),
  );
  document.encrypt({ userPassword: password, ownerPassword: password });
  return createPdfPayload('november-2026.pdf', document);
}

async function importFiles(page, files, modelMode = 'unavailable') {
  await launchApp(page, { modelMode });
  await skipOnboarding(page);
  await clickButton(page, 'Import a statement');
  await chooseFiles(page, files);
}

async function submitPassword(page, password) {
  await page.getByLabel('Password').fill(password);
  await clickButton(page, 'Unlock');
}

test('a protected PDF, then the same period as CSV', async ({ page }) => {
  const csvLines = NOVEMBER_ROWS.map((row) => `${row.date},${row.description} GB,${row.amount}`);
  await importFiles(page, [
    await createProtectedPdfPayload('correct'),
    createCsvPayload('november-2026.csv', ['Date,Description,Amount', ...csvLines]),
  ]);
  await submitPassword(page, 'wrong');
  await expect(page.getByText(/That password didn't work/)).toBeVisible();
  await captureScreen(page, 'import-password');
  await submitPassword(page, 'correct');
  await expect(page.getByText('Adds up to your closing balance')).toBeVisible();
  await captureScreen(page, 'import-review');
  await clickButton(page, /^Account/);
  await captureScreen(page, 'import-new-account');
  await clickButton(page, 'Back');
  await clickButton(page, 'Looks wrong?');
  await captureScreen(page, 'import-pdf-corrections');
  await clickButton(page, 'Back');
  await clickButton(page, 'Confirm');
  await expect(page.getByText('Nothing new in this file')).toBeVisible();
  await clickButton(page, /already came from a PDF/);
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'import-cross-format');
  await page.getByRole('checkbox').first().click();
  await clickButton(page, 'Done');
  await captureScreen(page, 'import-nothing-new');
  await clickButton(page, /^Account/);
  await captureScreen(page, 'import-account-picker');
});

test('a file with warnings and two currencies', async ({ page }) => {
  const file = createCsvPayload('export.csv', [
    'Date,Description,Amount,Currency,Status,Balance',
    '03/11/26,TESCO STORES 3297,-46.20,GBP,Completed,953.80',
    '04/11/26,TFL TRAVEL CHARGE,-8.90,GBP,Completed,944.90',
    '04/11/26,UNIQLO,see note,GBP,Completed,915.00',
    '05/11/26,ZZYZX QWERTYUIOP XYLOGRAPHIC ZETETICS,-15.00,GBP,Completed,900.00',
    '05/11/26,COSTA COFFEE,-3.85,GBP,Pending,',
    '06/11/26,NORTHWIND LTD,12345678.90,EUR,Completed,12345678.90',
  ]);
  await importFiles(page, [file], 'slow');
  await expect(getButton(page, 'Skip to review')).toBeVisible();
  await captureScreen(page, 'import-progress');
  await clickButton(page, 'Skip to review');
  await expect(page.getByText('Account 2 of 2')).toBeVisible();
  await captureScreen(page, 'import-review-warnings', { height: 1500 });
  await clickButton(page, /couldn't be read/);
  await captureScreen(page, 'import-skipped-rows');
  await clickButton(page, 'Done');
  await clickButton(page, /^Bank/);
  await captureScreen(page, 'import-bank-picker');
  await page.getByRole('radio', { name: /Other bank/ }).click();
  await clickButton(page, 'Looks wrong?');
  await captureScreen(page, 'import-columns');
});

test('files that cannot be read', async ({ page }) => {
  const scan = await PDFDocument.create();
  scan.addPage();
  await importFiles(page, [await createPdfPayload('scan.pdf', scan)]);
  await expect(page.getByText('This looks like a scan')).toBeVisible();
  await captureScreen(page, 'import-scan');
  await clickButton(page, 'Choose another file');
  await chooseFiles(page, [
    createCsvPayload('export.csv', ['When,Who,How much', 'Monday,TESCO,46.20', 'Friday,TFL,8.90']),
  ]);
  await expect(page.getByText("The columns weren't recognised")).toBeVisible();
  await captureScreen(page, 'import-columns-not-found');
});

test('a file in dollars whose rows another account has', async ({ page }) => {
  const files = ['10001234', '10009999'].map((accountNumber) =>
    createCsvPayload(`${accountNumber}.csv`, [
      'Date,Description,Amount ($),Account number',
      ...NOVEMBER_ROWS.map((row) => [row.date, row.description, row.amount, accountNumber].join()),
    ]),
  );
  await importFiles(page, files);
  await clickButton(page, 'Confirm');
  await expect(page.getByText(/These rows are already in/)).toBeVisible();
  await captureScreen(page, 'import-account-warnings');
});
