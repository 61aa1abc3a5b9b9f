import { useMemo, type ReactNode } from 'react';
import { SelectRow } from '@/components/ui';
import { useDependencies } from '@/hooks/useDependencies';
import type { BankProfile } from '@/types/banks';
import { listBankOptions } from './listBankOptions';

interface BankRowProps {
  value: BankProfile | null;
  onChange: (bankProfile: BankProfile | null) => void;
}

export function BankRow({ value, onChange }: BankRowProps): ReactNode {
  const { bankProfiles, locale } = useDependencies();
  const options = useMemo(
    () => listBankOptions(bankProfiles, locale.regionCode),
    [bankProfiles, locale],
  );
  return (
    <SelectRow
      label="Bank"
      searchPlaceholder="Search banks"
      options={options}
      value={value?.bankId ?? null}
      onSelect={(bankId) =>
        onChange(bankProfiles.find((profile) => profile.bankId === bankId) ?? null)
      }
    />
  );
}
