import { buildCharges, findInsightsOfKind } from '@test/support/subscriptionBuilders';

function listRenewalTitles(today) {
  const charges = buildCharges({ start: '2023-12-21', count: 3, intervalDays: 365 });
  return findInsightsOfKind('upcoming_renewal', charges, { today }).map(({ title }) => title);
}

it.each([
  ['2026-11-18', []],
  ['2026-11-19', ['Netflix renews in 31 days']],
  ['2026-12-19', ['Netflix renews tomorrow']],
  ['2026-12-20', ['Netflix renews today']],
  ['2026-12-21', []],
])('on %s reports %j for a renewal on 20 December', (today, expectedTitles) => {
  expect(listRenewalTitles(today)).toEqual(expectedTitles);
});

it('ignores a monthly subscription', () => {
  expect(findInsightsOfKind('upcoming_renewal', buildCharges())).toEqual([]);
});
