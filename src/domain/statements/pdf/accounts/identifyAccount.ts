import type { ParsedAccount } from '@/types/parsedStatement';
import type { CurrencyCode } from '@/types/primitives';
import { getCurrency } from '@/utils/currencies';
import { findAccountType, findLastFourDigits } from '../../values/accountDetails';
import { findCurrency, parseCurrencyText } from '../../values/currencyText';
import { joinTexts, measureOverlap, mergeSpans, splitCells } from '../geometry';
import type { CandidateRow, Line, StatementPart } from '../types';

export type AccountIdentity = Pick<ParsedAccount, 'accountType' | 'currency' | 'lastFourDigits'>;

const MAX_PREAMBLE_LINE_COUNT = 150;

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
function findPreambleCurrency(text: string, { rows, figures }: StatementPart): CurrencyCode | null {
  const currency = findCurrency(text);
  const usesDollarSign = [rows[0], ...figures].some((item) => item?.amount.currencyText === '$');
  return currency && usesDollarSign && !getCurrency(currency).symbol.includes('$')
    ? null
    : currency;
}

/** The text above the rows outranks the text below them, which advertises other products. */
export function identifyAccount(part: StatementPart): AccountIdentity {
  const firstRow = part.rows.find(({ confidence }) => confidence !== 'unlikely');
  const lines = part.otherLines.slice(0, MAX_PREAMBLE_LINE_COUNT);
  const preambleLines = lines.filter(({ index }) => index < (firstRow?.lineIndex ?? 0));
  const preamble = joinTexts(preambleLines, '\n');
  const text = joinTexts(lines, '\n');
  return {
    accountType: findAccountType(preamble),
    currency:
      (firstRow && getRowCurrency(firstRow)) ??
      findPreambleCurrency(preamble, part) ??
      findPreambleCurrency(text, part),
    lastFourDigits:
      findLastFourDigits(preamble.replaceAll('\n', ';')) ??
      findLastFourDigits(readStackedText(preambleLines)) ??
      findLastFourDigits(text),
  };
}
