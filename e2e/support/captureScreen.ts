import { PHONE_VIEWPORT } from './app';

const OUTPUT_DIRECTORY = 'screenshots';
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const STABLE_DURATION_MS = 250;
const STABILITY_TIMEOUT_MS = 3000;

/** Waits until nothing but a spinner has changed for `STABLE_DURATION_MS`. */
function waitUntilStable(page) {
  return page.evaluate(
    async ({ durationMs, timeoutMs }) => {
      const deadline = performance.now() + timeoutMs;
      let lastChangeTime = performance.now();
      const observer = new MutationObserver((records) => {
        if (records.some(({ target }) => !target.parentElement?.closest('[role=progressbar]'))) {
          lastChangeTime = performance.now();
        }
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      do {
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: durationMs }));
      } while (performance.now() < Math.min(deadline, lastChangeTime + durationMs));
      observer.disconnect();
    },
    { durationMs: STABLE_DURATION_MS, timeoutMs: STABILITY_TIMEOUT_MS },
  );
}

/**
 * Saves the screen in light and dark, at 320 and 390 points. `height` shows a long screen whole.
 * `anchor` is a locator to scroll to after each resize.
 */
export async function captureScreen(page, name, { height = null, anchor = null } = {}) {
  for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
    await page.setViewportSize({ width: viewport.width, height: height ?? viewport.height });
    await page.mouse.move(0, 0);
    if (anchor) {
      await waitUntilStable(page);
      await anchor.evaluate((element) => element.scrollIntoView({ container: 'nearest' }));
    }
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await waitUntilStable(page);
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
  }
  await page.setViewportSize(PHONE_VIEWPORT);
}
