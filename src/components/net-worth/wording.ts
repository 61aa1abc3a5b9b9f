import type { AssetItem } from '@/types/netWorth';
import type { CurrencyCode, IsoDate } from '@/types/primitives';
import { countDaysBetween } from '@/utils/dates';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import type { Decimal } from '@/utils/money';
import { formatList } from '@/utils/text';

const MAX_RECENT_AGE_DAYS = 180;

/** Returns `↑ £6,240.00`, `↓ £120.00` or `No change`. */
export function formatChange(
  amount: Decimal,
  currency: CurrencyCode,
  homeCurrency = currency,
): string {
  if (amount.isZero()) {
    return 'No change';
  }
  const arrow = amount.isPositive() ? '↑' : '↓';
  return `${arrow} ${formatMoney(amount.abs(), currency, { homeCurrency })}`;
}

/** Omits the year of a recent `date`. */
export function formatValueDate(date: IsoDate, today: IsoDate): string {
  const isRecent = countDaysBetween(date, today) <= MAX_RECENT_AGE_DAYS;
  return formatDate(date, isRecent ? 'dayMonth' : 'dayMonthYear');
}

export function describeUnconvertedItems(items: readonly AssetItem[]): string {
  const names = formatList(items.map(({ name }) => name));
  return `${names} ${items.length === 1 ? 'is' : 'are'} left out of the total`;
}
