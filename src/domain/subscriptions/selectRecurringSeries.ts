import sumBy from 'lodash/sumBy';
import { DAYS_PER_WEEK } from '@/utils/dates';
import { isDigitalCategory } from './categoryGroups';
import {
  countPriceChanges,
  getLastCharge,
  hasFixedPrice,
  haveSimilarAmounts,
  isMonthlyBill,
  type Charge,
  type Series,
} from './charges';

/** Below this share of a merchant's charges, its series are fares or coffees that happen to repeat. */
const MIN_RECURRING_CHARGE_RATIO = 0.5;

/** A series may have this many large price changes, plus one per `CHARGES_PER_PRICE_CHANGE`. */
const BASE_PRICE_CHANGE_COUNT = 2;
const CHARGES_PER_PRICE_CHANGE = 10;

/** A series may have one unscheduled charge at its price for this many scheduled ones. */
const CHARGES_PER_UNSCHEDULED_CHARGE = 3;

/** A weekly series may change its weekday by more than a day once in this many charges. */
const CHARGES_PER_WEEKDAY_CHANGE = 4;

/** The same day of every month is strong evidence of an automatic payment. */
function hasFixedBillingDay({ charges }: Series): boolean {
  return new Set(charges.map(({ transaction }) => transaction.date.slice(-2))).size === 1;
}

/** Every date is within the schedule tolerance of some weekly date, so the weekday must hold too. */
function hasDriftingWeekday({ cadence, charges }: Series): boolean {
  const weekdayChanges = charges.filter(({ epochDay }, index) => {
    const offsetDays = (epochDay - (charges[index - 1]?.epochDay ?? epochDay)) % DAYS_PER_WEEK;
    return offsetDays > 1 && offsetDays < DAYS_PER_WEEK - 1;
  });
  return (
    cadence === 'weekly' && weekdayChanges.length * CHARGES_PER_WEEKDAY_CHANGE > charges.length
  );
}

function hasIrregularPrice(series: Series): boolean {
  const maxChangeCount = BASE_PRICE_CHANGE_COUNT + series.charges.length / CHARGES_PER_PRICE_CHANGE;
  return (
    !isMonthlyBill(series) &&
    !hasFixedPrice(series) &&
    countPriceChanges(series, haveSimilarAmounts) > maxChangeCount
  );
}

function isOftenUnscheduled({ charges }: Series, oneOffCharges: readonly Charge[]): boolean {
  const magnitudes = new Set(charges.map(({ magnitude }) => magnitude));
  const unscheduledCharges = oneOffCharges.filter(({ magnitude }) => magnitudes.has(magnitude));
  return unscheduledCharges.length * CHARGES_PER_UNSCHEDULED_CHARGE > charges.length;
}

/** Does not count the charges that a series without a fixed price took at very different amounts. */
function countRecurringCharges(series: Series): number {
  const chargeCount = series.charges.length;
  return isMonthlyBill(series) || hasFixedPrice(series) || hasFixedBillingDay(series)
    ? chargeCount
    : chargeCount - countPriceChanges(series, haveSimilarAmounts);
}

function isDigitalPlan(series: Series): boolean {
  return (
    isDigitalCategory(getLastCharge(series).transaction.categoryId) &&
    (hasFixedPrice(series) || hasFixedBillingDay(series))
  );
}

/** Leaves out the `candidates` that are chance repetitions among a merchant's `charges`. */
export function selectRecurringSeries(
  candidates: readonly Series[],
  charges: readonly Charge[],
): Series[] {
  const regularSeries = candidates.filter(
    (series) =>
      hasFixedBillingDay(series) || !(hasDriftingWeekday(series) || hasIrregularPrice(series)),
  );
  if (regularSeries.length === 0) {
    return [];
  }
  const oneOffCharges = charges.filter(({ series }) => !series || !regularSeries.includes(series));
  const recurringSeries = regularSeries.filter(
    (series) => hasFixedBillingDay(series) || !isOftenUnscheduled(series, oneOffCharges),
  );
  return sumBy(recurringSeries, countRecurringCharges) >=
    charges.length * MIN_RECURRING_CHARGE_RATIO
    ? recurringSeries
    : recurringSeries.filter(isDigitalPlan);
}
