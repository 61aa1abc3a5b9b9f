import type { Checkpoint } from '@/types/primitives';
import type { PrintedDate } from '../../values/dateText';
import type { Line, Table } from '../types';
import { getColumnsKey } from './columnHeader';
import { demoteSummaryRows } from './demoteSummaryRows';
import { groupRowLines } from './groupRowLines';
import { joinSplitRow } from './joinSplitRow';
import { findLabelSide } from './labelSide';
import { readTable, type GroupedTable, type TableContent } from './readTable';
import { splitSideBySideTable } from './sideBySideTables';
import { splitTables } from './splitTables';
import { readTableLines } from './tableLines';

/** Equal for a table and its continuation on the next page. */
function getContinuationKey({ columns, section }: Table): string {
  return getColumnsKey(columns) + (section && section.kind !== 'neutral' ? section.title : '');
}

async function groupTables(
  tables: readonly Table[],
  checkpoint: Checkpoint,
): Promise<GroupedTable[]> {
  const labelSide = findLabelSide(tables);
  const groupedTables: GroupedTable[] = [];
  for (const table of tables) {
    const tableLines = readTableLines(table, labelSide);
    const grouping = groupRowLines(tableLines);
    const previous = groupedTables.at(-1);
    if (previous && getContinuationKey(previous.table) === getContinuationKey(table)) {
      joinSplitRow(previous.grouping, grouping);
    }
    groupedTables.push({ table, tableLines, grouping });
    await checkpoint(0);
  }
  return groupedTables;
}

/** Returns the content of every table in the document, in reading order. */
export async function readTables(
  lines: readonly Line[],
  checkpoint: Checkpoint,
): Promise<Omit<TableContent, 'lastDate'>> {
  const tables = (await splitTables(lines, checkpoint))
    .filter(({ section }) => section?.kind !== 'excluded')
    .flatMap(splitSideBySideTable);

  const lastDatesByKey = new Map<string, PrintedDate | null>();
  const contents: TableContent[] = [];
  let rowCount = 0;
  for (const groupedTable of await groupTables(tables, checkpoint)) {
    const key = getContinuationKey(groupedTable.table);
    const content = readTable(groupedTable, lastDatesByKey.get(key) ?? null);
    lastDatesByKey.set(key, content.lastDate);
    contents.push(content);
    rowCount += content.rows.length;
    await checkpoint(rowCount);
  }
  return {
    rows: demoteSummaryRows(contents.map(({ rows }) => rows)),
    figures: contents.flatMap(({ figures }) => figures),
    unreadableLines: contents.flatMap(({ unreadableLines }) => unreadableLines),
  };
}
