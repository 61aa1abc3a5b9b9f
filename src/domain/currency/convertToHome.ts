import type { CurrencyCode } from '@/types/primitives';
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

/** The result is not rounded. Returns null when `currency` has no rate. */
export function convertToHome(
  tables: RateTables,
  amount: Amount,
  currency: CurrencyCode,
): Decimal | null {
  return getHomeRate(tables, currency)?.times(amount) ?? null;
}
