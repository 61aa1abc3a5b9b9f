import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, ListRow, Text } from '@/components/ui';
import type { TransferPair } from '@/domain/cash-flow/transfers/transferEvidence';
import { useTable } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { Transaction } from '@/types/transactions';
import { formatMoney } from '@/utils/formatMoney';
import { formatNearbyDate } from '@/utils/formatNearbyDate';
import { isNegativeAmount } from '@/utils/money';
import { getRecord } from '@/utils/records';

function SideRow({ transaction }: { transaction: Transaction }): ReactNode {
  const { accountId, amount, currency, date, description, merchant } = transaction;
  const { homeCurrency } = useTable('settings');
  const account = getRecord(useTable('accounts'), accountId);
  const today = useToday();
  const isOutflow = isNegativeAmount(amount);
  return (
    <ListRow
      accessible
      title={description || merchant}
      subtitle={`${formatNearbyDate(date, today)} · ${account.name}`}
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
