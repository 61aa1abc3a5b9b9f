import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { IsoDate } from '@/types/primitives';
import { toIsoDate } from '@/utils/dates';
import { useDependencies } from './useDependencies';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Renders again when the app returns to the foreground on a later date. */
export function useToday(): IsoDate {
  const { clock } = useDependencies();
  return useSyncExternalStore(subscribeToAppState, () => toIsoDate(clock.getCurrentTime()));
}
