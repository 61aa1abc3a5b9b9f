import { listTopMerchants } from '@/domain/cash-flow/totals';
import type { Transaction } from '@/types/transactions';
import { formatPercent } from '@/utils/formatMoney';
import { isNegativeAmount, type Decimal } from '@/utils/money';
import { getRecord } from '@/utils/records';
import { formatList } from '@/utils/text';
import { listSelectionCaveats } from '../facts/caveats';
import type { ComputedAnswer } from '../facts/computedAnswer';
import type { FactContext } from '../facts/factContext';
import {
  buildChart,
  DEFAULT_LIST_LENGTH,
  linkToSelection,
  toFigure,
  type LabelledAmount,
} from '../facts/figures';
import { buildNoRowsAnswer } from '../facts/missingData';
import { calculateSelection, listSelectedRows, type Selection } from '../facts/selection';
import { createMagnitudeReader, createSubjectPredicate } from '../facts/subjectFilter';
import { describeSubjects, getSelectionLabel } from '../facts/wording';
import { toCategorySubject } from '../question/findCategories';
import { hasConcept, type Query, type Subject } from '../question/query';
import { quoteText } from '../text/quoting';

type RankingKind = 'category' | 'merchant';

const MAX_LIST_LENGTH = 10;

/** Leaves room for ties and for the rounding of the floating-point estimates. */
const CANDIDATE_MERCHANT_COUNT = 2 * MAX_LIST_LENGTH;

/** Returns the 3 in `top 3`, or the default. */
export function getListLength({ amount }: Query): number {
  const isCount =
    amount && !amount.isMoney && amount.value.isInteger() && amount.value.greaterThan(0);
  return isCount ? Math.min(amount.value.toNumber(), MAX_LIST_LENGTH) : DEFAULT_LIST_LENGTH;
}

/** Keeps the rows of the merchants that can reach the list, so that only those are summed exactly. */
function listCandidateRows(context: FactContext, selection: Selection): Transaction[] {
  const rows = listSelectedRows(context, selection);
  const getMagnitude = createMagnitudeReader(context.snapshot);
  const estimates = new Map<string, number>();
  rows.forEach((row) => {
    const spend = isNegativeAmount(row.amount) ? getMagnitude(row) : -getMagnitude(row);
    estimates.set(row.merchant, (estimates.get(row.merchant) ?? 0) + spend);
  });
  const sign = hasConcept(context.query, 'smallest') ? 1 : -1;
  const candidates = [...estimates]
    .filter((entry) => entry[1] > 0)
    .sort((left, right) => sign * (left[1] - right[1]))
    .slice(0, CANDIDATE_MERCHANT_COUNT);
  const merchants = new Set(candidates.map(([merchant]) => merchant));
  return rows.filter(({ merchant }) => merchants.has(merchant));
}

function rankSubjects(
  context: FactContext,
  selection: Selection,
  kind: RankingKind,
): { subject: Subject; amount: Decimal }[] {
  const { snapshot } = context;
  if (kind === 'merchant') {
    return listTopMerchants(snapshot, listCandidateRows(context, selection)).map(
      ({ merchant, spend }) => ({
        subject: { kind, name: merchant, merchants: [merchant] },
        amount: spend,
      }),
    );
  }
  return [...calculateSelection(context, selection).spendByCategory]
    .map(([id, amount]) => ({
      subject: toCategorySubject([getRecord(snapshot.categories, id)]),
      amount,
    }))
    .filter(({ amount }) => amount.greaterThan(0))
    .sort((left, right) => right.amount.comparedTo(left.amount));
}

/** Splits the spend of `selection` by category or merchant, in the order that the question asks. */
export function listRankedItems(
  context: FactContext,
  selection: Selection,
  kind: RankingKind,
): LabelledAmount[] {
  const { query } = context;
  const ranking = rankSubjects(context, selection, kind);
  const otherSubjects = selection.subjects.filter(
    (subject) => subject.kind !== kind && subject.kind !== 'group',
  );
  return (hasConcept(query, 'smallest') ? ranking.reverse() : ranking)
    .slice(0, getListLength(query))
    .map(({ subject, amount }) => ({
      label: subject.name,
      amount,
      link: linkToSelection(context, { ...selection, subjects: [...otherSubjects, subject] }, () =>
        listSelectedRows(context, selection).filter(
          createSubjectPredicate(context.snapshot, subject),
        ),
      ),
    }));
}

/** Returns `Next came “A” at £2.00 and “B” at £1.00.`, or nothing for a single item. */
export function describeRunnersUp(
  context: FactContext,
  items: readonly LabelledAmount[],
): string[] {
  const phrases = items
    .slice(1, 3)
    .map(({ label, amount }) => `${quoteText(label)} at ${context.formatAmount(amount)}`);
  return phrases.length > 0 ? [`Next came ${formatList(phrases)}.`] : [];
}

export function buildRankingAnswer(context: FactContext, selection: Selection): ComputedAnswer {
  const { query, formatAmount } = context;
  const isByMerchant =
    hasConcept(query, 'merchant') || selection.subjects.some(({ kind }) => kind !== 'account');
  const kind = isByMerchant && !hasConcept(query, 'category') ? 'merchant' : 'category';
  const items = listRankedItems(context, selection, kind);
  const [first] = items;
  if (!first) {
    return buildNoRowsAnswer(context, selection);
  }
  const { spend } = calculateSelection(context, selection);
  const rankText = `${hasConcept(query, 'smallest') ? 'smallest' : 'largest'} ${kind}`;
  const scopeText = `${describeSubjects(selection)} ${context.describeRange(selection.range).phrase}`;
  const shareText = spend.greaterThanOrEqualTo(first.amount)
    ? `, or ${formatPercent(first.amount.dividedBy(spend))} of the total`
    : '';
  return {
    headline: {
      title: `${first.label}: ${formatAmount(first.amount)}`,
      detail: `your ${rankText}${scopeText}`,
      tone: 'primary',
    },
    sentences: [
      `Your ${rankText}${scopeText} was ${quoteText(first.label)} at ${formatAmount(first.amount)}${shareText}.`,
      ...describeRunnersUp(context, items),
    ],
    chart: buildChart(context, 'ranking', items),
    figures: [
      ...items.map((item) => toFigure(context, item)),
      {
        label: `${getSelectionLabel(selection)} in total`,
        value: formatAmount(spend),
        isTotal: true,
        link: linkToSelection(context, selection),
      },
    ],
    caveats: listSelectionCaveats(context, selection),
  };
}
