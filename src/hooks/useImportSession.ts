import { useEffect, useEffectEvent, useState } from 'react';
import { releaseFiles } from '@/services/import/readStatement';
import type { PickedFile } from '@/types/files';
import { useImportQueue } from './useImportQueue';
import { useImportReview } from './useImportReview';
import { useServiceMutation } from './useService';

export interface QueuePosition {
  /** Starts at 1. */
  fileNumber: number;
  fileCount: number;
}

interface ImportSession {
  /** Undefined when the queue is empty, as after a deep link. */
  file: PickedFile | undefined;
  /** Changes whenever an import has to start from the beginning. */
  fileKey: string;
  position: QueuePosition;
  openNextFile: () => void;
  /** Opens the file picker, and puts the picked files in the place of `file`. */
  replaceFile: () => void;
}

/** Steps through the queued files. Unmounting releases them all and empties the queue. */
export function useImportSession(): ImportSession {
  const { files, setFiles } = useImportQueue();
  const { setReview } = useImportReview();
  const [index, setIndex] = useState(0);
  const [replacementCount, setReplacementCount] = useState(0);

  const clearQueue = useEffectEvent(() => {
    void releaseFiles(files);
    setFiles([]);
  });
  useEffect(() => () => clearQueue(), []);

  function closeFile(): void {
    void releaseFiles(files.slice(index, index + 1));
    setReview(null);
  }

  const replacement = useServiceMutation(async ({ documentPicker }) => {
    const pickedFiles = await documentPicker.pickStatements();
    if (pickedFiles.length > 0) {
      closeFile();
      setFiles([...files.slice(0, index), ...pickedFiles, ...files.slice(index + 1)]);
      setReplacementCount(replacementCount + 1);
    }
  });

  return {
    file: files[index],
    fileKey: `${index}-${replacementCount}`,
    position: { fileNumber: index + 1, fileCount: files.length },
    openNextFile: () => {
      closeFile();
      setIndex(index + 1);
    },
    replaceFile: replacement.submit,
  };
}
