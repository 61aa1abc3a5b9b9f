import { readCsv } from '@test/support/parseCsv';
import { BANK_PROFILES } from '@/data/banks/bankProfiles';
import { detectCsvBank } from './detectCsvBank';

async function detectBankId(lines, regionCode = 'GB') {
  return detectCsvBank(await readCsv(lines), BANK_PROFILES, regionCode)?.bankId ?? null;
}

it('names the bank of a distinctive header in any region', async () => {
  const lines = [
    'Date,Description,Card Member,Account #,Amount',
    '16/03/2026,ALDER BOOKS,A CUSTOMER,-01005,4.50',
  ];

  expect(await detectBankId(lines, 'BR')).toBe('american-express');
});

it('ignores letter case, column order and an added column', async () => {
  const lines = [
    'AMOUNT;DATE;DESCRIPTION;CARD MEMBER;ACCOUNT #;CHECKED',
    '4.50;16/03/2026;ALDER BOOKS;A CUSTOMER;-01005;yes',
  ];

  expect(await detectBankId(lines)).toBe('american-express');
});

it('names no bank for a generic header', async () => {
  expect(
    await detectBankId(['Date,Description,Amount,Balance', '16/03/2026,Alder Books,-4.50,10.00']),
  ).toBeNull();
});

it('ignores a bank that a transaction mentions', async () => {
  expect(
    await detectBankId(['Date,Description,Amount', '16/03/2026,Monzo Bank monzo.com,-4.50']),
  ).toBeNull();
});

it("ignores the counterparty's IBAN", async () => {
  const rows = [16, 17, 18].map((day) => `${day}/03/2026,Alder Books,NL02INGB0001234567,-4.50`);

  expect(await detectBankId(['Date,Payee,IBAN,Amount', ...rows])).toBeNull();
});

it.each([
  ['US', 'us-bank'],
  ['CA', 'tangerine'],
  ['GB', null],
])('resolves a header that banks share by region %s', async (regionCode, expected) => {
  const lines = ['Date,Transaction,Name,Memo,Amount', '03/16/2026,DEBIT,Alder Books,,-4.50'];

  expect(await detectBankId(lines, regionCode)).toBe(expected);
});

it('resolves a header that banks share by the preamble', async () => {
  const lines = [
    'Royal Bank of Scotland',
    'Date,Type,Description,Value,Balance,Account Name,Account Number',
    '16/03/2026,POS,Alder Books,-4.50,10.00,A CUSTOMER,12345678',
  ];

  expect(await detectBankId(lines)).toBe('royal-bank-of-scotland');
});

it('names the bank in the preamble of an unknown layout', async () => {
  expect(
    await detectBankId([
      'Metro Bank PLC',
      'Date,Description,Amount',
      '16/03/2026,Alder Books,-4.50',
    ]),
  ).toBe('metro-bank');
});

it("names the bank of the account's IBAN in a file with no header", async () => {
  const lines = [
    '16-03-2026,NL02ASNB0001234567,Alder Books,-4.50',
    '17-03-2026,NL02ASNB0001234567,Birch Garage,-9.00',
  ];

  expect(await detectBankId(lines)).toBe('asn-bank');
});
