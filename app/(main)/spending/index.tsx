import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CategoryList } from '@/components/spending/CategoryList';
import { ComparisonNote } from '@/components/spending/ComparisonNote';
import { MonthBanners } from '@/components/spending/MonthBanners';
import { MonthSelector } from '@/components/spending/MonthSelector';
import { NoFiguresState } from '@/components/spending/NoFiguresState';
import { Screen, ScreenHeader } from '@/components/ui';
import { useMonthOverview } from '@/hooks/useCashFlow';

export default function SpendingScreen(): ReactNode {
  const params = useLocalSearchParams<{ month?: string }>();
  const overview = useMonthOverview(params.month);
  const header = <ScreenHeader overline="Where it went" title="All categories" navigation="back" />;
  if (!overview) {
    return (
      <Screen header={header}>
        <NoFiguresState message="Import a statement to see your spending by category." />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <MonthSelector
        month={overview.month}
        months={overview.months}
        onSelectMonth={(month) => router.setParams({ month })}
      />
      <MonthBanners overview={overview} />
      <CategoryList overview={overview} />
      <ComparisonNote comparison={overview.comparison} />
    </Screen>
  );
}
