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

export function sumAmounts(amounts: readonly Amount[]): Decimal {
  return amounts.reduce<Decimal>((total, amount) => total.plus(amount), ZERO);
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
