import { useState, type ReactNode } from 'react';
import {
  Button,
  IconBadge,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  TextField,
} from '@/components/ui';
import { parseRecoveryCode } from '@/domain/backup/recoveryCode';
import { useOpenBackup } from '@/hooks/useBackup';
import type { EncryptedBackup } from '@/services/backup';
import type { Backup } from '@/storage/backup/backupPayload';
import { BackupErrorBanner } from './BackupErrorBanner';

interface RestoreCodeStepProps {
  file: EncryptedBackup;
  codeText: string;
  onChangeCodeText: (text: string) => void;
  onOpen: (backup: Backup) => void;
  onBack: () => void;
}

const MAX_CODE_TEXT_LENGTH = 80;

export function RestoreCodeStep({
  file: { fileName, fileBytes },
  codeText,
  onChangeCodeText,
  onOpen,
  onBack,
}: RestoreCodeStepProps): ReactNode {
  const openBackup = useOpenBackup();
  const [codeError, setCodeError] = useState<string>();

  function changeCodeText(text: string): void {
    setCodeError(undefined);
    if (openBackup.isError) {
      openBackup.reset();
    }
    onChangeCodeText(text);
  }

  function submitCode(): void {
    const { key, error } = parseRecoveryCode(codeText);
    setCodeError(error);
    if (key) {
      openBackup.submit({ fileBytes, key }, onOpen);
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          overline="Step 2 of 3"
          title="Enter its code"
          navigation="back"
          onNavigate={onBack}
        />
      }
      footer={<Button label="Open backup" isLoading={openBackup.isPending} onPress={submitCode} />}
    >
      <BackupErrorBanner error={openBackup.error} />
      <TextField
        label="Recovery code"
        value={codeText}
        onChangeText={changeCodeText}
        error={codeError}
        hint="Seven groups of four. Capitals and spaces don't matter."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        multiline
        maxLength={MAX_CODE_TEXT_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submitCode}
      />
      <ListCard>
        <ListRow
          title="Backup file"
          subtitle={fileName}
          leading={<IconBadge icon="document-lock-outline" shape="square" />}
        />
      </ListCard>
    </Screen>
  );
}
