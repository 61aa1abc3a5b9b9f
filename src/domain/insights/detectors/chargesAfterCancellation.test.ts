import {
  buildCharge,
  buildCharges,
  buildDecision,
  findInsightsOfKind,
} from '@test/support/subscriptionBuilders';

function findLateCharges(...laterRows) {
  const charges = buildCharges({ count: 3, categoryId: 'health' });
  const subscriptionDecisions = [buildDecision(charges, { cancelledOn: '2026-10-20' })];
  return findInsightsOfKind('charge_after_cancellation', [...charges, ...laterRows], {
    subscriptionDecisions,
  });
}

it('reports a charge after the cancellation date', () => {
  expect(findLateCharges(buildCharge('2026-11-03'))).toMatchObject([
    { message: 'It took £9.99 on 3 Nov. You marked it cancelled on 20 Oct.' },
  ]);
});

it('reports an off-schedule charge at the same price', () => {
  expect(findLateCharges(buildCharge('2026-11-18'))).toHaveLength(1);
});

it('has a new ID after a further charge', () => {
  const [first] = findLateCharges(buildCharge('2026-11-03'));
  const [second] = findLateCharges(buildCharge('2026-11-03'), buildCharge('2026-11-30'));

  expect(second.id).not.toBe(first.id);
});

it('ignores earlier charges', () => {
  expect(findLateCharges()).toEqual([]);
});

it('ignores a one-off purchase', () => {
  expect(findLateCharges(buildCharge('2026-11-18', { amount: '-3.49' }))).toEqual([]);
});

it('ignores a charge that was refunded', () => {
  expect(
    findLateCharges(buildCharge('2026-11-03'), buildCharge('2026-11-09', { amount: '9.99' })),
  ).toEqual([]);
});
