import maxBy from 'lodash/maxBy';
import pickBy from 'lodash/pickBy';
import takeRightWhile from 'lodash/takeRightWhile';
import { memoizeByIdentity } from '@/utils/memoize';
import { findLargestOverlap, isWholeCell, measureOverlap } from '../geometry';
import type { AmountRole, Column, Line, Table, Token } from '../types';
import { isAmountRole } from './columnLabels';
import {
  inferColumns,
  listAmountTokens,
  listSampleLines,
  MIN_PAIRED_BALANCE_RATIO,
} from './inferColumns';
import { findAdjacentColumn, type LabelSide } from './labelSide';

/** The tokens of one line, by the role of their column. */
export type AmountCells = Partial<Record<AmountRole, Token>>;

type CellReader = (line: Line) => AmountCells;

/** Columns must explain this share of the dated lines, or their positions mean nothing. */
const MIN_EXPLAINED_RATIO = 0.6;

function createPositionReader(columns: readonly Column[], labelSide: LabelSide): CellReader {
  const amountColumns = columns.filter(({ role }) => isAmountRole(role));
  return (line) => {
    const cells: AmountCells = {};
    const assignToken = (token: Token, column: Column | undefined): void => {
      if (column && isAmountRole(column.role)) {
        cells[column.role] ??= token;
      }
    };
    const tokens = [...listAmountTokens(line), ...line.tokens.filter(({ integer }) => integer)];
    const unlabeledTokens = tokens.filter((token) => {
      const column = findLargestOverlap(token.amount ? amountColumns : columns, token);
      assignToken(token, column);
      return !column && isWholeCell(token) && !findLargestOverlap(columns, token);
    });
    const hasAmount = tokens[0]?.amount;
    unlabeledTokens
      .filter((token) => token.amount || (!hasAmount && token.left > (amountColumns[0]?.left ?? 0)))
      .forEach((token) => assignToken(token, findAdjacentColumn(columns, token, labelSide)));
    return cells;
  };
}

/** Returns the last run of amounts in a line, with the dashes of its empty cells. */
function listLastCells({ tokens }: Line): Token[] {
  const end = tokens.findLastIndex(({ amount }) => amount) + 1;
  return takeRightWhile(
    tokens.slice(0, end),
    ({ amount, text }) => amount !== null || text === '-',
  );
}

function listLastAmounts(line: Line): Token[] {
  return listLastCells(line).filter(({ amount }) => amount);
}

/** For rows that are plain text, where only the order of the amounts tells them apart. */
function createOrderReader(columns: readonly Column[], datedLines: readonly Line[]): CellReader {
  const roles = columns.map(({ role }) => role).filter(isAmountRole);

  const pairedCount = datedLines.filter((line) => listLastAmounts(line).length > 1).length;
  const hasBalance =
    roles.includes('balance') || pairedCount >= datedLines.length * MIN_PAIRED_BALANCE_RATIO;
  return (line) => {
    const tokens = listLastCells(line);
    if (tokens.length === roles.length) {
      return Object.fromEntries(
        roles.flatMap((role, index) => (tokens[index]?.amount ? [[role, tokens[index]]] : [])),
      );
    }
    const amounts = listLastAmounts(line);
    const balance = hasBalance && amounts.length > 1 ? amounts.pop() : undefined;
    return pickBy({
      amount: amounts.findLast(({ amount }) => amount?.magnitude !== '0.00'),
      balance,
    });
  };
}

function isUnderUnknownLabel(columns: readonly Column[], token: Token): boolean {
  return (
    token.amount !== null && isWholeCell(token) && findLargestOverlap(columns, token)?.role === null
  );
}

/** Of several `amount` columns, the billed amount is on most rows, and follows the original one. */
function keepDensestAmountColumn(
  columns: readonly Column[],
  lines: readonly Line[],
): readonly Column[] {
  const amountColumns = columns.filter(({ role }) => role === 'amount');
  if (amountColumns.length < 2) {
    return columns;
  }
  const tokens = lines.flatMap(listAmountTokens);
  const densestColumn = maxBy(
    [...amountColumns].reverse(),
    (column) => tokens.filter((token) => measureOverlap(column, token) > 0).length,
  );
  return columns.map((column) =>
    column.role === 'amount' && column !== densestColumn ? { ...column, role: 'ignored' } : column,
  );
}

/** Returns the first reader that explains the rows: by header, by alignment, then by order. */
export function createCellReader(
  { columns, lines }: Table,
  dateTokens: ReadonlySet<Token>,
  labelSide: LabelSide,
): CellReader {
  const amountLines = lines.filter(({ tokens }) => tokens.some(({ amount }) => amount));
  const datedLines = amountLines.filter(({ tokens }) =>
    tokens.some((token) => dateTokens.has(token)),
  );

  const maxCellCount = columns.some(({ role }) => role === 'balance') ? 2 : 1;
  const explainsLine = (cells: AmountCells, line: Line): boolean =>
    Object.keys(cells).length >= Math.min(maxCellCount, listLastAmounts(line).length);
  const explainsRows = (readCells: CellReader, rowLines: readonly Line[]): boolean =>
    rowLines.filter((line) => explainsLine(readCells(line), line)).length >=
    rowLines.length * MIN_EXPLAINED_RATIO;

  const readByHeader = memoizeByIdentity(
    createPositionReader(keepDensestAmountColumn(columns, datedLines), labelSide),
  );
  const missesAmount = (line: Line): boolean =>
    line.tokens.some((token) => isUnderUnknownLabel(columns, token)) &&
    Object.keys(readByHeader(line)).every((role) => role === 'balance' || role === 'fee');
  const hasUnknownAmountColumn =
    columns.some(({ role }) => role === null) && datedLines.some(missesAmount);
  if (columns.length > 0 && !hasUnknownAmountColumn && explainsRows(readByHeader, datedLines)) {
    return readByHeader;
  }
  const sampleLines = listSampleLines(lines, dateTokens);
  const readByAlignment = createPositionReader(
    inferColumns(sampleLines.map(listAmountTokens)),
    labelSide,
  );
  return explainsRows(readByAlignment, sampleLines)
    ? readByAlignment
    : createOrderReader(columns, datedLines);
}
