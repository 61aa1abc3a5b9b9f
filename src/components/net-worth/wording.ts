import type { AssetItem } from '@/types/netWorth';
import type { CurrencyCode, IsoDate } from '@/types/primitives';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import type { Decimal } from '@/utils/money';
import { formatList } from '@/utils/text';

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

/** Omits the year of a `date` in the same year as `today`. */
export function formatValueDate(date: IsoDate, today: IsoDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
}

export function describeUnconvertedItems(items: readonly AssetItem[]): string {
  const names = formatList(items.map(({ name }) => name));
  return `${names} ${items.length === 1 ? 'is' : 'are'} left out of the total`;
}
