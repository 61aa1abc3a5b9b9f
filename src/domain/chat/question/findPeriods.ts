import calendar from '@/data/chat/calendar.json';
import type { DateRange, IsoDate } from '@/types/primitives';
import { addDaysToDate, addMonthsToDate, getDayOfMonth, MONTHS_PER_YEAR } from '@/utils/dates';
import { listStems, scanTokens, type Token, type TokenSpan } from '../text/tokenize';
import { includesStem } from '../text/words';
import { getLatestDay } from './calendarRanges';
import { matchPeriodAt, type PeriodMatch, type PeriodOptions } from './matchPeriod';
import { MAX_DAY, readInteger } from './periodTemplates';

interface FindPeriodsOptions extends PeriodOptions {
  /** Where a period with no stated start begins, as in `before June`. */
  firstDate: IsoDate;
  /** Reads `from July to August` as two periods instead of one range. */
  isComparison: boolean;
}

/** Returns the index of the word before `start`, skipping those in `the end of`. */
function findPrepositionIndex(tokens: readonly Token[], start: number): number {
  let index = start - 1;
  while (includesStem(calendar.boundaryWords, tokens[index]?.stem)) {
    index -= 1;
  }
  return index;
}

/** Whether the words between `first` and `tokens[secondStart]` join them into a range. */
function isRange(tokens: readonly Token[], first: TokenSpan, secondStart: number): boolean {
  const firstEnd = first.start + first.length;
  if (firstEnd === secondStart) {
    return tokens[secondStart]?.followsDash === true;
  }
  const connectorIndex = findPrepositionIndex(tokens, secondStart);
  const connector = tokens[connectorIndex]?.stem;
  const isBetween = tokens[findPrepositionIndex(tokens, first.start)]?.stem === 'between';
  return (
    connectorIndex - firstEnd <= 1 &&
    (includesStem(calendar.rangeConnectors, connector) || (isBetween && connector === 'and'))
  );
}

/** Extends a single day to the bare day number beside it: `1 to 15 October`, `Oct 1-15`. */
function extendDayRange(tokens: readonly Token[], match: PeriodMatch): PeriodMatch {
  const { start, length, range } = match;
  const readDate = (index: number): IsoDate | undefined => {
    const token = tokens[index];
    const day = token && readInteger(token, MAX_DAY);
    return day ? addDaysToDate(range.start, day - getDayOfMonth(range.start)) : undefined;
  };
  if (range.start !== range.end) {
    return match;
  }
  for (const distance of [1, 2, 3]) {
    const startDate = readDate(start - distance);
    if (
      startDate &&
      startDate < range.end &&
      isRange(tokens, { start: start - distance, length: 1 }, start)
    ) {
      return {
        start: start - distance,
        length: length + distance,
        range: { ...range, start: startDate },
      };
    }
    const endIndex = start + length + distance - 1;
    const endDate = readDate(endIndex);
    if (endDate && endDate > range.start && isRange(tokens, match, endIndex)) {
      return { start, length: length + distance, range: { ...range, end: endDate } };
    }
  }
  return match;
}

/** Moves the start back by whole years where needed, as in `November to February`. */
function joinPeriods(first: PeriodMatch, second: PeriodMatch): PeriodMatch {
  const range = { start: first.range.start, end: second.range.end };
  while (range.start > range.end) {
    range.start = addMonthsToDate(range.start, -MONTHS_PER_YEAR);
  }
  return { start: first.start, length: second.start + second.length - first.start, range };
}

function joinRanges(tokens: readonly Token[], matches: readonly PeriodMatch[]): PeriodMatch[] {
  const [first, second, ...rest] = matches;
  if (!first) {
    return [];
  }
  return second && isRange(tokens, first, second.start)
    ? [joinPeriods(first, second), ...joinRanges(tokens, rest)]
    : [extendDayRange(tokens, first), ...joinRanges(tokens, matches.slice(1))];
}

/** Applies `since`, `after`, `before`, `until` or `onwards`. */
function applyOpenEnd(
  tokens: readonly Token[],
  { start, length, range }: PeriodMatch,
  { today, firstDate }: FindPeriodsOptions,
): DateRange {
  const prepositionIndex = findPrepositionIndex(tokens, start);
  const preposition = tokens[prepositionIndex]?.stem;
  const [nextStem, stemAfterNext] = tokens.slice(start + length).map(({ stem }) => stem);
  const runsToToday =
    preposition === 'since' ||
    [preposition, tokens[prepositionIndex - 1]?.stem].includes('starting') ||
    nextStem === 'onward' ||
    (preposition === 'from' && nextStem === 'on' && stemAfterNext === undefined) ||
    (includesStem(['now', 'date'], stemAfterNext) &&
      isRange(tokens, { start, length }, start + length + 1));
  if (runsToToday) {
    return { start: range.start, end: today };
  }
  if (preposition === 'after') {
    return { start: addDaysToDate(range.end, 1), end: today };
  }
  if (preposition === 'before') {
    return { start: firstDate, end: addDaysToDate(range.start, -1) };
  }
  const isUpTo = preposition === 'to' && tokens[prepositionIndex - 1]?.stem === 'up';
  return preposition === 'until' || isUpTo ? { start: firstDate, end: range.end } : range;
}

/** Finds a day number with no month: `on the 27th`. */
function findBareDays(tokens: readonly Token[], today: IsoDate): PeriodMatch[] {
  return tokens.flatMap((token, start) => {
    const day = token.number?.kind === 'ordinal' && readInteger(token, MAX_DAY);
    const preposition = tokens[findPrepositionIndex(tokens, start)]?.stem;
    return day && includesStem(['on', 'since'], preposition)
      ? { start, length: 1, range: getLatestDay(day, today) }
      : [];
  });
}

/** Lists the periods that `tokens` name, in the order of the question. */
export function findPeriods(tokens: readonly Token[], options: FindPeriodsOptions): PeriodMatch[] {
  const matches = scanTokens(tokens, (start) => matchPeriodAt(tokens, start, options));
  const singlePeriods = matches.length > 0 ? matches : findBareDays(tokens, options.today);
  if (options.isComparison && singlePeriods.length === 2) {
    return singlePeriods;
  }
  return joinRanges(tokens, singlePeriods).map((match) => {
    const { start, end } = applyOpenEnd(tokens, match, options);
    return { ...match, range: { start: start <= end ? start : end, end } };
  });
}

/** Whether the tokens that no period took still describe one, as `past umpteen weeks` does. */
export function hasUnreadPeriod(remainingTokens: readonly Token[]): boolean {
  const stems = listStems(remainingTokens);
  const unitWords = Object.values(calendar.units).flat();
  return stems.some(
    (stem, index) =>
      includesStem(unitWords, stem) &&
      (stems[index + 1] === 'ago' || includesStem(['last', 'past', 'previous'], stems[index - 2])),
  );
}
