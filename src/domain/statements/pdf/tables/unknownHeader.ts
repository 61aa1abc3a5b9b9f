import { hasDigit } from '@/utils/text';
import { findLargestOverlap, isWholeCell, mergeSpans, splitCells } from '../geometry';
import type { Column, Line, TextSpan } from '../types';
import { findColumnRole, isAmountRole, isDateRole } from './columnLabels';

const MIN_LABEL_COUNT = 3;
const MAX_LABEL_WORD_COUNT = 4;

/** Longer than a marker or a currency under an amount: `CR`, `USD`. */
const MIN_AMOUNT_LABEL_LENGTH = 4;

/** An opening balance or a caption can separate a header from its first row. */
const MAX_ROW_LINE_DISTANCE = 3;

function canHaveRole(
  label: TextSpan | undefined,
  isExpectedRole: (role: string) => boolean,
): boolean {
  const role = label && findColumnRole(label.text);
  return role === null || (role !== undefined && isExpectedRole(role));
}

/**
 * Recognizes a header by its position, whatever its language: short cells of text, with one above
 * the date of the next row and another above that row's last amount.
 */
export function readUnknownHeader(lines: readonly Line[], index: number): Column[] | null {
  const line = lines[index];
  const cells =
    line && !line.tokens[0]?.date && !hasDigit(line.text) ? splitCells(line.tokens) : [];
  if (cells.length < MIN_LABEL_COUNT || cells.some(({ length }) => length > MAX_LABEL_WORD_COUNT)) {
    return null;
  }
  const labels = cells.map(mergeSpans);
  const tokensBelow = lines
    .slice(index + 1, index + 1 + MAX_ROW_LINE_DISTANCE)
    .flatMap(({ tokens }) => tokens);
  const date = tokensBelow.find((token) => token.date && token.startsCell);
  const amount = tokensBelow.findLast((token) => token.amount && isWholeCell(token));
  const dateLabel = date && findLargestOverlap(labels, date);
  const amountLabel = amount && findLargestOverlap(labels, amount);
  if (
    dateLabel === amountLabel ||
    !canHaveRole(dateLabel, isDateRole) ||
    !canHaveRole(amountLabel, isAmountRole) ||
    (amountLabel?.text.length ?? 0) < MIN_AMOUNT_LABEL_LENGTH
  ) {
    return null;
  }
  return labels.map((label) => {
    const role = findColumnRole(label.text) ?? (label === dateLabel ? 'date' : null);
    return { ...label, role: role === 'payments' ? null : role };
  });
}
