import { isCurrencyText } from '../../values/currencyText';
import { findDatePart } from '../../values/dateParts';
import { parseDateText } from '../../values/dateText';
import {
  hasDateAndAmount,
  isAmountCell,
  isDateCell,
  isTextCell,
  listFilledCells,
  type CsvRow,
} from './cells';
import { hasDateRole, hasRole, parseHeader } from './headerRoles';

export interface TableParts {
  preambleRows: CsvRow[];
  headerRow: CsvRow | null;
  /** Every row after the header, footers included. */
  rows: CsvRow[];
}

export const MAX_PREAMBLE_ROW_COUNT = 100;

/** A preamble states a few balances, each with a date and an amount like a transaction. */
const MAX_DATED_PREAMBLE_ROW_COUNT = 3;

/** The share of a transaction's cells that a header in an unknown language must label. */
const MIN_LABELED_CELL_RATIO = 0.75;

function hasOnlyLabels(row: CsvRow): boolean {
  const cells = listFilledCells(row);
  return cells.length >= 2 && cells.every(isTextCell);
}

/** Whether `row` names a date column and, separately, an amount column. */
export function isHeaderRow(row: CsvRow): boolean {
  if (!hasOnlyLabels(row)) {
    return false;
  }
  const headers = listFilledCells(row).map(parseHeader);
  const amountHeaders = headers.filter((header) => hasRole(header, 'amount', 'debit', 'credit'));
  return headers.some(
    (header) =>
      (hasDateRole(header) || findDatePart(header.baseName) === 'day') &&
      amountHeaders.some((other) => other !== header),
  );
}

function countTransactions(rows: readonly CsvRow[]): number {
  return rows.filter(hasDateAndAmount).length;
}

/** Skips the header of a summary table above the transactions, and that of a footer below them. */
function findKnownHeaderIndex(rows: readonly CsvRow[]): number {
  const headerIndexes = rows.flatMap((row, index) => (isHeaderRow(row) ? index : []));
  const headerIndex =
    headerIndexes.find((index, sectionIndex) => {
      const hasDescription = rows[index]?.some((cell) =>
        hasRole(parseHeader(cell), 'description', 'payee'),
      );
      const sectionRows = rows.slice(index, headerIndexes[sectionIndex + 1]);
      return hasDescription
        ? sectionRows.some(hasDateAndAmount)
        : countTransactions(sectionRows) > 1;
    }) ?? headerIndexes.at(-1);
  if (headerIndex === undefined) {
    return -1;
  }
  const precedingCount = countTransactions(rows.slice(0, headerIndex));
  const isFooter =
    precedingCount > MAX_DATED_PREAMBLE_ROW_COUNT &&
    countTransactions(rows.slice(headerIndex)) <= 1;
  return isFooter ? -1 : headerIndex;
}

/** Finds a row of labels directly above the first transaction about as wide as `typicalRow`. */
function findUnknownHeaderIndex(rows: readonly CsvRow[], typicalRow: CsvRow): number {
  const minCellCount = listFilledCells(typicalRow).length * MIN_LABELED_CELL_RATIO;
  const isWide = (row: CsvRow): boolean => listFilledCells(row).length >= minCellCount;
  const firstIndex = rows.findIndex((row) => isWide(row) && hasDateAndAmount(row));
  const previousRow = rows[firstIndex - 1] ?? [];
  return isWide(previousRow) && hasOnlyLabels(previousRow) ? firstIndex - 1 : -1;
}

/**
 * One difference from `typicalRow` is allowed: a pending row has no date, and an unreadable row no
 * amount. A line that states the account's balance differs in both its width and its date column.
 */
function resemblesTransaction(row: CsvRow, typicalRow: CsvRow): boolean {
  const hasDate = isDateCell(row[typicalRow.findIndex(isDateCell)] ?? '');
  const hasAmount = row.some(isAmountCell);
  return row.length === typicalRow.length ? hasDate || hasAmount : hasDate && hasAmount;
}

/** Whether `row` alone states a currency, and prints its date in another format than the others. */
function isAccountSummary(row: CsvRow, transactions: readonly CsvRow[]): boolean {
  const isOrderDependent = (cells: CsvRow): boolean | undefined =>
    parseDateText(cells.find(isDateCell) ?? '')?.isOrderDependent;
  const otherRows = transactions.filter((other) => other !== row);
  return (
    row.some(isCurrencyText) &&
    otherRows.length > 0 &&
    otherRows.every(
      (other) => !other.some(isCurrencyText) && isOrderDependent(other) !== isOrderDependent(row),
    )
  );
}

function splitAtHeader(allRows: CsvRow[], headerIndex: number): TableParts {
  return {
    preambleRows: allRows.slice(0, headerIndex),
    headerRow: allRows[headerIndex] ?? null,
    rows: allRows.slice(headerIndex + 1),
  };
}

export function locateTable(allRows: CsvRow[]): TableParts {
  const leadingRows = allRows.slice(0, MAX_PREAMBLE_ROW_COUNT);
  const knownHeaderIndex = findKnownHeaderIndex(leadingRows);
  if (knownHeaderIndex !== -1) {
    return splitAtHeader(allRows, knownHeaderIndex);
  }
  const transactions = leadingRows.filter(hasDateAndAmount);
  const typicalRow = transactions[Math.floor(transactions.length / 2)];
  if (!typicalRow) {
    return hasOnlyLabels(allRows[0] ?? [])
      ? splitAtHeader(allRows, 0)
      : { preambleRows: [], headerRow: null, rows: allRows };
  }
  const unknownHeaderIndex = findUnknownHeaderIndex(leadingRows, typicalRow);
  if (unknownHeaderIndex !== -1) {
    return splitAtHeader(allRows, unknownHeaderIndex);
  }
  const startIndex = leadingRows.findIndex(
    (row) => resemblesTransaction(row, typicalRow) && !isAccountSummary(row, transactions),
  );
  return {
    preambleRows: allRows.slice(0, startIndex),
    headerRow: null,
    rows: allRows.slice(startIndex),
  };
}
