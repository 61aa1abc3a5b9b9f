import sortBy from 'lodash/sortBy';
import type { ParsedAccount, Reconciliation } from '@/types/parsedStatement';
import { sumAmounts, toDecimalString } from '@/utils/money';

function isCompatible(first: ParsedAccount, second: ParsedAccount): boolean {
  return (['accountType', 'currency', 'lastFourDigits'] as const).every(
    (field) => first[field] === null || second[field] === null || first[field] === second[field],
  );
}

function continuesAccount(earlier: ParsedAccount, later: ParsedAccount): boolean {
  const isLater = (earlier.rows.at(-1)?.date ?? '') <= (later.rows[0]?.date ?? '');
  const carriesBalance =
    earlier.closingBalance !== null && earlier.closingBalance === later.openingBalance;
  const hasSameNumber =
    earlier.lastFourDigits !== null && earlier.lastFourDigits === later.lastFourDigits;
  return isLater && isCompatible(earlier, later) && (carriesBalance || hasSameNumber);
}

function mergeReconciliations(reconciliations: readonly Reconciliation[]): Reconciliation {
  const differences = reconciliations.flatMap((item) =>
    item.status === 'mismatched' ? item.difference : [],
  );
  if (differences.length > 0) {
    return { status: 'mismatched', difference: toDecimalString(sumAmounts(differences)) };
  }
  return {
    status: reconciliations.every(({ status }) => status === 'matched') ? 'matched' : 'unavailable',
  };
}

function mergeAccountPeriods(periods: [ParsedAccount, ...ParsedAccount[]]): ParsedAccount {
  const [first] = periods;
  const last = periods.at(-1) ?? first;
  return {
    ...first,
    printedPeriod: first.printedPeriod &&
      last.printedPeriod && { start: first.printedPeriod.start, end: last.printedPeriod.end },
    closingBalance: last.closingBalance,
    rows: periods.flatMap(({ rows }) => rows),
    reconciliation: mergeReconciliations(periods.map(({ reconciliation }) => reconciliation)),
  };
}

/** Joins the consecutive periods of one account, as in a file of twelve monthly statements. */
export function mergeAccounts(accounts: readonly ParsedAccount[]): ParsedAccount[] {
  const groups: [ParsedAccount, ...ParsedAccount[]][] = [];
  for (const account of sortBy(accounts, ({ rows }) => rows[0]?.date)) {
    const group = groups.findLast((periods) =>
      continuesAccount(periods.at(-1) ?? periods[0], account),
    );
    if (group) {
      group.push(account);
    } else {
      groups.push([account]);
    }
  }
  return sortBy(groups, ([first]) => accounts.indexOf(first)).map(mergeAccountPeriods);
}
