import compact from 'lodash/compact';
import sortedIndexBy from 'lodash/sortedIndexBy';
import { convertToHome } from '@/domain/currency/convertToHome';
import type { Transaction } from '@/types/transactions';
import { getAbsoluteAmount, isNegativeAmount, ZERO } from '@/utils/money';
import { formatCount } from '@/utils/text';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import {
  buildChart,
  DEFAULT_LIST_LENGTH,
  formatRowAmount,
  linkToRows,
  toTransactionFigure,
} from '../facts/figures';
import { buildMissingRankAnswer, buildNoRowsAnswer, buildNotice } from '../facts/missingData';
import {
  describeRank,
  getListLength,
  getRankIndex,
  listRunnerUpSentences,
} from '../facts/rankings';
import {
  calculateMeasureTotal,
  isPayment,
  listSelectedRows,
  type Selection,
} from '../facts/selection';
import { createHomeMagnitudeReader } from '../facts/subjectFilter';
import { describeSubjects } from '../facts/wording';
import { hasConcept } from '../question/query';
import { quoteText } from '../text/quoting';

/** Lists the selected rows without the refunds, oldest first. */
export function listSelectedPayments(context: FactContext, selection: Selection): Transaction[] {
  return listSelectedRows(context, selection).filter((row) => isPayment(row, selection.measure));
}

/** Returns `£12.99 to “Netflix”`. */
function describePayment(context: FactContext, row: Transaction): string {
  return `${formatRowAmount(context, row)} ${isNegativeAmount(row.amount) ? 'to' : 'from'} ${quoteText(row.merchant)}`;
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
  const getMagnitude = createHomeMagnitudeReader(snapshot);
  const rows = takeLowest(
    listSelectedPayments(context, selection),
    getListLength(query),
    (row) => getMagnitude(row) * (isSmallest ? 1 : -1),
  );
  const rankedRow = rows[getRankIndex(query)];
  if (!rankedRow) {
    return buildMissingRankAnswer(context, selection, rows.length);
  }
  // The question has named the merchant, so the dates tell the payments apart.
  const isOneMerchant = rows.every(({ merchant }) => merchant === selection.subjects[0]?.name);
  const describeRow = (row: Transaction): string =>
    `${isOneMerchant ? formatRowAmount(context, row) : describePayment(context, row)} on ${formatDay(row.date)}`;
  const items = rows.map(({ merchant, date, amount, currency }) => ({
    label: isOneMerchant ? formatDay(date) : merchant,
    amount: convertToHome(snapshot, getAbsoluteAmount(amount), currency) ?? ZERO,
  }));
  const rankText = `${describeRank(query)} payment${describeSubjects(selection)} ${context.describeRange(selection.range).phrase}`;
  return {
    headline: {
      title:
        isOneMerchant || hasConcept(query, 'when')
          ? describeRow(rankedRow)
          : describePayment(context, rankedRow),
      detail: `your ${rankText}`,
      tone: 'primary',
    },
    sentences: [
      `Your ${rankText} was ${describeRow(rankedRow)}.`,
      ...listRunnerUpSentences(query, rows.map(describeRow)),
    ],
    chart: buildChart(context, 'ranking', items, getRankIndex(query)),
    figures: rows.map((row) => toTransactionFigure(context, row)),
    caveats: listSelectionCaveats(context, selection),
  };
}

/** Answers when the latest payment was, or the first. */
export function buildPaymentDateAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const { query, formatDay } = context;
  const isEarliest = hasConcept(query, 'earliest');
  const payments = listSelectedPayments(context, selection);
  const rows = isEarliest
    ? payments.slice(0, getListLength(query))
    : payments.slice(-getListLength(query)).reverse();
  const [firstRow, secondRow] = rows;
  if (!firstRow) {
    return buildNoRowsAnswer(context, selection);
  }
  const describeRow = (row: Transaction): string =>
    `${describePayment(context, row)} on ${formatDay(row.date)}`;
  return {
    headline: {
      title: describePayment(context, firstRow),
      detail: `on ${formatDay(firstRow.date)}`,
      tone: 'primary',
    },
    sentences: compact([
      `The ${isEarliest ? 'first' : 'latest'} payment was ${describeRow(firstRow)}.`,
      secondRow && `${isEarliest ? 'After' : 'Before'} that came ${describeRow(secondRow)}.`,
    ]),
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
  const totalText = context.formatAmount(calculateMeasureTotal(context, rows, 'spend').negated());
  return {
    headline: { title: `${totalText} refunded${subjectText}`, detail: phrase, tone: 'success' },
    sentences: [
      `You had ${formatCount(rows.length, 'refund')}${subjectText} ${phrase}, worth ${totalText}.`,
      `${rows.length === 1 ? 'It' : 'The latest refund'} was ${describePayment(context, latest)} on ${context.formatDay(latest.date)}.`,
    ],
    figures: [
      ...rows.slice(-DEFAULT_LIST_LENGTH).map((row) => toTransactionFigure(context, row)),
      { label: 'All refunds', value: totalText, isTotal: true, link: linkToRows(rows) },
    ],
    caveats: listSelectionCaveats(context, selection),
  };
}
