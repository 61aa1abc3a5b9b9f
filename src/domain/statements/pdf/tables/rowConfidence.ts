import takeWhile from 'lodash/takeWhile';
import type { PrintedDate } from '../../values/dateText';
import type { Confidence } from '../types';
import type { RowGrouping, RowLines } from './groupRowLines';
import type { TableLine } from './tableLines';

export interface AssessedRow {
  main: TableLine;
  lines: TableLine[];
  date: PrintedDate | null;
  confidence: Confidence;
}

const MAX_OUTDENT_POINTS = 6;

function findOwnDate({ above, main, below }: RowLines, isDatedBelow: boolean): PrintedDate | null {
  return main.date ?? (isDatedBelow ? below : above).find(({ date }) => date)?.date ?? null;
}

function getTextLeft({ textTokens }: TableLine): number {
  return textTokens[0]?.left ?? Infinity;
}

/** Returns the date in force at each line, in a table that prints each date once. */
function carryDates(
  tableLines: readonly TableLine[],
  previousDate: PrintedDate | null,
): Map<TableLine, PrintedDate | null> {
  let date = previousDate;
  return new Map(
    tableLines.map((tableLine) => {
      date = tableLine.date ?? date;
      return [tableLine, date];
    }),
  );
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

/** Gives each row its date, and judges from its layout whether it is a transaction. */
export function assessRows(
  { rows, isDatedBelow }: RowGrouping,
  tableLines: readonly TableLine[],
  previousDate: PrintedDate | null,
): AssessedRow[] {
  const ownDates = rows.map((row) => findOwnDate(row, isDatedBelow));
  const carriedDates = carryDates(tableLines, previousDate);
  const trailingLines = findTrailingLines(tableLines);
  const dateTexts = ownDates.flatMap((date) => date?.text ?? []);
  const datesEveryRow = dateTexts.some((text, index) => index > 1 && text === dateTexts[index - 1]);
  const descriptionLeft = rows
    .flatMap(({ above, main }, index) => (ownDates[index] ? [...above, main] : []))
    .reduce((left, tableLine) => Math.min(left, getTextLeft(tableLine)), Infinity);
  const isOutdented = (tableLine: TableLine): boolean =>
    descriptionLeft !== Infinity && getTextLeft(tableLine) < descriptionLeft - MAX_OUTDENT_POINTS;

  function assessUndatedRow({ above, main }: RowLines): Confidence {
    const { label, cells, textTokens, secondaryDate } = main;
    const isSummary = label?.isLeading || trailingLines.has(main) || isOutdented(main);
    const hasText = textTokens.length > 0 || above.length > 0;
    const hasRowEvidence = !datesEveryRow || secondaryDate !== null || cells.balance !== undefined;
    return !isSummary && hasText && hasRowEvidence && carriedDates.get(main)
      ? 'likely'
      : 'unlikely';
  }

  return rows.map((row, index) => {
    const { above, main, below } = row;
    const ownDate = ownDates[index];
    const carriedDate = carriedDates.get(main) ?? null;
    const fallbackDate =
      datesEveryRow || dateTexts.length >= rows.length - 1
        ? (main.secondaryDate ?? carriedDate)
        : carriedDate;
    const datedConfidence = main.label?.isLeading ? 'likely' : 'certain';
    return {
      main,
      lines: [...above, main, ...takeWhile(below, (tableLine) => !isOutdented(tableLine))],
      date: ownDate ?? fallbackDate,
      confidence: ownDate ? datedConfidence : assessUndatedRow(row),
    };
  });
}
