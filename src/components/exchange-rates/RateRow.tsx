import type { ReactNode } from 'react';
import { CurrencySymbol } from '@/components/currency/CurrencySymbol';
import { ListRow, Text } from '@/components/ui';
import {
  formatRate,
  getDisplayedRate,
  isRateStale,
  type ForeignCurrency,
} from '@/domain/currency/exchangeRates';
import { useTable } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { getCurrency } from '@/utils/currencies';
import { formatDate } from '@/utils/formatDate';
import { openRateForm } from './openRateForm';

export function RateRow({ currency, rate }: ForeignCurrency): ReactNode {
  const { homeCurrency } = useTable('settings');
  const today = useToday();
  const { name } = getCurrency(currency);
  const rowProps = {
    leading: <CurrencySymbol code={currency} />,
    onPress: () => openRateForm(currency),
  };
  if (!rate) {
    return (
      <ListRow
        {...rowProps}
        title={`Add a rate for ${currency}`}
        titleColor="warning"
        subtitle={`${name} amounts are left out of your totals`}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      title={formatRate(currency, getDisplayedRate(rate), homeCurrency)}
      subtitle={
        <>
          <Text variant="caption" color="onSurfaceVariant">
            {rate.isDerived ? 'From your other rates' : name} ·{' '}
            {formatDate(rate.asOf, 'dayMonthYear')}
          </Text>
          {isRateStale(rate, today) && (
            <Text variant="captionStrong" color="warning">
              Over a month old
            </Text>
          )}
        </>
      }
    />
  );
}
