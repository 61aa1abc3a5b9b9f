import { recomputeRowPatterns } from '@/domain/patterns/recomputePatterns';
import { applyRules } from '@/domain/rules/applyRules';
import {
  applyTransactionChanges,
  type TransactionChanges,
} from '@/domain/transactions/editTransaction';
import { reinsertTransaction, removeTransaction } from '@/domain/transactions/removeTransaction';
import { applyMerchantAlias } from '@/domain/transactions/renameMerchant';
import type { MerchantAlias } from '@/types/categories';
import type { ServiceContext } from '@/types/dependencies';
import type { Transaction, TransactionKey } from '@/types/transactions';

type StoreContext = Pick<ServiceContext, 'store'>;

export interface TransactionEdit {
  key: TransactionKey;
  changes: TransactionChanges;
}

export function editTransaction(
  { store }: StoreContext,
  { key, changes }: TransactionEdit,
): Promise<void> {
  return store.commit((snapshot) => applyTransactionChanges(snapshot, key, changes));
}

/** The rules for the new name apply to the renamed rows, as they will to later imports. */
export function renameMerchant(
  { store, locale }: Pick<ServiceContext, 'store' | 'locale'>,
  rename: MerchantAlias,
): Promise<void> {
  return store.commit((snapshot) =>
    applyRules(applyMerchantAlias(snapshot, rename), locale.regionCode),
  );
}

export function deleteTransaction(
  { store }: StoreContext,
  transaction: Transaction,
): Promise<void> {
  return store.commit((snapshot) =>
    recomputeRowPatterns(removeTransaction(snapshot, transaction), [transaction]),
  );
}

export function restoreTransaction(
  { store }: StoreContext,
  transaction: Transaction,
): Promise<void> {
  return store.commit((snapshot) =>
    recomputeRowPatterns(reinsertTransaction(snapshot, transaction), [transaction]),
  );
}
