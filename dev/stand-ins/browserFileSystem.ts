import { createStore, del, get, keys, promisifyRequest, set } from 'idb-keyval';
import once from 'lodash/once';
import type { FileSystem } from '@/types/files';

/** Opened on first use, because Expo Go also loads this module and has no IndexedDB. */
const getFileStore = once(() => createStore('pocketfold', 'files'));

async function readFile(fileName: string): Promise<string> {
  const contents = await get<string>(fileName, getFileStore());
  if (contents === undefined) {
    throw new Error(`File "${fileName}" does not exist`);
  }
  return contents;
}

export const browserFileSystem: FileSystem = {
  listFileNames: () => keys<string>(getFileStore()),
  readFile,
  writeFile: (fileName, contents) => set(fileName, contents, getFileStore()),
  renameFile: async (sourceName, targetName) => {
    const contents = await readFile(sourceName);
    await getFileStore()('readwrite', (objectStore) => {
      objectStore.add(contents, targetName);
      objectStore.delete(sourceName);
      return promisifyRequest(objectStore.transaction);
    });
  },
  deleteFile: (fileName) => del(fileName, getFileStore()),
  clearCache: async () => {},
};
