import type { DateRange, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { addDaysToDate } from '@/utils/dates';
import { getNextMonthlyDate, getPreviousMonthlyDate, isPayOverdue } from './salary/paySchedules';

export interface PayCycle {
  range: DateRange;
  /** For a calendar month, the first day of the next month. */
  nextPayday: IsoDate;
  /** What determined `nextPayday`. */
  source: 'salary' | 'setting' | 'calendar';
}

const MAX_EARLY_SALARY_DAYS = 5;

function getSalaryCycle(
  { salary, settings: { paydayDay } }: Pick<Snapshot, 'salary' | 'settings'>,
  asOfDate: IsoDate,
): PayCycle | null {
  if (!salary) {
    return null;
  }
  const nextPayday =
    paydayDay === null
      ? salary.nextExpected
      : getNextMonthlyDate(addDaysToDate(salary.lastDate, MAX_EARLY_SALARY_DAYS), paydayDay);
  if (isPayOverdue(nextPayday, asOfDate)) {
    return null;
  }
  // While the salary is a few days late, the previous one still funds what is spent.
  const end = asOfDate < nextPayday ? addDaysToDate(nextPayday, -1) : asOfDate;
  return {
    range: { start: salary.lastDate, end },
    nextPayday,
    source: paydayDay === null ? 'salary' : 'setting',
  };
}

function getMonthlyCycle(paydayDay: number | null, asOfDate: IsoDate): PayCycle {
  const startDay = paydayDay ?? 1;
  const nextPayday = getNextMonthlyDate(asOfDate, startDay);
  return {
    range: {
      start: getPreviousMonthlyDate(asOfDate, startDay),
      end: addDaysToDate(nextPayday, -1),
    },
    nextPayday,
    source: paydayDay === null ? 'calendar' : 'setting',
  };
}

/** Returns the cycle that contains `asOfDate`. A salary that has stopped defines no cycle. */
export function getPayCycle(
  tables: Pick<Snapshot, 'salary' | 'settings'>,
  asOfDate: IsoDate,
): PayCycle {
  return getSalaryCycle(tables, asOfDate) ?? getMonthlyCycle(tables.settings.paydayDay, asOfDate);
}
