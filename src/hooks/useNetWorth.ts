import { useMemo } from 'react';
import type { NetWorthTables } from '@/domain/net-worth/itemValues';
import {
  addAccountItems,
  deleteItem,
  deleteItemValue,
  saveItem,
  saveItemValue,
  type SaveItemInput,
  type SaveValueInput,
} from '@/services/netWorth';
import type { AssetItem } from '@/types/netWorth';
import { findRecord } from '@/utils/records';
import { useServiceMutation, type ServiceMutation } from './useService';
import { useTable } from './useStore';

/** Keeps its identity across commits to other tables, such as a transaction edit. */
export function useNetWorthTables(): NetWorthTables {
  const settings = useTable('settings');
  const fxRates = useTable('fxRates');
  const accounts = useTable('accounts');
  const statements = useTable('statements');
  const assetItems = useTable('assetItems');
  const valuePoints = useTable('valuePoints');
  return useMemo(
    () => ({ settings, fxRates, accounts, statements, assetItems, valuePoints }),
    [settings, fxRates, accounts, statements, assetItems, valuePoints],
  );
}

export function useAssetItem(itemId: string): AssetItem | undefined {
  return findRecord(useTable('assetItems'), itemId);
}

export function useSaveItem(): ServiceMutation<SaveItemInput, string> {
  return useServiceMutation(saveItem);
}

export function useDeleteItem(): ServiceMutation<string> {
  return useServiceMutation(deleteItem);
}

export function useAddAccountItems(): ServiceMutation<readonly string[]> {
  return useServiceMutation(addAccountItems);
}

export function useSaveItemValue(): ServiceMutation<SaveValueInput> {
  return useServiceMutation(saveItemValue);
}

export function useDeleteItemValue(): ServiceMutation<string> {
  return useServiceMutation(deleteItemValue);
}
