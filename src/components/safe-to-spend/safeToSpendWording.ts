import type { SafeToSpend } from '@/domain/cash-flow/safeToSpend';
import type { PayCadence } from '@/types/cashFlow';
import type { CurrencyCode } from '@/types/primitives';
import { formatDate, formatMonth } from '@/utils/formatDate';
import { getMonthOfDate } from '@/utils/dates';
import { formatMoney } from '@/utils/formatMoney';

export const PAY_CADENCE_LABELS: Record<PayCadence, string> = {
  weekly: 'Every week',
  fortnightly: 'Every two weeks',
  semimonthly: 'Twice a month',
  four_weekly: 'Every four weeks',
  monthly: 'Every month',
};

export function describeSafeToSpend(safeToSpend: SafeToSpend, currency: CurrencyCode): string {
  const { amount, dailyAmount, cycle, cycleSource, nextPayday, isOutOfDate } = safeToSpend;
  const cycleEndText =
    cycleSource === 'calendar'
      ? `the end of ${formatMonth(getMonthOfDate(cycle.end), 'longMonth')}`
      : `payday, ${formatDate(nextPayday)}`;
  if (amount.lessThan(0)) {
    return `${formatMoney(amount.abs(), currency)} short before ${cycleEndText}`;
  }
  return isOutOfDate
    ? `This was to last until ${cycleEndText}`
    : `${formatMoney(dailyAmount, currency)} a day until ${cycleEndText}`;
}
