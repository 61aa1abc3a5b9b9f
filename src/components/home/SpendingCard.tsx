import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DonutChart } from '@/components/charts/DonutChart';
import { ComparisonNote } from '@/components/spending/ComparisonNote';
import { openTransactions } from '@/components/transactions/openTransactions';
import { Card, Text, TextButton } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { HomeOverview } from '@/domain/cash-flow/homeOverview';
import { useTable } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import type { IsoMonth } from '@/types/primitives';
import { formatMonth } from '@/utils/formatDate';
import { formatMoney, formatPercent } from '@/utils/formatMoney';
import { SpendingRow, type SpendingRowProps } from './SpendingRow';

function openAllCategories(month: IsoMonth): void {
  router.navigate({ pathname: '/spending', params: { month } });
}

function listRows(
  { month, topCategories, otherSpend }: HomeOverview,
  otherColor: string,
): (SpendingRowProps & { id: string })[] {
  const rows = topCategories.map(({ category: { id, name, icon, color }, ...figures }) => ({
    ...figures,
    id,
    name,
    icon,
    hexColor: color,
    onPress: () => openTransactions(name, { categoryId: id, month }),
  }));
  if (otherSpend) {
    rows.push({
      ...otherSpend,
      change: null,
      id: 'other',
      name: 'Other',
      icon: 'ellipsis-horizontal',
      hexColor: otherColor,
      onPress: () => openAllCategories(month),
    });
  }
  return rows;
}

export function SpendingCard({ overview }: { overview: HomeOverview }): ReactNode {
  const { colors } = useTheme();
  const { homeCurrency } = useTable('settings');
  const { month, totals, comparison } = overview;
  const rows = listRows(overview, colors.chartNeutral);
  const slices = rows.filter(({ share }) => share.greaterThan(0));
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.title}>
          Where it went
        </Text>
        <TextButton label="All categories" onPress={() => openAllCategories(month)} />
      </View>
      {slices.length > 0 ? (
        <DonutChart
          slices={slices}
          label="Spent"
          amountText={formatMoney(totals.spend, homeCurrency)}
          summary={slices.map(({ name, share }) => `${name} ${formatPercent(share)}`).join(', ')}
        />
      ) : (
        <Text color="onSurfaceVariant">{`Nothing was spent in ${formatMonth(month, 'longMonth')}.`}</Text>
      )}
      <View>
        {rows.map(({ id, ...row }) => (
          <SpendingRow key={id} {...row} />
        ))}
      </View>
      <ComparisonNote comparison={comparison} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
