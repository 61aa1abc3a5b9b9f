import escapeRegExp from 'lodash/escapeRegExp';
import Papa from 'papaparse';
import type { Checkpoint } from '@/types/primitives';
import { isDateCell, type CsvRow } from './cells';
import { MAX_COLUMN_COUNT } from './limits';

interface ParsedLines {
  rows: string[][];
  lineCount: number;
}

const BATCH_LINE_COUNT = 250;
const MAX_LINES_PER_ROW = 60;

/** papaparse is quadratic in the length of a line with malformed quotes. */
const MAX_QUOTED_LINE_LENGTH = 10_000;

/** Captures a value that is escaped for a spreadsheet: `="0123"`, `'0123'`, `'0123`. */
const SPREADSHEET_ESCAPE_PATTERN = /^(?:="(.*)"|'(.*)'|'(.*))$/;

function parseText(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // papaparse recognizes an opening quote only directly after the delimiter: not in `a, "b"`.
  const unpaddedText = text.includes(' "')
    ? text.replace(new RegExp(`${escapeRegExp(delimiter)} +"`, 'g'), `${delimiter}"`)
    : text;
  return Papa.parse<string[]>(unpaddedText, { delimiter, newline: '\n' });
}

function unquoteCell(cell: string): string {
  const isQuoted = cell.length > 1 && cell.startsWith('"') && cell.endsWith('"');
  return isQuoted ? cell.slice(1, -1).split('""').join('"') : cell;
}

/** Splits a line with malformed quotes. Only a pair at the two ends of a cell acts as quoting. */
function splitMalformedLine(line: string, delimiter: string): string[] {
  const cells: string[] = [];
  let openIndex: number | null = null;
  for (const fragment of line.split(delimiter)) {
    const text = fragment.trim();
    if (text.startsWith('"') && (text.length > 1 || openIndex === null)) {
      openIndex = cells.length;
    }
    cells.push(fragment);
    if (openIndex !== null && text.endsWith('"')) {
      cells.push(unquoteCell(cells.splice(openIndex).join(delimiter).trim()));
      openIndex = null;
    }
  }
  return cells;
}

/** Whether `nextCells` is another transaction, not the rest of a multi-line cell in `cells`. */
function hasSameShape(cells: CsvRow, nextCells: CsvRow): boolean {
  const dateIndex = cells.findIndex(isDateCell);
  return nextCells.length >= cells.length && isDateCell(nextCells[dateIndex] ?? '');
}

/** Parses the one row that starts at line `start`. A stray quote never absorbs later rows. */
function parseRow(lines: readonly string[], start: number, delimiter: string): ParsedLines {
  let text = lines[start] ?? '';
  const literalCells = splitMalformedLine(text, delimiter);
  for (
    let lineCount = 1;
    lineCount <= MAX_LINES_PER_ROW && text.length <= MAX_QUOTED_LINE_LENGTH;
    lineCount += 1
  ) {
    const { data, errors } = parseText(text, delimiter);
    if (errors.length === 0) {
      return { rows: data, lineCount };
    }
    const nextLine = lines[start + lineCount];
    if (
      nextLine === undefined ||
      errors.some(({ code }) => code === 'InvalidQuotes') ||
      hasSameShape(literalCells, splitMalformedLine(nextLine, delimiter))
    ) {
      break;
    }
    text += `\n${nextLine}`;
  }
  return { rows: [literalCells], lineCount: 1 };
}

function parseBatch(lines: readonly string[], start: number, delimiter: string): ParsedLines {
  const batch = lines.slice(start, start + BATCH_LINE_COUNT);
  if (batch.every((line) => line.length <= MAX_QUOTED_LINE_LENGTH)) {
    const { data, errors } = parseText(batch.join('\n'), delimiter);
    if (errors.length === 0 && data.length === batch.length) {
      return { rows: data, lineCount: batch.length };
    }
  }
  const parsedBatch: ParsedLines = { rows: [], lineCount: 0 };
  while (parsedBatch.lineCount < batch.length) {
    const { rows, lineCount } = parseRow(lines, start + parsedBatch.lineCount, delimiter);
    parsedBatch.rows.push(...rows);
    parsedBatch.lineCount += lineCount;
  }
  return parsedBatch;
}

function cleanCell(rawCell: string): string {
  const cell = rawCell.trim();
  const firstCharacter = cell[0];
  return firstCharacter === "'" || firstCharacter === '='
    ? cell.replace(SPREADSHEET_ESCAPE_PATTERN, '$1$2$3').trim()
    : cell;
}

function cleanRow(rawCells: string[], delimiter: string): CsvRow {
  // A spreadsheet that opens a file with the wrong delimiter saves each row as one quoted cell.
  const cells = rawCells.length === 1 ? splitMalformedLine(rawCells[0] ?? '', delimiter) : rawCells;
  // One cell beyond the limit is kept for `assertColumnCount`.
  const keptCells = cells.length > MAX_COLUMN_COUNT ? cells.slice(0, MAX_COLUMN_COUNT + 1) : cells;
  return keptCells.map(cleanCell);
}

/** Returns the rows of `lines` that have at least one non-empty cell. */
export async function splitRows(
  lines: readonly string[],
  delimiter: string,
  checkpoint: Checkpoint,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  let start = 0;
  while (start < lines.length) {
    const batch = parseBatch(lines, start, delimiter);
    const cleanRows = batch.rows.map((rawCells) => cleanRow(rawCells, delimiter));
    rows.push(...cleanRows.filter((row) => row.some(Boolean)));
    start += batch.lineCount;
    await checkpoint(rows.length);
  }
  return rows;
}
