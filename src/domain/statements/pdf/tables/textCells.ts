import { isCurrencyText } from '../../values/currencyText';
import { findLargestOverlap, measureOverlap, mergeSpans } from '../geometry';
import type { Column, ColumnRole, Line, Span, Table, TextSpan, Token } from '../types';
import { findColumnRole, isAmountRole, isDateRole, measureKnownWordRatio } from './columnLabels';

/** A cell that is neither a row's date nor one of its amounts. */
export interface TextCell extends TextSpan {
  tokens: Token[];
  role: ColumnRole | null;
}

/** How far the first column's cells can start to the left of their label. */
const MAX_OVERHANG_POINTS = 45;

/** The length of a marker in a cell of its own. */
export const MAX_SYMBOL_LENGTH = 3;

/** Matches a time of day, or its suffix: `09:30:15`, `PM`. */
const TIME_PATTERN = /^(?:\d\d?:\d\d(?::\d\d)?(?:[AP]M)?|[AP]M)$/i;

/** Matches a footnote mark, or what an empty cell shows or tells a screen reader: `*`, `blank`. */
const PLACEHOLDER_PATTERN = /^(?:[-*^.#(\u00a1-\u00bf\u2010-\u2bff]+|blank\.?)$/;

/** Captures the label of a date that ends a cell: `Value date` in `Value date: 31/12/2026`. */
const LABELED_DATE_PATTERN = /^(\D{3,20})\d\d?[-./ ]\w{2,4}(?:[-./ ]\d{2,4})?\)?$/;

/** Text beyond this span is a sidebar. */
function findTableSpan({ columns, lines }: Table): Span {
  const [firstColumn, lastColumn] = [columns[0], columns.at(-1)];
  if (!firstColumn || !lastColumn) {
    return { left: -Infinity, right: Infinity };
  }
  const isInLastColumn = (token: Token): boolean =>
    token.amount !== null && token.startsCell && measureOverlap(token, lastColumn) > 0;
  const endsInAmounts =
    isAmountRole(lastColumn.role) && lines.some(({ tokens }) => tokens.some(isInLastColumn));
  return {
    left: firstColumn.role === 'description' ? -Infinity : firstColumn.left - MAX_OVERHANG_POINTS,
    right: endsInAmounts ? lastColumn.right : Infinity,
  };
}

/** Returns the cells that remain without `valueTokens` and the time of day. */
function splitRemainingCells(tokens: readonly Token[], valueTokens: readonly Token[]): Token[][] {
  const cells: Token[][] = [];
  let cell: Token[] | null = null;
  tokens.forEach((token) => {
    const startsCell = !cell || token.startsCell;
    if (valueTokens.includes(token) || (startsCell && TIME_PATTERN.test(token.text))) {
      cell = null;
    } else if (cell && !startsCell) {
      cell.push(token);
    } else {
      cell = [token];
      cells.push(cell);
    }
  });
  return cells;
}

function createTextCell(tokens: Token[], columns: readonly Column[]): TextCell {
  const { text, left, right } = mergeSpans(tokens);
  const isDescription = columns.some(
    (column) => column.role === 'description' && column.left < right && column.right > left,
  );
  // A long cell can run under the next label, so its first word decides the column.
  const role = isDescription
    ? 'description'
    : findLargestOverlap(columns, tokens[0] ?? { left, right })?.role;
  return { text, left, right, tokens, role: role ?? null };
}

/** A currency on its own line of a description belongs to a foreign amount. */
function isEmptyCell({ text, tokens }: TextCell, sharesLine: boolean): boolean {
  return (
    tokens.length === 1 && (PLACEHOLDER_PATTERN.test(text) || (sharesLine && isCurrencyText(text)))
  );
}

function isSecondDate({ text, tokens, role }: TextCell, isBesideValues: boolean): boolean {
  if (tokens.length === 1) {
    return Boolean(tokens[0]?.date) && (role !== null || isBesideValues) && role !== 'description';
  }
  const label = LABELED_DATE_PATTERN.exec(text)?.[1];
  return (
    label !== undefined && isDateRole(findColumnRole(label)) && measureKnownWordRatio(label) === 1
  );
}

/** The returned function lists a line's text, without sidebars, empty cells or second dates. */
export function createTextCellReader(
  table: Table,
): (line: Line, valueTokens: readonly Token[]) => TextCell[] {
  const span = findTableSpan(table);
  const isInTable = ({ text, left, right }: TextCell): boolean =>
    right > span.left && (left < span.right || text.length <= MAX_SYMBOL_LENGTH);
  return ({ tokens }, valueTokens) =>
    splitRemainingCells(tokens, valueTokens)
      .map((cellTokens) => createTextCell(cellTokens, table.columns))
      .filter(
        (cell) =>
          isInTable(cell) &&
          !isEmptyCell(cell, tokens.length > 1) &&
          !isSecondDate(cell, valueTokens.length > 0),
      );
}
