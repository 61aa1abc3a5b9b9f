import grammar from '@/data/chat/grammar.json';
import type { DateRange } from '@/types/primitives';
import { getPrecedingPeriod } from '../periods';
import { indexPhraseLists, matchPhraseAt } from '../text/stemIndex';
import { splitIntoStems } from '../text/words';
import { findFrequency } from './frequency';
import { getSubjectDimension, hasConcept, type Concept, type Query, type Subject } from './query';

const MEASURE_CONCEPTS: Concept[] = [
  'spend',
  'income',
  'savings',
  'salary',
  'subscriptions',
  'netWorth',
];

/** A question with one of these says what it is about without the previous question. */
const TOPIC_CONCEPTS: Concept[] = [
  ...MEASURE_CONCEPTS,
  'roast',
  'advice',
  'afford',
  'safeToSpend',
  'leaks',
  'emergencyFund',
  'debt',
  'balance',
  'payday',
  'overview',
];

/** These do not change what is asked. */
const NEUTRAL_CONCEPTS: Concept[] = [
  'conjunction',
  'howMuch',
  'past',
  'reference',
  'previousPeriod',
  'exclusion',
  'hypothetical',
  'greeting',
  'idiom',
  'request',
  'payCycle',
  'allTime',
  'second',
  'third',
];

const PERIOD_CONCEPTS: Concept[] = ['previousPeriod', 'payCycle', 'allTime'];

/** A longer question with no known topic is a sentence in unknown words, not a follow-up. */
const MAX_FRAGMENT_WORD_COUNT = 5;

/** A question this short that only names a subject or a frequency is a follow-up: `Aldi?`. */
const MAX_BARE_WORD_COUNT = 2;

function isFragment({ concepts }: Query): boolean {
  return [...concepts].every((concept) => NEUTRAL_CONCEPTS.includes(concept));
}

function isFollowUp(question: string, query: Query): boolean {
  const openers = indexPhraseLists({ opener: grammar.followUpOpeners });
  const stems = splitIntoStems(question);
  if (matchPhraseAt(openers, stems, 0)) {
    return true;
  }
  const hasDetail =
    query.periods.length > 0 || query.amount !== null || hasConcept(query, ...PERIOD_CONCEPTS);
  const isBareSubject = query.subjects.length > 0 && query.concepts.size === 0;
  const isBareFrequency =
    query.subjects.length === 0 && query.concepts.size === 1 && findFrequency(query) !== undefined;
  return (
    ((isBareSubject || isBareFrequency) && !hasDetail && stems.length <= MAX_BARE_WORD_COUNT) ||
    (hasConcept(query, 'reference') && !query.amount) ||
    (query.subjects.length === 0 &&
      hasDetail &&
      isFragment(query) &&
      stems.length <= MAX_FRAGMENT_WORD_COUNT)
  );
}

function mergeConcepts(query: Query, previous: Query): ReadonlySet<Concept> {
  if (hasConcept(query, ...TOPIC_CONCEPTS)) {
    return query.concepts;
  }
  const inheritedConcepts = [...previous.concepts].filter((concept) =>
    isFragment(query) || hasConcept(query, 'second', 'third')
      ? !PERIOD_CONCEPTS.includes(concept)
      : MEASURE_CONCEPTS.includes(concept),
  );
  return new Set([...inheritedConcepts, ...query.concepts]);
}

function resolveFollowUpPeriods(query: Query, previous: Query): DateRange[] {
  const [previousPeriod] = previous.periods;
  if (!previousPeriod || hasConcept(query, 'average', 'trend', 'allTime', 'payCycle')) {
    return query.periods;
  }
  const periods = hasConcept(query, 'previousPeriod')
    ? [getPrecedingPeriod(previousPeriod)]
    : query.periods;
  if (periods.length === 1 && hasConcept(query, 'compare', 'than')) {
    return [previousPeriod, ...periods];
  }
  return periods.length > 0 ? periods : previous.periods;
}

/** `And on the Amex?` narrows the previous merchant, whereas `and Aldi?` replaces it. */
function listInheritedSubjects(query: Query, previousSubjects: readonly Subject[]): Subject[] {
  if (hasConcept(query, ...TOPIC_CONCEPTS) && !hasConcept(query, 'reference')) {
    return [];
  }
  const dimensions = query.subjects.map(getSubjectDimension);
  return previousSubjects.filter((subject) => !dimensions.includes(getSubjectDimension(subject)));
}

/** Fills what a follow-up such as `and in July?` leaves out from the `previous` query. */
export function resolveFollowUp(
  question: string,
  query: Query,
  getPrevious: () => Query | null,
): Query {
  const previous = isFollowUp(question, query) ? getPrevious() : null;
  if (!previous) {
    return query;
  }
  return {
    ...query,
    concepts: mergeConcepts(query, previous),
    subjects: [...listInheritedSubjects(query, previous.subjects), ...query.subjects],
    excludedSubjects: [
      ...listInheritedSubjects(query, previous.excludedSubjects),
      ...query.excludedSubjects,
    ],
    periods: resolveFollowUpPeriods(query, previous),
    amount: query.amount ?? (hasConcept(query, 'afford') ? previous.amount : null),
  };
}
