import sortedIndexBy from 'lodash/sortedIndexBy';
import { calculateTotals } from '@/domain/cash-flow/totals';
import { convertToHome } from '@/domain/currency/convertToHome';
import type { Transaction } from '@/types/transactions';
import { getAbsoluteAmount, isNegativeAmount, ZERO } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildChart, DEFAULT_LIST_LENGTH, linkToRows, toTransactionFigure } from '../facts/figures';
import { buildNoRowsAnswer, buildNotice } from '../facts/missingData';
import { listSelectedRows, type Selection } from '../facts/selection';
import { createMagnitudeReader } from '../facts/subjectFilter';
import { describeSubjects } from '../facts/wording';
import { hasConcept } from '../question/query';
import { quoteText } from '../text/quoting';
import { describeRunnersUp, getListLength } from './ranking';

/** Lists the selected rows without the refunds, oldest first. */
export function listPayments(context: FactContext, selection: Selection): Transaction[] {
  const isOutflow = selection.measure !== 'income';
  return listSelectedRows(context, selection).filter(
    ({ amount }) => isNegativeAmount(amount) === isOutflow,
  );
}

/** Returns `£12.99 to “Netflix”`. */
function describePayment(
  { formatAmount }: FactContext,
  { amount, currency, merchant }: Transaction,
): string {
  return `${formatAmount(getAbsoluteAmount(amount), currency)} ${isNegativeAmount(amount) ? 'to' : 'from'} ${quoteText(merchant)}`;
}

/** Returns the `count` rows with the lowest rank, without sorting the rest. A later row wins a tie. */
function takeLowest(
  rows: readonly Transaction[],
  count: number,
  getRank: (row: Transaction) => number,
): Transaction[] {
  const leaders: Transaction[] = [];
  let cutoffRank = Infinity;
  rows.forEach((row) => {
    const rank = getRank(row);
    // A rank of zero belongs to a row whose currency has no rate.
    if (rank !== 0 && rank <= cutoffRank) {
      leaders.splice(sortedIndexBy(leaders, row, getRank), 0, row);
      const [droppedRow] = leaders.splice(count);
      cutoffRank = droppedRow ? getRank(droppedRow) : Infinity;
    }
  });
  return leaders;
}

export function buildLargestPaymentAnswer(
  context: FactContext,
  selection: Selection,
): ComputedAnswer {
  const { query, snapshot, formatDay } = context;
  const isSmallest = hasConcept(query, 'smallest');
  const getMagnitude = createMagnitudeReader(snapshot);
  const rows = takeLowest(
    listPayments(context, selection),
    getListLength(query),
    (row) => getMagnitude(row) * (isSmallest ? 1 : -1),
  );
  const [first] = rows;
  if (!first) {
    return buildNoRowsAnswer(context, selection);
  }
  const items = rows.map(({ merchant, amount, currency }) => ({
    label: merchant,
    amount: convertToHome(snapshot, getAbsoluteAmount(amount), currency) ?? ZERO,
  }));
  const rankText = `${isSmallest ? 'smallest' : 'largest'} payment${describeSubjects(selection)} ${context.describeRange(selection.range).phrase}`;
  return {
    headline: {
      title: describePayment(context, first),
      detail: `your ${rankText}`,
      tone: 'primary',
    },
    sentences: [
      `Your ${rankText} was ${describePayment(context, first)} on ${formatDay(first.date)}.`,
      ...describeRunnersUp(context, items),
    ],
    chart: buildChart(context, 'ranking', items),
    figures: rows.map((row) => toTransactionFigure(context, row)),
    caveats: listSelectionCaveats(context, selection),
  };
}

export function buildLatestPaymentAnswer(
  context: FactContext,
  selection: Selection,
): ComputedAnswer {
  const { formatDay } = context;
  const rows = listPayments(context, selection).slice(-getListLength(context.query)).reverse();
  const [latest, previous] = rows;
  if (!latest) {
    return buildNoRowsAnswer(context, selection);
  }
  return {
    headline: {
      title: describePayment(context, latest),
      detail: `on ${formatDay(latest.date)}`,
      tone: 'primary',
    },
    sentences: [
      `The latest payment was ${describePayment(context, latest)} on ${formatDay(latest.date)}.`,
      ...(previous
        ? [`Before that came ${describePayment(context, previous)} on ${formatDay(previous.date)}.`]
        : []),
    ],
    figures: rows.map((row) => toTransactionFigure(context, row)),
    caveats: listSelectionCaveats(context, selection),
  };
}

export function buildRefundAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const rows = listSelectedRows(context, { ...selection, measure: 'spend' }).filter(
    ({ amount }) => !isNegativeAmount(amount),
  );
  const subjectText = describeSubjects({ ...selection, measure: 'income' });
  const { phrase } = context.describeRange(selection.range);
  const latest = rows.at(-1);
  if (!latest) {
    return buildNotice(
      `No refunds${subjectText}`,
      phrase,
      'No money came back for a purchase in that period.',
    );
  }
  const totalText = context.formatAmount(calculateTotals(context.snapshot, rows).spend.negated());
  return {
    headline: { title: `${totalText} refunded${subjectText}`, detail: phrase, tone: 'success' },
    sentences: [
      `You had ${formatCount(rows.length, 'refund')}${subjectText} ${phrase}, worth ${totalText}.`,
      `The latest refund was ${describePayment(context, latest)} on ${context.formatDay(latest.date)}.`,
    ],
    figures: [
      ...rows.slice(-DEFAULT_LIST_LENGTH).map((row) => toTransactionFigure(context, row)),
      { label: 'All refunds', value: totalText, isTotal: true, link: linkToRows(rows) },
    ],
    caveats: listSelectionCaveats(context, selection),
  };
}
