import fc from 'fast-check';
import { categorizeDescription } from '@test/support/categorizationBuilders';

function getName(description, regionCode = 'GB') {
  return categorizeDescription(description, { regionCode }).merchant;
}

describe('a known merchant', () => {
  it.each([
    'PRET A MANGER 0421 LONDON GBR',
    'Pret a Manger',
    'CARD PAYMENT TO PRET A MANGER,4.10 GBP ON 12-03-2026',
    'VDP-PRETAMANGER',
    'PRET',
  ])('has its display name for "%s"', (description) => {
    expect(getName(description)).toBe('Pret A Manger');
  });

  it.each([
    ['an abbreviation', 'AMZNMKTPLACE*R12K34', 'Amazon'],
    ['a processor prefix', 'PAYPAL *DROPBOX 35314369001', 'Dropbox'],
    ['an app store prefix', 'GOOGLE *Duolingo', 'Duolingo'],
    ['a joined store number', 'WAITROSE0734', 'Waitrose'],
    ['a joined bank code', 'WAGAMAMAContactless', 'Wagamama'],
    ['an HTML entity', 'MARKS &amp; SPENCER', 'Marks & Spencer'],
    ['a name cut off inside a word', 'HOLLAND AND BARR', 'Holland & Barrett'],
    ['its trade before its name', 'HOTEL IBIS', 'Ibis'],
    ['a shop format', 'CARREFOUR EXPRESS', 'Carrefour'],
    ['the restaurant after a delivery service', 'DELIVEROO*WAGAMAMA', 'Deliveroo'],
    ['a spelling that extends another merchant', 'BOLT FOOD', 'Bolt Food'],
    ['a first word that is also boilerplate', 'CARD FACTORY 118', 'Card Factory'],
  ])('is recognised with %s', (_, description, expectedName) => {
    expect(getName(description)).toBe(expectedName);
  });

  it('is recognised outside its region by a distinctive name', () => {
    expect(getName('SAINSBURYS S/MKTS', 'US')).toBe("Sainsbury's");
  });

  it('is recognised when the device has no region', () => {
    expect(getName('TESCO STORES 3297', null)).toBe('Tesco');
  });
});

describe('a namesake of a known merchant', () => {
  it.each([
    ['an ordinary word', 'NEXT DAY BLINDS', 'Next Day Blinds'],
    ['a different trade', 'SHELL DENTAL', 'Shell Dental'],
    ['a short foreign brand', 'KIWI CREATIVE', 'Kiwi Creative'],
    ['initials', 'B P CUSTOMER', 'B P Customer'],
    ['the first word of a longer name', 'NORTHUMBRIAN', 'Northumbrian'],
    ['a number', '11 MAR ZORBLAX', 'Zorblax'],
    ['the wallet that paid', 'ZORBLAX (VIA GOOGLE PAY)', 'Zorblax'],
    ["a transfer's memo", 'TRANSFER TO A CUSTOMER REF NETFLIX', 'A Customer'],
  ])('keeps its own name when the match is %s', (_, description, expectedName) => {
    expect(getName(description)).toBe(expectedName);
  });
});

describe('an unknown merchant', () => {
  it.each([
    ['GB', 'BLUE HERON LTD'],
    ['GB', 'Blue Heron Limited'],
    ['GB', 'CARD PAYMENT TO BLUE HERON ON 12-03-2026'],
    ['GB', 'DIRECT DEBIT PAYMENT TO BLUE HERON REF AB12, MANDATE NO 0015'],
    ['GB', '4321 01SEP26 BLUE HERON 0044 , LEEDS GB'],
    ['GB', 'BLUE HERON MILTON KEYNES GBR'],
    ['GB', 'GOCARDLESS LTD BLUE HERON'],
    ['GB', 'Zettle_*Blue Heron'],
    ['GB', 'SumUp  *Blue Heron  Hove'],
    ['GB', 'BLUE HERON MAY SALARY'],
    ['GB', 'SALARY JUNE BLUE HERON'],
    ['GB', 'FASTER PAYMENTS RECEIPT REF.MARCH PAY FROM BLUE HERON'],
    ['GB', 'RENT PAYMENT - BLUE HERON'],
    ['GB', 'BLUE HERON MEMBERSHIP'],
    ['US', 'SQ *BLUE HERON SMALLVILLE KS'],
    ['US', 'TST* BLUE HERON #12'],
    ['US', 'PURCHASE AUTHORIZED ON 03/12 BLUE HERON AUSTIN TX CARD 1234'],
    ['US', 'ORIG CO NAME:BLUE HERON ORIG ID:000099'],
    ['CA', '[PR]BLUE HERON'],
    ['AU', 'BLUE HERON SYDNEY NS AUS Card xx1234 Value Date: 26/06/2026'],
    ['AU', 'ANZ INTERNET BANKING BPAY BLUE HERON {022288}'],
    ['IN', 'UPI-BLUE HERON-heron@bank-ABCD0000123-412345678901'],
    ['FR', 'FACTURE CARTE DU 120326 BLUE HERON CARTE 4974XXXX'],
    ['DE', 'Kartenzahlung BLUE HERON GMBH//KOELN/DE'],
    ['NL', '/TRTP/SEPA OVERBOEKING/BIC/TESTNL2A/NAME/Blue Heron/REMI/12'],
    ['BR', 'Transferência enviada pelo Pix - BLUE HERON - 123.456'],
  ])('has one name in %s for "%s"', (regionCode, description) => {
    expect(getName(description, regionCode)).toBe('Blue Heron');
  });

  it.each([
    ['drops the branch after its trade', 'HARBOUR CAFE SOHO', 'Harbour Cafe'],
    ['keeps a city after a particle', 'TASTE OF PARIS', 'Taste of Paris'],
    ['keeps a month that starts the name', 'MAY BLOSSOM', 'May Blossom'],
    ['keeps an ordinal that starts the name', '5TH ELEMENT', '5th Element'],
    ['keeps an acronym in upper case', 'JKL DESIGN', 'JKL Design'],
    ['keeps apostrophes and ampersands', "O'HARA & DAUGHTER'S", "O'Hara & Daughter's"],
    ['keeps Japanese text', 'さくら商店 1234', 'さくら商店'],
    ['keeps Cyrillic text', 'РОМАШКА 1234', 'Ромашка'],
    ['accepts an Object property name', 'constructor', 'Constructor'],
  ])('%s', (_, description, expectedName) => {
    expect(getName(description)).toBe(expectedName);
  });
});

describe('a description without a counterparty', () => {
  it.each([
    ['DIRECT DEBIT 1234', 'Direct Debit'],
    ['SALARY MARCH', 'Salary'],
    ['APRIL SALARY', 'Salary'],
    ['WIRE TRANSFER FEE', 'Wire Transfer Fee'],
    ['PAYPAL PAYMENT 1234', 'PayPal'],
    ['ATM TESCO HIGH ST', 'Cash withdrawal'],
    ['12345678', 'Unknown'],
    ['', 'Unknown'],
  ])('names "%s" as "%s"', (description, expectedName) => {
    expect(getName(description)).toBe(expectedName);
  });
});

describe('a payee column', () => {
  it('names the merchant', () => {
    const { merchant } = categorizeDescription('Share of Netflix', { payee: 'A CUSTOMER' });

    expect(merchant).toBe('A Customer');
  });

  it('yields to the description when it holds only a processor', () => {
    const { merchant } = categorizeDescription('PP.1234.PP Ihr Einkauf bei Zorblax', {
      payee: 'PayPal Europe S.a.r.l. et Cie S.C.A',
    });

    expect(merchant).toBe('Zorblax');
  });
});

it('returns a trimmed name of 1 to 60 characters for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (description) => {
      expect(getName(description)).toMatch(/^\S(.{0,58}\S)?$/s);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('reads only the beginning of a very long description', () => {
  expect(getName(`ZORBLAX ${'1 '.repeat(500_000)} NETFLIX`)).toBe('Zorblax');
});

it.each([
  [
    'keeps a particle that is a field label elsewhere',
    'CB BOUCHERIE DES ALPES',
    'Boucherie des Alpes',
  ],
  ['drops the city before the name', 'PAIEMENT PSC 1203 LYON ZORBLAX CARTE 1234', 'Zorblax'],
  ['names a processor that only its city follows', 'KLARNA STOCKHOLM', 'Klarna'],
  ['names a repayment to an unnamed card', 'AB123 TFR-TO C/C', 'Card repayment'],
])('%s', (_name, description, expectedMerchant) => {
  expect(categorizeDescription(description, { regionCode: 'FR' }).merchant).toBe(expectedMerchant);
});
