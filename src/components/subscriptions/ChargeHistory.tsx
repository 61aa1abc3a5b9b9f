import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { openTransactions } from '@/components/transactions/openTransactions';
import { ListCard, Section, ValueRow } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import type { Subscription } from '@/types/subscriptions';
import type { Transaction } from '@/types/transactions';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { ChargeChart } from './ChargeChart';

interface ChargeHistoryProps {
  subscription: Subscription;
  /** Oldest first. */
  charges: readonly Transaction[];
}

const MAX_CHARGE_COUNT = 6;

export function ChargeHistory({ subscription, charges }: ChargeHistoryProps): ReactNode {
  const { merchant, cadence, currency, transactionIds } = subscription;
  const { homeCurrency } = useTable('settings');
  const recentCharges = charges.slice(-MAX_CHARGE_COUNT).reverse();
  const hasVaryingAmounts = new Set(recentCharges.map(({ amount }) => amount)).size > 1;
  const hasChart = hasVaryingAmounts && cadence === 'monthly' && currency === homeCurrency;
  const action = {
    label: `See all ${charges.length}`,
    onPress: () => openTransactions(merchant, { ids: transactionIds.join(',') }),
  };
  return (
    <Section title="Charges" action={charges.length > MAX_CHARGE_COUNT ? action : undefined}>
      <ListCard>
        {hasChart && <ChargeChart subscription={subscription} charges={charges} />}
        {recentCharges.map(({ id, date, amount }) => (
          <ValueRow
            key={id}
            label={formatDate(date, 'dayMonthYear')}
            value={formatMoney(amount, currency, { homeCurrency })}
            onPress={() =>
              router.navigate({ pathname: '/transactions/[id]', params: { id, date } })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
