import type { Direction } from '../../values/amountText';
import { findExactIndicator, findStatus } from '../../values/wording';
import { findLargestOverlap, joinTexts, measureOverlap, mergeSpans, splitCells } from '../geometry';
import type { ColumnRole, Table, TextSpan, Token } from '../types';
import type { TableLine } from './tableLines';

export interface RowText {
  description: string;
  /** The value of a cell such as `CR` or `Debit`. */
  indicator: Direction | null;
  /** Whether `indicator` is under or after the amount, where no description is. */
  isIndicatorBesideAmount: boolean;
  isPending: boolean;
}

interface TextCell extends TextSpan {
  role: ColumnRole | null;
  indicator: Direction | null;
}

const MAX_KEYWORD_LENGTH = 12;
const MAX_MARKER_LENGTH = 4;

const NON_DESCRIPTION_ROLES = new Set<ColumnRole | null>(['reference', 'status', 'ignored']);

function readTextCell(tokens: readonly Token[], { columns }: Table): TextCell {
  const span = mergeSpans(tokens);
  const { text, left, right } = span;
  const isDescription = columns.some(
    (column) => column.role === 'description' && measureOverlap(column, span) > 0,
  );
  // A long cell can run under the next label, so its first word decides the column.
  const role = isDescription ? 'description' : findLargestOverlap(columns, tokens[0] ?? span)?.role;
  const indicator = text.length <= MAX_KEYWORD_LENGTH ? findExactIndicator(text) : null;
  return { text, left, right, role: role ?? null, indicator };
}

function isPendingStatus({ text, role }: TextCell): boolean {
  return (role === 'status' || text.toLowerCase() === 'pending') && findStatus(text) === 'pending';
}

/** A row with no description, such as a cheque, takes its section's title and its reference. */
export function readRowText(
  lines: readonly TableLine[],
  amountToken: Token,
  table: Table,
): RowText {
  const cells = lines
    .flatMap(({ textTokens }) => splitCells(textTokens))
    .map((tokens) => readTextCell(tokens, table));
  const balanceLeft = lines.find((line) => line.cells.balance)?.cells.balance?.left ?? Infinity;
  const indicatorCell = cells.findLast(
    ({ indicator, left, role }) => indicator && (left < balanceLeft || role === 'description'),
  );
  const descriptionCells = cells.filter(
    ({ role, indicator, text }, index) =>
      !NON_DESCRIPTION_ROLES.has(role) &&
      (!indicator || (index === 0 && text.length > MAX_MARKER_LENGTH)),
  );
  const title = table.section && table.section.kind !== 'neutral' ? table.section.title : '';
  return {
    description: joinTexts(descriptionCells) || `${title} ${joinTexts(cells)}`.trim(),
    indicator: indicatorCell?.indicator ?? null,
    isIndicatorBesideAmount:
      indicatorCell !== undefined &&
      indicatorCell.right > amountToken.left &&
      indicatorCell.text.length <= MAX_MARKER_LENGTH,
    isPending: table.section?.kind === 'pending' || cells.some(isPendingStatus),
  };
}
