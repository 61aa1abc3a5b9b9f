import { createFakePicker } from './createFakePicker';
import { pressButton, renderApp } from './renderApp';

/** Opens an empty Home and picks `files`. Takes the options of `renderApp`. */
export async function startImport(files, options = {}) {
  const app = await renderApp({ documentPicker: createFakePicker(...files), ...options });
  await pressButton('Import a statement');
  return app;
}
