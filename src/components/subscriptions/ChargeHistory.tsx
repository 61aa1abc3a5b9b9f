import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListCard, Section, ValueRow } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import type { Transaction } from '@/types/transactions';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';

interface ChargeHistoryProps {
  merchant: string;
  /** Oldest first. */
  charges: readonly Transaction[];
}

const MAX_CHARGE_COUNT = 6;

export function ChargeHistory({ merchant, charges }: ChargeHistoryProps): ReactNode {
  const { homeCurrency } = useTable('settings');

  function openAllCharges(): void {
    const ids = charges.map(({ id }) => id).join(',');
    router.push({ pathname: '/transactions/filtered', params: { ids, title: merchant } });
  }

  const action = { label: `See all ${charges.length}`, onPress: openAllCharges };
  return (
    <Section title="Charges" action={charges.length > MAX_CHARGE_COUNT ? action : undefined}>
      <ListCard>
        {charges
          .slice(-MAX_CHARGE_COUNT)
          .reverse()
          .map(({ id, date, amount, currency }) => (
            <ValueRow
              key={id}
              label={formatDate(date, 'dayMonthYear')}
              value={formatMoney(amount, currency, { homeCurrency })}
              onPress={() => router.push({ pathname: '/transactions/[id]', params: { id, date } })}
            />
          ))}
      </ListCard>
    </Section>
  );
}
