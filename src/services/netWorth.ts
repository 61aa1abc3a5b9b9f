import type { ItemSubmission } from '@/domain/net-worth/itemDraft';
import { getLinkedItemFields, listUnlinkedAccounts } from '@/domain/net-worth/linkedAccounts';
import type { ServiceContext } from '@/types/dependencies';
import type { ValuePoint } from '@/types/netWorth';
import { toIsoDate } from '@/utils/dates';
import { findRecord, removeRecord, updateRecord } from '@/utils/records';

type NetWorthContext = Pick<ServiceContext, 'store' | 'generateId' | 'clock'>;

export interface SaveItemInput extends ItemSubmission {
  /** Null creates an item. */
  itemId: string | null;
}

export interface SaveValueInput extends Omit<ValuePoint, 'id'> {
  /** Null adds a value. */
  valuePointId: string | null;
}

/** Replaces the point with the same ID, and the item's point with the same date. */
function upsertValuePoint(valuePoints: readonly ValuePoint[], point: ValuePoint): ValuePoint[] {
  const otherPoints = removeRecord(valuePoints, point.id).filter(
    ({ itemId, date }) => itemId !== point.itemId || date !== point.date,
  );
  return [...otherPoints, point];
}

/** Records `value` under today's date. Resolves to the item's ID. */
export async function saveItem(
  { store, generateId, clock }: NetWorthContext,
  { itemId, fields, value }: SaveItemInput,
): Promise<string> {
  const now = clock.getCurrentTime();
  const item = { ...fields, id: itemId ?? generateId(), updatedAt: now.toISOString() };
  const point = value && { id: generateId(), itemId: item.id, date: toIsoDate(now), value };
  await store.commit(({ assetItems, valuePoints }) => ({
    assetItems: findRecord(assetItems, item.id)
      ? updateRecord(assetItems, item.id, item)
      : [...assetItems, item],
    valuePoints: point ? upsertValuePoint(valuePoints, point) : valuePoints,
  }));
  return item.id;
}

export function deleteItem(
  { store }: Pick<ServiceContext, 'store'>,
  itemId: string,
): Promise<void> {
  return store.commit(({ assetItems, valuePoints }) => ({
    assetItems: removeRecord(assetItems, itemId),
    valuePoints: valuePoints.filter((point) => point.itemId !== itemId),
  }));
}

/** Adds a linked item for each of `accountIds` that has none. */
export function addAccountItems(
  { store, generateId, clock }: NetWorthContext,
  accountIds: readonly string[],
): Promise<void> {
  const updatedAt = clock.getCurrentTime().toISOString();
  return store.commit((snapshot) => {
    const newItems = listUnlinkedAccounts(snapshot)
      .filter(({ id }) => accountIds.includes(id))
      .map((account) => ({ ...getLinkedItemFields(account), id: generateId(), updatedAt }));
    return { assetItems: [...snapshot.assetItems, ...newItems] };
  });
}

/** Saves nothing when the item no longer exists, which an Undo toast can outlive. */
export function saveItemValue(
  { store, generateId, clock }: NetWorthContext,
  { valuePointId, ...fields }: SaveValueInput,
): Promise<void> {
  const updatedAt = clock.getCurrentTime().toISOString();
  return store.commit(({ assetItems, valuePoints }) => {
    if (!findRecord(assetItems, fields.itemId)) {
      return {};
    }
    return {
      assetItems: updateRecord(assetItems, fields.itemId, { updatedAt }),
      valuePoints: upsertValuePoint(valuePoints, { ...fields, id: valuePointId ?? generateId() }),
    };
  });
}

export function deleteItemValue(
  { store }: Pick<ServiceContext, 'store'>,
  valuePointId: string,
): Promise<void> {
  return store.commit(({ valuePoints }) => ({
    valuePoints: removeRecord(valuePoints, valuePointId),
  }));
}
