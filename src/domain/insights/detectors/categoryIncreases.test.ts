import { buildStatement } from '@test/support/builders';
import { buildCharge, buildCharges, findInsightsOfKind } from '@test/support/subscriptionBuilders';

const RENT = { merchant: 'Rent', categoryId: 'housing', amount: '-1000.00' };

function buildMeals(novemberAmount) {
  const amounts = ['-60.00', '-140.00', '-100.00', novemberAmount];
  return buildCharges({ merchant: 'Wagamama', categoryId: 'eating-out', amounts });
}

function findIncreases(rows, options) {
  return findInsightsOfKind('category_increase', rows, options);
}

it('reports a category 30% above its three-month average', () => {
  expect(findIncreases(buildMeals('-130.00'))).toMatchObject([
    {
      title: 'Eating out went up by £30.00',
      message: 'You spent £130.00 in November, 30% above your usual £100.00.',
      link: { filter: { categoryId: 'eating-out', month: '2026-11' } },
    },
  ]);
});

it('reports an incomplete month that is already above the average', () => {
  expect(findIncreases(buildMeals('-130.00'), { periodEnd: '2026-11-10' })).toHaveLength(1);
});

it('ignores an increase below 30%', () => {
  expect(findIncreases(buildMeals('-129.99'))).toEqual([]);
});

it("ignores an increase below 2% of the month's spend", () => {
  const rent = buildCharges({ ...RENT, amount: '-1400.00' });

  expect(findIncreases([...buildMeals('-130.00'), ...rent])).toEqual([]);
});

it('needs three complete earlier months', () => {
  const statements = [buildStatement({ periodStart: '2026-08-03' })];

  expect(findIncreases(buildMeals('-300.00'), { statements })).toEqual([]);
});

it("ignores next month's rent that was paid a day early", () => {
  const rows = [...buildCharges({ ...RENT, start: '2026-08-01' }), buildCharge('2026-11-30', RENT)];

  expect(findIncreases(rows)).toEqual([]);
});

it('ignores a baseline that is low because rent was paid a day early', () => {
  const rows = [
    buildCharge('2026-07-31', RENT),
    ...buildCharges({ ...RENT, start: '2026-09-01', count: 3 }),
    ...buildMeals('-100.00'),
  ];

  expect(findIncreases(rows)).toEqual([]);
});
