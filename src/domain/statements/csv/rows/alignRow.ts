import type { MappedTable } from '../mapping/chooseMapping';
import { getCell, isAmountCell, isDateCell, type CsvRow } from '../table/cells';
import type { CsvColumn } from '../table/describeColumns';
import { hasDateRole, parseHeader, toHeaderKey } from '../table/headerRoles';

function fitsColumnKinds(row: CsvRow, columns: readonly CsvColumn[]): boolean {
  return columns.every(({ index, kind }) => {
    const cell = getCell(row, index);
    return (
      cell === '' || kind === 'text' || kind === 'empty' || isAmountCell(cell) || isDateCell(cell)
    );
  });
}

/**
 * Rejoins a description that an unquoted delimiter has split. Returns null when the surplus cells
 * can be parts of an amount, as in `Rent,-1,234.00`.
 */
export function removeSurplusCells(
  row: CsvRow,
  { table: { columns }, mapping }: MappedTable,
): CsvRow | null {
  if (row.length <= columns.length) {
    return row;
  }
  const surplusCells = row.slice(columns.length);
  if (!surplusCells.some(isAmountCell) && fitsColumnKinds(row, columns)) {
    return row;
  }
  const start = mapping.descriptionIndexes[0] ?? columns.length;
  const end = start + surplusCells.length + 1;
  const pieces = row.slice(start, end);
  if (pieces.length < 2 || pieces.slice(1).some((piece) => piece === '' || isAmountCell(piece))) {
    return null;
  }
  return [...row.slice(0, start), pieces.join(', '), ...row.slice(end)];
}

/** For each of `columns`, returns its index under a later header in the same file, or -1. */
export function matchSectionColumns(
  columns: readonly CsvColumn[],
  sectionHeader: CsvRow,
): number[] {
  const sectionKeys = sectionHeader.map(toHeaderKey);
  const sectionHeaders = sectionHeader.map(parseHeader);
  return columns.map((column) => {
    const key = toHeaderKey(column.header ?? '');
    if ((sectionKeys[column.index] ?? '') === key) {
      return column.index;
    }
    const roles = Object.keys(column.roleRanks);
    return sectionKeys.includes(key)
      ? sectionKeys.indexOf(key)
      : sectionHeaders.findIndex((header) =>
          column.kind === 'date'
            ? hasDateRole(header)
            : roles.some((role) => role in header.roleRanks),
        );
  });
}
