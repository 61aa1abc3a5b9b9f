import { expect } from '@playwright/test';
import { chooseFiles, clickButton } from './app';

const TOAST_DURATION_MS = 3200;

/** From Home, imports a CSV of `lines` with the review's defaults, and waits for the toast to go. */
export async function importRows(page, lines) {
  await clickButton(page, /^Import( a statement)?$/);
  await chooseFiles(page, {
    name: 'statement.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
  await clickButton(page, 'Confirm');
  await expect(page.getByText(/transactions? imported$/)).toBeVisible();
  await page.waitForTimeout(TOAST_DURATION_MS);
}
