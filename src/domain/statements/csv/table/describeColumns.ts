import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import takeWhile from 'lodash/takeWhile';
import type { ColumnPreview } from '@/types/columnMapping';
import type { Checkpoint } from '@/types/primitives';
import { isAmountText } from '../../values/amountText';
import { getCell, hasDateAndAmount, isDateCell, parseDateCell, type CsvRow } from './cells';
import { hasDateRole, hasRole, parseHeader, type ParsedHeader } from './headerRoles';
import { isHeaderRow, type TableParts } from './locateTable';

export type ColumnKind = 'date' | 'number' | 'text' | 'empty';

export interface CsvColumn extends ColumnPreview, ParsedHeader {
  index: number;
  kind: ColumnKind;
  /** The column's non-empty cells in the sample rows. */
  values: string[];
}

export const SAMPLE_ROW_COUNT = 100;
const MAX_VALUE_LENGTH = 200;

/** Drops the rows in which an unquoted delimiter has pushed text into a number column. */
function dropShiftedRows(rows: readonly CsvRow[]): CsvRow[] {
  const typicalRow = sortBy(rows, 'length')[Math.floor((rows.length - 1) / 2)] ?? [];
  const isMisplacedText = (cell: string, index: number): boolean =>
    cell !== '' && isAmountText(typicalRow[index] ?? '') && !isAmountText(cell);
  return rows.filter((row) => row.length <= typicalRow.length || !row.some(isMisplacedText));
}

/** Returns the first transactions, and a later one for each column that they leave empty. */
export function selectSampleRows({ headerRow, rows }: TableParts): CsvRow[] {
  const leadingRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const firstSectionRows = takeWhile(
    leadingRows,
    (row) => row.length === headerRow?.length || !isHeaderRow(row),
  );
  const sampleRows = dropShiftedRows(firstSectionRows.filter(hasDateAndAmount));
  if (sampleRows.length === 0) {
    return leadingRows;
  }
  const laterRows = rows.slice(SAMPLE_ROW_COUNT);
  for (const index of range(Math.max(...sampleRows.map((row) => row.length)))) {
    const isEmpty = !sampleRows.some((row) => row[index]);
    const filledRow = isEmpty ? laterRows.find((row) => row[index]) : undefined;
    if (filledRow && hasDateAndAmount(filledRow)) {
      sampleRows.push(filledRow);
    }
  }
  return sampleRows;
}

/** Whether at least half of `values` satisfy `predicate`. False when there are no values. */
export function isMostly<Value>(
  values: readonly Value[],
  predicate: (value: Value) => boolean,
): boolean {
  return values.length > 0 && values.filter(predicate).length * 2 >= values.length;
}

function findColumnKind(values: readonly string[], header: ParsedHeader): ColumnKind {
  if (values.length === 0) {
    return 'empty';
  }
  const isNamedDate =
    hasDateRole(header) && !hasRole(header, 'amount', 'debit', 'credit', 'balance');
  if (isMostly(values, isNamedDate ? (value) => parseDateCell(value) !== null : isDateCell)) {
    return 'date';
  }
  return isMostly(values, isAmountText) ? 'number' : 'text';
}

/** With a header, a row that is wider than the rest has a delimiter inside an unquoted cell. */
function countColumns(headerRow: CsvRow | null, sampleRows: readonly CsvRow[]): number {
  const widths = sampleRows.map((row) => row.length);
  return headerRow ? Math.max(headerRow.length, Math.min(...widths)) : Math.max(...widths);
}

/** `sampleRows` must be non-empty. */
export async function describeColumns(
  headerRow: CsvRow | null,
  sampleRows: readonly CsvRow[],
  checkpoint: Checkpoint,
): Promise<CsvColumn[]> {
  const columns: CsvColumn[] = [];
  for (const index of range(countColumns(headerRow, sampleRows))) {
    await checkpoint(index);
    const header = headerRow && (headerRow[index] ?? '').slice(0, MAX_VALUE_LENGTH);
    const parsedHeader = parseHeader(header ?? '');
    const values = sampleRows
      .map((row) => getCell(row, index).slice(0, MAX_VALUE_LENGTH))
      .filter(Boolean);
    const kind = findColumnKind(values, parsedHeader);
    columns.push({ ...parsedHeader, header, sampleValue: values[0] ?? '', index, kind, values });
  }
  return columns;
}

export function countDistinctValues({ values }: CsvColumn): number {
  return new Set(values).size;
}
