import {
  buildCharge,
  buildCharges,
  buildTypicalPurchases,
  findInsightsOfKind,
} from '@test/support/subscriptionBuilders';

function buildPurchase(date, overrides = {}) {
  return buildCharge(date, {
    merchant: 'Argos',
    amount: '-64.99',
    categoryId: 'shopping',
    ...overrides,
  });
}

function buildPair(overrides) {
  return [buildPurchase('2026-11-10', overrides), buildPurchase('2026-11-12', overrides)];
}

function findDuplicates(rows) {
  return findInsightsOfKind('duplicate_charge', [...buildTypicalPurchases(), ...rows]);
}

it('reports the same merchant and amount twice within two days', () => {
  expect(findDuplicates(buildPair())).toMatchObject([
    { title: 'Argos charged £64.99 twice', link: { count: 2 } },
  ]);
});

it('reports a pair on two accounts', () => {
  const rows = [buildPurchase('2026-11-10'), buildPurchase('2026-11-10', { accountId: 'card' })];

  expect(findDuplicates(rows)[0].message).toContain('On 10 Nov, from Amex Card and Monzo Current.');
});

it('reports a subscription that was billed twice in one month', () => {
  const rows = [
    ...buildCharges({ amount: '-29.99' }),
    buildCharge('2026-11-04', { amount: '-29.99' }),
  ];

  expect(findDuplicates(rows)).toHaveLength(1);
});

it.each([
  ['charges three days apart', () => [buildPurchase('2026-11-10'), buildPurchase('2026-11-13')]],
  ['an amount at the median purchase', () => buildPair({ amount: '-10.00' })],
  [
    'a price that is also paid on other occasions',
    () => [...buildPair(), buildPurchase('2026-09-22')],
  ],
  [
    'a pair of which one was refunded',
    () => [...buildPair(), buildPurchase('2026-11-15', { amount: '64.99' })],
  ],
  ['cash withdrawals', () => buildPair({ categoryId: 'cash' })],
  ['transfers', () => buildPair({ categoryId: 'transfers' })],
  ['manually entered rows', () => buildPair({ statementIds: [] })],
  ['a pair from more than a year ago', () => buildPair({ date: '2025-10-10' })],
])('ignores %s', (_name, buildRows) => {
  expect(findDuplicates(buildRows())).toEqual([]);
});
