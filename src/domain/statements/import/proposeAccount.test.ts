import { buildAccount, buildSnapshot } from '@test/support/builders';
import { buildBankProfile, buildSection } from '@test/support/importBuilders';
import { proposeAccount } from './proposeAccount';

function proposeForSection(sectionOverrides, accounts = []) {
  const snapshot = buildSnapshot({ accounts, settings: { homeCurrency: 'CHF' } });
  return proposeAccount(snapshot, buildSection(sectionOverrides), { id: 'new' });
}

it.each([
  ["the file's currency", { currency: 'EUR' }, 'EUR'],
  ['the currency of a bank in one country', {}, 'GBP'],
  ['the home currency', { bankProfile: buildBankProfile({ currency: null }) }, 'CHF'],
])('uses %s', (_source, sectionOverrides, expectedCurrency) => {
  expect(proposeForSection(sectionOverrides).currency).toBe(expectedCurrency);
});

it.each([
  [{ accountType: 'credit_card' }, 'Monzo Card'],
  [{ bankProfile: null }, 'Current account'],
  [{ currency: 'EUR' }, 'Monzo Current EUR'],
  [{ lastFourDigits: '1234' }, 'Monzo Current 1234'],
  [{}, 'Monzo Current 2'],
])('names a section with %j "%s" beside "Monzo Current"', (sectionOverrides, expectedName) => {
  expect(proposeForSection(sectionOverrides, [buildAccount()]).name).toBe(expectedName);
});

it("prefers the bank's short name", () => {
  const bankProfile = buildBankProfile({ displayName: 'American Express', shortName: 'Amex' });

  expect(proposeForSection({ bankProfile, accountType: 'credit_card' }).name).toBe('Amex Card');
});
