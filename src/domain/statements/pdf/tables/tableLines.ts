import type { PrintedDate } from '../../values/dateText';
import { isFigure, readFigureLabel, readLineLabel, type FigureLabel } from '../figureLabel';
import type { Line, Table } from '../types';
import { createCellReader, type AmountCells } from './amountColumns';
import { isDateRole } from './columnLabels';
import { findDateColumns } from './dateColumns';
import type { LabelSide } from './labelSide';
import { createTextCellReader, type TextCell } from './textCells';

/** A line whose tokens are assigned to the columns of its table. */
export interface TableLine {
  line: Line;
  /** An `amount` line is the main line of a row, and a `figure` line holds a balance or a total. */
  kind: 'amount' | 'figure' | 'text';
  date: PrintedDate | null;
  /** The date in another date column. */
  secondaryDate: PrintedDate | null;
  cells: AmountCells;
  textCells: TextCell[];
  label: FigureLabel | null;
}

/** Matches two fraction digits: the end of `12.50 CR`. */
const FRACTION_PATTERN = /[.,]\d\d(?!\d)/;

function classifyLine(
  cells: AmountCells,
  label: FigureLabel | null,
  isDated: boolean,
): TableLine['kind'] {
  if (!(cells.amount ?? cells.debit ?? cells.credit ?? cells.fee)) {
    const isTotal = !isDated && label?.kind === 'total' && label.isLeading;
    return (cells.balance && label) || isTotal || isFigure(label, isDated) ? 'figure' : 'text';
  }
  return isFigure(label, isDated) ? 'figure' : 'amount';
}

/** Reads the label of an amount that is in no amount column. */
function readUnalignedLabel(line: Line): FigureLabel | null {
  return line.tokens.some(({ amount }) => amount) ? readLineLabel(line) : null;
}

/** The second line of a date cell holds a weekday or a value date: `Mon`, `(25-03)`. */
function isDateRemainder({ role, tokens }: TextCell): boolean {
  return isDateRole(role) && tokens.length === 1;
}

export function getTextLeft({ textCells }: TableLine): number {
  return textCells[0]?.left ?? Infinity;
}

export function readTableLines(table: Table, labelSide: LabelSide): TableLine[] {
  const { datesByToken, allTokens: dateTokens } = findDateColumns(table);
  const readCells = createCellReader(table, dateTokens, labelSide);
  const readTextCells = createTextCellReader(table);
  const hasDescriptionColumn = table.columns.some(({ role }) => role === 'description');
  const usesFractions = table.lines.some(({ tokens }) =>
    tokens.some(({ amount, text }) => amount && FRACTION_PATTERN.test(text)),
  );
  return table.lines.flatMap((line) => {
    const lineDateTokens = line.tokens.filter((token) => dateTokens.has(token));
    const dateToken = lineDateTokens.find((token) => datesByToken.has(token));
    // Where amounts have fractions, an integer with no date or amount beside it is a reference.
    const canHoldAmount = !usesFractions || dateToken || line.tokens.some(({ amount }) => amount);
    const cells = canHoldAmount ? readCells(line) : {};
    const cellTokens = Object.values(cells);
    const hasAmounts = cellTokens.length > 0;
    const textCells = readTextCells(line, lineDateTokens.concat(cellTokens)).filter(
      (cell) => hasAmounts || !hasDescriptionColumn || !isDateRemainder(cell),
    );
    if (!dateToken && !hasAmounts && textCells.length === 0) {
      return [];
    }
    const label = hasAmounts
      ? readFigureLabel(textCells.flatMap(({ tokens }) => tokens))
      : readUnalignedLabel(line);
    return {
      line,
      kind: classifyLine(cells, label, dateToken !== undefined),
      date: (dateToken && datesByToken.get(dateToken)) ?? null,
      secondaryDate: lineDateTokens.find((token) => token !== dateToken)?.date ?? null,
      cells,
      textCells,
      label,
    };
  });
}
