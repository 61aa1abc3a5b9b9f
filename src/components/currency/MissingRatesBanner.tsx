import type { ReactNode } from 'react';
import { openRateForm } from '@/components/exchange-rates/openRateForm';
import { Banner } from '@/components/ui';
import type { CurrencyCode } from '@/types/primitives';
import { formatList } from '@/utils/text';

interface MissingRatesBannerProps {
  currencies: readonly CurrencyCode[];
  /** Says what is left out. */
  message: string;
}

export function MissingRatesBanner({ currencies, message }: MissingRatesBannerProps): ReactNode {
  const [firstCurrency] = currencies;
  if (!firstCurrency) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={`Add ${currencies.length === 1 ? 'a rate' : 'rates'} for ${formatList(currencies)}`}
      message={message}
      onPress={() => openRateForm(firstCurrency)}
    />
  );
}
