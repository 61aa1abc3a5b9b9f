/** A calendar date with no time zone, such as `2026-11-30`. Compares correctly as a string. */
export type IsoDate = string;

/** A calendar month, such as `2026-11`. Compares correctly as a string. */
export type IsoMonth = string;

/** A UTC timestamp, such as `2026-11-30T09:41:00.000Z`. */
export type IsoDateTime = string;

/** A decimal number as `toDecimalString` writes it, so equal numbers are equal strings. */
export type DecimalString = string;

/** An ISO 4217 code, such as `GBP`. */
export type CurrencyCode = string;

/** Both `start` and `end` are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export type DateOrder = 'day-first' | 'month-first';

/**
 * Awaited by long computations between chunks of work. The caller uses it to report
 * `processedCount`, to yield the JavaScript thread, and to cancel by rejecting.
 */
export type Checkpoint = (processedCount: number) => Promise<void>;
