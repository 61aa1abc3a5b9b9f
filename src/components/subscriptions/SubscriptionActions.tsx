import type { ReactNode } from 'react';
import { IconBadge, ListCard, ListRow, showSuccessToast } from '@/components/ui';
import { isActive } from '@/domain/subscriptions/status';
import { useSubscriptionInsights } from '@/hooks/useInsights';
import {
  useCancelSubscription,
  useDismissSubscription,
  useRestoreSubscription,
} from '@/hooks/useSubscriptions';
import type { Subscription } from '@/types/subscriptions';

export function SubscriptionActions({ subscription }: { subscription: Subscription }): ReactNode {
  const { id, isBill } = subscription;
  const cancellation = useCancelSubscription();
  const dismissal = useDismissSubscription();
  const restoration = useRestoreSubscription();
  const wasChargedAgain = useSubscriptionInsights(id).some(
    ({ kind }) => kind === 'charge_after_cancellation',
  );
  const canRestore = !isActive(subscription);
  const undoAction = canRestore
    ? undefined
    : { label: 'Undo', onPress: () => restoration.mutate(id) };

  return (
    <ListCard>
      {(!canRestore || wasChargedAgain) && (
        <ListRow
          title={wasChargedAgain ? 'Mark cancelled again' : 'Mark cancelled'}
          subtitle="Cancel with them first. You'll get an alert if they charge again."
          leading={<IconBadge icon="checkmark-done" shape="square" />}
          hasChevron={false}
          onPress={() =>
            cancellation.submit(id, () => showSuccessToast('Marked cancelled', undoAction))
          }
        />
      )}
      {canRestore ? (
        <ListRow
          title="Restore"
          subtitle="Count it in your totals again."
          leading={<IconBadge icon="arrow-undo-outline" shape="square" />}
          hasChevron={false}
          onPress={() => restoration.submit(id, () => showSuccessToast('Restored'))}
        />
      ) : (
        <ListRow
          title={isBill ? 'Not a regular bill' : 'Not a subscription'}
          subtitle="Its transactions stay as they are."
          leading={<IconBadge icon="eye-off-outline" shape="square" />}
          hasChevron={false}
          onPress={() =>
            dismissal.submit(id, () => showSuccessToast('Taken off the list', undoAction))
          }
        />
      )}
    </ListCard>
  );
}
