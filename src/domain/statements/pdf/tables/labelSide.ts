import sumBy from 'lodash/sumBy';
import { findLargestOverlap, isWholeCell, measureOverlap } from '../geometry';
import type { Column, Span, Table, Token } from '../types';
import { isAmountRole } from './columnLabels';

/** Where an amount's label is when the two are aligned differently and do not overlap. */
export type LabelSide = 'left' | 'right';

const MAX_LABEL_DISTANCE_POINTS = 70;
const MAX_SAMPLE_LINE_COUNT = 300;

function findAmountColumnOnSide(
  columns: readonly Column[],
  token: Token,
  side: LabelSide,
): Column | undefined {
  const column =
    side === 'left'
      ? columns.findLast(({ right }) => right <= token.left)
      : columns.find(({ left }) => left >= token.right);
  const isNear = column && -measureOverlap(column, token) <= MAX_LABEL_DISTANCE_POINTS;
  return isNear && isAmountRole(column.role) ? column : undefined;
}

/** Returns the column of an amount that overlaps no label. */
export function findAdjacentColumn(
  columns: readonly Column[],
  token: Token,
  side: LabelSide,
): Column | undefined {
  return (
    findAmountColumnOnSide(columns, token, side) ??
    findAmountColumnOnSide(columns, token, side === 'left' ? 'right' : 'left')
  );
}

/** Returns 1 when the label of `token` is on its left, -1 when it is on its right, else 0. */
function voteForLeft(columns: readonly Column[], token: Token): number {
  const column = findLargestOverlap(columns, token);
  if (column) {
    const edgeVotes = Math.sign(token.left - column.left) + Math.sign(token.right - column.right);
    return isAmountRole(column.role) ? Math.trunc(edgeVotes / 2) : 0;
  }
  const countColumns = (side: LabelSide): number =>
    findAmountColumnOnSide(columns, token, side) ? 1 : 0;
  return countColumns('left') - countColumns('right');
}

/**
 * Decides for all `tables` together, because a sparse page can have amounts only between
 * labels.
 */
export function findLabelSide(tables: readonly Table[]): LabelSide {
  const cells = tables
    .flatMap(({ columns, lines }) =>
      columns.length > 0 ? lines.map((line) => ({ columns, line })) : [],
    )
    .slice(0, MAX_SAMPLE_LINE_COUNT)
    .flatMap(({ columns, line }) =>
      line.tokens
        .filter((token) => token.amount && isWholeCell(token))
        .map((token) => ({ columns, token })),
    );
  const countEdges = (edge: keyof Span): number =>
    new Set(cells.map(({ token }) => Math.round(token[edge]))).size;
  const leftLead =
    sumBy(cells, ({ columns, token }) => voteForLeft(columns, token)) ||
    countEdges('left') - countEdges('right');
  return leftLead >= 0 ? 'left' : 'right';
}
