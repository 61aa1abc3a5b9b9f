import { createFloatRateLookup } from '@/domain/currency/convertToHome';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { getWeekdayIndex } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { foldText } from '@/utils/text';
import { getSubjectDimension, type Query, type Subject } from '../question/query';
import { stemWord } from '../text/words';

type RowPredicate = (transaction: Transaction) => boolean;

/** Returns a row's unsigned value in the home currency, for ordering only and never for a sum. */
export function createHomeMagnitudeReader(
  snapshot: Snapshot,
): (transaction: Transaction) => number {
  const getRate = createFloatRateLookup(snapshot);
  const { homeCurrency } = snapshot.settings;
  return ({ amount, currency }) =>
    Math.abs(parseFloat(amount)) * (currency === homeCurrency ? 1 : getRate(currency));
}

function isLetter(character = ''): boolean {
  return character >= 'a' && character <= 'z';
}

/** Whether `phrase`, or its plural, occurs as whole words. Splitting each text would be too slow. */
function includesPhrase(text: string, phrase: string): boolean {
  for (let start = text.indexOf(phrase); start !== -1; start = text.indexOf(phrase, start + 1)) {
    const end = start + phrase.length;
    if (!isLetter(text[start - 1]) && !isLetter(text[text[end] === 's' ? end + 1 : end])) {
      return true;
    }
  }
  return false;
}

function createTextPredicate(text: string): RowPredicate {
  const phrase = stemWord(text.toLowerCase());
  return ({ description, note }) =>
    includesPhrase(description.toLowerCase(), phrase) ||
    (note !== '' && includesPhrase(foldText(note), phrase));
}

function createSubjectPredicate(snapshot: Snapshot, subject: Subject): RowPredicate {
  switch (subject.kind) {
    case 'category':
      return ({ categoryId }) => subject.categoryIds.includes(categoryId);
    case 'account':
      return ({ accountId }) => subject.accountIds.includes(accountId);
    case 'text':
      return createTextPredicate(subject.name);
    case 'size': {
      const getMagnitude = createHomeMagnitudeReader(snapshot);
      return (row) => subject.isMatch(getMagnitude(row));
    }
    case 'weekday':
      return ({ date }) => subject.weekdayIndexes.includes(getWeekdayIndex(date));
    case 'subscriptions': {
      const subscriptions = snapshot.subscriptions.filter(
        ({ isBill, status }) => !isBill && status !== 'dismissed',
      );
      const chargeIds = new Set(subscriptions.flatMap(({ transactionIds }) => transactionIds));
      return ({ id }) => chargeIds.has(id);
    }
    default: {
      const merchants = new Set(subject.merchants);
      return ({ merchant }) => merchants.has(merchant);
    }
  }
}

/** Groups the alternatives. A row must match one subject of every group: `Tesco or Aldi, by card`. */
export function groupSubjects(subjects: readonly Subject[]): [Subject, ...Subject[]][] {
  return [...groupByKey(subjects, getSubjectDimension).values()];
}

/** Lists the tests that a row must all pass. */
export function listSubjectPredicates(
  snapshot: Snapshot,
  { subjects, excludedSubjects }: Pick<Query, 'subjects' | 'excludedSubjects'>,
): RowPredicate[] {
  const toPredicate = (subject: Subject): RowPredicate => createSubjectPredicate(snapshot, subject);
  return [
    ...groupSubjects(subjects).map((group) =>
      group.map(toPredicate).reduce((left, right) => (row) => left(row) || right(row)),
    ),
    ...excludedSubjects.map(toPredicate).map(
      (isExcluded): RowPredicate =>
        (row) =>
          !isExcluded(row),
    ),
  ];
}
