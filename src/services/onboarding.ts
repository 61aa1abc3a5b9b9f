import type { ServiceContext } from '@/types/dependencies';
import type { CurrencyCode } from '@/types/primitives';

export function completeOnboarding(
  { store }: Pick<ServiceContext, 'store'>,
  homeCurrency: CurrencyCode,
): Promise<void> {
  return store.commit(({ settings }) => ({
    settings: { ...settings, homeCurrency, onboarded: true },
  }));
}
