import type { CurrencyCode, DecimalString, IsoDate, IsoDateTime } from './primitives';

export type AssetKind = 'cash_account' | 'property' | 'pension' | 'investment' | 'debt' | 'other';

export interface AssetItem {
  id: string;
  name: string;
  kind: AssetKind;
  currency: CurrencyCode;
  isDebt: boolean;
  linkedAccountId: string | null;
  updatedAt: IsoDateTime;
}

/** The fields that the user edits. */
export type ItemFields = Omit<AssetItem, 'id' | 'updatedAt'>;

/** A value that the user entered. A linked item also takes values from its account's statements. */
export interface ValuePoint {
  id: string;
  itemId: string;
  date: IsoDate;
  /** For a debt, the amount owed as a positive value. */
  value: DecimalString;
}

/** A value that the user entered, or the closing balance of a linked account's statement. */
export interface ItemValue extends Pick<ValuePoint, 'date' | 'value'> {
  /** Null for a statement's balance. */
  valuePointId: string | null;
}

export interface FxRate {
  currency: CurrencyCode;
  baseCurrency: CurrencyCode;
  /** Units of `baseCurrency` per unit of `currency`. */
  perHome: DecimalString;
  asOf: IsoDate;
}
