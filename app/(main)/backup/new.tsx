import { useState, type ReactNode } from 'react';
import { RecoveryCodeCard } from '@/components/backup/RecoveryCodeCard';
import {
  Banner,
  Button,
  ListCard,
  navigateBack,
  Screen,
  ScreenHeader,
  SwitchRow,
} from '@/components/ui';
import { formatRecoveryCode } from '@/domain/backup/recoveryCode';
import { useNewBackupKey, useShareBackup } from '@/hooks/useBackup';

export default function NewBackupScreen(): ReactNode {
  const { data: key, isError, refetch } = useNewBackupKey();
  const shareBackup = useShareBackup();
  const [hasKeptCode, setHasKeptCode] = useState(false);
  const [hasShared, setHasShared] = useState(false);
  return (
    <Screen
      header={<ScreenHeader overline="Your data" title="Back up" navigation="close" />}
      footer={
        <>
          {hasShared && <Button label="Done" onPress={navigateBack} />}
          <Button
            label={hasShared ? 'Save another copy' : 'Save backup file'}
            variant={hasShared ? 'secondary' : 'primary'}
            disabled={!hasKeptCode}
            isLoading={shareBackup.isPending}
            onPress={() => key && shareBackup.submit(key, () => setHasShared(true))}
          />
        </>
      }
    >
      {isError && (
        <Banner
          tone="error"
          title="Couldn't make a recovery code"
          message="Tap to try again."
          onPress={() => void refetch()}
        />
      )}
      {hasShared && (
        <Banner
          tone="success"
          title="Backup file made"
          message="Check that it reached the place you chose."
        />
      )}
      {key && <RecoveryCodeCard code={formatRecoveryCode(key)} />}
      {key && !hasShared && (
        <>
          <ListCard>
            <SwitchRow label="I've kept this code" value={hasKeptCode} onChange={setHasKeptCode} />
          </ListCard>
          <Banner
            tone="warning"
            icon="key"
            title="Only this code opens this backup"
            message="Pocketfold doesn't store it, so nobody can recover it for you."
          />
        </>
      )}
    </Screen>
  );
}
