import once from 'lodash/once';
import type { SkippedRow } from '@/types/parsedStatement';
import type { Checkpoint, DecimalString, IsoDate } from '@/types/primitives';
import { mapInChunks } from '@/utils/chunks';
import type { MappedTable } from '../mapping/chooseMapping';
import { getCell, joinRows, type CsvRow } from '../table/cells';
import { SAMPLE_ROW_COUNT } from '../table/describeColumns';
import { isHeaderRow } from '../table/locateTable';
import type { MoneyReader, RowAmount } from './createMoneyReader';
import { createRowClassifier } from './createRowClassifier';
import { findUnbookedRows } from './findUnbookedRows';
import type { DateColumnReading } from './readDateColumn';
import { removeSurplusCells } from './removeSurplusCells';
import { applyStatusHeading, getFirstSection, startSection } from './sections';
import type { SummaryLine } from './summaryLines';

/** A transaction row. Later steps update `amount` in place, which spares a copy of every entry. */
export interface CsvEntry extends RowAmount {
  row: CsvRow;
  date: IsoDate;
  balance: DecimalString | null;
  /** The description's remainder, from the undated rows below. */
  continuationText: string;
  /** The `heading` of the row's section. */
  sectionHeading: string;
}

export interface TableEntries {
  entries: CsvEntry[];
  summaryLines: SummaryLine[];
  skippedRows: SkippedRow[];
  /** True when an unreadable row moves money, as a notice or a line of details does not. */
  hasUnreadAmount: boolean;
  hasInheritedDates: boolean;
}

const MAX_HEADING_ROW_COUNT = 10;

/** Returns the text of the first entries, whose wording is evidence about the whole file. */
export function listSampleTexts(entries: readonly CsvEntry[]): string[] {
  return entries.slice(0, SAMPLE_ROW_COUNT).map(({ row }) => joinRows([row]));
}

/** Whether the date is printed only on the first row of each day, in more than one instance. */
function printsDateOncePerDay({ table, mapping }: MappedTable, moneyReader: MoneyReader): boolean {
  const dateCells = table.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(moneyReader.hasAmountText)
    .map((row) => getCell(row, mapping.dateIndex));
  const printedCells = dateCells.filter(Boolean);
  return (
    dateCells.length - printedCells.length > 1 && new Set(printedCells).size === printedCells.length
  );
}

/** Sorts every row of the table into entries, summary lines, skipped rows and ignored notes. */
export async function readEntries(
  mappedTable: MappedTable,
  dateReading: DateColumnReading,
  moneyReader: MoneyReader,
  checkpoint: Checkpoint,
): Promise<TableEntries> {
  const { table, mapping } = mappedTable;
  const classifyRow = createRowClassifier(mappedTable, dateReading, moneyReader);
  const canInheritDate = printsDateOncePerDay(mappedTable, moneyReader);
  const result: Omit<TableEntries, 'hasUnreadAmount'> = {
    entries: [],
    summaryLines: [],
    skippedRows: [],
    hasInheritedDates: false,
  };
  const unreadableRows: CsvRow[] = [];
  const pendingRows = new Set<CsvRow>();
  let section = getFirstSection(table);
  let indexAfterLastEntry = 0;

  function skipRow(row: CsvRow, reason: SkippedRow['reason']): void {
    result.skippedRows.push({ reason, text: joinRows([row]) });
    if (reason === 'unreadable') {
      unreadableRows.push(row);
    }
  }

  function addEntry(row: CsvRow, printedDate: IsoDate | null, rowAmount: RowAmount): void {
    const date = printedDate ?? (canInheritDate ? result.entries.at(-1)?.date : undefined);
    if (section.isPending || !date) {
      skipRow(row, section.isPending ? 'pending' : 'unreadable');
      return;
    }
    const { amount, direction, currency } = rowAmount;
    const balance = moneyReader.readBalance(row);
    result.entries.push({
      row,
      date,
      amount,
      direction,
      currency,
      balance,
      continuationText: '',
      sectionHeading: section.heading,
    });
    result.hasInheritedDates ||= printedDate === null;
  }

  function continueDescription(row: CsvRow): void {
    const entry = result.entries.at(-1);
    if (entry) {
      entry.continuationText += ` ${mapping.descriptionIndexes.map((index) => getCell(row, index)).join(' ')}`;
    }
  }

  function readRow(printedRow: CsvRow, rowIndex: number): void {
    const row =
      section.columnIndexes?.map((index) => printedRow[index] ?? '') ??
      removeSurplusCells(printedRow, mappedTable);
    const rowClass = row ? classifyRow(row) : null;
    if (row && rowClass?.kind === 'transaction') {
      addEntry(row, rowClass.date, rowClass.rowAmount);
      if (rowClass.isPending && !section.isPending) {
        pendingRows.add(row);
      }
      indexAfterLastEntry = rowIndex + 1;
    } else if (row && rowClass?.kind === 'continuation' && rowIndex === indexAfterLastEntry) {
      continueDescription(row);
      indexAfterLastEntry = rowIndex + 1;
    } else if (isHeaderRow(printedRow)) {
      const headingRows = table.rows.slice(
        Math.max(indexAfterLastEntry, rowIndex - MAX_HEADING_ROW_COUNT),
        rowIndex,
      );
      section = startSection(table, section, headingRows, printedRow);
    } else if (rowClass?.kind === 'summary') {
      result.summaryLines.push(rowClass.line);
    } else if (rowClass?.kind === 'note' || rowClass?.kind === 'continuation') {
      section = applyStatusHeading(section, printedRow);
    } else {
      skipRow(printedRow, rowClass?.kind === 'pending' ? 'pending' : 'unreadable');
    }
  }

  await mapInChunks(table.rows, readRow, checkpoint);
  if (pendingRows.size > 0) {
    const unbookedRows = findUnbookedRows(result.entries, pendingRows, mapping.accountIndex);
    result.entries = result.entries.filter(({ row }) => !unbookedRows.has(row));
    unbookedRows.forEach((row) => skipRow(row, 'pending'));
  }
  const getBalances = once(() => new Set([null, ...result.entries.map(({ balance }) => balance)]));
  const hasUnreadAmount = unreadableRows.some(
    (row) =>
      row.length !== table.columns.length ||
      moneyReader.hasAmountText(row) ||
      !getBalances().has(moneyReader.readBalance(row)),
  );
  return { ...result, hasUnreadAmount };
}
