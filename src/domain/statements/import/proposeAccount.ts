import { createAccountName } from '@/domain/accounts/accountNames';
import type { Account, AccountType } from '@/types/accounts';
import type { StatementSection } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import { getDefaultCurrency } from './sectionCurrency';

export function getDefaultType({ accountType }: StatementSection): AccountType {
  return accountType ?? 'current';
}

/** Returns a new account for `section`, named differently from every one of `tables.accounts`. */
export function proposeAccount(
  tables: Pick<Snapshot, 'settings' | 'accounts'>,
  section: StatementSection,
  identity: Pick<Account, 'id' | 'createdAt'>,
): Account {
  const { bankProfile, layoutKey } = section.origin;
  const attributes = {
    bankId: bankProfile?.bankId ?? null,
    bankName: bankProfile?.displayName ?? null,
    type: getDefaultType(section),
    currency: getDefaultCurrency(tables, section),
    lastFourDigits: section.lastFourDigits,
  };
  return {
    ...identity,
    ...attributes,
    ...(layoutKey !== null && { layoutKey }),
    name: createAccountName(attributes, bankProfile, tables.accounts),
  };
}
