import { hasDigit } from '@/utils/text';
import type { Direction } from '../../values/amountText';
import { findCurrency } from '../../values/currencyText';
import type { PrintedDate } from '../../values/dateText';
import { joinTexts } from '../geometry';
import { createFigure } from '../readFigures';
import type { CandidateRow, Figure, Line, PdfAmount, Table, Token } from '../types';
import type { AmountCells } from './amountColumns';
import { isAmountRole } from './columnLabels';
import type { RowGrouping } from './groupRowLines';
import { assessRows } from './rowConfidence';
import { readRowText } from './rowText';
import type { TableLine } from './tableLines';
import { MAX_SYMBOL_LENGTH } from './textCells';

export interface GroupedTable {
  table: Table;
  tableLines: TableLine[];
  grouping: RowGrouping;
}

export interface TableContent {
  rows: CandidateRow[];
  /** The balances whose meaning depends on their column. */
  figures: Figure[];
  /** Dated lines whose amount column holds something other than an amount. */
  unreadableLines: Line[];
  /** The date that an undated first row of the next table has. */
  lastDate: PrintedDate | null;
}

/** A type column says `CR` on some rows, whereas an indicator column has a value on nearly all. */
const MIN_INDICATOR_RATIO = 0.8;

function getAmount(token: Token | undefined): PdfAmount | null {
  return token?.amount ?? token?.integer ?? null;
}

function isNonZero(token: Token | undefined): boolean {
  return token !== undefined && getAmount(token)?.magnitude !== '0.00';
}

function getColumnDirection(cells: AmountCells, token: Token): Direction | null {
  if (token === cells.amount) {
    return null;
  }
  return token === cells.credit ? 'credit' : 'debit';
}

/** Such a line crosses two summary boxes, and each amount has its own label. */
function hasTextBetweenAmounts({ tokens }: Line): boolean {
  return tokens
    .slice(tokens.findIndex(getAmount), tokens.findLastIndex(getAmount))
    .some((token) => !getAmount(token) && !token.date && token.text.length > MAX_SYMBOL_LENGTH);
}

/** An unlabelled amount in the balance column is a balance, and one in the debit column is owed. */
function readColumnFigure({ line, kind, cells, label }: TableLine): Figure | [] {
  if (kind === 'amount' || !(label ?? cells.balance) || hasTextBetweenAmounts(line)) {
    return [];
  }
  const balance = getAmount(cells.balance);
  if (balance) {
    const isBalanceLabel =
      label?.kind === 'opening' || label?.kind === 'closing' || label?.kind === 'forward';
    return createFigure(
      isBalanceLabel ? label : { kind: 'balance', isOverdrawn: false },
      balance,
      line,
    );
  }
  const amount = getAmount(cells.credit ?? cells.debit ?? cells.amount);
  if (!label || !amount || kind !== 'figure') {
    return [];
  }
  const isOverdrawn = label.isOverdrawn || (cells.debit !== undefined && !cells.credit);
  return createFigure({ kind: label.kind, isOverdrawn }, amount, line);
}

/** Reads a sign that has a cell of its own before the amount `token`. */
function readDetachedSign({ tokens }: Line, token: Token): PdfAmount['sign'] {
  const text = tokens[tokens.indexOf(token) - 1]?.text;
  return text === '+' || text === '-' ? text : null;
}

function isUnreadable({ kind, date, textCells }: TableLine): boolean {
  return (
    kind === 'text' &&
    date !== null &&
    textCells.some(({ role, text }) => isAmountRole(role) && hasDigit(text))
  );
}

/** `previousDate` is the `lastDate` of the table that this one continues. */
export function readTable(
  { table, tableLines, grouping }: GroupedTable,
  previousDate: PrintedDate | null,
): TableContent {
  // The billed amount follows the original one, so the last label decides a tie.
  const amountColumns = table.columns.filter(({ role }) => isAmountRole(role));
  const currency = findCurrency(joinTexts(amountColumns.reverse()));
  const entries = assessRows(grouping, tableLines, previousDate).flatMap((row) => {
    const { cells } = row.main;
    const token = [cells.debit, cells.credit, cells.amount, cells.fee].find(isNonZero);
    const amount = getAmount(token);
    return token && amount
      ? { row, token, amount, text: readRowText(row, token, table.section) }
      : [];
  });
  const certainEntries = entries.filter(({ row }) => row.confidence === 'certain');
  const hasIndicatorColumn =
    certainEntries.filter(({ text }) => text.indicator).length >=
    certainEntries.length * MIN_INDICATOR_RATIO;

  // A dash can also be an empty cell, so a column of signs needs a plus.
  const signs = entries.map(({ row, token }) => readDetachedSign(row.main.line, token));
  const hasSignColumn = signs.includes('+') && signs.includes('-');

  const rows = entries.map(({ row, token, amount: printedAmount, text }, index): CandidateRow => {
    const sign = hasSignColumn && token === row.main.cells.amount ? signs[index] : null;
    const amount = sign ? { ...printedAmount, sign } : printedAmount;
    const { cells, line } = row.main;
    const marker =
      hasIndicatorColumn || text.isIndicatorBesideAmount
        ? (text.indicator ?? row.groupDirection)
        : null;
    // A fee that leaves the balance blank can be charged later, as part of another row.
    const isAccruedFee = token === cells.fee && !cells.balance;
    return {
      table,
      lineIndex: line.index,
      lines: row.lines.map((tableLine) => tableLine.line),
      printedDate: row.date,
      hasOwnDate: row.hasOwnDate,
      description: text.description,
      amount: marker && !sign && !amount.marker ? { ...amount, marker } : amount,
      columnDirection: getColumnDirection(cells, token),
      fee: token !== cells.fee && isNonZero(cells.fee) ? getAmount(cells.fee) : null,
      balance: getAmount(
        cells.balance ?? row.lines.find((other) => other.cells.balance)?.cells.balance,
      ),
      currency,
      confidence: isAccruedFee && row.confidence === 'certain' ? 'likely' : row.confidence,
      isPending: text.isPending,
    };
  });
  return {
    rows,
    figures: tableLines.flatMap(readColumnFigure),
    unreadableLines: tableLines.filter(isUnreadable).map(({ line }) => line),
    lastDate: tableLines.findLast(({ date }) => date)?.date ?? previousDate,
  };
}
