import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MonthlyBarChart, type MonthColumn } from '@/components/charts/MonthlyBarChart';
import { openTransactions } from '@/components/transactions/openTransactions';
import { SPACING } from '@/constants/theme';
import { useTable } from '@/hooks/useStore';
import type { IsoMonth } from '@/types/primitives';
import type { Subscription } from '@/types/subscriptions';
import type { Transaction } from '@/types/transactions';
import { getMonthOfDate, listMonthsBetween } from '@/utils/dates';
import { formatMoney } from '@/utils/formatMoney';
import { sumAmounts } from '@/utils/money';
import { getRecord } from '@/utils/records';

interface ChargeChartProps {
  subscription: Subscription;
  /** In the home currency. */
  charges: readonly Transaction[];
}

const MONTH_COUNT = 6;

export function ChargeChart({ subscription, charges }: ChargeChartProps): ReactNode {
  const { merchant, categoryId, currency, firstDate, lastDate } = subscription;
  const { color } = getRecord(useTable('categories'), categoryId);
  const lastMonth = getMonthOfDate(lastDate);
  const months = listMonthsBetween(getMonthOfDate(firstDate), lastMonth).slice(-MONTH_COUNT);
  const listCharges = (month: IsoMonth): Transaction[] =>
    charges.filter(({ date }) => getMonthOfDate(date) === month);

  function toColumn(month: IsoMonth): MonthColumn {
    const amount = sumAmounts(listCharges(month).map((charge) => charge.amount)).negated();
    return {
      month,
      bars: [{ amount, hexColor: color }],
      summary: formatMoney(amount, currency),
      hasData: !amount.isZero(),
      isComplete: true,
    };
  }

  function openMonth(month: IsoMonth): void {
    const ids = listCharges(month).map(({ id }) => id);
    openTransactions(merchant, { ids: ids.join(',') });
  }

  return (
    <View style={styles.chart}>
      <MonthlyBarChart
        columns={months.map(toColumn)}
        selectedMonth={lastMonth}
        onSelectMonth={openMonth}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: SPACING.lg, paddingBottom: SPACING.md },
});
