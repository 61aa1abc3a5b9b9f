import type { CurrencyCode, DecimalString, IsoDate } from './primitives';

export type SubscriptionCadence = 'weekly' | 'monthly' | 'yearly';

export type SubscriptionStatus = 'detected' | 'confirmed' | 'dismissed' | 'cancelled';

export interface Subscription {
  id: string;
  accountId: string;
  merchant: string;
  categoryId: string;
  currency: CurrencyCode;
  isBill: boolean;
  cadence: SubscriptionCadence;
  /** The current price, as a positive amount. */
  typicalAmount: DecimalString;
  lastDate: IsoDate;
  nextExpected: IsoDate;
  status: SubscriptionStatus;
  unusedHint: boolean;
}

/** What the user said about the series that contains `transactionId`. */
export interface SubscriptionDecision {
  transactionId: string;
  status: SubscriptionStatus;
  unusedHint: boolean;
}
