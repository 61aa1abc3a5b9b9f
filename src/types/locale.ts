import type { CurrencyCode } from './primitives';

export interface DeviceLocale {
  /** A BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** An ISO 3166-1 alpha-2 code, such as `GB`. */
  regionCode: string | null;
  currencyCode: CurrencyCode | null;
  decimalSeparator: '.' | ',';
}
