import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SparkBars } from '@/components/charts/SparkBars';
import { IconBadge, ListRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getCategorySpend } from '@/domain/cash-flow/categoryTrend';
import type { CategorySpend, MonthOverview } from '@/domain/cash-flow/monthOverview';
import { useCategoryMerchants } from '@/hooks/useCashFlow';
import { useTable } from '@/hooks/useStore';
import { formatMoney } from '@/utils/formatMoney';
import { ChangeBadge } from './ChangeBadge';

interface CategoryTrendRowProps {
  item: CategorySpend;
  overview: MonthOverview;
}

const MAX_MERCHANT_COUNT = 3;
const TREND_SIZE = { width: 54, height: 24 };

export function CategoryTrendRow({ item, overview }: CategoryTrendRowProps): ReactNode {
  const { category, spend, change } = item;
  const { month, trend } = overview;
  const { homeCurrency } = useTable('settings');
  const merchantNames = useCategoryMerchants(month, category.id)
    .slice(0, MAX_MERCHANT_COUNT)
    .map(({ merchant }) => merchant);
  const emptyText = spend.isZero() ? 'Nothing this month' : 'Refunded';
  return (
    <ListRow
      title={category.name}
      titleAccessory={<ChangeBadge change={change} />}
      subtitle={
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {merchantNames.join(', ') || emptyText}
        </Text>
      }
      leading={<IconBadge icon={category.icon} hexColor={category.color} />}
      trailing={
        <View style={styles.trailing}>
          <Text variant="amount">{formatMoney(spend, homeCurrency)}</Text>
          <SparkBars
            {...TREND_SIZE}
            values={trend.map((trendMonth) => getCategorySpend(trendMonth, category.id).toNumber())}
            selectedIndex={trend.findIndex((trendMonth) => trendMonth.month === month)}
            hexColor={category.color}
          />
        </View>
      }
      hasChevron={false}
      onPress={() =>
        router.navigate({ pathname: '/spending/[id]', params: { id: category.id, month } })
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: SPACING.xs },
});
