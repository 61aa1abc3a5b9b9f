import { useState, type ReactNode } from 'react';
import { Chip, OptionSheet, type Option } from '@/components/ui';

interface FilterChipProps {
  label: string;
  options: readonly Option<string>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

/** A longer list is searchable and virtualised. */
const MAX_PLAIN_OPTION_COUNT = 30;

export function FilterChip({ label, options, value, onChange }: FilterChipProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const subject = label.toLowerCase();

  function openSheet(): void {
    setIsSheetVisible(true);
  }

  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? label}
        isSelected={value !== undefined}
        onPress={openSheet}
        trailingAction={
          value === undefined
            ? { icon: 'chevron-down', label: `Choose ${subject}`, onPress: openSheet }
            : {
                icon: 'close',
                label: `Clear ${subject} filter`,
                onPress: () => onChange(undefined),
              }
        }
      />
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={`Filter by ${subject}`}
        searchPlaceholder={
          options.length > MAX_PLAIN_OPTION_COUNT ? `Search by ${subject}` : undefined
        }
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
