import { isCurrencyText } from '../../values/currencyText';
import type { PrintedDate } from '../../values/dateText';
import { readFigureLabel, type FigureLabel } from '../figureLabel';
import type { Line, Span, Table, Token } from '../types';
import { createCellReader, type AmountCells } from './amountColumns';
import { isAmountRole } from './columnLabels';
import { findDateColumns } from './dateColumns';

/** A line whose tokens are assigned to the columns of its table. */
export interface TableLine {
  line: Line;
  /** An `amount` line is the main line of a row, and a `figure` line holds a balance or a total. */
  kind: 'amount' | 'figure' | 'text';
  date: PrintedDate | null;
  /** The date in another date column. */
  secondaryDate: PrintedDate | null;
  cells: AmountCells;
  textTokens: Token[];
  label: FigureLabel | null;
}

/** How far a cell can extend beyond its label at the edge of a table. */
const MAX_OVERHANG_POINTS = 45;

/** Matches a time of day, or its suffix: `09:30:15`, `PM`. */
const TIME_PATTERN = /^(?:\d\d?:\d\d(?::\d\d)?(?:[AP]M)?|[AP]M)$/i;

/** Matches the content of an empty cell: `-`. */
const PLACEHOLDER_PATTERN = /^[-–—]{1,2}$/;

/** Text beyond this span is a sidebar. */
function findTableSpan({ columns }: Table): Span {
  const [firstColumn, lastColumn] = [columns[0], columns.at(-1)];
  return {
    left:
      firstColumn && firstColumn.role !== 'description'
        ? firstColumn.left - MAX_OVERHANG_POINTS
        : -Infinity,
    right:
      lastColumn && isAmountRole(lastColumn.role)
        ? lastColumn.right + MAX_OVERHANG_POINTS
        : Infinity,
  };
}

function isEmptyCell({ text, startsCell, endsCell }: Token): boolean {
  return (
    startsCell &&
    endsCell &&
    text.length <= 3 &&
    (PLACEHOLDER_PATTERN.test(text) || isCurrencyText(text))
  );
}

/** Drops each time of day that starts a cell or follows a date. */
function removeTimes(tokens: readonly Token[]): Token[] {
  let isTime = false;
  return tokens.filter(({ text, startsCell }, index) => {
    isTime = (isTime || startsCell || Boolean(tokens[index - 1]?.date)) && TIME_PATTERN.test(text);
    return !isTime;
  });
}

function classifyLine({
  date,
  cells,
  label,
}: Pick<TableLine, 'date' | 'cells' | 'label'>): TableLine['kind'] {
  if (!(cells.amount ?? cells.debit ?? cells.credit ?? cells.fee)) {
    return cells.balance && label ? 'figure' : 'text';
  }
  // `TOTAL` and `NEW BALANCE LONDON` beside a date are merchants.
  const isFigure = date ? label?.isExact && label.kind !== 'total' : label?.isExact;
  return isFigure ? 'figure' : 'amount';
}

export function readTableLines(table: Table): TableLine[] {
  const { primaryTokens, allTokens } = findDateColumns(table);
  const readCells = createCellReader(table, primaryTokens);
  const span = findTableSpan(table);
  return table.lines.flatMap((line) => {
    const cells = readCells(line);
    const cellTokens = Object.values(cells);
    const right = cellTokens.reduce(
      (edge, token) => Math.max(edge, token?.right ?? edge),
      span.right,
    );
    const dateToken = line.tokens.find((token) => primaryTokens.has(token));
    const textTokens = removeTimes(line.tokens).filter(
      (token) =>
        token.right > span.left &&
        token.left < right &&
        !allTokens.has(token) &&
        !cellTokens.includes(token) &&
        !isEmptyCell(token),
    );
    if (!dateToken && cellTokens.length === 0 && textTokens.length === 0) {
      return [];
    }
    const date = dateToken?.date ?? null;
    const secondaryDate =
      line.tokens.find((token) => token !== dateToken && allTokens.has(token))?.date ?? null;
    const label = cellTokens.length > 0 ? readFigureLabel(textTokens) : null;
    return {
      line,
      kind: classifyLine({ date, cells, label }),
      date,
      secondaryDate,
      cells,
      textTokens,
      label,
    };
  });
}
