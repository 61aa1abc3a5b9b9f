import { test as baseTest, expect } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Wide enough to show the dev controls. */
const DESKTOP_VIEWPORT = { width: 1000, height: 900 };

/** Fails a test whose page logs an error or throws. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on(
      'console',
      (message) => message.type() === 'error' && errorMessages.push(message.text()),
    );
    // Without Metro's sockets, a source edit cannot reload the page during a test.
    await page.routeWebSocket(/.*/, () => {});

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function clickButton(page, name) {
  return getButton(page, name).first().click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function skipOnboarding(page) {
  await clickButton(page, 'Continue');
  await clickButton(page, /Continue with/);
  await clickButton(page, 'Skip');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Opens a fresh install, or Home when `hasSampleData` is true. */
export async function launchApp(page, { hasSampleData = false, modelMode = null } = {}) {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto('/');
  await expect(getButton(page, 'Continue')).toBeVisible();
  if (modelMode) {
    await clickButton(page, modelMode);
  }
  if (hasSampleData) {
    await clickButton(page, 'Load sample data');
    await page.getByRole('tab', { name: 'Home' }).waitFor({ timeout: 120_000 });
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}

/** Answers the dev file picker with `files`, which are Playwright file payloads or paths. */
export async function chooseFiles(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose my own file');
  await (await fileChooser).setFiles(files);
}
