import { expect } from '@playwright/test';
import { clickButton, launchApp, openTab, test } from '../support/app';

test('setup, import, charts and chat work offline and make no request', async ({
  page,
  context,
}) => {
  await launchApp(page);
  // A phone has the fonts in its app bundle; a browser loads each from Metro on first use.
  await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
  const requestUrls = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  await context.setOffline(true);

  await clickButton(page, 'Continue');
  await clickButton(page, 'Continue with GBP');
  await clickButton(page, 'Import a statement');
  await clickButton(page, 'All samples');
  for (const bankName of ['Monzo', 'American Express', 'Marcus']) {
    await page.getByRole('button', { name: `Bank, ${bankName}` }).waitFor();
    await clickButton(page, 'Confirm');
  }
  await expect(page.getByText('Where it went')).toBeVisible();
  await openTab(page, 'Chat');
  await clickButton(page, 'Roast me');

  await expect(page.getByText(/Based on \d+ figures/)).toBeVisible();
  expect(requestUrls).toEqual([]);
});
