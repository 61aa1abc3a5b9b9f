import type { DecimalString } from '@/types/primitives';

export const CROSS_FORMAT_WINDOW_DAYS = 3;

export interface MatchCandidate {
  epochDay: number;
  amount: DecimalString;
  merchant: string;
  /** True when a statement of the other format covers the row's date. */
  isCovered: boolean;
}
