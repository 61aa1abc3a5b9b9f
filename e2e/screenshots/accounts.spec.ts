import { expect } from '@playwright/test';
import { clickButton, launchApp, openTab, skipOnboarding, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

async function openAccounts(page) {
  await openTab(page, 'Settings');
  await clickButton(page, /Accounts & Statements/);
}

test('accounts', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await openAccounts(page);
  await expect(page.getByText('Total balance')).toBeVisible();
  await captureScreen(page, 'accounts');
  await clickButton(page, /^Marcus/);
  await captureScreen(page, 'account-detail', { height: 900 });
  await clickButton(page, 'Delete marcus-savings.pdf');
  await captureScreen(page, 'account-delete-statement');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Edit account');
  await captureScreen(page, 'account-edit');
});

test('no accounts', async ({ page }) => {
  await launchApp(page);
  await skipOnboarding(page);
  await openAccounts(page);
  await expect(page.getByText('No accounts yet')).toBeVisible();
  await captureScreen(page, 'accounts-empty');
});
