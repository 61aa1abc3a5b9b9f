import { parseAmountText, resolveAmount } from '../../values/amountText';
import { isCurrencyText } from '../../values/currencyText';
import { joinTexts } from '../geometry';
import type { PdfAmount, Word, WordLine } from '../types';
import { removeFootnoteMark, type NumberFormat } from './numberFormat';

interface AmountMatch {
  amount: PdfAmount;
  /** True when the number has no separator and no currency. */
  isInteger: boolean;
  wordCount: number;
}

const MAX_SIGN_GAP_EM = 1.1;
const MAX_MARKER_GAP_EM = 2.5;
const MAX_AFFIX_WORD_COUNT = 2;
const MAX_AFFIX_LENGTH = 5;
const MAX_GROUP_COUNT = 4;

/** Matches a word that can hold the digits of an amount: `(£1,234.50)`, `12.00CR`. */
const NUMBER_WORD_PATTERN = /^\D{0,5}\d[\d.,'’]{0,24}\D{0,5}$/;

/** Matches a word that a space-separated group can follow: `-12`, `€1`, `345`. */
const LEADING_GROUP_PATTERN = /^\D{0,4}\d{1,3}$/;

/** Matches a space-separated group: `345`, `345,60-`. */
const GROUP_PATTERN = /^\d{3}(?:[.,]\d\d)?[^\d.,/]{0,3}$/;

/** Matches a sign on its own: `-`, `+`, `(-)`. */
const SIGN_PATTERN = /^(?:[-+–−]|\([-+]\))$/;

/** Matches a debit or credit marker on its own: `CR`, `(Dr)`, `S`. */
const MARKER_PATTERN = /^\(?(?:[CD][Rr]|cr|dr|DB|OD|[CDSH])\.?\)?$/;

/** Matches a rate or a reference, not money: `1.2276`, `004512`, `9203732095`. */
const NON_MONEY_PATTERN = /[.,]\d{4,}$|^0\d+$|^\d{10,}$/;

/** Matches a number with no separator, which is an amount only in a cell of its own: `1200`. */
const DIGITS_PATTERN = /^\d+$/;

/** Matches a decimal or grouping separator: `,`. */
const SEPARATOR_PATTERN = /[.,'’]/;

/** Matches the punctuation around a currency: the `-` of `-R$`, the `.` of `Rs.`. */
const CURRENCY_AFFIX_PATTERN = /^[-+–−(]|[-.)]$/g;

/** Matches thousands and a fraction, whichever separators they have: `44.079.83`. */
const GROUPED_AMOUNT_PATTERN = /^\d{1,3}(?:[.,]\d{3})+[.,]\d\d$/;

function isCurrencyWord({ text }: Word): boolean {
  return (
    text.length <= MAX_AFFIX_LENGTH && isCurrencyText(text.replace(CURRENCY_AFFIX_PATTERN, ''))
  );
}

function endsCell(words: readonly Word[], index: number): boolean {
  return words[index + 1]?.startsCell !== false;
}

function isNumberWord(word: Word | undefined): boolean {
  return word !== undefined && NUMBER_WORD_PATTERN.test(word.text);
}

function measureGapBefore({ words, height }: WordLine, index: number): number {
  return ((words[index]?.left ?? Infinity) - (words[index - 1]?.right ?? 0)) / height;
}

function isPrefix(line: WordLine, index: number): boolean {
  const word = line.words[index];
  if (
    !word ||
    word.text.length > MAX_AFFIX_LENGTH ||
    measureGapBefore(line, index + 1) > MAX_SIGN_GAP_EM
  ) {
    return false;
  }
  // A dash inside a cell separates text from the amount: `Coffee - 4.50`.
  return SIGN_PATTERN.test(word.text) ? word.startsCell || word.text === '+' : isCurrencyWord(word);
}

function isSuffix(line: WordLine, index: number): boolean {
  const { words } = line;
  const word = words[index];
  const gap = measureGapBefore(line, index);
  if (!word || gap > MAX_MARKER_GAP_EM) {
    return false;
  }
  if (MARKER_PATTERN.test(word.text)) {
    return endsCell(words, index) || isNumberWord(words[index + 1]);
  }
  if (SIGN_PATTERN.test(word.text)) {
    return gap <= MAX_SIGN_GAP_EM && endsCell(words, index);
  }
  return isCurrencyWord(word) && (endsCell(words, index) || !word.startsCell);
}

function skipGroups(words: readonly Word[], numberIndex: number): number {
  let end = numberIndex + 1;
  while (
    end - numberIndex <= MAX_GROUP_COUNT &&
    !endsCell(words, end - 1) &&
    LEADING_GROUP_PATTERN.test(words[end - 1]?.text ?? '') &&
    GROUP_PATTERN.test(words[end]?.text ?? '')
  ) {
    end += 1;
  }
  return end;
}

function skipAffixes(line: WordLine, start: number, isAffix: typeof isPrefix): number {
  let end = start;
  while (end - start < MAX_AFFIX_WORD_COUNT && isAffix(line, end)) {
    end += 1;
  }
  return end;
}

/** A text layer from OCR confuses points and commas, but the group lengths leave no doubt. */
function repairSeparators(digits: string, { separator }: NumberFormat): string {
  return GROUPED_AMOUNT_PATTERN.test(digits)
    ? digits.slice(0, -3).split(SEPARATOR_PATTERN).join('') + separator + digits.slice(-2)
    : digits;
}

/** Reads the amount that starts at a word, with its sign, currency, digit groups and marker. */
export function matchAmount(
  line: WordLine,
  start: number,
  format: NumberFormat,
): AmountMatch | null {
  const { words } = line;
  const numberIndex = skipAffixes(line, start, isPrefix);
  if (!isNumberWord(words[numberIndex])) {
    return null;
  }
  const canHaveGroups =
    format.allowsSpaceGrouping &&
    (format.separator === ',' ||
      words[start]?.startsCell ||
      numberIndex > start ||
      words[start - 1]?.text.endsWith(':'));
  const numberEnd = canHaveGroups ? skipGroups(words, numberIndex) : numberIndex + 1;
  const end = skipAffixes(line, numberEnd, isSuffix);
  const isInsideText = !words[start]?.startsCell || !endsCell(words, start);
  if (end === start + 1 && isInsideText && DIGITS_PATTERN.test(words[start]?.text ?? '')) {
    return null;
  }
  const printedAmount = parseAmountText(removeFootnoteMark(joinTexts(words.slice(start, end))));
  if (!printedAmount || NON_MONEY_PATTERN.test(printedAmount.digits)) {
    return null;
  }
  const { digits, sign, marker, currencyText } = printedAmount;
  const magnitude = resolveAmount(
    { digits: repairSeparators(digits, format), sign: null, marker, currencyText },
    format.separator,
  );
  if (magnitude === null) {
    return null;
  }
  return {
    amount: { magnitude, sign, marker, currencyText },
    isInteger: currencyText === null && !SEPARATOR_PATTERN.test(digits),
    wordCount: end - start,
  };
}
