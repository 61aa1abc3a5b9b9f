import type { AssetItem, ItemValue } from '@/types/netWorth';
import type { CurrencyCode } from '@/types/primitives';
import { sumAmounts, ZERO, type Decimal } from '@/utils/money';
import { calculateContribution, listItemValues, type NetWorthTables } from './itemValues';

export interface ValuedItem {
  item: AssetItem;
  /** Null when the item has no values. */
  latestValue: ItemValue | null;
  /** In the home currency, negative for a debt. Null without a value or a rate. */
  contribution: Decimal | null;
}

/** Amounts are in the home currency. */
export interface NetWorth {
  total: Decimal;
  assets: Decimal;
  /** The amount owed, as a positive value. */
  debts: Decimal;
  items: ValuedItem[];
  /** The items that are left out because their currency has no rate. */
  unconvertedItems: AssetItem[];
  missingCurrencies: CurrencyCode[];
}

function toValuedItem(tables: NetWorthTables, item: AssetItem): ValuedItem {
  const latestValue = listItemValues(tables, item).at(-1) ?? null;
  const contribution = latestValue && calculateContribution(tables, item, latestValue.value);
  return { item, latestValue, contribution };
}

export function sumContributions(items: readonly ValuedItem[]): Decimal {
  return sumAmounts(items.map(({ contribution }) => contribution ?? ZERO));
}

export function calculateNetWorth(tables: NetWorthTables): NetWorth {
  const items = tables.assetItems.map((item) => toValuedItem(tables, item));
  const total = sumContributions(items);
  const assets = sumContributions(items.filter(({ item }) => !item.isDebt));
  const unconvertedItems = items
    .filter(({ latestValue, contribution }) => latestValue && !contribution)
    .map(({ item }) => item);
  return {
    total,
    assets,
    debts: assets.minus(total),
    items,
    unconvertedItems,
    missingCurrencies: [...new Set(unconvertedItems.map(({ currency }) => currency))].sort(),
  };
}
