import maxBy from 'lodash/maxBy';
import reject from 'lodash/reject';
import { listAccountStatements } from '@/domain/accounts/accountStatements';
import type { Account } from '@/types/accounts';
import type { StatementSection } from '@/types/statementImport';
import type { Snapshot } from '@/types/store';
import { Decimal } from '@/utils/money';
import type { GetMerchant } from './findCrossFormatDuplicates';
import { partitionDuplicateRows } from './partitionDuplicateRows';
import { getDefaultType } from './proposeAccount';
import { holdsMostRows, indicatesAnotherAccount, measureRowOverlap } from './rowOverlap';
import { allowsCurrency, getDefaultCurrency } from './sectionCurrency';

type Tables = Pick<Snapshot, 'settings' | 'accounts' | 'statements' | 'transactionsByMonth'>;

/**
 * Null when either side is unknown. The digits of the account's statements count too, because a
 * replaced card has new ones. A bank may print fewer than four digits in one format.
 */
function hasSameDigits(
  tables: Tables,
  account: Account,
  section: StatementSection,
): boolean | null {
  const fileDigits = section.lastFourDigits;
  if (account.lastFourDigits === null || fileDigits === null) {
    return null;
  }
  return [account, ...listAccountStatements(tables, account.id)]
    .flatMap(({ lastFourDigits }) => lastFourDigits ?? [])
    .some((digits) => digits.endsWith(fileDigits) || fileDigits.endsWith(digits));
}

/** Null when either side is unknown. */
function hasSameBank({ bankId }: Account, { origin }: StatementSection): boolean | null {
  return bankId && origin.bankProfile ? bankId === origin.bankProfile.bankId : null;
}

function findOnlyAccount(accounts: readonly Account[]): Account | undefined {
  return accounts.length === 1 ? accounts[0] : undefined;
}

/** Where the file states no bank, type or currency, an earlier file of the same layout stands in. */
function hasSameAttributes(tables: Tables, account: Account, section: StatementSection): boolean {
  const hasSameLayout = [account, ...listAccountStatements(tables, account.id)].some(
    ({ layoutKey }) => layoutKey !== null && layoutKey === section.origin.layoutKey,
  );
  return (
    (hasSameBank(account, section) ?? hasSameLayout) &&
    (account.type === getDefaultType(section) || (section.accountType === null && hasSameLayout)) &&
    (account.currency === getDefaultCurrency(tables, section) ||
      (allowsCurrency(section, account.currency) && hasSameLayout))
  );
}

/** True when the file opens at a balance, other than zero, that a statement like it closed with. */
function matchesEarlierClosingBalance(
  tables: Tables,
  account: Account,
  section: StatementSection,
): boolean {
  const { openingBalance, period, origin } = section;
  return (
    openingBalance !== null &&
    !new Decimal(openingBalance).isZero() &&
    allowsCurrency(section, account.currency) &&
    listAccountStatements(tables, account.id).some(
      ({ closingBalance, periodEnd, layoutKey }) =>
        closingBalance === openingBalance &&
        periodEnd <= period.start &&
        layoutKey === origin.layoutKey,
    )
  );
}

function findAccountByContents(
  tables: Tables,
  accounts: readonly Account[],
  section: StatementSection,
  getMerchant: GetMerchant,
): Account | undefined {
  const overlaps = accounts.map((account) => {
    const rows = partitionDuplicateRows(tables, section, account.id, getMerchant);
    return { account, ...measureRowOverlap(tables, account.id, rows) };
  });
  const candidates = reject(overlaps, indicatesAnotherAccount).map(({ account }) => account);
  return (
    maxBy(overlaps.filter(holdsMostRows), 'heldCount')?.account ??
    findOnlyAccount(
      candidates.filter((account) => matchesEarlierClosingBalance(tables, account, section)),
    ) ??
    findOnlyAccount(candidates.filter((account) => hasSameAttributes(tables, account, section)))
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
      hasSameBank(account, section) !== false && hasSameDigits(tables, account, section) !== false,
  );
  // One account number can hold a balance in each of several currencies.
  const accountsWithSameDigits = possibleAccounts.filter(
    (account) =>
      hasSameDigits(tables, account, section) && allowsCurrency(section, account.currency),
  );
  return (
    findOnlyAccount(accountsWithSameDigits) ??
    findAccountByContents(tables, possibleAccounts, section, getMerchant)
  );
}
