import type { KeyValueStore } from '@/types/files';

export interface MemoryKeyValueStore extends KeyValueStore {
  getItems(): Record<string, string>;
}

export function createMemoryKeyValueStore(): MemoryKeyValueStore {
  let items: Record<string, string> = {};
  return {
    getItems: () => items,
    setItems: async (changes) => {
      items = { ...items, ...changes };
    },
    clear: async () => {
      items = {};
    },
  };
}
