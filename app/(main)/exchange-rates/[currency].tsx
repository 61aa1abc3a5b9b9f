import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RateForm } from '@/components/exchange-rates/RateForm';
import { NotFoundScreen } from '@/components/ui';
import { useForeignCurrencies } from '@/hooks/useExchangeRates';

export default function ExchangeRateScreen(): ReactNode {
  const { currency } = useLocalSearchParams<{ currency: string }>();
  const isInUse = useForeignCurrencies().some((foreign) => foreign.currency === currency);
  return isInUse ? <RateForm currency={currency} /> : <NotFoundScreen subject="currency" />;
}
