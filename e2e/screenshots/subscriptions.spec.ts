import { chooseFiles, clickButton, launchApp, skipOnboarding, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

const TOAST_DURATION_MS = 3500;

async function importLines(page, lines) {
  const buffer = Buffer.from(['Date,Description,Amount', ...lines].join('\n'));
  await launchApp(page);
  await skipOnboarding(page);
  await clickButton(page, 'Import a statement');
  await chooseFiles(page, { name: 'statement.csv', mimeType: 'text/csv', buffer });
  await clickButton(page, 'Confirm');
  await page.waitForTimeout(TOAST_DURATION_MS);
}

test('subscriptions', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await clickButton(page, 'Subscriptions');
  await captureScreen(page, 'subscriptions');
  await captureScreen(page, 'subscriptions-whole', { height: 1700 });
  await clickButton(page, /^Netflix ↑/);
  await captureScreen(page, 'subscription-price-increase', { height: 1500 });
  await clickButton(page, 'Back');
  await clickButton(page, /^Octopus/);
  await captureScreen(page, 'subscription-bill', { height: 1200 });
  await clickButton(page, 'Back');
  await clickButton(page, /Charged again/);
  await captureScreen(page, 'subscription-cancelled', { height: 1200 });
});

test('insights', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await clickButton(page, 'Insights');
  await captureScreen(page, 'insights');
  await captureScreen(page, 'insights-whole', { height: 2100 });
});

test('subscriptions and insights with nothing found', async ({ page }) => {
  await importLines(page, ['2025-11-20,TESCO STORES,-46.20']);
  await clickButton(page, 'Subscriptions');
  await captureScreen(page, 'subscriptions-empty');
  await clickButton(page, 'Back');
  await clickButton(page, 'Insights');
  await captureScreen(page, 'insights-empty');
});

test('an old subscription with a long name and a large amount', async ({ page }) => {
  const merchant = 'NORTHUMBERLANDIAN HOROLOGICAL FELLOWSHIP';
  const amounts = ['-11345678.90', '-11345678.90', '-11345678.90', '-12345678.90'];
  await importLines(
    page,
    amounts.map((amount, index) => `2024-0${index + 1}-23,${merchant},${amount}`),
  );
  await clickButton(page, 'Insights');
  await captureScreen(page, 'insights-extreme');
  await clickButton(page, 'Back');
  await clickButton(page, 'Subscriptions');
  await captureScreen(page, 'subscriptions-extreme');
  await clickButton(page, /Monthly/);
  await captureScreen(page, 'subscription-extreme', { height: 1500 });
});
