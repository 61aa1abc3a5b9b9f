import type { ServiceContext } from '@/types/dependencies';

export function recordModelAvailability(
  { store }: Pick<ServiceContext, 'store'>,
  modelAvailable: boolean,
): Promise<void> {
  return store.commit(({ settings }) =>
    settings.modelAvailable === modelAvailable ? {} : { settings: { ...settings, modelAvailable } },
  );
}
