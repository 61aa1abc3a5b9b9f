import { BANK_PROFILES } from '@/data/banks/bankProfiles';
import { detectPdfBank } from './detectPdfBank';

function detectBankId(pageTexts, { metadata = [], regionCode = 'GB' } = {}) {
  return detectPdfBank({ pageTexts, metadata }, BANK_PROFILES, regionCode)?.bankId ?? null;
}

it.each([
  ['a legal name', 'JPMorgan Chase Bank, N.A.', 'chase'],
  ['a domain', 'Visit www.marcus.co.uk/help', 'marcus-by-goldman-sachs'],
  ['a BIC', 'BIC: MONZGB2L', 'monzo'],
  ['an IBAN', 'IBAN DE02 1203 0000 0000 2020 51', 'dkb'],
  ['an IFSC', 'IFSC KKBK0000123', 'kotak-mahindra-bank'],
])('names a bank by %s', (_, pageText, expected) => {
  expect(detectBankId([pageText])).toBe(expected);
});

it('reads the metadata when the first page has only a logo', () => {
  expect(detectBankId(['Statement'], { metadata: ['Starling Bank'] })).toBe('starling-bank');
});

it('reads the small print when the first page has only a logo', () => {
  expect(detectBankId(['Statement', 'Monzo Bank Limited is registered in England'])).toBe('monzo');
});

it('ignores a brand that the small print mentions once', () => {
  expect(detectBankId(['Example Bank', 'You can pay in cash at any NatWest branch'])).toBeNull();
});

it('prefers a brand to the bank that owns it', () => {
  expect(detectBankId(['first direct is a division of HSBC UK Bank plc'])).toBe('first-direct');
});

it("ignores a bank's name inside a longer name", () => {
  expect(detectBankId(['The Royal Bank of Scotland plc'])).toBe('royal-bank-of-scotland');
});

it("ignores a customer's name and town", () => {
  expect(detectBankId(['Example Bank\nMR A CHASE\n1 Frost Lane\nHalifax'])).toBeNull();
});

it('does not match a domain by its last letters', () => {
  expect(detectBankId(['purchase.com'])).toBeNull();
});

it.each([
  ['HK', 'hsbc-hong-kong'],
  ['GB', 'hsbc-uk'],
  ['NO', null],
])('resolves a brand of several countries by region %s', (regionCode, expected) => {
  expect(detectBankId(['HSBC'], { regionCode })).toBe(expected);
});
