import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  Screen,
  ScreenHeader,
  showSuccessToast,
  TextField,
  UnsavedChangesGuard,
} from '@/components/ui';
import { ASSET_KIND_DETAILS } from '@/constants/assetKinds';
import {
  createItemDraft,
  MAX_ITEM_NAME_LENGTH,
  validateItemDraft,
} from '@/domain/net-worth/itemDraft';
import { listItemValues } from '@/domain/net-worth/itemValues';
import { useDependencies } from '@/hooks/useDependencies';
import { useNetWorthTables, useSaveItem } from '@/hooks/useNetWorth';
import type { AssetItem } from '@/types/netWorth';
import { formatAmountInput } from '@/utils/parseAmountInput';
import { ItemOptionsCard } from './ItemOptionsCard';
import { ValueField } from './ValueField';

/** Edits `item`, or creates an item when it is undefined. */
export function ItemForm({ item }: { item?: AssetItem }): ReactNode {
  const { decimalSeparator } = useDependencies().locale;
  const tables = useNetWorthTables();
  const saveItem = useSaveItem();
  const [initialDraft] = useState(() => createItemDraft(item, tables.settings.homeCurrency));
  const [draft, setDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const currentValue = listItemValues(tables, { ...draft, id: item?.id }).at(-1)?.value ?? null;
  const { submission, errors } = validateItemDraft(draft, currentValue, decimalSeparator);

  function submitForm(): void {
    setShowsErrors(true);
    if (submission) {
      saveItem.submit({ ...submission, itemId: item?.id ?? null }, () =>
        showSuccessToast(`${submission.fields.name} saved`),
      );
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          overline="Net Worth"
          title={item ? 'Edit item' : 'New item'}
          navigation="close"
        />
      }
      footer={
        <Button
          label="Save"
          isLoading={saveItem.isPending || saveItem.isSuccess}
          onPress={submitForm}
        />
      }
    >
      <TextField
        label="Name"
        placeholder={ASSET_KIND_DETAILS[draft.kind].namePlaceholder}
        value={draft.name}
        onChangeText={(name) => setDraft({ ...draft, name })}
        error={showsErrors ? errors.name : undefined}
        maxLength={MAX_ITEM_NAME_LENGTH}
      />
      <ValueField
        item={draft}
        label={draft.isDebt ? 'Amount owed' : 'Current value'}
        value={draft.valueText ?? formatAmountInput(currentValue ?? '', decimalSeparator)}
        onChangeText={(valueText) => setDraft({ ...draft, valueText })}
        error={showsErrors ? errors.value : undefined}
        hint={
          item && draft.valueText !== null ? "Saved to the history with today's date" : undefined
        }
      />
      <ItemOptionsCard itemId={item?.id} draft={draft} onChange={setDraft} />
      {item && draft.currency !== initialDraft.currency && (
        <Banner
          tone="warning"
          title="Values aren't converted"
          message={`The amounts you entered in ${initialDraft.currency} will be read as ${draft.currency}.`}
        />
      )}
      <UnsavedChangesGuard
        hasChanges={!isEqual(draft, initialDraft)}
        isFinished={saveItem.isSuccess}
      />
    </Screen>
  );
}
