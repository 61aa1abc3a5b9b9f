import {
  parseMoneyField,
  type AmountField,
  type DecimalSeparator,
} from '@/domain/currency/amountFields';
import type { CurrencyCode } from '@/types/primitives';
import { ZERO } from '@/utils/money';

export const MAX_MERCHANT_LENGTH = 80;
export const MAX_NOTE_LENGTH = 200;

/** Returns the message for the merchant field, or undefined when `name` is valid. */
export function validateMerchantName(name: string): string | undefined {
  return name.trim() === '' ? 'Enter who it was to or from.' : undefined;
}

export function parsePositiveAmountField(
  text: string,
  currency: CurrencyCode,
  separator: DecimalSeparator,
): AmountField {
  const field = parseMoneyField(text, currency, separator);
  return field.amount && ZERO.greaterThanOrEqualTo(field.amount)
    ? { error: 'Enter an amount above 0.' }
    : field;
}
