import sum from 'lodash/sum';
import type { CurrencyCode, DecimalString } from '@/types/primitives';
import { memoizeByValue } from '@/utils/memoize';
import {
  Decimal,
  getAbsoluteAmount,
  negateAmount,
  sumAmounts,
  toDecimalString,
} from '@/utils/money';
import {
  parseAmountText,
  resolveAmount,
  type DecimalSeparator,
  type Direction,
  type PrintedAmount,
} from '../../values/amountText';
import { parseCurrencyText } from '../../values/currencyText';
import { findExactIndicator, findIndicator } from '../../values/wording';
import type { MappedTable } from '../mapping/chooseMapping';
import { getCell, type CsvRow } from '../table/cells';

export interface RowAmount {
  /** Signed as printed. For debit and credit columns, it is the credit minus the debit. */
  amount: DecimalString;
  /** From the indicator column, a `DR` or `CR` marker, or a plus sign. */
  direction: Direction | null;
  currency: CurrencyCode | null;
}

export interface MoneyReader {
  hasAmountText: (row: CsvRow) => boolean;
  /** Returns null when the amount is missing or malformed. */
  readAmount: (row: CsvRow) => RowAmount | null;
  readBalance: (row: CsvRow, index?: number) => DecimalString | null;
  /** Positive for a charge. */
  readFee: (row: CsvRow) => DecimalString;
  /** True when a debit or credit column has both signs, the rarer of which is read as a reversal. */
  hasReversals: boolean;
}

export const ZERO_AMOUNT: DecimalString = '0.00';

const CENTS_PER_UNIT = 100;

/** A spreadsheet can save 4.5 as `4.499999999999999`. No amount has this many characters otherwise. */
const FLOAT_NOISE_LENGTH = 14;
const MAX_FRACTION_DIGITS = 6;

export function createMoneyReader(
  { table: { columns }, mapping, layout }: MappedTable,
  separator: DecimalSeparator,
): MoneyReader {
  const { amountIndex, debitIndex, creditIndex, feeIndex, indicatorIndex = -1 } = mapping;
  const amountColumn = columns[amountIndex ?? debitIndex ?? -1];
  // Some banks print one amount column for each currency: `CAD$`, `USD$`.
  const otherCurrencyColumns = columns.filter(
    ({ baseName, currency }) =>
      amountColumn?.currency &&
      currency &&
      currency !== amountColumn.currency &&
      baseName === amountColumn.baseName,
  );
  const amountIndexes =
    amountIndex === undefined
      ? [debitIndex, creditIndex]
      : [amountIndex, ...otherCurrencyColumns.map(({ index }) => index)];
  const findDirection = memoizeByValue(findIndicator);
  const findCurrencyCode = memoizeByValue((text: string) => parseCurrencyText(text.toUpperCase()));

  function resolveValue(printedAmount: PrintedAmount | null): DecimalString | null {
    const amount = printedAmount && resolveAmount(printedAmount, separator);
    if (amount && layout?.hasAmountsInCents) {
      return toDecimalString(new Decimal(amount).dividedBy(CENTS_PER_UNIT));
    }
    return amount && amount.length >= FLOAT_NOISE_LENGTH
      ? toDecimalString(new Decimal(amount).toDecimalPlaces(MAX_FRACTION_DIGITS))
      : amount;
  }

  function listSampleSigns(index = -1): number[] {
    return (columns[index]?.values ?? [])
      .map((value) => new Decimal(resolveValue(parseAmountText(value)) ?? 0).comparedTo(0))
      .filter(Boolean);
  }

  /** Reads a column whose usual sign is either one, so that the usual sign gives a positive value. */
  function createMagnitudeReader(index: number | undefined): (row: CsvRow) => DecimalString | null {
    const isUsuallyNegative = sum(listSampleSigns(index)) < 0;
    return (row) => {
      const cell = getCell(row, index);
      const amount = cell === '' ? ZERO_AMOUNT : resolveValue(parseAmountText(cell));
      return amount && isUsuallyNegative ? negateAmount(amount) : amount;
    };
  }

  const readDebit = createMagnitudeReader(debitIndex);
  const readCredit = createMagnitudeReader(creditIndex);
  const readFee = createMagnitudeReader(feeIndex);

  function readCurrency(
    row: CsvRow,
    index = -1,
    currencyText?: string | null,
  ): CurrencyCode | null {
    const text = getCell(row, mapping.currencyIndex) || currencyText;
    return (text ? findCurrencyCode(text) : null) ?? columns[index]?.currency ?? null;
  }

  function readDebitAndCredit(row: CsvRow): RowAmount | null {
    const debit = readDebit(row);
    const credit = readCredit(row);
    if (debit === null || credit === null) {
      return null;
    }
    const currency = readCurrency(row, debitIndex);
    if (debit === ZERO_AMOUNT) {
      return hasAmountText(row) ? { amount: credit, direction: null, currency } : null;
    }
    const outflow = negateAmount(debit);
    const amount =
      credit === ZERO_AMOUNT ? outflow : toDecimalString(sumAmounts([credit, outflow]));
    return { amount, direction: null, currency };
  }

  function readSingleAmount(row: CsvRow): RowAmount | null {
    const index = amountIndexes.find((candidate) => getCell(row, candidate) !== '');
    const printedAmount = parseAmountText(getCell(row, index));
    const amount = resolveValue(printedAmount);
    if (!printedAmount || !amount) {
      return null;
    }
    const { marker, sign, currencyText } = printedAmount;
    const indicator = indicatorIndex === -1 ? null : findDirection(row[indicatorIndex] ?? '');
    const direction = indicator ?? marker ?? (sign === '+' ? 'credit' : null);
    return { amount, direction, currency: readCurrency(row, index, currencyText) };
  }

  function readBalance(row: CsvRow, index = mapping.balanceIndex): DecimalString | null {
    const printedAmount = parseAmountText(getCell(row, index));
    const balance = resolveValue(printedAmount);
    if (index === undefined || !balance) {
      return null;
    }
    const nextCell = index + 1 === indicatorIndex ? '' : getCell(row, index + 1);
    const marker =
      printedAmount?.marker ?? (nextCell.length === 2 ? findExactIndicator(nextCell) : null);
    return marker === 'debit' ? negateAmount(getAbsoluteAmount(balance)) : balance;
  }

  function hasAmountText(row: CsvRow): boolean {
    return amountIndexes.some((index) => getCell(row, index) !== '');
  }

  return {
    hasAmountText,
    readAmount: amountIndex === undefined ? readDebitAndCredit : readSingleAmount,
    readBalance,
    readFee: (row) => readFee(row) ?? ZERO_AMOUNT,
    hasReversals: [debitIndex, creditIndex].some(
      (index) => new Set(listSampleSigns(index)).size > 1,
    ),
  };
}
