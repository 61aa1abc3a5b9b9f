import type { ReactNode } from 'react';
import { ImportButton } from '@/components/import/ImportButton';
import { CrossAccountHeader } from '@/components/insights/CrossAccountHeader';
import { InsightList } from '@/components/insights/InsightList';
import { LeakSummaryCard } from '@/components/insights/LeakSummaryCard';
import { RestoreInsightsButton } from '@/components/insights/RestoreInsightsButton';
import { TransfersCard } from '@/components/insights/TransfersCard';
import { EmptyState, Screen } from '@/components/ui';
import { useTable } from '@/hooks/useStore';

export default function InsightsScreen(): ReactNode {
  const hasStatements = useTable('statements').length > 0;
  return (
    <Screen header={<CrossAccountHeader title="Insights" />}>
      {hasStatements ? (
        <>
          <LeakSummaryCard />
          <InsightList />
          <TransfersCard />
          <RestoreInsightsButton />
        </>
      ) : (
        <EmptyState
          icon="bulb"
          title="See what one bank can't"
          message="Import a statement from each account to find double subscriptions, price rises, fees and habits that add up."
        >
          <ImportButton />
        </EmptyState>
      )}
    </Screen>
  );
}
