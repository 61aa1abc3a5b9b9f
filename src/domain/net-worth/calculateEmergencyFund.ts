import { calculateAverageMonthlySpend } from '@/domain/cash-flow/totals';
import type { CurrencyCode, IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { Decimal } from '@/utils/money';
import { calculateNetWorth } from './calculateNetWorth';

export type FundUnavailableReason = 'no-cash' | 'missing-rate' | 'no-complete-month' | 'no-spend';

/** Amounts are in the home currency. */
type EmergencyFund = {
  /** The sum of the `cash_account` items. Null when none has both a value and a rate. */
  liquidCash: Decimal | null;
  averageSpend: { amount: Decimal; months: IsoMonth[] } | null;
  /** The currencies of the cash items that `liquidCash` leaves out. */
  missingCurrencies: CurrencyCode[];
} & (
  | { fundMonths: Decimal; unavailableReason: null }
  | { fundMonths: null; unavailableReason: FundUnavailableReason }
);

/** Divides liquid cash by the average spend of the latest complete months. */
export function calculateEmergencyFund(snapshot: Snapshot): EmergencyFund {
  const { total, items, missingCurrencies } = calculateNetWorth({
    ...snapshot,
    assetItems: snapshot.assetItems.filter(({ kind }) => kind === 'cash_account'),
  });
  const liquidCash = items.some(({ contribution }) => contribution !== null) ? total : null;
  const average = calculateAverageMonthlySpend(snapshot);
  // An incomplete month understates spend, and so would overstate the fund.
  const averageSpend = average?.isComplete ? average : null;
  const inputs = { liquidCash, averageSpend, missingCurrencies };

  if (!liquidCash) {
    const unavailableReason = missingCurrencies.length > 0 ? 'missing-rate' : 'no-cash';
    return { ...inputs, fundMonths: null, unavailableReason };
  }
  if (!averageSpend?.amount.greaterThan(0)) {
    const unavailableReason = averageSpend ? 'no-spend' : 'no-complete-month';
    return { ...inputs, fundMonths: null, unavailableReason };
  }
  const fundMonths = Decimal.max(liquidCash, 0).dividedBy(averageSpend.amount);
  return { ...inputs, fundMonths, unavailableReason: null };
}
