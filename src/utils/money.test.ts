import { negateAmount, sumAmounts, toDecimalString } from './money';

it.each([
  ['7.4', '7.40'],
  ['-1.2340', '-1.234'],
  ['-0', '0.00'],
])('stores %s as %s', (amount, expected) => {
  expect(toDecimalString(amount)).toBe(expected);
});

it('sums amounts without binary rounding error', () => {
  expect(sumAmounts(['0.10', '0.20']).toString()).toBe('0.3');
});

it.each([
  ['5.00', '-5.00'],
  ['-5.00', '5.00'],
  ['0.00', '0.00'],
])('negates %s to %s', (amount, expected) => {
  expect(negateAmount(amount)).toBe(expected);
});
