import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroAmount, IconBadge, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTable } from '@/hooks/useStore';
import type { Transaction } from '@/types/transactions';
import { formatMoney } from '@/utils/formatMoney';
import { isNegativeAmount } from '@/utils/money';
import { getRecord } from '@/utils/records';

export function TransactionSummary({ transaction }: { transaction: Transaction }): ReactNode {
  const { amount, currency, categoryId, description } = transaction;
  const { homeCurrency } = useTable('settings');
  const category = getRecord(useTable('categories'), categoryId);
  return (
    <View style={styles.summary}>
      <View style={styles.icon}>
        <IconBadge icon={category.icon} hexColor={category.color} size={60} />
      </View>
      <HeroAmount
        text={formatMoney(amount, currency, { showPlus: true, homeCurrency })}
        color={isNegativeAmount(amount) ? 'onSurface' : 'success'}
        align="center"
      />
      <Text selectable variant="caption" color="onSurfaceVariant" align="center">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  icon: { alignItems: 'center' },
});
