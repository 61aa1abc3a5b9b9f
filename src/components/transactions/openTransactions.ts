import { router } from 'expo-router';
import type { TransactionFilter } from '@/types/transactions';

export function openTransactions(title: string, filter: TransactionFilter): void {
  router.navigate({ pathname: '/transactions/filtered', params: { ...filter, title } });
}
