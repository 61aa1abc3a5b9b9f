import type { AnswerChart, Figure, FigureLink } from '@/types/chat';
import type { Transaction, TransactionFilter } from '@/types/transactions';
import { getAbsoluteAmount, type Decimal } from '@/utils/money';
import type { Subject } from '../question/query';
import type { FactContext } from './factContext';
import { listSelectedSubtotals, type Selection } from './selection';
import { countRows, type Subtotal } from './subtotals';

export interface LabeledAmount {
  label: string;
  amount: Decimal;
  link?: FigureLink;
}

export const DEFAULT_LIST_LENGTH = 5;

/** IDs are stored with the answer, so a longer list gets no link. */
const MAX_LINKED_ID_COUNT = 300;

/** Returns null for a subject that one filter field cannot express. */
function toFilterField(subject: Subject): TransactionFilter | null {
  if (subject.kind === 'category' && subject.categoryIds.length === 1) {
    return { categoryId: subject.categoryIds[0] };
  }
  if (subject.kind === 'account' && subject.accountIds.length === 1) {
    return { accountId: subject.accountIds[0] };
  }
  return 'merchants' in subject && subject.merchants.length === 1
    ? { merchant: subject.merchants[0] }
    : null;
}

export function linkToRows(rows: readonly Transaction[]): FigureLink | undefined {
  return rows.length > 0 && rows.length <= MAX_LINKED_ID_COUNT
    ? { screen: 'transactions', filter: { ids: rows.map(({ id }) => id).join(',') } }
    : undefined;
}

export function linkToSubtotals(subtotals: readonly Subtotal[]): FigureLink | undefined {
  return countRows(subtotals) <= MAX_LINKED_ID_COUNT
    ? linkToRows(subtotals.flatMap(({ rows }) => rows))
    : undefined;
}

/** Passing the selection's `subtotals` saves finding them when no filter can express it. */
export function linkToSelection(
  context: FactContext,
  selection: Selection,
  subtotals?: readonly Subtotal[],
): FigureLink | undefined {
  const { measure, subjects, excludedSubjects, range } = selection;
  const fields: TransactionFilter = Object.assign({}, ...subjects.map(toFilterField));
  if (excludedSubjects.length > 0 || Object.keys(fields).length < subjects.length) {
    return linkToSubtotals(subtotals ?? listSelectedSubtotals(context, selection));
  }
  const filter = { ...fields, startDate: range.start, endDate: range.end };
  return {
    screen: 'transactions',
    filter: measure === 'savings' ? filter : { ...filter, flow: measure },
  };
}

export function toFigure(
  { formatAmount }: FactContext,
  { label, amount, link }: LabeledAmount,
): Figure {
  return { label, value: formatAmount(amount), link };
}

/** Returns the row's unsigned amount in its own currency. */
export function formatRowAmount(
  { formatAmount }: FactContext,
  { amount, currency }: Transaction,
): string {
  return formatAmount(getAbsoluteAmount(amount), currency);
}

export function toTransactionFigure(context: FactContext, row: Transaction): Figure {
  return {
    label: `${row.merchant}, ${context.formatDay(row.date)}`,
    value: formatRowAmount(context, row),
    link: linkToRows([row]),
  };
}

/** Returns null for fewer than two `items`, which the headline already shows. */
export function buildChart(
  { formatAmount }: FactContext,
  kind: AnswerChart['kind'],
  items: readonly LabeledAmount[],
  highlightedIndex = 0,
): AnswerChart | null {
  const lengths = items.map(({ amount }) => Math.max(0, amount.toNumber()));
  const maxLength = Math.max(...lengths);
  if (items.length < 2 || maxLength === 0) {
    return null;
  }
  const bars = items.map(({ label, amount }, index) => ({
    label,
    value: formatAmount(amount),
    ratio: (lengths[index] ?? 0) / maxLength,
    isHighlighted: index === highlightedIndex,
  }));
  return { kind, bars };
}
