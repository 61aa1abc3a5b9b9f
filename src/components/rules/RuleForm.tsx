import { useState, type ReactNode } from 'react';
import { CategoryRow } from '@/components/categories/CategoryRow';
import {
  Banner,
  Button,
  DeleteAction,
  ErrorText,
  ListCard,
  Screen,
  ScreenHeader,
  showSuccessToast,
  TextField,
  UnsavedChangesGuard,
} from '@/components/ui';
import { validateRulePattern } from '@/domain/rules/validateRule';
import { useCountRuleChanges, useDeleteRule, useSaveRule } from '@/hooks/useRules';
import { useTable } from '@/hooks/useStore';
import type { RuleInput } from '@/services/rules';
import type { Rule } from '@/types/categories';
import { formatCount } from '@/utils/text';

const MAX_PATTERN_LENGTH = 80;

function RulePreview({ input }: { input: RuleInput }): ReactNode {
  const changeCount = useCountRuleChanges()(input);
  return (
    <Banner
      tone="primary"
      title={
        changeCount > 0
          ? `${formatCount(changeCount, 'transaction')} will move`
          : 'No transactions will move now'
      }
      message="New ones you import will follow this rule. Any you categorised yourself stay as they are."
    />
  );
}

export function RuleForm({ rule }: { rule?: Rule }): ReactNode {
  const {
    id,
    merchantPattern: initialPattern = '',
    categoryId: initialCategoryId = null,
  } = rule ?? {};
  const rules = useTable('rules');
  const [patternText, setPatternText] = useState(initialPattern);
  const [categoryId, setCategoryId] = useState(initialCategoryId);
  const [showsErrors, setShowsErrors] = useState(false);
  const saveRule = useSaveRule();
  const deleteRule = useDeleteRule();
  const patternError = validateRulePattern(rules, patternText, id);
  const input = !patternError && categoryId !== null ? { id, patternText, categoryId } : null;

  function submitRule(): void {
    setShowsErrors(input === null);
    if (input) {
      saveRule.submit(input, () => showSuccessToast('Rule saved'));
    }
  }

  const header = (
    <ScreenHeader overline="Rules" title={id ? 'Edit rule' : 'New rule'} navigation="close">
      {id !== undefined && (
        <DeleteAction
          subject="rule"
          message="Its transactions go back to the category Pocketfold would choose."
          isLoading={deleteRule.isPending}
          onConfirm={() => deleteRule.submit(id, () => showSuccessToast('Rule deleted'))}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen
      header={header}
      footer={<Button label="Save" isLoading={saveRule.isPending} onPress={submitRule} />}
    >
      <TextField
        label="Merchant name contains"
        placeholder="For example, pret"
        hint="Whole words only, in any letter case."
        value={patternText}
        onChangeText={setPatternText}
        error={showsErrors ? patternError : undefined}
        maxLength={MAX_PATTERN_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ListCard>
        <CategoryRow value={categoryId} placeholder="Choose" onSelect={setCategoryId} />
      </ListCard>
      {showsErrors && categoryId === null && (
        <ErrorText message="Choose the category for this rule." />
      )}
      {input && <RulePreview input={input} />}
      <UnsavedChangesGuard
        hasChanges={patternText !== initialPattern || categoryId !== initialCategoryId}
        isFinished={saveRule.isSuccess || deleteRule.isSuccess}
      />
    </Screen>
  );
}
