import type { CurrencyCode } from '@/types/primitives';
import { getCurrency } from './currencies';
import { Decimal, type Amount } from './money';
import { groupDigits } from './text';

export interface MoneyFormatOptions {
  /** Prefixes a positive amount with a plus sign. */
  showPlus?: boolean;
  /** Any other currency gets its distinct symbol, so that `US$` cannot be read as a home `$`. */
  homeCurrency?: CurrencyCode;
}

const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';

/** Matches a symbol that ends in a letter and so needs a space before the digits: `CHF`, `zł`. */
const ALPHABETIC_SYMBOL_PATTERN = /[A-Za-z\u00c0-\u024f.]$/;

const COMPACT_UNITS = [
  { divisor: 1e9, suffix: 'bn' },
  { divisor: 1e6, suffix: 'm' },
  { divisor: 1e3, suffix: 'k' },
];

function getSymbolPrefix(currency: CurrencyCode, homeCurrency: CurrencyCode): string {
  const { symbol, distinctSymbol } = getCurrency(currency);
  const prefix = currency === homeCurrency ? symbol : distinctSymbol;
  return ALPHABETIC_SYMBOL_PATTERN.test(prefix) ? prefix + NO_BREAK_SPACE : prefix;
}

function getSignPrefix(value: Decimal, showPlus = false): string {
  if (value.lessThan(0)) {
    return MINUS_SIGN;
  }
  return showPlus && value.greaterThan(0) ? '+' : '';
}

/** Formats `amount` with the minor units of `currency`: `−£1,234.50`, `¥980`. */
export function formatMoney(
  amount: Amount,
  currency: CurrencyCode,
  { showPlus, homeCurrency = currency }: MoneyFormatOptions = {},
): string {
  const { minorUnits } = getCurrency(currency);
  const value = new Decimal(amount).toDecimalPlaces(minorUnits);
  const digits = groupDigits(value.abs().toFixed(minorUnits));
  return getSignPrefix(value, showPlus) + getSymbolPrefix(currency, homeCurrency) + digits;
}

/** Formats `amount` for a chart axis: `£2.5k`. */
export function formatCompactMoney(amount: Amount, currency: CurrencyCode): string {
  const value = new Decimal(amount).toSignificantDigits(3);
  const unit = COMPACT_UNITS.find(({ divisor }) => value.abs().greaterThanOrEqualTo(divisor));
  const digits = value
    .abs()
    .dividedBy(unit?.divisor ?? 1)
    .toFixed();
  return getSignPrefix(value) + getSymbolPrefix(currency, currency) + digits + (unit?.suffix ?? '');
}

/** Formats `ratio` as a whole percentage: 0.2 is `20%`. */
export function formatPercent(ratio: Decimal): string {
  const percentage = ratio.times(100).toDecimalPlaces(0);
  return `${getSignPrefix(percentage)}${groupDigits(percentage.abs().toFixed())}%`;
}
