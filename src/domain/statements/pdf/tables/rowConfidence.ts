import takeWhile from 'lodash/takeWhile';
import type { Direction } from '../../values/amountText';
import type { PrintedDate } from '../../values/dateText';
import { clusterSpans } from '../geometry';
import type { Confidence, FigureKind } from '../types';
import type { RowGrouping, RowLines } from './groupRowLines';
import { getTextLeft, type TableLine } from './tableLines';

export interface AssessedRow {
  main: TableLine;
  lines: TableLine[];
  date: PrintedDate | null;
  hasOwnDate: boolean;
  /** Set when the row is listed under a day's total of debits or credits. */
  groupDirection: Direction | null;
  confidence: Confidence;
}

const MAX_OUTDENT_POINTS = 6;

/** How many amounts must line up before one that does not is an exception. */
const MIN_ALIGNED_AMOUNT_COUNT = 3;

const DIRECTIONS_BY_TOTAL: Partial<Record<FigureKind, Direction>> = {
  debitTotal: 'debit',
  creditTotal: 'credit',
};

function findOwnDate({ above, main, below }: RowLines, isDatedBelow: boolean): PrintedDate | null {
  return main.date ?? (isDatedBelow ? below : above).find(({ date }) => date)?.date ?? null;
}

/** Maps each line to the value that it or the nearest line above it has. */
function carryValues<Value>(
  tableLines: readonly TableLine[],
  getValue: (tableLine: TableLine) => Value | null,
  initialValue: Value | null,
): Map<TableLine, Value | null> {
  let value = initialValue;
  return new Map(
    tableLines.map((tableLine) => {
      value = getValue(tableLine) ?? value;
      return [tableLine, value];
    }),
  );
}

function getTotalDirection({ kind, label }: TableLine): Direction | null {
  return (kind === 'figure' && label && DIRECTIONS_BY_TOTAL[label.kind]) || null;
}

/** Returns the undated lines that follow a closing balance or a total. */
function findTrailingLines(tableLines: readonly TableLine[]): Set<TableLine> {
  let isTrailing = false;
  return new Set(
    tableLines.filter(({ date, label, kind }) => {
      const isEnd = kind === 'figure' && (label?.kind === 'closing' || label?.kind === 'total');
      isTrailing = date ? isEnd && label?.kind === 'closing' : isTrailing || isEnd;
      return isTrailing;
    }),
  );
}

/** Returns the lines whose amount is the only one that does not line up with its column. */
function findMisalignedLines(rows: readonly RowLines[]): TableLine[] {
  return (['amount', 'debit', 'credit'] as const).flatMap((role) => {
    const tokens = rows.flatMap(({ main }) => main.cells[role] ?? []);
    const clusters = tokens.length > MIN_ALIGNED_AMOUNT_COUNT ? clusterSpans(tokens) : [];
    const outlier = clusters.length === 2 && clusters.find(({ items }) => items.length === 1);
    return (outlier && rows.find(({ main }) => main.cells[role] === outlier.items[0])?.main) || [];
  });
}

/** `TOTAL` is a merchant in the middle of a table, and a sum at its end. */
function assessDatedRow({ label }: TableLine, isLast: boolean): Confidence {
  if (!label?.isLeading || label.isAlsoDescription) {
    return 'certain';
  }
  return label.isExact && isLast ? 'unlikely' : 'likely';
}

/** Gives each row its date, and judges from its layout whether it is a transaction. */
export function assessRows(
  { rows, isDatedBelow }: RowGrouping,
  tableLines: readonly TableLine[],
  previousDate: PrintedDate | null,
): AssessedRow[] {
  const ownDates = rows.map((row) => findOwnDate(row, isDatedBelow));
  const carriedDates = carryValues(tableLines, ({ date }) => date, previousDate);
  const hasDailyTotals =
    !ownDates.some(Boolean) &&
    tableLines.some((tableLine) => tableLine.date && getTotalDirection(tableLine));
  const groupDirections = carryValues(hasDailyTotals ? tableLines : [], getTotalDirection, null);
  const trailingLines = findTrailingLines(tableLines);
  const misalignedLines = findMisalignedLines(rows);
  const dateTexts = ownDates.flatMap((date) => date?.text ?? []);
  const datesEveryRow = dateTexts.some((text, index) => index > 1 && text === dateTexts[index - 1]);
  const balancesOnlyDatedRows =
    dateTexts.length > 1 &&
    rows.every(({ main }, index) => Boolean(main.cells.balance) === Boolean(ownDates[index]));
  const descriptionLeft = rows
    .flatMap(({ above, main }, index) => (ownDates[index] ? [...above, main] : []))
    .reduce((left, tableLine) => Math.min(left, getTextLeft(tableLine)), Infinity);
  const isOutdented = (tableLine: TableLine): boolean =>
    descriptionLeft !== Infinity && getTextLeft(tableLine) < descriptionLeft - MAX_OUTDENT_POINTS;

  function assessUndatedRow({ above, main }: RowLines): Confidence {
    const { label, cells, textCells, secondaryDate } = main;
    const isSummary = label?.isLeading || trailingLines.has(main) || isOutdented(main);
    const hasText = textCells.length > 0 || above.length > 0;
    const hasRowEvidence =
      !(datesEveryRow || balancesOnlyDatedRows) ||
      secondaryDate !== null ||
      cells.balance !== undefined;
    return !isSummary && hasText && hasRowEvidence && (secondaryDate ?? carriedDates.get(main))
      ? 'likely'
      : 'unlikely';
  }

  return rows.map((row, index) => {
    const { above, main, below } = row;
    const ownDate = ownDates[index];
    // A fee that is posted with the previous row has that row's transaction date.
    const isPostedSeparately =
      main.secondaryDate?.text !== rows[index - 1]?.main.secondaryDate?.text;
    const continuesRow = (tableLine: TableLine): boolean =>
      !isOutdented(tableLine) && !(tableLine.cells.balance && main.cells.balance);

    const confidence = ownDate
      ? assessDatedRow(main, index === rows.length - 1)
      : assessUndatedRow(row);

    return {
      main,
      lines: [...above, main, ...takeWhile(below, continuesRow)],
      date:
        ownDate ??
        (isPostedSeparately ? main.secondaryDate : null) ??
        carriedDates.get(main) ??
        null,
      hasOwnDate: Boolean(ownDate),
      groupDirection: groupDirections.get(main) ?? null,
      confidence:
        confidence === 'certain' && misalignedLines.includes(main) ? 'likely' : confidence,
    };
  });
}
