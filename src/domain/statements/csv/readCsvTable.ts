import type { Checkpoint } from '@/types/primitives';
import { digestText } from '@/utils/digestText';
import { StatementImportError } from '../StatementImportError';
import { alignHeader } from './table/alignHeader';
import { joinRows, type CsvRow } from './table/cells';
import { decodeLines } from './table/decodeLines';
import { describeColumns, selectSampleRows, type CsvColumn } from './table/describeColumns';
import { detectDelimiter } from './table/detectDelimiter';
import { toHeaderKey } from './table/headerRoles';
import { joinDateParts } from './table/joinDateParts';
import { assertColumnCount, assertLineLimits, assertRowCount } from './table/limits';
import { locateTable, type TableParts } from './table/locateTable';
import { splitRows } from './table/splitRows';

export interface CsvTable extends TableParts {
  /** Equal for files with the same columns. It holds no text from the file. */
  layoutKey: string;
  rowCount: number;
  columns: CsvColumn[];
  /** The transactions from which the columns are inferred. */
  sampleRows: CsvRow[];
  preambleText: string;
}

function createCsvLayoutKey(columns: readonly CsvColumn[], delimiter: string): string {
  // Which other columns are empty varies between the files of one layout.
  const parts = columns.map(({ header, kind }) =>
    header === null ? `${delimiter}${kind === 'date'}` : toHeaderKey(header),
  );
  const firstTextIndex = columns.findIndex(
    ({ header, kind }) => header === null && kind === 'text',
  );
  return `csv:${digestText([firstTextIndex, ...parts].join('|'))}`;
}

/** Keeps the first `maxRowCount` rows, for a preview. */
export function truncateCsvTable(table: CsvTable, maxRowCount: number): CsvTable {
  const rows = table.rows.slice(0, maxRowCount);
  return { ...table, rows, rowCount: rows.length };
}

/** Splits a CSV file into its preamble, header and rows. The result is independent of the bank. */
export async function readCsvTable(bytes: Uint8Array, checkpoint: Checkpoint): Promise<CsvTable> {
  await assertLineLimits(bytes, checkpoint);
  const lines = await decodeLines(bytes, checkpoint);
  const delimiter = await detectDelimiter(lines, checkpoint);
  const allRows = await splitRows(lines, delimiter, checkpoint);
  const parts = await joinDateParts(alignHeader(locateTable(allRows)), checkpoint);
  const rowCount = parts.rows.length;
  if (rowCount === 0) {
    throw new StatementImportError(allRows.length === 0 ? 'empty-file' : 'no-rows');
  }
  assertRowCount(rowCount);
  const sampleRows = selectSampleRows(parts);
  const columns = await describeColumns(parts.headerRow, sampleRows, () =>
    checkpoint(allRows.length),
  );
  assertColumnCount(columns);
  return {
    ...parts,
    layoutKey: createCsvLayoutKey(columns, delimiter),
    rowCount,
    columns,
    sampleRows,
    preambleText: joinRows(parts.preambleRows),
  };
}
