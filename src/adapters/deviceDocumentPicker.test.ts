import { createFakeExpoFileSystem } from '@test/support/createFakeExpoFileSystem';

const CACHED_PATH = '/app/Caches/DocumentPicker/1.csv';
const INBOX_PATH = '/app/tmp/app.pocketfold-Inbox/statement.csv';
const CONTENTS = 'Date,Amount';

function loadAdapter({ isCanceled = false } = {}) {
  const { expoFileSystem, listFilePaths } = createFakeExpoFileSystem({
    [CACHED_PATH]: CONTENTS,
    [INBOX_PATH]: CONTENTS,
  });
  const assets = isCanceled ? null : [{ name: 'statement.csv', uri: CACHED_PATH }];
  const getDocumentAsync = jest.fn().mockResolvedValue({ canceled: isCanceled, assets });
  jest.resetModules();
  jest.doMock('expo-file-system', () => expoFileSystem);
  jest.doMock('expo-document-picker', () => ({ getDocumentAsync }));
  const picker = jest.requireActual('./deviceDocumentPicker').deviceDocumentPicker;
  return { picker, getDocumentAsync, listFilePaths };
}

it('reads a picked file under its original name', async () => {
  const [file] = await loadAdapter().picker.pickStatements();

  expect(file).toMatchObject({ name: 'statement.csv', sizeBytes: CONTENTS.length });
  expect(new TextDecoder().decode(await file.readBytes())).toBe(CONTENTS);
});

it('asks for a copy, so that the original is never deleted', async () => {
  const { picker, getDocumentAsync } = loadAdapter();

  await picker.pickStatements();

  expect(getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: true }),
  );
});

it('leaves no copy after the file is released', async () => {
  const { picker, listFilePaths } = loadAdapter();
  const [file] = await picker.pickStatements();

  await file.release();

  expect(listFilePaths()).toEqual([]);
});

it('allows a file to be released twice', async () => {
  const [file] = await loadAdapter().picker.pickStatements();
  await file.release();

  await expect(file.release()).resolves.toBeUndefined();
});

it.each([
  ['pickStatements', []],
  ['pickBackup', null],
])('resolves %s with %j when the user cancels', async (methodName, expectedResult) => {
  const { picker } = loadAdapter({ isCanceled: true });

  expect(await picker[methodName]()).toEqual(expectedResult);
});
