import once from 'lodash/once';
import type { Checkpoint } from '@/types/primitives';
import { groupByKey } from '@/utils/groupByKey';
import type { PrintedDate } from '../../values/dateText';
import type { CandidateRow, Line, Table } from '../types';
import { getColumnsKey } from './columnHeader';
import { isDateRole } from './columnLabels';
import { findLabelSide } from './labelSide';
import { readTable, type TableContent } from './readTable';
import { splitSideBySideTable } from './sideBySideTables';
import { splitTables } from './splitTables';

const MAX_SUMMARY_ROW_COUNT = 2;

function demoteRow(row: CandidateRow): CandidateRow {
  return { ...row, confidence: 'unlikely' };
}

function isLabelledTable({ columns, section }: Table): boolean {
  const hasRowLabels = columns.some(({ role }) => isDateRole(role) || role === 'description');
  return hasRowLabels || (section !== null && section.kind !== 'neutral');
}

/** Where a header or a heading marks most rows, a few dates and amounts elsewhere are a summary. */
function demoteUnlabelledRows(rows: readonly CandidateRow[]): CandidateRow[] {
  const isCertain = ({ confidence }: CandidateRow): boolean => confidence === 'certain';
  const certainRows = rows.filter(isCertain);
  const labelledCount = certainRows.filter(({ table }) => isLabelledTable(table)).length;
  const hasLabelledMajority = labelledCount > 0 && labelledCount * 2 >= certainRows.length;
  return [...groupByKey(rows, ({ table }) => table)].flatMap(([table, tableRows]) => {
    const fullRows = tableRows.filter((row) => isCertain(row) && (row.description || row.balance));
    const isSummary =
      hasLabelledMajority && !isLabelledTable(table) && fullRows.length <= MAX_SUMMARY_ROW_COUNT;
    return isSummary ? tableRows.map(demoteRow) : tableRows;
  });
}

/**
 * A table with no descriptions that repeats earlier rows, such as a cheque summary, is an
 * index.
 */
function demoteRepeatedRows(rows: readonly CandidateRow[]): CandidateRow[] {
  const getKey = ({ printedDate, amount }: CandidateRow): string =>
    `${printedDate?.day} ${printedDate?.month} ${amount.magnitude}`;
  const isBare = ({ columns }: Table): boolean =>
    columns.length > 0 && columns.every(({ role }) => role !== 'description' && role !== 'balance');
  const getDescribedKeys = once(
    () => new Set(rows.filter(({ table }) => !isBare(table)).map(getKey)),
  );
  return [...groupByKey(rows, ({ table }) => table)].flatMap(([table, tableRows]) =>
    isBare(table) && tableRows.every((row) => getDescribedKeys().has(getKey(row)))
      ? tableRows.map(demoteRow)
      : tableRows,
  );
}

/** Equal for a table and its continuation on the next page. */
function getContinuationKey({ columns, section }: Table): string {
  return getColumnsKey(columns) + (section && section.kind !== 'neutral' ? section.title : '');
}

/** Returns the content of every table in the document, in reading order. */
export async function readTables(
  lines: readonly Line[],
  checkpoint: Checkpoint,
): Promise<Omit<TableContent, 'lastDate'>> {
  const tables = (await splitTables(lines, checkpoint))
    .filter(({ section }) => section?.kind !== 'excluded')
    .flatMap(splitSideBySideTable);
  const labelSide = findLabelSide(tables);
  const lastDatesByKey = new Map<string, PrintedDate | null>();
  const contents: TableContent[] = [];
  let rowCount = 0;
  for (const table of tables) {
    const key = getContinuationKey(table);
    const content = readTable(table, labelSide, lastDatesByKey.get(key) ?? null);
    lastDatesByKey.set(key, content.lastDate);
    contents.push(content);
    rowCount += content.rows.length;
    await checkpoint(rowCount);
  }
  return {
    rows: demoteRepeatedRows(demoteUnlabelledRows(contents.flatMap(({ rows }) => rows))),
    figures: contents.flatMap(({ figures }) => figures),
    unreadableLines: contents.flatMap(({ unreadableLines }) => unreadableLines),
  };
}
