import { MAX_FILE_SIZE_BYTES } from '@/constants/importLimits';
import { StatementImportError } from '@/domain/statements/StatementImportError';
import { createTestContext } from '@test/support/createTestContext';
import { buildFile, buildPlainCsvFile } from '@test/support/statementFiles';
import { ImportCanceledError } from './importProgress';
import { readStatement } from './readStatement';

it.each([
  ['unsupported-type', buildFile('statement.xlsx', 'text')],
  ['file-too-large', { ...buildPlainCsvFile(), sizeBytes: MAX_FILE_SIZE_BYTES + 1 }],
  ['empty-file', buildFile('statement.pdf', '')],
  ['corrupt-file', buildFile('statement.pdf', 'not a PDF')],
  ['unreadable-file', { ...buildPlainCsvFile(), readBytes: () => Promise.reject(new Error()) }],
])('rejects with "%s" and releases the file', async (code, file) => {
  await expect(readStatement(await createTestContext(), file)).rejects.toMatchObject({ code });

  expect(file.release).toHaveBeenCalled();
});

it('accepts an upper-case extension', async () => {
  const file = { ...buildPlainCsvFile(), name: 'STATEMENT.CSV' };

  expect((await readStatement(await createTestContext(), file)).source.format).toBe('csv');
});

it('releases the file as soon as it has been read', async () => {
  const file = buildPlainCsvFile();

  await readStatement(await createTestContext(), file);

  expect(file.release).toHaveBeenCalled();
});

it('releases the file when the import is canceled', async () => {
  const file = buildPlainCsvFile();

  const result = readStatement(await createTestContext(), file, { signal: AbortSignal.abort() });

  await expect(result).rejects.toThrow(ImportCanceledError);
  expect(file.release).toHaveBeenCalled();
});

it('keeps a protected file for the next password', async () => {
  const extractPdfText = () => Promise.reject(new StatementImportError('password-required'));
  const file = buildFile('statement.pdf', '%PDF');

  const result = readStatement(await createTestContext({ extractPdfText }), file);

  await expect(result).rejects.toMatchObject({ code: 'password-required' });
  expect(file.release).not.toHaveBeenCalled();
});
