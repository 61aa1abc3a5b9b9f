import type { ReactNode } from 'react';
import { Badge, ListCard, ListRow, Section } from '@/components/ui';
import { listPricePeriods, type PricePeriod } from '@/domain/subscriptions/subscriptionCharges';
import { useTable } from '@/hooks/useStore';
import type { CurrencyCode } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { Decimal } from '@/utils/money';
import { formatCount } from '@/utils/text';

interface PriceHistoryProps {
  charges: readonly Transaction[];
  currency: CurrencyCode;
}

const MAX_PERIOD_COUNT = 6;

function PriceRow({
  period,
  currency,
}: {
  period: PricePeriod;
  currency: CurrencyCode;
}): ReactNode {
  const { amount, previousAmount, startDate, chargeCount } = period;
  const { homeCurrency } = useTable('settings');
  const change = new Decimal(amount).minus(previousAmount ?? amount);
  const isIncrease = change.greaterThan(0);
  const changeText = formatMoney(change.abs(), currency, { homeCurrency });
  return (
    <ListRow
      accessible
      title={formatMoney(amount, currency, { homeCurrency })}
      titleAccessory={
        !change.isZero() && (
          <Badge
            label={`${isIncrease ? '↑' : '↓'} ${changeText}`}
            tone={isIncrease ? 'warning' : 'success'}
          />
        )
      }
      subtitle={`From ${formatDate(startDate, 'dayMonthYear')}`}
      trailing={formatCount(chargeCount, 'charge')}
    />
  );
}

export function PriceHistory({ charges, currency }: PriceHistoryProps): ReactNode {
  const periods = listPricePeriods(charges);
  // When every charge has its own amount, this would only repeat the list of charges.
  if (periods.length <= 1 || periods.length === charges.length) {
    return null;
  }
  return (
    <Section title="Price history">
      <ListCard>
        {periods
          .slice(-MAX_PERIOD_COUNT)
          .reverse()
          .map((period) => (
            <PriceRow key={period.startDate} period={period} currency={currency} />
          ))}
      </ListCard>
    </Section>
  );
}
