import type { DateRange } from '@/types/primitives';
import { toEpochDay } from '@/utils/dates';
import { isDigitalCategory } from './categoryGroups';
import {
  areWithinPercent,
  claimCharges,
  getLastCharge,
  hasFixedPrice,
  haveEqualAmounts,
  haveSimilarAmounts,
  isMonthlyBill,
  listChargesBetween,
  listScheduledCharges,
  type Charge,
  type Series,
} from './charges';
import {
  addPeriods,
  isExpectedDateCovered,
  MAX_MISSED_DATES,
  SCHEDULE_TOLERANCE_DAYS,
} from './schedule';

/** One merchant's charges on one account, and the dates that the account's statements cover. */
interface ChargeHistory {
  charges: readonly Charge[];
  coverage: readonly DateRange[];
}

/** Beyond this, a charge at a merchant that also has one-off purchases is not a new price. */
const MAX_PRICE_CHANGE_PERCENT = 50;

function hasOneOffCharges(series: Series, candidate: Charge, charges: readonly Charge[]): boolean {
  return listChargesBetween(
    charges,
    Math.min(series.charges[0].epochDay, candidate.epochDay),
    Math.max(getLastCharge(series).epochDay, candidate.epochDay),
  ).some((charge) => !charge.series && charge !== candidate);
}

function isStartOfLaterRun(series: Series, charge: Charge): boolean {
  return (
    charge.series?.cadence === series.cadence &&
    charge.series.charges[0] === charge &&
    charge.epochDay > getLastCharge(series).epochDay
  );
}

/** Finds the on-schedule charge that follows `series` (`direction` 1) or precedes it (-1). */
function findAdjacentCharge(
  series: Series,
  direction: 1 | -1,
  { charges, coverage }: ChargeHistory,
): Charge | undefined {
  const edge = direction === 1 ? getLastCharge(series) : series.charges[0];
  const outermostCharge = charges.at(direction === 1 ? -1 : 0) ?? edge;
  const hasPlausiblePrice = (candidate: Charge): boolean =>
    haveSimilarAmounts(edge, candidate) ||
    isMonthlyBill(series) ||
    (areWithinPercent(edge.magnitude, candidate.magnitude, MAX_PRICE_CHANGE_PERCENT) &&
      hasFixedPrice(series)) ||
    !hasOneOffCharges(series, candidate, charges);

  let missedDateCount = 0;
  for (let periodCount = 1; missedDateCount < MAX_MISSED_DATES; periodCount += 1) {
    const expectedDate = addPeriods(edge.transaction.date, series.cadence, periodCount * direction);
    const overshootDays = (toEpochDay(expectedDate) - outermostCharge.epochDay) * direction;
    if (overshootDays > SCHEDULE_TOLERANCE_DAYS) {
      break;
    }
    const match = listScheduledCharges(charges, expectedDate, edge.magnitude).find((candidate) =>
      candidate.series ? isStartOfLaterRun(series, candidate) : hasPlausiblePrice(candidate),
    );
    if (match) {
      return match;
    }
    if (isExpectedDateCovered(coverage, expectedDate)) {
      missedDateCount += 1;
    }
  }
  return undefined;
}

/** Finds the charge with which `series` resumes after a pause or a change of billing date. */
function findResumingCharge(series: Series, charges: readonly Charge[]): Charge | undefined {
  const last = getLastCharge(series);
  const dueDay = toEpochDay(addPeriods(last.transaction.date, series.cadence, 1));
  const canResumeWithOneCharge =
    series.cadence === 'monthly' && isDigitalCategory(last.transaction.categoryId);
  return listChargesBetween(charges, last.epochDay + 1, Infinity).find((charge) =>
    charge.series
      ? isStartOfLaterRun(series, charge) && haveSimilarAmounts(last, charge)
      : canResumeWithOneCharge && charge.epochDay > dueDay && haveEqualAmounts(last, charge),
  );
}

/** Appends later charges and runs to `series`, across new prices and missed dates. */
export function appendLaterCharges(series: Series, history: ChargeHistory): void {
  const findNextCharge = (): Charge | undefined =>
    findAdjacentCharge(series, 1, history) ?? findResumingCharge(series, history.charges);

  for (let next = findNextCharge(); next; next = findNextCharge()) {
    const addedCharges = next.series?.charges ?? [next];
    series.charges.push(...addedCharges);
    claimCharges(series, addedCharges);
  }
}

/** Prepends earlier charges that were too few to form a run, such as two at an old price. */
export function prependEarlierCharges(series: Series, history: ChargeHistory): void {
  const findPreviousCharge = (): Charge | undefined => findAdjacentCharge(series, -1, history);

  for (let previous = findPreviousCharge(); previous; previous = findPreviousCharge()) {
    series.charges.unshift(previous);
    claimCharges(series, [previous]);
  }
}
