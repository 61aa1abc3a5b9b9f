import type { CurrencyCode } from './primitives';

export interface BankProfile {
  bankId: string;
  displayName: string;
  /** ISO 3166-1 alpha-2 codes of the countries where the bank operates. */
  countries: string[];
  /** Null for a bank that operates in more than one country. */
  currency: CurrencyCode | null;
}
