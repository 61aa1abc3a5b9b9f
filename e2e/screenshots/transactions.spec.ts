import { clickButton, launchApp, openTab, skipOnboarding, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function openSampleTransactions(page) {
  await launchApp(page, { hasSampleData: true });
  await openTab(page, 'Transactions');
}

test('transaction list', async ({ page }) => {
  await openSampleTransactions(page);
  await captureScreen(page, 'transactions');
  await clickButton(page, 'Category');
  await captureScreen(page, 'transactions-filter-sheet');
  await page.getByRole('radio', { name: /Eating out/ }).click();
  await captureScreen(page, 'transactions-filtered');
  await page.getByLabel('Search merchant').fill('zzz');
  await page.getByText('No transactions match').waitFor();
  await captureScreen(page, 'transactions-no-match');
});

test('transaction detail', async ({ page }) => {
  await openSampleTransactions(page);
  await page.getByLabel('Search merchant').fill('pret');
  await clickButton(page, /Pret A Manger/);
  await captureScreen(page, 'transaction-detail');
  await clickButton(page, /^Category, /);
  await captureScreen(page, 'transaction-category');
  await page.getByRole('radio', { name: 'Groceries' }).click();
  await page.getByText('Apply to all from this merchant?').waitFor();
  await captureScreen(page, 'transaction-apply-to-all');
  await clickButton(page, 'Apply to all');
  await clickButton(page, /^Note, /);
  await captureScreen(page, 'transaction-note');
});

test('manual transaction with extreme values', async ({ page }) => {
  await launchApp(page);
  await skipOnboarding(page);
  await openTab(page, 'Transactions');
  await captureScreen(page, 'transactions-empty');
  await clickButton(page, 'Add transaction');
  await clickButton(page, 'Save');
  await captureScreen(page, 'transaction-new-errors');
  await page.getByLabel('Amount').fill('12,345,678.90');
  await page.getByLabel('Paid to').fill('Zorblat Intergalactic Widgets and Things');
  await clickButton(page, 'Save');
  await captureScreen(page, 'transactions-extreme');
  await clickButton(page, 'Needs a category');
  await captureScreen(page, 'transactions-needs-category');
});

test('categories and rules', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await page.goto('/categories');
  await page.getByRole('heading', { name: 'Categories', exact: true }).waitFor();
  await captureScreen(page, 'categories');
  await clickButton(page, /^Groceries \d+ transactions/);
  await captureScreen(page, 'category-edit');
  await clickButton(page, 'Delete category');
  await captureScreen(page, 'category-delete');
  await page.goto('/rules');
  await page.getByText('No rules yet').waitFor();
  await captureScreen(page, 'rules-empty');
  await clickButton(page, 'Add rule');
  await page.getByLabel('Merchant name contains').fill('boots');
  await clickButton(page, 'Category, Choose');
  await page.getByRole('radio', { name: 'Shopping' }).click();
  await captureScreen(page, 'rule-new');
  await clickButton(page, 'Save');
  await captureScreen(page, 'rules');
});
