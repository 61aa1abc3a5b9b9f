import { isFigure, readLineLabel } from '../figureLabel';
import { clusterSpans, isWholeCell } from '../geometry';
import type { AmountRole, Column, Line, Token } from '../types';

/** A balance shares its line with an amount, except on a few opening and closing lines. */
export const MIN_PAIRED_BALANCE_RATIO = 0.6;

/** An amount in the middle of a sentence is part of the description. */
export function listAmountTokens({ tokens }: Line): Token[] {
  return tokens.filter(
    ({ amount, startsCell, endsCell }, index) =>
      amount && (startsCell || endsCell || tokens[index + 1]?.amount || tokens[index + 1]?.date),
  );
}

/** Names the columns of a table with no usable header from the way its amounts line up. */
export function inferColumns(amountLines: readonly Token[][]): Column[] {
  const clusters = clusterSpans(amountLines.flat().filter(isWholeCell));
  const lastTokens = new Set(clusters.at(-1)?.items);
  const pairedCount = amountLines.filter(
    (tokens) =>
      tokens.filter(isWholeCell).length > 1 && tokens.some((token) => lastTokens.has(token)),
  ).length;
  const hasBalance = pairedCount > 0 && pairedCount >= lastTokens.size * MIN_PAIRED_BALANCE_RATIO;
  const hasTwoSides = hasBalance ? clusters.length > 2 : clusters.length > 1 && pairedCount === 0;
  const roles: AmountRole[] = hasTwoSides ? ['debit', 'credit'] : ['amount'];
  if (hasBalance) {
    roles.push('balance');
  }
  return clusters
    .slice(-roles.length)
    .map(({ left, right }, index) => ({ text: '', left, right, role: roles[index] ?? null }));
}

/** Returns the lines that can hold a row's amounts: not a summary, a balance or a total. */
export function listSampleLines(lines: readonly Line[], dateTokens: ReadonlySet<Token>): Line[] {
  const isDated = ({ tokens }: Line): boolean => tokens.some((token) => dateTokens.has(token));
  const isRow = (line: Line): boolean => {
    const label = readLineLabel(line);
    return isDated(line) ? !isFigure(label, true) : !label?.isLeading;
  };
  const rowLines = lines
    .slice(Math.max(0, lines.findIndex(isDated)))
    .filter((line) => listAmountTokens(line).length > 0 && isRow(line));
  const lastDatedIndex = lines.findLast(isDated)?.index ?? Infinity;
  const datesEveryRow = rowLines.every((line) => isDated(line) || line.index > lastDatedIndex);
  return datesEveryRow && rowLines.some(isDated) ? rowLines.filter(isDated) : rowLines;
}
