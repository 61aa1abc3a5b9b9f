import upperFirst from 'lodash/upperFirst';
import calendar from '@/data/chat/calendar.json';
import type { IsoDate } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { getWeekdayIndex, toEpochDay } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildChart, linkToSubtotals, toFigure } from '../facts/figures';
import { buildMissingRankAnswer } from '../facts/missingData';
import {
  describeRank,
  getRankIndex,
  isLowestFirst,
  listRunnerUpSentences,
  rankGroups,
} from '../facts/rankings';
import { listSelectedRows, type Selection } from '../facts/selection';
import { mergeRows, type GroupKey } from '../facts/subtotals';
import { describeSubjects, MEASURE_WORDING } from '../facts/wording';
import { getMonday } from '../periods';
import { hasConcept } from '../question/query';

interface DateGrouping {
  noun: string;
  getKey: (date: IsoDate) => GroupKey;
  getLabel: (date: IsoDate) => string;
}

function getDateGrouping({ query, formatDay }: FactContext): DateGrouping {
  if (hasConcept(query, 'whichWeekday')) {
    return {
      noun: 'day of the week',
      getKey: getWeekdayIndex,
      getLabel: (date) => upperFirst(calendar.weekdays[getWeekdayIndex(date)]),
    };
  }
  if (hasConcept(query, 'whichWeek')) {
    return {
      noun: 'week',
      getKey: (date) => toEpochDay(date) - getWeekdayIndex(date),
      getLabel: (date) => `the week of ${formatDay(getMonday(date))}`,
    };
  }
  return { noun: 'day', getKey: (date) => date, getLabel: formatDay };
}

/** Answers which day, week or day of the week was the highest or lowest of those with a payment. */
export function buildExtremeDayAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const { query, formatAmount } = context;
  const { measure, range } = selection;
  const { noun, getKey, getLabel } = getDateGrouping(context);
  const getRowKey = (row: Transaction): GroupKey => getKey(row.date);
  const groups = groupByKey(mergeRows(listSelectedRows(context, selection), getRowKey), getRowKey);
  const isAscending = isLowestFirst(query, measure);
  const ranking = rankGroups(context, [...groups.values()], { measure, isAscending });
  const items = ranking.map(({ subtotals, amount }) => ({
    label: upperFirst(getLabel(subtotals[0].date)),
    amount,
    link: linkToSubtotals(subtotals),
  }));
  const phrases = ranking.map(
    ({ subtotals, amount }) => `${getLabel(subtotals[0].date)} at ${formatAmount(amount)}`,
  );
  const rankIndex = getRankIndex(query);
  const rankedItem = items[rankIndex];
  if (!rankedItem) {
    return buildMissingRankAnswer(context, selection, items.length);
  }
  const rankText = `${describeRank(query, isAscending ? 'lowest' : 'highest')} ${noun} for ${MEASURE_WORDING[measure].noun}${describeSubjects(selection)} ${context.describeRange(range).phrase}`;
  return {
    headline: {
      title: `${rankedItem.label}: ${formatAmount(rankedItem.amount)}`,
      detail: `your ${rankText}`,
      tone: 'primary',
    },
    sentences: [
      `Your ${rankText} was ${phrases[rankIndex]}.`,
      ...listRunnerUpSentences(query, phrases),
    ],
    chart: buildChart(context, 'ranking', items, rankIndex),
    figures: items.map((item) => toFigure(context, item)),
    caveats: listSelectionCaveats(context, selection),
  };
}
