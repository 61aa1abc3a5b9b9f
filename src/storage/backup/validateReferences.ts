import { REQUIRED_CATEGORY_IDS } from '@/constants/categories';
import type { Checkpoint } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { mapInChunks } from '@/utils/chunks';
import { BackupError } from './BackupError';

interface IdIndex {
  addId: (id: string) => void;
  /** Accepts null and undefined, which are unset optional references. */
  requireId: (id: string | null | undefined) => void;
}

function createIdIndex(tableName: string, records: readonly { id: string }[] = []): IdIndex {
  const ids = new Set<string>();
  const index: IdIndex = {
    addId: (id) => {
      if (ids.has(id)) {
        throw new BackupError('damaged', `table "${tableName}" has a duplicate ID`);
      }
      ids.add(id);
    },
    requireId: (id) => {
      if (typeof id === 'string' && !ids.has(id)) {
        throw new BackupError('damaged', `table "${tableName}" lacks a referenced record`);
      }
    },
  };
  records.forEach(({ id }) => index.addId(id));
  return index;
}

/**
 * Rejects with a `BackupError` for a duplicate ID or a foreign key without its record. The user's
 * transfer and subscription decisions and the model's cached replies are exempt: they may outlive
 * the records that they name, and their readers ignore them then.
 */
export async function validateReferences(
  snapshot: Snapshot,
  checkpoint: Checkpoint,
): Promise<void> {
  const accounts = createIdIndex('accounts', snapshot.accounts);
  const statements = createIdIndex('statements', snapshot.statements);
  const categories = createIdIndex('categories', snapshot.categories);
  const assetItems = createIdIndex('assetItems', snapshot.assetItems);
  const chatThreads = createIdIndex('chatThreads', snapshot.chatThreads);
  const transactions = createIdIndex('transactions');
  const partitions = Object.values(snapshot.transactionsByMonth);
  for (const partition of partitions) {
    await mapInChunks(partition, ({ id }) => transactions.addId(id), checkpoint);
  }
  for (const tableName of ['rules', 'subscriptions', 'valuePoints', 'chatMessages'] as const) {
    // Nothing refers to these tables; indexing them checks that their IDs are unique.
    createIdIndex(tableName, snapshot[tableName]);
  }

  REQUIRED_CATEGORY_IDS.forEach(categories.requireId);
  accounts.requireId(snapshot.salary?.accountId);
  snapshot.statements.forEach(({ accountId }) => accounts.requireId(accountId));
  snapshot.rules.forEach(({ categoryId }) => categories.requireId(categoryId));
  snapshot.assetItems.forEach(({ linkedAccountId }) => accounts.requireId(linkedAccountId));
  snapshot.valuePoints.forEach(({ itemId }) => assetItems.requireId(itemId));
  snapshot.chatMessages.forEach(({ threadId }) => chatThreads.requireId(threadId));
  snapshot.subscriptions.forEach(({ accountId, categoryId }) => {
    accounts.requireId(accountId);
    categories.requireId(categoryId);
  });
  for (const partition of partitions) {
    await mapInChunks(
      partition,
      (transaction) => {
        accounts.requireId(transaction.accountId);
        transaction.statementIds.forEach(statements.requireId);
        categories.requireId(transaction.categoryId);
        categories.requireId(transaction.baseCategory?.categoryId);
        transactions.requireId(transaction.transferCounterpart?.id);
        accounts.requireId(transaction.transferCounterpart?.accountId);
      },
      checkpoint,
    );
  }
}
