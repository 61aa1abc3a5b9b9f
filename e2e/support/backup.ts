import { clickButton } from './app';

/** Matches a recovery code: seven groups of four characters. */
const RECOVERY_CODE_PATTERN = /^(\w{4} ){6}\w{4}$/;

/** Completes the open Back up screen, and returns the code and the downloaded file's path. */
export async function saveBackupFile(page, testInfo) {
  const code = await page.getByText(RECOVERY_CODE_PATTERN).textContent();
  await page.getByRole('switch', { name: "I've kept this code" }).click();
  const downloadEvent = page.waitForEvent('download');
  await clickButton(page, 'Save backup file');
  const download = await downloadEvent;
  const filePath = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return { code, filePath };
}

export async function chooseBackupFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose backup file');
  await (await fileChooser).setFiles(file);
}
