import { useEffect, useState } from 'react';
import type { ImportProgress } from '@/services/import/importProgress';
import type { ImportDraft } from '@/services/import/importReview';
import { readStatement } from '@/services/import/readStatement';
import { addModelCategories, prepareReview } from '@/services/import/reviewStatement';
import type { PickedFile } from '@/types/files';
import { useAbortController } from './useAbortController';
import { useImportReview } from './useImportReview';
import { useServiceMutation } from './useService';

interface PreparationInput {
  password?: string;
  /** Replaces the step that reads the file. */
  correctedDraft?: ImportDraft;
}

export interface PreparationStatus {
  progress: ImportProgress;
  /** Null until the file has been read. */
  draft: ImportDraft | null;
  /** Null until the file has been parsed. */
  rowCount: number | null;
}

interface ImportPreparation {
  status: PreparationStatus;
  error: Error | null;
  /** Changes with each `retry`. */
  attemptKey: number;
  retry: (input: PreparationInput) => void;
  skipModelStep: () => void;
}

const INITIAL_PROGRESS: ImportProgress = { step: 'reading', doneCount: 0, totalCount: null };

/** Turns `file` into the shared review. It starts on mount, and unmounting cancels it. */
export function useImportPreparation(file: PickedFile): ImportPreparation {
  const { setReview } = useImportReview();
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [rowCount, setRowCount] = useState<number | null>(null);
  const { signal } = useAbortController();
  const modelStepController = useAbortController();

  function onProgress(nextProgress: ImportProgress): void {
    setProgress(nextProgress);
    if (nextProgress.step === 'categorizing') {
      setRowCount(nextProgress.totalCount);
    }
  }

  const { mutate, submit, error, submittedAt } = useServiceMutation(
    async (context, { password, correctedDraft }: PreparationInput) => {
      const options = { password, signal, skipSignal: modelStepController.signal, onProgress };
      const nextDraft = correctedDraft ?? (await readStatement(context, file, options));
      setDraft(nextDraft);
      const review = await prepareReview(context, nextDraft, options);
      setReview(await addModelCategories(context, review, options));
    },
    { rendersError: true },
  );
  useEffect(() => mutate({}), [mutate]);

  return {
    status: { progress, draft, rowCount },
    error,
    attemptKey: submittedAt,
    retry: submit,
    skipModelStep: () => modelStepController.abort(),
  };
}
