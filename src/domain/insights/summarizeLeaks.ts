import uniq from 'lodash/uniq';
import {
  calculateHomeYearlyCost,
  summarizeSubscriptions,
} from '@/domain/subscriptions/summarizeSubscriptions';
import type { Leak } from '@/types/insights';
import type { IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { sumAmounts, type Decimal } from '@/utils/money';
import { findInsights } from './findInsights';

export interface LeakSummary {
  /** In the home currency. */
  yearlyTotal: Decimal;
  /** The distinct `Leak.label` values. */
  labels: string[];
}

/** Adds up the insights' avoidable costs and the subscriptions that the user says are unused. */
export function summarizeLeaks(snapshot: Snapshot, today: IsoDate): LeakSummary {
  const insights = findInsights(snapshot, today).filter(({ leak }) => leak);
  const countedIds = insights.flatMap(({ alert }) => alert?.subscriptionIds ?? []);
  const unused = summarizeSubscriptions(snapshot).unused.filter(
    ({ id }) => !countedIds.includes(id),
  );
  const leaks: Leak[] = [
    ...insights.flatMap(({ leak }) => leak ?? []),
    ...unused.map((subscription) => ({
      label: unused.length === 1 ? 'an unused subscription' : 'unused subscriptions',
      yearlyCost: calculateHomeYearlyCost(snapshot, subscription),
    })),
  ].filter(({ yearlyCost }) => yearlyCost.greaterThan(0));
  return {
    yearlyTotal: sumAmounts(leaks.map(({ yearlyCost }) => yearlyCost)),
    labels: uniq(leaks.map(({ label }) => label)),
  };
}
