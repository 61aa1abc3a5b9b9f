import { clickButton, PHONE_VIEWPORT } from './app';

export async function sendQuestion(page, question) {
  await page.getByRole('textbox', { name: 'Ask about your money' }).fill(question);
  await clickButton(page, 'Send');
}

/** Loading sample data reloads the page and resets the fake model, so its mode is set afterwards. */
export async function setModelMode(page, mode) {
  await page.setViewportSize({ ...PHONE_VIEWPORT, width: 1000 });
  await clickButton(page, mode);
  await page.setViewportSize(PHONE_VIEWPORT);
}
