import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge, ListCard, ListRow, Section, Text } from '@/components/ui';
import { ASSET_KIND_DETAILS } from '@/constants/assetKinds';
import { getDisplayedRate } from '@/domain/currency/exchangeRates';
import { getHomeRates, type RateTables } from '@/domain/currency/homeRates';
import type { ValuedItem } from '@/domain/net-worth/calculateNetWorth';
import { groupItemsByKind } from '@/domain/net-worth/groupItemsByKind';
import { useNetWorthTables } from '@/hooks/useNetWorth';
import { useTable } from '@/hooks/useStore';
import { useToday } from '@/hooks/useToday';
import type { IsoDate } from '@/types/primitives';
import { formatMoney } from '@/utils/formatMoney';
import { groupDigits } from '@/utils/text';
import { KindIcon } from './KindIcon';
import { formatValueDate } from './wording';

function getSubtitle(
  tables: RateTables,
  { item, latestValue }: ValuedItem,
  today: IsoDate,
): string {
  const { homeCurrency } = tables.settings;
  if (!latestValue) {
    return 'No value yet';
  }
  if (item.currency === homeCurrency) {
    const prefix = latestValue.valuePointId === null ? 'Balance on' : 'Updated';
    return `${prefix} ${formatValueDate(latestValue.date, today)}`;
  }
  const valueText = formatMoney(latestValue.value, item.currency, { homeCurrency });
  const rate = getHomeRates(tables).get(item.currency);
  return rate ? `${valueText} at ${groupDigits(getDisplayedRate(rate))}` : valueText;
}

function ItemRow({ valuedItem }: { valuedItem: ValuedItem }): ReactNode {
  const tables = useNetWorthTables();
  const today = useToday();
  const { item, latestValue, contribution } = valuedItem;
  return (
    <ListRow
      title={item.name}
      subtitle={getSubtitle(tables, valuedItem, today)}
      leading={<KindIcon kind={item.kind} />}
      trailing={
        contribution ? (
          <Text variant="amount">{formatMoney(contribution, tables.settings.homeCurrency)}</Text>
        ) : (
          latestValue && <Badge label="No rate" tone="warning" />
        )
      }
      hasChevron={!latestValue}
      onPress={() => router.navigate({ pathname: '/items/[id]', params: { id: item.id } })}
    />
  );
}

export function ItemGroups({ items }: { items: readonly ValuedItem[] }): ReactNode {
  const { homeCurrency } = useTable('settings');
  return groupItemsByKind(items).map((group) => (
    <Section
      key={group.kind}
      title={ASSET_KIND_DETAILS[group.kind].groupTitle}
      detail={group.total ? formatMoney(group.total, homeCurrency) : undefined}
    >
      <ListCard>
        {group.items.map((valuedItem) => (
          <ItemRow key={valuedItem.item.id} valuedItem={valuedItem} />
        ))}
      </ListCard>
    </Section>
  ));
}
