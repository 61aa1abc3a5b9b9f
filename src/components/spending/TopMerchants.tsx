import type { ReactNode } from 'react';
import { openTransactions } from '@/components/transactions/openTransactions';
import { IconBadge, ListCard, ListRow, Section, Text } from '@/components/ui';
import { useCategoryMerchants } from '@/hooks/useCashFlow';
import { useTable } from '@/hooks/useStore';
import type { Category } from '@/types/categories';
import type { IsoMonth } from '@/types/primitives';
import { formatMonth } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { formatCount } from '@/utils/text';

interface TopMerchantsProps {
  category: Category;
  month: IsoMonth;
}

const MAX_MERCHANT_COUNT = 10;

export function TopMerchants({ category, month }: TopMerchantsProps): ReactNode {
  const { homeCurrency } = useTable('settings');
  const merchants = useCategoryMerchants(month, category.id).slice(0, MAX_MERCHANT_COUNT);
  const filter = { categoryId: category.id, month };
  return (
    <Section
      title="Top merchants"
      action={{ label: 'See transactions', onPress: () => openTransactions(category.name, filter) }}
    >
      <ListCard>
        {merchants.map(({ merchant, spend, count }) => (
          <ListRow
            key={merchant}
            title={merchant}
            subtitle={formatCount(count, 'payment')}
            leading={<IconBadge icon={category.icon} hexColor={category.color} />}
            trailing={<Text variant="amount">{formatMoney(spend, homeCurrency)}</Text>}
            onPress={() => openTransactions(merchant, { ...filter, merchant })}
          />
        ))}
        {merchants.length === 0 && (
          <ListRow
            title={`Nothing spent in ${formatMonth(month, 'longMonth')}`}
            subtitle="Tap another month on the chart"
          />
        )}
      </ListCard>
    </Section>
  );
}
