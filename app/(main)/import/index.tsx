import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FilePreparation } from '@/components/import/FilePreparation';
import { ImportStartScreen } from '@/components/import/ImportStartScreen';
import { ReviewScreen } from '@/components/import/review/ReviewScreen';
import { navigateBack } from '@/components/ui';
import { useImportReview } from '@/hooks/useImportReview';
import { useImportSession } from '@/hooks/useImportSession';

export default function ImportScreen(): ReactNode {
  const { file, fileKey, position, openNextFile, replaceFile } = useImportSession();
  const { review } = useImportReview();
  const [hasSavedFile, setHasSavedFile] = useState(false);

  function finishFile(isSaved: boolean): void {
    if (position.fileNumber < position.fileCount) {
      setHasSavedFile(hasSavedFile || isSaved);
      openNextFile();
    } else if (hasSavedFile || isSaved) {
      router.dismissTo('/');
    } else {
      navigateBack();
    }
  }

  if (!file) {
    return <ImportStartScreen />;
  }
  const queueProps = { position, onDiscard: () => finishFile(false) };
  return review ? (
    <ReviewScreen {...queueProps} review={review} onConfirmed={() => finishFile(true)} />
  ) : (
    <FilePreparation key={fileKey} {...queueProps} file={file} onReplaceFile={replaceFile} />
  );
}
