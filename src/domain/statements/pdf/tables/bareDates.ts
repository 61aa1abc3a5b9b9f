import compact from 'lodash/compact';
import { MONTHS_PER_YEAR } from '@/utils/dates';
import { findDatePart, isDayText, isYearText } from '../../values/dateParts';
import { parseDateText, type PrintedDate } from '../../values/dateText';
import { findLargestOverlap, joinTexts, measureOverlap, splitCells } from '../geometry';
import { areYearFirst } from '../lines/normalizeWords';
import type { Column, Line, Table, Token } from '../types';

/** A number that is a date only because of the label above them. */
interface BareDate {
  tokens: Token[];
  date: PrintedDate;
}

/** The `month` of a date in a column that prints only the day. */
export const UNKNOWN_MONTH = 0;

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
    const isDay = firstToken === tokens[0] && isDayText(firstToken.text);
    return isDay ? { tokens: [firstToken], date: createDayDate(firstToken) } : [];
  });
}

/** Reads a month's number or name: `3`, `03`, `Mar`. */
function readMonth(token: Token | undefined): number | undefined {
  const date = token && parseDateText(`1/${token.text}`);
  return date && date.month <= MONTHS_PER_YEAR ? date.month : undefined;
}

/** Joins the day, month and year columns. An empty month or year cell repeats the one above it. */
function listSplitDates({ columns, lines }: Table, dayLabel: Column | undefined): BareDate[] {
  const monthLabel = columns.find(({ text }) => findDatePart(text) === 'month');
  const yearLabel = columns.find(({ text }) => findDatePart(text) === 'year');
  if (!dayLabel || !monthLabel) {
    return [];
  }
  let month: number | undefined;
  let year: number | null = null;
  return lines.flatMap(({ tokens }) => {
    const dayToken = findLargestOverlap(tokens, dayLabel);
    const monthToken = findLargestOverlap(tokens, monthLabel);
    const yearToken = yearLabel && findLargestOverlap(tokens, yearLabel);
    month = readMonth(monthToken) ?? month;
    year = yearToken && isYearText(yearToken.text) ? Number(yearToken.text) : year;
    if (!dayToken || !isDayText(dayToken.text) || month === undefined) {
      return [];
    }
    const text = compact([dayToken.text, month, year]).join('/');
    return {
      tokens: compact([dayToken, monthToken, yearToken]),
      date: { ...createDayDate(dayToken), text, month, year },
    };
  });
}

/** Returns the dates under `dateLabels` that the tokenizer takes for numbers: `3103`, `3.31`. */
export function listBareDates(table: Table, dateLabels: readonly Column[]): BareDate[] {
  const splitDates = listSplitDates(table, dateLabels[0]);
  if (splitDates.length > 0) {
    return splitDates;
  }
  const bareDates = table.lines.flatMap((line) => listLineDates(line, dateLabels));
  if (!areYearFirst(bareDates.flatMap(({ date }) => (date.year === null ? [] : date.text)))) {
    return bareDates;
  }
  return bareDates.map(({ tokens, date }) => ({
    tokens,
    date: parseDateText(`20${date.text}`) ?? date,
  }));
}
