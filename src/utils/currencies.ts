import partition from 'lodash/partition';
import currencyData from '@/data/generated/currencies.json';
import type { CurrencyCode } from '@/types/primitives';
import { foldText } from './text';

export interface Currency {
  code: CurrencyCode;
  name: string;
  /** The symbol used in the currency's own country: `$`. */
  symbol: string;
  /** A symbol that no other currency shares: `CA$`. */
  distinctSymbol: string;
  minorUnits: number;
}

const DEFAULT_MINOR_UNITS = 2;

export const CURRENCIES: readonly Currency[] = currencyData;

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export function isCurrencyCode(text: string): boolean {
  return currenciesByCode.has(text);
}

/** A `code` that ISO 4217 has withdrawn is its own name and symbol. */
export function getCurrency(code: CurrencyCode): Currency {
  return (
    currenciesByCode.get(code) ?? {
      code,
      name: code,
      symbol: code,
      distinctSymbol: code,
      minorUnits: DEFAULT_MINOR_UNITS,
    }
  );
}

/** Matches `query` against names, codes and symbols. An exact code or distinct symbol is first. */
export function searchCurrencies(query: string): Currency[] {
  const foldedQuery = foldText(query.trim());
  const matches = CURRENCIES.filter(({ name, code, symbol, distinctSymbol }) =>
    foldText(`${name} ${code} ${symbol} ${distinctSymbol}`).includes(foldedQuery),
  );
  return partition(matches, ({ code, distinctSymbol }) =>
    [code, distinctSymbol].map(foldText).includes(foldedQuery),
  ).flat();
}
