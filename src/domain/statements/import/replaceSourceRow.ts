import { isUserAssigned } from '@/domain/cash-flow/baseCategory';
import type { Categorizer } from '@/domain/statements/import/Categorizer';
import type { HashedRow } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { getRecord } from '@/utils/records';

/**
 * Gives `transaction` the date, text and hash of `row`, its version in the other format.
 * The merchant and the category follow the text, unless the user or a rule set them.
 */
export function replaceSourceRow(
  { accounts, merchantAliases }: Pick<Snapshot, 'accounts' | 'merchantAliases'>,
  transaction: Transaction,
  row: HashedRow,
  categorizeRow: Categorizer,
): Transaction {
  const accountType = getRecord(accounts, transaction.accountId).type;
  const { merchant, categoryId, categorySource } = categorizeRow(row, accountType);
  const isRenamed =
    transaction.merchant !== categorizeRow(transaction, accountType).merchant ||
    merchantAliases.some(({ alias }) => alias === transaction.merchant);
  const replacement = {
    ...transaction,
    date: row.date,
    description: row.description,
    payee: row.payee,
    typeLabel: row.typeLabel,
    hash: row.hash,
    merchant: isRenamed ? transaction.merchant : merchant,
  };
  if (isUserAssigned(transaction)) {
    return replacement;
  }
  delete replacement.baseCategory;
  return { ...replacement, categoryId, categorySource };
}
