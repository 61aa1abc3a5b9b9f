import minBy from 'lodash/minBy';
import range from 'lodash/range';
import type { IsoDate } from '@/types/primitives';
import { addDaysToDate, countDaysBetween, getMonthOfDate, toEpochDay } from '@/utils/dates';
import { formatDate, formatMonth } from '@/utils/formatDate';
import type { Amount } from '@/utils/money';

export interface HistoryPoint {
  date: IsoDate;
  amount: Amount;
}

const MAX_DAY_LABEL_SPAN_DAYS = 150;
const MAX_MONTH_LABEL_SPAN_DAYS = 366;

/** Scales `values` linearly from 0 to 1. Equal values are all 0.5. */
function normalizeValues(values: readonly number[]): number[] {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return values.map((value) => (span === 0 ? 0.5 : (value - minimum) / span));
}

/** Returns each point's position from 0 (the first date) to 1 (the last date). */
export function calculateXRatios(points: readonly HistoryPoint[]): number[] {
  return normalizeValues(points.map(({ date }) => toEpochDay(date)));
}

/** Returns each point's position from 0 (the lowest amount) to 1 (the highest amount). */
export function calculateYRatios(points: readonly HistoryPoint[]): number[] {
  return normalizeValues(points.map(({ amount }) => Number(amount)));
}

export function findNearestIndex(xRatios: readonly number[], targetRatio: number): number {
  return xRatios.indexOf(minBy(xRatios, (ratio) => Math.abs(ratio - targetRatio)) ?? 0);
}

/** Labels dates that are evenly spaced from `start` to `end`. */
export function listAxisLabels(start: IsoDate, end: IsoDate): string[] {
  const spanDays = countDaysBetween(start, end);
  const needsYear = spanDays > MAX_MONTH_LABEL_SPAN_DAYS;
  const intervalCount = Math.min(spanDays, needsYear ? 2 : 3);
  return range(intervalCount + 1).map((index) => {
    const date = addDaysToDate(start, Math.round((spanDays * index) / intervalCount));
    return spanDays <= MAX_DAY_LABEL_SPAN_DAYS
      ? formatDate(date)
      : formatMonth(getMonthOfDate(date), needsYear ? 'monthYear' : 'month');
  });
}
