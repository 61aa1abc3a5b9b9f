import { expect } from '@playwright/test';
import { clickButton, launchApp, openTab, test } from '../support/app';
import { chooseBackupFile, saveBackupFile } from '../support/backup';

function getHistoryChart(page) {
  return page.getByRole('img', { name: /^History chart/ });
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await openTab(page, 'Net Worth');
});

test('touching the history line shows a month-end value', async ({ page }) => {
  await getHistoryChart(page).hover();
  await page.mouse.down();

  await expect(page.getByText(/^On (28|29|30|31) \w{3} \d{4}$/)).toBeVisible();
});

test('backup, erase and restore return the same net worth', async ({ page }, testInfo) => {
  const chartSummary = await getHistoryChart(page).getAttribute('aria-label');
  await openTab(page, 'Settings');
  await clickButton(page, /^Back up and restore/);
  await clickButton(page, 'Back up');
  const { code, filePath } = await saveBackupFile(page, testInfo);
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');

  await clickButton(page, 'Erase all data');
  await page.getByLabel('Type ERASE to confirm').fill('ERASE');
  await clickButton(page, 'Erase everything');

  await clickButton(page, /Restore a backup/);
  await chooseBackupFile(page, filePath);
  await page.getByLabel('Recovery code').fill(code.toLowerCase());
  await clickButton(page, 'Open backup');
  await clickButton(page, 'Restore this backup');

  await openTab(page, 'Net Worth');
  await expect(getHistoryChart(page)).toHaveAttribute('aria-label', chartSummary);
});
