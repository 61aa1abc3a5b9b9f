import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  ConfirmDialog,
  Screen,
  ScreenHeader,
  showSuccessToast,
} from '@/components/ui';
import { listTransactions } from '@/domain/transactions/partitions';
import { useRestoreBackup } from '@/hooks/useBackup';
import { useSnapshot } from '@/hooks/useStore';
import type { Backup } from '@/storage/backup/backupPayload';
import { toIsoDate } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { formatCount } from '@/utils/text';
import { BackupContents } from './BackupContents';

interface RestoreReviewStepProps {
  backup: Backup;
  onBack: () => void;
}

export function RestoreReviewStep({ backup, onBack }: RestoreReviewStepProps): ReactNode {
  const { settings, transactionsByMonth, assetItems } = useSnapshot();
  const restoreBackup = useRestoreBackup();
  const [isConfirming, setIsConfirming] = useState(false);
  const transactionsText = formatCount(listTransactions(transactionsByMonth).length, 'transaction');
  const itemsText = formatCount(assetItems.length, 'net worth item');

  function replaceData(): void {
    restoreBackup.submit(backup, () => {
      setIsConfirming(false);
      showSuccessToast('Backup restored');
      // During onboarding, the root layout's guard opens Home.
      if (settings.onboarded) {
        router.dismissTo('/');
      }
    });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          overline="Step 3 of 3"
          title="What it holds"
          navigation="back"
          onNavigate={onBack}
        />
      }
      footer={
        <Button
          label="Restore this backup"
          isLoading={restoreBackup.isPending}
          onPress={settings.onboarded ? () => setIsConfirming(true) : replaceData}
        />
      }
    >
      <Banner
        tone="success"
        title="This backup is intact"
        message={`Made on ${formatDate(toIsoDate(new Date(backup.createdAt)), 'dayMonthYear')}`}
      />
      <BackupContents snapshot={backup.snapshot} />
      <ConfirmDialog
        isVisible={isConfirming}
        title="Replace everything on this phone?"
        message={`The backup takes the place of your ${transactionsText}, ${itemsText}, chats and settings. This can't be undone.`}
        confirmLabel="Replace my data"
        isLoading={restoreBackup.isPending}
        onConfirm={replaceData}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
