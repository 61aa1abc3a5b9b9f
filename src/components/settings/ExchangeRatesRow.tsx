import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui';
import { useForeignCurrencies } from '@/hooks/useExchangeRates';
import { SettingsRow } from './SettingsRow';

export function ExchangeRatesRow(): ReactNode {
  const currencies = useForeignCurrencies();
  const missingCount = currencies.filter(({ rate }) => rate === null).length;
  return (
    <SettingsRow
      icon="swap-horizontal-outline"
      title="Exchange rates"
      trailing={
        missingCount > 0 ? (
          <Badge label={`${missingCount} missing`} tone="warning" />
        ) : (
          String(currencies.length)
        )
      }
      onPress={() => router.navigate('/exchange-rates')}
    />
  );
}
