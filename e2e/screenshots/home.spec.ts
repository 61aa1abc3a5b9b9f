import { clickButton, getButton, launchApp, skipOnboarding, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { importRows } from '../support/importRows';

const CHART_ANIMATION_MS = 600;

async function launchEmptyApp(page, today) {
  await page.clock.setSystemTime(`${today}T12:00:00`);
  await launchApp(page);
  await skipOnboarding(page);
}

test('Home with sample data', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await page.waitForTimeout(CHART_ANIMATION_MS);
  await captureScreen(page, 'home');
  await captureScreen(page, 'home-full', { height: 1900 });
  await clickButton(page, /^Safe to spend/);
  await captureScreen(page, 'safe-to-spend', { height: 1500 });
  await clickButton(page, 'Back');
  await clickButton(page, /^Transfers/);
  await captureScreen(page, 'transfers');
  await clickButton(page, /^To /);
  await captureScreen(page, 'transfer-detail');
  await getButton(page, 'Close sheet').click({ position: { x: 10, y: 10 } });
  await clickButton(page, 'Back');
  await clickButton(page, 'Previous month');
  await captureScreen(page, 'home-earlier-month', { height: 1900 });
  await clickButton(page, 'All categories');
  await captureScreen(page, 'spending');
  await clickButton(page, /^Groceries/);
  await page.waitForTimeout(CHART_ANIMATION_MS);
  await captureScreen(page, 'spending-category');
});

test('Home when overspent in one incomplete month', async ({ page }) => {
  await launchEmptyApp(page, '2026-11-16');
  await importRows(page, [
    'Date,Description,Amount',
    '2026-11-02,NORTHWIND SALARY,12345678.90',
    '2026-11-14,HARBOUR LETTINGS AND PROPERTY MANAGEMENT RENT,-12399999.99',
  ]);
  await captureScreen(page, 'home-negative', { height: 1300 });
  await clickButton(page, /^Safe to spend/);
  await captureScreen(page, 'safe-to-spend-negative', { height: 1300 });
});

test('Home when out of date, with a missing rate and a possible transfer', async ({ page }) => {
  await launchEmptyApp(page, '2027-01-09');
  await importRows(page, [
    'Date,Description,Amount,Currency',
    '2026-10-01,NORTHWIND SALARY,3000.00,GBP',
    '2026-10-02,HARBOUR LETTINGS RENT,-1050.00,GBP',
    '2026-10-14,TESCO STORES,-180.20,GBP',
    '2026-11-02,NORTHWIND SALARY,3000.00,GBP',
    '2026-11-02,HARBOUR LETTINGS RENT,-1050.00,GBP',
    '2026-11-03,TRANSFER REF 8812,-500.00,GBP',
    '2026-11-04,TRANSFER REF 8812,583.10,EUR',
    '2026-11-18,CARREFOUR,-41.30,EUR',
    '2026-11-18,TESCO STORES,-236.45,GBP',
  ]);
  await captureScreen(page, 'home-out-of-date', { height: 1600 });
  await clickButton(page, /possible transfer/);
  await captureScreen(page, 'transfers-suggestion');
});

test('figure screens with no data', async ({ page }) => {
  await launchEmptyApp(page, '2026-11-16');
  for (const route of ['transfers', 'spending']) {
    await page.goto(`/${route}`);
    await getButton(page, 'Back').waitFor();
    await captureScreen(page, `${route}-empty`);
  }
});
