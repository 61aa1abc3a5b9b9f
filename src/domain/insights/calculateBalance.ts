import minBy from 'lodash/minBy';
import { getAccountCoverage } from '@/domain/cash-flow/coverage';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { countDaysBetween, isDateInRange } from '@/utils/dates';
import { sumAmounts, type Decimal } from '@/utils/money';

/** Sums the account's imported rows after `start`, up to and including `end`. */
export function sumImportedRows(
  snapshot: Snapshot,
  accountId: string,
  start: IsoDate,
  end: IsoDate,
): Decimal {
  return sumAmounts(
    listTransactionsInRange(snapshot.transactionsByMonth, { start, end })
      .filter(
        (row) => row.accountId === accountId && row.date > start && row.statementIds.length > 0,
      )
      .map(({ amount }) => amount),
  );
}

/**
 * Returns the account's balance at the end of `date`. Returns null unless statements cover every
 * day between `date` and a closing balance.
 */
export function calculateBalance(
  snapshot: Snapshot,
  accountId: string,
  date: IsoDate,
): Decimal | null {
  const range = getAccountCoverage(snapshot, accountId).find((item) => isDateInRange(date, item));
  const statement = minBy(
    snapshot.statements.filter(
      (item) =>
        item.accountId === accountId &&
        item.closingBalance !== null &&
        range !== undefined &&
        isDateInRange(item.periodEnd, range),
    ),
    ({ periodEnd }) => Math.abs(countDaysBetween(date, periodEnd)),
  );
  if (!statement?.closingBalance) {
    return null;
  }
  const { periodEnd, closingBalance } = statement;
  return date <= periodEnd
    ? sumImportedRows(snapshot, accountId, date, periodEnd).negated().plus(closingBalance)
    : sumImportedRows(snapshot, accountId, periodEnd, date).plus(closingBalance);
}
