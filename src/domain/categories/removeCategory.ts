import { REQUIRED_CATEGORY_IDS, UNCATEGORIZED_ASSIGNMENT } from '@/constants/categories';
import { assignCategory } from '@/domain/transactions/assignCategory';
import { updateTransactions } from '@/domain/transactions/partitions';
import type { Snapshot } from '@/types/store';
import { removeRecord } from '@/utils/records';

/** Moves the category's rows to Uncategorised, and deletes its rules and cached model replies. */
export function removeCategory(snapshot: Snapshot, categoryId: string): Snapshot {
  if (REQUIRED_CATEGORY_IDS.includes(categoryId)) {
    throw new Error(`categoryId "${categoryId}" is required and cannot be deleted`);
  }
  return {
    ...snapshot,
    categories: removeRecord(snapshot.categories, categoryId),
    rules: snapshot.rules.filter((rule) => rule.categoryId !== categoryId),
    modelCategories: snapshot.modelCategories.filter((reply) => reply.categoryId !== categoryId),
    transactionsByMonth: updateTransactions(snapshot.transactionsByMonth, (row) =>
      (row.baseCategory ?? row).categoryId === categoryId
        ? assignCategory(row, UNCATEGORIZED_ASSIGNMENT)
        : row,
    ),
  };
}
