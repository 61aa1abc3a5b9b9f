import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ImportButton } from '@/components/import/ImportButton';
import { TransactionBrowser } from '@/components/transactions/TransactionBrowser';
import { EmptyState, IconButton, Screen, ScreenHeader } from '@/components/ui';
import { listTransactions } from '@/domain/transactions/partitions';
import { useTable } from '@/hooks/useStore';
import { groupDigits } from '@/utils/text';

export default function TransactionsScreen(): ReactNode {
  const transactionCount = listTransactions(useTable('transactionsByMonth')).length;
  const isEmpty = transactionCount === 0;
  const header = (
    <ScreenHeader
      overline={isEmpty ? 'Pocketfold' : `${groupDigits(String(transactionCount))} in total`}
      title="Transactions"
    >
      <IconButton
        icon="add"
        label="Add transaction"
        variant="primary"
        onPress={() => router.navigate('/transactions/new')}
      />
    </ScreenHeader>
  );
  return (
    <Screen isTab isScrollable={isEmpty} header={header}>
      {isEmpty ? (
        <EmptyState
          icon="receipt"
          title="No transactions yet"
          message="Import a statement and every payment appears here, named and categorised."
        >
          <ImportButton />
        </EmptyState>
      ) : (
        <TransactionBrowser />
      )}
    </Screen>
  );
}
