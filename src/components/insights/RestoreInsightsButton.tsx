import type { ReactNode } from 'react';
import { TextButton } from '@/components/ui';
import { useDismissedInsights, useRestoreInsights } from '@/hooks/useInsights';
import { formatCount } from '@/utils/text';

export function RestoreInsightsButton(): ReactNode {
  const insightIds = useDismissedInsights().map(({ id }) => id);
  const restoration = useRestoreInsights();
  if (insightIds.length === 0) {
    return null;
  }
  return (
    <TextButton
      label={`Restore ${formatCount(insightIds.length, 'dismissed insight')}`}
      onPress={() => restoration.submit(insightIds)}
      isCentered
    />
  );
}
