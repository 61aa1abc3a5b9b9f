import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import type { ModelCategory } from '@/types/categories';
import type { ParsedStatement } from '@/types/parsedStatement';
import type { ReviewWarning, SectionPlan } from '@/types/statementImport';
import { isNegativeAmount } from '@/utils/money';
import { allowsCurrency } from './sectionCurrency';

export interface RowCounts {
  newRowCount: number;
  duplicateRowCount: number;
}

export function countPlannedRows(plans: readonly SectionPlan[]): RowCounts {
  const rowCount = sumBy(plans, ({ section }) => section.rows.length);
  const newRowCount = sumBy(plans, ({ newTransactions }) => newTransactions.length);
  return { newRowCount, duplicateRowCount: rowCount - newRowCount };
}

function listPlanWarnings(plan: SectionPlan): ReviewWarning[] {
  return compact([
    plan.duplicateAccount && 'duplicate-account',
    plan.hasConflictingRows && 'conflicting-rows',
    !allowsCurrency(plan.section, plan.account.currency) && 'currency-mismatch',
    plan.isCurrencyGuessed && 'ambiguous-currency',
  ] as const);
}

export function listReviewWarnings(
  statement: ParsedStatement,
  plans: readonly SectionPlan[],
): ReviewWarning[] {
  return union<ReviewWarning>(statement.warnings, plans.flatMap(listPlanWarnings));
}

/** Undefined when `warning` is about how the file was read, not about a target account. */
export function findPlanWithWarning(
  plans: readonly SectionPlan[],
  warning: ReviewWarning,
): SectionPlan | undefined {
  return plans.find((plan) => listPlanWarnings(plan).includes(warning));
}

/**
 * Lists the merchants of new, uncategorised outflows that the model has not been asked about. The
 * most frequent comes first, because the model step may end before it reaches them all.
 */
export function listUnknownMerchants(
  plans: readonly SectionPlan[],
  modelCategories: readonly ModelCategory[],
): string[] {
  const askedMerchants = new Set(modelCategories.map(({ merchant }) => merchant));
  const rowCounts = new Map<string, number>();
  for (const { newTransactions } of plans) {
    for (const { merchant, categorySource, amount } of newTransactions) {
      if (categorySource === 'default' && isNegativeAmount(amount)) {
        rowCounts.set(merchant, (rowCounts.get(merchant) ?? 0) + 1);
      }
    }
  }
  return sortBy([...rowCounts], ([, rowCount]) => -rowCount)
    .map(([merchant]) => merchant)
    .filter((merchant) => !askedMerchants.has(merchant));
}
