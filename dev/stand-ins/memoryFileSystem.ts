import type { FileSystem } from '@/types/files';

/** Reads and writes `files`, which maps file names to contents. */
export function createMemoryFileSystem(files = new Map<string, string>()): FileSystem {
  function getContents(fileName: string): string {
    const contents = files.get(fileName);
    if (contents === undefined) {
      throw new Error(`File "${fileName}" does not exist`);
    }
    return contents;
  }

  return {
    listFileNames: async () => [...files.keys()],
    readFile: async (fileName) => getContents(fileName),
    writeFile: async (fileName, contents) => {
      files.set(fileName, contents);
    },
    renameFile: async (sourceName, targetName) => {
      if (files.has(targetName)) {
        throw new Error(`File "${targetName}" already exists`);
      }
      files.set(targetName, getContents(sourceName));
      files.delete(sourceName);
    },
    deleteFile: async (fileName) => {
      files.delete(fileName);
    },
    clearCache: async () => {},
  };
}
