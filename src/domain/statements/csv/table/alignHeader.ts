import isEqual from 'lodash/isEqual';
import { hasDateAndAmount, isDateCell, type CsvRow } from './cells';
import { hasDateRole, parseHeader } from './headerRoles';
import { MAX_PREAMBLE_ROW_COUNT, type TableParts } from './locateTable';

/** Whether the date's label is one column to the right of the first transaction's date. */
function hasOffsetDateLabel(headerRow: CsvRow, rows: readonly CsvRow[]): boolean {
  const firstTransaction = rows.slice(0, MAX_PREAMBLE_ROW_COUNT).find(hasDateAndAmount) ?? [];
  const dateIndex = firstTransaction.findIndex(isDateCell);
  return (
    headerRow[dateIndex] === '' &&
    firstTransaction[dateIndex + 1] === '' &&
    hasDateRole(parseHeader(headerRow[dateIndex + 1] ?? ''))
  );
}

/**
 * A report with merged cells can export a label one column to the right of its values. Moves each
 * such label left, in the header and in its repetitions on later pages.
 */
export function alignHeader(parts: TableParts): TableParts {
  const { headerRow, rows } = parts;
  if (!headerRow || !hasOffsetDateLabel(headerRow, rows)) {
    return parts;
  }
  const alignedRow = [...headerRow];
  headerRow.forEach((label, index) => {
    const isOffset =
      label !== '' &&
      headerRow[index - 1] === '' &&
      rows.some((row) => row[index - 1] && !row[index] && hasDateAndAmount(row));
    if (isOffset) {
      alignedRow[index - 1] = label;
      alignedRow[index] = '';
    }
  });
  return {
    ...parts,
    headerRow: alignedRow,
    rows: rows.map((row) => (isEqual(row, headerRow) ? alignedRow : row)),
  };
}
