/** The wording of this many more rows for one reading than for the other decides the signs. */
export const DECISIVE_WORDING_SCORE = 2;

/** Rows of one direction are taken for purchases when they are this many, and this dominant. */
export const MIN_PURCHASE_COUNT = 5;
export const MIN_OUTFLOWS_PER_INFLOW = 3;
