import type { ParsedAccount } from '@/types/parsedStatement';
import { negateAmount } from '@/utils/money';

/** Negates the balances together with the rows, so that the reconciliation still holds. */
export function flipAccountSigns(account: ParsedAccount): ParsedAccount {
  const { openingBalance, closingBalance, reconciliation, rows } = account;
  return {
    ...account,
    openingBalance: openingBalance && negateAmount(openingBalance),
    closingBalance: closingBalance && negateAmount(closingBalance),
    rows: rows.map((row) => ({ ...row, amount: negateAmount(row.amount) })),
    reconciliation:
      reconciliation.status === 'mismatched'
        ? { ...reconciliation, difference: negateAmount(reconciliation.difference) }
        : reconciliation,
  };
}
