import {
  buildCharges,
  buildTypicalPurchases,
  findInsightsOfKind,
} from '@test/support/subscriptionBuilders';

function findHabits(...plans) {
  const coffee = {
    start: '2026-11-02',
    intervalDays: 2,
    count: 8,
    merchant: 'Pret',
    amount: '-4.10',
    categoryId: 'eating-out',
  };
  const purchases = plans.flatMap((plan) => buildCharges({ ...coffee, ...plan }));
  return findInsightsOfKind('frequent_small_spend', [...buildTypicalPurchases(), ...purchases]);
}

it('reports eight small purchases in a month', () => {
  expect(findHabits({})).toMatchObject([
    { title: 'Pret adds up to £32.80 a month', message: '8 small purchases in November.' },
  ]);
});

it('adds up purchases over all accounts', () => {
  const [{ accountShares }] = findHabits({ count: 3 }, { count: 5, accountId: 'card' });

  expect(accountShares.map(({ accountName, amount }) => [accountName, amount.toFixed(2)])).toEqual([
    ['Amex Card', '20.50'],
    ['Monzo Current', '12.30'],
  ]);
});

it('reports a habit once, for its latest month', () => {
  expect(findHabits({ start: '2026-10-02', count: 9 }, {})).toMatchObject([{ link: { count: 8 } }]);
});

it.each([
  ['seven purchases', { count: 7 }],
  ['purchases above the median', { amount: '-10.01' }],
  ['a habit that stopped months ago', { start: '2026-03-02' }],
])('ignores %s', (_name, plan) => {
  expect(findHabits(plan)).toEqual([]);
});
