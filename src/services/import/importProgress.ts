import type { Checkpoint } from '@/types/primitives';
import { createYieldingCheckpoint } from '@/utils/createYieldingCheckpoint';

export type ImportStep = 'reading' | 'detecting' | 'parsing' | 'categorizing' | 'asking-model';

export interface ImportProgress {
  step: ImportStep;
  /** Pages, rows or merchants, depending on `step` and the file's format. */
  doneCount: number;
  /** Null when the step cannot know it in advance. */
  totalCount: number | null;
}

export interface ProgressOptions {
  /** Aborting it makes the import reject with an `ImportCanceledError`. */
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
}

export class ImportCanceledError extends Error {
  constructor() {
    super('The import stopped because its signal was aborted');
    this.name = 'ImportCanceledError';
  }
}

export function throwIfCanceled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new ImportCanceledError();
  }
}

/** Reports that `step` has started, and returns the checkpoint for its work. */
export type StartStep = (step: ImportStep, totalCount?: number) => Checkpoint;

/** The steps share one time slice, so several short steps cannot add up to one long task. */
export function createStepStarter({ signal, onProgress }: ProgressOptions): StartStep {
  let current: ImportProgress;
  const yieldIfDue = createYieldingCheckpoint(() => onProgress?.(current));
  return (step, totalCount) => {
    throwIfCanceled(signal);
    current = { step, doneCount: 0, totalCount: totalCount ?? null };
    onProgress?.(current);
    return async (doneCount) => {
      // A step may make several passes over its rows, and progress must not move backwards.
      current = { ...current, doneCount: Math.max(current.doneCount, doneCount) };
      await yieldIfDue(doneCount);
      throwIfCanceled(signal);
    };
  };
}
