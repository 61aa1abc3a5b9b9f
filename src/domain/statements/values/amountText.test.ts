import { detectDecimalSeparator, isAmountText, parseAmountText, resolveAmount } from './amountText';

describe('parseAmountText and resolveAmount', () => {
  it.each([
    ['12', '.', '12.00'],
    ['-1,234.5', '.', '-1234.50'],
    ['1.234,56', ',', '1234.56'],
    ['1\u202f234,56 €', ',', '1234.56'],
    ["CHF 1'234.50", '.', '1234.50'],
    ['₹1,23,456.00', '.', '123456.00'],
    ['Rs.50', '.', '50.00'],
    ['($83.16)', '.', '-83.16'],
    ['$-4.10', '.', '-4.10'],
    ['- R$ 9,90', ',', '-9.90'],
    ['12,30-', ',', '-12.30'],
    ['\u22127.45', '.', '-7.45'],
    ['120,-', ',', '120.00'],
    ['-.50', '.', '-0.50'],
    ['+000012.500', '.', '12.50'],
    ['1.125', '.', '1.125'],
    ['-0.00', '.', '0.00'],
    ['-4.5E+01', '.', '-45.00'],
  ])('reads %s with separator "%s" as %s', (text, separator, expected) => {
    expect(resolveAmount(parseAmountText(text), separator)).toBe(expected);
  });

  it.each([
    ['12.00 DR', 'debit'],
    ['12.00Cr', 'credit'],
    ['12,00 S', 'debit'],
  ])('reads the marker of %s', (text, marker) => {
    expect(parseAmountText(text)).toMatchObject({ marker, sign: null });
  });

  it('returns null for digits that do not fit the separator', () => {
    expect(resolveAmount(parseAmountText('12,50'), '.')).toBeNull();
  });
});

describe('isAmountText', () => {
  it.each(['', 'about 12', 'C1042', '12%', '31.12.2026', '20-00-00', '12:30', '1234567890123456'])(
    'rejects "%s"',
    (text) => {
      expect(isAmountText(text)).toBe(false);
    },
  );
});

describe('detectDecimalSeparator', () => {
  it.each([
    [['1.150', '6,4'], ','],
    [['1,150', '6.40'], '.'],
    [['1.234.567'], ','],
    [['0.125'], '.'],
    [['1.150', '60'], null],
  ])('reads %j as %s', (texts, expected) => {
    expect(detectDecimalSeparator(texts.map(parseAmountText))).toBe(expected);
  });
});

it('reads a fraction after a decimal comma with no integer', () => {
  expect(resolveAmount(parseAmountText('-,05'), ',')).toBe('-0.05');
});

it('reads a doubled minus as positive', () => {
  expect(resolveAmount(parseAmountText('--12.50'), '.')).toBe('12.50');
});
