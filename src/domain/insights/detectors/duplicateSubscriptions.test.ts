import {
  buildCharges,
  buildDecision,
  findInsightsOfKind,
} from '@test/support/subscriptionBuilders';

function findDuplicates(currentPlan, cardPlan) {
  const charges = [
    ...buildCharges(currentPlan),
    ...buildCharges({ accountId: 'card', ...cardPlan }),
  ];
  return findInsightsOfKind('duplicate_subscription', charges);
}

it('reports one service on two accounts, with the yearly saving', () => {
  expect(findDuplicates({}, { start: '2026-08-16' })).toMatchObject([
    {
      title: 'You pay for Netflix twice',
      message:
        '£9.99 a month on both Monzo Current and Amex Card. Dropping one saves £119.88 a year.',
    },
  ]);
});

it('counts the cheaper plan as the saving', () => {
  const [insight] = findDuplicates({ amount: '-17.99' }, { amount: '-5.00' });

  expect(insight.amountAtStake.toFixed(2)).toBe('60.00');
});

it('ignores a subscription that moved to another account', () => {
  expect(findDuplicates({ start: '2026-07-03' }, { start: '2026-10-20', count: 3 })).toEqual([]);
});

it('ignores a plan that missed its latest date', () => {
  expect(findDuplicates({}, { count: 3 })).toEqual([]);
});

it('ignores two plans on one account', () => {
  expect(findDuplicates({}, { accountId: 'current', amount: '-2.99' })).toEqual([]);
});

it('ignores bills', () => {
  expect(findDuplicates({ categoryId: 'insurance' }, { categoryId: 'insurance' })).toEqual([]);
});

it.each([
  ['-2.99', 0],
  ['-9.99', 1],
])('compares the price %s for an app store, and finds %i', (amount, expectedCount) => {
  expect(findDuplicates({ merchant: 'Apple' }, { merchant: 'Apple', amount })).toHaveLength(
    expectedCount,
  );
});

it('ignores a plan that the user cancelled', () => {
  const cardCharges = buildCharges({ accountId: 'card' });
  const subscriptionDecisions = [buildDecision(cardCharges, { cancelledOn: '2026-11-20' })];

  const insights = findInsightsOfKind(
    'duplicate_subscription',
    [...buildCharges(), ...cardCharges],
    { subscriptionDecisions },
  );

  expect(insights).toEqual([]);
});
