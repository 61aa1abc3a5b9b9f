import { buildSnapshot, buildTransaction } from '@test/support/builders';
import { filterTransactions } from './filterTransactions';
import { createPartitionSearch } from './searchTransactions';

function listMatchingIds(filter, query = '') {
  const transactions = [
    buildTransaction({
      id: 'rent',
      date: '2026-10-01',
      merchant: 'Harbour Lettings',
      amount: '-1050.00',
      categoryId: 'housing',
    }),
    buildTransaction({
      id: 'cafe',
      date: '2026-11-03',
      merchant: 'Caffè Nero',
      description: 'CN 0421 LONDON',
      amount: '-7.45',
      accountId: 'card',
    }),
    buildTransaction({
      id: 'shop',
      date: '2026-11-20',
      merchant: 'Sainsbury’s',
      note: 'Party (food)',
    }),
    buildTransaction({
      id: 'pay',
      date: '2026-11-25',
      merchant: 'Northwind',
      amount: '3000.00',
      categoryId: 'salary',
    }),
  ];
  const search = createPartitionSearch(query, '.');
  return filterTransactions(buildSnapshot({ transactions }), filter, search).map(({ id }) => id);
}

it('lists every row newest first when the filter is empty', () => {
  expect(listMatchingIds({})).toEqual(['pay', 'shop', 'cafe', 'rent']);
});

it.each([
  [{ accountId: 'card' }, ['cafe']],
  [{ categoryId: 'housing' }, ['rent']],
  [{ month: '2026-10' }, ['rent']],
  [{ merchant: 'Northwind' }, ['pay']],
  [{ startDate: '2026-11-03', endDate: '2026-11-20' }, ['shop', 'cafe']],
  [{ flow: 'income' }, ['pay']],
  [{ ids: 'rent,shop' }, ['shop', 'rent']],
  [{ accountId: 'card', month: '2026-10' }, []],
])('applies the filter %j', (filter, expected) => {
  expect(listMatchingIds(filter)).toEqual(expected);
});

it.each([
  ['CAFFE', 'cafe'],
  ['london nero', 'cafe'],
  ['sainsburys', 'shop'],
  ['(food', 'shop'],
  ['7.4', 'cafe'],
  ['7,45', 'cafe'],
  ['£1,050', 'rent'],
])('finds, for the query "%s", the row %s', (query, expected) => {
  expect(listMatchingIds({}, query)).toEqual([expected]);
});
