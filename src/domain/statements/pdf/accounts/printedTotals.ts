import sum from 'lodash/sum';
import { groupByKey } from '@/utils/groupByKey';
import { toThousandths } from '../../balanceChain';
import type { CandidateRow, Figure } from '../types';

function findStatedTotal(figures: readonly Figure[], kind: Figure['kind']): number | null {
  const figure = figures.find((candidate) => candidate.kind === kind);
  return figure ? toThousandths(figure.amount.magnitude) : null;
}

/** Whether the file prints the sums of the debits and the credits, of each section, or of all. */
export function matchesTotals(
  rows: readonly CandidateRow[],
  amounts: readonly number[],
  figures: readonly Figure[],
): boolean {
  const rowIndexes = new Set(rows.map(({ lineIndex }) => lineIndex));
  const printedSizes = new Set(
    figures
      .filter(({ lineIndex }) => !rowIndexes.has(lineIndex))
      .map(({ amount }) => toThousandths(amount.magnitude)),
  );
  const isPrinted = (total: number): boolean => total !== 0 && printedSizes.has(Math.abs(total));
  const matchesSide = (total: number, kind: Figure['kind']): boolean =>
    total === 0 ? !findStatedTotal(figures, kind) : isPrinted(total);
  const sections = groupByKey([...amounts.keys()], (index) => rows[index]?.table.section?.title);
  return (
    (matchesSide(sum(amounts.filter((amount) => amount < 0)), 'debitTotal') &&
      matchesSide(sum(amounts.filter((amount) => amount > 0)), 'creditTotal')) ||
    ((sections.size > 1 || new Set(amounts.map(Math.sign)).size > 1) &&
      [...sections.values()].every((indexes) =>
        isPrinted(sum(indexes.map((index) => amounts[index]))),
      ))
  );
}

/** Returns null unless both totals are printed and their net differs from `total`. */
export function measureTotalsDifference(total: number, figures: readonly Figure[]): number | null {
  const debitTotal = findStatedTotal(figures, 'debitTotal');
  const creditTotal = findStatedTotal(figures, 'creditTotal');
  return debitTotal === null || creditTotal === null
    ? null
    : creditTotal - debitTotal - total || null;
}
