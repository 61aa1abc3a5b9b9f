import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { AppThemeProvider } from './AppThemeProvider';

/** Replaces the app after a render error. It never shows the error, which may quote user data. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);

  return (
    <AppThemeProvider appearance="system">
      <Screen header={<ScreenHeader overline="Pocketfold" title="Sorry about that" />}>
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title="Something went wrong"
          message="This screen couldn't be shown. Your data is safe on this phone."
        >
          <Button label="Restart Pocketfold" onPress={() => void reloadAppAsync()} />
          <Button label="Try this screen again" variant="secondary" onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </AppThemeProvider>
  );
}
