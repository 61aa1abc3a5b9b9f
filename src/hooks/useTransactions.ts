import { useEffect, useMemo } from 'react';
import { filterTransactions } from '@/domain/transactions/filterTransactions';
import { createPartitionSearch } from '@/domain/transactions/searchTransactions';
import { addManualTransaction, type ManualTransactionInput } from '@/services/manualTransactions';
import { buildSearchIndex } from '@/services/searchIndex';
import {
  deleteTransaction,
  editTransaction,
  renameMerchant,
  restoreTransaction,
  type TransactionEdit,
} from '@/services/transactions';
import type { MerchantAlias } from '@/types/categories';
import type { Transaction, TransactionFilter } from '@/types/transactions';
import { useDebouncedValue } from './useDebouncedValue';
import { useDependencies } from './useDependencies';
import { useServiceMutation, type ServiceMutation } from './useService';
import { useTable } from './useStore';

const SEARCH_DELAY_MS = 120;

/** `filter` must keep its identity between renders. */
export function useFilteredTransactions(filter: TransactionFilter, query = ''): Transaction[] {
  const { decimalSeparator } = useDependencies().locale;
  const accounts = useTable('accounts');
  const categories = useTable('categories');
  const transactionsByMonth = useTable('transactionsByMonth');
  // FlashList changes its layout while it renders, so a deferred, interruptible render is unsafe.
  const debouncedQuery = useDebouncedValue(query, SEARCH_DELAY_MS);
  return useMemo(() => {
    const search = createPartitionSearch(debouncedQuery, decimalSeparator);
    return filterTransactions({ accounts, categories, transactionsByMonth }, filter, search);
  }, [accounts, categories, transactionsByMonth, filter, debouncedQuery, decimalSeparator]);
}

export function useSearchIndex(): void {
  const partitions = useTable('transactionsByMonth');
  useEffect(() => {
    void buildSearchIndex(partitions);
  }, [partitions]);
}

export function useEditTransaction(): ServiceMutation<TransactionEdit> {
  return useServiceMutation(editTransaction);
}

export function useRenameMerchant(): ServiceMutation<MerchantAlias> {
  return useServiceMutation(renameMerchant);
}

export function useAddManualTransaction(): ServiceMutation<ManualTransactionInput> {
  return useServiceMutation(addManualTransaction);
}

/** Calls `onDeleted` even when the deletion has unmounted the caller. */
export function useDeleteTransaction(
  onDeleted: (transaction: Transaction) => void,
): ServiceMutation<Transaction> {
  return useServiceMutation(async (context, transaction: Transaction) => {
    await deleteTransaction(context, transaction);
    onDeleted(transaction);
  });
}

export function useRestoreTransaction(): ServiceMutation<Transaction> {
  return useServiceMutation(restoreTransaction);
}
