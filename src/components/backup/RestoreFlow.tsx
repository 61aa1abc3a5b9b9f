import { useState, type ReactNode } from 'react';
import type { EncryptedBackup } from '@/services/backup';
import type { Backup } from '@/storage/backup/backupPayload';
import { RestoreCodeStep } from './RestoreCodeStep';
import { RestoreFileStep } from './RestoreFileStep';
import { RestoreReviewStep } from './RestoreReviewStep';

/** The typed code outlives its step, so the user can try it on another file. */
export function RestoreFlow(): ReactNode {
  const [file, setFile] = useState<EncryptedBackup | null>(null);
  const [codeText, setCodeText] = useState('');
  const [backup, setBackup] = useState<Backup | null>(null);

  if (!file) {
    return <RestoreFileStep onPick={setFile} />;
  }
  if (!backup) {
    return (
      <RestoreCodeStep
        file={file}
        codeText={codeText}
        onChangeCodeText={setCodeText}
        onOpen={setBackup}
        onBack={() => setFile(null)}
      />
    );
  }
  return <RestoreReviewStep backup={backup} onBack={() => setBackup(null)} />;
}
