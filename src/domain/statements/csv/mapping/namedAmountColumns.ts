import isEqual from 'lodash/isEqual';
import type { ColumnMapping } from '@/types/columnMapping';
import { parseAmountText } from '../../values/amountText';
import { isCurrencyText } from '../../values/currencyText';
import type { CsvTable } from '../readCsvTable';
import { getCell, type CsvRow } from '../table/cells';
import { countDistinctValues, isMostly, type CsvColumn } from '../table/describeColumns';
import { hasRole } from '../table/headerRoles';
import { rankColumns } from './rankColumns';

export type AmountMapping = Pick<
  ColumnMapping,
  'amountIndex' | 'debitIndex' | 'creditIndex' | 'balanceIndex'
>;

export interface InferredAmountMapping {
  mapping: AmountMapping;
  /** True when other columns, or the opposite signs, are as plausible. */
  isAssumed: boolean;
}

/** Matches a digit other than zero: the `5` of `0.50`. */
const NON_ZERO_DIGIT_PATTERN = /[1-9]/;

function hasNonZeroCell(row: CsvRow, { index }: CsvColumn): boolean {
  return NON_ZERO_DIGIT_PATTERN.test(getCell(row, index));
}

function isNegativeText(text: string): boolean {
  return parseAmountText(text)?.sign === '-';
}

/** True for `Debit/Credit`, which is a signed amount when it holds numbers. */
function namesBothDirections(column: CsvColumn): boolean {
  return hasRole(column, 'debit') && hasRole(column, 'credit');
}

/** Counts the currencies in the column after `column`. Returns 0 when that holds something else. */
function countCurrencies({ columns }: CsvTable, column: CsvColumn): number {
  const nextColumn = columns[column.index + 1];
  return nextColumn && isMostly(nextColumn.values, isCurrencyText)
    ? countDistinctValues(nextColumn)
    : 0;
}

/** Prefers a column with an amount in every row, and the account's currency to the purchase's. */
function chooseAmountColumn(
  table: CsvTable,
  rankedColumns: readonly CsvColumn[],
): CsvColumn | undefined {
  const rowCount = table.sampleRows.length;
  const fullColumns = rankedColumns.filter(
    (column) =>
      column.values.length === rowCount &&
      isMostly(table.sampleRows, (row) => hasNonZeroCell(row, column)),
  );
  const bestColumn =
    fullColumns[0] ??
    rankedColumns.find(({ values }) => values.length * 2 >= rowCount) ??
    rankedColumns[0];
  if (bestColumn && countCurrencies(table, bestColumn) > 1) {
    return fullColumns.find((column) => countCurrencies(table, column) === 1) ?? bestColumn;
  }
  return bestColumn;
}

/** Whether `other` is named as well as `column` and filled as often, but holds other amounts. */
function isConflictingColumn(column: CsvColumn, other: CsvColumn): boolean {
  return (
    other.roleRanks.amount === column.roleRanks.amount &&
    other.currency === column.currency &&
    other.values.length === column.values.length &&
    !isEqual(other.values, column.values)
  );
}

/** Finds the other half of a debit and credit pair in which only the header of `column` is known. */
function findOppositeColumn(
  { sampleRows }: CsvTable,
  candidates: readonly CsvColumn[],
  column: CsvColumn,
): CsvColumn | undefined {
  return candidates.find(
    (other) =>
      Math.abs(other.index - column.index) === 1 &&
      other.kind === 'number' &&
      sampleRows.every((row) => hasNonZeroCell(row, column) !== hasNonZeroCell(row, other)),
  );
}

/** Maps a file that names a debit column or a credit column, and no other amount. */
function mapDirectedColumn(
  table: CsvTable,
  candidates: readonly CsvColumn[],
  column: CsvColumn,
): InferredAmountMapping | null {
  const opposite = findOppositeColumn(table, candidates, column);
  if (opposite) {
    const [debit, credit] = hasRole(column, 'debit') ? [column, opposite] : [opposite, column];
    return { mapping: { debitIndex: debit.index, creditIndex: credit.index }, isAssumed: false };
  }
  return table.sampleRows.every((row) => hasNonZeroCell(row, column))
    ? { mapping: { amountIndex: column.index }, isAssumed: false }
    : null;
}

/** Finds the amount column, or the debit and credit columns, by their headers. */
export function findNamedAmountColumns(table: CsvTable): InferredAmountMapping | null {
  const candidates = table.columns.filter((column) => !hasRole(column, 'balance', 'fee'));
  const directedColumns = candidates.filter((column) => !namesBothDirections(column));
  const [debit] = rankColumns(directedColumns, 'debit', ['number', 'empty']);
  const [credit] = rankColumns(directedColumns, 'credit', ['number', 'empty']);
  const amountColumns = [
    ...rankColumns(candidates, 'amount', ['number']),
    ...candidates.filter((column) => column.kind === 'number' && namesBothDirections(column)),
  ].filter((column) => !(debit && credit) || (column !== debit && column !== credit));
  const amount = chooseAmountColumn(table, amountColumns);

  const pairValueCount = debit && credit ? debit.values.length + credit.values.length : 0;
  // An unsigned amount beside debit and credit columns is the amount in the purchase's currency.
  const isAmountSufficient =
    amount !== undefined &&
    amount.values.length >= Math.min(pairValueCount, table.sampleRows.length) &&
    amount.values.some(isNegativeText);
  if (pairValueCount > 0 && !isAmountSufficient) {
    return { mapping: { debitIndex: debit?.index, creditIndex: credit?.index }, isAssumed: false };
  }
  if (amount) {
    const isAssumed = amountColumns.some((other) => isConflictingColumn(amount, other));
    return { mapping: { amountIndex: amount.index }, isAssumed };
  }
  const directedColumn = debit ?? credit;
  return directedColumn ? mapDirectedColumn(table, candidates, directedColumn) : null;
}
