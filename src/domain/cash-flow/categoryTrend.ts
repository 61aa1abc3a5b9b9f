import type { IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { sumAmounts, ZERO, type Decimal } from '@/utils/money';
import type { TrendMonth } from './monthOverview';
import { listTopMerchants, type MerchantSpend } from './totals';

export function getCategorySpend({ totals }: TrendMonth, categoryId: string): Decimal {
  return totals.spendByCategory.get(categoryId) ?? ZERO;
}

/** Averages the complete months of `trend`. Returns null with fewer than two of them. */
export function calculateCategoryAverage(
  trend: readonly TrendMonth[],
  categoryId: string,
): { amount: Decimal; monthCount: number } | null {
  const amounts = trend
    .filter(({ isComplete }) => isComplete)
    .map((trendMonth) => getCategorySpend(trendMonth, categoryId));
  const monthCount = amounts.length;
  return monthCount < 2 ? null : { amount: sumAmounts(amounts).dividedBy(monthCount), monthCount };
}

export function listCategoryMerchants(
  snapshot: Snapshot,
  month: IsoMonth,
  categoryId: string,
): MerchantSpend[] {
  const rows = snapshot.transactionsByMonth[month] ?? [];
  return listTopMerchants(
    snapshot,
    rows.filter((row) => row.categoryId === categoryId),
  );
}
