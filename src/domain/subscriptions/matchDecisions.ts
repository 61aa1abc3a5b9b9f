import findLast from 'lodash/findLast';
import type { DateRange } from '@/types/primitives';
import type { SubscriptionDecision } from '@/types/subscriptions';
import type { Transaction } from '@/types/transactions';
import {
  areWithinPercent,
  claimCharges,
  isMonthlyBill,
  SIMILAR_AMOUNT_PERCENT,
  toCharges,
  toMagnitude,
  type Series,
} from './charges';
import { appendLaterCharges, prependEarlierCharges } from './extendSeries';

export interface DecidedSeries {
  series: Series;
  decision: SubscriptionDecision | null;
  isDetected: boolean;
}

/** One merchant's outflows on one account. */
interface MerchantOutflows {
  outflows: readonly Transaction[];
  /** The `outflows` that automatic detection considers. */
  eligibleOutflows: readonly Transaction[];
  coverage: readonly DateRange[];
}

function containsAny({ charges }: Series, transactionIds: ReadonlySet<string>): boolean {
  return charges.some(({ transaction }) => transactionIds.has(transaction.id));
}

/** Finds the series of a decision whose transactions were all deleted. An equal price wins. */
function findByPrice(
  entries: readonly DecidedSeries[],
  { cadence, amount }: SubscriptionDecision,
): DecidedSeries | undefined {
  const magnitude = toMagnitude(amount);
  const candidates = entries.filter(
    ({ series, decision }) => !decision && series.cadence === cadence,
  );
  return (
    candidates.find(({ series }) =>
      series.charges.some((charge) => charge.magnitude === magnitude),
    ) ??
    candidates.find(
      ({ series }) =>
        (isMonthlyBill(series) && entries.length === 1) ||
        series.charges.some((charge) =>
          areWithinPercent(charge.magnitude, magnitude, SIMILAR_AMOUNT_PERCENT),
        ),
    )
  );
}

/** Builds the series of a decision that detection alone does not support. */
function buildUndetectedSeries(
  decision: SubscriptionDecision,
  entries: readonly DecidedSeries[],
  { outflows, eligibleOutflows, coverage }: MerchantOutflows,
): Series | undefined {
  const claimedRows = new Set(
    entries.flatMap(({ series }) => series.charges.map(({ transaction }) => transaction)),
  );
  const rows = decision.isMarkedRecurring ? outflows : eligibleOutflows;
  const charges = toCharges(rows.filter((row) => !claimedRows.has(row)));
  const magnitude = toMagnitude(decision.amount);
  const anchor =
    findLast(charges, ({ transaction }) => decision.transactionIds.includes(transaction.id)) ??
    findLast(charges, (charge) => charge.magnitude === magnitude);
  if (!anchor) {
    return undefined;
  }
  const series: Series = { cadence: decision.cadence, charges: [anchor] };
  claimCharges(series, [anchor]);
  appendLaterCharges(series, { charges, coverage });
  prependEarlierCharges(series, { charges, coverage });
  return series;
}

/**
 * Pairs `detectedSeries` with their merchant's `decisions`, and adds the series that only a decision
 * supports. Of two decisions about one series, the later one in `decisions` wins.
 */
export function matchDecisions(
  detectedSeries: readonly Series[],
  decisions: readonly SubscriptionDecision[],
  merchantOutflows: MerchantOutflows,
): DecidedSeries[] {
  const entries = detectedSeries.map((series): DecidedSeries => ({
    series,
    decision: null,
    isDetected: true,
  }));
  for (const decision of decisions) {
    const transactionIds = new Set(decision.transactionIds);
    const hasTransactions = merchantOutflows.outflows.some(({ id }) => transactionIds.has(id));
    const entry = hasTransactions
      ? findLast(entries, ({ series }) => containsAny(series, transactionIds))
      : findByPrice(entries, decision);
    if (entry) {
      entry.decision = decision;
      continue;
    }
    const series = buildUndetectedSeries(decision, entries, merchantOutflows);
    if (series) {
      entries.push({ series, decision, isDetected: false });
    }
  }
  return entries;
}
