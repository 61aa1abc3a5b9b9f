import { formatPercent } from '@/utils/formatMoney';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import { buildChart, linkToSelection, toFigure } from '../facts/figures';
import { buildMissingRankAnswer } from '../facts/missingData';
import {
  describeItem,
  describeRank,
  getRankIndex,
  listRankedItems,
  listRunnerUpSentences,
  type RankingKind,
} from '../facts/rankings';
import { calculateSelection, type Selection } from '../facts/selection';
import { describeSubjects, getSelectionLabel } from '../facts/wording';
import { hasConcept, isPurpose } from '../question/query';

function getRankingKind({ query }: FactContext, { subjects }: Selection): RankingKind {
  if (hasConcept(query, 'whichAccount')) {
    return 'account';
  }
  const isByMerchant = hasConcept(query, 'merchant') || subjects.some(isPurpose);
  return isByMerchant && !hasConcept(query, 'category') ? 'merchant' : 'category';
}

export function buildRankingAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const { query, formatAmount } = context;
  const kind = getRankingKind(context, selection);
  const items = listRankedItems(context, selection, kind);
  const rankedItem = items[getRankIndex(query)];
  if (!rankedItem) {
    return buildMissingRankAnswer(context, selection, items.length);
  }
  const total = calculateSelection(context, selection).amount;
  const rankText = `${describeRank(query)} ${kind === 'account' ? 'account by spending' : kind}${describeSubjects(selection)} ${context.describeRange(selection.range).phrase}`;
  const shareText = total.greaterThanOrEqualTo(rankedItem.amount)
    ? `, or ${formatPercent(rankedItem.amount.dividedBy(total))} of the total`
    : '';
  return {
    headline: {
      title: `${rankedItem.label}: ${formatAmount(rankedItem.amount)}`,
      detail: `your ${rankText}`,
      tone: 'primary',
    },
    sentences: [
      `Your ${rankText} was ${describeItem(context, rankedItem)}${shareText}.`,
      ...listRunnerUpSentences(
        query,
        items.map((item) => describeItem(context, item)),
      ),
    ],
    chart: buildChart(context, 'ranking', items, getRankIndex(query)),
    figures: [
      ...items.map((item) => toFigure(context, item)),
      {
        label: `${getSelectionLabel(selection)} in total`,
        value: formatAmount(total),
        isTotal: true,
        link: linkToSelection(context, selection),
      },
    ],
    caveats: listSelectionCaveats(context, selection),
  };
}
