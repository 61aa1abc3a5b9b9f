import { mergeSpans } from '../geometry';
import type { Line, Token } from '../types';

/** Rows that share a line have the same columns, so the narrowest is almost as wide as the widest. */
const MIN_WIDTH_RATIO = 0.7;

function isRowDate({ date, startsCell }: Token): boolean {
  return date !== null && startsCell;
}

function isRowAmount({ amount, endsCell }: Token): boolean {
  return amount !== null && endsCell;
}

function isCompleteRow(tokens: readonly Token[]): boolean {
  return tokens.some(isRowDate) && tokens.some(isRowAmount);
}

/** Whether `parts`, the tokens of one line, separate a date from its amount. */
export function splitsRow(parts: readonly Token[][]): boolean {
  const incompleteParts = parts.filter((part) => !isCompleteRow(part));
  return isCompleteRow(incompleteParts.flat());
}

/** A row starts at a date if the line does, and else at the token that follows a complete row. */
function groupTokensByRow(tokens: readonly Token[]): Token[][] {
  // Every row has as many tokens after its values as the last one, such as a reference.
  const trailingCount =
    tokens.length - 1 - tokens.findLastIndex(({ date, amount }) => date ?? amount);
  const rows: Token[][] = [];
  for (const token of tokens) {
    const row = rows.at(-1) ?? [];
    const startsRow = tokens[0]?.date
      ? isRowDate(token) && isCompleteRow(row)
      : isCompleteRow(row.slice(0, Math.max(0, row.length - trailingCount)));
    if (row.length === 0 || startsRow) {
      rows.push([token]);
    } else {
      row.push(token);
    }
  }
  return rows;
}

/** Returns the tokens of each row when `line` holds several of the same shape, else null. */
export function findRepeatedRows({ tokens }: Line): Token[][] | null {
  if (tokens.findIndex(isRowDate) === tokens.findLastIndex(isRowDate)) {
    return null;
  }
  const rows = groupTokensByRow(tokens);
  if (rows.length < 2 || !rows.every(isCompleteRow)) {
    return null;
  }
  const widths = rows.map(mergeSpans).map(({ left, right }) => right - left);
  const isUniform =
    new Set(rows.map(({ length }) => length > 2)).size === 1 &&
    Math.min(...widths) >= Math.max(...widths) * MIN_WIDTH_RATIO;
  return isUniform ? rows : null;
}
