import type { CurrencyCode, DecimalString } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { getCurrency } from '@/utils/currencies';
import { toDecimalString } from '@/utils/money';
import { convertToHome } from './convertToHome';
import { listForeignCurrencies } from './exchangeRates';

interface HomeCurrencyPreview {
  /** The current buffer in the new currency. Null without a rate. */
  convertedBuffer: DecimalString | null;
  /** The currencies in use for which no rate can be derived. */
  missingCurrencies: CurrencyCode[];
}

/** Describes the effect of making `homeCurrency` the home currency. */
export function previewHomeCurrency(
  snapshot: Snapshot,
  homeCurrency: CurrencyCode,
): HomeCurrencyPreview {
  const { settings } = snapshot;
  const nextSnapshot = { ...snapshot, settings: { ...settings, homeCurrency } };
  const buffer = convertToHome(nextSnapshot, settings.bufferAmount, settings.homeCurrency);
  return {
    convertedBuffer:
      buffer && toDecimalString(buffer.toDecimalPlaces(getCurrency(homeCurrency).minorUnits)),
    missingCurrencies: listForeignCurrencies(nextSnapshot)
      .filter(({ rate }) => rate === null)
      .map(({ currency }) => currency),
  };
}
