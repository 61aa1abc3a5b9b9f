import type { SubscriptionCadence } from '@/types/subscriptions';

/** `period` follows a price: `£9.99 a month`. */
export const CADENCE_WORDING: Record<SubscriptionCadence, { label: string; period: string }> = {
  weekly: { label: 'Weekly', period: 'a week' },
  monthly: { label: 'Monthly', period: 'a month' },
  yearly: { label: 'Yearly', period: 'a year' },
};
