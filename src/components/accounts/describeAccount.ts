import { ACCOUNT_TYPES } from '@/constants/accountTypes';
import type { MonthCoverage } from '@/domain/accounts/monthCoverage';
import type { Account } from '@/types/accounts';
import { formatMonth } from '@/utils/formatDate';

/** Returns `Credit card · GBP · ends in 1005`. */
export function describeAccount({ type, currency, lastFourDigits }: Account): string {
  return [ACCOUNT_TYPES[type].label, currency, lastFourDigits && `ends in ${lastFourDigits}`]
    .filter(Boolean)
    .join(' · ');
}

export function getCoverageYear({ month }: MonthCoverage): string {
  return month.slice(0, 4);
}

/** Returns `Jan – Nov 2026`. */
export function describeMonthSpan(months: readonly MonthCoverage[]): string {
  const first = months[0];
  const last = months.at(-1);
  if (!first || !last) {
    return 'No statements';
  }
  const firstStyle = getCoverageYear(first) === getCoverageYear(last) ? 'month' : 'monthYear';
  const lastText = formatMonth(last.month);
  return first === last ? lastText : `${formatMonth(first.month, firstStyle)} – ${lastText}`;
}
