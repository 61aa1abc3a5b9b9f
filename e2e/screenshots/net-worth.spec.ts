import { expect } from '@playwright/test';
import { clickButton, getButton, launchApp, openTab, skipOnboarding, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const TOAST_DURATION_MS = 3000;

test('net worth with sample data', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await openTab(page, 'Net Worth');
  await captureScreen(page, 'net-worth');
  await captureScreen(page, 'net-worth-full', { height: 1750 });
  await clickButton(page, /US shares/);
  await captureScreen(page, 'item-history');
  await clickButton(page, /Entered by you/);
  await captureScreen(page, 'item-value');
  await clickButton(page, 'Close');
  await clickButton(page, 'Edit item');
  await captureScreen(page, 'item-edit');
  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await clickButton(page, /Savings/);
  await captureScreen(page, 'item-linked');
  await clickButton(page, 'Delete item');
  await clickButton(page, 'Delete');
  await page.waitForTimeout(TOAST_DURATION_MS);
  await clickButton(page, /not included$/);
  await captureScreen(page, 'net-worth-suggestion', { anchor: getButton(page, /^Add Marcus/) });
  await openTab(page, 'Settings');
  await clickButton(page, /Exchange rates/);
  await captureScreen(page, 'exchange-rates');
});

test('net worth from an empty start', async ({ page }) => {
  await launchApp(page);
  await skipOnboarding(page);
  await openTab(page, 'Net Worth');
  await captureScreen(page, 'net-worth-empty');
  await clickButton(page, 'Add item');
  await clickButton(page, 'Save');
  await captureScreen(page, 'item-errors');
  await page.getByLabel('Name').fill('Holiday apartment by the sea in Portugal');
  await page.getByLabel('Current value').fill('12,345,678.90');
  await clickButton(page, /^Kind/);
  await page.getByRole('radio', { name: 'Property' }).click();
  await clickButton(page, /^Currency/);
  await page.getByLabel('Search currencies').fill('EUR');
  await page.getByRole('radio', { name: /Euro/ }).first().click();
  await clickButton(page, 'Save');
  await expect(page.getByText('Add a rate for EUR')).toBeVisible();
  await page.waitForTimeout(TOAST_DURATION_MS);
  await captureScreen(page, 'net-worth-missing-rate');
  await clickButton(page, /Add a rate for EUR/);
  await page.getByLabel('1 EUR in GBP').fill('0.85');
  await captureScreen(page, 'exchange-rate-form');
  await clickButton(page, 'Save');
  await page.waitForTimeout(TOAST_DURATION_MS);
  await captureScreen(page, 'net-worth-one-value', { height: 844 });
});
