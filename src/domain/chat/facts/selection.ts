import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { createFlowClassifier } from '@/domain/cash-flow/flow';
import { calculateRangeTotals, calculateTotals, type Totals } from '@/domain/cash-flow/totals';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { DateRange } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { memoizeByIdentity } from '@/utils/memoize';
import { isNegativeAmount, type Decimal } from '@/utils/money';
import type { Subject } from '../question/query';
import type { FactContext } from './factContext';
import { listSubjectPredicates } from './subjectFilter';
import { countRows, mergeRows, type Subtotal } from './subtotals';

export type Measure = 'spend' | 'income' | 'savings';

/** The transactions that one figure adds up. */
export interface Selection {
  measure: Measure;
  subjects: Subject[];
  excludedSubjects: Subject[];
  range: DateRange;
}

export function selectAll(measure: Measure, range: DateRange): Selection {
  return { measure, range, subjects: [], excludedSubjects: [] };
}

export function isNarrowed({ subjects, excludedSubjects }: Selection): boolean {
  return subjects.length + excludedSubjects.length > 0;
}

/** One answer reads its selection several times, and a selection can span every row. */
function memoizeBySelection<Value>(
  computeValue: (context: FactContext, selection: Selection) => Value,
): (context: FactContext, selection: Selection) => Value {
  const getCache = memoizeByIdentity((context: FactContext) =>
    memoizeByIdentity((selection: Selection) => computeValue(context, selection)),
  );
  return (context, selection) => getCache(context)(selection);
}

/** Lists the rows that match the subjects, oldest first, including transfers and excluded rows. */
export const listSubjectRows = memoizeBySelection(
  ({ snapshot }, selection): readonly Transaction[] =>
    listSubjectPredicates(snapshot, selection).reduce(
      (rows, predicate) => rows.filter(predicate),
      listTransactionsInRange(snapshot.transactionsByMonth, selection.range),
    ),
);

/** Returns a test of whether a row counts towards `measure`. */
export function createMeasurePredicate(
  { snapshot }: FactContext,
  measure: Measure,
): (row: Transaction) => boolean {
  const classifyFlow = createFlowClassifier(snapshot);
  return (row) =>
    measure === 'savings' ? classifyFlow(row) !== null : classifyFlow(row) === measure;
}

/** Lists the rows that count towards the selection's measure, oldest first. */
export const listSelectedRows = memoizeBySelection((context, selection): readonly Transaction[] =>
  listSubjectRows(context, selection).filter(createMeasurePredicate(context, selection.measure)),
);

/** Lists the selected rows, merged by merchant and category. */
export const listSelectedSubtotals = memoizeBySelection(
  (context, selection): readonly Subtotal[] => {
    // Few rows are income, so filtering first is faster. Most are spend, so merging first is.
    const listRows = selection.measure === 'income' ? listSelectedRows : listSubjectRows;
    return mergeRows(
      listRows(context, selection),
      (row) => row.merchant,
      (left, right) => left.categoryId === right.categoryId,
    ).filter(createMeasurePredicate(context, selection.measure));
  },
);

function getMeasureAmount(totals: Totals, measure: Measure): Decimal {
  return measure === 'savings' ? totals.income.minus(totals.spend) : totals[measure];
}

export function calculateMeasureTotal(
  { snapshot }: FactContext,
  rows: readonly Transaction[],
  measure: Measure,
): Decimal {
  return getMeasureAmount(calculateTotals(snapshot, rows), measure);
}

export const calculateSelection = memoizeBySelection(
  (context, selection): Totals & { amount: Decimal } => {
    const totals = calculateTotals(context.snapshot, listSelectedSubtotals(context, selection));
    return { ...totals, amount: getMeasureAmount(totals, selection.measure) };
  },
);

/** Reuses the rows of `selection` where its range contains `range`. */
function listSubjectRowsInRange(
  context: FactContext,
  selection: Selection,
  range: DateRange,
): readonly Transaction[] {
  if (range.start < selection.range.start || range.end > selection.range.end) {
    return listSubjectRows(context, { ...selection, range });
  }
  const rows = listSubjectRows(context, selection);
  return rows.slice(
    sortedIndexBy<Pick<Transaction, 'date'>>(rows, { date: range.start }, 'date'),
    sortedLastIndexBy<Pick<Transaction, 'date'>>(rows, { date: range.end }, 'date'),
  );
}

/** Returns the amount of `selection` in one `range` of a series, with no split by merchant. */
export function calculateAmountInRange(
  context: FactContext,
  selection: Selection,
  range: DateRange,
): Decimal {
  const { measure } = selection;
  if (!isNarrowed(selection)) {
    return getMeasureAmount(calculateRangeTotals(context.snapshot, range), measure);
  }
  const rows = listSubjectRowsInRange(context, selection, range).filter(
    createMeasurePredicate(context, measure),
  );
  return calculateMeasureTotal(
    context,
    mergeRows(rows, (row) => row.currency),
    measure,
  );
}

/** False for a refund. */
export function isPayment({ amount }: Transaction, measure: Measure): boolean {
  return isNegativeAmount(amount) === (measure !== 'income');
}

export function countPayments(context: FactContext, selection: Selection): number {
  return countRows(
    listSelectedSubtotals(context, selection).filter((subtotal) =>
      isPayment(subtotal, selection.measure),
    ),
  );
}
