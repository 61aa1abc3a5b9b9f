import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, ListRow, Text } from '@/components/ui';
import { ACCOUNT_TYPES } from '@/constants/accountTypes';
import { findLatestBalance } from '@/domain/accounts/accountBalances';
import { listMonthCoverage } from '@/domain/accounts/monthCoverage';
import { useSnapshot } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { Account } from '@/types/accounts';
import { formatMoney } from '@/utils/formatMoney';
import { formatNearbyDate } from '@/utils/formatNearbyDate';
import { formatCount } from '@/utils/text';
import { AccountIcon } from './AccountIcon';
import { describeMonthSpan } from './describeAccount';

export function AccountRow({ account }: { account: Account }): ReactNode {
  const snapshot = useSnapshot();
  const today = useToday();
  const { homeCurrency } = snapshot.settings;
  const balance = findLatestBalance(snapshot, account.id);
  const months = listMonthCoverage(snapshot, account.id);
  const missingCount = months.filter(({ level }) => level === 'missing').length;
  return (
    <ListRow
      title={account.name}
      titleAccessory={
        missingCount > 0 && (
          <Badge tone="warning" label={`${formatCount(missingCount, 'month')} missing`} />
        )
      }
      subtitle={`${ACCOUNT_TYPES[account.type].label}\n${describeMonthSpan(months)}`}
      leading={<AccountIcon type={account.type} />}
      trailing={
        balance && (
          <View>
            <Text variant="amount" align="right">
              {formatMoney(balance.amount, account.currency, { homeCurrency })}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" align="right">
              {formatNearbyDate(balance.date, today)}
            </Text>
          </View>
        )
      }
      hasChevron={!balance}
      onPress={() => router.navigate(`/accounts/${account.id}`)}
    />
  );
}
