import findLast from 'lodash/findLast';
import type { Salary } from '@/types/cashFlow';
import type { IsoDate } from '@/types/primitives';
import { toDecimalString, type Decimal } from '@/utils/money';
import type { ScheduleFit } from './fitPaySchedule';
import type { Payment } from './payments';

/** Consecutive payments of nearly the same amount. */
interface PayLevel {
  startDate: IsoDate;
  /** The latest of the payments. */
  amount: Decimal;
  paymentCount: number;
}

/** Tax rounding moves net pay by less than this fraction. */
const SAME_LEVEL_TOLERANCE = 0.005;

/** A larger increase counts as a bonus until it repeats. */
const MAX_UNREPEATED_RAISE_RATIO = 1.25;

/** A year of weekly pay. */
const MAX_PAYMENT_COUNT = 53;

function listPayLevels(payments: readonly Payment[]): PayLevel[] {
  const levels: PayLevel[] = [];
  for (const { date, amount } of payments) {
    const level = levels.at(-1);
    if (level && amount.minus(level.amount).abs().lte(amount.times(SAME_LEVEL_TOLERANCE))) {
      level.amount = amount;
      level.paymentCount += 1;
    } else {
      levels.push({ startDate: date, amount, paymentCount: 1 });
    }
  }
  return levels;
}

function isRepeated(level: PayLevel | undefined): level is PayLevel {
  return level !== undefined && level.paymentCount > 1;
}

function dropTrailingBonus(levels: readonly PayLevel[]): readonly PayLevel[] {
  const last = levels.at(-1);
  const previous = levels.at(-2);
  const isBonus =
    last?.paymentCount === 1 &&
    isRepeated(previous) &&
    last.amount.greaterThan(previous.amount.times(MAX_UNREPEATED_RAISE_RATIO));
  return isBonus ? levels.slice(0, -1) : levels;
}

/** Pay that differs on every payday has no raise. */
export function getCurrentPay(fit: ScheduleFit): Pick<Salary, 'amount' | 'lastRaise'> {
  const levels = dropTrailingBonus(listPayLevels(fit.regularPayments.slice(-MAX_PAYMENT_COUNT)));
  const current = levels.at(-1);
  const amount = toDecimalString((current ?? fit.lastPayment).amount);
  // A bonus or back pay can separate two repeated levels.
  const previous = isRepeated(current) ? findLast(levels.slice(0, -1), isRepeated) : levels.at(-2);
  if (
    !current ||
    !isRepeated(previous) ||
    current.amount.lte(previous.amount.times(1 + SAME_LEVEL_TOLERANCE))
  ) {
    return { amount };
  }
  return {
    amount,
    lastRaise: { date: current.startDate, previousAmount: toDecimalString(previous.amount) },
  };
}
