import type { DecimalString, IsoDate } from '@/types/primitives';
import { Decimal, toDecimalString } from '@/utils/money';

/** One way in which a balance column can relate to the amounts. */
interface ChainReading {
  isReversed: boolean;
  /** -1 when the column shows the amount owed. */
  balanceSign: 1 | -1;
  /** True when a row shows the balance before its own amount. */
  isBeforeRow: boolean;
}

/** The result of following a running balance. Amounts are in thousandths. */
export interface BalanceChain extends ChainReading {
  /** The number of steps from one printed balance to the next. */
  stepCount: number;
  /** The number of steps that the amounts between the two balances do not explain. */
  breakCount: number;
  opening: number;
  closing: number;
  /** `closing` minus `opening` minus the sum of the amounts. */
  difference: number;
}

const THOUSANDTHS_PER_UNIT = 1000;

/**
 * Returns `amount` as an integer, whose sums are exact up to 9 trillion units. `Decimal` is too
 * slow on Hermes to follow every row in several readings.
 */
export function toThousandths(amount: DecimalString): number {
  const pointIndex = amount.indexOf('.');
  return Number(amount.slice(0, pointIndex) + `${amount}0`.slice(pointIndex + 1, pointIndex + 4));
}

export function fromThousandths(thousandths: number): DecimalString {
  return toDecimalString(new Decimal(thousandths).dividedBy(THOUSANDTHS_PER_UNIT));
}

export function isNewestFirst(entries: readonly { date: IsoDate }[]): boolean {
  let descendingScore = 0;
  entries.forEach(({ date }, index) => {
    const nextDate = entries[index + 1]?.date ?? date;
    if (nextDate !== date) {
      descendingScore += nextDate < date ? 1 : -1;
    }
  });
  return descendingScore > 0;
}

/** Returns null when no row has a balance. */
export function traceChain(
  amounts: readonly number[],
  balances: readonly (number | null)[],
  reading: ChainReading,
): BalanceChain | null {
  // Each printed balance implies an opening balance. They are all equal in an unbroken chain.
  const openings: number[] = [];
  let total = 0;
  for (let stepIndex = 0; stepIndex < amounts.length; stepIndex += 1) {
    const index = reading.isReversed ? amounts.length - 1 - stepIndex : stepIndex;
    const amount = amounts[index] ?? 0;
    const balance = balances[index] ?? null;
    total += amount;
    if (balance !== null) {
      openings.push(reading.balanceSign * balance - (reading.isBeforeRow ? total - amount : total));
    }
  }
  const [opening, lastOpening] = [openings[0], openings.at(-1)];
  if (opening === undefined || lastOpening === undefined) {
    return null;
  }
  return {
    ...reading,
    stepCount: openings.length - 1,
    breakCount: openings.filter((value, index) => index > 0 && value !== openings[index - 1])
      .length,
    opening,
    closing: lastOpening + total,
    difference: lastOpening - opening,
  };
}

/** Returns the reading with the fewest breaks, or null when no row has a balance. */
export function findBalanceChain(
  amounts: readonly number[],
  balances: readonly (number | null)[],
  isReversed: boolean,
): BalanceChain | null {
  const readings: ChainReading[] = [
    { isReversed, balanceSign: 1, isBeforeRow: false },
    { isReversed: !isReversed, balanceSign: 1, isBeforeRow: false },
    { isReversed, balanceSign: -1, isBeforeRow: false },
    { isReversed, balanceSign: 1, isBeforeRow: true },
  ];
  let bestChain: BalanceChain | null = null;
  for (const reading of readings) {
    const chain = traceChain(amounts, balances, reading);
    if (!chain || chain.breakCount === 0) {
      return chain;
    }
    if (!bestChain || chain.breakCount < bestChain.breakCount) {
      bestChain = chain;
    }
  }
  return bestChain;
}
