import type { DateRange } from '@/types/primitives';
import type { Subscription, SubscriptionDecision, SubscriptionStatus } from '@/types/subscriptions';
import { getAbsoluteAmount } from '@/utils/money';
import { isBillCategory } from './categoryGroups';
import { getLastCharge } from './charges';
import { findPriceIncrease } from './findPriceIncrease';
import type { DecidedSeries } from './matchDecisions';
import { addPeriods, isExpectedDateCovered, listExpectedDates, MAX_MISSED_DATES } from './schedule';

function getStatus(decision: SubscriptionDecision | null, hasLapsed: boolean): SubscriptionStatus {
  if (decision?.isDismissed) {
    return 'dismissed';
  }
  if (hasLapsed || decision?.cancelledOn) {
    return 'cancelled';
  }
  return decision?.isUsed ? 'confirmed' : 'detected';
}

/** `coverage` is that of the series' account, oldest first. */
export function toSubscription(
  { series, decision, isDetected }: DecidedSeries,
  coverage: readonly DateRange[],
): Subscription {
  const { cadence, charges } = series;
  const first = charges[0].transaction;
  const last = getLastCharge(series).transaction;
  const isBill = isBillCategory(last.categoryId);

  const ignoredDates = listExpectedDates(last.date, cadence, decision?.activeAsOf ?? last.date);
  const missedDates = listExpectedDates(last.date, cadence, coverage.at(-1)?.end ?? last.date)
    .slice(ignoredDates.length)
    .filter((date) => isExpectedDateCovered(coverage, date));
  const hasLapsed = missedDates.length >= MAX_MISSED_DATES;

  return {
    id: first.id,
    accountId: last.accountId,
    merchant: last.merchant,
    categoryId: last.categoryId,
    currency: last.currency,
    isBill,
    cadence,
    typicalAmount: getAbsoluteAmount(last.amount),
    priceIncrease: findPriceIncrease(series),
    transactionIds: charges.map(({ transaction }) => transaction.id),
    firstDate: first.date,
    lastDate: last.date,
    nextExpected: addPeriods(last.date, cadence, ignoredDates.length + 1),
    status: getStatus(decision, hasLapsed),
    hasLapsed,
    cancelledOn: decision?.cancelledOn ?? null,
    unusedHint: !isBill && decision?.isUsed === false,
    isDetected,
    decisionId: decision?.id ?? null,
  };
}
