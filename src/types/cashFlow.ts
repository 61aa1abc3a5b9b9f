import type { CurrencyCode, DecimalString, IsoDate } from './primitives';

/** Outlives its transactions, so that undoing a delete also restores the pair. */
export interface TransferDecision {
  outflowId: string;
  inflowId: string;
  isTransfer: boolean;
}

export type PayCadence = 'weekly' | 'fortnightly' | 'semimonthly' | 'four_weekly' | 'monthly';

export interface SalaryRaise {
  /** The date of the first payment at the current amount. */
  date: IsoDate;
  previousAmount: DecimalString;
}

export interface Salary {
  payer: string;
  accountId: string;
  currency: CurrencyCode;
  /** The latest payment, or the one before it when the latest includes a bonus. */
  amount: DecimalString;
  cadence: PayCadence;
  lastDate: IsoDate;
  nextExpected: IsoDate;
  lastRaise?: SalaryRaise;
}
