import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { CADENCE_WORDING } from '@/constants/cadenceWording';
import appStoreNames from '@/data/insights/appStoreNames.json';
import { getAccountCoverage } from '@/domain/cash-flow/coverage';
import {
  addPeriods,
  isExpectedDateCovered,
  SCHEDULE_TOLERANCE_DAYS,
} from '@/domain/subscriptions/schedule';
import { isActive } from '@/domain/subscriptions/status';
import { calculateYearlyCost } from '@/domain/subscriptions/summarizeSubscriptions';
import type { Insight } from '@/types/insights';
import type { Subscription } from '@/types/subscriptions';
import { addDaysToDate } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { sumAmounts, type Decimal } from '@/utils/money';
import { foldText, formatList } from '@/utils/text';
import { createTransactionsLink, type InsightContext } from '../insightContext';

/** False for a subscription that moved to another account, even with one period of overlap. */
function wereBilledTogether(first: Subscription, second: Subscription): boolean {
  const [earlier, later] = first.firstDate <= second.firstDate ? [first, second] : [second, first];
  if (earlier.cadence === 'yearly') {
    return addDaysToDate(later.firstDate, SCHEDULE_TOLERANCE_DAYS) < earlier.nextExpected;
  }
  const secondChargeDate = addPeriods(later.firstDate, earlier.cadence, 1);
  return addDaysToDate(earlier.lastDate, SCHEDULE_TOLERANCE_DAYS) >= secondChargeDate;
}

/** An app store bills for many services under one name, so only the price identifies one. */
function isSameService(first: Subscription, second: Subscription): boolean {
  return (
    !appStoreNames.includes(foldText(first.merchant)) ||
    (first.typicalAmount === second.typicalAmount && first.cadence === second.cadence)
  );
}

function listDuplicates(subscriptions: readonly Subscription[]): Subscription[] {
  for (const first of subscriptions) {
    const others = subscriptions.filter(
      (other) =>
        other.accountId !== first.accountId &&
        isSameService(first, other) &&
        wereBilledTogether(first, other),
    );
    if (others.length > 0) {
      return [first, ...uniqBy(others, 'accountId')];
    }
  }
  return [];
}

function describeDuplicates(
  context: InsightContext,
  merchant: string,
  duplicates: readonly Subscription[],
): Insight {
  const { formatAmount, getAccountName, toHomeAmount } = context;
  const getCost = (item: Subscription): Decimal =>
    toHomeAmount(calculateYearlyCost(item), item.currency);
  const formatPrice = ({ typicalAmount, currency, cadence }: Subscription): string =>
    `${formatAmount(typicalAmount, currency)} ${CADENCE_WORDING[cadence].period}`;

  // Keeping the most expensive one gives the smallest saving, which is the only certain one.
  const costs = sortBy(duplicates.map(getCost), (cost) => cost.toNumber());
  const saving = sumAmounts(costs.slice(0, -1));
  const isPair = duplicates.length === 2;
  const summary = formatList(
    [...groupByKey(duplicates, formatPrice)].map(([price, items]) => {
      const accountNames = items.map(({ accountId }) => getAccountName(accountId));
      return `${price} on ${items.length === 2 ? 'both ' : ''}${formatList(accountNames)}`;
    }),
  );
  const advice = ` ${isPair ? 'Dropping' : 'Keeping'} one saves ${formatAmount(saving)} a year.`;
  const accountIds = duplicates.map(({ accountId }) => accountId).sort();
  return {
    id: `duplicate_subscription:${context.getMerchantKey(merchant)}:${accountIds.join(':')}`,
    kind: 'duplicate_subscription',
    merchant,
    amountAtStake: saving,
    title: `You pay for ${merchant} ${isPair ? 'twice' : `${duplicates.length} times`}`,
    message: `${summary}.${saving.isZero() ? '' : advice}`,
    link: createTransactionsLink(
      merchant,
      duplicates.flatMap(({ transactionIds }) => transactionIds),
    ),
    leak: { label: 'a double subscription', yearlyCost: saving },
    alert: { subscriptionIds: duplicates.map(({ id }) => id), summary },
  };
}

/** One missed date suggests that the user has already cancelled. */
function isStillCharged({ snapshot, range }: InsightContext, subscription: Subscription): boolean {
  const coverage = getAccountCoverage(snapshot, subscription.accountId);
  return (
    isActive(subscription) &&
    subscription.lastDate >= range.start &&
    !isExpectedDateCovered(coverage, subscription.nextExpected)
  );
}

export function detectDuplicateSubscriptions(context: InsightContext): Insight[] {
  const subscriptions = context.snapshot.subscriptions.filter(
    (item) => !item.isBill && isStillCharged(context, item),
  );
  return [...groupByKey(subscriptions, ({ merchant }) => merchant)].flatMap(([merchant, items]) => {
    const duplicates = listDuplicates(items);
    return duplicates.length > 0 ? [describeDuplicates(context, merchant, duplicates)] : [];
  });
}
