import {
  calculateYearlyCost,
  summarizeSubscriptions,
} from '@/domain/subscriptions/summarizeSubscriptions';
import type { Insight, InsightKind } from '@/types/insights';
import type { IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Subscription } from '@/types/subscriptions';
import { formatMoney } from '@/utils/formatMoney';
import { findInsights } from './findInsights';

export interface SubscriptionAlert {
  id: string;
  kind: InsightKind | 'unused' | 'usage_question';
  title: string;
  summary: string;
}

const MAX_ALERT_COUNT = 3;

function toUsageAlert({ settings }: Snapshot, subscription: Subscription): SubscriptionAlert {
  const { id, merchant, currency, unusedHint } = subscription;
  const cost = formatMoney(calculateYearlyCost(subscription), currency, settings);
  return unusedHint
    ? {
        id,
        kind: 'unused',
        title: `${merchant} is unused`,
        summary: `Cancelling saves ${cost} a year`,
      }
    : { id, kind: 'usage_question', title: `Still using ${merchant}?`, summary: `${cost} a year` };
}

/** Findings come first, then unused subscriptions, then unanswered "Still using this?" questions. */
export function listSubscriptionAlerts(snapshot: Snapshot, today: IsoDate): SubscriptionAlert[] {
  const insights = findInsights(snapshot, today);
  const alertedIds = insights.flatMap(({ alert }) => alert?.subscriptionIds ?? []);
  const { unused, unanswered } = summarizeSubscriptions(snapshot);
  return [
    ...insights.flatMap(({ id, kind, title, alert }) =>
      alert ? [{ id, kind, title, summary: alert.summary }] : [],
    ),
    ...[...unused, ...unanswered]
      .filter(({ id }) => !alertedIds.includes(id))
      .map((subscription) => toUsageAlert(snapshot, subscription)),
  ].slice(0, MAX_ALERT_COUNT);
}

/** Finds the highest-ranked insight that is not one of the subscription alerts. */
export function findTopInsight(snapshot: Snapshot, today: IsoDate): Insight | undefined {
  const alertIds = listSubscriptionAlerts(snapshot, today).map(({ id }) => id);
  return findInsights(snapshot, today).find(({ id }) => !alertIds.includes(id));
}
