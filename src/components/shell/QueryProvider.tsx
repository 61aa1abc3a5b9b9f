import {
  focusManager,
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { showErrorToast } from '@/components/ui';
import { StoreError } from '@/storage/StoreError';

function reportMutationError(error: Error, isRenderedByScreen: boolean): void {
  if (error instanceof StoreError) {
    // The other codes follow an erase, or have their own screen.
    if (error.code === 'write-failed') {
      showErrorToast("Couldn't save, so nothing changed. Free up some space and try again.");
    }
  } else if (!isRenderedByScreen) {
    showErrorToast("That didn't work. Please try again.");
  }
}

function createQueryClient(): QueryClient {
  // The default network mode pauses all work while the phone is offline.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  return new QueryClient({
    defaultOptions: { queries: options, mutations: options },
    mutationCache: new MutationCache({
      onError: (error, _input, _context, { meta }) =>
        reportMutationError(error, meta?.rendersError === true),
    }),
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
