import { CATEGORY_IDS } from '@/constants/categories';
import type { FactContext } from './facts/factContext';
import { getRequestedRange, namesSavingsAccount, resolveSelection } from './facts/resolveSelection';
import type { Measure } from './facts/selection';
import { groupSubjects } from './facts/subjectFilter';
import { countMonths } from './periods';
import { findFrequency } from './question/frequency';
import { hasConcept, isPurpose, type Concept } from './question/query';
import { listNamedSubscriptions } from './topics/subscriptionPrice';

/** The properties of a query that decide its topic. */
export interface Signals {
  has: (...concepts: Concept[]) => boolean;
  measure: Measure;
  hasPeriod: boolean;
  hasPastPeriod: boolean;
  /** The first period lies within one month. */
  hasShortPeriod: boolean;
  periodCount: number;
  hasFrequency: boolean;
  hasAmount: boolean;
  hasPrice: boolean;
  /** What the money was for, whether or not it was recognized. */
  hasPurpose: boolean;
  hasKnownPurpose: boolean;
  hasMerchant: boolean;
  hasAccount: boolean;
  hasSavingsAccount: boolean;
  hasAlternatives: boolean;
  namesSubscription: boolean;
  namesPayer: boolean;
  namesBillsCategory: boolean;
}

export function readSignals(context: FactContext): Signals {
  const { query, snapshot, today } = context;
  const { subjects, periods, amount } = query;
  const purposes = subjects.filter(isPurpose);
  return {
    has: (...concepts) => hasConcept(query, ...concepts),
    measure: resolveSelection(context, context.dataRange).measure,
    hasPeriod: getRequestedRange(context) !== null,
    hasPastPeriod: periods.some(({ end }) => end < today),
    hasShortPeriod: periods[0] !== undefined && countMonths(periods[0]) === 1,
    periodCount: periods.length,
    hasFrequency: findFrequency(query) !== undefined,
    hasAmount: amount !== null,
    hasPrice: amount?.isMoney === true,
    hasPurpose: purposes.length > 0,
    hasKnownPurpose: purposes.some(({ kind }) => kind !== 'text'),
    hasMerchant: purposes.some(({ kind }) => kind === 'merchant'),
    hasAccount: subjects.some(({ kind }) => kind === 'account'),
    hasSavingsAccount: namesSavingsAccount(context),
    hasAlternatives: groupSubjects(subjects).some((group) => group.length > 1),
    namesBillsCategory: subjects.some(
      (subject) => subject.kind === 'category' && subject.categoryIds.includes(CATEGORY_IDS.bills),
    ),
    namesPayer: subjects.some(({ name }) => name === snapshot.salary?.payer),
    namesSubscription: listNamedSubscriptions(context).length > 0,
  };
}
