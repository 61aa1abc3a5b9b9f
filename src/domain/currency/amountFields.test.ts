import { parseBufferField, parseMoneyField, parseRateField } from './amountFields';

it.each(['1,234.50', '1.234,50'])('reads the amount %s', (text) => {
  expect(parseMoneyField(text, 'GBP', '.')).toEqual({ amount: '1234.50' });
});

it.each([
  ['1.234', 'GBP', 'Use at most 2 decimal places.'],
  ['1.5', 'JPY', 'Enter a whole number.'],
])('refuses %s, which has more decimal places than %s', (text, currency, error) => {
  expect(parseMoneyField(text, currency, '.')).toEqual({ error });
});

it('reads an empty buffer as zero', () => {
  expect(parseBufferField(' ', 'GBP', '.')).toEqual({ amount: '0.00' });
});

it('refuses a negative buffer', () => {
  expect(parseBufferField('-5', 'GBP', '.')).toEqual({ error: 'Enter 0 or more.' });
});

it.each([
  ['0,853', '0.853'],
  ['0.0000312', '0.0000312'],
])('reads the rate %s', (text, amount) => {
  expect(parseRateField(text, '.')).toEqual({ amount });
});

it.each(['0', '0.000', '-0.85'])('refuses the non-positive rate %s', (text) => {
  expect(parseRateField(text, '.')).toEqual({ error: 'Enter a rate above 0.' });
});

it.each(['', 'abc', '1e3', '0.8.5', 'Infinity'])('refuses the malformed rate "%s"', (text) => {
  expect(parseRateField(text, '.')).toEqual({ error: 'Enter a number, such as 0.85.' });
});
