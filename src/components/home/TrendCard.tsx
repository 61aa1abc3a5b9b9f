import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegendItem } from '@/components/charts/LegendItem';
import { MonthlyBarChart } from '@/components/charts/MonthlyBarChart';
import { Card, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { MonthOverview } from '@/domain/cash-flow/monthOverview';
import { useTable } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import type { CurrencyCode, IsoMonth } from '@/types/primitives';
import { formatMonth } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';

interface TrendCardProps {
  overview: MonthOverview;
  onSelectMonth: (month: IsoMonth) => void;
}

function describeTrend({ comparison, months }: MonthOverview, currency: CurrencyCode): string {
  if (!comparison) {
    return months.length > 1
      ? 'Tap a month to see its figures'
      : 'Import earlier statements to see a trend';
  }
  const { current, previous, previousMonth, partialRange } = comparison;
  const difference = current.spend.minus(previous.spend);
  const period = `${partialRange ? 'by this point in' : 'in'} ${formatMonth(previousMonth, 'longMonth')}`;
  if (difference.isZero()) {
    return `You spent the same as ${period}`;
  }
  const direction = difference.isNegative() ? 'less' : 'more';
  return `You spent ${formatMoney(difference.abs(), currency)} ${direction} than ${period}`;
}

export function TrendCard({ overview, onSelectMonth }: TrendCardProps): ReactNode {
  const { colors } = useTheme();
  const { homeCurrency } = useTable('settings');
  const columns = overview.trend.map(({ totals: { income, spend }, ...trendMonth }) => ({
    ...trendMonth,
    bars: [
      { amount: income, hexColor: colors.chartSecondary },
      { amount: spend, hexColor: colors.primary },
    ],
    summary: `income ${formatMoney(income, homeCurrency)}, spent ${formatMoney(spend, homeCurrency)}`,
  }));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titleLine}>
          <Text role="heading" variant="subheading" style={styles.title}>
            Six months
          </Text>
          <View style={styles.legend}>
            <LegendItem label="Income" hexColor={colors.chartSecondary} />
            <LegendItem label="Spent" hexColor={colors.primary} />
          </View>
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {describeTrend(overview, homeCurrency)}
        </Text>
      </View>
      <MonthlyBarChart
        columns={columns}
        selectedMonth={overview.month}
        onSelectMonth={onSelectMonth}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { gap: SPACING.xxs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1 },
  legend: { flexDirection: 'row', gap: SPACING.sm },
});
