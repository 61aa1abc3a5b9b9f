import { useMemo, useState, type ReactNode } from 'react';
import { CategorySheet } from '@/components/categories/CategorySheet';
import {
  EmptyState,
  IconBadge,
  ListCardSegment,
  ListRow,
  ScreenList,
  Section,
  showSuccessToast,
  Text,
} from '@/components/ui';
import { listUncategorizedMerchants } from '@/domain/transactions/uncategorizedMerchants';
import { useSaveRule } from '@/hooks/useRules';
import { useSnapshot } from '@/hooks/useStore';
import type { Transaction } from '@/types/transactions';
import { formatMoney } from '@/utils/formatMoney';
import { getRecord } from '@/utils/records';
import { formatCount } from '@/utils/text';

export function UncategorizedMerchantList({
  transactions,
}: {
  transactions: readonly Transaction[];
}): ReactNode {
  const snapshot = useSnapshot();
  const { homeCurrency } = snapshot.settings;
  const groups = useMemo(
    () => listUncategorizedMerchants(snapshot, transactions),
    [snapshot, transactions],
  );
  const [picker, setPicker] = useState({ isVisible: false, merchant: '', isInflow: false });
  const saveRule = useSaveRule();

  function categorizeMerchant(categoryId: string): void {
    saveRule.submit({ patternText: picker.merchant, categoryId }, () =>
      showSuccessToast(
        `${picker.merchant} is now ${getRecord(snapshot.categories, categoryId).name}`,
      ),
    );
  }

  return (
    <>
      <ScreenList
        data={groups}
        keyExtractor={({ transaction }) => transaction.id}
        renderItem={({
          item: {
            transaction: { merchant, currency },
            transactionCount,
            total,
          },
          index,
        }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === groups.length - 1}>
            <ListRow
              title={merchant}
              subtitle={formatCount(transactionCount, 'transaction')}
              leading={<IconBadge icon="help" tone="neutral" />}
              trailing={
                <Text variant="amount" color={total.greaterThan(0) ? 'success' : 'onSurface'}>
                  {formatMoney(total, currency, { showPlus: true, homeCurrency })}
                </Text>
              }
              onPress={() =>
                setPicker({ isVisible: true, merchant, isInflow: total.greaterThan(0) })
              }
            />
          </ListCardSegment>
        )}
        ListHeaderComponent={
          groups.length > 0 ? (
            <Section
              title={formatCount(groups.length, 'merchant')}
              detail="Tap to choose a category"
            />
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="checkmark"
            tone="success"
            title="All sorted"
            message="Nothing here needs a category."
          />
        }
      />
      <CategorySheet
        isVisible={picker.isVisible}
        onClose={() => setPicker({ ...picker, isVisible: false })}
        message={`For everything from ${picker.merchant}, now and in new imports.`}
        isInflow={picker.isInflow}
        value={null}
        onSelect={categorizeMerchant}
      />
    </>
  );
}
