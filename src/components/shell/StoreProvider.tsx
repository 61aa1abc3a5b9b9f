import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { ImportQueueContext } from '@/contexts/ImportQueueContext';
import { StoreContext } from '@/contexts/StoreContext';
import { useDependencies } from '@/hooks/useDependencies';
import { useTable } from '@/hooks/useStore';
import { useOpenStore } from '@/hooks/useStoreLifecycle';
import type { PickedFile } from '@/types/files';
import { AppThemeProvider } from './AppThemeProvider';
import { StoreErrorScreen } from './StoreErrorScreen';
import { useAppFonts } from './useAppFonts';

function OpenStoreProviders({ children }: { children: ReactNode }): ReactNode {
  const { setNativeAppearance } = useDependencies();
  const { appearance } = useTable('settings');
  const [files, setFiles] = useState<readonly PickedFile[]>([]);
  const importQueue = useMemo(() => ({ files, setFiles }), [files]);

  useEffect(() => {
    setNativeAppearance(appearance);
  }, [appearance, setNativeAppearance]);

  return (
    <ImportQueueContext value={importQueue}>
      <AppThemeProvider appearance={appearance}>{children}</AppThemeProvider>
    </ImportQueueContext>
  );
}

/** Opens the store and loads the fonts behind the splash screen. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const areFontsReady = useAppFonts();
  const { data: store, error, isPending, isFetching, refetch } = useOpenStore();
  const isReady = areFontsReady && !isPending;

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!areFontsReady || isPending) {
    return null;
  }
  if (error) {
    return (
      <AppThemeProvider appearance="system">
        <StoreErrorScreen error={error} isRetrying={isFetching} onRetry={() => void refetch()} />
      </AppThemeProvider>
    );
  }
  return (
    <StoreContext value={store}>
      <OpenStoreProviders>{children}</OpenStoreProviders>
    </StoreContext>
  );
}
