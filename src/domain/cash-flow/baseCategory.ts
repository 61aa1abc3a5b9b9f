import type { CategoryAssignment, CategoryKind } from '@/types/categories';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { findRecord } from '@/utils/records';

export function isUserAssigned({ categorySource }: CategoryAssignment): boolean {
  return categorySource === 'user' || categorySource === 'rule';
}

/** The assignment before pattern detection. Reading only this keeps detection free of history. */
export function getBaseCategory(transaction: Transaction): CategoryAssignment {
  return transaction.baseCategory ?? transaction;
}

export function getBaseKind(
  { categories }: Pick<Snapshot, 'categories'>,
  transaction: Transaction,
): CategoryKind {
  return findRecord(categories, getBaseCategory(transaction).categoryId)?.kind ?? 'expense';
}
