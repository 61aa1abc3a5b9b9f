import { useState, type ReactNode } from 'react';
import { Banner, Button, Sheet } from '@/components/ui';
import { listTransactions } from '@/domain/transactions/partitions';
import { useShareTransactionsCsv } from '@/hooks/useBackup';
import { useTable } from '@/hooks/useStore';
import { formatCount } from '@/utils/text';
import { SettingsRow } from './SettingsRow';

export function ExportRow(): ReactNode {
  const transactionCount = listTransactions(useTable('transactionsByMonth')).length;
  const shareCsv = useShareTransactionsCsv();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);
  const hasTransactions = transactionCount > 0;
  return (
    <>
      <SettingsRow
        icon="share-outline"
        title="Export transactions"
        subtitle={hasTransactions ? undefined : 'Import a statement first'}
        onPress={hasTransactions ? () => setIsSheetVisible(true) : undefined}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title="Export transactions"
        message={`One CSV file with ${formatCount(transactionCount, 'transaction')}, for any spreadsheet.`}
        footer={
          <>
            <Button
              label="Export CSV"
              isLoading={shareCsv.isPending}
              onPress={() => shareCsv.submit(undefined, closeSheet)}
            />
            <Button label="Cancel" variant="secondary" onPress={closeSheet} />
          </>
        }
      >
        <Banner
          tone="warning"
          icon="lock-open"
          title="This file isn't encrypted"
          message="Anyone who has it can read it."
        />
      </Sheet>
    </>
  );
}
