import { PHONE_VIEWPORT } from './app';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const RENDER_DELAY_MS = 350;

/** Saves the screen in light and dark, at 320 and 390 points. `height` shows a long screen whole. */
export async function captureScreen(page, name, { height = null } = {}) {
  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
    await page.mouse.move(0, 0);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}
