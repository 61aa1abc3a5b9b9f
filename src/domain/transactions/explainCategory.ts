import { createRuleMatcher } from '@/domain/categorization/rules';
import type { CategorySource } from '@/types/categories';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';

const EXPLANATIONS: Record<CategorySource, string> = {
  user: 'You chose it.',
  rule: 'One of your rules set it.',
  keyword: 'Pocketfold recognised the merchant or the wording.',
  model: "Your phone's AI model suggested it.",
  default: "Pocketfold didn't recognise this one. Choose a category and it will remember.",
  transfer: 'It matches a payment in another of your accounts.',
  salary: 'It is the largest regular payment you receive.',
};

export function explainCategory(
  { rules, merchantAliases }: Pick<Snapshot, 'rules' | 'merchantAliases'>,
  { categorySource, categoryId, merchant }: Transaction,
): string {
  const rule =
    categorySource === 'rule' ? createRuleMatcher(rules, merchantAliases)(merchant) : undefined;
  return rule?.categoryId === categoryId
    ? `Your rule for “${rule.merchantPattern}” set it.`
    : EXPLANATIONS[categorySource];
}
