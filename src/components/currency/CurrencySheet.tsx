import type { ReactNode } from 'react';
import { OptionSheet, type Option, type SheetVisibilityProps } from '@/components/ui';
import type { CurrencyCode } from '@/types/primitives';
import { CURRENCIES } from '@/utils/currencies';
import { CurrencySymbol } from './CurrencySymbol';

interface CurrencySheetProps extends SheetVisibilityProps {
  value: CurrencyCode;
  onSelect: (currency: CurrencyCode) => void;
}

const OPTIONS: Option<CurrencyCode>[] = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: name,
  description: code,
  leading: <CurrencySymbol code={code} />,
}));

export function CurrencySheet(props: CurrencySheetProps): ReactNode {
  return (
    <OptionSheet
      {...props}
      title="Currency"
      searchPlaceholder="Search currencies"
      options={OPTIONS}
    />
  );
}
