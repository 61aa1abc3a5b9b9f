import fc from 'fast-check';
import { skipCheckpoint } from '@/utils/chunks';
import { addDaysToDate } from '@/utils/dates';
import { buildCharges, buildDetectedSnapshot } from '@test/support/subscriptionBuilders';
import { detectSubscriptions } from './detectSubscriptions';

describe('any ledger', () => {
  const planArbitrary = fc.record({
    start: fc.nat(120).map((dayCount) => addDaysToDate('2026-01-01', dayCount)),
    count: fc.integer({ min: 1, max: 8 }),
    intervalDays: fc.constantFrom(null, null, 7, 14, 28),
    amount: fc.constantFrom('-2.99', '-9.99', '-10.49', '-12.99'),
    categoryId: fc.constantFrom('software', 'bills', 'transport'),
  });
  const ledgerArbitrary = fc
    .array(planArbitrary, { maxLength: 6 })
    .map((plans) => plans.flatMap(buildCharges));

  function assertForAnyLedger(assertProperty) {
    return fc.assert(fc.asyncProperty(ledgerArbitrary, assertProperty), { seed: 5, numRuns: 400 });
  }

  it('gives the same result in reverse import order', () =>
    assertForAnyLedger(async (charges) => {
      const { subscriptions } = buildDetectedSnapshot([...charges].reverse());

      expect(subscriptions).toEqual(buildDetectedSnapshot(charges).subscriptions);
    }));

  it('puts a charge in one series at most', () =>
    assertForAnyLedger(async (charges) => {
      const { subscriptions } = buildDetectedSnapshot(charges);
      const ids = subscriptions.flatMap(({ transactionIds }) => transactionIds);

      expect(new Set(ids).size).toBe(ids.length);
    }));

  it('keeps its table when full detection follows merchant detection', () =>
    assertForAnyLedger(async (charges) => {
      const snapshot = buildDetectedSnapshot(charges);

      expect(await detectSubscriptions(snapshot, skipCheckpoint)).toBe(snapshot.subscriptions);
    }));
});
