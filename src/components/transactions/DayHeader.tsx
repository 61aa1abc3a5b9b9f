import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { calculateTotals } from '@/domain/cash-flow/totals';
import { useSnapshot } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { IsoDate } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';

interface DayHeaderProps {
  date: IsoDate;
  transactions: readonly Transaction[];
}

/** Shows the day's income minus its spend, unless a missing exchange rate would make it wrong. */
export function DayHeader({ date, transactions }: DayHeaderProps): ReactNode {
  const snapshot = useSnapshot();
  const isCurrentYear = useToday().slice(0, 4) === date.slice(0, 4);
  const { income, spend, missingCurrencies } = calculateTotals(snapshot, transactions);
  const hasNetAmount = missingCurrencies.length === 0 && !income.equals(spend);
  return (
    <View style={styles.header}>
      <Section
        title={formatDate(date, isCurrentYear ? 'weekdayDayMonth' : 'weekdayDayMonthYear')}
        detail={
          hasNetAmount
            ? formatMoney(income.minus(spend), snapshot.settings.homeCurrency, { showPlus: true })
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm },
});
