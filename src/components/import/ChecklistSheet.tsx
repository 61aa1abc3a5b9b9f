import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Divider,
  Icon,
  ListRow,
  ScreenList,
  Section,
  Sheet,
  type Option,
  type SheetVisibilityProps,
} from '@/components/ui';

interface ChecklistSheetProps<Value> extends SheetVisibilityProps {
  title: string;
  message: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** Called when the sheet closes with a different selection, in the order of `options`. */
  onChange: (values: Value[]) => void;
}

/** A virtualised multiple choice. */
export function ChecklistSheet<Value extends string | number>({
  options,
  values,
  onChange,
  onClose,
  ...sheetProps
}: ChecklistSheetProps<Value>): ReactNode {
  const [editedValues, setEditedValues] = useState<readonly Value[] | null>(null);
  const checkedValues = new Set(editedValues ?? values);
  const allValues = options.map(({ value }) => value);
  const selection = allValues.filter((value) => checkedValues.has(value));
  const isAllChecked = selection.length === options.length;

  function closeSheet(): void {
    onClose();
    setEditedValues(null);
    if (xor(selection, values).length > 0) {
      onChange(selection);
    }
  }

  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      onClose={closeSheet}
      footer={<Button label="Done" onPress={closeSheet} />}
    >
      <Section
        title={`${selection.length} of ${options.length} ticked`}
        action={{
          label: isAllChecked ? 'Clear all' : 'Tick all',
          onPress: () => setEditedValues(isAllChecked ? [] : allValues),
        }}
      />
      <ScreenList
        contentContainerStyle={undefined}
        data={options}
        extraData={checkedValues}
        keyExtractor={({ value }) => String(value)}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { value, label, description } }) => (
          <ListRow
            role="checkbox"
            aria-checked={checkedValues.has(value)}
            title={label}
            subtitle={description}
            trailing={
              checkedValues.has(value) ? (
                <Icon name="checkbox" size={24} color="primary" />
              ) : (
                <Icon name="square-outline" size={24} color="outline" />
              )
            }
            hasChevron={false}
            onPress={() => setEditedValues(xor(selection, [value]))}
          />
        )}
      />
    </Sheet>
  );
}
