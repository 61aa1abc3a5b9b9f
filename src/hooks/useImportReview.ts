import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { ImportReviewContext, type ImportReviewState } from '@/contexts/ImportReviewContext';
import type { RowCounts } from '@/domain/statements/import/summarizePlans';
import { confirmImport } from '@/services/import/confirmImport';
import type { ImportChoices, ImportDraft, ImportReview } from '@/services/import/importReview';
import { getNewAccount } from '@/services/import/planReview';
import { previewDraft, type DraftPreview } from '@/services/import/previewDraft';
import { reviseReview } from '@/services/import/reviewStatement';
import type { Account } from '@/types/accounts';
import type { ParseOverrides } from '@/types/parsedStatement';
import type { SectionPlan } from '@/types/statementImport';
import { useAbortController } from './useAbortController';
import { useRequiredContext } from './useRequiredContext';
import { useServiceContext, useServiceMutation, type ServiceMutation } from './useService';

export function useImportReview(): ImportReviewState {
  return useRequiredContext(ImportReviewContext, 'ImportReviewContext');
}

/** A failed revision leaves `review` unchanged. */
export function useReviseReview(review: ImportReview): ServiceMutation<Partial<ImportChoices>> {
  const { setReview } = useImportReview();
  const { signal } = useAbortController();
  return useServiceMutation(
    async (context, changes) => setReview(await reviseReview(context, review, changes, { signal })),
    { rendersError: true },
  );
}

/** Unmounting cancels the import until its write starts. After that, `onSaved` is still called. */
export function useConfirmImport(
  onSaved: (counts: RowCounts) => void,
): ServiceMutation<ImportReview> {
  const { signal } = useAbortController();
  return useServiceMutation(
    async (context, review) => onSaved(await confirmImport(context, review, { signal })),
    { rendersError: true },
  );
}

export function useNewAccount(review: ImportReview, plan: SectionPlan): Account {
  const context = useServiceContext();
  const [account] = useState(() => getNewAccount(context, review, plan));
  return account;
}

/** Pass null for `overrides` while the column mapping is incomplete. */
export function useDraftPreview(
  draft: ImportDraft,
  overrides: ParseOverrides | null,
): UseQueryResult<DraftPreview> {
  const context = useServiceContext();
  const draftId = useId();
  return useQuery({
    queryKey: ['draftPreview', draftId, overrides],
    queryFn: overrides
      ? ({ signal }) => previewDraft(context, { ...draft, overrides }, signal)
      : skipToken,
    placeholderData: overrides ? keepPreviousData : undefined,
    staleTime: Infinity,
    structuralSharing: false,
  });
}
