import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MissingRatesBanner } from '@/components/currency/MissingRatesBanner';
import { Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import { calculateTotals, type Totals } from '@/domain/cash-flow/totals';
import { useSnapshot } from '@/hooks/useStore';
import { useTheme } from '@/hooks/useTheme';
import type { CurrencyCode } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/text';

function describeTotals({ spend, income }: Totals, currency: CurrencyCode): string {
  const parts = [
    { amount: spend, suffix: 'spent' },
    { amount: spend.negated(), suffix: 'refunded' },
    { amount: income, suffix: 'income' },
  ]
    .filter(({ amount }) => amount.greaterThan(0))
    .map(({ amount, suffix }) => `${formatMoney(amount, currency)} ${suffix}`);
  return parts.join(' · ') || 'No spending or income';
}

export function FilterTotals({
  transactions,
}: {
  transactions: readonly Transaction[];
}): ReactNode {
  const { colors } = useTheme();
  const snapshot = useSnapshot();
  const totals = useMemo(() => calculateTotals(snapshot, transactions), [snapshot, transactions]);
  return (
    <View style={styles.container}>
      <View accessible style={[styles.summary, { backgroundColor: colors.primaryContainer }]}>
        <Text variant="caption" color="primary">
          {formatCount(transactions.length, 'transaction')}
        </Text>
        <Text variant="captionStrong" color="primary">
          {describeTotals(totals, snapshot.settings.homeCurrency)}
        </Text>
      </View>
      <MissingRatesBanner
        currencies={totals.missingCurrencies}
        message="Those transactions are left out of this total"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingTop: SPACING.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
});
