import { createCategorizer } from '@/domain/categorization/createCategorizer';
import { recomputeRowPatterns } from '@/domain/patterns/recomputePatterns';
import { applyRules } from '@/domain/rules/applyRules';
import { addTransactions } from '@/domain/transactions/partitions';
import type { Account } from '@/types/accounts';
import type { CategoryAssignment } from '@/types/categories';
import type { ServiceContext } from '@/types/dependencies';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { getRecord } from '@/utils/records';

type ManualContext = Pick<ServiceContext, 'store' | 'generateId' | 'clock' | 'locale'>;

export const CASH_ACCOUNT_NAME = 'Cash';

export interface ManualTransactionInput extends Pick<
  Transaction,
  'date' | 'merchant' | 'amount' | 'note'
> {
  /** Null creates the cash account. */
  accountId: string | null;
  /** Null categorises the row as an import would. */
  categoryId: string | null;
}

function createCashAccount({ generateId, clock }: ManualContext, { settings }: Snapshot): Account {
  return {
    id: generateId(),
    name: CASH_ACCOUNT_NAME,
    bankId: null,
    bankName: null,
    currency: settings.homeCurrency,
    type: 'current',
    lastFourDigits: null,
    createdAt: clock.getCurrentTime().toISOString(),
  };
}

export function addManualTransaction(
  context: ManualContext,
  { accountId, categoryId, ...fields }: ManualTransactionInput,
): Promise<void> {
  return context.store.commit((snapshot) => {
    const { regionCode } = context.locale;
    const account = accountId
      ? getRecord(snapshot.accounts, accountId)
      : createCashAccount(context, snapshot);
    const row = { ...fields, description: fields.merchant };
    const assignment: CategoryAssignment = categoryId
      ? { categoryId, categorySource: 'user' }
      : createCategorizer({ ...snapshot, rules: [] }, regionCode)(row, account.type);
    const id = context.generateId();
    const transaction: Transaction = {
      ...row,
      id,
      hash: id,
      accountId: account.id,
      statementIds: [],
      currency: account.currency,
      categoryId: assignment.categoryId,
      categorySource: assignment.categorySource,
      excluded: false,
    };
    const accounts = accountId ? snapshot.accounts : [...snapshot.accounts, account];
    const transactionsByMonth = addTransactions(snapshot.transactionsByMonth, [transaction]);
    const categorized = applyRules({ ...snapshot, accounts, transactionsByMonth }, regionCode);
    return recomputeRowPatterns(categorized, [transaction]);
  });
}
