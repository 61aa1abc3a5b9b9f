import type { IsoDate, IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Decimal } from '@/utils/money';
import { calculateMonthOverview, type MonthOverview } from './monthOverview';
import { calculateSafeToSpend, type SafeToSpend } from './safeToSpend';
import { calculateSavingsRate } from './totals';
import { listTransferSuggestions } from './transfers/transferSuggestions';

export interface HomeOverview extends MonthOverview {
  savingsRate: Decimal | null;
  /** Null for any month but the latest. */
  safeToSpend: SafeToSpend | null;
  /** The possible transfers in `month` that the user has not decided. */
  transferSuggestionCount: number;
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
  const { month, months, totals } = overview;
  return {
    ...overview,
    savingsRate: calculateSavingsRate(totals),
    safeToSpend: month === months.at(-1) ? calculateSafeToSpend(snapshot, today) : null,
    transferSuggestionCount: listTransferSuggestions(snapshot, [month]).length,
  };
}
