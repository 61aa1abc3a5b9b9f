import { toMerchantPattern } from '@/domain/categorization/rules';
import type { Rule } from '@/types/categories';

/** Returns the message for the pattern field, or undefined when `patternText` is valid. */
export function validateRulePattern(
  rules: readonly Rule[],
  patternText: string,
  ruleId?: string,
): string | undefined {
  const pattern = toMerchantPattern(patternText);
  if (pattern === '') {
    return "Enter a word from the merchant's name.";
  }
  const isDuplicate = rules.some(
    ({ id, merchantPattern }) => id !== ruleId && merchantPattern === pattern,
  );
  return isDuplicate ? 'You already have a rule for this. Edit that one instead.' : undefined;
}
