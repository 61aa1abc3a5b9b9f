import {
  detectDecimalSeparator,
  parseAmountText,
  type DecimalSeparator,
  type PrintedAmount,
} from '../../values/amountText';
import type { WordLine } from '../types';

export interface NumberFormat {
  separator: DecimalSeparator;
  /** False when the file shows another way of writing thousands: `1,234.50` or `1234.50`. */
  allowsSpaceGrouping: boolean;
}

const MAX_SAMPLE_SIZE = 500;

/** Matches a number whose last separator can be a decimal or a thousands separator: `£1,234`. */
const SEPARATED_NUMBER_PATTERN = /^\D{0,4}\d[\d.,'’]{0,20}[.,]\d{2,3}[^\d.%]{0,3}$/;

/** Matches a number that may be a date: `31.12`, `31.12.26`. */
const DOTTED_DATE_PATTERN = /^[0-3]?\d\.(?:0\d|1[0-2])(?:\.\d\d)?$/;

/** Matches 1,000 or more, with a fraction: `1,234.50`, `1234,50`. */
const THOUSANDS_PATTERN = /\d[.,'’]?\d{3}[.,]\d\d$/;

/** A few foreign or misprinted amounts do not decide the grouping style. */
const MAX_FOREIGN_GROUPING_RATIO = 0.02;

const FOOTNOTE_MARKS = new Set('*†‡^');

/** Turns `7,20*` into `7,20`. A cheque number, such as `204*`, keeps its mark. */
export function removeFootnoteMark(text: string): string {
  const hasMark = FOOTNOTE_MARKS.has(text.slice(-1)) && (text.includes('.') || text.includes(','));
  return hasMark ? text.slice(0, -1) : text;
}

function sampleAmounts(lines: readonly WordLine[]): PrintedAmount[] {
  const amounts: PrintedAmount[] = [];
  for (const { words } of lines) {
    for (const { text } of words) {
      const isEvidence = SEPARATED_NUMBER_PATTERN.test(text) && !DOTTED_DATE_PATTERN.test(text);
      const amount = isEvidence ? parseAmountText(removeFootnoteMark(text)) : null;
      if (amount) {
        amounts.push(amount);
      }
    }
    if (amounts.length >= MAX_SAMPLE_SIZE) {
      break;
    }
  }
  return amounts;
}

export function detectNumberFormat(lines: readonly WordLine[]): NumberFormat {
  const amounts = sampleAmounts(lines);
  // When every amount fits both separators, as `12.500` does, the currency has no minor unit.
  const groupsWithPoint = amounts.some(({ digits }) => digits.includes('.'));
  const thousandsCount = amounts.filter(({ digits }) => THOUSANDS_PATTERN.test(digits)).length;
  return {
    separator: detectDecimalSeparator(amounts) ?? (groupsWithPoint ? ',' : '.'),
    allowsSpaceGrouping: thousandsCount <= amounts.length * MAX_FOREIGN_GROUPING_RATIO,
  };
}
