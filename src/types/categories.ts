import type { IconName } from './icons';
import type { IsoDateTime } from './primitives';

export type CategoryKind = 'expense' | 'income' | 'transfer';

export interface Category {
  id: string;
  name: string;
  kind: CategoryKind;
  builtIn: boolean;
  icon: IconName;
  /** A six-digit hex colour. */
  color: string;
}

/**
 * `default` means that nothing matched, so the transaction needs a category. `transfer` and
 * `salary` are set by pattern detection, which keeps the previous assignment in `baseCategory`.
 */
export type CategorySource =
  'user' | 'rule' | 'keyword' | 'model' | 'default' | 'transfer' | 'salary';

export interface CategoryAssignment {
  categoryId: string;
  categorySource: CategorySource;
}

export interface Rule {
  id: string;
  /** Lower case. Matches whole words of a transaction's `merchant`. */
  merchantPattern: string;
  categoryId: string;
  createdAt: IsoDateTime;
  hits: number;
}

/** A rename that also applies to later imports. */
export interface MerchantAlias {
  /** The name that merchant normalisation produces. */
  merchant: string;
  alias: string;
}

/** The language model's cached reply for one merchant. */
export interface ModelCategory {
  merchant: string;
  /** Null when the reply named no category. */
  categoryId: string | null;
}
