import type { Account, AccountType } from '@/types/accounts';
import type { BankProfile } from '@/types/banks';
import { foldText } from '@/utils/text';

export const MAX_ACCOUNT_NAME_LENGTH = 60;

const NAME_PARTS: Record<AccountType, { suffix: string; genericName: string }> = {
  current: { suffix: 'Current', genericName: 'Current account' },
  savings: { suffix: 'Savings', genericName: 'Savings account' },
  credit_card: { suffix: 'Card', genericName: 'Credit card' },
  loan: { suffix: 'Loan', genericName: 'Loan' },
};

function findAccountByName(accounts: readonly Account[], name: string): Account | undefined {
  return accounts.find((account) => foldText(account.name) === foldText(name.trim()));
}

/** Returns `Monzo Current`, followed by a currency, last digits or a number when that is taken. */
export function createAccountName(
  account: Pick<Account, 'type' | 'currency' | 'lastFourDigits'>,
  bankProfile: BankProfile | null,
  otherAccounts: readonly Account[],
): string {
  const { suffix, genericName } = NAME_PARTS[account.type];
  const bankName = bankProfile?.shortName ?? bankProfile?.displayName;
  const baseName = bankName ? `${bankName} ${suffix}` : genericName;
  const sameNameAccount = findAccountByName(otherAccounts, baseName);
  if (!sameNameAccount) {
    return baseName;
  }
  const qualifier =
    sameNameAccount.currency === account.currency ? account.lastFourDigits : account.currency;
  let name = qualifier ? `${baseName} ${qualifier}` : baseName;
  for (let number = 2; findAccountByName(otherAccounts, name); number += 1) {
    name = `${baseName} ${number}`;
  }
  return name;
}

/** Returns the message to show beside the field, or undefined when `name` is valid. */
export function validateAccountName(
  name: string,
  otherAccounts: readonly Account[],
): string | undefined {
  if (name.trim() === '') {
    return 'Enter a name.';
  }
  return findAccountByName(otherAccounts, name) ? 'Another account has this name.' : undefined;
}
