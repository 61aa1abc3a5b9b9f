import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { FilterTotals } from '@/components/transactions/FilterTotals';
import { TransactionList } from '@/components/transactions/TransactionList';
import { Button, EmptyState, navigateBack, Screen, ScreenHeader } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import { useFilteredTransactions } from '@/hooks/useTransactions';
import type { TransactionFilter } from '@/types/transactions';
import { isIsoDate } from '@/utils/dates';
import { formatDateRange, formatMonth } from '@/utils/formatDate';
import { findRecord } from '@/utils/records';

function describePeriod({ month = '', startDate = '', endDate = '' }: TransactionFilter): string {
  if (isIsoDate(`${month}-01`)) {
    return formatMonth(month, 'longMonthYear');
  }
  return isIsoDate(startDate) && isIsoDate(endDate)
    ? formatDateRange({ start: startDate, end: endDate })
    : 'Transactions';
}

export default function FilteredTransactionsScreen(): ReactNode {
  const { title, ...parameters } = useLocalSearchParams<TransactionFilter & { title?: string }>();
  // `parameters` is a new object at every render.
  const filterJson = JSON.stringify(parameters);
  const filter = useMemo((): TransactionFilter => JSON.parse(filterJson), [filterJson]);
  const transactions = useFilteredTransactions(filter);
  const category = findRecord(useTable('categories'), filter.categoryId ?? '');
  const account = findRecord(useTable('accounts'), filter.accountId ?? '');
  const subject = title ?? filter.merchant ?? category?.name ?? account?.name ?? 'All accounts';
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader overline={describePeriod(filter)} title={subject} navigation="back" />}
    >
      <TransactionList
        transactions={transactions}
        header={<FilterTotals transactions={transactions} />}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            tone="neutral"
            title="No transactions here"
            message="They may have been moved to another category or deleted."
          >
            <Button label="Go back" variant="secondary" onPress={navigateBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
