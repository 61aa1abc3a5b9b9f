import { hasPaymentWord } from '../../values/wording';
import { splitFoldedWords } from '../../values/words';
import { readLineLabel } from '../figureLabel';
import { isWholeCell } from '../geometry';
import type { CandidateRow, Line, StatementPart } from '../types';
import { matchChargeLabels } from '../vocabulary';
import type { CheckedReading } from './chooseReading';
import { findFirstRow } from './preamble';

/** Interest and fees are the only transactions that a statement prints with no date. */
function isCharge({ description }: CandidateRow): boolean {
  return matchChargeLabels(splitFoldedWords(description)).length > 0;
}

/** A subtotal in a summary reconciles in place of the rows that it adds up. */
function includesSummaryLine({ rows }: CheckedReading): boolean {
  const firstRowIndex = findFirstRow(rows)?.lineIndex ?? 0;
  const isOutsideTables = ({ lineIndex, printedDate }: CandidateRow): boolean =>
    lineIndex < firstRowIndex || printedDate === null;
  return rows.some(
    (row) =>
      row.confidence === 'unlikely' && !row.hasOwnDate && isOutsideTables(row) && !isCharge(row),
  );
}

/** Balances prove no date. A day that is read as a year leaves whole years with no row. */
function skipsYear({ rows }: CheckedReading): boolean {
  const years = [...new Set(rows.map(({ date }) => date.slice(0, 4)))].map(Number);
  return Math.max(...years) - Math.min(...years) >= years.length;
}

/** A running balance proves nothing about a table that has none, which may be another account's. */
function mixesAccounts({ rows }: CheckedReading): boolean {
  const tables = [...new Set(rows.map(({ table }) => table))];
  const balanceTables = tables.filter(({ columns }) =>
    columns.some(({ role }) => role === 'balance'),
  );
  return balanceTables.length > 0 && balanceTables.length < tables.length;
}

/** Totals and a running balance cannot show a missing table, so every other amount must be known. */
function omitsTransaction({ rows }: CheckedReading, part: StatementPart): boolean {
  const knownMagnitudes = new Set([
    '0.00',
    ...rows.flatMap(({ amount, balance }) => [amount.magnitude, balance?.magnitude]),
  ]);
  const isOmittedRow = (row: CandidateRow): boolean =>
    !row.isPending &&
    !knownMagnitudes.has(row.amount.magnitude) &&
    (row.confidence !== 'unlikely' || (row.table.section?.kind === 'debit' && isCharge(row))) &&
    !row.lines.some(readLineLabel);
  const isOmittedLine = (line: Line): boolean => {
    const { tokens } = line;
    return (
      tokens.some(
        ({ date, startsCell }, index) =>
          date && startsCell && (index === 0 || tokens[index - 1]?.integer),
      ) &&
      tokens.some(({ date, amount }) => !date && !amount) &&
      tokens.some(
        (token) =>
          token.amount && isWholeCell(token) && !knownMagnitudes.has(token.amount.magnitude),
      ) &&
      !readLineLabel(line)
    );
  };
  return part.rows.some(isOmittedRow) || part.otherLines.some(isOmittedLine);
}

/** A card that no text names reconciles as an account with many inflows and one repayment out. */
export function resemblesCard({
  rows,
  amounts,
  opening,
  evidence,
  signSources,
}: CheckedReading): boolean {
  const outflows = rows.filter((_, index) => (amounts[index] ?? 0) < 0);
  return (
    !signSources.has('layout') &&
    rows.every(({ balance }) => !balance) &&
    outflows.length * 2 < rows.length &&
    (evidence === 'totals' ||
      outflows.some(({ size, description }) => size === opening || hasPaymentWord(description)))
  );
}

/** Whether the figures in `part` prove that `reading` has every row, each with the right sign. */
export function isReadingConfirmed(reading: CheckedReading, part: StatementPart): boolean {
  const { amounts, evidence, signSources, breakCount } = reading;
  if (evidence === null || includesSummaryLine(reading) || skipsYear(reading)) {
    return false;
  }
  if (evidence === 'balances') {
    return breakCount === 0 || !signSources.has('guess');
  }
  // Only an opening balance confirms the first row's sign, and a one-sided total confirms none.
  const hasBothTotals = evidence === 'totals' && new Set(amounts.map(Math.sign)).size > 1;
  return (
    (hasBothTotals || !signSources.has('guess')) &&
    !mixesAccounts(reading) &&
    !omitsTransaction(reading, part)
  );
}
