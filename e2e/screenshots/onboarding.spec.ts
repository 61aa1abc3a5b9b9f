import { expect } from '@playwright/test';
import { clickButton, launchApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('onboarding', async ({ page }) => {
  await launchApp(page, { modelMode: 'unavailable' });
  await captureScreen(page, 'onboarding-privacy');
  await clickButton(page, 'Continue');
  await captureScreen(page, 'onboarding-currency');
  await clickButton(page, 'Continue with GBP');
  await captureScreen(page, 'onboarding-start');
  await clickButton(page, /How do I get a statement/);
  await captureScreen(page, 'onboarding-statement-help');
  await clickButton(page, 'Got it');
  await clickButton(page, 'Skip');
  await expect(page.getByText('Import your first statement')).toBeVisible();
  await captureScreen(page, 'home-empty');
});
