import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CATEGORY_KINDS } from '@/components/categories/categoryKinds';
import {
  IconBadge,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  Section,
} from '@/components/ui';
import { useCategoryTransactionCounts } from '@/hooks/useCategories';
import { useTable } from '@/hooks/useStore';
import { formatCount } from '@/utils/text';

export default function CategoriesScreen(): ReactNode {
  const categories = useTable('categories');
  const transactionCounts = useCategoryTransactionCounts();
  const header = (
    <ScreenHeader overline="Settings" title="Categories" navigation="back">
      <IconButton
        icon="add"
        label="Add category"
        variant="primary"
        onPress={() => router.navigate('/categories/new')}
      />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {CATEGORY_KINDS.map(({ value, label }) => (
        <Section key={value} title={label}>
          <ListCard>
            {categories
              .filter(({ kind }) => kind === value)
              .map(({ id, name, icon, color }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={
                    transactionCounts[id]
                      ? formatCount(transactionCounts[id], 'transaction')
                      : 'Not used yet'
                  }
                  leading={<IconBadge icon={icon} hexColor={color} />}
                  onPress={() => router.navigate(`/categories/${id}`)}
                />
              ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
