import type { MappedTable } from '../mapping/chooseMapping';
import { getCell, isAmountCell, isTextCell, parseDateCell, type CsvRow } from '../table/cells';
import type { CsvColumn } from '../table/describeColumns';

function fitsColumnKinds(row: CsvRow, columns: readonly CsvColumn[]): boolean {
  return columns.every(({ index, kind }) => {
    const cell = getCell(row, index);
    return cell === '' || kind === 'text' || kind === 'empty' || !isTextCell(cell);
  });
}

/** A footer has its text where a transaction has its date. */
function isFooterRow(row: CsvRow, dateIndex: number): boolean {
  const dateCell = getCell(row, dateIndex);
  return dateCell !== '' && parseDateCell(dateCell) === null;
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
  if (
    !surplusCells.some(isAmountCell) &&
    (fitsColumnKinds(row, columns) || isFooterRow(row, mapping.dateIndex))
  ) {
    return row;
  }
  const start = mapping.descriptionIndexes[0] ?? columns.length;
  const end = start + surplusCells.length + 1;
  const fragments = row.slice(start, end);
  if (
    fragments.length < 2 ||
    fragments.slice(1).some((fragment) => fragment === '' || isAmountCell(fragment))
  ) {
    return null;
  }
  return [...row.slice(0, start), fragments.join(', '), ...row.slice(end)];
}
