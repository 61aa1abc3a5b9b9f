import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, IconBadge } from '@/components/ui';
import { ACCOUNT_TYPES } from '@/constants/accountTypes';
import { SPACING } from '@/constants/theme';
import { listTransactionMonths, listTransactions } from '@/domain/transactions/partitions';
import { needsCategory } from '@/domain/transactions/uncategorizedMerchants';
import { useTable } from '@/hooks/useStore';
import type { TransactionFilter } from '@/types/transactions';
import { formatMonth } from '@/utils/formatDate';
import { FilterChip } from './FilterChip';

interface FilterBarProps {
  filter: TransactionFilter;
  onChangeFilter: (filter: TransactionFilter) => void;
  isNeedsCategorySelected: boolean;
  onToggleNeedsCategory: () => void;
}

export function FilterBar({
  filter,
  onChangeFilter,
  isNeedsCategorySelected,
  onToggleNeedsCategory,
}: FilterBarProps): ReactNode {
  const partitions = useTable('transactionsByMonth');
  const hasUncategorizedRows = useMemo(
    () => listTransactions(partitions).some(needsCategory),
    [partitions],
  );
  const monthOptions = useMemo(
    () =>
      listTransactionMonths(partitions)
        .map((month) => ({ value: month, label: formatMonth(month) }))
        .reverse(),
    [partitions],
  );
  const accountOptions = useTable('accounts').map(({ id, name, type }) => ({
    value: id,
    label: name,
    leading: <IconBadge icon={ACCOUNT_TYPES[type].icon} hexColor={ACCOUNT_TYPES[type].color} />,
  }));
  const categoryOptions = useTable('categories').map(({ id, name, icon, color }) => ({
    value: id,
    label: name,
    leading: <IconBadge icon={icon} hexColor={color} />,
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {(hasUncategorizedRows || isNeedsCategorySelected) && (
        <Chip
          label="Needs a category"
          isSelected={isNeedsCategorySelected}
          onPress={onToggleNeedsCategory}
        />
      )}
      <FilterChip
        label="Month"
        options={monthOptions}
        value={filter.month}
        onChange={(month) => onChangeFilter({ ...filter, month })}
      />
      <FilterChip
        label="Account"
        options={accountOptions}
        value={filter.accountId}
        onChange={(accountId) => onChangeFilter({ ...filter, accountId })}
      />
      <FilterChip
        label="Category"
        options={categoryOptions}
        value={filter.categoryId}
        onChange={(categoryId) => onChangeFilter({ ...filter, categoryId })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
