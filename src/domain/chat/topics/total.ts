import compact from 'lodash/compact';
import type { Headline } from '@/types/chat';
import { formatPercent } from '@/utils/formatMoney';
import type { Decimal } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import { listUsableMonths, type FactContext } from '../facts/factContext';
import {
  buildChart,
  linkToSelection,
  linkToSubtotals,
  toFigure,
  type LabeledAmount,
} from '../facts/figures';
import { buildNoRowsAnswer } from '../facts/missingData';
import {
  buildMonthChart,
  calculateMonthlySeries,
  MAX_SHOWN_MONTH_COUNT,
} from '../facts/monthlySeries';
import { describeItem, listRankedItems, listRunnerUpSentences } from '../facts/rankings';
import {
  calculateMeasureTotal,
  calculateSelection,
  countPayments,
  isPayment,
  listSelectedSubtotals,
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
import { hasConcept, isPurpose } from '../question/query';
import { buildPaymentDateAnswer } from './payments';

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

function hasSize({ subjects }: Selection): boolean {
  return subjects.some(({ kind }) => kind === 'size');
}

/** Lists the largest parts of the amount, or nothing when it has only one. */
function listParts(context: FactContext, selection: Selection): LabeledAmount[] {
  const { measure, subjects } = selection;
  const isByMerchant = measure === 'income' || hasSize(selection) || subjects.some(isPurpose);
  const parts = listRankedItems(context, selection, isByMerchant ? 'merchant' : 'category');
  return parts.length > 1 ? parts : [];
}

/** Answers how much was spent or received, how many times, or what share. */
export function buildTotalAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const { query, formatAmount } = context;
  const subtotals = listSelectedSubtotals(context, selection);
  if (subtotals.length === 0) {
    return buildNoRowsAnswer(context, selection);
  }
  const { amount } = calculateSelection(context, selection);
  const refunds = subtotals.filter((subtotal) => !isPayment(subtotal, selection.measure));
  const refundText = formatAmount(calculateMeasureTotal(context, refunds, 'spend').negated());
  const paymentCount = countPayments(context, selection);
  if (paymentCount === 1 && hasSize(selection)) {
    return buildPaymentDateAnswer(context, selection);
  }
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
      `${describeAmount(context, selection, amount)}, ${paymentCount === 1 ? 'in one payment' : `across ${countText}`}.`,
      shareText && `That is ${shareText}.`,
      refunds.length > 0 && `That is after ${refundText} in refunds.`,
      largestPart && `The largest part was ${describeItem(context, largestPart)}.`,
      ...listRunnerUpSentences(
        query,
        parts.map((part) => describeItem(context, part)),
      ),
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
      refunds.length > 0 && {
        label: 'Refunds taken off',
        value: refundText,
        link: linkToSubtotals(refunds),
      },
      { label: 'Made up of', value: countText, link },
    ]),
    caveats: listSelectionCaveats(context, selection),
  };
}
