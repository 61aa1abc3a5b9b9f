import { screen } from 'expo-router/testing-library';
import { buildSnapshot } from '@test/support/builders';
import { startImport } from '@test/support/startImport';
import { buildScannedPdfFile } from '@test/support/statementFiles';

it('refuses a PDF with no text layer and saves nothing', async () => {
  const app = await startImport([await buildScannedPdfFile()]);

  expect(
    await screen.findByText('This PDF has no readable text; export CSV from your bank instead.'),
  ).toBeOnTheScreen();
  expect(await app.readStoredSnapshot()).toEqual(buildSnapshot());
});
