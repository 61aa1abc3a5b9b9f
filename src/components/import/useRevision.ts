import { useEffect } from 'react';
import { showErrorToast } from '@/components/ui';
import { useReviseReview } from '@/hooks/useImportReview';
import type { ServiceMutation } from '@/hooks/useService';
import type { ImportChoices, ImportReview } from '@/services/import/importReview';

/** Revises `review`, and tells the user when the file cannot be read with the changes. */
export function useRevision(review: ImportReview): ServiceMutation<Partial<ImportChoices>> {
  const revision = useReviseReview(review);
  useEffect(() => {
    if (revision.error) {
      showErrorToast("The file can't be read that way, so nothing changed.");
    }
  }, [revision.error]);
  return revision;
}
