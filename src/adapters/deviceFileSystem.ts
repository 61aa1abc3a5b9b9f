import { requireOptionalNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileSystem } from '@/types/files';
import { clearCacheDirectories } from './cacheDirectories';

interface BackupExclusionModule {
  excludeFromBackup(directoryUri: string): void;
}

/** Null on Android, where the manifest turns backups off. */
const backupExclusion = requireOptionalNativeModule<BackupExclusionModule>('BackupExclusion');

let storeDirectory: Directory | null = null;

function getStoreDirectory(): Directory {
  if (!storeDirectory) {
    const directory = new Directory(Paths.document, 'store');
    directory.create({ idempotent: true });
    backupExclusion?.excludeFromBackup(directory.uri);
    storeDirectory = directory;
  }
  return storeDirectory;
}

function getFile(fileName: string): File {
  return new File(getStoreDirectory(), fileName);
}

export const deviceFileSystem: FileSystem = {
  listFileNames: async () =>
    getStoreDirectory()
      .list()
      .map(({ name }) => name),
  readFile: async (fileName) => getFile(fileName).text(),
  writeFile: async (fileName, contents) => getFile(fileName).write(contents),
  renameFile: async (sourceName, targetName) => getFile(sourceName).rename(targetName),
  deleteFile: async (fileName) => getFile(fileName).delete(),
  clearCache: async () => clearCacheDirectories(),
};
