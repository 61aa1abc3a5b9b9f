import { useState, type ReactNode } from 'react';
import { OptionSheet, type Option } from './OptionSheet';
import { ValueRow } from './ValueRow';

interface SelectRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  /** Shown under the sheet's title. */
  message?: string;
  searchPlaceholder?: string;
}

/** A form row that opens an `OptionSheet`. */
export function SelectRow<Value extends string | number | null>({
  label,
  ...sheetProps
}: SelectRowProps<Value>): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);
  return (
    <>
      <ValueRow
        label={label}
        value={selectedOption?.label ?? ''}
        placeholder="Choose"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
