import sumBy from 'lodash/sumBy';
import { groupByKey } from '@/utils/groupByKey';
import type { DatedRow } from '../types';

/** Returns the rows of the last run of consecutive `groups` whose amounts add up to `total`. */
function findRun(
  groups: readonly DatedRow[][],
  getAmount: (row: DatedRow) => number,
  total: number,
): DatedRow[] | undefined {
  const startsBySum = new Map([[0, 0]]);
  let runningSum = 0;
  let run: [number, number] | undefined;
  groups.forEach((group, index) => {
    runningSum += sumBy(group, getAmount);
    const start = startsBySum.get(runningSum - total);
    run = start === undefined ? run : [start, index + 1];
    startsBySum.set(runningSum, index + 1);
  });
  return run && groups.slice(...run).flat();
}

function groupByTable(rows: readonly DatedRow[]): DatedRow[][] {
  return [...groupByKey(rows, ({ table }) => table).values()];
}

/**
 * Returns `selectedRows` with the one change that removes `difference`: an uncertain row, or a run
 * of whole tables, is added or dropped. Returns null when no such change exists.
 */
export function repairSelection(
  amountsByRow: ReadonlyMap<DatedRow, number>,
  selectedRows: readonly DatedRow[],
  difference: number,
): DatedRow[] | null {
  const getAmount = (row: DatedRow): number => amountsByRow.get(row) ?? 0;
  const allRows = [...amountsByRow.keys()];
  const selection = new Set(selectedRows);
  const omittedRows = allRows.filter((row) => !selection.has(row));
  const addedRows = findRun(
    omittedRows.map((row) => [row]),
    getAmount,
    difference,
  );
  const lowConfidenceRow = selectedRows.find(
    (row) => row.confidence !== 'certain' && getAmount(row) === -difference,
  );
  const changedRows = new Set(
    lowConfidenceRow
      ? [lowConfidenceRow]
      : (addedRows ?? findRun(groupByTable(selectedRows), getAmount, -difference)),
  );
  const rows = allRows.filter((row) => selection.has(row) !== changedRows.has(row));
  // One summary line can equal the sum of all the transactions, and must not replace them.
  return changedRows.size > 0 && rows.length * 2 >= selectedRows.length ? rows : null;
}
