import { expect } from '@playwright/test';
import { clickButton, getButton, launchApp, test } from '../support/app';

test('a new user imports a sample statement and sees it on Home', async ({ page }) => {
  await launchApp(page);
  await clickButton(page, 'Continue');
  await clickButton(page, 'Continue with GBP');
  await clickButton(page, 'Import a statement');
  await clickButton(page, 'monzo-current.csv');
  await expect(getButton(page, 'Bank, Monzo')).toBeVisible();

  await clickButton(page, 'Confirm');

  await expect(page.getByText(/^\d+ transactions imported$/)).toBeVisible();
  await expect(page.getByText('Safe to spend')).toBeVisible();
});
