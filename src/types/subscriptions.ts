import type { CurrencyCode, DecimalString, IsoDate } from './primitives';

export type SubscriptionCadence = 'weekly' | 'monthly' | 'yearly';

export type SubscriptionStatus = 'detected' | 'confirmed' | 'dismissed' | 'cancelled';

export interface PriceIncrease {
  /** The date of the first charge at the current price. */
  date: IsoDate;
  previousAmount: DecimalString;
}

/** Derived from the transactions and the user's decisions, and never edited directly. */
export interface Subscription {
  /** The ID of the first charge. */
  id: string;
  accountId: string;
  merchant: string;
  /** The category of the latest charge. */
  categoryId: string;
  currency: CurrencyCode;
  isBill: boolean;
  cadence: SubscriptionCadence;
  /** The current price, as a positive amount. */
  typicalAmount: DecimalString;
  priceIncrease: PriceIncrease | null;
  /** Oldest first. */
  transactionIds: string[];
  firstDate: IsoDate;
  lastDate: IsoDate;
  nextExpected: IsoDate;
  status: SubscriptionStatus;
  /** The account's statements cover enough expected dates with no charge to cancel it. */
  hasLapsed: boolean;
  /** The date on which the user marked it cancelled. */
  cancelledOn: IsoDate | null;
  unusedHint: boolean;
  /** False when it is listed only because of the user's decision. */
  isDetected: boolean;
  decisionId: string | null;
}

/** The user's answers about one subscription. */
export interface SubscriptionAnswers {
  /** The answer to "Still using this?". */
  isUsed: boolean | null;
  isDismissed: boolean;
  isMarkedRecurring: boolean;
  cancelledOn: IsoDate | null;
  /** Set by restoring a lapsed subscription. Expected dates up to this one are not missed dates. */
  activeAsOf: IsoDate | null;
}

/**
 * Applies to the series that contains any of `transactionIds`. When none of them exists any more,
 * `accountId`, `merchant`, `cadence` and `amount` identify the series.
 */
export interface SubscriptionDecision extends SubscriptionAnswers {
  id: string;
  transactionIds: string[];
  accountId: string;
  /** The name before any rename by the user. */
  merchant: string;
  cadence: SubscriptionCadence;
  /** Positive. */
  amount: DecimalString;
}
