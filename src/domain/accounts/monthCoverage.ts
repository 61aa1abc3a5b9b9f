import { getAccountCoverage } from '@/domain/cash-flow/coverage';
import type { IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { getMonthOfDate, getMonthRange, listMonthsBetween } from '@/utils/dates';

export type CoverageLevel = 'full' | 'partial' | 'missing';

export interface MonthCoverage {
  month: IsoMonth;
  level: CoverageLevel;
}

/** Lists every month from the account's first statement to its last, oldest first. */
export function listMonthCoverage(
  tables: Pick<Snapshot, 'accounts' | 'statements'>,
  accountId: string,
): MonthCoverage[] {
  const ranges = getAccountCoverage(tables, accountId);
  const firstDate = ranges[0]?.start;
  const lastDate = ranges.at(-1)?.end;
  if (!firstDate || !lastDate) {
    return [];
  }
  return listMonthsBetween(getMonthOfDate(firstDate), getMonthOfDate(lastDate)).map((month) => {
    const { start, end } = getMonthRange(month);
    const range = ranges.find((candidate) => candidate.start <= end && candidate.end >= start);
    if (!range) {
      return { month, level: 'missing' };
    }
    return { month, level: range.start <= start && range.end >= end ? 'full' : 'partial' };
  });
}
