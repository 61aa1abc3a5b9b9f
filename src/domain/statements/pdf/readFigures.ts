import { readFigureLabel, type FigureLabel } from './figureLabel';
import { measureOverlap, measurePitch, mergeSpans, splitCells } from './geometry';
import type { Figure, Line, PdfAmount, Token } from './types';

const MAX_LABEL_PITCH_EM = 3.6;
const MAX_LABEL_LINE_COUNT = 3;

/** The label and its amount can be aligned to opposite edges of their column. */
const MAX_LABEL_OFFSET_POINTS = 12;

export function createFigure(
  label: Pick<FigureLabel, 'kind' | 'isOverdrawn'>,
  amount: PdfAmount,
  line: Line,
): Figure {
  return {
    kind: label.kind,
    amount: label.isOverdrawn ? { ...amount, marker: 'debit' } : amount,
    lineIndex: line.index,
  };
}

/** Reads the nearest cell of text between the previous amount and `tokens[index]`. */
function findLabelBefore(tokens: readonly Token[], index: number): FigureLabel | null {
  const precedingTokens = tokens.slice(0, index);
  const start = precedingTokens.findLastIndex(({ amount }) => amount) + 1;
  const textCells = splitCells(precedingTokens.slice(start)).filter((cell) =>
    cell.some(({ text, date, integer }) => text.length > 3 && !date && !integer),
  );
  return readFigureLabel(textCells.at(-1) ?? []);
}

/** Reads the label in the cells above `token`, which may wrap. */
function findLabelAbove(lines: readonly Line[], line: Line, token: Token): FigureLabel | null {
  const labelTokens: Token[] = [];
  for (let distance = 1; distance <= MAX_LABEL_LINE_COUNT; distance += 1) {
    const upperLine = lines[line.index - distance];
    if (!upperLine || measurePitch(upperLine, line) > MAX_LABEL_PITCH_EM) {
      break;
    }
    const cells = splitCells(upperLine.tokens);
    const overlaps = cells.map((cell) => measureOverlap(mergeSpans(cell), token));
    const maxOverlap = Math.max(...overlaps);
    const cell = maxOverlap > -MAX_LABEL_OFFSET_POINTS ? cells[overlaps.indexOf(maxOverlap)] : [];
    if (!cell || cell.some(({ amount }) => amount)) {
      break;
    }
    labelTokens.unshift(...cell);
  }
  return readFigureLabel(labelTokens);
}

/** Labels and amounts that are both plain text correspond by order: first opening, last closing. */
function findLabelByOrder(
  upperLine: Line | undefined,
  { tokens }: Line,
  index: number,
): FigureLabel | null {
  const isEquation = splitCells(tokens).length === 1 && tokens[0]?.amount && tokens.length > 2;
  if (!upperLine || !isEquation || (index > 0 && index < tokens.length - 1)) {
    return null;
  }
  return readFigureLabel(index === 0 ? upperLine.tokens.slice(0, 2) : upperLine.tokens.slice(-2));
}

/**
 * Returns the amounts of a line outside the rows. Any of them can be the total of a section, so one
 * with no known label has the kind `total`.
 */
export function readFigures(lines: readonly Line[], line: Line): Figure[] {
  return line.tokens.flatMap((token, index) => {
    const amount = token.amount ?? token.integer;
    if (!amount) {
      return [];
    }
    const label =
      findLabelByOrder(lines[line.index - 1], line, index) ??
      findLabelBefore(line.tokens, index) ??
      (token.startsCell && token.amount ? findLabelAbove(lines, line, token) : null);
    if (!token.amount && !(label?.isExact && index === line.tokens.length - 1)) {
      return [];
    }
    return createFigure(label ?? { kind: 'total', isOverdrawn: false }, amount, line);
  });
}
