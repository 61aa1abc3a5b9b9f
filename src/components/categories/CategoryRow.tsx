import { useState, type ReactNode } from 'react';
import { ValueRow } from '@/components/ui';
import { useTable } from '@/hooks/useStore';
import { findRecord } from '@/utils/records';
import { CategorySheet } from './CategorySheet';

interface CategoryRowProps {
  value: string | null;
  placeholder?: string;
  isInflow?: boolean;
  onSelect: (categoryId: string) => void;
}

/** A form row that opens the category picker. */
export function CategoryRow({ placeholder, ...pickerProps }: CategoryRowProps): ReactNode {
  const category = findRecord(useTable('categories'), pickerProps.value ?? '');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <ValueRow
        label="Category"
        value={category?.name ?? ''}
        placeholder={placeholder}
        onPress={() => setIsPickerVisible(true)}
      />
      <CategorySheet
        {...pickerProps}
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
