import { BANK_PROFILES } from '@/data/banks/bankProfiles';
import countryNames from '@/data/banks/countryNames.json';
import { buildBankProfile } from '@test/support/importBuilders';
import { listBankOptions } from './listBankOptions';

it("lists the banks of the device's country first", () => {
  const profiles = [
    buildBankProfile({ displayName: 'AIB', countries: ['IE'] }),
    buildBankProfile(),
  ];

  const labels = listBankOptions(profiles, 'GB').map(({ label }) => label);

  expect(labels).toEqual(['Other bank', 'Monzo', 'AIB']);
});

it.each([
  [['IE', 'GB'], 'United Kingdom, Ireland'],
  [['IE', 'FR', 'DE', 'ES', 'GB'], 'United Kingdom, Ireland, France and 2 more'],
])('describes a bank in %j as "%s"', (countries, expected) => {
  expect(listBankOptions([buildBankProfile({ countries })], 'GB')[1].description).toBe(expected);
});

it('has a name for the country of every bundled bank', () => {
  const codes = BANK_PROFILES.flatMap(({ countries }) => countries);

  expect(codes.filter((code) => !(code in countryNames))).toEqual([]);
});
