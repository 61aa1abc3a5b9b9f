import { formatAmountInput, parseAmountInput } from './parseAmountInput';

it.each([
  ['1,234.50', '.', '1234.50'],
  ['1,234.50', ',', '1234.50'],
  ['1.234,50', ',', '1234.50'],
  ['1,234', '.', '1234.00'],
  ['1,234', ',', '1.234'],
  ['0,855', '.', '0.855'],
  ['12,5', '.', '12.50'],
  ['1,00,000', '.', '100000.00'],
  ['£ 200', '.', '200.00'],
  ['−.5', '.', '-0.50'],
])('reads %s with the locale separator "%s" as %s', (text, separator, expected) => {
  expect(parseAmountInput(text, separator)).toBe(expected);
});

it.each(['', '.', '-', 'abc', '1.2.3', '1e5', '1234567890123456'])('rejects "%s"', (text) => {
  expect(parseAmountInput(text, '.')).toBeNull();
});

it('reads back a prefilled three-digit fraction in a decimal comma locale', () => {
  expect(parseAmountInput(formatAmountInput('1.175', ','), ',')).toBe('1.175');
});
