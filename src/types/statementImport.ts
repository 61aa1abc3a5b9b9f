import type { Account, StatementFormat } from './accounts';
import type { BankProfile } from './banks';
import type { ParsedAccount, StatementRow, StatementWarning } from './parsedStatement';
import type { DateRange } from './primitives';
import type { Transaction } from './transactions';

export interface HashedRow extends StatementRow {
  hash: string;
}

/** What identifies the file that a section comes from. */
export interface StatementOrigin {
  fileName: string;
  format: StatementFormat;
  layoutKey: string | null;
  bankProfile: BankProfile | null;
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
  /** The stored row's hash. It differs from `row.hash` in a cross-format match. */
  storedHash: string;
}

export interface PartitionedRows {
  newRows: HashedRow[];
  exactDuplicates: DuplicateRow[];
  /** Rows that a statement of the other format contains, with another description or date. */
  crossFormatDuplicates: DuplicateRow[];
}

/** The user's choices for one section. */
export interface SectionChoices {
  /** A stored account, or a new one whose `id` is not stored yet. */
  account: Account;
  /** Hashes of the cross-format duplicates to import anyway. */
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
  newTransactions: Transaction[];
  exactDuplicates: DuplicateRow[];
  /** Includes the rows in `forcedHashes`, which are also in `newTransactions`. */
  crossFormatDuplicates: DuplicateRow[];
  hitCountsByRuleId: ReadonlyMap<string, number>;
}

export interface PreviewRow extends Pick<
  Transaction,
  'date' | 'merchant' | 'amount' | 'currency' | 'categoryId'
> {
  isDuplicate: boolean;
}

export type ReviewWarning = StatementWarning | 'conflicting-rows' | 'currency-mismatch';
