import { buildSnapshot, TODAY } from '@test/support/builders';
import {
  buildCharge,
  buildCharges,
  buildDetectedSnapshot,
} from '@test/support/subscriptionBuilders';
import { findInsights } from './findInsights';

function buildLedger(merchant = 'Netflix') {
  return [
    buildCharge('2026-11-05', { merchant: 'Overdraft fee', categoryId: 'fees', amount: '-0.30' }),
    ...buildCharges({ merchant, amounts: ['-9.99', '-9.99', '-9.99', '-10.99'] }),
    ...buildCharges({ merchant, accountId: 'card' }),
  ];
}

it('finds nothing without statements', () => {
  expect(findInsights(buildSnapshot(), TODAY)).toEqual([]);
});

it('ranks by money at stake', () => {
  const insights = findInsights(buildDetectedSnapshot(buildLedger()), TODAY);

  expect(insights.map(({ kind }) => kind)).toEqual([
    'duplicate_subscription',
    'price_increase',
    'fees_and_interest',
  ]);
});

it('gives the same result in reverse import order', () => {
  const rows = buildLedger();

  expect(findInsights(buildDetectedSnapshot([...rows].reverse()), TODAY)).toEqual(
    findInsights(buildDetectedSnapshot(rows), TODAY),
  );
});

it('keeps dismissals after a rename and a fresh import', () => {
  const insights = findInsights(buildDetectedSnapshot(buildLedger()), TODAY);
  const snapshot = buildDetectedSnapshot(buildLedger('Films'), {
    merchantAliases: [{ merchant: 'Netflix', alias: 'Films' }],
    dismissedInsightIds: insights.map(({ id }) => id),
  });

  expect(findInsights(snapshot, TODAY)).toEqual([]);
});

it('computes the insights of a snapshot once', () => {
  const snapshot = buildDetectedSnapshot(buildLedger());

  expect(findInsights(snapshot, TODAY)[0]).toBe(findInsights(snapshot, TODAY)[0]);
});
