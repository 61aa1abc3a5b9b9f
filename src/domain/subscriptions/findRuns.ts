import type { SubscriptionCadence } from '@/types/subscriptions';
import { isBillCategory } from './categoryGroups';
import {
  areWithinPercent,
  claimCharges,
  getLastCharge,
  hasFixedPrice,
  haveEqualAmounts,
  haveSimilarAmounts,
  listScheduledCharges,
  SIMILAR_AMOUNT_PERCENT,
  type Charge,
  type Series,
} from './charges';
import { addPeriods } from './schedule';

export const MIN_CHARGE_COUNT = 3;

const INTERVALS = [
  { cadence: 'weekly', minDays: 6, maxDays: 8 },
  { cadence: 'monthly', minDays: 27, maxDays: 33 },
  { cadence: 'yearly', minDays: 360, maxDays: 370 },
] as const;

/** The numbers of monthly plans that can alternate within one cluster, such as two SIM cards. */
const INTERLEAVED_PLAN_COUNTS = [2, 3];

/** Every second charge of a fortnightly payment spans 56 days, and two calendar months span more. */
const MIN_INTERLEAVED_SPAN_DAYS = 58;

/** Three regular charges that are spread among more earlier charges than this are a coincidence. */
const LOOKBACK_CHARGE_COUNT = 8;

function getCadence(earlier?: Charge, later?: Charge): SubscriptionCadence | undefined {
  if (!earlier || !later) {
    return undefined;
  }
  const dayCount = later.epochDay - earlier.epochDay;
  return INTERVALS.find(({ minDays, maxDays }) => dayCount >= minDays && dayCount <= maxDays)
    ?.cadence;
}

/** Tests the last charge of `cluster`, and the two that precede it in steps of `stride`. */
function findRegularCharges(cluster: readonly Charge[], stride = 1): Series | undefined {
  const lastIndex = cluster.length - 1;
  if (lastIndex < 2 * stride) {
    return undefined;
  }
  const first = cluster[lastIndex - 2 * stride];
  const second = cluster[lastIndex - stride];
  const third = cluster[lastIndex];
  const cadence = getCadence(second, third);
  return first && second && third && cadence && cadence === getCadence(first, second)
    ? { cadence, charges: [first, second, third] }
    : undefined;
}

/** Finds one of several monthly plans that alternate at the end of `cluster`. */
function findInterleavedPlan(cluster: readonly Charge[]): Series | undefined {
  for (const planCount of INTERLEAVED_PLAN_COUNTS) {
    const run = findRegularCharges(cluster, planCount);
    if (!run) {
      continue;
    }
    const spanDays = getLastCharge(run).epochDay - run.charges[0].epochDay;
    const recentCharges = cluster.slice(-2 * planCount - 1);
    const isEveryPlanMonthly = recentCharges
      .slice(planCount)
      .every((charge, index) => getCadence(recentCharges[index], charge) === 'monthly');
    if (isEveryPlanMonthly && spanDays >= MIN_INTERLEAVED_SPAN_DAYS) {
      return run;
    }
  }
  return undefined;
}

/** A cluster holds the charges so far that could be one plan, such as those of one amount. */
function findClusterRun(cluster: readonly Charge[]): Series | undefined {
  if (cluster.length < MIN_CHARGE_COUNT) {
    return undefined;
  }
  const unclaimedCharges = cluster
    .slice(-LOOKBACK_CHARGE_COUNT - 1)
    .filter(({ series }) => !series);
  return findRegularCharges(unclaimedCharges) ?? findInterleavedPlan(unclaimedCharges);
}

function findSimilarAmountRun(
  charges: readonly Charge[],
  charge: Charge,
  index: number,
): Series | undefined {
  // This runs for every outflow. A plain loop avoids the cost of callbacks on Hermes.
  const cluster: Charge[] = [];
  const startIndex = Math.max(0, index - LOOKBACK_CHARGE_COUNT);
  for (let otherIndex = startIndex; otherIndex < index; otherIndex += 1) {
    const other = charges[otherIndex];
    if (
      other &&
      !other.series &&
      areWithinPercent(charge.magnitude, other.magnitude, SIMILAR_AMOUNT_PERCENT)
    ) {
      cluster.push(other);
    }
  }
  if (cluster.length < MIN_CHARGE_COUNT - 1) {
    return undefined;
  }
  const run = findRegularCharges([...cluster, charge]);
  return run?.charges.every((other) => haveSimilarAmounts(run.charges[0], other)) ? run : undefined;
}

function findBillRun(billCharges: readonly Charge[]): Series | undefined {
  const run = findClusterRun(billCharges);
  return run?.cadence === 'monthly' ? run : undefined;
}

/** Appends each following charge that is on schedule and at the price of `run`. */
function extendRun(run: Series, charges: readonly Charge[]): void {
  const isSamePrice = hasFixedPrice(run) ? haveEqualAmounts : haveSimilarAmounts;
  const findNextCharge = (last: Charge): Charge | undefined =>
    listScheduledCharges(
      charges,
      addPeriods(last.transaction.date, run.cadence, 1),
      last.magnitude,
    ).find((charge) => !charge.series && isSamePrice(last, charge));

  for (let next = findNextCharge(getLastCharge(run)); next; next = findNextCharge(next)) {
    run.charges.push(next);
  }
}

/**
 * Finds and claims the runs among one merchant's `charges`. A run is three or more charges at a
 * regular interval, with no missed date and no new price.
 */
export function findRuns(charges: readonly Charge[]): Series[] {
  const runs: Series[] = [];
  const chargesByMagnitude = new Map<number, Charge[]>();
  const billCharges: Charge[] = [];
  charges.forEach((charge, index) => {
    if (charge.series) {
      return;
    }
    const equalCharges = chargesByMagnitude.get(charge.magnitude) ?? [];
    equalCharges.push(charge);
    chargesByMagnitude.set(charge.magnitude, equalCharges);

    let run = findClusterRun(equalCharges) ?? findSimilarAmountRun(charges, charge, index);
    if (!run && isBillCategory(charge.transaction.categoryId)) {
      billCharges.push(charge);
      run = findBillRun(billCharges);
    }
    if (run) {
      extendRun(run, charges);
      claimCharges(run, run.charges);
      runs.push(run);
    }
  });
  return runs;
}
