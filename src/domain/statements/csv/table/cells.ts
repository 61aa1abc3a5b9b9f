import { addDaysToDate } from '@/utils/dates';
import { isAmountText } from '../../values/amountText';
import { parseDateText, type PrintedDate } from '../../values/dateText';

/** The trimmed cells of one CSV record. */
export type CsvRow = readonly string[];

const PLACEHOLDERS = new Set([
  ...['', '-', '--', '---', '–', '—', '*', '.', 'NOTPROVIDED'],
  ...['N/A', 'n/a', 'NA', '#N/A', 'NaN', 'None', 'null', 'NULL'],
]);

const MAX_JOINED_ROW_LENGTH = 300;
const SPREADSHEET_EPOCH = '1899-12-30';

/** Matches a spreadsheet's day number, with an optional time fraction: `46023`, `46023.5`. */
const SERIAL_DATE_PATTERN = /^[3-5]\d{4}(?:[.,]\d+)?$/;

/** Captures the parts of `31122026`, `311226` or `2026:12:31`. */
const UNSEPARATED_DATE_PATTERN = /^(?:(\d\d)(\d\d)(\d\d|\d{4})|(\d{4}):(\d\d):(\d\d))$/;

/** Returns the cell at `index`, or an empty string for a missing cell or a placeholder. */
export function getCell(row: CsvRow, index: number | undefined): string {
  const cell = index === undefined ? undefined : row[index];
  return cell === undefined || PLACEHOLDERS.has(cell) ? '' : cell;
}

export function listFilledCells(row: CsvRow): string[] {
  return row.filter((cell) => !PLACEHOLDERS.has(cell));
}

/** Returns `rows` as free text, with one line for each row. */
export function joinRows(rows: readonly CsvRow[]): string {
  return rows
    .map((row) => row.filter(Boolean).join('  ').slice(0, MAX_JOINED_ROW_LENGTH))
    .join('\n');
}

/** Whether `cell` is a date in any column. `12.05` is taken to be an amount. */
export function isDateCell(cell: string): boolean {
  const date = parseDateText(cell);
  return date !== null && (date.year !== null || !isAmountText(cell));
}

export function isAmountCell(cell: string): boolean {
  return isAmountText(cell) && !isDateCell(cell);
}

export function isTextCell(cell: string): boolean {
  return !isAmountText(cell) && !isDateCell(cell);
}

export function hasDateAndAmount(row: CsvRow): boolean {
  return row.some(isDateCell) && row.some(isAmountCell);
}

/** Parses a cell of a known date column, where a plain number is a date too. */
export function parseDateCell(cell: string): PrintedDate | null {
  if (SERIAL_DATE_PATTERN.test(cell)) {
    return parseDateText(addDaysToDate(SPREADSHEET_EPOCH, parseInt(cell, 10)));
  }
  const parts = UNSEPARATED_DATE_PATTERN.exec(cell)?.slice(1).filter(Boolean);
  return parseDateText(cell) ?? (parts ? parseDateText(parts.join('/')) : null);
}
