import { parseDateText, type PrintedDate } from '../../values/dateText';
import { joinTexts, measureOverlap, splitCells } from '../geometry';
import { areYearFirst } from '../lines/normalizeWords';
import type { Column, Line, Token } from '../types';

/** A number that is a date only because of the label above them. */
interface BareDate {
  tokens: Token[];
  date: PrintedDate;
}

/** The `month` of a date in a column that prints only the day. */
export const UNKNOWN_MONTH = 0;

/** Matches a day of the month: `7`, `07`, `31`. */
const DAY_PATTERN = /^(?:0?[1-9]|[12]\d|3[01])$/;

/** Captures the day and the month in either order, and the year: `3103`, `03 31`, `310326`. */
const DIGIT_PAIRS_PATTERN = /^(\d\d) ?(\d\d) ?((?:20)?\d\d)?$/;

function createDayDate({ text }: Token): PrintedDate {
  return { text, year: null, month: UNKNOWN_MONTH, day: Number(text), isOrderDependent: false };
}

function readDigitPairs(text: string): PrintedDate | null {
  const numbers = DIGIT_PAIRS_PATTERN.exec(text)?.slice(1).filter(Boolean);
  return parseDateText(numbers?.join('/') ?? text);
}

function listLineDates({ tokens }: Line, dateLabels: readonly Column[]): BareDate[] {
  return dateLabels.flatMap((label) => {
    const labeledTokens = tokens.filter((token) => measureOverlap(label, token) > 0);
    const [firstToken] = labeledTokens;
    if (!firstToken?.startsCell || firstToken.date) {
      return [];
    }
    // The day and the month can have a cell each, or share a cell that is wider than the label.
    const cell = splitCells(tokens).find(([token]) => token === firstToken) ?? [];
    const dateTokens = cell.length > labeledTokens.length ? cell : labeledTokens;
    const date = readDigitPairs(joinTexts(dateTokens));
    if (date) {
      return { tokens: dateTokens, date };
    }
    const isDay = firstToken === tokens[0] && DAY_PATTERN.test(firstToken.text);
    return isDay ? { tokens: [firstToken], date: createDayDate(firstToken) } : [];
  });
}

/** Returns the dates under `dateLabels` that the tokenizer takes for numbers: `3103`, `3.31`. */
export function listBareDates(lines: readonly Line[], dateLabels: readonly Column[]): BareDate[] {
  const bareDates = lines.flatMap((line) => listLineDates(line, dateLabels));
  if (!areYearFirst(bareDates.flatMap(({ date }) => (date.year === null ? [] : date.text)))) {
    return bareDates;
  }
  return bareDates.map(({ tokens, date }) => ({
    tokens,
    date: parseDateText(`20${date.text}`) ?? date,
  }));
}
