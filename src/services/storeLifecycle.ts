import { beginErase, finishErase, type StorageDependencies } from '@/storage/eraseStorage';
import { openStore } from '@/storage/openStore';
import type { Store } from '@/types/store';

/** Also deletes the cached files of an import or export that the previous run did not finish. */
export async function launchStore(dependencies: StorageDependencies): Promise<Store> {
  // A cache that cannot be cleared must not lock the user out; the next launch tries again.
  await Promise.allSettled([dependencies.fileSystem.clearCache()]);
  return openStore(dependencies);
}

/** `store` is null when the existing data could not be opened. */
export async function eraseAllData(
  dependencies: StorageDependencies,
  store: Store | null,
): Promise<void> {
  if (store) {
    return store.erase();
  }
  await beginErase(dependencies.fileSystem);
  await finishErase(dependencies);
}
