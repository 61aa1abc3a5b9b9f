import { completeOnboarding } from '@/services/onboarding';
import type { CurrencyCode } from '@/types/primitives';
import { useDependencies } from './useDependencies';
import { useServiceMutation, type ServiceMutation } from './useService';
import { useTable } from './useStore';

export function useDefaultCurrency(): CurrencyCode {
  const { locale } = useDependencies();
  const { homeCurrency } = useTable('settings');
  return locale.currencyCode ?? homeCurrency;
}

export function useCompleteOnboarding(): ServiceMutation<CurrencyCode> {
  return useServiceMutation(completeOnboarding);
}
