import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ChipGroup,
  DeleteAction,
  IconBadge,
  Screen,
  ScreenHeader,
  Section,
  showSuccessToast,
  Text,
  TextField,
  UnsavedChangesGuard,
} from '@/components/ui';
import { CATEGORY_COLORS, CATEGORY_IDS, REQUIRED_CATEGORY_IDS } from '@/constants/categories';
import { SPACING } from '@/constants/theme';
import { validateCategoryName } from '@/domain/categories/validateCategory';
import {
  useCategoryTransactionCounts,
  useDeleteCategory,
  useSaveCategory,
} from '@/hooks/useCategories';
import { useTable } from '@/hooks/useStore';
import type { CategoryInput } from '@/services/categories';
import { getRecord } from '@/utils/records';
import { formatCount } from '@/utils/text';
import { AppearancePicker } from './AppearancePicker';
import { CATEGORY_KINDS } from './categoryKinds';

const MAX_NAME_LENGTH = 30;
const NEW_CATEGORY: CategoryInput = {
  name: '',
  kind: 'expense',
  icon: 'pricetag',
  color: CATEGORY_COLORS.indigo,
};

function useDeletionMessage(categoryId = ''): string {
  const transactionCount = useCategoryTransactionCounts()[categoryId] ?? 0;
  const ruleCount = useTable('rules').filter((rule) => rule.categoryId === categoryId).length;
  const fallbackName = getRecord(useTable('categories'), CATEGORY_IDS.uncategorized).name;
  const ruleText = ruleCount > 0 ? ` ${formatCount(ruleCount, 'rule')} will be deleted too.` : '';
  return transactionCount > 0
    ? `${formatCount(transactionCount, 'transaction')} will move to ${fallbackName}.${ruleText}`
    : `No transactions use it.${ruleText}`;
}

export function CategoryForm({ category = NEW_CATEGORY }: { category?: CategoryInput }): ReactNode {
  const { id } = category;
  const categories = useTable('categories');
  const [draft, setDraft] = useState(category);
  const [nameError, setNameError] = useState<string>();
  const saveCategory = useSaveCategory();
  const deleteCategory = useDeleteCategory();
  const deletionMessage = useDeletionMessage(id);
  const isRequired = id !== undefined && REQUIRED_CATEGORY_IDS.includes(id);

  function updateDraft(changes: Partial<CategoryInput>): void {
    setDraft({ ...draft, ...changes });
    setNameError(undefined);
  }

  function submitDraft(): void {
    const error = validateCategoryName(categories, draft.name, id);
    setNameError(error);
    if (!error) {
      saveCategory.submit(draft, () => showSuccessToast('Category saved'));
    }
  }

  const header = (
    <ScreenHeader
      overline="Categories"
      title={id ? 'Edit category' : 'New category'}
      navigation="close"
    >
      {id !== undefined && !isRequired && (
        <DeleteAction
          subject="category"
          message={deletionMessage}
          isLoading={deleteCategory.isPending}
          onConfirm={() => deleteCategory.submit(id, () => showSuccessToast('Category deleted'))}
        />
      )}
    </ScreenHeader>
  );
  return (
    <Screen
      header={header}
      footer={<Button label="Save" isLoading={saveCategory.isPending} onPress={submitDraft} />}
    >
      <View style={styles.preview}>
        <IconBadge icon={draft.icon} hexColor={draft.color} size={64} />
      </View>
      <TextField
        label="Name"
        placeholder="For example, Pets"
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        error={nameError}
        maxLength={MAX_NAME_LENGTH}
      />
      {!isRequired && (
        <Section title="Kind">
          <ChipGroup
            options={CATEGORY_KINDS}
            value={draft.kind}
            onChange={(kind) => updateDraft({ kind })}
          />
          <Text variant="caption" color="onSurfaceVariant" style={styles.kindHint}>
            {CATEGORY_KINDS.find(({ value }) => value === draft.kind)?.description}
          </Text>
        </Section>
      )}
      <AppearancePicker value={draft} onChange={updateDraft} />
      <UnsavedChangesGuard
        hasChanges={!isEqual(draft, category)}
        isFinished={saveCategory.isSuccess || deleteCategory.isSuccess}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center' },
  kindHint: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
