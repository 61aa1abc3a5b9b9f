import type { CurrencyCode, DecimalString, IsoDate } from './primitives';

export interface TransferDecision {
  outflowId: string;
  inflowId: string;
  isTransfer: boolean;
}

export type PayCadence = 'weekly' | 'fortnightly' | 'semimonthly' | 'four_weekly' | 'monthly';

export interface Salary {
  payer: string;
  accountId: string;
  currency: CurrencyCode;
  /** The latest payment. */
  amount: DecimalString;
  cadence: PayCadence;
  lastDate: IsoDate;
  nextExpected: IsoDate;
}
