import type { ReactNode } from 'react';
import { MissingRatesBanner } from '@/components/currency/MissingRatesBanner';
import { CycleBreakdown } from '@/components/safe-to-spend/CycleBreakdown';
import { FreshnessBanner } from '@/components/safe-to-spend/FreshnessBanner';
import { SafeToSpendCard } from '@/components/safe-to-spend/SafeToSpendCard';
import { SalarySection } from '@/components/safe-to-spend/SalarySection';
import { UpcomingCharges } from '@/components/safe-to-spend/UpcomingCharges';
import { BufferRow } from '@/components/settings/BufferRow';
import { PaydayRow } from '@/components/settings/PaydayRow';
import { NoFiguresState } from '@/components/spending/NoFiguresState';
import { ListCard, Screen, ScreenHeader } from '@/components/ui';
import { useSafeToSpend } from '@/hooks/useCashFlow';

export default function SafeToSpendScreen(): ReactNode {
  const safeToSpend = useSafeToSpend();
  const header = <ScreenHeader overline="How it adds up" title="Safe to spend" navigation="back" />;
  if (!safeToSpend) {
    return (
      <Screen header={header}>
        <NoFiguresState message="Import a recent statement to see what you can spend before payday." />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SafeToSpendCard safeToSpend={safeToSpend} />
      <FreshnessBanner safeToSpend={safeToSpend} />
      <MissingRatesBanner
        currencies={safeToSpend.missingCurrencies}
        message="Amounts with no rate are left out of this figure"
      />
      <CycleBreakdown safeToSpend={safeToSpend} />
      <ListCard>
        <PaydayRow />
        <BufferRow />
      </ListCard>
      <SalarySection />
      <UpcomingCharges safeToSpend={safeToSpend} />
    </Screen>
  );
}
