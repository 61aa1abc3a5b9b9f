import { listUnknownMerchants } from '@/domain/statements/import/summarizePlans';
import { categorizeWithModel } from '@/services/modelCategorization';
import type { ServiceContext } from '@/types/dependencies';
import { createStepStarter, throwIfCanceled, type ProgressOptions } from './importProgress';
import type { ImportChoices, ImportDraft, ImportReview } from './importReview';
import { parseDraft } from './parseDraft';
import { planReview, type PlanContext } from './planReview';

export type ReviewContext = PlanContext & Pick<ServiceContext, 'store'>;

interface ModelStepOptions extends ProgressOptions {
  /** Aborting it ends the step early and keeps the replies received so far. */
  skipSignal: AbortSignal;
}

/** Parses `draft` and computes what importing it would save. Writes nothing. */
export async function prepareReview(
  context: ReviewContext,
  draft: ImportDraft,
  options: ProgressOptions = {},
): Promise<ImportReview> {
  const startStep = createStepStarter(options);
  const parsedDraft = await parseDraft(context, draft, startStep);
  return planReview(context, context.store.getSnapshot(), parsedDraft, startStep);
}

/** Parses the file again only when `changes` affect how it is read. */
export async function reviseReview(
  context: ReviewContext,
  review: ImportReview,
  changes: Partial<ImportChoices>,
  options: ProgressOptions = {},
): Promise<ImportReview> {
  const startStep = createStepStarter(options);
  const draft = { ...review.draft, ...changes };
  const isReadingUnchanged =
    draft.bankProfile === review.draft.bankProfile && draft.overrides === review.draft.overrides;
  const { statement, sections } = isReadingUnchanged
    ? { statement: review.statement, sections: review.plans.map(({ section }) => section) }
    : await parseDraft(context, draft, startStep);
  if (sections.length !== review.plans.length) {
    draft.accountsBySectionIndex = new Map();
  }
  const snapshot = context.store.getSnapshot();
  return planReview(context, snapshot, { draft, statement, sections }, startStep);
}

/** Asks the language model about the merchants that no rule or keyword matched. */
export async function addModelCategories(
  context: ReviewContext & Pick<ServiceContext, 'languageModel'>,
  review: ImportReview,
  { signal, skipSignal, onProgress }: ModelStepOptions,
): Promise<ImportReview> {
  const merchants = listUnknownMerchants(review.plans, review.snapshot.modelCategories);
  if (merchants.length === 0) {
    return review;
  }

  function reportProgress(doneCount: number): void {
    onProgress?.({ step: 'asking-model', doneCount, totalCount: merchants.length });
  }

  reportProgress(0);
  const modelCategories = await categorizeWithModel(context, merchants, {
    signal: skipSignal,
    onProgress: reportProgress,
  });
  throwIfCanceled(signal);
  return modelCategories.some(({ categoryId }) => categoryId !== null)
    ? reviseReview(context, review, { modelCategories }, { signal })
    : { ...review, draft: { ...review.draft, modelCategories } };
}
