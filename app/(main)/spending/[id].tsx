import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CategoryChartCard } from '@/components/spending/CategoryChartCard';
import { MonthBanners } from '@/components/spending/MonthBanners';
import { NoFiguresState } from '@/components/spending/NoFiguresState';
import { TopMerchants } from '@/components/spending/TopMerchants';
import { NotFoundScreen, Screen, ScreenHeader } from '@/components/ui';
import { useMonthOverview } from '@/hooks/useCashFlow';
import { useTable } from '@/hooks/useStore';
import { findRecord } from '@/utils/records';

export default function CategorySpendingScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; month?: string }>();
  const category = findRecord(useTable('categories'), params.id);
  const overview = useMonthOverview(params.month);
  if (!category) {
    return <NotFoundScreen subject="category" />;
  }
  const header = <ScreenHeader overline="Where it went" title={category.name} navigation="back" />;
  if (!overview) {
    return (
      <Screen header={header}>
        <NoFiguresState message="Import a statement to see this category's trend." />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <CategoryChartCard
        category={category}
        overview={overview}
        onSelectMonth={(month) => router.setParams({ month })}
      />
      <MonthBanners overview={overview} />
      <TopMerchants category={category} month={overview.month} />
    </Screen>
  );
}
