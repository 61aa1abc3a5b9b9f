import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import type { EncryptedBackup } from '@/services/backup';
import type { Backup } from '@/storage/backup/backupPayload';
import { RestoreCodeStep } from './RestoreCodeStep';
import { RestoreFileStep } from './RestoreFileStep';
import { RestoreReviewStep } from './RestoreReviewStep';

/** The actions of the Android back button and the iOS back swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** The typed code outlives its step, so the user can try it on another file. */
export function RestoreFlow(): ReactNode {
  const navigation = useNavigation();
  const [file, setFile] = useState<EncryptedBackup | null>(null);
  const [codeText, setCodeText] = useState('');
  const [backup, setBackup] = useState<Backup | null>(null);

  function openPreviousStep(): void {
    if (backup) {
      setBackup(null);
    } else {
      setFile(null);
    }
  }

  usePreventRemove(file !== null, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      openPreviousStep();
    } else {
      navigation.dispatch(action);
    }
  });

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
        onBack={openPreviousStep}
      />
    );
  }
  return <RestoreReviewStep backup={backup} onBack={openPreviousStep} />;
}
