import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { convertToHome } from '@/domain/currency/convertToHome';
import type { CurrencyCode, DecimalString, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { sumAmounts, type Decimal } from '@/utils/money';
import { listAccountStatements } from './accountStatements';

interface AccountBalance {
  amount: DecimalString;
  date: IsoDate;
}

interface TotalBalance {
  /** In the home currency. */
  amount: Decimal;
  /** The accounts that have both a balance and a rate. */
  accountCount: number;
  missingCurrencies: CurrencyCode[];
}

/** Undefined when none of the account's statements has a closing balance. */
export function findLatestBalance(
  tables: Pick<Snapshot, 'statements'>,
  accountId: string,
): AccountBalance | undefined {
  const balances = listAccountStatements(tables, accountId).flatMap(
    ({ closingBalance, periodEnd }) =>
      closingBalance === null ? [] : { amount: closingBalance, date: periodEnd },
  );
  return sortBy(balances, 'date').at(-1);
}

export function calculateTotalBalance(
  tables: Pick<Snapshot, 'accounts' | 'statements' | 'settings' | 'fxRates'>,
): TotalBalance {
  const balances = tables.accounts.flatMap(({ id, currency }) => {
    const balance = findLatestBalance(tables, id);
    return balance ? { currency, homeAmount: convertToHome(tables, balance.amount, currency) } : [];
  });
  const homeAmounts = balances.flatMap(({ homeAmount }) => homeAmount ?? []);
  return {
    amount: sumAmounts(homeAmounts),
    accountCount: homeAmounts.length,
    missingCurrencies: uniq(
      balances.filter(({ homeAmount }) => homeAmount === null).map(({ currency }) => currency),
    ),
  };
}
