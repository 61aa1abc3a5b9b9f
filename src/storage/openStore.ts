import type { Settings } from '@/types/settings';
import type { Snapshot, SnapshotUpdate, Store } from '@/types/store';
import { createSerialQueue } from '@/utils/createSerialQueue';
import { beginErase, finishErase, isErasePending, type StorageDependencies } from './eraseStorage';
import { readLatestGeneration, type Generation } from './readGeneration';
import { StoreError } from './StoreError';
import { TABLE_NAMES, validateChangedRecords } from './tables';
import { writeGeneration } from './writeGeneration';

function hasChanges(previous: Snapshot, next: Snapshot): boolean {
  return (
    next.transactionsByMonth !== previous.transactionsByMonth ||
    TABLE_NAMES.some((name) => next[name] !== previous[name])
  );
}

function getFlags({ onboarded, modelAvailable, homeCurrency }: Settings): Record<string, string> {
  return { onboarded: String(onboarded), modelAvailable: String(modelAvailable), homeCurrency };
}

function createStore(dependencies: StorageDependencies, initialGeneration: Generation): Store {
  const { fileSystem, keyValueStore } = dependencies;
  const listeners = new Set<() => void>();
  const enqueueTask = createSerialQueue();
  let current = initialGeneration;
  let mirroredSettings: Settings | null = null;
  let isClosed = false;

  async function commit(update: SnapshotUpdate): Promise<void> {
    if (isClosed) {
      throw new StoreError('closed');
    }
    const snapshot = { ...current.snapshot, ...(await update(current.snapshot)) };
    if (!hasChanges(current.snapshot, snapshot)) {
      return;
    }
    validateChangedRecords(current.snapshot, snapshot);
    try {
      // The mirror goes first: no step that can fail may follow the rename that commits the data.
      if (snapshot.settings !== mirroredSettings) {
        await keyValueStore.setItems(getFlags(snapshot.settings));
        mirroredSettings = snapshot.settings;
      }
      current = await writeGeneration(fileSystem, current, snapshot);
    } catch (error) {
      throw new StoreError('write-failed', { cause: error });
    }
    listeners.forEach((listener) => listener());
  }

  async function erase(): Promise<void> {
    await beginErase(fileSystem);
    isClosed = true;
    await finishErase(dependencies);
  }

  return {
    getSnapshot: () => current.snapshot,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    commit: (update) => enqueueTask(() => commit(update)),
    erase: () => enqueueTask(erase),
  };
}

/** Rejects with a `StoreError`, and changes no file, when existing data cannot be read. */
export async function openStore(dependencies: StorageDependencies): Promise<Store> {
  try {
    if (await isErasePending(dependencies.fileSystem)) {
      await finishErase(dependencies);
    }
    return createStore(dependencies, await readLatestGeneration(dependencies.fileSystem));
  } catch (error) {
    throw error instanceof StoreError ? error : new StoreError('unreadable', { cause: error });
  }
}
