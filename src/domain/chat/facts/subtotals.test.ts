import fc from 'fast-check';
import { Decimal, sumAmounts, toDecimalString } from '@/utils/money';
import { buildTransaction } from '@test/support/builders';
import { mergeRows } from './subtotals';

function mergeAmounts(rowFields) {
  const rows = rowFields.map((fields) => buildTransaction(fields));
  return mergeRows(rows, (row) => row.merchant).map(({ amount }) => amount);
}

it('adds up the rows that share a key', () => {
  expect(mergeAmounts([{ amount: '-0.10' }, { amount: '-0.20' }])).toEqual(['-0.30']);
});

it.each([
  ['key', { merchant: 'Aldi' }],
  ['sign', { amount: '1.00' }],
  ['account', { accountId: 'card' }],
  ['currency', { currency: 'EUR' }],
])('keeps a row with another %s separate', (_fieldName, fields) => {
  expect(mergeAmounts([{ amount: '-1.00' }, { amount: '-1.00', ...fields }])).toHaveLength(2);
});

it('preserves the exact total of amounts of any size and precision', () => {
  const amount = fc
    .tuple(fc.maxSafeInteger(), fc.constantFrom(1, 100, 1000))
    .map(([integer, divisor]) => toDecimalString(new Decimal(integer).dividedBy(divisor)));

  fc.assert(
    fc.property(fc.array(amount), (amounts) => {
      const mergedAmounts = mergeAmounts(amounts.map((value) => ({ amount: value })));
      expect(toDecimalString(sumAmounts(mergedAmounts))).toBe(toDecimalString(sumAmounts(amounts)));
    }),
    { seed: 1 },
  );
});
