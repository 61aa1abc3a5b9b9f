import type { ReactNode } from 'react';
import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';
import { usePickBackup } from '@/hooks/useBackup';
import type { EncryptedBackup } from '@/services/backup';
import { BackupErrorBanner } from './BackupErrorBanner';

interface RestoreFileStepProps {
  /** Receives null when the user cancels the picker. */
  onPick: (file: EncryptedBackup | null) => void;
}

export function RestoreFileStep({ onPick }: RestoreFileStepProps): ReactNode {
  const pickBackup = usePickBackup();
  return (
    <Screen
      header={<ScreenHeader overline="Step 1 of 3" title="Restore a backup" navigation="back" />}
      footer={
        <Button
          label="Choose backup file"
          isLoading={pickBackup.isPending}
          onPress={() => pickBackup.submit(undefined, onPick)}
        />
      }
    >
      <BackupErrorBanner error={pickBackup.error} />
      <EmptyState
        icon="archive"
        title="Bring your data back"
        message="You need the backup file and its recovery code. You'll see what it holds before anything changes."
      />
    </Screen>
  );
}
