import upperFirst from 'lodash/upperFirst';
import type { DateRange, IsoMonth } from '@/types/primitives';
import { getMonthRange } from '@/utils/dates';
import { formatMonth } from '@/utils/formatDate';
import { formatCount } from '@/utils/text';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import { getRangeOfMonths, listUsableMonths, type FactContext } from '../facts/factContext';
import { DEFAULT_LIST_LENGTH } from '../facts/figures';
import { buildMissingRankAnswer, buildNotice } from '../facts/missingData';
import {
  buildMonthChart,
  calculateMonthlySeries,
  calculateSeriesAverage,
  listMonthFigures,
} from '../facts/monthlySeries';
import { describeRank, getRankIndex, isLowestFirst } from '../facts/rankings';
import { getRequestedRange } from '../facts/resolveSelection';
import type { Selection } from '../facts/selection';
import { describeAmount, describeSubjects, MEASURE_WORDING } from '../facts/wording';
import { countMonths, intersectRanges, isWholeMonths } from '../periods';

const DEFAULT_TREND_MONTH_COUNT = 6;

/** One month on its own, as in `more than usual in May`, is the end of the default trend. */
function listQuestionMonths(context: FactContext, range: DateRange): IsoMonth[] {
  const isOneMonth = isWholeMonths(range) && countMonths(range) === 1;
  return getRequestedRange(context) && !isOneMonth
    ? listUsableMonths(context, range)
    : listUsableMonths(context, { start: context.dataRange.start, end: range.end }).slice(
        -DEFAULT_TREND_MONTH_COUNT,
      );
}

/** Compares the latest usable month with the average of the months before it. */
export function buildTrendAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const { formatAmount } = context;
  const months = listQuestionMonths(context, selection.range);
  const series = calculateMonthlySeries(context, selection, months);
  const latest = series.at(-1);
  if (
    !latest ||
    series.length < 2 ||
    !intersectRanges(getMonthRange(latest.month), selection.range)
  ) {
    const message =
      'A trend needs at least two whole months. Import more statements, or ask about a longer period.';
    return {
      ...buildNotice('No trend yet', context.describeRange(selection.range).phrase, message),
      action: 'import',
    };
  }
  const average = calculateSeriesAverage(series.slice(0, -1));
  const difference = latest.amount.minus(average);
  const direction = difference.greaterThan(0) ? 'up' : 'down';
  const changeText = difference.isZero()
    ? 'steady'
    : `${direction} by ${formatAmount(difference.abs())}`;
  const earlierText = `the ${formatCount(series.length - 1, 'month')} before`;
  return {
    headline: {
      title: `${upperFirst(MEASURE_WORDING[selection.measure].noun)}${describeSubjects(selection)} is ${changeText}`,
      detail: `in ${formatMonth(latest.month, 'longMonthYear')}, against the average of ${earlierText}`,
      tone: 'primary',
    },
    sentences: [
      `${describeAmount(context, { ...selection, range: getMonthRange(latest.month) }, latest.amount)}.`,
      `That is ${changeText}, against an average of ${formatAmount(average)} in ${earlierText}.`,
    ],
    verdict: difference.isZero() ? undefined : direction,
    chart: buildMonthChart(context, series),
    figures: [
      ...listMonthFigures(context, selection, series),
      { label: `Average of ${earlierText}`, value: formatAmount(average), isTotal: true },
    ],
    caveats: listSelectionCaveats(context, {
      ...selection,
      range: getRangeOfMonths(context, months),
    }),
  };
}

/** Answers which month was the highest, lowest, best or worst. */
export function buildExtremeMonthAnswer(
  context: FactContext,
  selection: Selection,
): ComputedAnswer {
  const { query, formatAmount } = context;
  const months = listUsableMonths(context, selection.range);
  const series = calculateMonthlySeries(context, selection, months);
  const isLowest = isLowestFirst(query, selection.measure);
  const ranking = [...series].sort(
    (left, right) => left.amount.comparedTo(right.amount) * (isLowest ? 1 : -1),
  );
  const ranked = ranking[getRankIndex(query)];
  if (!ranked) {
    return buildMissingRankAnswer(context, selection, ranking.length);
  }
  const range = getRangeOfMonths(context, months);
  const rankText = describeRank(query, isLowest ? 'lowest' : 'highest');
  const monthSelection = { ...selection, range: getMonthRange(ranked.month) };
  return {
    headline: {
      title: `${formatMonth(ranked.month, 'longMonthYear')}: ${formatAmount(ranked.amount)}`,
      detail: `your ${rankText} ${MEASURE_WORDING[selection.measure].noun}${describeSubjects(selection)} ${context.describeRange(range).phrase}`,
      tone: 'primary',
    },
    sentences: [
      `${describeAmount(context, monthSelection, ranked.amount)}, the ${rankText} of ${formatCount(series.length, 'month')}.`,
      `The average was ${formatAmount(calculateSeriesAverage(series))} a month.`,
    ],
    chart: buildMonthChart(context, series, ranked.month),
    figures: listMonthFigures(context, selection, ranking.slice(0, DEFAULT_LIST_LENGTH)),
    caveats: listSelectionCaveats(context, { ...selection, range }),
  };
}
