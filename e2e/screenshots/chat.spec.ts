import { expect } from '@playwright/test';
import { clickButton, getButton, launchApp, openTab, skipOnboarding, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { sendQuestion, setModelMode } from '../support/chat';

async function captureAnswer(page, question, name) {
  await sendQuestion(page, question);
  const questionBubble = page.getByText(question, { exact: true }).first();
  await expect(questionBubble).toBeVisible();
  await expect(getButton(page, 'Roast me')).toBeVisible();
  await captureScreen(page, name, { anchor: questionBubble.locator('..') });
}

test('chat answers', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await openTab(page, 'Chat');
  await captureScreen(page, 'chat-start');
  await captureAnswer(page, 'Can I afford £250 headphones?', 'chat-affordability');
  await clickButton(page, /Based on/);
  await captureScreen(page, 'chat-based-on');
  await clickButton(page, 'Close');
  await captureAnswer(page, 'Roast me', 'chat-roast');
  await captureAnswer(page, 'Where does my money go?', 'chat-ranking');
  await captureAnswer(page, 'Groceries in the last 12 months', 'chat-months');
  await clickButton(page, 'New chat');
  await clickButton(page, 'Past chats');
  await captureScreen(page, 'chats');
  await clickButton(page, /headphones/);
  await captureScreen(page, 'chats-detail');
});

test('chat model states', async ({ page }) => {
  await launchApp(page, { hasSampleData: true });
  await openTab(page, 'Chat');
  await setModelMode(page, 'unavailable');
  await captureScreen(page, 'chat-unavailable');
  await setModelMode(page, 'downloadable');
  await captureScreen(page, 'chat-downloadable');
  await setModelMode(page, 'throwing');
  await captureAnswer(page, 'Where is my money leaking?', 'chat-error');
  await setModelMode(page, 'slow');
  await clickButton(page, 'Retry');
  await captureScreen(page, 'chat-thinking');
  await page.getByText(/took too long/).waitFor({ timeout: 30_000 });
  await captureScreen(page, 'chat-timeout');
});

test('chat with no data', async ({ page }) => {
  await launchApp(page);
  await skipOnboarding(page);
  await openTab(page, 'Chat');
  await captureScreen(page, 'chat-no-data');
  await captureAnswer(page, 'How much did I spend?', 'chat-no-data-answer');
  await clickButton(page, 'Past chats');
  await captureScreen(page, 'chats-empty');
});
