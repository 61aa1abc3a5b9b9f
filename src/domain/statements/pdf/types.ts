import type { CurrencyCode, DecimalString, IsoDate } from '@/types/primitives';
import type { Direction, PrintedAmount } from '../values/amountText';
import type { PrintedDate } from '../values/dateText';

/** A horizontal extent, in points. */
export interface Span {
  left: number;
  right: number;
}

export interface TextSpan extends Span {
  text: string;
}

/** A cell is a run of words with no gap wider than a space. */
export interface Word extends TextSpan {
  startsCell: boolean;
}

export interface LinePosition {
  pageIndex: number;
  /** The baseline. */
  y: number;
  /** The font size. Every constant that ends in `_EM` is a multiple of it. */
  height: number;
}

export interface WordLine extends LinePosition {
  words: Word[];
}

export interface PdfAmount extends Omit<PrintedAmount, 'digits'> {
  magnitude: DecimalString;
}

/** A word, or all the words of one date or amount. */
export interface Token extends Word {
  endsCell: boolean;
  date: PrintedDate | null;
  amount: PdfAmount | null;
  /** A cell such as `1200`, which is an amount only in an amount column. */
  integer: PdfAmount | null;
}

export interface Line extends LinePosition {
  /** The position in the whole document. */
  index: number;
  text: string;
  tokens: Token[];
  /** True for a running header, a running footer or a page number. */
  isPageMargin: boolean;
}

export type AmountRole = 'amount' | 'debit' | 'credit' | 'fee' | 'balance';

export type ColumnRole =
  AmountRole | 'date' | 'valueDate' | 'description' | 'reference' | 'status' | 'ignored';

export interface Column extends TextSpan {
  role: ColumnRole | null;
}

/** `payments` are credits on a card and debits elsewhere. `excluded` holds no transactions. */
export type SectionKind = Direction | 'payments' | 'neutral' | 'pending' | 'excluded';

export interface Section {
  kind: SectionKind;
  title: string;
}

/** The lines from one column header or section heading to the next. */
export interface Table {
  /** Empty when no header precedes the lines. */
  columns: Column[];
  section: Section | null;
  lines: Line[];
}

/**
 * How much a row's layout suggests a transaction. `unlikely` rows are left out and `likely` rows
 * are kept, unless the opposite reconciles.
 */
export type Confidence = 'certain' | 'likely' | 'unlikely';

export interface CandidateRow {
  table: Table;
  /** The `index` of the line that holds the amount. */
  lineIndex: number;
  lines: Line[];
  /** Null when no date precedes the row. */
  printedDate: PrintedDate | null;
  /** False when `printedDate` comes from an earlier line. */
  hasOwnDate: boolean;
  description: string;
  /** Its `marker` includes the value of an indicator column. */
  amount: PdfAmount;
  /** Set when the amount is in a debit or a credit column. */
  columnDirection: Direction | null;
  fee: PdfAmount | null;
  balance: PdfAmount | null;
  /** The currency that the column header names. */
  currency: CurrencyCode | null;
  confidence: Confidence;
  isPending: boolean;
}

export interface DatedRow extends CandidateRow {
  date: IsoDate;
  /** The magnitude of `amount`, in thousandths. */
  size: number;
}

/** A `balance` is an opening or a closing balance according to its position. */
export type FigureKind =
  'opening' | 'closing' | 'forward' | 'balance' | 'debitTotal' | 'creditTotal' | 'total';

/** A printed balance or total. */
export interface Figure {
  kind: FigureKind;
  amount: PdfAmount;
  lineIndex: number;
}

/** What is printed about one account, or about all of them. */
export interface StatementPart {
  rows: CandidateRow[];
  figures: Figure[];
  /** The lines that belong to no `certain` or `likely` row. */
  otherLines: Line[];
}
