import { useSyncExternalStore } from 'react';
import { StoreContext } from '@/contexts/StoreContext';
import type { Snapshot, Store } from '@/types/store';
import { useRequiredContext } from './useRequiredContext';

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}

/** Renders again after every commit. */
export function useSnapshot(): Snapshot {
  const { subscribe, getSnapshot } = useStore();
  return useSyncExternalStore(subscribe, getSnapshot);
}

/** Renders again only when the table `name` changes. */
export function useTable<Name extends keyof Snapshot>(name: Name): Snapshot[Name] {
  const { subscribe, getSnapshot } = useStore();
  return useSyncExternalStore(subscribe, () => getSnapshot()[name]);
}
