import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { DateOrder, IsoDate } from '@/types/primitives';
import { countDaysBetween } from '@/utils/dates';
import { parseDateText, resolveDate, type PrintedDate } from '../../values/dateText';
import { splitFoldedWords } from '../../values/words';
import type { Line } from '../types';
import { matchDateLabels } from '../vocabulary';
import { getYearLimit, listFullDates } from './findReferenceDates';

interface StatementDate {
  date: IsoDate;
  /** True when the file prints no full date, or equally plausible ones in different years. */
  isAssumed: boolean;
}

interface Candidate {
  date: IsoDate;
  weight: number;
}

const MAX_CANDIDATE_COUNT = 40;
const LABELED_DATE_WEIGHT = 3;

/** A statement's own dates are this close, whereas the date of a contract or a leaflet is not. */
const MAX_CLUSTER_DISTANCE_DAYS = 180;

/** Matches a word and a year: `March 2026`, `marzo de 2026`. */
const MONTH_AND_YEAR_PATTERN = /[^\s\d]{3,12}(?: de |[ /-])20\d\d\b/;

/** Matches a year that is not part of a longer number: `2026`. */
const YEAR_PATTERN = /\b20\d\d\b/;

function listCandidates(line: Line, order: DateOrder, today: IsoDate): Candidate[] {
  const fullDates = listFullDates([line]);
  const dateInMonth = parseDateText(`28 ${MONTH_AND_YEAR_PATTERN.exec(line.text)?.[0] ?? ''}`);
  const weight = matchDateLabels(splitFoldedWords(line.text)).length > 0 ? LABELED_DATE_WEIGHT : 1;
  return (fullDates.length === 0 && dateInMonth ? [dateInMonth] : fullDates)
    .flatMap((date) => resolveDate(date, order, getYearLimit(date, today)) ?? [])
    .map((date) => ({ date, weight }));
}

/** `resolveDate` allows a month after its reference date, so the end of November covers a year. */
function assumeDate(dateLines: readonly Line[], today: IsoDate): StatementDate {
  const year = dateLines.map(({ text }) => YEAR_PATTERN.exec(text)?.[0]).find(Boolean);
  const date = year ? `${year}-11-30` : today;
  return { date: date < today ? date : today, isAssumed: true };
}

function measureDistance(first: IsoDate, second: IsoDate): number {
  return Math.abs(countDaysBetween(first, second));
}

/** For a file with no period: of the largest cluster of printed dates, the one nearest the rows. */
export function findStatementDate(
  dateLines: readonly Line[],
  rowDates: readonly PrintedDate[],
  order: DateOrder,
  today: IsoDate,
): StatementDate {
  const candidates = dateLines
    .flatMap((line) => listCandidates(line, order, today))
    .slice(0, MAX_CANDIDATE_COUNT);
  const clusters = sortBy(candidates, 'date')
    .reverse()
    .map(({ date }) =>
      candidates.filter((other) => measureDistance(date, other.date) <= MAX_CLUSTER_DISTANCE_DAYS),
    );
  const sumWeights = (cluster: readonly Candidate[]): number => sumBy(cluster, 'weight');
  const bestCluster = maxBy(clusters, sumWeights) ?? [];
  const lastRowDate = rowDates.at(-1);
  const nearest = minBy(bestCluster, ({ date }) =>
    measureDistance((lastRowDate && resolveDate(lastRowDate, order, date)) ?? today, date),
  );
  if (!nearest) {
    return assumeDate(dateLines, today);
  }
  const isTied = clusters.some(
    (cluster) => !cluster.includes(nearest) && sumWeights(cluster) === sumWeights(bestCluster),
  );
  return { date: nearest.date, isAssumed: isTied };
}
