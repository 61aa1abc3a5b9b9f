import { createContext } from 'react';
import type { PickedFile } from '@/types/files';

/** The picked files. The import route opens when `files` becomes non-empty, and empties it. */
export interface ImportQueue {
  files: readonly PickedFile[];
  setFiles: (files: readonly PickedFile[]) => void;
}

export const ImportQueueContext = createContext<ImportQueue | null>(null);
