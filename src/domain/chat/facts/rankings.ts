import sumBy from 'lodash/sumBy';
import { groupByKey } from '@/utils/groupByKey';
import type { Decimal } from '@/utils/money';
import { getRecord } from '@/utils/records';
import { formatList } from '@/utils/text';
import { toAccountSubject } from '../question/findAccounts';
import { toCategorySubject } from '../question/findCategories';
import { hasConcept, type Query, type Subject } from '../question/query';
import { quoteText } from '../text/quoting';
import type { FactContext } from './factContext';
import { DEFAULT_LIST_LENGTH, linkToSelection, type LabeledAmount } from './figures';
import {
  calculateMeasureTotal,
  isPayment,
  listSelectedSubtotals,
  type Measure,
  type Selection,
} from './selection';
import { createHomeMagnitudeReader } from './subjectFilter';
import type { Subtotal } from './subtotals';

const RANKING_FIELDS = {
  category: 'categoryId',
  merchant: 'merchant',
  account: 'accountId',
} as const;

export type RankingKind = keyof typeof RANKING_FIELDS;

type SubtotalGroup = [Subtotal, ...Subtotal[]];

interface RankedGroup {
  subtotals: SubtotalGroup;
  amount: Decimal;
}

const MAX_LIST_LENGTH = 10;
const RUNNER_UP_COUNT = 2;
const ORDINAL_CONCEPTS = ['second', 'third', 'fourth', 'fifth'] as const;

/** Returns 1 for `second biggest`, and 0 when the question has no ordinal. */
export function getRankIndex(query: Query): number {
  return ORDINAL_CONCEPTS.map((concept) => hasConcept(query, concept)).lastIndexOf(true) + 1;
}

/** Puts the question's ordinal, if any, before `superlative`: `second largest`. */
export function describeRank(
  query: Query,
  superlative = hasConcept(query, 'smallest') ? 'smallest' : 'largest',
): string {
  const ordinal = ORDINAL_CONCEPTS[getRankIndex(query) - 1];
  return ordinal ? `${ordinal} ${superlative}` : superlative;
}

/** Returns the 3 in `top 3`, or the default. */
export function getListLength({ amount }: Query): number {
  const isCount =
    amount && !amount.isMoney && amount.value.isInteger() && amount.value.greaterThan(0);
  return isCount ? Math.min(amount.value.toNumber(), MAX_LIST_LENGTH) : DEFAULT_LIST_LENGTH;
}

/** The best month for spending is the lowest, and for income the highest. */
export function isLowestFirst(query: Query, measure: Measure): boolean {
  return hasConcept(query, 'smallest', measure === 'spend' ? 'best' : 'worst');
}

/** Orders the groups by a floating-point estimate, and sums only the listed ones exactly. */
export function rankGroups(
  context: FactContext,
  groups: readonly SubtotalGroup[],
  { measure, isAscending }: { measure: Measure; isAscending: boolean },
): RankedGroup[] {
  const getMagnitude = createHomeMagnitudeReader(context.snapshot);
  const estimateAmount = (subtotal: Subtotal): number =>
    getMagnitude(subtotal) * (isPayment(subtotal, measure) ? 1 : -1);
  return groups
    .map((subtotals) => ({ subtotals, estimate: sumBy(subtotals, estimateAmount) }))
    .filter(({ estimate }) => estimate > 0)
    .sort((left, right) => (left.estimate - right.estimate) * (isAscending ? 1 : -1))
    .slice(0, getListLength(context.query))
    .map(({ subtotals }) => ({
      subtotals,
      amount: calculateMeasureTotal(context, subtotals, measure),
    }));
}

function toSubject({ snapshot }: FactContext, kind: RankingKind, key: string): Subject {
  if (kind === 'merchant') {
    return { kind, name: key, merchants: [key] };
  }
  return kind === 'category'
    ? toCategorySubject([getRecord(snapshot.categories, key)])
    : toAccountSubject([getRecord(snapshot.accounts, key)]);
}

/** Splits `selection` by category, merchant or account, in the order that the question asks. */
export function listRankedItems(
  context: FactContext,
  selection: Selection,
  kind: RankingKind,
): LabeledAmount[] {
  const groups = groupByKey(
    listSelectedSubtotals(context, selection),
    (subtotal) => subtotal[RANKING_FIELDS[kind]],
  );
  const otherSubjects = selection.subjects.filter(
    (subject) => subject.kind !== kind && !(kind === 'merchant' && subject.kind === 'group'),
  );
  const order = { measure: selection.measure, isAscending: hasConcept(context.query, 'smallest') };
  return rankGroups(context, [...groups.values()], order).map(({ subtotals, amount }) => {
    const subject = toSubject(context, kind, subtotals[0][RANKING_FIELDS[kind]]);
    const subjects = [...otherSubjects, subject];
    return {
      label: subject.name,
      amount,
      link: linkToSelection(context, { ...selection, subjects }, subtotals),
    };
  });
}

/** Returns `Next came A and B.` for the `phrases` after the requested rank, or nothing at the end. */
export function listRunnerUpSentences(query: Query, phrases: readonly string[]): string[] {
  const nextPhrases = phrases.slice(getRankIndex(query) + 1).slice(0, RUNNER_UP_COUNT);
  return nextPhrases.length > 0 ? [`Next came ${formatList(nextPhrases)}.`] : [];
}

/** Returns `“Tesco” at £2.00`. */
export function describeItem(
  { formatAmount }: FactContext,
  { label, amount }: LabeledAmount,
): string {
  return `${quoteText(label)} at ${formatAmount(amount)}`;
}
