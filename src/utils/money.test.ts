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

it('sums amounts with different numbers of fraction digits', () => {
  expect(sumAmounts(['1.005', '-0.50', '2']).toString()).toBe('2.505');
});

it('sums exactly beyond the largest safe integer', () => {
  expect(sumAmounts(['90071992547409.91', '0.02', '-900719925474099.37']).toFixed()).toBe(
    '-810647932926689.44',
  );
});
