import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { listUncategorizedMerchants } from './uncategorizedMerchants';

it('groups unmatched rows by merchant, largest absolute total first', () => {
  const transactions = [
    buildTransaction({ merchant: 'Known', amount: '-900.00' }),
    buildTransaction({ merchant: 'Payer', amount: '50.00', categorySource: 'default' }),
    buildTransaction({ merchant: 'Stall', amount: '-30.00', categorySource: 'default' }),
    buildTransaction({ merchant: 'Stall', amount: '-30.00', categorySource: 'default' }),
  ];

  const groups = listUncategorizedMerchants(buildSnapshot(), transactions);

  expect(groups.map(({ transaction, total }) => [transaction.merchant, total.toFixed(2)])).toEqual([
    ['Stall', '-60.00'],
    ['Payer', '50.00'],
  ]);
});
