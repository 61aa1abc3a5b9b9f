import type { AnswerChart, Figure } from '@/types/chat';
import type { IsoMonth } from '@/types/primitives';
import { getMonthRange } from '@/utils/dates';
import { formatMonth } from '@/utils/formatDate';
import { sumByAmount, type Decimal } from '@/utils/money';
import type { FactContext } from './factContext';
import { buildChart, linkToSelection } from './figures';
import { calculateAmountInRange, type Selection } from './selection';

export interface MonthAmount {
  month: IsoMonth;
  amount: Decimal;
}

/** The most months that a chart or the "Based on" drawer shows. */
export const MAX_SHOWN_MONTH_COUNT = 12;

/** The number of months in an average with no stated period, as for the emergency fund. */
export const RECENT_MONTH_COUNT = 3;

export function calculateMonthlySeries(
  context: FactContext,
  selection: Selection,
  months: readonly IsoMonth[],
): MonthAmount[] {
  return months.map((month) => ({
    month,
    amount: calculateAmountInRange(context, selection, getMonthRange(month)),
  }));
}

/** `series` must not be empty. */
export function calculateSeriesAverage(series: readonly MonthAmount[]): Decimal {
  return sumByAmount(series).dividedBy(series.length);
}

export function buildMonthChart(
  context: FactContext,
  series: readonly MonthAmount[],
  highlightedMonth = series.at(-1)?.month,
): AnswerChart | null {
  const shownSeries = series.slice(-MAX_SHOWN_MONTH_COUNT);
  return buildChart(
    context,
    'months',
    shownSeries.map(({ month, amount }) => ({ label: formatMonth(month, 'month'), amount })),
    shownSeries.findIndex(({ month }) => month === highlightedMonth),
  );
}

export function listMonthFigures(
  context: FactContext,
  selection: Selection,
  series: readonly MonthAmount[],
): Figure[] {
  return series.slice(-MAX_SHOWN_MONTH_COUNT).map(({ month, amount }) => ({
    label: formatMonth(month, 'longMonthYear'),
    value: context.formatAmount(amount),
    link: linkToSelection(context, { ...selection, range: getMonthRange(month) }),
  }));
}
