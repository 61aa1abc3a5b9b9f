import { calculateTotals } from '@/domain/cash-flow/totals';
import { groupByKey } from '@/utils/groupByKey';
import { formatCount } from '@/utils/text';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { DEFAULT_LIST_LENGTH, linkToRows } from '../facts/figures';
import { buildNoRowsAnswer } from '../facts/missingData';
import type { Selection } from '../facts/selection';
import { quoteText } from '../text/quoting';
import { listSelectedPayments } from './payments';

/** Ranks merchants by their number of payments. */
export function buildFrequentMerchantAnswer(
  context: FactContext,
  selection: Selection,
): ComputedAnswer {
  const ranking = [
    ...groupByKey(listSelectedPayments(context, selection), ({ merchant }) => merchant).values(),
  ]
    .sort((left, right) => right.length - left.length)
    .slice(0, DEFAULT_LIST_LENGTH);
  const [topRows] = ranking;
  if (!topRows) {
    return buildNoRowsAnswer(context, selection);
  }
  const [{ merchant }] = topRows;
  const countText = formatCount(topRows.length, 'payment');
  const spendText = context.formatAmount(calculateTotals(context.snapshot, topRows).spend);
  const { phrase } = context.describeRange(selection.range);
  return {
    headline: {
      title: `${merchant}: ${countText}`,
      detail: `your most frequent merchant ${phrase}`,
      tone: 'primary',
    },
    sentences: [`You made ${countText} to ${quoteText(merchant)} ${phrase}, worth ${spendText}.`],
    figures: ranking.map((rows) => ({
      label: rows[0].merchant,
      value: formatCount(rows.length, 'payment'),
      link: linkToRows(rows),
    })),
    caveats: listSelectionCaveats(context, selection),
  };
}
