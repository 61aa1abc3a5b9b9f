import { isUserAssigned } from '@/domain/cash-flow/baseCategory';
import { updateLinkedItem } from '@/domain/net-worth/updateLinkedItem';
import type { Categorizer } from '@/domain/statements/import/Categorizer';
import { updateTransactions } from '@/domain/transactions/partitions';
import type { AccountDetails } from '@/types/accounts';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { isNegativeAmount } from '@/utils/money';
import { getRecord, updateRecord } from '@/utils/records';

/**
 * A new currency relabels the account's amounts without converting them. A new type categorises
 * its inflows again, because an inflow is income on a current account and a repayment on a card.
 */
export function applyAccountDetails(
  snapshot: Snapshot,
  accountId: string,
  details: AccountDetails,
  categorizeRow: Categorizer,
): Snapshot {
  const { type, currency } = details;
  const previous = getRecord(snapshot.accounts, accountId);

  function recategorizeInflow(transaction: Transaction): Transaction {
    if (isNegativeAmount(transaction.amount) || isUserAssigned(transaction)) {
      return transaction;
    }
    const { baseCategory: _baseCategory, ...row } = transaction;
    const { categoryId, categorySource } = categorizeRow(row, type);
    return { ...row, categoryId, categorySource };
  }

  function updateRow(transaction: Transaction): Transaction {
    if (transaction.accountId !== accountId) {
      return transaction;
    }
    const row = currency === previous.currency ? transaction : { ...transaction, currency };
    return type === previous.type ? row : recategorizeInflow(row);
  }

  return {
    ...snapshot,
    accounts: updateRecord(snapshot.accounts, accountId, details),
    transactionsByMonth: updateTransactions(snapshot.transactionsByMonth, updateRow),
    ...updateLinkedItem(snapshot, previous, details),
  };
}
