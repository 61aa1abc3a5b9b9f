import type { AnswerChart, Figure, FigureLink } from '@/types/chat';
import type { Transaction, TransactionFilter } from '@/types/transactions';
import { getAbsoluteAmount, type Decimal } from '@/utils/money';
import type { Subject } from '../question/query';
import type { FactContext } from './factContext';
import { listSelectedRows, type Selection } from './selection';

export interface LabelledAmount {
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

/** `listRows` is called only when no filter can express `selection`. */
export function linkToSelection(
  context: FactContext,
  selection: Selection,
  listRows = (): readonly Transaction[] => listSelectedRows(context, selection),
): FigureLink | undefined {
  const { measure, subjects, excludedSubjects, range } = selection;
  const fields: TransactionFilter = Object.assign({}, ...subjects.map(toFilterField));
  if (excludedSubjects.length > 0 || Object.keys(fields).length < subjects.length) {
    return linkToRows(listRows());
  }
  const filter = { ...fields, startDate: range.start, endDate: range.end };
  return {
    screen: 'transactions',
    filter: measure === 'savings' ? filter : { ...filter, flow: measure },
  };
}

export function toFigure(
  { formatAmount }: FactContext,
  { label, amount, link }: LabelledAmount,
): Figure {
  return { label, value: formatAmount(amount), link };
}

export function toTransactionFigure(
  { formatAmount, formatDay }: FactContext,
  row: Transaction,
): Figure {
  return {
    label: `${row.merchant}, ${formatDay(row.date)}`,
    value: formatAmount(getAbsoluteAmount(row.amount), row.currency),
    link: linkToRows([row]),
  };
}

/** Returns null for fewer than two `items`, which the headline already shows. */
export function buildChart(
  { formatAmount }: FactContext,
  kind: AnswerChart['kind'],
  items: readonly LabelledAmount[],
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
