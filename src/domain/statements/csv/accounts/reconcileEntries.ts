import sumBy from 'lodash/sumBy';
import type { ParsedAccount, Reconciliation } from '@/types/parsedStatement';
import { groupByDate } from '@/utils/dates';
import { negateAmount } from '@/utils/money';
import { fromThousandths, toThousandths, type BalanceChain } from '../../balanceChain';
import type { CsvEntry } from '../rows/readEntries';
import type { PrintedFigures } from './printedFigures';

type Balances = Pick<ParsedAccount, 'openingBalance' | 'closingBalance' | 'reconciliation'>;

function sumEntries(entries: readonly CsvEntry[]): number {
  return sumBy(entries, ({ amount }) => toThousandths(amount));
}

function toReconciliation(difference: number): Reconciliation {
  return difference === 0
    ? { status: 'matched' }
    : { status: 'mismatched', difference: fromThousandths(difference) };
}

function toBalances(opening: number, closing: number, difference: number): Balances {
  return {
    openingBalance: fromThousandths(opening),
    closingBalance: fromThousandths(closing),
    reconciliation: toReconciliation(difference),
  };
}

/**
 * Finds the opening balance from which every day ends on one of its printed balances. This covers
 * files that order the rows of a day freely, and files that repeat the day's closing balance.
 */
function reconcileByDay(entries: readonly CsvEntry[], balanceSign: number): Balances | null {
  let possibleOpenings: Set<number> | undefined;
  let checkedDayCount = 0;
  let total = 0;
  for (const dayEntries of groupByDate(entries)) {
    total += sumEntries(dayEntries);
    const openings = dayEntries.flatMap(({ balance }) =>
      balance === null ? [] : balanceSign * toThousandths(balance) - total,
    );
    if (openings.length > 0) {
      possibleOpenings = new Set(openings.filter((value) => possibleOpenings?.has(value) ?? true));
      checkedDayCount += 1;
    }
  }
  const [opening] = possibleOpenings ?? [];
  return opening === undefined || checkedDayCount < 2
    ? null
    : toBalances(opening, opening + total, 0);
}

function reconcileRunningBalance(
  entries: readonly CsvEntry[],
  chain: BalanceChain,
): Balances | null {
  const balances = toBalances(chain.opening, chain.closing, chain.difference);
  if (chain.breakCount === 0) {
    return chain.stepCount > 0
      ? balances
      : { ...balances, reconciliation: { status: 'unavailable' } };
  }
  // Some banks repeat the balance on the day of the export on every row.
  const isConstant = new Set(entries.map(({ balance }) => balance).filter(Boolean)).size === 1;
  return isConstant
    ? null
    : (reconcileByDay(entries, 1) ?? reconcileByDay(entries, -1) ?? balances);
}

/**
 * Checks `entries` against the running balance, the printed balances and the printed total, and
 * returns the first mismatch, else the first match. `printsDebtAsPositive` gives the sign of the
 * printed figures where the rows do not show it.
 */
export function reconcileEntries(
  entries: readonly CsvEntry[],
  chain: BalanceChain | null,
  { opening, closing, current, total }: PrintedFigures,
  printsDebtAsPositive: boolean,
): Balances {
  const running = chain && reconcileRunningBalance(entries, chain);
  if (running?.reconciliation.status === 'mismatched') {
    return running;
  }
  const lastBalance = closing ?? current?.amount ?? null;
  if (opening !== null && lastBalance !== null) {
    const rowTotal = sumEntries(entries);
    const [start, end] = [toThousandths(opening), toThousandths(lastBalance)];
    const defaultSign = printsDebtAsPositive ? -1 : 1;
    const matchingSign = [defaultSign, -defaultSign].find(
      (sign) => sign * (end - start) === rowTotal,
    );
    // A current balance can include later transactions, so it proves no mismatch.
    if (matchingSign !== undefined || closing !== null) {
      const sign = matchingSign ?? defaultSign;
      return toBalances(sign * start, sign * end, sign * (end - start) - rowTotal);
    }
  }
  const balances: Balances = running ?? {
    openingBalance: opening && printsDebtAsPositive ? negateAmount(opening) : opening,
    closingBalance: lastBalance && printsDebtAsPositive ? negateAmount(lastBalance) : lastBalance,
    reconciliation: { status: 'unavailable' },
  };
  if (total === null || balances.reconciliation.status === 'matched') {
    return balances;
  }
  const difference = Math.abs(toThousandths(total)) - Math.abs(sumEntries(entries));
  return { ...balances, reconciliation: toReconciliation(difference) };
}
