import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { ModelCategory } from '@/types/categories';
import type { ParsedStatement } from '@/types/parsedStatement';
import type { ReviewWarning, SectionPlan } from '@/types/statementImport';
import { isNegativeAmount } from '@/utils/money';

export interface RowCounts {
  newRowCount: number;
  duplicateRowCount: number;
}

export function countPlannedRows(plans: readonly SectionPlan[]): RowCounts {
  const rowCount = sumBy(plans, ({ section }) => section.rows.length);
  const newRowCount = sumBy(plans, ({ newTransactions }) => newTransactions.length);
  return { newRowCount, duplicateRowCount: rowCount - newRowCount };
}

function hasCurrencyMismatch({ section, account }: SectionPlan): boolean {
  return section.currency !== null && section.currency !== account.currency;
}

export function listReviewWarnings(
  statement: ParsedStatement,
  plans: readonly SectionPlan[],
): ReviewWarning[] {
  const warnings: ReviewWarning[] = [...statement.warnings];
  if (plans.some(({ hasConflictingRows }) => hasConflictingRows)) {
    warnings.push('conflicting-rows');
  }
  if (plans.some(hasCurrencyMismatch)) {
    warnings.push('currency-mismatch');
  }
  return warnings;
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
