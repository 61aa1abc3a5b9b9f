import { deleteRule, previewRule, saveRule, type RuleInput } from '@/services/rules';
import { useServiceContext, useServiceMutation, type ServiceMutation } from './useService';

/** Returns a function that counts the other rows that saving a rule would move. */
export function useCountRuleChanges(): (input: RuleInput) => number {
  const context = useServiceContext();
  return (input) => previewRule(context, input).length;
}

export function useSaveRule(): ServiceMutation<RuleInput> {
  return useServiceMutation(saveRule);
}

export function useDeleteRule(): ServiceMutation<string> {
  return useServiceMutation(deleteRule);
}
