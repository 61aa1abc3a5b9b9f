import maxBy from 'lodash/maxBy';
import { listAccountStatements } from '@/domain/accounts/accountStatements';
import type { Account } from '@/types/accounts';
import type { StatementSection } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import { measureOverlap } from './measureOverlap';
import { partitionDuplicateRows, type GetMerchant } from './partitionDuplicateRows';
import { getDefaultCurrency, getDefaultType } from './proposeAccount';

type Tables = Pick<Snapshot, 'settings' | 'accounts' | 'statements' | 'transactionsByMonth'>;

/** Null when either side is unknown. A bank may print fewer than four digits in one format. */
function hasSameDigits(account: Account, { lastFourDigits }: StatementSection): boolean | null {
  if (account.lastFourDigits === null || lastFourDigits === null) {
    return null;
  }
  return (
    account.lastFourDigits.endsWith(lastFourDigits) ||
    lastFourDigits.endsWith(account.lastFourDigits)
  );
}

/** Null when either side is unknown. */
function hasSameBank({ bankId }: Account, { origin }: StatementSection): boolean | null {
  return bankId && origin.bankProfile ? bankId === origin.bankProfile.bankId : null;
}

function findOnlyAccount(accounts: readonly Account[]): Account | undefined {
  return accounts.length === 1 ? accounts[0] : undefined;
}

function findAccountHoldingRows(
  tables: Tables,
  accounts: readonly Account[],
  section: StatementSection,
  getMerchant: GetMerchant,
): Account | undefined {
  const overlaps = accounts.map((account) => {
    const rows = partitionDuplicateRows(tables, section, account.id, getMerchant);
    return { account, ...measureOverlap(tables, account.id, rows) };
  });
  const majorities = overlaps.filter(({ heldCount, missingCount }) => heldCount > missingCount);
  return maxBy(majorities, 'heldCount')?.account;
}

/** Where the file states no bank, type or currency, an earlier file of the same layout stands in. */
function hasSameAttributes(tables: Tables, account: Account, section: StatementSection): boolean {
  const hasSameLayout = listAccountStatements(tables, account.id).some(
    ({ layoutKey }) => layoutKey !== null && layoutKey === section.origin.layoutKey,
  );
  return (
    (hasSameBank(account, section) ?? hasSameLayout) &&
    (account.type === getDefaultType(section) || (section.accountType === null && hasSameLayout)) &&
    (account.currency === getDefaultCurrency(tables, section) ||
      (section.currency === null && hasSameLayout))
  );
}

/** Returns the stored account that `section` belongs to, or undefined when it needs a new one. */
export function findTargetAccount(
  tables: Tables,
  section: StatementSection,
  getMerchant: GetMerchant,
): Account | undefined {
  const possibleAccounts = tables.accounts.filter(
    (account) =>
      hasSameBank(account, section) !== false && hasSameDigits(account, section) !== false,
  );
  // One account number can hold a balance in each of several currencies.
  const accountsWithSameDigits = possibleAccounts.filter(
    (account) =>
      hasSameDigits(account, section) &&
      (section.currency === null || section.currency === account.currency),
  );
  return (
    findOnlyAccount(accountsWithSameDigits) ??
    findAccountHoldingRows(tables, possibleAccounts, section, getMerchant) ??
    findOnlyAccount(
      possibleAccounts.filter((account) => hasSameAttributes(tables, account, section)),
    )
  );
}
