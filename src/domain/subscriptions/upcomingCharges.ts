import sortBy from 'lodash/sortBy';
import type { DateRange, IsoDate } from '@/types/primitives';
import type { Subscription } from '@/types/subscriptions';
import { listExpectedDates } from './schedule';
import { isActive } from './status';

interface UpcomingCharge {
  subscription: Subscription;
  date: IsoDate;
}

/** Lists each expected charge in `range` that has no imported transaction, earliest first. */
export function listUpcomingCharges(
  subscriptions: readonly Subscription[],
  range: DateRange,
): UpcomingCharge[] {
  const charges = subscriptions.filter(isActive).flatMap((subscription) =>
    listExpectedDates(subscription.lastDate, subscription.cadence, range.end)
      .filter((date) => date >= range.start && date >= subscription.nextExpected)
      .map((date) => ({ subscription, date })),
  );
  return sortBy(charges, ({ date }) => date);
}
