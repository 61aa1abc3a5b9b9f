import { getAccountCoverage } from '@/domain/cash-flow/coverage';
import { calculateTotals } from '@/domain/cash-flow/totals';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { Account } from '@/types/accounts';
import type { Insight } from '@/types/insights';
import type { DateRange } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { addDaysToDate, countDaysBetween, getMonthOfDate, getMonthRange } from '@/utils/dates';
import { formatDateRange, formatMonth } from '@/utils/formatDate';
import { Decimal, ZERO } from '@/utils/money';
import { calculateBalance, sumImportedRows } from '../calculateBalance';
import { getTrailingRange, type InsightContext } from '../insightContext';

/** The length of the shortest month. */
const MIN_GAP_DAYS = 28;

function countDays({ start, end }: DateRange): number {
  return countDaysBetween(start, end) + 1;
}

function listCoverageGaps(coverage: readonly DateRange[]): DateRange[] {
  return coverage.flatMap(({ end }, index) => {
    const next = coverage[index + 1];
    return next ? [{ start: addDaysToDate(end, 1), end: addDaysToDate(next.start, -1) }] : [];
  });
}

/** True when the balances on both sides show that no money moved during `gap`. */
function isBalanceUnchanged(snapshot: Snapshot, accountId: string, gap: DateRange): boolean {
  const dayBefore = addDaysToDate(gap.start, -1);
  const dayAfter = addDaysToDate(gap.end, 1);
  const balanceBefore = calculateBalance(snapshot, accountId, dayBefore);
  const balanceAfter = calculateBalance(snapshot, accountId, dayAfter);
  const knownChange = sumImportedRows(snapshot, accountId, dayBefore, dayAfter);
  return balanceBefore !== null && balanceAfter?.equals(balanceBefore.plus(knownChange)) === true;
}

/** Extrapolates from the account's last month before `gap`. */
function estimateMissingSpend(snapshot: Snapshot, accountId: string, gap: DateRange): Decimal {
  const sampleRange = getTrailingRange(addDaysToDate(gap.start, -1), 1);
  const rows = listTransactionsInRange(snapshot.transactionsByMonth, sampleRange).filter(
    (row) => row.accountId === accountId,
  );
  const dailySpend = calculateTotals(snapshot, rows).spend.dividedBy(countDays(sampleRange));
  return Decimal.max(dailySpend.times(countDays(gap)), ZERO).toSignificantDigits(2);
}

function describeGap(context: InsightContext, account: Account, gap: DateRange): Insight {
  const month = getMonthOfDate(gap.start);
  const { start, end } = getMonthRange(month);
  const isWholeMonth = start === gap.start && end === gap.end;
  const period = isWholeMonth ? formatMonth(month, 'longMonthYear') : formatDateRange(gap);
  const missingSpend = estimateMissingSpend(context.snapshot, account.id, gap);
  const consequence = missingSpend.isZero()
    ? 'your figures for that time are incomplete'
    : `about ${context.formatAmount(missingSpend)} of spending may be missing from your figures`;
  return {
    id: `statement_gap:${account.id}:${gap.start}`,
    kind: 'statement_gap',
    merchant: null,
    amountAtStake: missingSpend,
    title: `${account.name} has a missing statement`,
    message: `Nothing covers ${period}, so ${consequence}.`,
    link: { type: 'import' },
  };
}

export function detectMissingMonths(context: InsightContext): Insight[] {
  const { snapshot, range } = context;
  return snapshot.accounts
    .filter(({ type }) => type !== 'loan')
    .flatMap((account) =>
      listCoverageGaps(getAccountCoverage(snapshot, account.id))
        .filter((gap) => gap.end >= range.start && countDays(gap) >= MIN_GAP_DAYS)
        .filter((gap) => !isBalanceUnchanged(snapshot, account.id, gap))
        .map((gap) => describeGap(context, account, gap)),
    );
}
