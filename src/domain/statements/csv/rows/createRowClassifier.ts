import type { SkippedRow } from '@/types/parsedStatement';
import type { IsoDate } from '@/types/primitives';
import { memoizeByValue } from '@/utils/memoize';
import { hasDigit } from '@/utils/text';
import { findStatus } from '../../values/wording';
import { splitFoldedWords } from '../../values/words';
import type { MappedTable } from '../mapping/chooseMapping';
import {
  getCell,
  hasDateAndAmount,
  isAmountCell,
  isTextCell,
  listFilledCells,
  type CsvRow,
} from '../table/cells';
import { hasRole } from '../table/headerRoles';
import type { MoneyReader, RowAmount } from './createMoneyReader';
import type { DateColumnReading } from './readDateColumn';
import { findDatedSummaryLine, findSummaryLine, type SummaryLine } from './summaryLines';

type RowClass =
  /** `date` is null when the date cell is empty. A pending transaction has a balance. */
  | { kind: 'transaction'; date: IsoDate | null; rowAmount: RowAmount; isPending?: boolean }
  | { kind: 'summary'; line: SummaryLine }
  | { kind: SkippedRow['reason'] | 'continuation' | 'note' };

/** Matches a date, a delimiter and later an amount inside one cell: `31/01/2026;Rent;-950.00`. */
const UNSPLIT_ROW_PATTERN = /^"?\d{1,4}[-./]\w{1,3}[-./]\d{2,4}"?[,;|\t].{0,300}\d/;

export function createRowClassifier(
  { table: { columns }, mapping }: MappedTable,
  { readDate }: DateColumnReading,
  moneyReader: MoneyReader,
): (row: CsvRow) => RowClass {
  const { dateIndex, statusIndex, balanceIndex, descriptionIndexes } = mapping;
  const findCellStatus = memoizeByValue(findStatus);
  const isPendingText = (cell: string): boolean => findCellStatus(cell) === 'pending';
  const dateColumns = columns.filter(({ kind }) => kind === 'date');
  const bookingDateIndex = dateColumns.find((column) =>
    column.header === null
      ? column.index !== dateIndex && balanceIndex !== undefined
      : hasRole(column, 'bookingDate'),
  )?.index;

  function lacksBookingDate(row: CsvRow): boolean {
    return bookingDateIndex !== undefined && !hasDigit(getCell(row, bookingDateIndex));
  }

  /** Without a known status, a pending row is one that has neither a booking date nor a balance. */
  function isPending(row: CsvRow): boolean {
    const statusCell = getCell(row, statusIndex);
    const status = statusCell && findCellStatus(statusCell);
    if (status) {
      return status === 'pending';
    }
    return getCell(row, balanceIndex) === '' && lacksBookingDate(row);
  }

  function readAnyDate(row: CsvRow): IsoDate | null {
    return dateColumns.map(({ index }) => readDate(getCell(row, index))).find(Boolean) ?? null;
  }

  function classifyUndatedAmount(row: CsvRow, rowAmount: RowAmount): RowClass {
    const dateCell = getCell(row, dateIndex);
    // The status can precede the date in one cell: `Pending - 03/15/2026`.
    if (isPendingText(splitFoldedWords(dateCell)[0] ?? '')) {
      return { kind: 'pending' };
    }
    if (dateCell !== '') {
      // A footer such as `Number of rows,,12` has only a label and a number.
      const isFooter =
        !hasDigit(dateCell) && listFilledCells(row).length === 2 && descriptionIndexes.length > 0;
      return { kind: isFooter ? 'note' : 'unreadable' };
    }
    return listFilledCells(row).every(isAmountCell)
      ? { kind: 'summary', line: { kind: 'total', row, labelIndex: -1 } }
      : { kind: 'transaction', date: null, rowAmount };
  }

  function classifyWithoutAmount(row: CsvRow, date: IsoDate | null): RowClass {
    const hasAmountText = moneyReader.hasAmountText(row);
    if (date && (hasAmountText || listFilledCells(row).some(isTextCell))) {
      // Some banks print a card hold's amount in a column of its own.
      const isHold = !hasAmountText && lacksBookingDate(row);
      return { kind: isHold || isPending(row) ? 'pending' : 'unreadable' };
    }
    if (date) {
      return { kind: 'note' };
    }
    const dateCell = getCell(row, dateIndex);
    const hasDescription = descriptionIndexes.some((index) => row[index]);
    if (dateCell === '' && !hasAmountText && hasDescription) {
      return { kind: 'continuation' };
    }
    const resemblesTransaction =
      (hasAmountText && hasDigit(dateCell) && row.length >= columns.length) ||
      hasDateAndAmount(row) ||
      UNSPLIT_ROW_PATTERN.test(row.join(','));
    return { kind: resemblesTransaction ? 'unreadable' : 'note' };
  }

  return (row) => {
    const dateCell = getCell(row, dateIndex);
    const date = dateCell === '' ? readAnyDate(row) : readDate(dateCell);
    const rowAmount = moneyReader.readAmount(row);
    if (!date && rowAmount && row.some(isPendingText)) {
      return { kind: 'pending' };
    }
    const line =
      date && moneyReader.hasAmountText(row)
        ? findDatedSummaryLine(row, descriptionIndexes)
        : findSummaryLine(row);
    if (line) {
      return { kind: 'summary', line };
    }
    if (!rowAmount) {
      return classifyWithoutAmount(row, date);
    }
    if (!date) {
      return classifyUndatedAmount(row, rowAmount);
    }
    if (!isPending(row)) {
      return { kind: 'transaction', date, rowAmount };
    }
    return getCell(row, balanceIndex) === ''
      ? { kind: 'pending' }
      : { kind: 'transaction', date, rowAmount, isPending: true };
  };
}
