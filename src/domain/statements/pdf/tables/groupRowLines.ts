import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';
import { measureOverlap, measurePitch } from '../geometry';
import type { TableLine } from './tableLines';
import type { TextCell } from './textCells';

/** The lines of one row. */
export interface RowLines {
  above: TableLine[];
  main: TableLine;
  below: TableLine[];
}

export interface RowGrouping {
  rows: RowLines[];
  /** Whether each row prints its date under its description. */
  isDatedBelow: boolean;
  /** The text lines just above the first row's main line, and just below the last row's. */
  leadingLines: TableLine[];
  trailingLines: TableLine[];
}

/** The text lines between two main lines. A figure line or an end of the table gives null. */
interface Gap {
  upperRow: RowLines | null;
  lines: TableLine[];
  lowerRow: RowLines | null;
}

interface RowStyle {
  hasAmountsLast: boolean;
  hasCenteredRows: boolean;
}

const MAX_CONTINUATION_PITCH_EM = 2.3;
const MAX_LEADING_PITCH_EM = 1.5;
const MIN_ROW_PITCH_EM = 1.3;

/** How much wider than the line spacing of a cell the spacing between rows must be to show. */
const MIN_ROW_SPACING_RATIO = 1.15;

function listGaps(tableLines: readonly TableLine[]): Gap[] {
  let gap: Gap = { upperRow: null, lines: [], lowerRow: null };
  const gaps = [gap];
  for (const tableLine of tableLines) {
    if (tableLine.kind === 'text') {
      gap.lines.push(tableLine);
    } else {
      gap.lowerRow = tableLine.kind === 'amount' ? { above: [], main: tableLine, below: [] } : null;
      gap = { upperRow: gap.lowerRow, lines: [], lowerRow: null };
      gaps.push(gap);
    }
  }
  return gaps;
}

/** Returns the leading `lines` that follow `main` without a blank line. */
export function takeContinuation(main: TableLine, lines: readonly TableLine[]): TableLine[] {
  return takeWhile(
    lines,
    ({ line }, index) =>
      measurePitch((lines[index - 1] ?? main).line, line) <= MAX_CONTINUATION_PITCH_EM,
  );
}

export function startsRow({ date, textCells }: TableLine): boolean {
  return date !== null && textCells.length > 0;
}

/** Whether each row prints its date under its description, so that the last row has one too. */
function hasDatesBelow(gaps: readonly Gap[]): boolean {
  const rowGaps = gaps.filter(({ upperRow }) => upperRow && !upperRow.main.label);
  const isDatedBelow = ({ upperRow, lines }: Gap): boolean =>
    upperRow?.main.date === null && takeContinuation(upperRow.main, lines).some(({ date }) => date);
  const firstGap = gaps.find(({ lowerRow }) => lowerRow);
  const isDatedAbove =
    firstGap?.lowerRow && takeLeadingLines(firstGap.lines, firstGap.lowerRow.main).some(startsRow);
  return rowGaps.length > 0 && rowGaps.every(isDatedBelow) && !isDatedAbove;
}

/** Returns the index of the line that follows a visibly wider spacing between two rows, or null. */
function findRowSpacing({ upperRow, lines, lowerRow }: Gap): number | null {
  if (!upperRow || !lowerRow || lines.length === 0) {
    return null;
  }
  const pitches = [...lines, lowerRow.main].map(({ line }, index) =>
    measurePitch((lines[index - 1] ?? upperRow.main).line, line),
  );
  const lastPitch = pitches[lines.length] ?? Infinity;
  const minPitch = Math.max(lastPitch * MIN_ROW_SPACING_RATIO, MIN_ROW_PITCH_EM);
  const index = pitches.findLastIndex((pitch) => pitch > minPitch);
  return lastPitch <= MAX_LEADING_PITCH_EM && index !== -1 ? index : null;
}

/** Returns the trailing `lines` that lead up to `main` without a blank line. */
function takeLeadingLines(lines: readonly TableLine[], main: TableLine): TableLine[] {
  const maxPitch = main.date ? MAX_LEADING_PITCH_EM : MAX_CONTINUATION_PITCH_EM;
  const isInRowColumn = (cell: TextCell): boolean =>
    cell.role === 'description' ||
    cell.role === 'reference' ||
    main.textCells.some((mainCell) => measureOverlap(mainCell, cell) > 0);
  return takeRightWhile(
    lines,
    ({ line, textCells }, index) =>
      measurePitch(line, (lines[index + 1] ?? main).line) <= maxPitch &&
      (main.textCells.length === 0 || textCells.some(isInRowColumn)),
  );
}

/** Whether `main` has the same number of lines above and below it, in one column. */
function isCentered(
  above: readonly TableLine[],
  main: TableLine,
  nextLines: readonly TableLine[],
): boolean {
  const [upperCell, lowerCell] = [above[0]?.textCells[0], nextLines[0]?.textCells[0]];
  return (
    upperCell !== undefined &&
    lowerCell !== undefined &&
    measureOverlap(upperCell, lowerCell) > 0 &&
    above.length === takeContinuation(main, nextLines).length
  );
}

function detectRowStyle(gaps: readonly Gap[]): RowStyle {
  const startsAboveAmount = ({ lines, lowerRow }: Gap): boolean =>
    lowerRow?.main.date === null && !lowerRow.main.label && lines.some(startsRow);
  return {
    hasAmountsLast: gaps.some(startsAboveAmount),
    hasCenteredRows: gaps.some((gap) => findRowSpacing(gap) !== null),
  };
}

/** Returns the index of the first line in `gap` that belongs to the lower row. */
function findRowStart(gap: Gap, nextLines: readonly TableLine[], style: RowStyle): number {
  const { upperRow, lines, lowerRow } = gap;
  if (!lowerRow || lines.length === 0) {
    return lines.length;
  }
  const { main } = lowerRow;
  const dateIndex = main.date ? -1 : lines.findLastIndex(({ date }) => date);
  if (dateIndex !== -1) {
    return dateIndex;
  }
  const endsInAmount = style.hasAmountsLast && !main.date;
  if (upperRow && !endsInAmount) {
    // A centred row has as many lines below its amount as above it.
    const isSamePage = upperRow.main.line.pageIndex === main.line.pageIndex;
    const centeredCount = upperRow.main.date && isSamePage ? upperRow.above.length : 0;
    const spacingIndex = findRowSpacing(gap);
    return spacingIndex === null
      ? centeredCount || lines.length
      : Math.max(spacingIndex, lines.length - takeLeadingLines(lines, main).length);
  }
  // Other text above a complete row is a caption, such as a cardholder's name.
  const leadingLines = takeLeadingLines(lines, main);
  const isComplete = main.date !== null && main.textCells.length > 0;
  const startsAbove =
    !isComplete || style.hasCenteredRows || isCentered(leadingLines, main, nextLines);
  return lines.length - (startsAbove ? leadingLines.length : 0);
}

/**
 * Gives each line of text to the row above or below it. A row's amount can be on its first line, on
 * its last line, or centred between them.
 */
export function groupRowLines(tableLines: readonly TableLine[]): RowGrouping {
  const gaps = listGaps(tableLines);
  const isDatedBelow = hasDatesBelow(gaps);
  const style = detectRowStyle(gaps);
  gaps.forEach((gap, index) => {
    const { upperRow, lines, lowerRow } = gap;
    const rowStart = isDatedBelow
      ? lines.length
      : findRowStart(gap, gaps[index + 1]?.lines ?? [], style);
    if (upperRow) {
      upperRow.below = takeContinuation(upperRow.main, lines.slice(0, rowStart));
    }
    if (lowerRow) {
      lowerRow.above = lines.slice(rowStart);
    }
  });
  return {
    rows: gaps.flatMap(({ lowerRow }) => lowerRow ?? []),
    isDatedBelow,
    leadingLines: gaps.find(({ lowerRow }) => lowerRow)?.lines ?? [],
    trailingLines: gaps.findLast(({ upperRow }) => upperRow)?.lines ?? [],
  };
}
