import { listTransactionMonths } from '@/domain/transactions/partitions';
import type { Account } from '@/types/accounts';
import type { Category } from '@/types/categories';
import type { CurrencyCode, IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { addMonthsToMonth, getMonthRange, listMonthsBetween } from '@/utils/dates';
import { sumAmounts, ZERO, type Decimal } from '@/utils/money';
import { getRecord } from '@/utils/records';
import { isMonthComplete, listUncoveredAccounts } from './coverage';
import { compareWithPreviousMonth, type MonthComparison } from './monthComparison';
import { calculateMonthlyTotals, type Totals } from './totals';

export interface TrendMonth {
  month: IsoMonth;
  totals: Totals;
  hasData: boolean;
  isComplete: boolean;
}

export interface CategorySpend {
  category: Category;
  /** Negative where refunds exceed purchases. */
  spend: Decimal;
  /** The fraction of the positive categories' total. Zero for a category that is not positive. */
  share: Decimal;
  /** The fractional change since the previous month. Null when there is nothing to compare. */
  change: Decimal | null;
}

export interface MonthOverview {
  month: IsoMonth;
  /** Every month that has data, oldest first. */
  months: IsoMonth[];
  totals: Totals;
  /** The accounts in use whose statements miss part of `month`. */
  uncoveredAccounts: Account[];
  comparison: MonthComparison | null;
  /** The categories with spend in any month of `trend`, by their spend in `month`, largest first. */
  categories: CategorySpend[];
  /** Consecutive months that include `month`, oldest first. */
  trend: TrendMonth[];
  /** The currencies that are left out of any month of `trend`. */
  missingCurrencies: CurrencyCode[];
}

const TREND_MONTH_COUNT = 6;

function listMonthsWithData({ transactionsByMonth, accounts }: Snapshot): IsoMonth[] {
  return listTransactionMonths(transactionsByMonth).filter((month) =>
    transactionsByMonth[month]?.some(
      ({ accountId }) => getRecord(accounts, accountId).type !== 'loan',
    ),
  );
}

/** Pages back from `lastMonth`, so that selecting a month inside the window does not move it. */
function listTrendMonths(month: IsoMonth, lastMonth: IsoMonth): IsoMonth[] {
  let startMonth = addMonthsToMonth(lastMonth, 1 - TREND_MONTH_COUNT);
  while (startMonth > month) {
    startMonth = addMonthsToMonth(startMonth, -TREND_MONTH_COUNT);
  }
  return listMonthsBetween(startMonth, addMonthsToMonth(startMonth, TREND_MONTH_COUNT - 1));
}

function calculateChange(comparison: MonthComparison | null, categoryId: string): Decimal | null {
  const previousSpend = comparison?.previous.spendByCategory.get(categoryId);
  const currentSpend = comparison?.current.spendByCategory.get(categoryId);
  if (!previousSpend?.greaterThan(0) || !currentSpend?.greaterThan(0)) {
    return null;
  }
  return currentSpend.minus(previousSpend).dividedBy(previousSpend);
}

function listCategorySpend(
  categories: readonly Category[],
  { spendByCategory }: Totals,
  comparison: MonthComparison | null,
): CategorySpend[] {
  const positiveTotal = sumAmounts(
    [...spendByCategory.values()].filter((spend) => spend.greaterThan(0)),
  );
  return categories
    .map((category) => {
      const spend = spendByCategory.get(category.id) ?? ZERO;
      const share = spend.greaterThan(0) ? spend.dividedBy(positiveTotal) : ZERO;
      return { category, spend, share, change: calculateChange(comparison, category.id) };
    })
    .sort((a, b) => b.spend.comparedTo(a.spend) || (a.category.name < b.category.name ? -1 : 1));
}

/** Falls back to the latest month when `requestedMonth` has no data. Null when no month has. */
export function calculateMonthOverview(
  snapshot: Snapshot,
  requestedMonth?: IsoMonth,
): MonthOverview | null {
  const months = listMonthsWithData(snapshot);
  const lastMonth = months.at(-1);
  if (!lastMonth) {
    return null;
  }
  const month = months.find((item) => item === requestedMonth) ?? lastMonth;
  const totals = calculateMonthlyTotals(snapshot, month);
  const comparison = compareWithPreviousMonth(snapshot, month);
  const trend = listTrendMonths(month, lastMonth).map((trendMonth) => ({
    month: trendMonth,
    totals: calculateMonthlyTotals(snapshot, trendMonth),
    hasData: months.includes(trendMonth),
    isComplete: isMonthComplete(snapshot, trendMonth),
  }));
  const usedCategories = snapshot.categories.filter(({ id }) =>
    trend.some((item) => item.totals.spendByCategory.has(id)),
  );
  return {
    month,
    months,
    totals,
    uncoveredAccounts: listUncoveredAccounts(snapshot, getMonthRange(month)),
    comparison,
    categories: listCategorySpend(usedCategories, totals, comparison),
    trend,
    missingCurrencies: [...new Set(trend.flatMap((item) => item.totals.missingCurrencies))].sort(),
  };
}
