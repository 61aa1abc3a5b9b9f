import type { Statement } from '@/types/accounts';
import type { IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { addDaysToDate } from '@/utils/dates';
import { memoizeByValue } from '@/utils/memoize';

export function listAccountStatements(
  { statements }: Pick<Snapshot, 'statements'>,
  accountId: string,
): Statement[] {
  return statements.filter((statement) => statement.accountId === accountId);
}

/** Returns a test of whether a period of `statements`, widened by `marginDays`, contains a date. */
export function createCoverageTest(
  statements: readonly Statement[],
  marginDays = 0,
): (date: IsoDate) => boolean {
  const ranges = statements.map(({ periodStart, periodEnd }) => ({
    start: addDaysToDate(periodStart, -marginDays),
    end: addDaysToDate(periodEnd, marginDays),
  }));
  return memoizeByValue((date: IsoDate) =>
    ranges.some(({ start, end }) => date >= start && date <= end),
  );
}
