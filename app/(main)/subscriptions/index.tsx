import type { ReactNode } from 'react';
import { ImportButton } from '@/components/import/ImportButton';
import { CrossAccountHeader } from '@/components/insights/CrossAccountHeader';
import { SubscriptionOverview } from '@/components/subscriptions/SubscriptionOverview';
import { EmptyState, Screen } from '@/components/ui';
import { useTable } from '@/hooks/useStore';

export default function SubscriptionsScreen(): ReactNode {
  const hasSubscriptions = useTable('subscriptions').length > 0;
  return (
    <Screen header={<CrossAccountHeader title="Subscriptions" />}>
      {hasSubscriptions ? (
        <SubscriptionOverview />
      ) : (
        <EmptyState
          icon="repeat"
          title="No subscriptions yet"
          message="It takes three regular charges to spot one. Import three months of statements, or open a transaction and say that it repeats."
        >
          <ImportButton />
        </EmptyState>
      )}
    </Screen>
  );
}
