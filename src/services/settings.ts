import type { ServiceContext } from '@/types/dependencies';
import type { Settings } from '@/types/settings';

/** The buffer is an amount in the home currency, so a new home currency needs a new buffer. */
export type SettingsChange =
  | Pick<Settings, 'homeCurrency' | 'bufferAmount'>
  | Pick<Settings, 'bufferAmount'>
  | Pick<Settings, 'paydayDay'>
  | Pick<Settings, 'appearance'>;

export function updateSettings(
  { store }: Pick<ServiceContext, 'store'>,
  change: SettingsChange,
): Promise<void> {
  return store.commit(({ settings }) => ({ settings: { ...settings, ...change } }));
}
