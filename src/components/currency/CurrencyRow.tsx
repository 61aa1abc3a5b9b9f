import type { ReactNode } from 'react';
import { SelectRow, type Option } from '@/components/ui';
import type { CurrencyCode } from '@/types/primitives';
import { CURRENCIES } from '@/utils/currencies';
import { CurrencySymbol } from './CurrencySymbol';

interface CurrencyRowProps {
  value: CurrencyCode;
  onSelect: (currency: CurrencyCode) => void;
}

const OPTIONS: Option<CurrencyCode>[] = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: name,
  description: code,
  leading: <CurrencySymbol code={code} />,
}));

/** A form row that opens the searchable currency list. */
export function CurrencyRow(props: CurrencyRowProps): ReactNode {
  return (
    <SelectRow
      {...props}
      label="Currency"
      searchPlaceholder="Search currencies"
      options={OPTIONS}
    />
  );
}
