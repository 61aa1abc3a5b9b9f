import { listTransactionMonths } from '@/domain/transactions/partitions';
import type { IsoMonth } from '@/types/primitives';
import type { Transaction, TransactionsByMonth } from '@/types/transactions';
import { memoizeByIdentity } from '@/utils/memoize';
import { isNegativeAmount } from '@/utils/money';

export const listPartitionPatternRows = memoizeByIdentity((partition: readonly Transaction[]) =>
  partition.filter((row) => !isNegativeAmount(row.amount) || row.transferCounterpart !== undefined),
);

/** Lists the inflows and the paired outflows, oldest first: the few rows that patterns start from. */
export function listPatternRows(
  partitions: TransactionsByMonth,
  months: readonly IsoMonth[] = listTransactionMonths(partitions),
): Transaction[] {
  return months.flatMap((month) => listPartitionPatternRows(partitions[month] ?? []));
}

/** Lists the inflows of `months`, or of every month, oldest first. */
export function listInflows(
  partitions: TransactionsByMonth,
  months?: readonly IsoMonth[],
): Transaction[] {
  return listPatternRows(partitions, months).filter(({ amount }) => !isNegativeAmount(amount));
}
