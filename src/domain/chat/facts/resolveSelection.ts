import { CATEGORY_IDS } from '@/constants/categories';
import { getPayCycle } from '@/domain/cash-flow/payCycle';
import type { DateRange } from '@/types/primitives';
import { findRecord, getRecord } from '@/utils/records';
import { toCategorySubject } from '../question/findCategories';
import { getLedgerMerchantIndex } from '../question/merchantIndex';
import { hasConcept, isPurpose, listAccountIds, type Subject } from '../question/query';
import { getLatestMonthRange, type FactContext } from './factContext';
import type { Measure, Selection } from './selection';

function resolveSubjects({ query, snapshot }: FactContext): Subject[] {
  if (query.subjects.some(isPurpose)) {
    return query.subjects;
  }
  if (hasConcept(query, 'subscriptions')) {
    return [{ kind: 'subscriptions', name: 'subscriptions' }, ...query.subjects];
  }
  if (hasConcept(query, 'salary') && !hasConcept(query, 'habit', 'spend', 'savings')) {
    return [
      toCategorySubject([getRecord(snapshot.categories, CATEGORY_IDS.salary)]),
      ...query.subjects,
    ];
  }
  return query.subjects;
}

function listCategoryIds({ snapshot }: FactContext, subject: Subject): string[] {
  if (subject.kind === 'category') {
    return subject.categoryIds;
  }
  const { latestByMerchant } = getLedgerMerchantIndex(snapshot.transactionsByMonth);
  return 'merchants' in subject
    ? subject.merchants.flatMap((name) => latestByMerchant.get(name)?.categoryId ?? [])
    : [];
}

export function namesSavingsAccount({ query, snapshot }: FactContext): boolean {
  return listAccountIds(query.subjects).some(
    (id) => findRecord(snapshot.accounts, id)?.type === 'savings',
  );
}

function resolveMeasure(context: FactContext, subjects: readonly Subject[]): Measure {
  const { query, snapshot } = context;
  const categoryIds = subjects.flatMap((subject) => listCategoryIds(context, subject));
  const kinds = categoryIds.map((id) => findRecord(snapshot.categories, id)?.kind);
  if (kinds.length > 0 && kinds.every((kind) => kind === 'income')) {
    return 'income';
  }
  const isOnSavingsAccount = namesSavingsAccount(context) && kinds.includes('income');
  const isIncome = isOnSavingsAccount || hasConcept(query, 'income', 'salary');
  const isSpend = hasConcept(query, 'spend', 'refund');
  if (
    subjects.length === 0 &&
    (hasConcept(query, 'savings', 'safeToSpend') ||
      (isIncome &&
        isSpend &&
        hasConcept(query, 'than', 'compare', 'conjunction', 'minus', 'change')))
  ) {
    return 'savings';
  }
  // `Did I make` is about income, except in `what payments did I make`.
  const isAboutPayments = hasConcept(query, 'payment') && hasConcept(query, 'make');
  const hasOnlyExpenses =
    kinds.length > 0 &&
    !kinds.includes('income') &&
    !categoryIds.includes(CATEGORY_IDS.uncategorized) &&
    // `Interest I earned` is income even when all the interest so far was charged.
    (subjects.every(({ kind }) => kind !== 'group') || hasConcept(query, 'rate', 'salary'));
  return isIncome && !isSpend && !isAboutPayments && !hasOnlyExpenses ? 'income' : 'spend';
}

/** Returns null when the question names no period. */
export function getRequestedRange({ query, snapshot, dataRange }: FactContext): DateRange | null {
  if (hasConcept(query, 'payCycle')) {
    return { start: getPayCycle(snapshot, dataRange.end).range.start, end: dataRange.end };
  }
  return query.periods[0] ?? (hasConcept(query, 'allTime') ? dataRange : null);
}

/**
 * Without a period or `defaultRange`, a question about a subject or a total covers all the data,
 * and any other question covers the latest month.
 */
export function resolveSelection(context: FactContext, defaultRange?: DateRange): Selection {
  const { query, dataRange } = context;
  const subjects = resolveSubjects(context);
  const coversAllData = subjects.length > 0 || hasConcept(query, 'total');
  return {
    measure: resolveMeasure(context, subjects),
    subjects,
    excludedSubjects: query.excludedSubjects,
    range:
      getRequestedRange(context) ??
      defaultRange ??
      (coversAllData ? dataRange : getLatestMonthRange(context)),
  };
}
