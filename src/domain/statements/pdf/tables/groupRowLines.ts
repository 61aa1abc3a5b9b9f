import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';
import { measurePitch } from '../geometry';
import type { TableLine } from './tableLines';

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
}

/** The text lines between two main lines. A figure line or an end of the table gives null. */
interface Gap {
  upperRow: RowLines | null;
  lines: TableLine[];
  lowerRow: RowLines | null;
}

const MAX_CONTINUATION_PITCH_EM = 2.3;
const MAX_LEADING_PITCH_EM = 1.5;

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
function takeContinuation(main: TableLine, lines: readonly TableLine[]): TableLine[] {
  return takeWhile(
    lines,
    ({ line }, index) =>
      measurePitch((lines[index - 1] ?? main).line, line) <= MAX_CONTINUATION_PITCH_EM,
  );
}

/** Whether each row prints its date under its description, so that the last row has one too. */
function hasDatesBelow(gaps: readonly Gap[]): boolean {
  const rowGaps = gaps.filter(({ upperRow }) => upperRow && !upperRow.main.label);
  const isDatedBelow = ({ upperRow, lines }: Gap): boolean =>
    upperRow?.main.date === null && takeContinuation(upperRow.main, lines).some(({ date }) => date);
  return rowGaps.length > 0 && rowGaps.every(isDatedBelow);
}

/** Returns the index of the line that follows a visibly wider spacing, or null. */
function findWidestSpacing(
  upperRow: RowLines,
  lines: readonly TableLine[],
  lowerRow: RowLines,
): number | null {
  const pitches = [...lines, lowerRow.main].map(({ line }, index) =>
    measurePitch((lines[index - 1] ?? upperRow.main).line, line),
  );
  const lastPitch = pitches[lines.length] ?? Infinity;
  const index = pitches.findLastIndex(
    (pitch) => pitch > lastPitch * MIN_ROW_SPACING_RATIO && pitch > MAX_LEADING_PITCH_EM - 0.2,
  );
  return lastPitch <= MAX_LEADING_PITCH_EM && index !== -1 ? index : null;
}

/** Returns the index of the first line in `gap` that belongs to the lower row. */
function findRowStart({ upperRow, lines, lowerRow }: Gap, hasAmountsLast: boolean): number {
  if (!lowerRow || lines.length === 0) {
    return lines.length;
  }
  const dateIndex = lowerRow.main.date ? -1 : lines.findLastIndex(({ date }) => date);
  if (dateIndex !== -1) {
    return dateIndex;
  }
  const spacingIndex = upperRow && findWidestSpacing(upperRow, lines, lowerRow);
  const startsAbove = hasAmountsLast && !lowerRow.main.date;
  if (upperRow && !startsAbove) {
    // A centred row has as many lines below its amount as above it.
    const isCentered = upperRow.main.date && upperRow.above.length > 0;
    const isSamePage = upperRow.main.line.pageIndex === lowerRow.main.line.pageIndex;
    return spacingIndex ?? (isCentered && isSamePage ? upperRow.above.length : lines.length);
  }
  const maxPitch = startsAbove ? MAX_CONTINUATION_PITCH_EM : MAX_LEADING_PITCH_EM;
  const leadingLines = takeRightWhile(
    lines,
    ({ line }, index) => measurePitch(line, (lines[index + 1] ?? lowerRow.main).line) <= maxPitch,
  );
  return lines.length - leadingLines.length;
}

/**
 * Gives each line of text to the row above or below it. A row's amount can be on its first line, on
 * its last line, or centred between them.
 */
export function groupRowLines(tableLines: readonly TableLine[]): RowGrouping {
  const gaps = listGaps(tableLines);
  const isDatedBelow = hasDatesBelow(gaps);
  const hasAmountsLast = gaps.some(
    ({ lines, lowerRow }) =>
      lowerRow?.main.date === null &&
      !lowerRow.main.label &&
      lines.some(({ date, textTokens }) => date && textTokens.length > 0),
  );
  for (const gap of gaps) {
    const { upperRow, lines, lowerRow } = gap;
    const rowStart = isDatedBelow ? lines.length : findRowStart(gap, hasAmountsLast);
    if (upperRow) {
      upperRow.below = takeContinuation(upperRow.main, lines.slice(0, rowStart));
    }
    if (lowerRow) {
      lowerRow.above = lines.slice(rowStart);
    }
  }
  const rows = gaps.flatMap(({ lowerRow }) => lowerRow ?? []);
  // Text above a complete first row is a caption, unless other rows also start above their amount.
  const [firstRow, ...otherRows] = rows;
  const isComplete = firstRow?.main.date && firstRow.main.textTokens.length > 0;
  if (isComplete && otherRows.every(({ above }) => above.length === 0)) {
    firstRow.above = [];
  }
  return { rows, isDatedBelow };
}
