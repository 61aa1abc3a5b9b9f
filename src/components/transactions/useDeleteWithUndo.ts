import { showSuccessToast } from '@/components/ui';
import { useDeleteTransaction, useRestoreTransaction } from '@/hooks/useTransactions';
import type { Transaction } from '@/types/transactions';

export function useDeleteWithUndo(): (transaction: Transaction) => void {
  const restoreTransaction = useRestoreTransaction();
  const deleteTransaction = useDeleteTransaction((transaction) =>
    showSuccessToast(`${transaction.merchant} deleted`, {
      label: 'Undo',
      onPress: () => restoreTransaction.mutate(transaction),
    }),
  );
  return deleteTransaction.mutate;
}
