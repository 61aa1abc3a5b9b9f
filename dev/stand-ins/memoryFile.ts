import type { PickedFile } from '@/types/files';

/** A string in `contents` is encoded as UTF-8. */
export function createMemoryFile(name: string, contents: string | Uint8Array): PickedFile {
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes, release: async () => {} };
}
