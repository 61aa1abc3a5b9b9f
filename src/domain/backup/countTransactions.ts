import sumBy from 'lodash/sumBy';
import type { TransactionsByMonth } from '@/types/transactions';

export function countTransactions(partitions: TransactionsByMonth): number {
  return sumBy(Object.values(partitions), (partition) => partition.length);
}
