import once from 'lodash/once';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import conceptPhrases from '@/data/chat/concepts.json';
import { getLocaleDateOrder } from '@/domain/statements/values/dateOrder';
import { getDataRange } from '../periods';
import { findPhrases, indexPhraseLists, type PhraseMatch } from '../text/stemIndex';
import { listStems, maskTokens, tokenize, type Token, type TokenSpan } from '../text/tokenize';
import { splitIntoStems } from '../text/words';
import { correctSpelling } from './correctSpelling';
import { findAccounts } from './findAccounts';
import { findAmount } from './findAmounts';
import { findCategories } from './findCategories';
import { findMerchants } from './findMerchants';
import { findPaymentSizes } from './findPaymentSizes';
import { findPeriods, hasUnreadPeriod } from './findPeriods';
import { findCommonWordNames, findUnknownWords } from './findUnknownWords';
import { findWeekdays } from './findWeekdays';
import { getLedgerMerchantIndex } from './merchantIndex';
import { partitionExclusions } from './partitionExclusions';
import type { ChatInputs, Concept, Query, Subject, SubjectMatch } from './query';
import { resolveFollowUp } from './resolveFollowUp';

export const MAX_QUESTION_LENGTH = 300;

/** Their phrases can contain a subject, as `tax year` and `my bills` do, which masks them. */
const SUBJECT_BEARING_CONCEPTS: Concept[] = ['advice', 'bills', 'unsupported'];

/** Matches an abbreviated year: ` '26` in `Oct '26`. */
const SHORT_YEAR_PATTERN = / ['’‘](\d\d)\b/g;

const getConceptIndex = once(() => indexPhraseLists(conceptPhrases));

function findConcepts(tokens: readonly Token[]): PhraseMatch<Concept>[] {
  return findPhrases(getConceptIndex(), listStems(tokens));
}

function findConcept(
  matches: readonly PhraseMatch<Concept>[],
  ...concepts: Concept[]
): TokenSpan | undefined {
  return matches.find(({ values }) => values.some((concept) => concepts.includes(concept)));
}

function readTokens(question: string, { snapshot, locale }: ChatInputs): Token[] {
  const { accounts, categories, transactionsByMonth } = snapshot;
  const names = [
    ...accounts.map(({ name, bankName }) => `${name} ${bankName ?? ''}`),
    ...categories.map(({ name }) => name),
  ];
  const text = question.slice(0, MAX_QUESTION_LENGTH).replace(SHORT_YEAR_PATTERN, ' 20$1');
  return correctSpelling(tokenize(text, locale.decimalSeparator), [
    new Set(names.flatMap(splitIntoStems)),
    getLedgerMerchantIndex(transactionsByMonth).stems,
  ]);
}

/** Drops the category in `coffee at Pret`, where it only describes the merchant. */
function listSubjects(matches: readonly SubjectMatch[], isList: boolean): Subject[] {
  const subjects = uniqBy(
    matches.map(({ subject }) => subject),
    ({ name }) => name,
  );
  const hasMerchant = subjects.some(({ kind }) => kind === 'merchant' || kind === 'text');
  return hasMerchant && !isList
    ? subjects.filter(({ kind }) => kind !== 'category' && kind !== 'group')
    : subjects;
}

/** Each step masks the words that it recognizes, so the order of the steps is their precedence. */
function parseStandaloneQuestion(question: string, inputs: ChatInputs): Query {
  const { snapshot, today, locale } = inputs;
  const { homeCurrency } = snapshot.settings;
  const merchantIndex = getLedgerMerchantIndex(snapshot.transactionsByMonth);
  const tokens = readTokens(question, inputs);
  const unmaskedConcepts = findConcepts(tokens);
  let remainingTokens = tokens;
  function consume<Match extends TokenSpan>(matches: Match[]): Match[] {
    remainingTokens = maskTokens(remainingTokens, matches);
    return matches;
  }

  const accounts = consume(findAccounts(remainingTokens, snapshot.accounts, merchantIndex));
  const merchants = consume(findMerchants(remainingTokens, merchantIndex));
  const periods = consume(
    findPeriods(remainingTokens, {
      today,
      firstDate: getDataRange(snapshot)?.start ?? today,
      dateOrder: getLocaleDateOrder(locale),
      expectsPrice:
        findConcept(unmaskedConcepts, 'hypothetical') !== undefined &&
        findConcept(unmaskedConcepts, 'afford', 'buy') !== undefined,
      isComparison: findConcept(unmaskedConcepts, 'compare', 'than', 'change') !== undefined,
    }),
  );
  const isPeriodUnread = hasUnreadPeriod(remainingTokens);
  const categories = consume(findCategories(remainingTokens, snapshot.categories, merchantIndex));
  const weekdays = consume(findWeekdays(remainingTokens));
  const isAboutPayments =
    (findConcept(unmaskedConcepts, 'payment') || listStems(tokens).includes('between')) &&
    !findConcept(unmaskedConcepts, 'afford', 'hypothetical');
  const sizes = isAboutPayments ? consume(findPaymentSizes(remainingTokens, homeCurrency)) : [];
  const unknownMerchants = consume(findCommonWordNames(remainingTokens));
  const conceptMatches = findConcepts(remainingTokens);
  // Advice words stay unmasked, because they are the subject in `spent on crypto`.
  consume(conceptMatches.filter(({ values }) => !values.includes('advice')));
  const [unknownSubjects, ignoredWords] = partition(
    findUnknownWords(tokens, remainingTokens, merchants.length + categories.length > 0),
    ({ isSubject }) => isSubject,
  );

  const concepts = new Set(conceptMatches.flatMap(({ values }) => values));
  SUBJECT_BEARING_CONCEPTS.filter((concept) => findConcept(unmaskedConcepts, concept)).forEach(
    (concept) => concepts.add(concept),
  );
  if (isPeriodUnread) {
    concepts.add('unsupported');
  }
  const baselineStart = findConcept(conceptMatches, 'than')?.start ?? Infinity;
  const isList = findConcept(conceptMatches, 'conjunction', 'compare', 'than') !== undefined;
  const { included, excluded } = partitionExclusions(
    tokens,
    [
      ...accounts,
      ...merchants,
      ...categories,
      ...weekdays,
      ...sizes,
      ...unknownMerchants,
      ...unknownSubjects,
    ],
    findConcept(conceptMatches, 'exclusion')?.start,
  );
  return {
    concepts,
    subjects: listSubjects(included, isList),
    excludedSubjects: listSubjects(excluded, true),
    periods: periods.map(({ range }) => range),
    isPeriodBaseline: periods.length === 1 && periods.every(({ start }) => start > baselineStart),
    amount: findAmount(remainingTokens, homeCurrency),
    ignoredWords: ignoredWords.map(({ subject }) => subject.name),
  };
}

/** `earlierQuestions` are those of the same thread, oldest first. A follow-up builds on them. */
export function parseQuestion(
  question: string,
  earlierQuestions: readonly string[],
  inputs: ChatInputs,
): Query {
  const previousQuestion = earlierQuestions.at(-1);
  return resolveFollowUp(question, parseStandaloneQuestion(question, inputs), () =>
    previousQuestion === undefined
      ? null
      : parseQuestion(previousQuestion, earlierQuestions.slice(0, -1), inputs),
  );
}
