import sortedIndexBy from 'lodash/sortedIndexBy';
import type { DecimalString, IsoDate } from '@/types/primitives';
import type { SubscriptionCadence } from '@/types/subscriptions';
import type { Transaction } from '@/types/transactions';
import { toEpochDay } from '@/utils/dates';
import { isBillCategory } from './categoryGroups';
import { SCHEDULE_TOLERANCE_DAYS } from './schedule';

/** An outflow, with the working state of one detection pass. */
export interface Charge {
  transaction: Transaction;
  epochDay: number;
  magnitude: number;
  series: Series | null;
}

export interface Series {
  cadence: SubscriptionCadence;
  /** Oldest first. */
  charges: [Charge, ...Charge[]];
}

/** Scales an amount with up to four fraction digits to an integer. */
const MAGNITUDE_SCALE = 10_000;

export const SIMILAR_AMOUNT_PERCENT = 10;

/** Returns an unsigned integer for comparing amounts, which is far cheaper than a `Decimal`. */
export function toMagnitude(amount: DecimalString): number {
  return Math.round(Math.abs(Number(amount)) * MAGNITUDE_SCALE);
}

/** True when the larger magnitude exceeds the smaller by at most `percent`. */
export function areWithinPercent(first: number, second: number, percent: number): boolean {
  return first * 100 <= second * (100 + percent) && second * 100 <= first * (100 + percent);
}

export function haveSimilarAmounts(first: Charge, second: Charge): boolean {
  return areWithinPercent(first.magnitude, second.magnitude, SIMILAR_AMOUNT_PERCENT);
}

export function haveEqualAmounts(first: Charge, second: Charge): boolean {
  return first.magnitude === second.magnitude;
}

function compareCharges(first: Charge, second: Charge): number {
  return (
    first.epochDay - second.epochDay ||
    first.magnitude - second.magnitude ||
    (first.transaction.hash < second.transaction.hash ? -1 : 1)
  );
}

/** `transactions` are oldest first. The order within a day is made independent of import order. */
export function toCharges(transactions: readonly Transaction[]): Charge[] {
  const charges = transactions.map((transaction) => ({
    transaction,
    epochDay: toEpochDay(transaction.date),
    magnitude: toMagnitude(transaction.amount),
    series: null,
  }));
  const hasSameDayCharges = charges.some(
    ({ epochDay }, index) => epochDay === charges[index + 1]?.epochDay,
  );
  return hasSameDayCharges ? charges.sort(compareCharges) : charges;
}

/** Records that `charges` belong to `series`, so that no other series takes them. */
export function claimCharges(series: Series, charges: readonly Charge[]): void {
  for (const charge of charges) {
    charge.series = series;
  }
}

export function getLastCharge({ charges }: Series): Charge {
  return charges.at(-1) ?? charges[0];
}

/** Lists the `charges` from `startDay` to `endDay`, which are inclusive epoch days. */
export function listChargesBetween(
  charges: readonly Charge[],
  startDay: number,
  endDay: number,
): Charge[] {
  const findIndex = (epochDay: number): number =>
    sortedIndexBy<{ epochDay: number }>(charges, { epochDay }, (charge) => charge.epochDay);
  return charges.slice(findIndex(startDay), findIndex(endDay + 1));
}

/** Lists the charges on schedule for `expectedDate`, nearest first by price and then by date. */
export function listScheduledCharges(
  charges: readonly Charge[],
  expectedDate: IsoDate,
  expectedMagnitude: number,
): Charge[] {
  const expectedDay = toEpochDay(expectedDate);
  const getPriceOffset = ({ magnitude }: Charge): number => Math.abs(magnitude - expectedMagnitude);
  const getDayOffset = ({ epochDay }: Charge): number => Math.abs(epochDay - expectedDay);
  return listChargesBetween(
    charges,
    expectedDay - SCHEDULE_TOLERANCE_DAYS,
    expectedDay + SCHEDULE_TOLERANCE_DAYS,
  ).sort(
    (first, second) =>
      getPriceOffset(first) - getPriceOffset(second) || getDayOffset(first) - getDayOffset(second),
  );
}

/** Counts the pairs of consecutive charges for which `isMatch` is false. */
export function countPriceChanges(
  { charges }: Series,
  isMatch: (first: Charge, second: Charge) => boolean,
): number {
  return charges.filter((charge, index) => !isMatch(charges[index - 1] ?? charge, charge)).length;
}

/** True when at least half of the later charges repeat the previous amount exactly. */
export function hasFixedPrice(series: Series): boolean {
  const pairCount = series.charges.length - 1;
  return pairCount > 0 && countPriceChanges(series, haveEqualAmounts) * 2 <= pairCount;
}

export function isMonthlyBill(series: Series): boolean {
  return (
    series.cadence === 'monthly' && isBillCategory(getLastCharge(series).transaction.categoryId)
  );
}
