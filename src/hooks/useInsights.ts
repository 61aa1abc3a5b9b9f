import { useMemo } from 'react';
import { findDismissedInsights, findInsights } from '@/domain/insights/findInsights';
import {
  findTopInsight,
  listSubscriptionAlerts,
  type SubscriptionAlert,
} from '@/domain/insights/homeHighlights';
import { summarizeLeaks, type LeakSummary } from '@/domain/insights/summarizeLeaks';
import { dismissInsight, restoreInsights } from '@/services/insights';
import type { Insight } from '@/types/insights';
import type { IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { useServiceMutation, type ServiceMutation } from './useService';
import { useSnapshot } from './useStore';
import { useToday } from './useToday';

function useInsightSelector<Result>(
  select: (snapshot: Snapshot, today: IsoDate) => Result,
): Result {
  const snapshot = useSnapshot();
  const today = useToday();
  return useMemo(() => select(snapshot, today), [select, snapshot, today]);
}

export function useInsights(): Insight[] {
  return useInsightSelector(findInsights);
}

export function useSubscriptionInsights(subscriptionId: string): Insight[] {
  return useInsights().filter(({ alert }) => alert?.subscriptionIds.includes(subscriptionId));
}

export function useDismissedInsights(): Insight[] {
  return useInsightSelector(findDismissedInsights);
}

export function useLeakSummary(): LeakSummary {
  return useInsightSelector(summarizeLeaks);
}

export function useSubscriptionAlerts(): SubscriptionAlert[] {
  return useInsightSelector(listSubscriptionAlerts);
}

export function useTopInsight(): Insight | undefined {
  return useInsightSelector(findTopInsight);
}

export function useDismissInsight(): ServiceMutation<string> {
  return useServiceMutation(dismissInsight);
}

export function useRestoreInsights(): ServiceMutation<readonly string[]> {
  return useServiceMutation(restoreInsights);
}
