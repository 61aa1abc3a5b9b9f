import type { ReactNode } from 'react';
import { ListCard, Section } from '@/components/ui';
import { ASSET_KIND_DETAILS } from '@/constants/assetKinds';
import type { ValuedItem } from '@/domain/net-worth/calculateNetWorth';
import { groupItemsByKind } from '@/domain/net-worth/groupItemsByKind';
import { useTable } from '@/hooks/useStore';
import { formatMoney } from '@/utils/formatMoney';
import { ItemRow } from './ItemRow';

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
