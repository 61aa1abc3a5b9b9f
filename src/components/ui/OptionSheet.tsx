import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { foldText } from '@/utils/text';
import { Divider } from './Divider';
import { OptionRow } from './OptionRow';
import { ScreenList } from './ScreenList';
import { SearchField } from './SearchField';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends SheetVisibilityProps {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  /** Makes the list searchable and virtualised. */
  searchPlaceholder?: string;
  footer?: ReactNode;
}

interface SearchableOptionsProps<Value> {
  options: readonly Option<Value>[];
  placeholder: string;
  renderOption: (option: Option<Value>, index: number) => ReactElement;
}

function SearchableOptions<Value>({
  options,
  placeholder,
  renderOption,
}: SearchableOptionsProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const foldedQuery = foldText(query.trim());
  const matches = options.filter(({ label, description = '' }) =>
    foldText(`${label} ${description}`).includes(foldedQuery),
  );
  return (
    <>
      <SearchField placeholder={placeholder} value={query} onChangeText={setQuery} />
      <ScreenList
        scrollResetKey={query}
        contentContainerStyle={undefined}
        data={matches}
        keyExtractor={({ value }) => String(value)}
        renderItem={({ item, index }) => renderOption(item, index)}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" align="center">
            Nothing matches. Check the spelling.
          </Text>
        }
      />
    </>
  );
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  searchPlaceholder,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function renderOption(
    { value: optionValue, ...rowProps }: Option<Value>,
    index: number,
  ): ReactElement {
    return (
      <>
        {index > 0 && <Divider />}
        <OptionRow
          {...rowProps}
          isSelected={optionValue === value}
          onPress={() => {
            sheetProps.onClose();
            onSelect(optionValue);
          }}
        />
      </>
    );
  }

  return (
    <Sheet {...sheetProps} isFullHeight={searchPlaceholder !== undefined}>
      {searchPlaceholder === undefined ? (
        <View>
          {options.map((option, index) => (
            <View key={String(option.value)}>{renderOption(option, index)}</View>
          ))}
        </View>
      ) : (
        <SearchableOptions
          options={options}
          placeholder={searchPlaceholder}
          renderOption={renderOption}
        />
      )}
    </Sheet>
  );
}
