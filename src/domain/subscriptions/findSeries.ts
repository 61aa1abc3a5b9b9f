import sumBy from 'lodash/sumBy';
import type { DateRange } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { countDaysBetween } from '@/utils/dates';
import { isDigitalCategory } from './categoryGroups';
import {
  countPriceChanges,
  getLastCharge,
  hasFixedPrice,
  haveSimilarAmounts,
  toCharges,
  type Series,
} from './charges';
import { appendLaterCharges, isMonthlyBill, prependEarlierCharges } from './extendSeries';
import { findRuns, MIN_CHARGE_COUNT } from './findRuns';
import { DAYS_PER_WEEK } from './schedule';

/** A series may have this many large price changes, plus one per `CHARGES_PER_PRICE_CHANGE`. */
const BASE_PRICE_CHANGE_COUNT = 2;
const CHARGES_PER_PRICE_CHANGE = 10;

const MIN_RECURRING_CHARGE_RATIO = 0.5;

/** No realistic number of plans makes up half of the charges of a busier merchant. */
const MAX_WEEKLY_CHARGE_COUNT = 5;

function hasFixedBillingDay({ cadence, charges }: Series): boolean {
  const daysOfMonth = new Set(charges.map(({ transaction }) => transaction.date.slice(-2)));
  return cadence === 'monthly' && daysOfMonth.size === 1;
}

function isAutomaticPayment(series: Series): boolean {
  return hasFixedPrice(series) || hasFixedBillingDay(series);
}

/** Returns 0 for a regular habit, such as a weekly shop, whose amounts were similar by chance. */
function countRecurringCharges(series: Series): number {
  const chargeCount = series.charges.length;
  if (isMonthlyBill(series) || isAutomaticPayment(series)) {
    return chargeCount;
  }
  const changeCount = countPriceChanges(series, haveSimilarAmounts);
  const maxChangeCount = BASE_PRICE_CHANGE_COUNT + chargeCount / CHARGES_PER_PRICE_CHANGE;
  return changeCount <= maxChangeCount ? chargeCount - changeCount : 0;
}

function isDigitalPlan(series: Series): boolean {
  return (
    isDigitalCategory(getLastCharge(series).transaction.categoryId) && isAutomaticPayment(series)
  );
}

/** Rules out the busiest merchants before any amount is parsed. */
function canContainSeries(outflows: readonly Transaction[]): boolean {
  const first = outflows[0];
  const last = outflows.at(-1);
  if (!first || !last || outflows.length < MIN_CHARGE_COUNT) {
    return false;
  }
  const weekCount = countDaysBetween(first.date, last.date) / DAYS_PER_WEEK + 1;
  return (
    outflows.length <= weekCount * MAX_WEEKLY_CHARGE_COUNT ||
    outflows.some(({ categoryId }) => isDigitalCategory(categoryId))
  );
}

/** Finds the series among one merchant's `outflows` on one account, which are oldest first. */
export function findSeries(
  outflows: readonly Transaction[],
  coverage: readonly DateRange[],
): Series[] {
  if (!canContainSeries(outflows)) {
    return [];
  }
  const history = { charges: toCharges(outflows), coverage };
  const candidates: Series[] = [];
  for (const run of findRuns(history.charges)) {
    const isMergedIntoEarlierRun = run.charges[0].series !== run;
    if (!isMergedIntoEarlierRun) {
      appendLaterCharges(run, history);
      candidates.push(run);
    }
  }
  candidates.forEach((series) => prependEarlierCharges(series, history));

  const recurringSeries = candidates.filter((series) => countRecurringCharges(series) > 0);
  const recurringRatio = sumBy(recurringSeries, countRecurringCharges) / history.charges.length;
  return recurringRatio >= MIN_RECURRING_CHARGE_RATIO
    ? recurringSeries
    : recurringSeries.filter(isDigitalPlan);
}
