import type { Transaction } from '@/types/transactions';
import { negateAmount } from '@/utils/money';

/** True when one of `merchantRows` returns the whole amount of `charge`. */
export function isRefunded(charge: Transaction, merchantRows: readonly Transaction[]): boolean {
  const refundAmount = negateAmount(charge.amount);
  return merchantRows.some(({ amount, date }) => amount === refundAmount && date >= charge.date);
}
