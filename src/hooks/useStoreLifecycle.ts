import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { use } from 'react';
import { StoreContext } from '@/contexts/StoreContext';
import { eraseAllData, launchStore } from '@/services/storeLifecycle';
import { StoreError } from '@/storage/StoreError';
import type { Store } from '@/types/store';
import { useDependencies } from './useDependencies';

const STORE_QUERY_KEY = ['store'];

export function useOpenStore(): UseQueryResult<Store> {
  const dependencies = useDependencies();
  return useQuery({
    queryKey: STORE_QUERY_KEY,
    queryFn: () => launchStore(dependencies),
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** Replaces the closed store with a new one, which returns the app to onboarding. */
export function useEraseAllData(): UseMutationResult<void, Error, void> {
  const dependencies = useDependencies();
  const store = use(StoreContext);
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => eraseAllData(dependencies, store),
    onSettled: async (_result, error) => {
      const isStoreIntact = error instanceof StoreError && error.code === 'write-failed';
      if (!isStoreIntact) {
        await queryClient.refetchQueries({ queryKey: STORE_QUERY_KEY });
      }
    },
  });
}
