import type { AccountType } from './accounts';
import type { ColumnMapping } from './columnMapping';
import type { DeviceLocale } from './locale';
import type { CurrencyCode, DateOrder } from './primitives';

/** One CSV export format. The file's own evidence overrides `dateOrder` and `decimalSeparator`. */
export interface CsvLayout {
  /** The header cells, joined by `|`. A format with no header has `columnCount` instead. */
  header?: string;
  columnCount?: number;
  /** A cell that is equal in every row, which identifies a format with no header. */
  constantCell?: { index: number; text: string };
  /**
   * Limits detection for a header that other banks may share. `regional` names the bank only on a
   * device in one of its countries. `generic` never names it.
   */
  detection?: 'regional' | 'generic';
  /** For a bank whose format differs by country. `dateOrder` applies only on a device there. */
  country?: string;
  /** Indexes into `header`. The file's columns are matched by name, so their order may differ. */
  columns: ColumnMapping;
  accountType?: AccountType;
  dateOrder?: DateOrder;
  decimalSeparator?: DeviceLocale['decimalSeparator'];
  hasPositivePurchases?: boolean;
  /** The fee column is charged on top of the amount column. */
  hasSeparateFee?: boolean;
  /** Amounts are whole numbers of cents. */
  hasAmountsInCents?: boolean;
  /** The transaction type whose payer column names the sender of a request, who gets the money. */
  paymentRequestType?: string;
}

/** Text that identifies a bank outside the transaction rows of a PDF or a CSV file. */
interface BankSignatures {
  /** Brand names that are not also ordinary words or surnames. */
  names?: string[];
  legalNames?: string[];
  domains?: string[];
  /** The first 6 or more characters of a BIC or an IFSC: `MONZGB`. */
  bankCodes?: string[];
  /** The start of the bank's IBANs, without the check digits: `NLINGB`, `DE50010517`. */
  ibanPrefixes?: string[];
}

export interface BankProfile {
  bankId: string;
  displayName: string;
  /** The usual abbreviation of a long `displayName`, for account names. */
  shortName?: string;
  /** ISO 3166-1 alpha-2 codes of the countries where the bank operates. */
  countries: string[];
  /** Null for a bank that operates in more than one country. */
  currency: CurrencyCode | null;
  signatures?: BankSignatures;
  csvLayouts?: CsvLayout[];
}
