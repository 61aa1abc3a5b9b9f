import { createFlowClassifier } from '@/domain/cash-flow/flow';
import type { IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction, TransactionFilter } from '@/types/transactions';
import { getMonthOfDate } from '@/utils/dates';
import { concatPartitions, listTransactionMonths } from './partitions';
import type { PartitionSearch } from './searchTransactions';

type FilterTables = Pick<Snapshot, 'accounts' | 'categories' | 'transactionsByMonth'>;
type RowPredicate = (transaction: Transaction) => boolean;

function isMonthInFilter(
  candidate: IsoMonth,
  { month, startDate, endDate }: TransactionFilter,
): boolean {
  return (
    (!month || candidate === month) &&
    (!startDate || candidate >= getMonthOfDate(startDate)) &&
    (!endDate || candidate <= getMonthOfDate(endDate))
  );
}

function listRowPredicates(tables: FilterTables, filter: TransactionFilter): RowPredicate[] {
  const { startDate, endDate, flow, ids } = filter;
  const predicates = (['accountId', 'categoryId', 'merchant'] as const)
    .filter((field) => filter[field])
    .map(
      (field): RowPredicate =>
        (row) =>
          row[field] === filter[field],
    );
  if (startDate) {
    predicates.push(({ date }) => date >= startDate);
  }
  if (endDate) {
    predicates.push(({ date }) => date <= endDate);
  }
  if (ids) {
    const idSet = new Set(ids.split(','));
    predicates.push(({ id }) => idSet.has(id));
  }
  if (flow) {
    const classifyFlow = createFlowClassifier(tables);
    predicates.push((row) => classifyFlow(row) === flow);
  }
  return predicates;
}

/** Lists the transactions that match `filter` and `searchPartition`, newest first. */
export function filterTransactions(
  tables: FilterTables,
  filter: TransactionFilter,
  searchPartition: PartitionSearch = (partition) => partition,
): Transaction[] {
  const partitions = listTransactionMonths(tables.transactionsByMonth)
    .filter((month) => isMonthInFilter(month, filter))
    .map((month) => searchPartition(tables.transactionsByMonth[month] ?? []));
  let rows = concatPartitions(partitions);
  for (const predicate of listRowPredicates(tables, filter)) {
    rows = rows.filter(predicate);
  }
  return rows.reverse();
}
