import type { Account } from '@/types/accounts';
import type { ItemFields, ItemValue } from '@/types/netWorth';
import type { Snapshot } from '@/types/store';
import { listStatementValues } from './itemValues';

interface AccountSuggestion {
  account: Account;
  /** The latest closing balance. For a card or a loan, the amount owed. */
  latestValue: ItemValue;
}

/** Returns the fields of an item that follows `account`. */
export function getLinkedItemFields({ id, name, type, currency }: Account): ItemFields {
  const isDebt = type === 'credit_card' || type === 'loan';
  return { name, kind: isDebt ? 'debt' : 'cash_account', currency, isDebt, linkedAccountId: id };
}

/** An account links to one item at most, so its balance is never counted twice. */
export function listUnlinkedAccounts({
  accounts,
  assetItems,
}: Pick<Snapshot, 'accounts' | 'assetItems'>): Account[] {
  return accounts.filter(({ id }) => !assetItems.some((item) => item.linkedAccountId === id));
}

/** Lists the imported accounts that have a balance and no item. */
export function listAccountSuggestions(
  tables: Pick<Snapshot, 'accounts' | 'assetItems' | 'statements'>,
): AccountSuggestion[] {
  return listUnlinkedAccounts(tables).flatMap((account) => {
    const latestValue = listStatementValues(tables, getLinkedItemFields(account)).at(-1);
    return latestValue ? { account, latestValue } : [];
  });
}
