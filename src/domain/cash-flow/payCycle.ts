import findLast from 'lodash/findLast';
import { CATEGORY_IDS } from '@/constants/categories';
import type { DateRange, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import { addDaysToDate } from '@/utils/dates';
import { listInflows } from './patternRows';
import { getNextMonthlyDate, getPreviousMonthlyDate, isPayOverdue } from './salary/paySchedules';

export interface PayCycle {
  range: DateRange;
  /** For a calendar month, the first day of the next month. */
  nextPayday: IsoDate;
  /** What determined `nextPayday`. */
  source: 'salary' | 'setting' | 'calendar';
}

type PayCycleTables = Pick<Snapshot, 'salary' | 'settings' | 'transactionsByMonth'>;

const MAX_EARLY_SALARY_DAYS = 5;

/** One imported payment is no detected salary yet, but it can start the cycle of a set payday. */
function findLastSalaryDate({ salary, transactionsByMonth }: PayCycleTables): IsoDate | undefined {
  return (
    salary?.lastDate ??
    findLast(
      listInflows(transactionsByMonth),
      ({ categoryId, excluded }) => categoryId === CATEGORY_IDS.salary && !excluded,
    )?.date
  );
}

function getSalaryCycle(tables: PayCycleTables, asOfDate: IsoDate): PayCycle | null {
  const { paydayDay } = tables.settings;
  const lastDate = findLastSalaryDate(tables);
  if (!lastDate) {
    return null;
  }
  const nextPayday =
    paydayDay === null
      ? tables.salary?.nextExpected
      : getNextMonthlyDate(addDaysToDate(lastDate, MAX_EARLY_SALARY_DAYS), paydayDay);
  if (!nextPayday || isPayOverdue(nextPayday, asOfDate)) {
    return null;
  }
  // While the salary is a few days late, the previous one still funds what is spent.
  const end = asOfDate < nextPayday ? addDaysToDate(nextPayday, -1) : asOfDate;
  return {
    range: { start: lastDate, end },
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
export function getPayCycle(tables: PayCycleTables, asOfDate: IsoDate): PayCycle {
  return getSalaryCycle(tables, asOfDate) ?? getMonthlyCycle(tables.settings.paydayDay, asOfDate);
}
