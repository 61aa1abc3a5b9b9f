import { listReviewWarnings, type RowCounts } from '@/domain/statements/import/summarizePlans';
import { confirmImport } from '@/services/import/confirmImport';
import type { ImportReview } from '@/services/import/importReview';
import { readStatement, releaseFiles, type ReadOptions } from '@/services/import/readStatement';
import { prepareReview } from '@/services/import/reviewStatement';
import type { ServiceContext } from '@/types/dependencies';
import type { PickedFile } from '@/types/files';
import type { ReviewWarning } from '@/types/statementImport';

interface ImportResult extends RowCounts {
  bankName: string | null;
  warnings: ReviewWarning[];
  review: ImportReview;
}

/** Imports `file` as a user who confirms the review unchanged, without the model step. */
export async function importWithDefaults(
  context: ServiceContext,
  file: PickedFile,
  options: ReadOptions = {},
): Promise<ImportResult> {
  try {
    const draft = await readStatement(context, file, options);
    const review = await prepareReview(context, draft, options);
    return {
      bankName: draft.bankProfile?.displayName ?? null,
      ...(await confirmImport(context, review, options)),
      warnings: listReviewWarnings(review.statement, review.plans),
      review,
    };
  } finally {
    await releaseFiles([file]);
  }
}
