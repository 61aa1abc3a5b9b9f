import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, SearchField } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useFilteredTransactions, useSearchIndex } from '@/hooks/useTransactions';
import type { TransactionFilter } from '@/types/transactions';
import { FilterBar } from './FilterBar';
import { FilterTotals } from './FilterTotals';
import { TransactionList } from './TransactionList';
import { UncategorizedMerchantList } from './UncategorizedMerchantList';

export function TransactionBrowser(): ReactNode {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<TransactionFilter>({});
  const [isNeedsCategorySelected, setIsNeedsCategorySelected] = useState(false);
  const transactions = useFilteredTransactions(filter, query);
  const criteriaKey = [query.trim(), ...Object.values(filter)].join('');

  useSearchIndex();

  function clearCriteria(): void {
    setQuery('');
    setFilter({});
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          placeholder="Search merchant, note or amount"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FilterBar
        filter={filter}
        onChangeFilter={setFilter}
        isNeedsCategorySelected={isNeedsCategorySelected}
        onToggleNeedsCategory={() => setIsNeedsCategorySelected(!isNeedsCategorySelected)}
      />
      {isNeedsCategorySelected ? (
        <UncategorizedMerchantList transactions={transactions} />
      ) : (
        <TransactionList
          transactions={transactions}
          scrollResetKey={criteriaKey}
          header={criteriaKey === '' ? null : <FilterTotals transactions={transactions} />}
          emptyState={
            <EmptyState
              icon="search"
              tone="neutral"
              title="No transactions match"
              message="Try another word, or remove a filter."
            >
              <Button label="Show all transactions" variant="secondary" onPress={clearCriteria} />
            </EmptyState>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg },
});
