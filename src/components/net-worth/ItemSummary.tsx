import type { ReactNode } from 'react';
import { MissingRatesBanner } from '@/components/currency/MissingRatesBanner';
import { openRateForm } from '@/components/exchange-rates/openRateForm';
import { EmptyState, ListCard, ValueRow } from '@/components/ui';
import { formatRate, getDisplayedRate } from '@/domain/currency/exchangeRates';
import { getHomeRates } from '@/domain/currency/homeRates';
import { useNetWorthTables } from '@/hooks/useNetWorth';
import { useToday } from '@/hooks/useToday';
import type { AssetItem, ItemValue } from '@/types/netWorth';
import { formatMoney } from '@/utils/formatMoney';
import { Decimal } from '@/utils/money';
import { HistoryCard } from './HistoryCard';
import { describeUnconvertedItems, formatChange, formatValueDate } from './wording';

interface ItemSummaryProps {
  item: AssetItem;
  /** Oldest first. */
  values: readonly ItemValue[];
}

/** The latest value with its chart, and for a foreign item its value in the home currency. */
export function ItemSummary({ item, values }: ItemSummaryProps): ReactNode {
  const tables = useNetWorthTables();
  const today = useToday();
  const [firstValue] = values;
  const latestValue = values.at(-1);
  if (!firstValue || !latestValue) {
    return (
      <EmptyState
        icon="analytics"
        title="No value yet"
        message="Add one, and this item counts towards your total."
      />
    );
  }

  const { currency } = item;
  const { homeCurrency } = tables.settings;
  const rate = getHomeRates(tables).get(currency);
  const change = Decimal.sub(latestValue.value, firstValue.value);
  const firstDateText = formatValueDate(firstValue.date, today);
  return (
    <>
      <HistoryCard
        label={item.isDebt ? 'Amount owed' : 'Value'}
        amount={latestValue.value}
        currency={currency}
        caption={
          values.length > 1
            ? `${formatChange(change, currency, homeCurrency)} since ${firstDateText}`
            : `On ${firstDateText}`
        }
        points={values.map(({ date, value }) => ({ date, amount: value }))}
      />
      {rate && (
        <ListCard>
          <ValueRow
            label={`In ${homeCurrency}`}
            value={formatMoney(rate.perHome.times(latestValue.value), homeCurrency)}
          />
          <ValueRow
            label="Rate"
            value={formatRate(currency, getDisplayedRate(rate), homeCurrency)}
            onPress={() => openRateForm(currency)}
          />
        </ListCard>
      )}
      {!rate && currency !== homeCurrency && (
        <MissingRatesBanner currencies={[currency]} message={describeUnconvertedItems([item])} />
      )}
    </>
  );
}
