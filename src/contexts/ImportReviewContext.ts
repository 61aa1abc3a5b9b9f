import { createContext } from 'react';
import type { ImportReview } from '@/services/import/importReview';

/** The unconfirmed import that the review screen and its forms share. */
export interface ImportReviewState {
  review: ImportReview | null;
  setReview: (review: ImportReview | null) => void;
}

export const ImportReviewContext = createContext<ImportReviewState | null>(null);
