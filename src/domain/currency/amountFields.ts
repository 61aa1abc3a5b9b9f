import type { DeviceLocale } from '@/types/locale';
import type { CurrencyCode, DecimalString } from '@/types/primitives';
import { getCurrency } from '@/utils/currencies';
import { Decimal, isNegativeAmount } from '@/utils/money';
import { parseAmountInput } from '@/utils/parseAmountInput';

export type DecimalSeparator = DeviceLocale['decimalSeparator'];

/** A field's amount, or the message to show beside it. */
export type AmountField =
  { amount: DecimalString; error?: undefined } | { amount?: undefined; error: string };

/** Accepts a signed amount with no more decimal places than `currency` has. */
export function parseMoneyField(
  text: string,
  currency: CurrencyCode,
  separator: DecimalSeparator,
): AmountField {
  const amount = parseAmountInput(text, separator);
  if (amount === null) {
    return { error: 'Enter an amount, such as 1250.' };
  }
  const { minorUnits } = getCurrency(currency);
  if (new Decimal(amount).decimalPlaces() > minorUnits) {
    return {
      error:
        minorUnits === 0 ? 'Enter a whole number.' : `Use at most ${minorUnits} decimal places.`,
    };
  }
  return { amount };
}

/** An empty field is a buffer of zero. */
export function parseBufferField(
  text: string,
  currency: CurrencyCode,
  separator: DecimalSeparator,
): AmountField {
  const field = parseMoneyField(text.trim() || '0', currency, separator);
  return field.amount && isNegativeAmount(field.amount) ? { error: 'Enter 0 or more.' } : field;
}

export function parseRateField(text: string, separator: DecimalSeparator): AmountField {
  const amount = parseAmountInput(text, separator);
  if (amount === null) {
    return { error: `Enter a number, such as 0${separator}85.` };
  }
  return new Decimal(amount).greaterThan(0) ? { amount } : { error: 'Enter a rate above 0.' };
}
