import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui';
import type { CurrencyCode } from '@/types/primitives';
import { formatList } from '@/utils/text';

interface MissingRatesBannerProps {
  currencies: readonly CurrencyCode[];
  /** Says what is left out. */
  message: string;
}

export function MissingRatesBanner({ currencies, message }: MissingRatesBannerProps): ReactNode {
  if (currencies.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={`Add ${currencies.length === 1 ? 'a rate' : 'rates'} for ${formatList(currencies)}`}
      message={message}
      onPress={() =>
        router.push({ pathname: '/exchange-rates', params: { currency: currencies[0] } })
      }
    />
  );
}
