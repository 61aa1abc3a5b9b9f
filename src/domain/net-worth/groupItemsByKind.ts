import { ASSET_KINDS } from '@/constants/assetKinds';
import type { AssetKind } from '@/types/netWorth';
import { ZERO, type Decimal } from '@/utils/money';
import { sumContributions, type ValuedItem } from './calculateNetWorth';

interface ItemGroup {
  kind: AssetKind;
  items: ValuedItem[];
  /** In the home currency. Null when no item has both a value and a rate. */
  total: Decimal | null;
}

function getMagnitude({ contribution }: ValuedItem): Decimal {
  return contribution?.abs() ?? ZERO;
}

/** Omits the kinds that have no items. In a group, the largest item is first. */
export function groupItemsByKind(valuedItems: readonly ValuedItem[]): ItemGroup[] {
  return ASSET_KINDS.map((kind) => {
    const items = valuedItems
      .filter(({ item }) => item.kind === kind)
      .sort((left, right) => getMagnitude(right).comparedTo(getMagnitude(left)));
    const hasTotal = items.some(({ contribution }) => contribution !== null);
    return { kind, items, total: hasTotal ? sumContributions(items) : null };
  }).filter(({ items }) => items.length > 0);
}
