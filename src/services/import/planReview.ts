import sumBy from 'lodash/sumBy';
import unionBy from 'lodash/unionBy';
import { createCategorizer } from '@/domain/categorization/createCategorizer';
import type { Categorizer } from '@/domain/statements/import/Categorizer';
import { findTargetAccount } from '@/domain/statements/import/findTargetAccount';
import { planSection } from '@/domain/statements/import/planSection';
import { getDefaultType, proposeAccount } from '@/domain/statements/import/proposeAccount';
import type { Account } from '@/types/accounts';
import type { ModelCategory } from '@/types/categories';
import type { ServiceContext } from '@/types/dependencies';
import type { SectionPlan, StatementSection } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import type { StartStep } from './importProgress';
import type { ImportDraft, ImportReview } from './importReview';
import type { ParsedDraft } from './parseDraft';

export type PlanContext = Pick<ServiceContext, 'generateId' | 'locale' | 'clock'>;

export function mergeModelCategories(
  snapshot: Snapshot,
  { modelCategories }: ImportDraft,
): readonly ModelCategory[] {
  return modelCategories.length === 0
    ? snapshot.modelCategories
    : unionBy(modelCategories, snapshot.modelCategories, 'merchant');
}

/** `takenAccounts` are the targets of the file's other sections, which may not be stored yet. */
function createNewAccount(
  { generateId, clock }: PlanContext,
  snapshot: Snapshot,
  section: StatementSection,
  takenAccounts: readonly Account[],
): Account {
  const accounts = unionBy(snapshot.accounts, takenAccounts, 'id');
  const identity = { id: generateId(), createdAt: clock.getCurrentTime().toISOString() };
  return proposeAccount({ ...snapshot, accounts }, section, identity);
}

/** Returns the account that `plan` creates, or one to propose instead of its stored account. */
export function getNewAccount(
  context: PlanContext,
  { snapshot, plans }: ImportReview,
  { account, isNewAccount, section }: SectionPlan,
): Account {
  const takenAccounts = plans.map((plan) => plan.account);
  return isNewAccount ? account : createNewAccount(context, snapshot, section, takenAccounts);
}

function findFreeTargetAccount(
  snapshot: Snapshot,
  section: StatementSection,
  takenAccounts: readonly Account[],
  categorizeRow: Categorizer,
): Account | undefined {
  const takenIds = new Set(takenAccounts.map(({ id }) => id));
  const accounts = snapshot.accounts.filter(({ id }) => !takenIds.has(id));
  return findTargetAccount(
    { ...snapshot, accounts },
    section,
    (row) => categorizeRow(row, getDefaultType(section)).merchant,
  );
}

/** Gives each section its own account, and computes what the import would add to `snapshot`. */
export async function planReview(
  context: PlanContext,
  snapshot: Snapshot,
  { draft, statement, sections }: ParsedDraft,
  startStep: StartStep,
): Promise<ImportReview> {
  const checkpoint = startStep(
    'categorizing',
    sumBy(sections, ({ rows }) => rows.length),
  );
  const categorizeRow = createCategorizer(
    { ...snapshot, modelCategories: mergeModelCategories(snapshot, draft) },
    context.locale.regionCode,
  );
  const takenAccounts = [...draft.accountsBySectionIndex.values()];
  const plans: SectionPlan[] = [];
  for (const [index, section] of sections.entries()) {
    const account =
      draft.accountsBySectionIndex.get(index) ??
      findFreeTargetAccount(snapshot, section, takenAccounts, categorizeRow) ??
      createNewAccount(context, snapshot, section, takenAccounts);
    takenAccounts.push(account);
    const plannedRowCount = sumBy(plans, (plan) => plan.section.rows.length);
    await checkpoint(plannedRowCount);
    const plan = await planSection(
      snapshot,
      section,
      { account, forcedHashes: draft.forcedHashes },
      {
        categorizeRow,
        generateId: context.generateId,
        checkpoint: (rowCount) => checkpoint(plannedRowCount + rowCount),
      },
    );
    plans.push(plan);
  }
  for (const plan of plans) {
    // Two sections cannot share an account, so the review must not offer another section's.
    if (takenAccounts.some(({ id }) => id === plan.duplicateAccount?.id)) {
      plan.duplicateAccount = undefined;
    }
  }
  return { draft, statement, plans, snapshot, categorizeRow };
}
