/** Zero-based indexes of a CSV file's columns. */
export interface ColumnMapping {
  dateIndex: number;
  descriptionIndexes: number[];
  /** Either `amountIndex`, or both `debitIndex` and `creditIndex`, are set. */
  amountIndex?: number;
  debitIndex?: number;
  creditIndex?: number;
  balanceIndex?: number;
  indicatorIndex?: number;
  feeIndex?: number;
  statusIndex?: number;
  currencyIndex?: number;
  /** The user's own account, in a file that may hold several. */
  accountIndex?: number;
  /** The counterparty's name. It applies only while it is one of `descriptionIndexes`. */
  payeeIndex?: number;
  /** Replaces `payeeIndex` for an inflow, in a file that names both parties. */
  payerIndex?: number;
}

/** One CSV column as the column mapping screen lists it. */
export interface ColumnPreview {
  /** Null when the file has no header row. */
  header: string | null;
  sampleValue: string;
}
