import sortBy from 'lodash/sortBy';
import type { Option } from '@/components/ui';
import countryNames from '@/data/banks/countryNames.json';
import type { BankProfile } from '@/types/banks';
import { foldText } from '@/utils/text';

const COUNTRY_NAMES: Record<string, string> = countryNames;
const MAX_NAMED_COUNTRY_COUNT = 3;

const OTHER_BANK_OPTION = {
  value: null,
  label: 'Other bank',
  description: 'Works with any bank that is not listed',
};

/** Returns `Ireland, United Kingdom, France and 2 more`, with `regionCode` first. */
function describeCountries(countries: readonly string[], regionCode: string | null): string {
  const names = sortBy(countries, (code) => code !== regionCode)
    .slice(0, MAX_NAMED_COUNTRY_COUNT)
    .map((code) => COUNTRY_NAMES[code] ?? code);
  const otherCount = countries.length - names.length;
  return otherCount > 0 ? `${names.join(', ')} and ${otherCount} more` : names.join(', ');
}

/** The banks of `regionCode` come first. */
export function listBankOptions(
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
      description: describeCountries(countries, regionCode) || undefined,
    })),
  ];
}
