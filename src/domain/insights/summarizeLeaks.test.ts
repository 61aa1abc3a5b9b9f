import { TODAY } from '@test/support/builders';
import {
  buildCharges,
  buildDecision,
  buildDetectedSnapshot,
} from '@test/support/subscriptionBuilders';
import { summarizeLeaks } from './summarizeLeaks';

function summarizeWithUnused(unusedCharges, otherCharges) {
  const subscriptionDecisions = [buildDecision(unusedCharges, { isUsed: false })];
  return summarizeLeaks(
    buildDetectedSnapshot([...unusedCharges, ...otherCharges], { subscriptionDecisions }),
    TODAY,
  );
}

it('adds up a double subscription and an unused one', () => {
  const { yearlyTotal } = summarizeWithUnused(
    buildCharges({ merchant: 'Audible', amount: '-5.00' }),
    [...buildCharges(), ...buildCharges({ accountId: 'card' })],
  );

  expect(yearlyTotal.toFixed(2)).toBe('179.88');
});

it('counts the unused half of a double subscription once', () => {
  const { yearlyTotal } = summarizeWithUnused(buildCharges(), buildCharges({ accountId: 'card' }));

  expect(yearlyTotal.toFixed(2)).toBe('119.88');
});
