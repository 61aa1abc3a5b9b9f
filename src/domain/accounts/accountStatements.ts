import type { Statement } from '@/types/accounts';
import type { IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { memoizeByValue } from '@/utils/memoize';

export function listAccountStatements(
  { statements }: Pick<Snapshot, 'statements'>,
  accountId: string,
): Statement[] {
  return statements.filter((statement) => statement.accountId === accountId);
}

/** Returns a test of whether the period of one of `statements` contains a date. */
export function createCoverageTest(
  statements: readonly Pick<Statement, 'periodStart' | 'periodEnd'>[],
): (date: IsoDate) => boolean {
  return memoizeByValue((date: IsoDate) =>
    statements.some(({ periodStart, periodEnd }) => date >= periodStart && date <= periodEnd),
  );
}
