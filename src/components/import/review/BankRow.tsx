import sortBy from 'lodash/sortBy';
import { useMemo, type ReactNode } from 'react';
import { SelectRow, type Option } from '@/components/ui';
import { useDependencies } from '@/hooks/useDependencies';
import type { BankProfile } from '@/types/banks';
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

/** The banks of `regionCode` come first. */
function listBankOptions(
  profiles: readonly BankProfile[],
  regionCode: string | null,
): Option<string | null>[] {
  const sortedProfiles = sortBy(
    profiles,
    ({ countries }) => !countries.includes(regionCode ?? ''),
    ({ displayName }) => foldText(displayName),
  );
  return [
    OTHER_BANK_OPTION,
    ...sortedProfiles.map(({ bankId, displayName, countries }) => ({
      value: bankId,
      label: displayName,
      description: countries.join(', ') || undefined,
    })),
  ];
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
