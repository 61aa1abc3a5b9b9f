import { CATEGORY_IDS } from '@/constants/categories';
import { listTransactionMonths } from '@/domain/transactions/partitions';
import type { Transaction, TransactionsByMonth } from '@/types/transactions';
import { appendToGroup } from '@/utils/appendToGroup';
import { memoizeByIdentity } from '@/utils/memoize';
import { splitIntoStems } from '../text/words';

export interface IndexedMerchant {
  name: string;
  stems: string[];
  latestTransaction: Transaction;
}

export interface LedgerMerchantIndex {
  merchants: IndexedMerchant[];
  latestByMerchant: ReadonlyMap<string, Transaction>;
  /** Keyed by each run of leading words with no spaces: `john`, `johnlewi`. */
  byPrefix: ReadonlyMap<string, IndexedMerchant[]>;
  /** Every word of every name. */
  stems: ReadonlySet<string>;
}

/** People type or omit these freely: `Marks & Spencer`, `the Co-op`. */
export function isOptionalNameWord(stem: string): boolean {
  return stem === 'and' || stem === 'the';
}

function mapLatestTransactions(partitions: TransactionsByMonth): Map<string, Transaction> {
  const latestByMerchant = new Map<string, Transaction>();
  for (const month of listTransactionMonths(partitions)) {
    partitions[month]?.forEach((transaction) => {
      if (transaction.categoryId !== CATEGORY_IDS.transfers) {
        latestByMerchant.set(transaction.merchant, transaction);
      }
    });
  }
  return latestByMerchant;
}

/** Leaves out transfers, whose merchant is usually the name of one of the user's accounts. */
export const getLedgerMerchantIndex = memoizeByIdentity(
  (partitions: TransactionsByMonth): LedgerMerchantIndex => {
    const merchants: IndexedMerchant[] = [];
    const byPrefix = new Map<string, IndexedMerchant[]>();
    const allStems = new Set<string>();
    const latestByMerchant = mapLatestTransactions(partitions);
    latestByMerchant.forEach((latestTransaction, name) => {
      const stems = splitIntoStems(name).filter((stem) => !isOptionalNameWord(stem));
      const merchant = { name, stems, latestTransaction };
      merchants.push(merchant);
      let prefix = '';
      stems.forEach((stem) => {
        prefix += stem;
        appendToGroup(byPrefix, prefix, merchant);
        allStems.add(stem);
      });
    });
    return { merchants, latestByMerchant, byPrefix, stems: allStems };
  },
);
