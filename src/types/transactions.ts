import type { CategoryAssignment } from './categories';
import type { StatementRow } from './parsedStatement';
import type { CurrencyCode, DecimalString, IsoDate, IsoMonth } from './primitives';

/** Optional fields are omitted when unset, because the table is large. */
export interface Transaction extends CategoryAssignment, Pick<StatementRow, 'payee' | 'typeLabel'> {
  id: string;
  accountId: string;
  /** Every statement that contains the row. Empty for a manually entered transaction. */
  statementIds: string[];
  date: IsoDate;
  /** As printed in the statement. */
  description: string;
  merchant: string;
  /** Negative is money leaving the user, on cards too. Never zero. */
  amount: DecimalString;
  currency: CurrencyCode;
  excluded: boolean;
  note: string;
  /** The deduplication key, unique within `accountId`. */
  hash: string;
  /** The assignment to restore when the transfer pair or salary series no longer exists. */
  baseCategory?: CategoryAssignment;
  /** The opposite row of a paired transfer. */
  transferCounterpart?: { id: string; date: IsoDate; accountId: string };
  /** The PDF's version of a row that a CSV statement also contains. */
  pdfRow?: { date: IsoDate; description: string; hash: string };
}

/** Identifies a transaction and the partition that holds it. */
export type TransactionKey = Pick<Transaction, 'id' | 'date'>;

/** Each partition is non-empty and sorted by `date`, oldest first. Key order is unspecified. */
export type TransactionsByMonth = Readonly<Record<IsoMonth, readonly Transaction[]>>;

/** Every field is a string, so a filter is also a valid set of route parameters. */
export type TransactionFilter = {
  accountId?: string;
  categoryId?: string;
  month?: IsoMonth;
  startDate?: IsoDate;
  endDate?: IsoDate;
  /** Equals `Transaction.merchant`. */
  merchant?: string;
  /** Keeps the rows that count towards spend, or towards income. */
  flow?: 'spend' | 'income';
  /** Comma-separated transaction IDs. */
  ids?: string;
};
