import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { formatMonth } from '@/utils/formatDate';
import { sumAmounts, type Decimal } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { findAveragedDays } from '../facts/averagedDays';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import { getRangeOfMonths, listUsableMonths, type FactContext } from '../facts/factContext';
import { linkToSelection } from '../facts/figures';
import { buildNoRowsAnswer } from '../facts/missingData';
import {
  buildMonthChart,
  calculateMonthlySeries,
  calculateSeriesAverage,
  listMonthFigures,
  MAX_SHOWN_MONTH_COUNT,
  RECENT_MONTH_COUNT,
  type MonthAmount,
} from '../facts/monthlySeries';
import { getRequestedRange } from '../facts/resolveSelection';
import {
  calculateSelection,
  calculateAmountInRange,
  countPayments,
  type Selection,
} from '../facts/selection';
import {
  describeAmount,
  describeSubjects,
  formatAmountTitle,
  getSelectionLabel,
  MEASURE_WORDING,
} from '../facts/wording';
import { findFrequency, type Frequency } from '../question/frequency';
import { hasConcept } from '../question/query';

interface Quotient {
  total: Decimal;
  /** `30 days` or `12 payments`. */
  divisorText: string;
  averageText: string;
  /** Follows `averageText`: `a week`. */
  unitText: string;
}

function describeExtremes({ formatAmount }: FactContext, series: readonly MonthAmount[]): string[] {
  const lowest = minBy(series, ({ amount }) => amount.toNumber());
  const highest = maxBy(series, ({ amount }) => amount.toNumber());
  const describeMonth = ({ month, amount }: MonthAmount): string =>
    `${formatMonth(month, 'longMonth')} at ${formatAmount(amount)}`;
  return lowest && highest && lowest !== highest
    ? [`The lowest was ${describeMonth(lowest)} and the highest was ${describeMonth(highest)}.`]
    : [];
}

function buildMonthlyAverage(context: FactContext, selection: Selection): ComputedAnswer {
  const { formatAmount } = context;
  const hasPeriod = getRequestedRange(context) !== null;
  const months = listUsableMonths(context, selection.range);
  const longSeries = calculateMonthlySeries(
    context,
    selection,
    hasPeriod ? months : months.slice(-MAX_SHOWN_MONTH_COUNT),
  );
  const series = hasPeriod ? longSeries : longSeries.slice(-RECENT_MONTH_COUNT);
  if (series.length === 0) {
    return buildNoRowsAnswer(context, selection);
  }
  const range = getRangeOfMonths(
    context,
    series.map(({ month }) => month),
  );
  const { phrase } = context.describeRange(range);
  const averageText = formatAmount(calculateSeriesAverage(series));
  const longAverageText = formatAmount(calculateSeriesAverage(longSeries));
  const longTermText =
    longAverageText === averageText
      ? ''
      : `, and ${longAverageText} over ${longSeries.length} months`;
  return {
    headline: {
      title: formatAmountTitle(averageText, selection, 'a month'),
      detail: `on average ${phrase}${longTermText}`,
      tone: 'primary',
    },
    sentences: [
      `On average you ${MEASURE_WORDING[selection.measure].verb} ${averageText} a month${describeSubjects(selection)} ${phrase}.`,
      ...describeExtremes(context, series),
    ],
    chart: buildMonthChart(context, longSeries),
    figures: [
      ...listMonthFigures(context, selection, series),
      { label: 'Monthly average', value: averageText, isTotal: true },
    ],
    caveats: listSelectionCaveats(context, { ...selection, range }),
  };
}

function buildQuotientAnswer(
  context: FactContext,
  selection: Selection,
  { total, divisorText, averageText, unitText }: Quotient,
): ComputedAnswer {
  const { phrase } = context.describeRange(selection.range);
  return {
    headline: {
      title: formatAmountTitle(averageText, selection, unitText),
      detail: `on average ${phrase}`,
      tone: 'primary',
    },
    sentences: [
      `${describeAmount(context, selection, total)}.`,
      `Over ${divisorText}, that is an average of ${averageText} ${unitText}.`,
    ],
    figures: [
      {
        label: getSelectionLabel(selection),
        value: context.formatAmount(total),
        link: linkToSelection(context, selection),
      },
      { label: 'Spread over', value: divisorText },
      { label: `Average ${unitText}`, value: averageText, isTotal: true },
    ],
    caveats: listSelectionCaveats(context, selection),
  };
}

function buildDayBasedAverage(
  context: FactContext,
  selection: Selection,
  frequency: Frequency,
): ComputedAnswer {
  const days = findAveragedDays(context, selection.range);
  if (!days) {
    return buildNoRowsAnswer(context, selection);
  }
  const total = sumAmounts(
    days.monthRanges.map((range) => calculateAmountInRange(context, selection, range)),
  );
  return buildQuotientAnswer(
    context,
    { ...selection, range: days.range },
    {
      total,
      divisorText: formatCount(days.count, 'day'),
      averageText: context.formatAmount(total.times(frequency.dayCount).dividedBy(days.count)),
      unitText: frequency.phrase,
    },
  );
}

function buildPaymentAverage(context: FactContext, selection: Selection): ComputedAnswer {
  const paymentCount = countPayments(context, selection);
  if (paymentCount === 0) {
    return buildNoRowsAnswer(context, selection);
  }
  const total = calculateSelection(context, selection).amount;
  const averageText = context.formatAmount(total.dividedBy(paymentCount));
  return buildQuotientAnswer(context, selection, {
    total,
    divisorText: formatCount(paymentCount, 'payment'),
    averageText,
    unitText: 'each time',
  });
}

export function buildAverageAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const frequency = findFrequency(context.query);
  if (frequency && frequency.concept !== 'perMonth') {
    return buildDayBasedAverage(context, selection, frequency);
  }
  const isPerPayment =
    !frequency &&
    selection.measure !== 'savings' &&
    hasConcept(context.query, 'payment', 'merchant');
  return isPerPayment
    ? buildPaymentAverage(context, selection)
    : buildMonthlyAverage(context, selection);
}
