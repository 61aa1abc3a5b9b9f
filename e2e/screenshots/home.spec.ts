import { clickButton, launchApp, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

test('Home and its figures', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await captureScreen(page, 'home');
  await captureScreen(page, 'home-whole', { height: 1800 });
  await clickButton(page, /^Safe to spend/);
  await captureScreen(page, 'safe-to-spend', { height: 1500 });
  await clickButton(page, 'Back');
  await clickButton(page, 'Previous month');
  await captureScreen(page, 'home-earlier-month', { height: 1800 });
  await clickButton(page, 'All categories');
  await captureScreen(page, 'spending');
  await clickButton(page, /Groceries/);
  await captureScreen(page, 'spending-category');
});
