import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import { calculateTotals } from '@/domain/cash-flow/totals';
import type { AccountShare, Insight } from '@/types/insights';
import type { IsoMonth } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { addMonthsToMonth, getMonthOfDate, listMonthsBetween } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { sumByAmount } from '@/utils/money';
import {
  createTransactionsLink,
  getMedian,
  isPurchase,
  type InsightContext,
} from '../insightContext';

const MIN_MONTHLY_PURCHASE_COUNT = 8;
const RECENT_MONTH_COUNT = 3;

/** Prefers complete months, whose totals are not understated. */
function listRecentMonths({ range, completeMonths }: InsightContext): IsoMonth[] {
  const latestMonth = getMonthOfDate(range.end);
  const months = listMonthsBetween(
    addMonthsToMonth(latestMonth, 1 - RECENT_MONTH_COUNT),
    latestMonth,
  );
  const recentCompleteMonths = months.filter((month) => completeMonths.includes(month));
  return recentCompleteMonths.length > 0 ? recentCompleteMonths : months;
}

function isSmallSpendHabit(context: InsightContext, purchases: readonly Transaction[]): boolean {
  if (purchases.length < MIN_MONTHLY_PURCHASE_COUNT) {
    return false;
  }
  const typicalMagnitude = getMedian(purchases.map(context.getHomeMagnitude));
  return typicalMagnitude > 0 && typicalMagnitude <= context.medianPurchaseMagnitude;
}

function listAccountShares(
  context: InsightContext,
  purchases: readonly Transaction[],
): AccountShare[] {
  const shares = [...groupByKey(purchases, ({ accountId }) => accountId)].map(([id, rows]) => ({
    accountName: context.getAccountName(id),
    amount: calculateTotals(context.snapshot, rows).spend,
  }));
  return sortBy(shares, ({ amount }) => -amount.toNumber(), 'accountName');
}

function describeHabit(
  context: InsightContext,
  purchases: readonly [Transaction, ...Transaction[]],
): Insight {
  const [{ merchant, date }] = purchases;
  const shares = listAccountShares(context, purchases);
  const total = sumByAmount(shares);
  const monthName = context.formatMonthName(getMonthOfDate(date));
  const isSplit = shares.length > 1;
  return {
    // A habit is one finding for as long as it lasts, so the month is not part of its ID.
    id: `frequent_small_spend:${context.getMerchantKey(merchant)}`,
    kind: 'frequent_small_spend',
    merchant,
    amountAtStake: total,
    title: `${merchant} adds up to ${context.formatAmount(total)} a month`,
    message: `${purchases.length} small purchases in ${monthName}${isSplit ? `, split over ${shares.length} accounts` : ''}.`,
    link: createTransactionsLink(
      merchant,
      purchases.map(({ id }) => id),
    ),
    accountShares: isSplit ? shares : undefined,
  };
}

export function detectFrequentSmallSpend(context: InsightContext): Insight[] {
  const months = listRecentMonths(context);
  return [...context.spendRowsByMerchant.values()]
    .filter((rows) => rows.length >= MIN_MONTHLY_PURCHASE_COUNT)
    .flatMap((rows) => {
      const purchases = rows.filter(
        (row) =>
          months.includes(getMonthOfDate(row.date)) &&
          isPurchase(row) &&
          !context.recurringIds.has(row.id),
      );
      const habitPurchases = findLast(
        [...groupByKey(purchases, ({ date }) => getMonthOfDate(date)).values()],
        (monthPurchases) => isSmallSpendHabit(context, monthPurchases),
      );
      return habitPurchases ? [describeHabit(context, habitPurchases)] : [];
    });
}
