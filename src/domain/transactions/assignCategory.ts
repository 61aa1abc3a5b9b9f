import type { CategoryAssignment } from '@/types/categories';
import type { Transaction } from '@/types/transactions';

/** Also drops `baseCategory`; pattern detection applies a transfer or salary again where it fits. */
export function assignCategory(
  transaction: Transaction,
  { categoryId, categorySource }: CategoryAssignment,
): Transaction {
  const updated = { ...transaction, categoryId, categorySource };
  if (updated.baseCategory) {
    delete updated.baseCategory;
  }
  return updated;
}
