import DecimalJs from 'decimal.js';
import type { DecimalString } from '@/types/primitives';

/** The default precision of 20 digits would round a large amount multiplied by a long rate. */
export const Decimal = DecimalJs.clone({ precision: 40 });
// eslint-disable-next-line @typescript-eslint/no-redeclare -- the type of the constructor's instances
export type Decimal = DecimalJs;

export type Amount = Decimal | DecimalString;

export const ZERO: Decimal = new Decimal(0);

const MIN_FRACTION_DIGITS = 2;

/** Returns the stored form of `amount`: two fraction digits, or more where they are significant. */
export function toDecimalString(amount: Amount): DecimalString {
  const value = new Decimal(amount);
  return value.toFixed(Math.max(MIN_FRACTION_DIGITS, value.decimalPlaces()));
}

/**
 * Adds amounts with two fraction digits as exact integer hundredths, because constructing a
 * `Decimal` for each one takes ten times as long on Hermes.
 */
export function sumAmounts(amounts: readonly Amount[]): Decimal {
  let hundredthsTotal = 0;
  let decimalTotal = ZERO;
  amounts.forEach((amount) => {
    const hasTwoFractionDigits = typeof amount === 'string' && amount[amount.length - 3] === '.';
    const hundredths = hasTwoFractionDigits ? Number(amount.replace('.', '')) : NaN;
    if (Number.isSafeInteger(hundredths) && Number.isSafeInteger(hundredthsTotal + hundredths)) {
      hundredthsTotal += hundredths;
    } else {
      decimalTotal = decimalTotal.plus(amount);
    }
  });
  return decimalTotal.plus(`${hundredthsTotal}e-2`);
}

/** Adds the `amount` of each item. */
export function sumByAmount(items: readonly { amount: Amount }[]): Decimal {
  return sumAmounts(items.map(({ amount }) => amount));
}

export function isNegativeAmount(amount: DecimalString): boolean {
  return amount[0] === '-';
}

export function getAbsoluteAmount(amount: DecimalString): DecimalString {
  return isNegativeAmount(amount) ? amount.slice(1) : amount;
}

export function negateAmount(amount: DecimalString): DecimalString {
  return isNegativeAmount(amount) || amount === '0.00' ? getAbsoluteAmount(amount) : `-${amount}`;
}
