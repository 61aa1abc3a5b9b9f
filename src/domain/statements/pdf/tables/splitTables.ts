import type { Checkpoint } from '@/types/primitives';
import { isWholeCell, measurePitch } from '../geometry';
import type { Column, Line, Section, Table, Token } from '../types';
import { getColumnsKey, readColumnHeader } from './columnHeader';
import { readSectionHeading } from './sectionHeading';

const MAX_ALIGNMENT_OFFSET_POINTS = 4;
const MIN_HEADING_SIZE_RATIO = 1.15;

/** A wrapped description follows its row more closely than this. */
const MIN_HEADING_PITCH_EM = 1.6;

/** A heading this far below the previous line may align with the descriptions. */
const MIN_DETACHED_PITCH_EM = 2.5;

/** Explanatory text can separate a heading from its column header. */
const MAX_HEADING_LINE_DISTANCE = 4;

/** A longer table is cut at the next page break, because each table is read without yielding. */
const MAX_TABLE_LINE_COUNT = 600;

function hasAmountCell({ tokens }: Line): boolean {
  return tokens.some((token) => token.amount && isWholeCell(token));
}

function findFirstText({ tokens }: Line): Token | undefined {
  return tokens.find(({ date, amount, integer }) => !date && !amount && !integer);
}

function hasLeadingDate({ tokens }: Line): boolean {
  return tokens.some(({ date, startsCell }) => date && startsCell);
}

function isRowLine(line: Line): boolean {
  return hasLeadingDate(line) && findFirstText(line) !== undefined;
}

/** Tells a heading from a description with the same words, such as `DIRECT DEBITS`. */
function isHeadingPosition(lines: readonly Line[], line: Line, lastRowLine: Line | null): boolean {
  const previousLine = lines[line.index - 1];
  if (!lastRowLine || !previousLine || readColumnHeader(lines, line.index + 1)) {
    return true;
  }
  if (line.height >= lastRowLine.height * MIN_HEADING_SIZE_RATIO) {
    return true;
  }
  const pitch = measurePitch(previousLine, line);
  const offset = (line.tokens[0]?.left ?? 0) - (findFirstText(lastRowLine)?.left ?? 0);
  if (Math.abs(offset) <= MAX_ALIGNMENT_OFFSET_POINTS) {
    return pitch >= MIN_DETACHED_PITCH_EM;
  }
  return offset < 0 || pitch >= MIN_HEADING_PITCH_EM;
}

/** A header keeps the section of a heading just above it, or of the table that it continues. */
function findHeaderSection(table: Table, columns: readonly Column[], line: Line): Section | null {
  const lastAmountLine = table.lines.findLast(hasAmountCell);
  if (!lastAmountLine) {
    return table.lines.length <= MAX_HEADING_LINE_DISTANCE ? table.section : null;
  }
  const isRepeated = getColumnsKey(columns) === getColumnsKey(table.columns);
  return isRepeated && line.pageIndex !== table.lines[0]?.pageIndex ? table.section : null;
}

/** Lines between a page break and `headerLine` continue `table` only if they include a row. */
function removePageHeading(table: Table, headerLine: Line): void {
  const start = table.lines.findLastIndex(({ pageIndex }) => pageIndex < headerLine.pageIndex) + 1;
  const isDatedAmount = (line: Line): boolean => hasLeadingDate(line) && hasAmountCell(line);
  if (start > 0 && !table.lines.slice(start).some(isDatedAmount)) {
    table.lines.length = start;
  }
}

/**
 * Starts a table at each column header and section heading. A table runs across page breaks, and a
 * section with no header of its own keeps the previous columns.
 */
export async function splitTables(
  lines: readonly Line[],
  checkpoint: Checkpoint,
): Promise<Table[]> {
  let table: Table = { columns: [], section: null, lines: [] };
  const tables = [table];
  let lastRowLine: Line | null = null;
  let index = 0;
  for (let line = lines[0]; line; line = lines[index]) {
    if (line.pageIndex !== lines[index - 1]?.pageIndex) {
      await checkpoint(0);
      if (table.lines.length > MAX_TABLE_LINE_COUNT) {
        table = { ...table, lines: [] };
        tables.push(table);
      }
    }
    const header = readColumnHeader(lines, index);
    const section = header || isRowLine(line) ? null : readSectionHeading(line);
    if (header) {
      const { columns } = header;
      const headerSection = findHeaderSection(table, columns, line);
      removePageHeading(table, line);
      table = { columns, section: headerSection, lines: [] };
      tables.push(table);
    } else if (section && isHeadingPosition(lines, line, lastRowLine)) {
      table = { columns: table.columns, section, lines: [] };
      tables.push(table);
    } else if (!line.isPageMargin) {
      table.lines.push(line);
      lastRowLine = isRowLine(line) ? line : lastRowLine;
    }
    index += header?.lineCount ?? 1;
  }
  return tables.filter((candidate) => candidate.lines.length > 0);
}
