import { TODAY } from '@test/support/builders';
import {
  buildCharges,
  buildDecision,
  buildDetectedSnapshot,
} from '@test/support/subscriptionBuilders';
import { findTopInsight, listSubscriptionAlerts } from './homeHighlights';

function buildIncrease(merchant, newAmount) {
  return buildCharges({ merchant, amounts: ['-20.00', '-20.00', '-20.00', newAmount] });
}

function listAlertTitles(charges, tables) {
  return listSubscriptionAlerts(buildDetectedSnapshot(charges, tables), TODAY).map(
    ({ title }) => title,
  );
}

it('lists findings, then unused subscriptions, then questions', () => {
  const unusedCharges = buildCharges({ merchant: 'Mubi' });
  const charges = [
    ...buildCharges({ merchant: 'Audible' }),
    ...unusedCharges,
    ...buildIncrease('Netflix', '-22.00'),
  ];

  const titles = listAlertTitles(charges, {
    subscriptionDecisions: [buildDecision(unusedCharges, { isUsed: false })],
  });

  expect(titles).toEqual(['Netflix went up £2.00', 'Mubi is unused', 'Still using Audible?']);
});

it('asks no usage question about a bill', () => {
  expect(listAlertTitles(buildCharges({ categoryId: 'bills' }))).toEqual([]);
});

it('makes the first finding after the three alerts the top insight', () => {
  const snapshot = buildDetectedSnapshot([
    ...buildIncrease('Audible', '-24.00'),
    ...buildIncrease('Mubi', '-21.00'),
    ...buildIncrease('Netflix', '-23.00'),
    ...buildIncrease('Spotify', '-22.00'),
  ]);

  expect(findTopInsight(snapshot, TODAY).merchant).toBe('Mubi');
});
