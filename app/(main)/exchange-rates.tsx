import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RateForm } from '@/components/exchange-rates/RateForm';
import { RateRow } from '@/components/exchange-rates/RateRow';
import { Banner, EmptyState, ListCard, Screen, ScreenHeader } from '@/components/ui';
import { useForeignCurrencies } from '@/hooks/useExchangeRates';
import { useTable } from '@/hooks/useStore';

/** With a `currency` parameter, shows that rate's form, so closing it returns to the caller. */
export default function ExchangeRatesScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ currency?: string }>();
  const { homeCurrency } = useTable('settings');
  const currencies = useForeignCurrencies();
  const edited = currencies.find(({ currency }) => currency === parameters.currency);

  if (edited) {
    return <RateForm currency={edited.currency} />;
  }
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
