import type { Checkpoint } from '@/types/primitives';
import type { PrintedDate } from '../../values/dateText';
import type { CandidateRow, Line, Table } from '../types';
import { getColumnsKey } from './columnHeader';
import { isDateRole } from './columnLabels';
import { readTable, type TableContent } from './readTable';
import { splitSideBySideTable } from './sideBySideTables';
import { splitTables } from './splitTables';

function isLabelledTable({ columns, section }: Table): boolean {
  const hasRowLabels = columns.some(({ role }) => isDateRole(role) || role === 'description');
  return hasRowLabels || (section !== null && section.kind !== 'neutral');
}

/** Where a header or a heading marks most rows, a date and an amount elsewhere is a summary. */
function demoteUnlabelledRows(rows: readonly CandidateRow[]): CandidateRow[] {
  const certainRows = rows.filter(({ confidence }) => confidence === 'certain');
  const labelledCount = certainRows.filter(({ table }) => isLabelledTable(table)).length;
  const hasLabelledMajority = labelledCount * 2 >= certainRows.length;
  return rows.map((row) =>
    hasLabelledMajority && !isLabelledTable(row.table) ? { ...row, confidence: 'unlikely' } : row,
  );
}

/** Returns the content of every table in the document, in reading order. */
export async function readTables(
  lines: readonly Line[],
  checkpoint: Checkpoint,
): Promise<Omit<TableContent, 'lastDate'>> {
  const tables = (await splitTables(lines, checkpoint))
    .filter(({ section }) => section?.kind !== 'excluded')
    .flatMap(splitSideBySideTable);
  const lastDatesByColumns = new Map<string, PrintedDate | null>();
  const contents: TableContent[] = [];
  let rowCount = 0;
  for (const table of tables) {
    const columnsKey = getColumnsKey(table.columns);
    const content = readTable(table, lastDatesByColumns.get(columnsKey) ?? null);
    lastDatesByColumns.set(columnsKey, content.lastDate);
    contents.push(content);
    rowCount += content.rows.length;
    await checkpoint(rowCount);
  }
  return {
    rows: demoteUnlabelledRows(contents.flatMap(({ rows }) => rows)),
    figures: contents.flatMap(({ figures }) => figures),
    unreadableLines: contents.flatMap(({ unreadableLines }) => unreadableLines),
  };
}
