import { CATEGORY_IDS } from '@/constants/categories';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { isNegativeAmount } from '@/utils/money';

export type FlowFields = Pick<Transaction, 'accountId' | 'categoryId' | 'amount' | 'excluded'>;

/** A refund is `spend`. Null is a row that counts towards neither figure. */
type FlowClassifier = (transaction: FlowFields) => 'spend' | 'income' | null;

/** An inflow in these expense categories reverses no known purchase. */
const NON_REFUND_CATEGORY_IDS: readonly string[] = [
  CATEGORY_IDS.uncategorized,
  CATEGORY_IDS.debtRepayments,
];

export function createFlowClassifier({
  accounts,
  categories,
}: Pick<Snapshot, 'accounts' | 'categories'>): FlowClassifier {
  const loanIds = new Set(accounts.filter(({ type }) => type === 'loan').map(({ id }) => id));
  const kindsByCategoryId = new Map(categories.map(({ id, kind }) => [id, kind]));
  return ({ accountId, categoryId, amount, excluded }) => {
    const kind = kindsByCategoryId.get(categoryId);
    if (excluded || kind === 'transfer' || loanIds.has(accountId)) {
      return null;
    }
    if (isNegativeAmount(amount)) {
      return 'spend';
    }
    if (kind === 'income') {
      return 'income';
    }
    return NON_REFUND_CATEGORY_IDS.includes(categoryId) ? null : 'spend';
  };
}
