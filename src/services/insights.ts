import difference from 'lodash/difference';
import union from 'lodash/union';
import type { ServiceContext } from '@/types/dependencies';

export function dismissInsight(
  { store }: Pick<ServiceContext, 'store'>,
  insightId: string,
): Promise<void> {
  return store.commit(({ dismissedInsightIds }) => ({
    dismissedInsightIds: union(dismissedInsightIds, [insightId]),
  }));
}

export function restoreInsights(
  { store }: Pick<ServiceContext, 'store'>,
  insightIds: readonly string[],
): Promise<void> {
  return store.commit(({ dismissedInsightIds }) => ({
    dismissedInsightIds: difference(dismissedInsightIds, insightIds),
  }));
}
