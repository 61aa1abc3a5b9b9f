import difference from 'lodash/difference';
import { startsRow, takeContinuation, type RowGrouping, type RowLines } from './groupRowLines';
import { getTextLeft, type TableLine } from './tableLines';

const MAX_ALIGNMENT_OFFSET_POINTS = 12;

/** Moves a date and a description at the end of a page to the amount on the next page. */
function moveRowStart(lastRow: RowLines, trailingLines: TableLine[], firstRow: RowLines): void {
  const index = trailingLines.findLastIndex(startsRow);
  const datedLine = trailingLines[index];
  if (datedLine) {
    const movedLines = [datedLine, ...takeContinuation(datedLine, trailingLines.slice(index + 1))];
    lastRow.below = difference(lastRow.below, movedLines);
    firstRow.above = [...movedLines, ...firstRow.above];
  }
}

/** Rejoins, in place, the row that the page break between two parts of a table splits. */
export function joinSplitRow(upperPart: RowGrouping, lowerPart: RowGrouping): void {
  const [lastRow, firstRow] = [upperPart.rows.at(-1), lowerPart.rows[0]];
  const isSamePage = lastRow?.main.line.pageIndex === firstRow?.main.line.pageIndex;
  if (!lastRow || !firstRow || isSamePage || upperPart.isDatedBelow || lowerPart.isDatedBelow) {
    return;
  }
  const { above, main } = firstRow;
  if (![...above, main].some(({ date }) => date)) {
    moveRowStart(lastRow, upperPart.trailingLines, firstRow);
    return;
  }
  const startsOnMainLine = (row: RowLines): boolean => row === firstRow || row.above.length === 0;
  const isDescriptionLine = (line: TableLine): boolean =>
    !line.date && Math.abs(getTextLeft(line) - getTextLeft(main)) <= MAX_ALIGNMENT_OFFSET_POINTS;
  if (
    lowerPart.leadingLines.every(isDescriptionLine) &&
    [upperPart, lowerPart].every(({ rows }) => rows.every(startsOnMainLine))
  ) {
    lastRow.below = [...lastRow.below, ...lowerPart.leadingLines];
    firstRow.above = [];
  }
}
