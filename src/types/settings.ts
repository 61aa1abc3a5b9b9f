import type { CurrencyCode, DecimalString } from './primitives';

export type Appearance = 'system' | 'light' | 'dark';

export interface Settings {
  homeCurrency: CurrencyCode;
  /** Day of the month, 1 to 31. Null derives the payday from the detected salary. */
  paydayDay: number | null;
  bufferAmount: DecimalString;
  onboarded: boolean;
  modelAvailable: boolean;
  appearance: Appearance;
}
