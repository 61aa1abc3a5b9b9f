import type { DateRange } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { countDaysBetween, DAYS_PER_WEEK } from '@/utils/dates';
import { isDigitalCategory } from './categoryGroups';
import { toCharges, type Series } from './charges';
import { appendLaterCharges, prependEarlierCharges } from './extendSeries';
import { findRuns, MIN_CHARGE_COUNT } from './findRuns';
import { selectRecurringSeries } from './selectRecurringSeries';

/** No realistic number of plans makes up half of the charges of a busier merchant. */
const MAX_WEEKLY_CHARGE_COUNT = 5;

/** Rules out the busiest merchants before any amount is parsed. */
function canContainSeries(outflows: readonly Transaction[]): boolean {
  const first = outflows[0];
  const last = outflows.at(-1);
  if (!first || !last || outflows.length < MIN_CHARGE_COUNT) {
    return false;
  }
  const weekCount = countDaysBetween(first.date, last.date) / DAYS_PER_WEEK + 1;
  return (
    outflows.length <= weekCount * MAX_WEEKLY_CHARGE_COUNT ||
    outflows.some(({ categoryId }) => isDigitalCategory(categoryId))
  );
}

/** Finds the series among one merchant's `outflows` on one account, which are oldest first. */
export function findSeries(
  outflows: readonly Transaction[],
  coverage: readonly DateRange[],
): Series[] {
  if (!canContainSeries(outflows)) {
    return [];
  }
  const history = { charges: toCharges(outflows), coverage };
  const candidates: Series[] = [];
  for (const run of findRuns(history.charges)) {
    const isMergedIntoEarlierRun = run.charges[0].series !== run;
    if (!isMergedIntoEarlierRun) {
      appendLaterCharges(run, history);
      candidates.push(run);
    }
  }
  candidates.forEach((series) => prependEarlierCharges(series, history));
  return selectRecurringSeries(candidates, history.charges);
}
