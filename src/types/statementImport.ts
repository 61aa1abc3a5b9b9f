import type { Account, StatementFormat } from './accounts';
import type { BankProfile } from './banks';
import type { ParsedAccount, StatementRow, StatementWarning } from './parsedStatement';
import type { DateRange } from './primitives';
import type { Transaction } from './transactions';

export interface HashedRow extends StatementRow {
  hash: string;
}

/** A currency symbol that several currencies use. */
export type SharedSymbol = '$' | '¥';

/** What identifies the file that a section comes from. */
export interface StatementOrigin {
  fileName: string;
  format: StatementFormat;
  layoutKey: string | null;
  bankProfile: BankProfile | null;
  sharedSymbol: SharedSymbol | undefined;
}

/** One account's part of a parsed file. */
export interface StatementSection extends ParsedAccount {
  origin: StatementOrigin;
  /** The printed period, else the first to the last row. */
  period: DateRange;
  rows: HashedRow[];
}

export interface DuplicateRow {
  row: HashedRow;
  /** Null when the user deleted the stored row. */
  transaction: Transaction | null;
  /** The stored row's hash. It differs from `row.hash` in a likely duplicate. */
  storedHash: string;
}

export interface PartitionedRows {
  newRows: HashedRow[];
  exactDuplicates: DuplicateRow[];
  /** Rows that the account holds with another description or, in the other format, date. */
  likelyDuplicates: DuplicateRow[];
}

/** A row of an earlier statement that changes its cross-format match, to free one for the file. */
export interface MovedRow {
  row: HashedRow;
  statementIds: string[];
  source: Transaction;
  target: Transaction;
}

/** The user's choices for one section. */
export interface SectionChoices {
  /** A stored account, or a new one whose `id` is not stored yet. */
  account: Account;
  /** Hashes of the likely duplicates to import anyway. */
  forcedHashes: ReadonlySet<string>;
}

/** What confirming a section would save. */
export interface SectionPlan extends SectionChoices {
  section: StatementSection;
  statementId: string;
  isNewAccount: boolean;
  /** True when an identical statement is stored, so confirming saves nothing. */
  isAlreadyImported: boolean;
  /** True when the account's statements cover these dates but lack most of the rows. */
  hasConflictingRows: boolean;
  /** Another account that already holds most of the new rows, which would then count twice. */
  duplicateAccount: Account | undefined;
  /** True for a new account whose file has only a shared symbol, which the home currency lacks. */
  isCurrencyGuessed: boolean;
  newTransactions: Transaction[];
  exactDuplicates: DuplicateRow[];
  /** Includes the rows in `forcedHashes`, which are also in `newTransactions`. */
  likelyDuplicates: DuplicateRow[];
  movedRows: MovedRow[];
  hitCountsByRuleId: ReadonlyMap<string, number>;
}

export interface PreviewRow extends Pick<
  Transaction,
  'date' | 'merchant' | 'amount' | 'currency' | 'categoryId'
> {
  isDuplicate: boolean;
}

export type ReviewWarning =
  | StatementWarning
  | 'conflicting-rows'
  | 'duplicate-account'
  | 'currency-mismatch'
  | 'ambiguous-currency';
