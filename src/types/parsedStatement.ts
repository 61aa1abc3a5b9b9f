import type { AccountType } from './accounts';
import type { BankProfile } from './banks';
import type { ColumnMapping } from './columnMapping';
import type { DeviceLocale } from './locale';
import type {
  Checkpoint,
  CurrencyCode,
  DateOrder,
  DateRange,
  DecimalString,
  IsoDate,
} from './primitives';

export interface StatementRow {
  date: IsoDate;
  description: string;
  /** Negative is money leaving the user, on cards too. Never zero. */
  amount: DecimalString;
  /** The counterparty's name, where the file has a column for it. `description` includes it. */
  payee?: string;
  /** The bank's transaction type, such as `Pot transfer`, where `description` does not include it. */
  typeLabel?: string;
}

/** A row that looks like a transaction but is not imported. */
export interface SkippedRow {
  /** `pending` also covers declined and reverted rows. */
  reason: 'pending' | 'unreadable';
  text: string;
}

export type Reconciliation =
  | { status: 'matched' }
  | { status: 'mismatched'; difference: DecimalString }
  | { status: 'unavailable' };

/** The rows of one account, in one currency. A null field is one that the file does not state. */
export interface ParsedAccount {
  currency: CurrencyCode | null;
  accountType: AccountType | null;
  lastFourDigits: string | null;
  printedPeriod: DateRange | null;
  /** Balances are negative when the user owes money, on cards too. */
  openingBalance: DecimalString | null;
  closingBalance: DecimalString | null;
  /** Non-empty, oldest first. */
  rows: StatementRow[];
  /** True when the file lists `rows` in reverse. */
  isNewestFirst?: boolean;
  reconciliation: Reconciliation;
}

/** `unverified` means that nothing in the file confirms the chosen rows or their signs. */
export type StatementWarning =
  | 'balance-mismatch'
  | 'unreadable-rows'
  | 'ambiguous-date-order'
  | 'ambiguous-decimal-separator'
  | 'unverified';

export interface ParsedStatement {
  /** Non-empty. */
  accounts: ParsedAccount[];
  skippedRows: SkippedRow[];
  warnings: StatementWarning[];
  /** How an all-numeric date was read. Null when the opposite order is impossible. */
  dateReading: { order: DateOrder; sampleText: string; sampleDate: IsoDate } | null;
  /** Null for a PDF. */
  columnMapping: ColumnMapping | null;
}

/** The user's corrections. Each one overrides inference and the bank profile. */
export interface ParseOverrides {
  columnMapping?: ColumnMapping;
  /** Ignored when the file's dates exist only in the opposite order. */
  dateOrder?: DateOrder;
  /** Negates every amount relative to the parser's own reading. */
  flipSigns?: boolean;
}

/** Corrections that apply to every later file with the same `layoutKey`. */
export interface SavedLayout {
  layoutKey: string;
  overrides: ParseOverrides;
}

export interface ParseOptions {
  bankProfile: BankProfile | null;
  locale: DeviceLocale;
  /** Resolves dates with a missing or two-digit year. */
  today: IsoDate;
  overrides: ParseOverrides;
  checkpoint: Checkpoint;
}
