import type { FxRate } from '@/types/netWorth';
import type { CurrencyCode, DecimalString, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { countDaysBetween } from '@/utils/dates';
import { memoizeByIdentity } from '@/utils/memoize';
import { toDecimalString } from '@/utils/money';
import { groupDigits } from '@/utils/text';
import { getHomeRates, type HomeRate, type RateTables } from './homeRates';

const MAX_FRESH_RATE_AGE_DAYS = 31;
const DERIVED_RATE_SIGNIFICANT_DIGITS = 6;

export interface ForeignCurrency {
  currency: CurrencyCode;
  /** Null when the rate is missing. */
  rate: HomeRate | null;
}

const listRecordCurrencies = memoizeByIdentity((records: readonly { currency: CurrencyCode }[]) => [
  ...new Set(records.map(({ currency }) => currency)),
]);

/** Lists the foreign currencies that items or transactions use, sorted by code. */
export function listForeignCurrencies(
  tables: RateTables & Pick<Snapshot, 'assetItems' | 'transactionsByMonth'>,
): ForeignCurrency[] {
  const recordLists = [tables.assetItems, ...Object.values(tables.transactionsByMonth)];
  return [...new Set(recordLists.flatMap((records) => listRecordCurrencies(records)))]
    .filter((currency) => currency !== tables.settings.homeCurrency)
    .sort()
    .map((currency) => ({ currency, rate: getHomeRates(tables).get(currency) ?? null }));
}

/** Replaces the stored rate between the same two currencies, in either direction. */
export function upsertRate(fxRates: readonly FxRate[], rate: FxRate): FxRate[] {
  const pair = [rate.currency, rate.baseCurrency];
  const otherRates = fxRates.filter(
    ({ currency, baseCurrency }) => !pair.includes(currency) || !pair.includes(baseCurrency),
  );
  return [...otherRates, rate];
}

export function isRateStale({ asOf }: HomeRate, today: IsoDate): boolean {
  return countDaysBetween(asOf, today) > MAX_FRESH_RATE_AGE_DAYS;
}

/** An entered rate keeps every digit. A derived rate is rounded, because it may not terminate. */
export function getDisplayedRate({ perHome, isDerived }: HomeRate): DecimalString {
  return toDecimalString(
    isDerived ? perHome.toSignificantDigits(DERIVED_RATE_SIGNIFICANT_DIGITS) : perHome,
  );
}

/** Returns `1 EUR = 0.85 GBP`. */
export function formatRate(
  currency: CurrencyCode,
  perHome: DecimalString,
  homeCurrency: CurrencyCode,
): string {
  return `1 ${currency} = ${groupDigits(perHome)} ${homeCurrency}`;
}
