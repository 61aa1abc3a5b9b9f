import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { SelectRow, type Option } from '@/components/ui';
import { useDependencies } from '@/hooks/useDependencies';
import type { BankProfile } from '@/types/banks';
import { memoizeByIdentity } from '@/utils/memoize';
import { foldText } from '@/utils/text';

interface BankRowProps {
  value: BankProfile | null;
  onChange: (bankProfile: BankProfile | null) => void;
}

const OTHER_BANK_OPTION = {
  value: null,
  label: 'Other bank',
  description: 'Works with any bank that is not listed',
};

const listBankOptions = memoizeByIdentity(
  (profiles: readonly BankProfile[]): Option<string | null>[] => [
    OTHER_BANK_OPTION,
    ...sortBy(profiles, ({ displayName }) => foldText(displayName)).map((profile) => ({
      value: profile.bankId,
      label: profile.displayName,
      description: profile.countries.join(', ') || undefined,
    })),
  ],
);

export function BankRow({ value, onChange }: BankRowProps): ReactNode {
  const { bankProfiles } = useDependencies();
  return (
    <SelectRow
      label="Bank"
      searchPlaceholder="Search banks"
      options={listBankOptions(bankProfiles)}
      value={value?.bankId ?? null}
      onSelect={(bankId) =>
        onChange(bankProfiles.find((profile) => profile.bankId === bankId) ?? null)
      }
    />
  );
}
