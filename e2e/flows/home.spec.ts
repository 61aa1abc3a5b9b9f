import { expect } from '@playwright/test';
import { clickButton, getButton, launchApp, test } from '../support/app';

test('a user follows an earlier month from Home to a merchant', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await clickButton(page, 'Previous month');
  await expect(page.getByText(/^(Left over|Overspent) in /)).toBeVisible();

  await clickButton(page, 'All categories');
  await clickButton(page, /^Groceries/);
  await clickButton(page, /^Tesco/);

  await expect(page.getByRole('heading', { name: 'Tesco' })).toBeVisible();
});

test('an unpaired transfer stays unpaired after a restart', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await clickButton(page, /^Transfers/);
  const latestTransfer = getButton(page, /^To /).first();
  const unpairedText = await latestTransfer.textContent();
  await latestTransfer.click();
  await clickButton(page, 'Unpair');
  await expect(getButton(page, 'Undo')).toBeVisible();

  await page.reload();

  await expect(latestTransfer).toBeVisible();
  await expect(latestTransfer).not.toHaveText(unpairedText);
});
