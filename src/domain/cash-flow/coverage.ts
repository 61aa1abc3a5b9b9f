import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import { listTransactionMonths } from '@/domain/transactions/partitions';
import type { Account, AccountType, Statement } from '@/types/accounts';
import type { DateRange, IsoDate, IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { countDaysBetween, getMonthOfDate, getMonthRange } from '@/utils/dates';
import { memoizeByIdentity } from '@/utils/memoize';
import { findRecord } from '@/utils/records';

type CoverageTables = Pick<Snapshot, 'accounts' | 'statements'>;

const MAX_EXTENSION_DAYS = 5;

/** An account whose statements end this long before the latest imported date counts as closed. */
const CLOSED_ACCOUNT_DAYS = 92;

/** These accounts can go weeks without a row. */
const LOW_ACTIVITY_ACCOUNT_TYPES: readonly AccountType[] = ['savings', 'loan'];

function getStatementCoverage(statement: Statement, accountType: AccountType): DateRange {
  const { periodStart, periodEnd, hasPrintedPeriod } = statement;
  if (hasPrintedPeriod) {
    return { start: periodStart, end: periodEnd };
  }
  const maxDays = LOW_ACTIVITY_ACCOUNT_TYPES.includes(accountType) ? Infinity : MAX_EXTENSION_DAYS;
  const monthStart = getMonthRange(getMonthOfDate(periodStart)).start;
  const monthEnd = getMonthRange(getMonthOfDate(periodEnd)).end;
  return {
    start: countDaysBetween(monthStart, periodStart) <= maxDays ? monthStart : periodStart,
    end: countDaysBetween(periodEnd, monthEnd) <= maxDays ? monthEnd : periodEnd,
  };
}

function mergeRanges(ranges: readonly DateRange[]): DateRange[] {
  const mergedRanges: DateRange[] = [];
  for (const { start, end } of sortBy(ranges, (range) => range.start)) {
    const previous = mergedRanges.at(-1);
    if (!previous || countDaysBetween(previous.end, start) > 1) {
      mergedRanges.push({ start, end });
    } else if (end > previous.end) {
      previous.end = end;
    }
  }
  return mergedRanges;
}

const indexStatements = memoizeByIdentity((statements: readonly Statement[]) => {
  const statementsByAccountId = groupBy(statements, ({ accountId }) => accountId);
  return memoizeByIdentity((account: Account) => {
    const ownStatements = statementsByAccountId[account.id] ?? [];
    return {
      ranges: mergeRanges(ownStatements.map((item) => getStatementCoverage(item, account.type))),
      lastImportedDate: max(ownStatements.map(({ periodEnd }) => periodEnd)),
    };
  });
});

/** Lists the disjoint ranges that the account's statements cover, oldest first. */
export function getAccountCoverage(tables: CoverageTables, accountId: string): DateRange[] {
  const account = findRecord(tables.accounts, accountId);
  return account ? indexStatements(tables.statements)(account).ranges : [];
}

/** Ignores loan accounts, whose rows count nowhere. */
export function getLatestImportedDate({ accounts, statements }: CoverageTables): IsoDate | null {
  const lastDates = accounts
    .filter(({ type }) => type !== 'loan')
    .map((account) => indexStatements(statements)(account).lastImportedDate);
  return max(lastDates) ?? null;
}

/** An account is in use from its first statement onwards, or until its last one if it is closed. */
export function listAccountsInUse(tables: CoverageTables, range: DateRange): Account[] {
  const latestDate = getLatestImportedDate(tables);
  return tables.accounts.filter(({ id, type }) => {
    const coverage = getAccountCoverage(tables, id);
    const start = coverage[0]?.start;
    const end = coverage.at(-1)?.end;
    if (type === 'loan' || !start || !end || !latestDate || start > range.end) {
      return false;
    }
    return end >= range.start || countDaysBetween(end, latestDate) <= CLOSED_ACCOUNT_DAYS;
  });
}

/** Lists the accounts in use whose statements miss at least one day of `range`. */
export function listUncoveredAccounts(tables: CoverageTables, range: DateRange): Account[] {
  return listAccountsInUse(tables, range).filter(({ id }) =>
    getAccountCoverage(tables, id).every(
      ({ start, end }) => start > range.start || end < range.end,
    ),
  );
}

export function isRangeComplete(tables: CoverageTables, range: DateRange): boolean {
  return (
    listAccountsInUse(tables, range).length > 0 && listUncoveredAccounts(tables, range).length === 0
  );
}

export function isMonthComplete(tables: CoverageTables, month: IsoMonth): boolean {
  return isRangeComplete(tables, getMonthRange(month));
}

/** Lists the complete months that have transactions, oldest first. */
export function listCompleteMonths(
  tables: CoverageTables & Pick<Snapshot, 'transactionsByMonth'>,
): IsoMonth[] {
  return listTransactionMonths(tables.transactionsByMonth).filter((month) =>
    isMonthComplete(tables, month),
  );
}
