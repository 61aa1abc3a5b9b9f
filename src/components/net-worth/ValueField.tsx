import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { TextField } from '@/components/ui';
import { allowsNegativeValue } from '@/domain/net-worth/itemDraft';
import type { ItemFields } from '@/types/netWorth';

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface ValueFieldProps extends ComponentProps<typeof TextField> {
  item: ItemFields;
}

export function ValueField({ item, ...fieldProps }: ValueFieldProps): ReactNode {
  return (
    <TextField
      unit={item.currency}
      keyboardType={allowsNegativeValue(item) ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
