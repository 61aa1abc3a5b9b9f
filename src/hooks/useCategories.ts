import countBy from 'lodash/countBy';
import { useMemo } from 'react';
import { listTransactions } from '@/domain/transactions/partitions';
import { deleteCategory, saveCategory, type CategoryInput } from '@/services/categories';
import { useServiceMutation, type ServiceMutation } from './useService';
import { useTable } from './useStore';

/** Keyed by category ID. */
export function useCategoryTransactionCounts(): Record<string, number> {
  const partitions = useTable('transactionsByMonth');
  return useMemo(
    () => countBy(listTransactions(partitions), (row) => row.categoryId),
    [partitions],
  );
}

export function useSaveCategory(): ServiceMutation<CategoryInput> {
  return useServiceMutation(saveCategory);
}

export function useDeleteCategory(): ServiceMutation<string> {
  return useServiceMutation(deleteCategory);
}
