import type { Decimal } from '@/utils/money';
import type { TransactionFilter } from './transactions';

export type InsightKind =
  | 'duplicate_subscription'
  | 'price_increase'
  | 'charge_after_cancellation'
  | 'upcoming_renewal'
  | 'duplicate_charge'
  | 'fees_and_interest'
  | 'frequent_small_spend'
  | 'category_increase'
  | 'statement_gap';

export type InsightLink =
  | { type: 'transactions'; title: string; filter: TransactionFilter; count: number }
  | { type: 'import' };

/** An avoidable cost that continues until the user acts. */
export interface Leak {
  /** Follows "From" in a list: `a double subscription`. */
  label: string;
  yearlyCost: Decimal;
}

export interface AccountShare {
  accountName: string;
  amount: Decimal;
}

/** Every `Decimal` is positive or zero, and in the home currency. */
export interface Insight {
  /** The same for as long as the finding is the same, so that a dismissal holds. */
  id: string;
  kind: InsightKind;
  merchant: string | null;
  /** Ranks the insight. Zero when its currency has no rate. */
  amountAtStake: Decimal;
  title: string;
  /** Whole sentences. */
  message: string;
  link: InsightLink;
  leak?: Leak;
  /** Set when the insight is about subscriptions. `summary` is a one-line `message`. */
  alert?: { subscriptionIds: string[]; summary: string };
  /** Set when the amount is split over several accounts. Largest first. */
  accountShares?: AccountShare[];
}
