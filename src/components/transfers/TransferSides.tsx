import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, IconBadge, ListRow, Text } from '@/components/ui';
import type { TransferPair } from '@/domain/cash-flow/transfers/transferEvidence';
import { useTable } from '@/hooks/useStore';
import type { Transaction } from '@/types/transactions';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { isNegativeAmount } from '@/utils/money';
import { getRecord } from '@/utils/records';

function SideRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { accountId, amount, currency, date, description } = transaction;
  const { homeCurrency } = useTable('settings');
  const account = getRecord(useTable('accounts'), accountId);
  const isOutflow = isNegativeAmount(amount);
  return (
    <ListRow
      accessible
      title={account.name}
      subtitle={
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
          {`${formatDate(date, 'dayMonthYear')} · ${description}`}
        </Text>
      }
      leading={
        <IconBadge
          icon={isOutflow ? 'arrow-up' : 'arrow-down'}
          tone={isOutflow ? 'neutral' : 'success'}
        />
      }
      trailing={
        <Text variant="amount" color={isOutflow ? 'onSurface' : 'success'}>
          {formatMoney(amount, currency, { showPlus: true, homeCurrency })}
        </Text>
      }
    />
  );
}

/** Shows both rows of `pair` as their statements print them. */
export function TransferSides({ pair }: { pair: TransferPair }): ReactNode {
  return (
    <View>
      <SideRow transaction={pair.outflow} />
      <Divider />
      <SideRow transaction={pair.inflow} />
    </View>
  );
}
