import { useState, type ReactNode } from 'react';
import {
  Banner,
  Button,
  DateRow,
  IconButton,
  ListCard,
  Screen,
  ScreenHeader,
  showSuccessToast,
  UnsavedChangesGuard,
} from '@/components/ui';
import { parseValueField } from '@/domain/net-worth/itemDraft';
import { listItemValues } from '@/domain/net-worth/itemValues';
import { useDependencies } from '@/hooks/useDependencies';
import { useDeleteItemValue, useNetWorthTables, useSaveItemValue } from '@/hooks/useNetWorth';
import { useToday } from '@/hooks/useToday';
import type { AssetItem, ItemValue } from '@/types/netWorth';
import type { IsoDate } from '@/types/primitives';
import { formatMoney } from '@/utils/formatMoney';
import { formatAmountInput } from '@/utils/parseAmountInput';
import { ValueField } from './ValueField';

interface ValueFormProps {
  item: AssetItem;
  /** The date of the value to edit. Undefined adds a value. */
  editedDate: IsoDate | undefined;
}

function ReplacedValueBanner({ item, value }: { item: AssetItem; value: ItemValue }): ReactNode {
  const { homeCurrency } = useNetWorthTables().settings;
  const valueText = formatMoney(value.value, item.currency, { homeCurrency });
  return value.valuePointId === null ? (
    <Banner
      tone="primary"
      title={`A statement says ${valueText}`}
      message="What you save for this date is shown instead. Deleting the statement removes its balance."
    />
  ) : (
    <Banner
      tone="warning"
      title="This date already has a value"
      message={`Saving replaces ${valueText}.`}
    />
  );
}

export function ValueForm({ item, editedDate }: ValueFormProps): ReactNode {
  const { decimalSeparator } = useDependencies().locale;
  const tables = useNetWorthTables();
  const today = useToday();
  const saveValue = useSaveItemValue();
  const deleteValue = useDeleteItemValue();
  // Read once, so the form does not change while it closes after a save or a delete.
  const [values] = useState(() => listItemValues(tables, item));
  const editedValue = values.find((value) => value.date === editedDate);
  const valuePointId = editedValue?.valuePointId ?? null;
  const initialText = formatAmountInput(editedValue?.value ?? '', decimalSeparator);
  const initialDate = editedValue?.date ?? today;
  const [text, setText] = useState(initialText);
  const [date, setDate] = useState(initialDate);
  const [showsError, setShowsError] = useState(false);
  const { amount, error } = parseValueField(text, item, decimalSeparator);
  const replacedValue = values.find(
    (value) => value.date === date && (valuePointId === null || value !== editedValue),
  );

  function submitForm(): void {
    setShowsError(true);
    if (amount) {
      saveValue.submit({ itemId: item.id, valuePointId, date, value: amount }, () =>
        showSuccessToast('Value saved'),
      );
    }
  }

  function deleteEditedValue(): void {
    if (editedValue && valuePointId) {
      const restoreValue = (): void => saveValue.mutate({ ...editedValue, itemId: item.id });
      deleteValue.submit(valuePointId, () =>
        showSuccessToast('Value deleted', { label: 'Undo', onPress: restoreValue }),
      );
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          overline={item.name}
          title={editedValue ? 'Edit value' : 'New value'}
          navigation="close"
        >
          {valuePointId !== null && (
            <IconButton
              icon="trash-outline"
              label="Delete value"
              variant="destructive"
              onPress={deleteEditedValue}
            />
          )}
        </ScreenHeader>
      }
      footer={<Button label="Save" isLoading={saveValue.isPending} onPress={submitForm} />}
    >
      <ValueField
        item={item}
        label={item.isDebt ? 'Amount owed' : 'Value'}
        value={text}
        onChangeText={setText}
        error={showsError ? error : undefined}
        autoFocus={!editedValue}
        onSubmitEditing={submitForm}
      />
      <ListCard>
        <DateRow label="Date" value={date} onChange={setDate} />
      </ListCard>
      {replacedValue && <ReplacedValueBanner item={item} value={replacedValue} />}
      <UnsavedChangesGuard
        hasChanges={text !== initialText || date !== initialDate}
        isFinished={saveValue.isSuccess || deleteValue.isSuccess}
      />
    </Screen>
  );
}
