import type { ReactNode } from 'react';
import { IconBadge, ListRow, Text } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import { formatMoney } from '@/utils/formatMoney';
import { formatNearbyDate } from '@/utils/formatNearbyDate';
import { getRecord } from '@/utils/records';
import type { TransferEntry } from './transferEntries';

interface TransferRowProps {
  entry: TransferEntry;
  onPress: () => void;
}

export function TransferRow({ entry: { pair, status }, onPress }: TransferRowProps): ReactNode {
  const { outflow, inflow } = pair;
  const today = useToday();
  const { homeCurrency } = useTable('settings');
  const accounts = useTable('accounts');
  const target = getRecord(accounts, inflow.accountId);
  return (
    <ListRow
      title={`To ${target.name}`}
      subtitle={`${formatNearbyDate(outflow.date, today)} · ${getRecord(accounts, outflow.accountId).name}`}
      leading={
        <IconBadge
          icon={target.type === 'credit_card' ? 'card' : 'swap-horizontal'}
          tone={status === 'paired' ? 'primary' : 'neutral'}
        />
      }
      trailing={
        <Text variant="amount">
          {formatMoney(inflow.amount, inflow.currency, { homeCurrency })}
        </Text>
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
