import { createFlowClassifier } from '@/domain/cash-flow/flow';
import { calculateRangeTotals, calculateTotals, type Totals } from '@/domain/cash-flow/totals';
import { getHomeRate } from '@/domain/currency/convertToHome';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { DateRange } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { groupByKey } from '@/utils/groupByKey';
import { memoizeByValue } from '@/utils/memoize';
import type { Decimal } from '@/utils/money';
import type { Subject } from '../question/query';
import { splitWords } from '../text/words';
import type { FactContext } from './factContext';

export type Measure = 'spend' | 'income' | 'savings';

/** The transactions that one figure adds up. */
export interface Selection {
  measure: Measure;
  subjects: Subject[];
  excludedSubjects: Subject[];
  range: DateRange;
}

type RowPredicate = (transaction: Transaction) => boolean;

/** Returns a row's unsigned value in the home currency, for ordering only and never for a sum. */
export function createMagnitudeReader(snapshot: Snapshot): (transaction: Transaction) => number {
  const getRate = memoizeByValue(
    (currency: string) => getHomeRate(snapshot, currency)?.toNumber() ?? 0,
  );
  return ({ amount, currency }) => Math.abs(Number(amount)) * getRate(currency);
}

function createTextPredicate(text: string): RowPredicate {
  const stems = splitWords(text);
  const [firstStem = text] = stems;
  // The substring test is far cheaper than splitting each description into words.
  const hasWords = (rowText: string): boolean =>
    rowText.toLowerCase().includes(firstStem) &&
    ` ${splitWords(rowText).join(' ')} `.includes(` ${stems.join(' ')} `);
  return ({ description, note }) => hasWords(description) || (note !== '' && hasWords(note));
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
      const getMagnitude = createMagnitudeReader(snapshot);
      const limit = subject.limit.toNumber();
      return (row) => (subject.isMinimum ? getMagnitude(row) > limit : getMagnitude(row) < limit);
    }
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
  return [
    ...groupByKey(subjects, ({ kind }) =>
      kind === 'account' || kind === 'size' ? kind : 'purpose',
    ).values(),
  ];
}

/** Lists the rows that match the subjects, oldest first, whether or not they count towards a figure. */
export function listSubjectRows({ snapshot }: FactContext, selection: Selection): Transaction[] {
  const createAnyPredicate = (subjects: readonly Subject[]): RowPredicate =>
    subjects
      .map((subject) => createSubjectPredicate(snapshot, subject))
      .reduce((left, right) => (row) => left(row) || right(row));
  let rows = listTransactionsInRange(snapshot.transactionsByMonth, selection.range);
  for (const subjects of groupSubjects(selection.subjects)) {
    rows = rows.filter(createAnyPredicate(subjects));
  }
  if (selection.excludedSubjects.length === 0) {
    return rows;
  }
  const isExcluded = createAnyPredicate(selection.excludedSubjects);
  return rows.filter((row) => !isExcluded(row));
}

/** Lists the rows that count towards the selection's measure, oldest first. */
export function listSelectedRows(context: FactContext, selection: Selection): Transaction[] {
  const classifyFlow = createFlowClassifier(context.snapshot);
  const { measure } = selection;
  return listSubjectRows(context, selection).filter((row) =>
    measure === 'savings' ? classifyFlow(row) !== null : classifyFlow(row) === measure,
  );
}

export function isNarrowed({ subjects, excludedSubjects }: Selection): boolean {
  return subjects.length + excludedSubjects.length > 0;
}

export function calculateSelection(
  context: FactContext,
  selection: Selection,
): Totals & { amount: Decimal } {
  const { snapshot } = context;
  const { measure, range } = selection;
  const totals = isNarrowed(selection)
    ? calculateTotals(snapshot, listSubjectRows(context, selection))
    : calculateRangeTotals(snapshot, range);
  return {
    ...totals,
    amount: measure === 'savings' ? totals.income.minus(totals.spend) : totals[measure],
  };
}

export function selectAll(measure: Measure, range: DateRange): Selection {
  return { measure, range, subjects: [], excludedSubjects: [] };
}
