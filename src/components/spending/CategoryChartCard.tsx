import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthlyBarChart } from '@/components/charts/MonthlyBarChart';
import { Card, HeroAmount, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { calculateCategoryAverage, getCategorySpend } from '@/domain/cash-flow/categoryTrend';
import type { MonthOverview } from '@/domain/cash-flow/monthOverview';
import { useTable } from '@/hooks/useStore';
import type { Category } from '@/types/categories';
import type { IsoMonth } from '@/types/primitives';
import { formatMonth } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { ZERO } from '@/utils/money';
import { ChangeBadge } from './ChangeBadge';
import { ComparisonNote } from './ComparisonNote';

interface CategoryChartCardProps {
  category: Category;
  overview: MonthOverview;
  onSelectMonth: (month: IsoMonth) => void;
}

export function CategoryChartCard({
  category,
  overview,
  onSelectMonth,
}: CategoryChartCardProps): ReactNode {
  const { homeCurrency } = useTable('settings');
  const { month, trend, categories, comparison } = overview;
  const categorySpend = categories.find((item) => item.category.id === category.id);
  const average = calculateCategoryAverage(trend, category.id);
  const columns = trend.map((trendMonth) => {
    const amount = getCategorySpend(trendMonth, category.id);
    return {
      ...trendMonth,
      bars: [{ amount, hexColor: category.color }],
      summary: `spent ${formatMoney(amount, homeCurrency)}`,
    };
  });
  return (
    <Card style={styles.card}>
      <View style={styles.figure}>
        <View style={styles.header}>
          <Text variant="bodyStrong" color="onSurfaceVariant" style={styles.month}>
            {formatMonth(month, 'longMonthYear')}
          </Text>
          <ChangeBadge change={categorySpend?.change ?? null} />
        </View>
        <HeroAmount
          text={formatMoney(categorySpend?.spend ?? ZERO, homeCurrency)}
          color="onSurface"
        />
        {average && (
          <Text variant="caption" color="onSurfaceVariant">
            {`${formatMoney(average.amount, homeCurrency)} a month on average over ${average.monthCount} months`}
          </Text>
        )}
      </View>
      <MonthlyBarChart columns={columns} selectedMonth={month} onSelectMonth={onSelectMonth} />
      <ComparisonNote comparison={comparison} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  figure: { gap: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  month: { flex: 1 },
});
