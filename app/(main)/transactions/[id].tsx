import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { EditableFields } from '@/components/transactions/detail/EditableFields';
import { TransactionOrigin } from '@/components/transactions/detail/TransactionOrigin';
import { TransactionSummary } from '@/components/transactions/detail/TransactionSummary';
import { useDeleteWithUndo } from '@/components/transactions/useDeleteWithUndo';
import { IconButton, navigateBack, NotFoundScreen, Screen, ScreenHeader } from '@/components/ui';
import { findTransaction } from '@/domain/transactions/partitions';
import { useTable } from '@/hooks/useStore';
import type { Transaction, TransactionKey } from '@/types/transactions';
import { formatDate } from '@/utils/formatDate';

export default function TransactionScreen(): ReactNode {
  const { id = '', date = '' } = useLocalSearchParams<Partial<TransactionKey>>();
  // Stays on screen while the screen closes after a delete.
  const [deletedTransaction, setDeletedTransaction] = useState<Transaction>();
  const transaction =
    findTransaction(useTable('transactionsByMonth'), { id, date }) ?? deletedTransaction;
  const deleteWithUndo = useDeleteWithUndo();

  function deleteAndClose(row: Transaction): void {
    setDeletedTransaction(row);
    deleteWithUndo(row);
    navigateBack();
  }

  if (!transaction) {
    return <NotFoundScreen subject="transaction" />;
  }
  const header = (
    <ScreenHeader
      overline={formatDate(transaction.date, 'weekdayDayMonthYear')}
      title="Transaction"
      navigation="back"
    >
      <IconButton
        icon="trash-outline"
        label="Delete transaction"
        variant="destructive"
        disabled={deletedTransaction !== undefined}
        onPress={() => deleteAndClose(transaction)}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <TransactionSummary transaction={transaction} />
      <EditableFields transaction={transaction} />
      <TransactionOrigin transaction={transaction} />
    </Screen>
  );
}
