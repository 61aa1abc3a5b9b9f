import type { FxRate } from '@/types/netWorth';
import type { CurrencyCode, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { memoizeByIdentity, memoizeByValue } from '@/utils/memoize';
import { Decimal } from '@/utils/money';

export type RateTables = Pick<Snapshot, 'settings' | 'fxRates'>;

export interface HomeRate {
  /** Units of the home currency per foreign unit. */
  perHome: Decimal;
  /** For a cross rate, the date of the oldest stored rate that it uses. */
  asOf: IsoDate;
  /** True for an inverse or cross rate, which the user did not enter in this form. */
  isDerived: boolean;
}

interface Conversion extends HomeRate {
  currency: CurrencyCode;
}

/** Lists the stored rates that convert another currency to `target`, inverted where needed. */
function listConversions(fxRates: readonly FxRate[], target: CurrencyCode): Conversion[] {
  return fxRates.flatMap(({ currency, baseCurrency, perHome, asOf }): Conversion[] => {
    if (baseCurrency === target) {
      return [{ currency, perHome: new Decimal(perHome), asOf, isDerived: false }];
    }
    if (currency === target) {
      return [{ currency: baseCurrency, perHome: Decimal.div(1, perHome), asOf, isDerived: true }];
    }
    return [];
  });
}

/** A breadth-first search from `homeCurrency`, so each result uses the fewest stored rates. */
function resolveHomeRates(
  fxRates: readonly FxRate[],
  homeCurrency: CurrencyCode,
): ReadonlyMap<CurrencyCode, HomeRate> {
  const homeRates = new Map<CurrencyCode, HomeRate>();
  const queue = listConversions(fxRates, homeCurrency);
  for (let next = queue.shift(); next; next = queue.shift()) {
    const { currency, ...rate } = next;
    if (currency === homeCurrency || homeRates.has(currency)) {
      continue;
    }
    homeRates.set(currency, rate);
    for (const conversion of listConversions(fxRates, currency)) {
      queue.push({
        currency: conversion.currency,
        perHome: conversion.perHome.times(rate.perHome),
        asOf: conversion.asOf < rate.asOf ? conversion.asOf : rate.asOf,
        isDerived: true,
      });
    }
  }
  return homeRates;
}

const getResolver = memoizeByIdentity((fxRates: readonly FxRate[]) =>
  memoizeByValue((homeCurrency: CurrencyCode) => resolveHomeRates(fxRates, homeCurrency)),
);

/**
 * Returns the rate of every foreign currency that has one. Rates are derived on read, so a change
 * of home currency rewrites no stored rate and can be reversed without loss.
 */
export function getHomeRates({
  settings,
  fxRates,
}: RateTables): ReadonlyMap<CurrencyCode, HomeRate> {
  return getResolver(fxRates)(settings.homeCurrency);
}
