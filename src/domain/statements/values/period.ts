import escapeRegExp from 'lodash/escapeRegExp';
import once from 'lodash/once';
import accountWords from '@/data/statements/accountWords.json';
import type { DateOrder, DateRange, IsoDate } from '@/types/primitives';
import { addMonthsToDate, MONTHS_PER_YEAR } from '@/utils/dates';
import { foldText, hasDigit } from '@/utils/text';
import { findOrderByValidity } from './dateOrder';
import { parseDateText, resolveDate, type PrintedDate } from './dateText';

/** Matches `31/12/2026` and `31.12.`. */
const NUMERIC_DATE = '\\d{1,4}[-./]\\d\\d?(?:[-./]\\d{1,4}|\\.)?';

/** Matches `31st december 2026`, `31-dec-26` and `31 de diciembre de 2026`. */
const DAY_FIRST_DATE =
  '\\d\\d?(?:st|nd|rd|th|er|\\.)?[-/ ]?(?:de )?[a-z]{3,12}\\.?(?:(?:[-/ ]|, ?| de )(?:\\d{4}|\\d\\d)\\b)?';

/** Matches `december 31, 2026`. */
const MONTH_FIRST_DATE = '[a-z]{3,12}\\.? ?\\d\\d?(?:st|nd|rd|th)?\\b(?:(?:, ?| )\\d{4})?';

/** Captures both ends of `1 nov 2026 to 30 nov 2026`. The start may be only a day: `1 - 30 nov`. */
const getPeriodPattern = once(() => {
  const date = `${NUMERIC_DATE}|${DAY_FIRST_DATE}|${MONTH_FIRST_DATE}`;
  const words = accountWords.periodConnectors.map(escapeRegExp).join('|');
  const connector = `\\s{0,3}[-–—~]\\s{0,3}|\\s{1,3}(?:${words})[\\s:]{1,4}`;
  // The lookahead lets matches overlap, so that a false match cannot hide a period.
  return new RegExp(`(?:^|[^-./a-z\\d])(?=(${date}|\\d\\d?\\.?)(?:${connector})(${date}))`, 'g');
});

/** Matches a day of the month on its own: `1`, `01.`. */
const DAY_PATTERN = /^\d\d?\.?$/;

/** Returns the ends of the first date range in `text` whose end has a year. */
export function findPrintedPeriod(text: string): [PrintedDate, PrintedDate] | null {
  // Most CSV files have no preamble, and need not compile the pattern.
  if (!hasDigit(text)) {
    return null;
  }
  for (const [, startText = '', endText = ''] of foldText(text).matchAll(getPeriodPattern())) {
    const end = parseDateText(endText);
    if (!end || end.year === null) {
      continue;
    }
    const start =
      DAY_PATTERN.test(startText) && !end.isOrderDependent
        ? { ...end, day: parseInt(startText, 10) }
        : parseDateText(startText);
    if (start) {
      return [start, end];
    }
  }
  return null;
}

/** Returns the first date range in `text`. `defaultOrder` applies when its dates fit both orders. */
export function findPeriod(
  text: string,
  defaultOrder: DateOrder,
  today: IsoDate,
): DateRange | null {
  const printedPeriod = findPrintedPeriod(text);
  if (!printedPeriod) {
    return null;
  }
  const [printedStart, printedEnd] = printedPeriod;
  const order = findOrderByValidity(printedPeriod) ?? defaultOrder;
  const end = resolveDate(printedEnd, order, today);
  const start = end && resolveDate(printedStart, order, end);
  if (!start || !end) {
    return null;
  }
  if (start <= end) {
    return { start, end };
  }
  return printedStart.year === null
    ? { start: addMonthsToDate(start, -MONTHS_PER_YEAR), end }
    : null;
}
