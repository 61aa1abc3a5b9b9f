import { router, Stack } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useImportQueue } from '@/hooks/useImportQueue';
import { useModelAvailabilitySync } from '@/hooks/useModelStatus';

/** Puts the tabs under a deep-linked screen, so Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  const hasQueuedFiles = useImportQueue().files.length > 0;

  useModelAvailabilitySync();
  useEffect(() => {
    if (hasQueuedFiles) {
      router.navigate('/import');
    }
  }, [hasQueuedFiles]);

  return (
    // From iOS 26 the back swipe starts anywhere by default, and would capture a drag along a chart.
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        fullScreenGestureEnabled: route.name === 'items/[id]/index' ? false : undefined,
      })}
    />
  );
}
