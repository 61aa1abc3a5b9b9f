import type { IsoDate, IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { sumAmounts, type Decimal } from '@/utils/money';
import { calculateMonthOverview, type CategorySpend, type MonthOverview } from './monthOverview';
import { calculateSafeToSpend, type SafeToSpend } from './safeToSpend';
import { calculateSavingsRate } from './totals';
import { listTransferSuggestions } from './transfers/transferSuggestions';

export interface HomeOverview extends MonthOverview {
  savingsRate: Decimal | null;
  topCategories: CategorySpend[];
  /** The sum of the remaining categories. Null when `topCategories` holds them all. */
  otherSpend: Pick<CategorySpend, 'spend' | 'share'> | null;
  /** Null for any month but the latest. */
  safeToSpend: SafeToSpend | null;
  /** The possible transfers in `month` that the user has not decided. */
  transferSuggestionCount: number;
}

const MAX_CATEGORY_ROW_COUNT = 6;

function splitCategories(
  categories: readonly CategorySpend[],
): Pick<HomeOverview, 'topCategories' | 'otherSpend'> {
  const usedCategories = categories.filter(({ spend }) => !spend.isZero());
  if (usedCategories.length <= MAX_CATEGORY_ROW_COUNT) {
    return { topCategories: usedCategories, otherSpend: null };
  }
  const otherCategories = usedCategories.slice(MAX_CATEGORY_ROW_COUNT - 1);
  return {
    topCategories: usedCategories.slice(0, MAX_CATEGORY_ROW_COUNT - 1),
    otherSpend: {
      spend: sumAmounts(otherCategories.map(({ spend }) => spend)),
      share: sumAmounts(otherCategories.map(({ share }) => share)),
    },
  };
}

/** Computes every figure that Home shows for a month. Returns null when there is no data. */
export function calculateHomeOverview(
  snapshot: Snapshot,
  today: IsoDate,
  requestedMonth?: IsoMonth,
): HomeOverview | null {
  const overview = calculateMonthOverview(snapshot, requestedMonth);
  if (!overview) {
    return null;
  }
  const { month, months, totals, categories } = overview;
  const safeToSpend = month === months.at(-1) ? calculateSafeToSpend(snapshot, today) : null;
  return {
    ...overview,
    ...splitCategories(categories),
    savingsRate: calculateSavingsRate(totals),
    safeToSpend,
    transferSuggestionCount: listTransferSuggestions(snapshot, [month]).length,
  };
}
