import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LegendItem } from '@/components/charts/LegendItem';
import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { useTable } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import type { AccountShare } from '@/types/insights';
import { formatMoney } from '@/utils/formatMoney';

const SHARE_COLORS: readonly ColorName[] = ['primary', 'chartSecondary'];

/** The legend is the bar's text summary. */
export function AccountShareBar({ shares }: { shares: readonly AccountShare[] }): ReactNode {
  const { colors } = useTheme();
  const { homeCurrency } = useTable('settings');
  const segments = shares.map(({ accountName, amount }, index) => ({
    label: `${accountName} ${formatMoney(amount, homeCurrency)}`,
    flexGrow: amount.toNumber(),
    backgroundColor: colors[SHARE_COLORS[index] ?? 'chartNeutral'],
  }));
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ label, ...style }) => (
          <View key={label} style={[styles.mark, style]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, backgroundColor }) => (
          <LegendItem key={label} label={label} hexColor={backgroundColor} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginTop: SPACING.sm },
  bar: { flexDirection: 'row', gap: SPACING.xxs },
  mark: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
