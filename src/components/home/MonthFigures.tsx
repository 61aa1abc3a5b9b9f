import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openTransactions } from '@/components/transactions/openTransactions';
import { Divider, Text, Touchable, useLayoutWidth } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import type { HomeOverview } from '@/domain/cash-flow/homeOverview';
import { useTable } from '@/hooks/useStore';
import { formatMonth } from '@/utils/formatDate';
import { formatMoney, formatPercent } from '@/utils/formatMoney';

interface FigureProps {
  label: string;
  value: string;
  isCompact: boolean;
  onPress: () => void;
}

/** Three four-digit amounts need this width at full size. */
const MIN_FULL_SIZE_WIDTH = 280;

function Figure({ label, value, isCompact, onPress }: FigureProps): ReactNode {
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.figure}>
      <Text variant="caption" color="onGradientVariant">
        {label}
      </Text>
      <Text variant={isCompact ? 'bodyStrong' : 'subheading'} color="onGradient">
        {value}
      </Text>
    </Touchable>
  );
}

export function MonthFigures({ overview }: { overview: HomeOverview }): ReactNode {
  const { homeCurrency } = useTable('settings');
  const { month, totals, savingsRate, uncoveredAccounts } = overview;
  const { width, onLayout } = useLayoutWidth();
  const isCompact = width > 0 && width < MIN_FULL_SIZE_WIDTH;
  return (
    <View style={styles.container}>
      <View style={styles.separator}>
        {uncoveredAccounts.length > 0 && (
          <Text variant="label" color="onGradientVariant">
            {`${formatMonth(month, 'longMonth')} · incomplete`}
          </Text>
        )}
        <View style={styles.line}>
          <Divider color="gradientOutline" />
        </View>
      </View>
      <View onLayout={onLayout} style={styles.figures}>
        <Figure
          label="Spent"
          value={formatMoney(totals.spend, homeCurrency)}
          isCompact={isCompact}
          onPress={() => openTransactions('Spent', { month, flow: 'spend' })}
        />
        <Figure
          label="Income"
          value={formatMoney(totals.income, homeCurrency)}
          isCompact={isCompact}
          onPress={() => openTransactions('Income', { month, flow: 'income' })}
        />
        <Figure
          label="Savings rate"
          value={savingsRate ? formatPercent(savingsRate) : '—'}
          isCompact={isCompact}
          onPress={() => router.navigate({ pathname: '/spending', params: { month } })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, marginBottom: -SPACING.xs },
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: SPACING.md },
  line: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  figure: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
});
