import type { CurrencyCode } from '@/types/primitives';
import { memoizeByValue } from '@/utils/memoize';
import { Decimal, type Amount } from '@/utils/money';
import { getHomeRates, type RateTables } from './homeRates';

const IDENTITY_RATE = new Decimal(1);

/** Returns home units per unit of `currency`, or null when no stored rate leads to it. */
export function getHomeRate(tables: RateTables, currency: CurrencyCode): Decimal | null {
  if (currency === tables.settings.homeCurrency) {
    return IDENTITY_RATE;
  }
  return getHomeRates(tables).get(currency)?.perHome ?? null;
}

/** Returns a cached lookup of home rates as floats, for comparisons only. A missing rate is 0. */
export function createFloatRateLookup(tables: RateTables): (currency: CurrencyCode) => number {
  return memoizeByValue((currency: CurrencyCode) => getHomeRate(tables, currency)?.toNumber() ?? 0);
}

/** The result is not rounded. Returns null when `currency` has no rate. */
export function convertToHome(
  tables: RateTables,
  amount: Amount,
  currency: CurrencyCode,
): Decimal | null {
  return getHomeRate(tables, currency)?.times(amount) ?? null;
}
