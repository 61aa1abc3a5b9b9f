import { expect } from '@playwright/test';
import { clickButton, getButton, launchApp, test } from '../support/app';

test('cancelling one of two Spotify plans clears its insight', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await clickButton(page, /^You pay for Spotify twice/);
  await expect(getButton(page, /Paid twice/)).toHaveCount(2);

  await clickButton(page, /Paid twice/);
  await clickButton(page, /^Mark cancelled/);
  await clickButton(page, 'Back');

  await expect(getButton(page, /^Spotify/)).toHaveCount(2);
  await expect(getButton(page, /Paid twice/)).toHaveCount(0);
});

test('a dismissed insight returns with Undo', async ({ page }) => {
  const heading = page.getByRole('heading', { name: 'Netflix went up £2.00' });
  await launchApp(page, { hasSampleData: true });
  await clickButton(page, 'Insights');

  await clickButton(page, /^Dismiss: Netflix/);
  await expect(heading).toBeHidden();
  await clickButton(page, 'Undo');

  await expect(heading).toBeVisible();
});
