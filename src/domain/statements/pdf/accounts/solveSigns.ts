import sum from 'lodash/sum';
import type { Figure } from '../types';
import { listRowBalances, type Reading } from './checkReading';
import { listPrintedBalances } from './printedBalances';

/** The search tries every combination of signs, and more rows would match by coincidence. */
const MAX_ROWS_PER_BALANCE = 10;

/**
 * Returns `amounts` with the signs that add up to `change`, keeping the earlier signs if it
 * can.
 */
function findSigns(amounts: readonly number[], change: number): number[] | null {
  const [amount, ...otherAmounts] = amounts;
  if (amount === undefined || Math.abs(change) > sum(amounts.map(Math.abs))) {
    return change === 0 ? [] : null;
  }
  for (const signedAmount of [amount, -amount]) {
    const solution = findSigns(otherAmounts, change - signedAmount);
    if (solution) {
      return [signedAmount, ...solution];
    }
  }
  return null;
}

/** Signs the rows between each two balances so that they add up to the change. */
export function solveSigns(
  reading: Reading,
  figures: readonly Figure[],
  isReversed: boolean,
): Reading {
  const printed = listPrintedBalances(reading.rows, figures, reading.balanceSign, isReversed);
  const toChronological = <Item>(items: readonly Item[]): Item[] =>
    isReversed ? [...items].reverse() : [...items];
  const amounts = toChronological(reading.amounts);
  const balances = toChronological(listRowBalances(reading));
  balances[balances.length - 1] ??= printed.closings[0] ?? null;

  let previousBalances = printed.openings;
  let start = 0;
  balances.forEach((balance, index) => {
    if (balance === null) {
      return;
    }
    const group = index - start < MAX_ROWS_PER_BALANCE ? amounts.slice(start, index + 1) : [];
    const solution = previousBalances
      .map((previous) => findSigns(group, balance - previous))
      .find(Boolean);
    solution?.forEach((amount, offset) => {
      amounts[start + offset] = amount;
    });
    previousBalances = [balance];
    start = index + 1;
  });
  return { ...reading, amounts: toChronological(amounts) };
}
