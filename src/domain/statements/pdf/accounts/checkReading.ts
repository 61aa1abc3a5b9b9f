import sum from 'lodash/sum';
import { groupByKey } from '@/utils/groupByKey';
import { isNewestFirst, toThousandths, traceChain, type BalanceChain } from '../../balanceChain';
import type { DatedRow, Figure } from '../types';
import type { Sign } from './assignSigns';
import { listPrintedBalances, toSignedBalance, type PrintedBalances } from './printedBalances';

/** One choice of rows and signs. Amounts are in thousandths. */
export interface Reading {
  rows: DatedRow[];
  amounts: number[];
  /** -1 where an unmarked balance is the amount owed. */
  balanceSign: Sign;
}

export interface ReadingCheck {
  /** What the rows add up to. Null when they add up to nothing that is printed. */
  evidence: 'balances' | 'totals' | 'running-balance' | null;
  /** The printed change minus the sum of the rows. Null when nothing contradicts the rows. */
  difference: number | null;
  opening: number | null;
  closing: number | null;
  isReversed: boolean;
  breakCount: number;
}

export function listRowBalances({ rows, balanceSign }: Reading): (number | null)[] {
  return rows.map(({ balance }) => balance && toSignedBalance(balance, balanceSign));
}

function followRunningBalance(reading: Reading, isReversed: boolean): BalanceChain | null {
  const balances = listRowBalances(reading);
  const trace = (order: boolean): BalanceChain | null =>
    traceChain(reading.amounts, balances, {
      isReversed: order,
      balanceSign: 1,
      isBeforeRow: false,
    });
  const chain = trace(isReversed);
  // The dates do not show the order of a statement that covers one day.
  const oppositeChain =
    chain?.breakCount && reading.rows[0]?.date === reading.rows.at(-1)?.date
      ? trace(!isReversed)
      : null;
  return oppositeChain?.breakCount === 0 ? oppositeChain : chain;
}

function findStatedTotal(figures: readonly Figure[], kind: Figure['kind']): number | null {
  const figure = figures.find((candidate) => candidate.kind === kind);
  return figure ? toThousandths(figure.amount.magnitude) : null;
}

/** Whether the file prints the sums of the debits and the credits, of each section, or of all. */
function matchesTotals({ rows, amounts }: Reading, figures: readonly Figure[]): boolean {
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

function measureTotalsDifference(total: number, figures: readonly Figure[]): number | null {
  const debitTotal = findStatedTotal(figures, 'debitTotal');
  const creditTotal = findStatedTotal(figures, 'creditTotal');
  return debitTotal === null || creditTotal === null
    ? null
    : creditTotal - debitTotal - total || null;
}

/** A running balance cannot show a missing first or last row, but a stated balance can. */
function measureChainDifference(chain: BalanceChain, balances: PrintedBalances): number | null {
  if (chain.breakCount > 0) {
    return chain.difference;
  }
  if (balances.isOpeningStated && !balances.openings.includes(chain.opening)) {
    return chain.opening - (balances.openings[0] ?? 0);
  }
  if (balances.isClosingStated && !balances.closings.includes(chain.closing)) {
    return (balances.closings[0] ?? 0) - chain.closing;
  }
  return null;
}

/** Checks `reading` against the opening and closing balances, the totals and the running balance. */
export function checkReading(reading: Reading, figures: readonly Figure[]): ReadingCheck {
  const total = sum(reading.amounts);
  const hasDescendingDates = isNewestFirst(reading.rows);
  const chain = followRunningBalance(reading, hasDescendingDates);
  const isReversed = chain?.isReversed ?? hasDescendingDates;
  const order = { isReversed, breakCount: chain?.breakCount ?? 0 };
  const balances = listPrintedBalances(reading.rows, figures, reading.balanceSign, isReversed);
  const lastBalance = reading.rows.at(isReversed ? 0 : -1)?.balance;
  const closings =
    lastBalance && !balances.isClosingStated
      ? [...balances.closings, toSignedBalance(lastBalance, reading.balanceSign)]
      : balances.closings;
  const matchingOpening = balances.openings.find((opening) => closings.includes(opening + total));
  if (matchingOpening !== undefined) {
    return {
      ...order,
      evidence: 'balances',
      difference: null,
      opening: matchingOpening,
      closing: matchingOpening + total,
    };
  }

  const isChainIntact =
    chain !== null && chain.stepCount > 0 && chain.breakCount === 0 && Boolean(lastBalance);
  const statedOpening = balances.isOpeningStated ? balances.openings[0] : undefined;
  const statedClosing = balances.isClosingStated ? balances.closings[0] : undefined;
  const hasMatchingTotals = matchesTotals(reading, figures);
  if (
    statedOpening !== undefined &&
    statedClosing !== undefined &&
    !(isChainIntact && hasMatchingTotals)
  ) {
    return {
      ...order,
      evidence: null,
      difference: statedClosing - statedOpening - total,
      opening: statedOpening,
      closing: statedClosing,
    };
  }
  const ends = {
    opening: statedOpening ?? chain?.opening ?? null,
    closing: statedClosing ?? chain?.closing ?? null,
  };
  if (hasMatchingTotals) {
    return { ...order, ...ends, evidence: 'totals', difference: null };
  }
  const difference = chain?.stepCount
    ? measureChainDifference(chain, balances)
    : measureTotalsDifference(total, figures);
  const isFollowed = isChainIntact && difference === null;
  return { ...order, ...ends, evidence: isFollowed ? 'running-balance' : null, difference };
}
