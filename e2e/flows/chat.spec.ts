import { expect } from '@playwright/test';
import { clickButton, getButton, launchApp, openTab, test } from '../support/app';
import { sendQuestion } from '../support/chat';

test('keeps the latest answer in view, also after a restart, and opens its transactions', async ({
  page,
}) => {
  await launchApp(page, { hasSampleData: true });
  await openTab(page, 'Chat');

  for (const question of ['Where does my money go?', 'Top merchants', 'Groceries in total']) {
    await sendQuestion(page, question);
    await expect(page.getByText(question, { exact: true })).toBeInViewport();
  }
  const latestHeadline = page.getByText(/^£[\d,.]+ on Groceries$/);
  await expect(latestHeadline).toBeInViewport();
  await expect(page.getByRole('img', { name: /By month/ })).toBeInViewport();

  await page.reload();
  await expect(latestHeadline).toBeInViewport();

  await clickButton(page, 'New chat');
  await sendQuestion(page, 'Groceries in total');
  await getButton(page, /Based on/).click();
  await clickButton(page, /^Tesco, £/);
  await expect(page.getByRole('heading', { name: 'Tesco' })).toBeVisible();
});
