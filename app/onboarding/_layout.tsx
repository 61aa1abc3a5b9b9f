import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useModelStatus } from '@/hooks/useModelStatus';

export default function OnboardingLayout(): ReactNode {
  // Starts the model check at the first step, so its result is ready by the last.
  useModelStatus();
  return <Stack screenOptions={{ headerShown: false }} />;
}
