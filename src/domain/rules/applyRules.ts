import { createCategorizer } from '@/domain/categorization/createCategorizer';
import { createRuleMatcher } from '@/domain/categorization/rules';
import { recomputeEditedPatterns } from '@/domain/patterns/recomputePatterns';
import { assignCategory } from '@/domain/transactions/assignCategory';
import { listTransactions, updateTransactions } from '@/domain/transactions/partitions';
import type { Rule } from '@/types/categories';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { getRecord } from '@/utils/records';

/** Adds `rule`, replacing the rule with its `id` or its pattern. The same pattern keeps its hits. */
export function upsertRule(rules: readonly Rule[], rule: Omit<Rule, 'hits'>): Rule[] {
  const samePatternRule = rules.find(
    ({ merchantPattern }) => merchantPattern === rule.merchantPattern,
  );
  const otherRules = rules.filter((other) => other !== samePatternRule && other.id !== rule.id);
  return [...otherRules, { ...rule, hits: samePatternRule?.hits ?? 0 }];
}

/** Lists the rows whose category changes when `rule` is saved. */
export function listRowsChangedByRule(snapshot: Snapshot, rule: Omit<Rule, 'hits'>): Transaction[] {
  const findRule = createRuleMatcher(upsertRule(snapshot.rules, rule), snapshot.merchantAliases);
  return listTransactions(snapshot.transactionsByMonth).filter(
    ({ categorySource, categoryId, merchant }) =>
      categorySource !== 'user' &&
      categoryId !== rule.categoryId &&
      findRule(merchant)?.id === rule.id,
  );
}

/**
 * Makes every row that the user did not categorise agree with `snapshot.rules`. A row whose rule
 * was deleted is categorised again. A rule gains a hit for each row that no rule had set before.
 */
export function applyRules(snapshot: Snapshot, regionCode: string | null): Snapshot {
  const findRule = createRuleMatcher(snapshot.rules, snapshot.merchantAliases);
  const categorizeRow = createCategorizer({ ...snapshot, rules: [] }, regionCode);
  const newHitCounts = new Map<Rule, number>();

  const transactionsByMonth = updateTransactions(snapshot.transactionsByMonth, (row) => {
    const rule = row.categorySource === 'user' ? undefined : findRule(row.merchant);
    const ruleCategoryId = row.categorySource === 'rule' ? row.categoryId : undefined;
    if (rule?.categoryId === ruleCategoryId) {
      return row;
    }
    if (!rule) {
      return assignCategory(
        row,
        categorizeRow(row, getRecord(snapshot.accounts, row.accountId).type),
      );
    }
    if (ruleCategoryId === undefined) {
      newHitCounts.set(rule, (newHitCounts.get(rule) ?? 0) + 1);
    }
    return assignCategory(row, { categoryId: rule.categoryId, categorySource: 'rule' });
  });

  const rules = snapshot.rules.map((rule) => {
    const newHitCount = newHitCounts.get(rule);
    return newHitCount ? { ...rule, hits: rule.hits + newHitCount } : rule;
  });
  return recomputeEditedPatterns(snapshot, { ...snapshot, rules, transactionsByMonth });
}
