import type { SkippedRow } from '@/types/parsedStatement';
import type { Checkpoint, DecimalString, IsoDate } from '@/types/primitives';
import { mapInChunks } from '@/utils/chunks';
import { findLastFourDigits } from '../../values/accountDetails';
import type { MappedTable } from '../mapping/chooseMapping';
import { getCell, joinRows, type CsvRow } from '../table/cells';
import { SAMPLE_ROW_COUNT } from '../table/describeColumns';
import { isHeaderRow } from '../table/locateTable';
import { matchSectionColumns, removeSurplusCells } from './alignRow';
import type { MoneyReader, RowAmount } from './createMoneyReader';
import { createRowClassifier } from './createRowClassifier';
import type { DateColumnReading } from './readDateColumn';
import type { SummaryLine } from './summaryLines';
import { findStatus } from './wording';

/** A transaction row. Later steps update `amount` in place, which spares a copy of every entry. */
export interface CsvEntry extends RowAmount {
  row: CsvRow;
  date: IsoDate;
  balance: DecimalString | null;
  /** The description's remainder, from the undated rows below. */
  continuationText: string;
  /** The text above a later header, where it names another account than the preamble does. */
  sectionHeading: string;
}

export interface TableEntries {
  entries: CsvEntry[];
  summaryLines: SummaryLine[];
  skippedRows: SkippedRow[];
  hasInheritedDates: boolean;
}

const MAX_HEADING_ROW_COUNT = 10;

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

/** Reads a heading such as `Pending transactions`. Returns null for any other row. */
function findSectionStatus(row: CsvRow = []): ReturnType<typeof findStatus> {
  return findStatus(joinRows([row]));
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
  const preambleDigits = findLastFourDigits(table.preambleText);
  const result: TableEntries = {
    entries: [],
    summaryLines: [],
    skippedRows: [],
    hasInheritedDates: false,
  };
  let sectionStatus = findSectionStatus(table.preambleRows.at(-1));
  let sectionIndexes: number[] | null = null;
  let sectionHeading = '';
  let indexAfterLastEntry = 0;

  function skipRow(row: CsvRow, reason: SkippedRow['reason']): void {
    result.skippedRows.push({ reason, text: joinRows([row]) });
  }

  function addEntry(row: CsvRow, printedDate: IsoDate | null, rowAmount: RowAmount): void {
    const date = printedDate ?? (canInheritDate ? result.entries.at(-1)?.date : undefined);
    if (sectionStatus === 'pending' || !date) {
      skipRow(row, sectionStatus === 'pending' ? 'pending' : 'unreadable');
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
      sectionHeading,
    });
    result.hasInheritedDates ||= printedDate === null;
  }

  function continueDescription(row: CsvRow): void {
    const entry = result.entries.at(-1);
    if (entry) {
      entry.continuationText += ` ${mapping.descriptionIndexes.map((index) => getCell(row, index)).join(' ')}`;
    }
  }

  function startSection(headerRow: CsvRow, rowIndex: number): void {
    const headingRows = table.rows.slice(
      Math.max(indexAfterLastEntry, rowIndex - MAX_HEADING_ROW_COUNT),
      rowIndex,
    );
    const heading = joinRows(headingRows);
    const digits = findLastFourDigits(heading);
    if (digits) {
      sectionHeading = digits === preambleDigits ? '' : heading;
    }
    const indexes = matchSectionColumns(table.columns, headerRow);
    sectionIndexes = indexes.every((sectionIndex, index) => sectionIndex === index)
      ? null
      : indexes;
    sectionStatus = findSectionStatus(headingRows.at(-1));
  }

  function readRow(printedRow: CsvRow, rowIndex: number): void {
    const row =
      sectionIndexes?.map((index) => printedRow[index] ?? '') ??
      removeSurplusCells(printedRow, mappedTable);
    const rowClass = row ? classifyRow(row) : null;
    if (row && rowClass?.kind === 'transaction') {
      addEntry(row, rowClass.date, rowClass.rowAmount);
      indexAfterLastEntry = rowIndex + 1;
    } else if (row && rowClass?.kind === 'continuation' && rowIndex === indexAfterLastEntry) {
      continueDescription(row);
      indexAfterLastEntry = rowIndex + 1;
    } else if (isHeaderRow(printedRow)) {
      startSection(printedRow, rowIndex);
    } else if (rowClass?.kind === 'summary') {
      result.summaryLines.push(rowClass.line);
    } else if (rowClass?.kind === 'note' || rowClass?.kind === 'continuation') {
      sectionStatus = findSectionStatus(printedRow) ?? sectionStatus;
    } else {
      skipRow(printedRow, rowClass?.kind === 'pending' ? 'pending' : 'unreadable');
    }
  }

  await mapInChunks(table.rows, readRow, checkpoint);
  return result;
}
