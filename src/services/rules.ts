import { toMerchantPattern } from '@/domain/categorization/rules';
import { applyRules, listRowsChangedByRule, upsertRule } from '@/domain/rules/applyRules';
import { updateTransactions } from '@/domain/transactions/partitions';
import type { Rule } from '@/types/categories';
import type { ServiceContext } from '@/types/dependencies';
import type { Transaction, TransactionKey, TransactionsByMonth } from '@/types/transactions';
import { getMonthOfDate } from '@/utils/dates';
import { removeRecord } from '@/utils/records';

type RuleContext = Pick<ServiceContext, 'store' | 'generateId' | 'clock' | 'locale'>;

export interface RuleInput {
  /** Omitted for a new rule. */
  id?: string;
  patternText: string;
  categoryId: string;
  /** The row that "Apply to all" started from. It follows the rule even if the user had set it. */
  sourceRow?: TransactionKey;
}

function createRule(
  { generateId, clock }: RuleContext,
  { id, patternText, categoryId }: RuleInput,
): Omit<Rule, 'hits'> {
  return {
    id: id ?? generateId(),
    merchantPattern: toMerchantPattern(patternText),
    categoryId,
    createdAt: clock.getCurrentTime().toISOString(),
  };
}

function clearUserCategory(
  partitions: TransactionsByMonth,
  key: TransactionKey,
): TransactionsByMonth {
  return updateTransactions(
    partitions,
    (row) =>
      row.id === key.id && row.categorySource === 'user'
        ? { ...row, categorySource: 'default' }
        : row,
    [getMonthOfDate(key.date)],
  );
}

/** Lists the rows, other than `input.sourceRow`, that `saveRule` would move. */
export function previewRule(context: RuleContext, input: RuleInput): Transaction[] {
  const rows = listRowsChangedByRule(context.store.getSnapshot(), createRule(context, input));
  return rows.filter(({ id }) => id !== input.sourceRow?.id);
}

export function saveRule(context: RuleContext, input: RuleInput): Promise<void> {
  return context.store.commit((snapshot) => {
    const rules = upsertRule(snapshot.rules, createRule(context, input));
    const transactionsByMonth = input.sourceRow
      ? clearUserCategory(snapshot.transactionsByMonth, input.sourceRow)
      : snapshot.transactionsByMonth;
    return applyRules({ ...snapshot, rules, transactionsByMonth }, context.locale.regionCode);
  });
}

export function deleteRule({ store, locale }: RuleContext, ruleId: string): Promise<void> {
  return store.commit((snapshot) =>
    applyRules({ ...snapshot, rules: removeRecord(snapshot.rules, ruleId) }, locale.regionCode),
  );
}
