import sumBy from 'lodash/sumBy';
import type { DecimalString } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { appendToGroup } from '@/utils/appendToGroup';
import { isNegativeAmount } from '@/utils/money';

/** Stands for `rows` in any function that adds up transactions. `amount` is their exact sum. */
export interface Subtotal extends Transaction {
  rows: readonly Transaction[];
}

export type GroupKey = string | number;

interface RunningSum {
  firstRow: Transaction;
  rows: Transaction[];
  isOutflow: boolean;
  hundredths: number;
}

/** Returns NaN for an amount with more than two fraction digits. */
function toHundredths(amount: DecimalString): number {
  return amount[amount.length - 3] === '.' ? parseInt(amount.replace('.', ''), 10) : NaN;
}

function toSubtotal({ firstRow, rows, isOutflow, hundredths }: RunningSum): Subtotal {
  const sign = isOutflow ? '-' : '';
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return { ...firstRow, rows, amount: `${sign}${digits.slice(0, -2)}.${digits.slice(-2)}` };
}

/**
 * Merges the rows that share a key, account, currency and sign, and that `canMerge` accepts. It
 * reads each row once, so that the several sums of one answer need not read 50,000 rows each.
 */
export function mergeRows(
  rows: readonly Transaction[],
  getKey: (row: Transaction) => GroupKey,
  canMerge?: (left: Transaction, right: Transaction) => boolean,
): Subtotal[] {
  const sumsByKey = new Map<GroupKey, RunningSum[]>();
  const unmergedRows: Subtotal[] = [];
  rows.forEach((row) => {
    const key = getKey(row);
    const hundredths = toHundredths(row.amount);
    if (!Number.isSafeInteger(hundredths)) {
      unmergedRows.push({ ...row, rows: [row] });
      return;
    }
    const isOutflow = isNegativeAmount(row.amount);
    for (const sum of sumsByKey.get(key) ?? []) {
      const { firstRow } = sum;
      const isSameKind =
        sum.isOutflow === isOutflow &&
        firstRow.accountId === row.accountId &&
        firstRow.currency === row.currency;
      if (
        isSameKind &&
        (!canMerge || canMerge(firstRow, row)) &&
        Number.isSafeInteger(sum.hundredths + hundredths)
      ) {
        sum.hundredths += hundredths;
        sum.rows.push(row);
        return;
      }
    }
    appendToGroup(sumsByKey, key, { firstRow: row, rows: [row], isOutflow, hundredths });
  });
  return [...sumsByKey.values()].flat().map(toSubtotal).concat(unmergedRows);
}

export function countRows(subtotals: readonly Subtotal[]): number {
  return sumBy(subtotals, ({ rows }) => rows.length);
}
