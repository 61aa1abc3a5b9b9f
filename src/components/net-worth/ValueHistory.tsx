import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, PagedListCard, Section, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useTable } from '@/hooks/useStore';
import type { AssetItem, ItemValue } from '@/types/netWorth';
import { formatDate } from '@/utils/formatDate';
import { formatMoney } from '@/utils/formatMoney';
import { Decimal } from '@/utils/money';
import { formatChange } from './wording';

interface ValueHistoryProps {
  item: AssetItem;
  /** Oldest first. */
  values: readonly ItemValue[];
}

export function ValueHistory({ item, values }: ValueHistoryProps): ReactNode {
  const { homeCurrency } = useTable('settings');
  const newestFirst = [...values].reverse();

  function renderRow({ date, value, valuePointId }: ItemValue, index: number): ReactNode {
    const previous = newestFirst[index + 1];
    return (
      <ListRow
        key={date}
        title={formatDate(date, 'dayMonthYear')}
        subtitle={valuePointId === null ? 'From a statement' : 'Entered by you'}
        trailing={
          <View style={styles.amounts}>
            <Text variant="amount">{formatMoney(value, item.currency, { homeCurrency })}</Text>
            {previous && (
              <Text variant="caption" color="onSurfaceVariant">
                {formatChange(Decimal.sub(value, previous.value), item.currency, homeCurrency)}
              </Text>
            )}
          </View>
        }
        onPress={() =>
          router.navigate({ pathname: '/items/[id]/value', params: { id: item.id, date } })
        }
      />
    );
  }

  if (values.length === 0) {
    return null;
  }
  return (
    <Section title="Value history">
      <PagedListCard
        items={newestFirst}
        renderRow={renderRow}
        showMoreLabel="Show earlier values"
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  amounts: { alignItems: 'flex-end', gap: SPACING.xxs },
});
