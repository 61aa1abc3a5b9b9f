import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge, ListRow, Text } from '@/components/ui';
import { getDisplayedRate } from '@/domain/currency/exchangeRates';
import { getHomeRates, type RateTables } from '@/domain/currency/homeRates';
import type { ValuedItem } from '@/domain/net-worth/calculateNetWorth';
import { useNetWorthTables } from '@/hooks/useNetWorth';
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

export function ItemRow({ valuedItem }: { valuedItem: ValuedItem }): ReactNode {
  const tables = useNetWorthTables();
  const today = useToday();
  const { item, latestValue, contribution } = valuedItem;
  const amount = contribution ? (
    <Text variant="amount">{formatMoney(contribution, tables.settings.homeCurrency)}</Text>
  ) : (
    latestValue && <Badge label="No rate" tone="warning" />
  );
  return (
    <ListRow
      title={item.name}
      subtitle={getSubtitle(tables, valuedItem, today)}
      leading={<KindIcon kind={item.kind} />}
      trailing={amount}
      hasChevron={!latestValue}
      onPress={() => router.navigate({ pathname: '/items/[id]', params: { id: item.id } })}
    />
  );
}
