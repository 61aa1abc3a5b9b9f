import { convertToHome } from '@/domain/currency/convertToHome';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { groupByKey } from '@/utils/groupByKey';
import { sumByAmount, type Decimal } from '@/utils/money';

export interface UncategorizedMerchant {
  /** The group's first row, which gives its merchant and currency. */
  transaction: Transaction;
  transactionCount: number;
  total: Decimal;
}

export function needsCategory({ categorySource }: Transaction): boolean {
  return categorySource === 'default';
}

/** Groups the rows of `transactions` that nothing categorised, largest absolute total first. */
export function listUncategorizedMerchants(
  tables: Pick<Snapshot, 'settings' | 'fxRates'>,
  transactions: readonly Transaction[],
): UncategorizedMerchant[] {
  const groups = groupByKey(
    transactions.filter(needsCategory),
    (row) => row.currency + row.merchant,
  );
  return [...groups.values()]
    .map((rows) => {
      const total = sumByAmount(rows);
      const magnitude = (convertToHome(tables, total, rows[0].currency) ?? total).abs();
      return { transaction: rows[0], transactionCount: rows.length, total, magnitude };
    })
    .sort((left, right) => right.magnitude.comparedTo(left.magnitude));
}
