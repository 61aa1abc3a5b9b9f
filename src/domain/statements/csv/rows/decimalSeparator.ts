import chunk from 'lodash/chunk';
import type { ParseOptions } from '@/types/parsedStatement';
import { getCurrency } from '@/utils/currencies';
import {
  detectDecimalSeparator,
  parseAmountText,
  type DecimalSeparator,
} from '../../values/amountText';
import type { MappedTable } from '../mapping/chooseMapping';
import { getCell } from '../table/cells';

export interface SeparatorDecision {
  separator: DecimalSeparator;
  isAmbiguous: boolean;
}

const BATCH_ROW_COUNT = 250;

/** With this many minor units, `1.234` is a usual way to print an amount. */
const GROUP_DIGIT_COUNT = 3;

export function detectCellSeparator(cells: readonly string[]): DecimalSeparator | null {
  const separatedCells = cells.filter((cell) => cell.includes('.') || cell.includes(','));
  return detectDecimalSeparator(separatedCells.flatMap((cell) => parseAmountText(cell) ?? []));
}

/** The precedence is the amounts, the balances, the bank's layout, the locale. */
export async function chooseDecimalSeparator(
  { table, mapping, layout }: MappedTable,
  { locale, checkpoint }: ParseOptions,
): Promise<SeparatorDecision> {
  const amountIndexes = [mapping.amountIndex, mapping.debitIndex, mapping.creditIndex];
  let hasLocaleSeparator = false;
  for (const rows of chunk(table.rows, BATCH_ROW_COUNT)) {
    const cells = amountIndexes.flatMap((index) =>
      index === undefined ? [] : rows.map((row) => getCell(row, index)),
    );
    const separator =
      detectCellSeparator(cells) ??
      detectCellSeparator(rows.map((row) => getCell(row, mapping.balanceIndex)));
    if (separator) {
      return { separator, isAmbiguous: false };
    }
    hasLocaleSeparator ||= cells.some(
      (cell) =>
        cell.includes(locale.decimalSeparator) &&
        parseAmountText(cell)?.digits.includes(locale.decimalSeparator),
    );
    await checkpoint(0);
  }
  if (layout?.decimalSeparator) {
    return { separator: layout.decimalSeparator, isAmbiguous: false };
  }
  const { minorUnits } = getCurrency(locale.currencyCode ?? '');
  return {
    separator: locale.decimalSeparator,
    isAmbiguous: hasLocaleSeparator && minorUnits !== GROUP_DIGIT_COUNT,
  };
}
