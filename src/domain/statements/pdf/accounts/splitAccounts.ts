import sortedLastIndex from 'lodash/sortedLastIndex';
import { groupByKey } from '@/utils/groupByKey';
import { toThousandths } from '../../balanceChain';
import type { CandidateRow, Figure, Line, StatementPart } from '../types';
import { findHeadingNumber, listAccountHeadings, namesOtherAccount } from './accountHeadings';
import { addSummaryBalances } from './addSummaryBalances';
import { getRowCurrency } from './identifyAccount';
import { listPreambleLines } from './preamble';

/** What is printed between two consecutive rows. */
interface Interval {
  previousRow: CandidateRow;
  nextRow: CandidateRow;
  lines: Line[];
  figures: Figure[];
}

/** More starts than this are labels in one table, not accounts or monthly statements. */
const MAX_PART_COUNT = 300;

/**
 * Whether the two balances differ by neither row's amount, whatever the signs and the row
 * order.
 */
function breaksRunningBalance({ previousRow, nextRow }: Interval): boolean {
  if (!previousRow.balance || !nextRow.balance) {
    return false;
  }
  const previousBalance = toThousandths(previousRow.balance.magnitude);
  const nextBalance = toThousandths(nextRow.balance.magnitude);
  const changes = [Math.abs(nextBalance - previousBalance), nextBalance + previousBalance];
  return [previousRow, nextRow].every(
    ({ amount }) => !changes.includes(toThousandths(amount.magnitude)),
  );
}

/** `accountLines` are the lines above the first row of the current account. */
function startsOtherAccount(interval: Interval, accountLines: readonly Line[]): boolean {
  const { previousRow, nextRow, lines } = interval;
  if (previousRow.table === nextRow.table) {
    return false;
  }
  const areDifferent = (first?: string | null, second?: string | null): boolean =>
    Boolean(first && second) && first !== second;
  const headingNumber = findHeadingNumber(lines);
  // One account repeats its header only on a new page.
  const isSamePage = previousRow.lines[0]?.pageIndex === nextRow.lines[0]?.pageIndex;
  return (
    areDifferent(getRowCurrency(previousRow), getRowCurrency(nextRow)) ||
    areDifferent(headingNumber, headingNumber && findHeadingNumber(accountLines)) ||
    (breaksRunningBalance(interval) && (isSamePage || namesOtherAccount(lines, accountLines)))
  );
}

/** Finds an opening balance that neither repeats the account's own nor carries its balance on. */
function findNewOpening(
  { previousRow, figures }: Interval,
  accountFigures: readonly Figure[],
): Figure | undefined {
  const knownBalances = new Set(
    accountFigures
      .filter(({ kind }) => kind === 'opening')
      .slice(-1)
      .map(({ amount }) => amount.magnitude),
  );
  const opening = figures.findLast(({ kind }) => kind === 'opening');
  if (opening) {
    return knownBalances.has(opening.amount.magnitude) ? undefined : opening;
  }
  const forward = figures.findLast(({ kind }) => kind === 'forward');
  const carriedBalances = [
    previousRow.balance,
    ...figures
      .filter((figure) => figure.lineIndex !== forward?.lineIndex)
      .map(({ amount }) => amount),
  ];
  const isCarried = carriedBalances.some(
    (balance) => balance?.magnitude === forward?.amount.magnitude,
  );
  return previousRow.balance && !isCarried ? forward : undefined;
}

/**
 * A new account starts at its page or its heading, after the previous account's closing
 * balance.
 */
function findStartIndex(
  { previousRow, nextRow, lines, figures }: Interval,
  opening: Figure | undefined,
): number {
  const firstOpening = figures.find(
    ({ kind, amount }) => kind === opening?.kind && amount.magnitude === opening.amount.magnitude,
  );
  const latestIndex = firstOpening?.lineIndex ?? nextRow.lineIndex;
  const closingIndex =
    figures.find(({ kind, lineIndex }) => kind === 'closing' && lineIndex < latestIndex)
      ?.lineIndex ?? -1;
  const candidateLines = lines.filter(({ index }) => index > closingIndex && index <= latestIndex);
  const pageIndex = candidateLines.at(-1)?.pageIndex;
  const startLine =
    pageIndex === previousRow.lines[0]?.pageIndex
      ? listAccountHeadings(candidateLines)[0]?.line
      : candidateLines.find((line) => line.pageIndex === pageIndex);
  return startLine?.index ?? latestIndex;
}

function groupByRange<Item>(
  items: readonly Item[],
  getIndex: (item: Item) => number,
  starts: readonly number[],
): Map<number, Item[]> {
  return groupByKey(items, (item) => sortedLastIndex(starts, getIndex(item)));
}

function findAccountStarts({ rows: allRows, figures, otherLines }: StatementPart): number[] {
  const rows = allRows
    .filter(({ confidence }) => confidence !== 'unlikely')
    .sort((first, second) => first.lineIndex - second.lineIndex);
  const rowIndexes = rows.map(({ lineIndex }) => lineIndex);
  const linesByInterval = groupByRange(otherLines, ({ index }) => index, rowIndexes);
  const figuresByInterval = groupByRange(figures, ({ lineIndex }) => lineIndex, rowIndexes);
  const starts: number[] = [];
  let accountInterval = 0;
  rows.forEach((nextRow, index) => {
    const previousRow = rows[index - 1];
    const lines = linesByInterval.get(index) ?? [];
    if (!previousRow || lines.length === 0) {
      return;
    }
    const interval = { previousRow, nextRow, lines, figures: figuresByInterval.get(index) ?? [] };
    const opening = findNewOpening(interval, figuresByInterval.get(accountInterval) ?? []);
    if (opening || startsOtherAccount(interval, linesByInterval.get(accountInterval) ?? [])) {
      starts.push(findStartIndex(interval, opening));
      accountInterval = index;
    }
  });
  return starts;
}

/** Splits at each new opening balance, currency or account heading. Returns at least one part. */
export function splitAccounts(document: StatementPart): StatementPart[] {
  const starts = findAccountStarts(document);
  if (starts.length === 0 || starts.length >= MAX_PART_COUNT) {
    return [document];
  }
  const figures = groupByRange(document.figures, ({ lineIndex }) => lineIndex, starts);
  const lines = groupByRange(document.otherLines, ({ index }) => index, starts);
  const summaryLines = listPreambleLines(document);
  return [...groupByRange(document.rows, ({ lineIndex }) => lineIndex, starts)].map(
    ([partIndex, rows]) =>
      addSummaryBalances(
        { rows, figures: figures.get(partIndex) ?? [], otherLines: lines.get(partIndex) ?? [] },
        summaryLines,
      ),
  );
}
