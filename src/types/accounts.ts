import type { CurrencyCode, DecimalString, IsoDate, IsoDateTime } from './primitives';

export type AccountType = 'current' | 'savings' | 'credit_card' | 'loan';

export interface Account {
  id: string;
  name: string;
  bankId: string | null;
  /** The bank profile's `displayName`. Null when `bankId` is null. */
  bankName: string | null;
  currency: CurrencyCode;
  type: AccountType;
  lastFourDigits: string | null;
  /** The column layout of the file that created the account. It outlives that statement. */
  layoutKey?: string;
  createdAt: IsoDateTime;
}

/** The fields of an account that the user can edit. */
export type AccountDetails = Pick<Account, 'name' | 'type' | 'currency'>;

export type StatementFormat = 'pdf' | 'csv';

/** One account's part of a confirmed import. An import that is not confirmed is never stored. */
export interface Statement {
  id: string;
  accountId: string;
  fileName: string;
  format: StatementFormat;
  bankId: string | null;
  /** Differs from the account's after a card is replaced. Omitted when the file has none. */
  lastFourDigits?: string;
  /** Identifies the file's column layout. */
  layoutKey: string | null;
  /** The printed period when `hasPrintedPeriod` is true, else the first and last row dates. */
  periodStart: IsoDate;
  periodEnd: IsoDate;
  hasPrintedPeriod: boolean;
  /** The balance before the first row. Omitted when the file has none. */
  openingBalance?: DecimalString;
  /** The balance at `periodEnd`. Negative when the user owes money, on cards too. */
  closingBalance: DecimalString | null;
  rowCount: number;
  /** Hashes of this statement's rows that the user deleted. A later import skips them. */
  deletedRowHashes: string[];
  importedAt: IsoDateTime;
}
