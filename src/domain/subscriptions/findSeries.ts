import sumBy from 'lodash/sumBy';
import { isDigitalCategory } from './categoryGroups';
import {
  countPriceChanges,
  getLastCharge,
  hasFixedPrice,
  haveSimilarAmounts,
  type Series,
} from './charges';
import {
  appendLaterCharges,
  isMonthlyBill,
  prependEarlierCharges,
  type ChargeHistory,
} from './extendSeries';
import { findRuns } from './findRuns';

/** A series may have this many large price changes, plus one per `CHARGES_PER_PRICE_CHANGE`. */
const BASE_PRICE_CHANGE_COUNT = 2;
const CHARGES_PER_PRICE_CHANGE = 10;

const MIN_RECURRING_CHARGE_RATIO = 0.5;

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

/** Finds the subscriptions and bills among one merchant's charges on one account. */
export function findSeries(history: ChargeHistory): Series[] {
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
