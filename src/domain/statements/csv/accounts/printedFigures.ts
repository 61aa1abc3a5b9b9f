import type { DecimalString, IsoDate } from '@/types/primitives';
import { getAbsoluteAmount, negateAmount } from '@/utils/money';
import type { MappedTable } from '../mapping/chooseMapping';
import type { MoneyReader } from '../rows/createMoneyReader';
import type { DateColumnReading } from '../rows/readDateColumn';
import { findSummaryLine, type SummaryKind, type SummaryLine } from '../rows/summaryLines';
import { getCell, isAmountCell, joinRows } from '../table/cells';

/** The balances and the total that a file states outside its transactions, signed as printed. */
export interface PrintedFigures {
  opening: DecimalString | null;
  closing: DecimalString | null;
  /** The balance on the day of the export. */
  current: { amount: DecimalString; date: IsoDate | null } | null;
  /** The sum of all rows. */
  total: DecimalString | null;
}

export const NO_PRINTED_FIGURES: PrintedFigures = {
  opening: null,
  closing: null,
  current: null,
  total: null,
};

const MAX_COMPARED_LINE_COUNT = 20;

/** Captures the date in a label, and the text after it: `Solde au 31/10/2026 1 200,00 €`. */
const DATED_LABEL_PATTERN = /(\d{1,4}[-./]\d\d?[-./]\d{2,4})[\s:]*(.*)/;

export function readPrintedFigures(
  tableLines: readonly SummaryLine[],
  { table, mapping }: MappedTable,
  { readDate }: DateColumnReading,
  moneyReader: MoneyReader,
): PrintedFigures {
  const lines = [...table.preambleRows.flatMap((row) => findSummaryLine(row) ?? []), ...tableLines];

  function readMappedAmount({ row }: SummaryLine): DecimalString | null {
    const rowAmount = moneyReader.readAmount(row);
    return rowAmount?.direction === 'debit'
      ? negateAmount(getAbsoluteAmount(rowAmount.amount))
      : (rowAmount?.amount ?? null);
  }

  function readBalance(line: SummaryLine): DecimalString | null {
    const { row, labelIndex } = line;
    const isInTable = !table.preambleRows.includes(row);
    const valueIndex = row.findIndex((cell, index) => index > labelIndex && isAmountCell(cell));
    const textAfterDate = DATED_LABEL_PATTERN.exec(getCell(row, labelIndex))?.[2] ?? '';
    return (
      (isInTable ? (moneyReader.readBalance(row) ?? readMappedAmount(line)) : null) ??
      moneyReader.readBalance(row, valueIndex) ??
      moneyReader.readBalance([textAfterDate], 0)
    );
  }

  /** Lines that disagree are the figures of pages, days or accounts, not those of the file. */
  function readFigure(kind: SummaryKind, readValue = readBalance): DecimalString | null {
    const values = new Set(
      lines
        .filter((line) => line.kind === kind)
        .slice(0, MAX_COMPARED_LINE_COUNT)
        .flatMap((line) => readValue(line) ?? []),
    );
    return values.size === 1 ? ([...values][0] ?? null) : null;
  }

  function readTotal(line: SummaryLine): DecimalString | null {
    const { amountIndex, debitIndex, creditIndex } = mapping;
    const isComplete =
      amountIndex !== undefined ||
      [debitIndex, creditIndex].every((index) => getCell(line.row, index) !== '');
    return isComplete && !table.preambleRows.includes(line.row) ? readMappedAmount(line) : null;
  }

  const currentAmount = readFigure('current');
  const currentRow = lines.find(({ kind }) => kind === 'current')?.row ?? [];
  const currentDate = readDate(DATED_LABEL_PATTERN.exec(joinRows([currentRow]))?.[1] ?? '');
  return {
    opening: readFigure('opening'),
    closing: readFigure('closing'),
    current: currentAmount === null ? null : { amount: currentAmount, date: currentDate },
    total: readFigure('total', readTotal),
  };
}
