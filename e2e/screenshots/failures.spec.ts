import { launchApp, skipOnboarding, test } from '../support/app';
import { captureScreen } from '../support/captureScreen';

/** Replaces the files of the browser's file system with one manifest, and launches the app again. */
async function relaunchWithManifest(page, contents) {
  await page.evaluate(
    (manifest) =>
      new Promise((resolve) => {
        indexedDB.open('pocketfold').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('files', 'readwrite');
          transaction.objectStore('files').clear();
          transaction.objectStore('files').put(manifest, 'manifest.3.json');
          transaction.oncomplete = () => resolve();
        };
      }),
    contents,
  );
  await page.reload();
}

test('store errors', async ({ page }) => {
  await launchApp(page);
  await relaunchWithManifest(page, '{');
  await page.getByText("Your data couldn't be opened").waitFor();
  await captureScreen(page, 'store-unreadable');
  await relaunchWithManifest(page, '{"formatVersion":999}');
  await page.getByText('Pocketfold needs an update').waitFor();
  await captureScreen(page, 'store-newer-format');
});

test('missing page and record', async ({ page }) => {
  await launchApp(page);
  await skipOnboarding(page);
  await page.goto('/no-such-route');
  await page.getByText("This page isn't here").waitFor();
  await captureScreen(page, 'not-found-page');
  await page.goto('/accounts/deleted');
  await page.getByText("This account isn't here").waitFor();
  await captureScreen(page, 'not-found-record');
});
