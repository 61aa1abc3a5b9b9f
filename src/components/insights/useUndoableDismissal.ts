import { showSuccessToast } from '@/components/ui';
import { useDismissInsight, useRestoreInsights } from '@/hooks/useInsights';

/** The calling component must stay mounted after the dismissal, or the toast does not appear. */
export function useUndoableDismissal(): (insightId: string) => void {
  const dismissal = useDismissInsight();
  const restoration = useRestoreInsights();
  return (insightId) =>
    dismissal.submit(insightId, () =>
      showSuccessToast('Insight dismissed', {
        label: 'Undo',
        onPress: () => restoration.mutate([insightId]),
      }),
    );
}
