import { useState, type ReactNode } from 'react';
import { FirstImportPrompt } from '@/components/home/FirstImportPrompt';
import { MonthSummary } from '@/components/home/MonthSummary';
import { Shortcuts } from '@/components/home/Shortcuts';
import { SpendingCard } from '@/components/home/SpendingCard';
import { TransfersLink, TransferSuggestionBanner } from '@/components/home/TransferLinks';
import { TrendCard } from '@/components/home/TrendCard';
import { TopInsight } from '@/components/insights/TopInsight';
import { MonthBanners } from '@/components/spending/MonthBanners';
import { MonthSelector } from '@/components/spending/MonthSelector';
import { SubscriptionAlerts } from '@/components/subscriptions/SubscriptionAlerts';
import { Screen, ScreenHeader } from '@/components/ui';
import { useHomeOverview } from '@/hooks/useCashFlow';
import { useTable } from '@/hooks/useStore';
import type { IsoMonth } from '@/types/primitives';

/** An import or a deleted statement clears the selection, which shows the latest month again. */
function useSelectedMonth(): [IsoMonth | undefined, (month: IsoMonth) => void] {
  const statementCount = useTable('statements').length;
  const [selection, setSelection] = useState<{ month: IsoMonth; statementCount: number }>();
  return [
    selection?.statementCount === statementCount ? selection.month : undefined,
    (month) => setSelection({ month, statementCount }),
  ];
}

export default function HomeScreen(): ReactNode {
  const [selectedMonth, selectMonth] = useSelectedMonth();
  const overview = useHomeOverview(selectedMonth);
  const hasAccounts = useTable('accounts').length > 0;
  const header = (
    <ScreenHeader overline="Pocketfold" title="Home">
      {overview && (
        <MonthSelector
          month={overview.month}
          months={overview.months}
          onSelectMonth={selectMonth}
        />
      )}
    </ScreenHeader>
  );
  if (!overview) {
    return (
      <Screen isTab header={header}>
        <FirstImportPrompt />
        {hasAccounts && <Shortcuts />}
      </Screen>
    );
  }
  return (
    <Screen isTab header={header}>
      <MonthSummary overview={overview} />
      <Shortcuts />
      <MonthBanners
        overview={overview}
        hasImportPrompt={overview.safeToSpend?.needsNewerStatement}
      />
      <TransferSuggestionBanner count={overview.transferSuggestionCount} />
      <SubscriptionAlerts />
      <SpendingCard overview={overview} />
      <TrendCard overview={overview} onSelectMonth={selectMonth} />
      <TopInsight />
      <TransfersLink />
    </Screen>
  );
}
