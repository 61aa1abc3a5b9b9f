import { router } from 'expo-router';
import type { CurrencyCode } from '@/types/primitives';

export function openRateForm(currency: CurrencyCode): void {
  router.navigate({ pathname: '/exchange-rates/[currency]', params: { currency } });
}
