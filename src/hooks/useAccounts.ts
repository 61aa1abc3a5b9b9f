import { useMemo } from 'react';
import { listTransactions } from '@/domain/transactions/partitions';
import {
  deleteAccount,
  deleteStatement,
  updateAccount,
  type AccountUpdate,
} from '@/services/accounts';
import { useServiceMutation, type ServiceMutation } from './useService';
import { useTable } from './useStore';

export function useAccountTransactionCount(accountId: string): number {
  const partitions = useTable('transactionsByMonth');
  return useMemo(
    () => listTransactions(partitions).filter((row) => row.accountId === accountId).length,
    [partitions, accountId],
  );
}

export function useUpdateAccount(): ServiceMutation<AccountUpdate> {
  return useServiceMutation(updateAccount);
}

export function useDeleteAccount(): ServiceMutation<string> {
  return useServiceMutation(deleteAccount);
}

export function useDeleteStatement(): ServiceMutation<string> {
  return useServiceMutation(deleteStatement);
}
