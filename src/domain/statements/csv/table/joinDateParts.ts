import trimEnd from 'lodash/trimEnd';
import type { Checkpoint } from '@/types/primitives';
import { mapInChunks } from '@/utils/chunks';
import { hasDigit } from '@/utils/text';
import { findDatePart, isDayText, isYearText } from '../../values/dateParts';
import { parseDateText } from '../../values/dateText';
import { getCell, type CsvRow } from './cells';
import { hasDateRole, parseHeader } from './headerRoles';
import type { TableParts } from './locateTable';

/** Returns `cell` unchanged unless it is a day, or a day and month, that the other parts complete. */
function completeDate(cell: string, month: string, year: string): string {
  if (isDayText(cell) && month !== '') {
    if (isYearText(year)) {
      return `${year}-${month}-${cell}`;
    }
    // Without a year in front, only a month's name fixes the order of the parts.
    return hasDigit(month) ? cell : `${cell} ${month}`;
  }
  return isYearText(year) && parseDateText(cell)?.year === null
    ? `${trimEnd(cell, '.')}/${year}`
    : cell;
}

/** Completes the date column from the month and year columns, where the file has them. */
export async function joinDateParts(
  parts: TableParts,
  checkpoint: Checkpoint,
): Promise<TableParts> {
  const headers = parts.headerRow ?? [];
  const dateParts = headers.map(findDatePart);
  const [monthIndex, yearIndex] = [dateParts.indexOf('month'), dateParts.indexOf('year')];
  if (monthIndex === -1 && yearIndex === -1) {
    return parts;
  }
  const isDateColumn = headers.map(
    (header, index) =>
      dateParts[index] === 'day' || (!dateParts[index] && hasDateRole(parseHeader(header))),
  );
  const completeRow = (row: CsvRow): CsvRow =>
    row.map((cell, index) =>
      isDateColumn[index]
        ? completeDate(cell, getCell(row, monthIndex), getCell(row, yearIndex))
        : cell,
    );
  return { ...parts, rows: await mapInChunks(parts.rows, completeRow, checkpoint) };
}
