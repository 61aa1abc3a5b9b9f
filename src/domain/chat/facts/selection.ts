import { createFlowClassifier } from '@/domain/cash-flow/flow';
import { calculateRangeTotals, calculateTotals, type Totals } from '@/domain/cash-flow/totals';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { DateRange } from '@/types/primitives';

import type { Transaction } from '@/types/transactions';
import { memoizeByIdentity } from '@/utils/memoize';
import type { Decimal } from '@/utils/money';
import type { Subject } from '../question/query';
import type { FactContext } from './factContext';
import { listSubjectPredicates } from './subjectFilter';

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

/** Lists the rows that count towards the selection's measure, oldest first. */
export const listSelectedRows = memoizeBySelection((context, selection): readonly Transaction[] => {
  const classifyFlow = createFlowClassifier(context.snapshot);
  const { measure } = selection;
  return listSubjectRows(context, selection).filter((row) =>
    measure === 'savings' ? classifyFlow(row) !== null : classifyFlow(row) === measure,
  );
});

export const calculateSelection = memoizeBySelection(
  (context, selection): Totals & { amount: Decimal } => {
    const { snapshot } = context;
    const { measure, range } = selection;
    const totals = isNarrowed(selection)
      ? calculateTotals(snapshot, listSubjectRows(context, selection))
      : calculateRangeTotals(snapshot, range);
    return {
      ...totals,
      amount: measure === 'savings' ? totals.income.minus(totals.spend) : totals[measure],
    };
  },
);
