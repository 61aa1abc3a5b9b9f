import type { ReactNode } from 'react';
import { RateRow } from '@/components/exchange-rates/RateRow';
import { Banner, EmptyState, ListCard, Screen, ScreenHeader } from '@/components/ui';
import { useForeignCurrencies } from '@/hooks/useExchangeRates';
import { useTable } from '@/hooks/useStore';

export default function ExchangeRatesScreen(): ReactNode {
  const { homeCurrency } = useTable('settings');
  const currencies = useForeignCurrencies();
  return (
    <Screen
      header={
        <ScreenHeader overline={`To ${homeCurrency}`} title="Exchange rates" navigation="back" />
      }
    >
      {currencies.length === 0 ? (
        <EmptyState
          icon="swap-horizontal"
          title={`Everything is in ${homeCurrency}`}
          message="Add an item or import a statement in another currency, then set its rate here."
        />
      ) : (
        <>
          <ListCard>
            {currencies.map(({ currency, rate }) => (
              <RateRow key={currency} currency={currency} rate={rate} />
            ))}
          </ListCard>
          <Banner
            tone="neutral"
            icon="cloud-offline-outline"
            title="You set the rates"
            message="Pocketfold never goes online. Each rate applies to all totals, past months too."
          />
        </>
      )}
    </Screen>
  );
}
