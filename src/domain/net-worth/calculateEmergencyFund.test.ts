import { buildStatement, buildTransaction } from '@test/support/builders';
import { buildItem, buildNetWorthSnapshot } from '@test/support/netWorthBuilders';
import { calculateEmergencyFund } from './calculateEmergencyFund';

function calculateFund(itemOverrides = {}, tables = {}) {
  const snapshot = buildNetWorthSnapshot({
    items: [
      buildItem({ values: { '2026-11-30': '3500.00' }, ...itemOverrides }),
      buildItem({ name: 'Shares', kind: 'investment', values: { '2026-11-30': '9000.00' } }),
    ],
    transactions: [buildTransaction({ amount: '-1000.00' })],
    ...tables,
  });
  return calculateEmergencyFund(snapshot);
}

it('divides only the cash accounts by the average spend', () => {
  expect(calculateFund().fundMonths.toFixed()).toBe('3.5');
});

it('covers no months with an overdraft', () => {
  expect(calculateFund({ values: { '2026-11-30': '-50.00' } }).fundMonths.toFixed()).toBe('0');
});

it('is unavailable without a cash account', () => {
  expect(calculateFund({ kind: 'pension' }).unavailableReason).toBe('no-cash');
});

it('is unavailable when the only cash account has no rate', () => {
  expect(calculateFund({ currency: 'USD' }).unavailableReason).toBe('missing-rate');
});

it('is unavailable without a complete month', () => {
  const statements = [buildStatement({ periodStart: '2026-11-10', periodEnd: '2026-11-20' })];

  expect(calculateFund({}, { statements }).unavailableReason).toBe('no-complete-month');
});

it('is unavailable when the complete months have no spend', () => {
  const transactions = [buildTransaction({ amount: '5.00', categoryId: 'other-income' })];

  expect(calculateFund({}, { transactions }).unavailableReason).toBe('no-spend');
});
