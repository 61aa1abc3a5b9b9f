import { answerQuestion } from '@test/support/chatBuilders';
import {
  buildCharges,
  buildDecision,
  buildDetectedSnapshot,
} from '@test/support/subscriptionBuilders';

function buildNetflixSnapshot(isUsed) {
  const charges = buildCharges({ amount: '-10.00' });
  return buildDetectedSnapshot(charges, {
    subscriptionDecisions: [buildDecision(charges, { isUsed })],
  });
}

it.each([
  [false, '1 unused subscription costing £120.00 a year'],
  [null, '1 subscription to check costing £120.00 a year'],
  [true, 'None is marked as unused of your 1 subscription'],
])('reports a subscription whose isUsed answer is %s', (isUsed, expectedHeadline) => {
  expect(
    answerQuestion(buildNetflixSnapshot(isUsed), 'Any subs I forgot about?').headlineText,
  ).toBe(expectedHeadline);
});

it('counts an unused subscription as a leak', () => {
  expect(
    answerQuestion(buildNetflixSnapshot(false), 'Where am I wasting money?').headlineText,
  ).toBe('£120.00 a year in possible leaks');
});
