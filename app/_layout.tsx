import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { QueryProvider } from '@/components/shell/QueryProvider';
import { StoreProvider } from '@/components/shell/StoreProvider';
import { useTable } from '@/hooks/useStore';

export { RecoveryScreen as ErrorBoundary } from '@/components/shell/RecoveryScreen';

function RootStack(): ReactNode {
  const { onboarded } = useTable('settings');
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={onboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <QueryProvider>
        <StoreProvider>
          <RootStack />
        </StoreProvider>
      </QueryProvider>
    </GestureHandlerRootView>
  );
}
