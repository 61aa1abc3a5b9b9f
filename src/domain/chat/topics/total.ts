import compact from 'lodash/compact';
import { calculateTotals } from '@/domain/cash-flow/totals';
import type { Headline } from '@/types/chat';
import { formatPercent } from '@/utils/formatMoney';
import { isNegativeAmount, type Decimal } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import { listUsableMonths, type FactContext } from '../facts/factContext';
import {
  buildChart,
  linkToRows,
  linkToSelection,
  toFigure,
  type LabelledAmount,
} from '../facts/figures';
import { buildNoRowsAnswer } from '../facts/missingData';
import {
  buildMonthChart,
  calculateMonthlySeries,
  MAX_SHOWN_MONTH_COUNT,
} from '../facts/monthlySeries';
import {
  calculateSelection,
  listSelectedRows,
  selectAll,
  type Selection,
} from '../facts/selection';
import {
  describeAmount,
  describeSubjects,
  formatAmountTitle,
  getSelectionLabel,
  MEASURE_WORDING,
} from '../facts/wording';
import { hasConcept } from '../question/query';
import { quoteText } from '../text/quoting';
import { describeRunnersUp, listRankedItems } from './ranking';

const MIN_CHARTED_MONTH_COUNT = 3;

/** Returns `20% of your spending`, or null when the question asks for no share. */
function describeShare(
  context: FactContext,
  { range, subjects }: Selection,
  amount: Decimal,
): string | null {
  if (!hasConcept(context.query, 'rate') || subjects.length === 0) {
    return null;
  }
  const measure = hasConcept(context.query, 'income', 'salary') ? 'income' : 'spend';
  const whole = calculateSelection(context, selectAll(measure, range)).amount;
  return whole.greaterThan(0)
    ? `${formatPercent(amount.dividedBy(whole))} of your ${MEASURE_WORDING[measure].noun}`
    : null;
}

function buildHeadline(
  context: FactContext,
  selection: Selection,
  amountText: string,
  leadText: string | null,
): Headline {
  const { phrase } = context.describeRange(selection.range);
  return leadText
    ? {
        title: leadText + describeSubjects(selection),
        detail: `${amountText} ${phrase}`,
        tone: 'primary',
      }
    : { title: formatAmountTitle(amountText, selection), detail: phrase, tone: 'primary' };
}

/** Lists the largest parts of the spend, or nothing when it has only one. */
function listParts(context: FactContext, selection: Selection): LabelledAmount[] {
  const kind = selection.subjects.some((subject) => subject.kind !== 'account')
    ? 'merchant'
    : 'category';
  const parts = selection.measure === 'spend' ? listRankedItems(context, selection, kind) : [];
  return parts.length > 1 ? parts : [];
}

/** Answers how much was spent or received, how many times, or what share. */
export function buildTotalAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const { query, snapshot, formatAmount } = context;
  const rows = listSelectedRows(context, selection);
  if (rows.length === 0) {
    return buildNoRowsAnswer(context, selection);
  }
  const { amount } = calculateSelection(context, selection);
  const refundRows =
    selection.measure === 'spend' ? rows.filter((row) => !isNegativeAmount(row.amount)) : [];
  const refundText = formatAmount(calculateTotals(snapshot, refundRows).spend.negated());
  const paymentCount = rows.length - refundRows.length;
  const countText = formatCount(paymentCount, 'payment');
  const shareText = describeShare(context, selection, amount);
  const parts = listParts(context, selection);
  const [largestPart] = parts;
  const months = listUsableMonths(context, selection.range).slice(-MAX_SHOWN_MONTH_COUNT);
  const link = linkToSelection(context, selection);
  return {
    headline: buildHeadline(
      context,
      selection,
      formatAmount(amount),
      hasConcept(query, 'count') ? countText : shareText,
    ),
    sentences: compact([
      `${describeAmount(context, selection, amount)}, in ${countText}.`,
      shareText && `That is ${shareText}.`,
      refundRows.length > 0 && `That is after ${refundText} in refunds.`,
      largestPart &&
        `The largest part was ${quoteText(largestPart.label)} at ${formatAmount(largestPart.amount)}.`,
      ...describeRunnersUp(context, parts),
      paymentCount > 1 &&
        `The average payment was ${formatAmount(amount.dividedBy(paymentCount))}.`,
    ]),
    chart:
      months.length >= MIN_CHARTED_MONTH_COUNT
        ? buildMonthChart(context, calculateMonthlySeries(context, selection, months))
        : buildChart(context, 'ranking', parts),
    figures: compact([
      {
        label: `${getSelectionLabel(selection)}, ${context.describeRange(selection.range).name}`,
        value: formatAmount(amount),
        isTotal: true,
        link,
      },
      ...parts.map((part) => toFigure(context, part)),
      refundRows.length > 0 && {
        label: 'Refunds taken off',
        value: refundText,
        link: linkToRows(refundRows),
      },
      { label: 'Made up of', value: countText, link },
    ]),
    caveats: listSelectionCaveats(context, selection),
  };
}
