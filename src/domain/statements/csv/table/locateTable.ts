import { hasDateAndAmount, isAmountCell, isDateCell, listFilledCells, type CsvRow } from './cells';
import { hasDateRole, hasRole, parseHeader } from './headerRoles';

export interface TableParts {
  preambleRows: CsvRow[];
  headerRow: CsvRow | null;
  /** Every row after the header, footers included. */
  rows: CsvRow[];
}

export const MAX_PREAMBLE_ROW_COUNT = 100;

/** The share of a transaction's cells that a header in an unknown language must label. */
const MIN_LABELED_CELL_RATIO = 0.75;

function hasOnlyLabels(row: CsvRow): boolean {
  const cells = listFilledCells(row);
  return cells.length >= 2 && !cells.some((cell) => isDateCell(cell) || isAmountCell(cell));
}

/** Whether `row` names a date column and, separately, an amount column. */
export function isHeaderRow(row: CsvRow): boolean {
  if (!hasOnlyLabels(row)) {
    return false;
  }
  const headers = listFilledCells(row).map(parseHeader);
  const amountHeaders = headers.filter((header) => hasRole(header, 'amount', 'debit', 'credit'));
  return headers.some(
    (header) => hasDateRole(header) && amountHeaders.some((other) => other !== header),
  );
}

/** Skips a header that has no transactions of its own, such as that of a summary table. */
function findKnownHeaderIndex(rows: readonly CsvRow[]): number {
  let headerIndex = -1;
  let transactionCount = 0;
  for (const [index, row] of rows.entries()) {
    if (isHeaderRow(row)) {
      const previousRoles = (rows[headerIndex] ?? []).map(parseHeader);
      if (
        transactionCount > 0 &&
        previousRoles.some((header) => hasRole(header, 'description', 'payee'))
      ) {
        break;
      }
      headerIndex = index;
      transactionCount = 0;
    } else if (headerIndex !== -1 && hasDateAndAmount(row)) {
      transactionCount += 1;
      if (transactionCount > 1) {
        break;
      }
    }
  }
  return headerIndex;
}

/** Finds a row of labels directly above the first transaction about as wide as `typicalRow`. */
function findUnknownHeaderIndex(rows: readonly CsvRow[], typicalRow: CsvRow): number {
  const minCellCount = listFilledCells(typicalRow).length * MIN_LABELED_CELL_RATIO;
  const isWide = (row: CsvRow): boolean => listFilledCells(row).length >= minCellCount;
  const firstIndex = rows.findIndex((row) => isWide(row) && hasDateAndAmount(row));
  const previousRow = rows[firstIndex - 1] ?? [];
  return isWide(previousRow) && hasOnlyLabels(previousRow) ? firstIndex - 1 : -1;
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
  // A pending row has no date, but it has an amount and the width of a transaction.
  const startIndex = leadingRows.findIndex(
    (row) =>
      row === transactions[0] || (row.length === typicalRow.length && row.some(isAmountCell)),
  );
  return {
    preambleRows: allRows.slice(0, startIndex),
    headerRow: null,
    rows: allRows.slice(startIndex),
  };
}
