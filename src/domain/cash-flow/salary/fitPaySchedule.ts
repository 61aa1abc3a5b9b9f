import findLast from 'lodash/findLast';
import maxBy from 'lodash/maxBy';
import sum from 'lodash/sum';
import type { PayCadence } from '@/types/cashFlow';
import type { IsoDate } from '@/types/primitives';
import { addDaysToDate, countDaysBetween, getWeekdayIndex } from '@/utils/dates';
import type { Payment } from './payments';
import { listCandidateSchedules, PAY_INTERVAL_DAYS, type PaySchedule } from './paySchedules';

export interface ScheduleFit {
  cadence: PayCadence;
  /** The payments made on paydays, oldest first. Separate bonuses and expenses are left out. */
  regularPayments: Payment[];
  lastPayment: Payment;
  nextExpected: IsoDate;
  /** 1 when every recent payment is on a payday and none is missed, and less otherwise. */
  regularity: number;
}

interface PaydayMatch {
  payday: IsoDate;
  payment: Payment;
  /** Negative for an early payment. */
  offsetDays: number;
}

const FITTED_PAYMENT_COUNT = 8;

/** The longest run of non-working days, as at Easter. */
const MAX_HOLIDAY_OFFSET_DAYS = 4;
const MAX_WEEKEND_OFFSET_DAYS = 2;

const MATCH_SCORES = { onPayday: 10, nearPayday: 4, farFromPayday: 2, afterMissedPayday: -10 };

/** Days from a Saturday (5) or a Sunday (6) to the adjacent working days. */
const WEEKEND_OFFSET_DAYS = new Map([
  [5, { earlier: -1, later: 2 }],
  [6, { earlier: -2, later: 1 }],
]);

function isWeekend(date: IsoDate): boolean {
  return WEEKEND_OFFSET_DAYS.has(getWeekdayIndex(date));
}

function isBetterMatch(match: PaydayMatch, other: PaydayMatch): boolean {
  return match.payment.isUsualAmount === other.payment.isUsualAmount
    ? Math.abs(match.offsetDays) < Math.abs(other.offsetDays)
    : match.payment.isUsualAmount;
}

/** Matches at most one payment to each payday. */
function matchPaydays(schedule: PaySchedule, payments: readonly Payment[]): PaydayMatch[] {
  // The usual amount can move further than a holiday explains, as December's pay often does.
  const maxOffsetDays = Math.floor(PAY_INTERVAL_DAYS[schedule.cadence] / 3);
  const matches: PaydayMatch[] = [];
  for (const payment of payments) {
    const toleranceDays = payment.isUsualAmount
      ? maxOffsetDays
      : Math.min(maxOffsetDays, MAX_HOLIDAY_OFFSET_DAYS);
    const payday = schedule.getNextPayday(addDaysToDate(payment.date, -toleranceDays - 1));
    const match = { payday, payment, offsetDays: countDaysBetween(payday, payment.date) };
    const previous = matches.at(-1);
    if (match.offsetDays < -toleranceDays || (payment.isMinor && !isOnPayday(match))) {
      continue;
    }
    if (previous?.payday !== payday) {
      matches.push(match);
    } else if (isBetterMatch(match, previous)) {
      matches[matches.length - 1] = match;
    }
  }
  return matches;
}

/** Also true for the working day next to a payday that falls on a weekend. */
function isOnPayday({ payday, payment, offsetDays }: PaydayMatch): boolean {
  return (
    offsetDays === 0 ||
    (Math.abs(offsetDays) <= MAX_WEEKEND_OFFSET_DAYS &&
      isWeekend(payday) &&
      !isWeekend(payment.date))
  );
}

function scoreMatch(match: PaydayMatch): number {
  if (isOnPayday(match)) {
    return MATCH_SCORES.onPayday;
  }
  return Math.abs(match.offsetDays) <= MAX_HOLIDAY_OFFSET_DAYS
    ? MATCH_SCORES.nearPayday
    : MATCH_SCORES.farFromPayday;
}

function scoreSchedule(schedule: PaySchedule, payments: readonly Payment[]): number {
  const scores = matchPaydays(schedule, payments).map((match, index, matches) => {
    const previous = matches[index - 1];
    const hasMissedPayday = previous && schedule.getNextPayday(previous.payday) !== match.payday;
    return scoreMatch(match) + (hasMissedPayday ? MATCH_SCORES.afterMissedPayday : 0);
  });
  return sum(scores);
}

/** Moves `payday` off a weekend in the direction that the payer last moved one. */
function adjustForWeekend(payday: IsoDate, matches: readonly PaydayMatch[]): IsoDate {
  const offsets = WEEKEND_OFFSET_DAYS.get(getWeekdayIndex(payday));
  const lastOffsetDays = findLast(matches, (match) => isWeekend(match.payday))?.offsetDays ?? 0;
  if (!offsets || lastOffsetDays === 0) {
    return payday;
  }
  return addDaysToDate(payday, lastOffsetDays < 0 ? offsets.earlier : offsets.later);
}

/**
 * Finds the schedule that best explains the latest of `payments`, which are oldest first.
 * `expectedCadence` wins a tie, as for a single payment. Returns null when `payments` is empty.
 */
export function fitPaySchedule(
  payments: readonly Payment[],
  expectedCadence?: PayCadence,
): ScheduleFit | null {
  const sample = payments.filter(({ isMinor }) => !isMinor).slice(-FITTED_PAYMENT_COUNT);
  const schedule = maxBy(
    listCandidateSchedules(sample.map(({ date }) => date)),
    (candidate) => scoreSchedule(candidate, sample) + Number(candidate.cadence === expectedCadence),
  );
  const matches = schedule ? matchPaydays(schedule, payments) : [];
  const lastMatch = matches.at(-1);
  if (!schedule || !lastMatch) {
    return null;
  }
  const fit = {
    cadence: schedule.cadence,
    regularPayments: matches.map(({ payment }) => payment),
    lastPayment: lastMatch.payment,
    nextExpected: adjustForWeekend(schedule.getNextPayday(lastMatch.payday), matches),
    regularity: scoreSchedule(schedule, sample) / (MATCH_SCORES.onPayday * sample.length),
  };
  // The usual amount after a missed payday means that the payer has changed its schedule.
  const laterFit = fitPaySchedule(
    sample.filter(({ date, isUsualAmount }) => isUsualAmount && date > fit.nextExpected),
    fit.cadence,
  );
  if (!laterFit) {
    return fit;
  }
  const regularPayments = [...fit.regularPayments, ...laterFit.regularPayments];
  return { ...laterFit, regularPayments, regularity: fit.regularity };
}
