import isEmpty from 'lodash/isEmpty';
import { recomputePatterns } from '@/domain/patterns/recomputePatterns';
import { applySectionPlan } from '@/domain/statements/import/applySectionPlan';
import { countPlannedRows, type RowCounts } from '@/domain/statements/import/summarizePlans';
import type { ServiceContext } from '@/types/dependencies';
import type { SavedLayout } from '@/types/parsedStatement';
import type { Snapshot } from '@/types/store';
import { createStepStarter, type ProgressOptions, type StartStep } from './importProgress';
import type { ImportDraft, ImportReview } from './importReview';
import { mergeModelCategories, planReview, type PlanContext } from './planReview';

/** Empty `overrides` remove the saved layout, so the next file is read automatically again. */
function saveLayout(
  savedLayouts: readonly SavedLayout[],
  { source, overrides }: ImportDraft,
): readonly SavedLayout[] {
  const { layoutKey } = source.content;
  const otherLayouts = savedLayouts.filter((layout) => layout.layoutKey !== layoutKey);
  return layoutKey === null || isEmpty(overrides)
    ? otherLayouts
    : [...otherLayouts, { layoutKey, overrides }];
}

/** Plans `review` again, for the accounts that it shows, if a commit has happened since. */
async function refreshReview(
  context: PlanContext,
  snapshot: Snapshot,
  review: ImportReview,
  startStep: StartStep,
): Promise<ImportReview> {
  if (snapshot === review.snapshot) {
    return review;
  }
  const { statement, plans } = review;
  const accountsBySectionIndex = new Map(plans.map(({ account }, index) => [index, account]));
  const draft = { ...review.draft, accountsBySectionIndex };
  const sections = plans.map(({ section }) => section);
  return planReview(context, snapshot, { draft, statement, sections }, startStep);
}

/** Saves the whole import in one commit. An identical file saves nothing. */
export async function confirmImport(
  context: PlanContext & Pick<ServiceContext, 'store'>,
  review: ImportReview,
  { signal }: Pick<ProgressOptions, 'signal'> = {},
): Promise<RowCounts> {
  let savedPlans = review.plans;
  await context.store.commit(async (snapshot) => {
    const startStep = createStepStarter({ signal });
    const { draft, plans, categorizeRow } = await refreshReview(
      context,
      snapshot,
      review,
      startStep,
    );
    savedPlans = plans;
    if (plans.every(({ isAlreadyImported }) => isAlreadyImported)) {
      return {};
    }
    const checkpoint = startStep('categorizing');
    const importedAt = context.clock.getCurrentTime().toISOString();
    let next: Snapshot = {
      ...snapshot,
      savedLayouts: saveLayout(snapshot.savedLayouts, draft),
      modelCategories: mergeModelCategories(snapshot, draft),
    };
    for (const plan of plans) {
      next = applySectionPlan(next, plan, { categorizeRow, importedAt });
      await checkpoint(plan.section.rows.length);
    }
    return recomputePatterns(next, checkpoint);
  });
  return countPlannedRows(savedPlans);
}
