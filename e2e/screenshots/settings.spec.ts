import { expect } from '@playwright/test';
import { clickButton, getButton, launchApp, openTab, test } from '../support/app';
import { chooseBackupFile, saveBackupFile } from '../support/backup';
import { captureScreen } from '../support/captureScreen';

async function closeSheet(page) {
  await getButton(page, 'Close sheet').click({ position: { x: 10, y: 10 } });
  await expect(getButton(page, 'Close sheet')).toBeHidden();
}

async function captureSheet(page, rowName, screenName) {
  await clickButton(page, rowName);
  await captureScreen(page, screenName);
  await closeSheet(page);
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await openTab(page, 'Settings');
});

test('settings', async ({ page }) => {
  await captureScreen(page, 'settings', { height: 1150 });
  await captureSheet(page, /^Payday/, 'settings-payday');
  await captureSheet(page, /^Safe-to-spend buffer/, 'settings-buffer');
  await captureSheet(page, /^Appearance/, 'settings-appearance');
  await captureSheet(page, /^Export transactions/, 'settings-export');
  await captureSheet(page, /^Erase all data/, 'settings-erase');
  await clickButton(page, /^About/);
  await captureScreen(page, 'about');
  await clickButton(page, 'Back');
  await clickButton(page, /^Home currency/);
  await page.getByLabel('Search currencies').fill('franc');
  await page.getByRole('radio', { name: /Burundian franc/ }).click();
  await captureScreen(page, 'settings-home-currency');
});

test('backup and restore', async ({ page }, testInfo) => {
  await clickButton(page, /^Back up and restore/);
  await captureScreen(page, 'backup');
  await clickButton(page, 'Back up');
  await captureScreen(page, 'backup-code');
  const { code, filePath } = await saveBackupFile(page, testInfo);
  await captureScreen(page, 'backup-done');
  await clickButton(page, 'Done');
  await clickButton(page, 'Restore');
  await chooseBackupFile(page, 'package.json');
  await captureScreen(page, 'restore-error');
  await chooseBackupFile(page, filePath);
  await page.getByLabel('Recovery code').fill(code);
  await captureScreen(page, 'restore-code');
  await clickButton(page, 'Open backup');
  await captureScreen(page, 'restore-review');
  await clickButton(page, 'Restore this backup');
  await captureScreen(page, 'restore-confirm');
});
