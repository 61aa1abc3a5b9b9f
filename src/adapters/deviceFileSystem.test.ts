import { openStore } from '@/storage/openStore';
import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { createFakeExpoFileSystem } from '@test/support/createFakeExpoFileSystem';
import { createTestContext } from '@test/support/createTestContext';

function loadAdapter({ files = {}, nativeModules = {} } = {}) {
  const { expoFileSystem, listFilePaths } = createFakeExpoFileSystem(files);
  jest.resetModules();
  jest.doMock('expo-file-system', () => expoFileSystem);
  jest.doMock('expo', () => ({
    requireOptionalNativeModule: (name) => nativeModules[name] ?? null,
  }));
  return { fileSystem: jest.requireActual('./deviceFileSystem').deviceFileSystem, listFilePaths };
}

it('holds a store that opens again', async () => {
  const { fileSystem } = loadAdapter();
  const snapshot = buildSnapshot({ transactions: [buildTransaction()] });

  const context = await createTestContext({ snapshot, fileSystem });

  expect((await openStore(context)).getSnapshot()).toEqual(snapshot);
});

it('lists the files of an earlier launch', async () => {
  const { fileSystem } = loadAdapter({ files: { '/app/Documents/store/manifest.1.json': '{}' } });

  expect(await fileSystem.listFileNames()).toEqual(['manifest.1.json']);
});

it('excludes the store directory from iOS backups', async () => {
  const excludeFromBackup = jest.fn();
  const { fileSystem } = loadAdapter({ nativeModules: { BackupExclusion: { excludeFromBackup } } });

  await fileSystem.writeFile('settings.1.json', '{}');

  expect(excludeFromBackup).toHaveBeenCalledWith('/app/Documents/store');
});

it('clears picked and exported files, and no other cached file', async () => {
  const { fileSystem, listFilePaths } = loadAdapter({
    files: {
      '/app/Caches/DocumentPicker/1.csv': '',
      '/app/Caches/exports/transactions.csv': '',
      '/app/tmp/app.pocketfold-Inbox/statement.csv': '',
      '/app/Caches/Inter.ttf': '',
    },
  });

  await fileSystem.clearCache();

  expect(listFilePaths()).toEqual(['/app/Caches/Inter.ttf']);
});
