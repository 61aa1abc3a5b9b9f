import type { ServiceDependencies } from '@/types/dependencies';
import type { FileSystem } from '@/types/files';
import { StoreError } from './StoreError';

export type StorageDependencies = Pick<ServiceDependencies, 'fileSystem' | 'keyValueStore'>;

const ERASE_MARKER_NAME = 'erase-pending';

/** Commits to the erase: once the marker exists, the store never opens with the old data. */
export async function beginErase(fileSystem: FileSystem): Promise<void> {
  try {
    await fileSystem.writeFile(ERASE_MARKER_NAME, '');
  } catch (error) {
    // A write can fail after it has created the file.
    if (!(await isErasePending(fileSystem))) {
      throw new StoreError('write-failed', { cause: error });
    }
  }
}

export async function isErasePending(fileSystem: FileSystem): Promise<boolean> {
  return (await fileSystem.listFileNames()).includes(ERASE_MARKER_NAME);
}

/** Deletes the marker last, so the next launch resumes an interrupted erase. */
export async function finishErase({
  fileSystem,
  keyValueStore,
}: StorageDependencies): Promise<void> {
  try {
    const fileNames = await fileSystem.listFileNames();
    for (const fileName of fileNames.filter((name) => name !== ERASE_MARKER_NAME)) {
      await fileSystem.deleteFile(fileName);
    }
    await keyValueStore.clear();
    await fileSystem.clearCache();
    await fileSystem.deleteFile(ERASE_MARKER_NAME);
  } catch (error) {
    throw new StoreError('erase-incomplete', { cause: error });
  }
}
