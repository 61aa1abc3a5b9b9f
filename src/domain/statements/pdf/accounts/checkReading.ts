import sum from 'lodash/sum';
import { isNewestFirst, traceChain, type BalanceChain } from '../../balanceChain';
import type { DatedRow, Figure } from '../types';
import type { Sign } from './assignSigns';
import { listPrintedBalances, toSignedBalance, type PrintedBalances } from './printedBalances';
import { matchesTotals, measureTotalsDifference } from './printedTotals';

/** One choice of rows and signs. Amounts are in thousandths. */
export interface Reading {
  rows: DatedRow[];
  amounts: number[];
  /** -1 where an unmarked balance is the amount owed. */
  balanceSign: Sign;
}

interface Verdict {
  /** What the rows add up to. Null when they add up to nothing that is printed. */
  evidence: 'balances' | 'totals' | 'running-balance' | null;
  /** The printed change minus the sum of the rows. Null when nothing contradicts the rows. */
  difference: number | null;
  opening: number | null;
  closing: number | null;
}

export interface ReadingCheck extends Verdict {
  isReversed: boolean;
  /** How many steps of the running balance the rows do not explain. */
  breakCount: number;
}

export function listRowBalances({ rows, balanceSign }: Reading): (number | null)[] {
  return rows.map(({ balance }) => balance && toSignedBalance(balance, balanceSign));
}

function getLastBalance({ rows, balanceSign }: Reading, isReversed: boolean): number | null {
  const balance = rows.at(isReversed ? 0 : -1)?.balance;
  return balance ? toSignedBalance(balance, balanceSign) : null;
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
  // Dates do not show the order of a statement that covers one day or sorts by posting date.
  const oppositeChain = chain?.breakCount ? trace(!isReversed) : null;
  return oppositeChain?.breakCount === 0 ? oppositeChain : chain;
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

function matchBalances(
  total: number,
  balances: PrintedBalances,
  lastBalance: number | null,
): Verdict | null {
  const closings = balances.isClosingStated
    ? balances.closings
    : [...balances.closings, lastBalance];
  const opening = balances.openings.find((value) => closings.includes(value + total));
  return opening === undefined
    ? null
    : { evidence: 'balances', difference: null, opening, closing: opening + total };
}

/** For a reading that no pair of balances confirms. */
function evaluateOtherEvidence(
  reading: Reading,
  figures: readonly Figure[],
  balances: PrintedBalances,
  chain: BalanceChain | null,
): Verdict {
  const total = sum(reading.amounts);
  const opening = (balances.isOpeningStated ? balances.openings[0] : chain?.opening) ?? null;
  const closing = (balances.isClosingStated ? balances.closings[0] : chain?.closing) ?? null;
  const statesBothBalances = balances.isOpeningStated && balances.isClosingStated;
  const isChainIntact =
    chain !== null &&
    chain.stepCount > 0 &&
    chain.breakCount === 0 &&
    getLastBalance(reading, chain.isReversed) !== null;
  // Totals and a running balance together outweigh stated balances, which may be another account's.
  if (
    (isChainIntact || !statesBothBalances) &&
    matchesTotals(reading.rows, reading.amounts, figures)
  ) {
    return { evidence: 'totals', difference: null, opening, closing };
  }
  if (statesBothBalances && opening !== null && closing !== null) {
    return { evidence: null, difference: closing - opening - total, opening, closing };
  }
  const difference = chain?.stepCount
    ? measureChainDifference(chain, balances)
    : measureTotalsDifference(total, figures);
  const evidence = isChainIntact && difference === null ? 'running-balance' : null;
  return { evidence, difference, opening, closing };
}

/** Checks `reading` against the printed balances, then the totals, then the running balance. */
export function checkReading(reading: Reading, figures: readonly Figure[]): ReadingCheck {
  const hasDescendingDates = isNewestFirst(reading.rows);
  const chain = followRunningBalance(reading, hasDescendingDates);
  const isReversed = chain?.isReversed ?? hasDescendingDates;
  const balances = listPrintedBalances(reading.rows, figures, reading.balanceSign, isReversed);
  const verdict =
    matchBalances(sum(reading.amounts), balances, getLastBalance(reading, isReversed)) ??
    evaluateOtherEvidence(reading, figures, balances, chain);
  return { ...verdict, isReversed, breakCount: chain?.breakCount ?? 0 };
}
