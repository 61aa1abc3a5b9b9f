import truncate from 'lodash/truncate';
import { useState, type ReactNode } from 'react';
import { OptionSheet, ValueRow, type Option } from '@/components/ui';
import type { ColumnPreview } from '@/types/columnMapping';
import { ChecklistSheet } from '../ChecklistSheet';

const MAX_SAMPLE_LENGTH = 80;
const PROMPT = 'Choose';
const NO_COLUMN_OPTION = { value: null, label: 'None' };

interface ColumnRowProps {
  label: string;
  /** Says which column to pick. */
  message: string;
  isOptional?: boolean;
  columns: readonly ColumnPreview[];
  value: number | undefined;
  onChange: (columnIndex: number | null) => void;
}

interface DescriptionColumnsRowProps {
  columns: readonly ColumnPreview[];
  values: readonly number[];
  onChange: (columnIndexes: number[]) => void;
}

function toOption({ header, sampleValue }: ColumnPreview, index: number): Option<number> {
  return {
    value: index,
    label: header || `Column ${index + 1}`,
    description: truncate(sampleValue, { length: MAX_SAMPLE_LENGTH }) || 'Empty',
  };
}

export function ColumnRow({
  label,
  message,
  isOptional,
  columns,
  value,
  onChange,
}: ColumnRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = columns.map(toOption);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <ValueRow
        label={label}
        value={selectedOption?.label ?? (isOptional ? NO_COLUMN_OPTION.label : PROMPT)}
        detail={selectedOption?.description}
        valueColor={selectedOption || isOptional ? 'onSurface' : 'primary'}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet<number | null>
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        message={message}
        options={isOptional ? [NO_COLUMN_OPTION, ...options] : options}
        value={value ?? null}
        onSelect={onChange}
      />
    </>
  );
}

export function DescriptionColumnsRow({
  columns,
  values,
  onChange,
}: DescriptionColumnsRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = columns.map(toOption);
  const selectedOptions = values.flatMap((index) => options[index] ?? []);
  return (
    <>
      <ValueRow
        label="Description"
        value={selectedOptions.map(({ label }) => label).join(' + ') || PROMPT}
        detail={selectedOptions[0]?.description}
        valueColor={selectedOptions.length > 0 ? 'onSurface' : 'primary'}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChecklistSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Description"
        message="Tick each column that says who was paid, or what for."
        options={options}
        values={values}
        onChange={onChange}
      />
    </>
  );
}
