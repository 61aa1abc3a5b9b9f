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

  return <Stack screenOptions={{ headerShown: false }} />;
}
