import type { ParsedAccount } from '@/types/parsedStatement';
import type { CurrencyCode } from '@/types/primitives';
import { getCurrency } from '@/utils/currencies';
import {
  findAccountType,
  findLastFourDigits,
  getLastFourDigits,
} from '../../values/accountDetails';
import { findCurrency, parseCurrencyText } from '../../values/currencyText';
import { joinTexts, measureOverlap, mergeSpans, splitCells } from '../geometry';
import type { CandidateRow, Line, StatementPart } from '../types';
import { findFirstRow, listPreambleLines } from './preamble';

export type AccountIdentity = Pick<ParsedAccount, 'accountType' | 'currency' | 'lastFourDigits'>;

const MAX_PREAMBLE_LINE_COUNT = 150;

/** Matches an account number: `817-890692-838`, `1000/00004321`. */
const ACCOUNT_NUMBER_PATTERN = /^\d[-/\d]{6,30}$/;

/** Captures a digit that a point follows, as in the account number `41.22.33.445`. */
const DIGIT_AND_POINT_PATTERN = /(\d)\./g;

export function readIdentity(text: string): AccountIdentity {
  return {
    accountType: findAccountType(text),
    currency: findCurrency(text),
    lastFourDigits: findLastFourDigits(text),
  };
}

export function getRowCurrency({ currency, amount, balance }: CandidateRow): CurrencyCode | null {
  return currency ?? parseCurrencyText(balance?.currencyText ?? amount.currencyText ?? '');
}

/** Pairs each cell with the one under it, as in a grid of labels over values. */
function readStackedText(lines: readonly Line[]): string {
  const cellLines = lines.map(({ tokens }) => splitCells(tokens).map(mergeSpans));
  return cellLines
    .flatMap((cells, index) =>
      cells.map(
        (cell) =>
          `${cell.text} ${cellLines[index + 1]?.find((lower) => measureOverlap(cell, lower) > 0)?.text ?? ''}`,
      ),
    )
    .join(';');
}

/** Terms and conditions mention other currencies, so the symbol of the amounts must agree. */
function findStatedCurrency(text: string, { rows, figures }: StatementPart): CurrencyCode | null {
  const currency = findCurrency(text);
  const usesDollarSign = [rows[0], ...figures].some((item) => item?.amount.currencyText === '$');
  return currency && usesDollarSign && !getCurrency(currency).symbol.includes('$')
    ? null
    : currency;
}

/** Reads the last number that follows a product's name: `Savings - 36000002222`. */
export function findNumberAfterType(lines: readonly Line[]): string | undefined {
  const findNumber = ({ tokens }: Line): string | undefined =>
    tokens.find(({ text, date }) => !date && ACCOUNT_NUMBER_PATTERN.test(text))?.text;
  const heading = lines.findLast((line) => findNumber(line) && findAccountType(line.text));
  return heading && findNumber(heading);
}

/** A date or an amount beside an account number would be read as its last digits. */
function findAccountDigits(allLines: readonly Line[]): string | null {
  const lines = allLines.map((line) => ({
    ...line,
    tokens: line.tokens.filter(({ date, amount }) => !date && !amount),
  }));
  const findDigits = (text: string): string | null =>
    findLastFourDigits(text.replace(DIGIT_AND_POINT_PATTERN, '$1'));
  return (
    findDigits(lines.map(({ tokens }) => joinTexts(tokens)).join(';')) ??
    getLastFourDigits(findNumberAfterType(lines) ?? '') ??
    findDigits(readStackedText(lines))
  );
}

/** The text above the rows outranks the text below them, which advertises other products. */
export function identifyAccount(part: StatementPart): AccountIdentity {
  const firstRow = findFirstRow(part.rows);
  const lines = part.otherLines.slice(0, MAX_PREAMBLE_LINE_COUNT);
  const preambleLines = listPreambleLines(part).slice(0, MAX_PREAMBLE_LINE_COUNT);
  const preamble = joinTexts(preambleLines, '\n');
  return {
    accountType: findAccountType(preamble),
    currency:
      (firstRow && getRowCurrency(firstRow)) ??
      findStatedCurrency(preamble, part) ??
      findStatedCurrency(joinTexts(lines, '\n'), part),
    lastFourDigits: findAccountDigits(preambleLines) ?? findAccountDigits(lines),
  };
}
