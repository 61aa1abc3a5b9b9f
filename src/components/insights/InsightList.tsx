import type { ReactNode } from 'react';
import { ImportButton } from '@/components/import/ImportButton';
import { Button, EmptyState } from '@/components/ui';
import { useDismissedInsights, useInsights } from '@/hooks/useInsights';
import { usePagedItems } from '@/hooks/usePagedItems';
import { InsightCard } from './InsightCard';
import { useUndoableDismissal } from './useUndoableDismissal';

export function InsightList(): ReactNode {
  const { visibleItems, hasMore, showMore } = usePagedItems(useInsights());
  const hasDismissedInsights = useDismissedInsights().length > 0;
  const dismissInsight = useUndoableDismissal();
  if (visibleItems.length === 0) {
    return (
      <EmptyState
        icon="checkmark"
        tone="success"
        title={hasDismissedInsights ? "You're all caught up" : 'Nothing stands out'}
        message="Each import is checked for double charges, price rises, fees and habits that add up."
      >
        <ImportButton />
      </EmptyState>
    );
  }
  return (
    <>
      {visibleItems.map((insight) => (
        <InsightCard key={insight.id} insight={insight} onDismiss={dismissInsight} />
      ))}
      {hasMore && <Button label="Show more" variant="secondary" onPress={showMore} />}
    </>
  );
}
