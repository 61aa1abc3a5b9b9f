import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { convertToHome, getHomeRate } from '@/domain/currency/convertToHome';
import type { CurrencyCode } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Subscription, SubscriptionCadence } from '@/types/subscriptions';
import { MONTHS_PER_YEAR } from '@/utils/dates';
import { Decimal, sumAmounts, ZERO, type Amount } from '@/utils/money';
import { isActive, needsUsageAnswer } from './status';

type SummaryTables = Pick<Snapshot, 'subscriptions' | 'settings' | 'fxRates'>;

/** Totals are in the home currency, and leave out `missingCurrencies`. */
export interface SubscriptionSummary {
  /** Active and not bills, by next expected date. */
  subscriptions: Subscription[];
  /** Active, by next expected date. */
  bills: Subscription[];
  /** The latest charge first. */
  cancelled: Subscription[];
  dismissed: Subscription[];
  /** The `subscriptions` to ask "Still using this?" about, the most expensive first. */
  unanswered: Subscription[];
  /** The `subscriptions` with `unusedHint`, the most expensive first. */
  unused: Subscription[];
  monthlyTotal: Decimal;
  yearlyTotal: Decimal;
  monthlyBillTotal: Decimal;
  yearlyUnusedTotal: Decimal;
  missingCurrencies: CurrencyCode[];
}

const CHARGES_PER_YEAR: Record<SubscriptionCadence, number> = {
  weekly: 52,
  monthly: MONTHS_PER_YEAR,
  yearly: 1,
};

/** The result is in the currency of `typicalAmount`. */
export function calculateYearlyCost(price: {
  typicalAmount: Amount;
  cadence: SubscriptionCadence;
}): Decimal {
  return new Decimal(price.typicalAmount).times(CHARGES_PER_YEAR[price.cadence]);
}

/** Returns zero when the subscription's currency has no rate. */
export function calculateHomeYearlyCost(
  tables: SummaryTables,
  subscription: Subscription,
): Decimal {
  return convertToHome(tables, calculateYearlyCost(subscription), subscription.currency) ?? ZERO;
}

export function summarizeSubscriptions(tables: SummaryTables): SubscriptionSummary {
  const getCost = (subscription: Subscription): Decimal =>
    calculateHomeYearlyCost(tables, subscription);

  const [active, inactive] = partition(tables.subscriptions, isActive);
  const [bills, subscriptions] = partition(sortBy(active, 'nextExpected'), 'isBill');
  const latestInactive = sortBy(inactive, 'lastDate').reverse();
  const mostExpensive = sortBy(subscriptions, (subscription) => -getCost(subscription).toNumber());
  const unused = mostExpensive.filter(({ unusedHint }) => unusedHint);
  const yearlyTotal = sumAmounts(subscriptions.map(getCost));
  return {
    subscriptions,
    bills,
    cancelled: latestInactive.filter(({ status }) => status === 'cancelled'),
    dismissed: latestInactive.filter(({ status }) => status === 'dismissed'),
    unanswered: mostExpensive.filter(needsUsageAnswer),
    unused,
    monthlyTotal: yearlyTotal.dividedBy(MONTHS_PER_YEAR),
    yearlyTotal,
    monthlyBillTotal: sumAmounts(bills.map(getCost)).dividedBy(MONTHS_PER_YEAR),
    yearlyUnusedTotal: sumAmounts(unused.map(getCost)),
    missingCurrencies: uniq(active.map(({ currency }) => currency))
      .filter((currency) => getHomeRate(tables, currency) === null)
      .sort(),
  };
}
