import type { ReactNode } from 'react';
import { ListCard, ListRow, Section } from '@/components/ui';
import type { MonthOverview } from '@/domain/cash-flow/monthOverview';
import { useTable } from '@/hooks/useStore';
import { formatMonth } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { CategoryTrendRow } from './CategoryTrendRow';

export function CategoryList({ overview }: { overview: MonthOverview }): ReactNode {
  const { homeCurrency } = useTable('settings');
  const { month, totals, categories, uncoveredAccounts } = overview;
  const monthName = formatMonth(month, 'longMonth');
  return (
    <Section
      title={uncoveredAccounts.length > 0 ? `${monthName} · incomplete` : `Spent in ${monthName}`}
      detail={formatMoney(totals.spend, homeCurrency)}
    >
      <ListCard>
        {categories.map((item) => (
          <CategoryTrendRow key={item.category.id} item={item} overview={overview} />
        ))}
        {categories.length === 0 && (
          <ListRow
            title="Nothing was spent"
            subtitle="Import the account that you pay from to see categories"
          />
        )}
      </ListCard>
    </Section>
  );
}
