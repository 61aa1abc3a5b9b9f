import { buildCharge, buildCharges, findInsightsOfKind } from '@test/support/subscriptionBuilders';

function findIncreases(...laterCharges) {
  const charges = buildCharges({ amounts: ['-10.99', '-10.99', '-10.99', '-12.99'] });
  return findInsightsOfKind('price_increase', [...charges, ...laterCharges]);
}

it('reports the increase and its yearly cost', () => {
  expect(findIncreases()).toMatchObject([
    {
      title: 'Netflix went up £2.00',
      message: 'Now £12.99 a month, since 3 Nov. That is £24.00 more a year.',
    },
  ]);
});

it('keeps its ID after another charge at the new price', () => {
  const [insight] = findIncreases(buildCharge('2026-12-03', { amount: '-12.99' }));

  expect(insight.id).toBe(findIncreases()[0].id);
});

it('has a new ID after a second increase', () => {
  const [insight] = findIncreases(
    ...buildCharges({ start: '2026-12-03', amounts: ['-12.99', '-14.99'] }),
  );

  expect(insight.id).not.toBe(findIncreases()[0].id);
});

it('ignores an increase from more than a year ago', () => {
  const charges = [
    ...buildCharges({ start: '2025-06-03' }),
    ...buildCharges({ start: '2025-10-03', count: 14, amount: '-12.99' }),
  ];

  expect(findInsightsOfKind('price_increase', charges)).toEqual([]);
});
