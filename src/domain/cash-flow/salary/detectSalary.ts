import max from 'lodash/max';
import union from 'lodash/union';
import type { Salary } from '@/types/cashFlow';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { countDaysBetween } from '@/utils/dates';
import { sumAmounts, sumByAmount } from '@/utils/money';
import { getBaseKind } from '../baseCategory';
import { getLatestImportedDate } from '../coverage';
import { getCurrentPay } from './payLevel';
import { isPayOverdue } from './paySchedules';
import {
  createPaySeries,
  groupInflowsByPayer,
  hasSalaryCategory,
  isRecurringPay,
  type PayerInflows,
  type PaySeries,
} from './paySeries';

interface SalaryDetection {
  salary: Salary | null;
  /** The pay from the current employer, from earlier ones and from any that is a known merchant. */
  transactions: Transaction[];
}

/** Below this fraction of the main income, an inflow is no salary even when that income stops. */
const MIN_SALARY_RATIO = 0.25;

const MIN_INFLOW_SHARE = 0.02;

/** A final payment can arrive after the next employer's first one. */
const MAX_EMPLOYER_OVERLAP_DAYS = 35;

/** Met by pay that always arrives within a few days of a payday. */
const MIN_REGULARITY = 0.4;

/** Fitting a schedule takes about 2 ms on Hermes, and a trader can have hundreds of payers. */
const MAX_FITTED_PAYER_COUNT = 20;

function selectLargestPayers(payerInflows: readonly PayerInflows[]): PayerInflows[] {
  return payerInflows
    .map((inflows) => ({
      inflows,
      isLabeled: inflows.some(hasSalaryCategory),
      total: sumByAmount(inflows),
    }))
    .sort(
      (a, b) =>
        Number(b.isLabeled) - Number(a.isLabeled) ||
        b.total.comparedTo(a.total) ||
        (a.inflows[0].merchant < b.inflows[0].merchant ? -1 : 1),
    )
    .slice(0, MAX_FITTED_PAYER_COUNT)
    .map(({ inflows }) => inflows);
}

function compareSeries(a: PaySeries, b: PaySeries): number {
  return (
    Number(b.isUserConfirmed) - Number(a.isUserConfirmed) ||
    Number(b.regularity >= MIN_REGULARITY) - Number(a.regularity >= MIN_REGULARITY) ||
    b.dailyAmount.comparedTo(a.dailyAmount) ||
    (a.payer + a.currency < b.payer + b.currency ? -1 : 1)
  );
}

/** The main income is the series that has paid the most over its lifetime. */
function dropMinorSeries(allSeries: readonly PaySeries[]): PaySeries[] {
  const [mainIncome] = allSeries
    .map(({ dailyAmount, firstDate, nextExpected }) => ({
      dailyAmount,
      total: dailyAmount.times(countDaysBetween(firstDate, nextExpected)),
    }))
    .sort((a, b) => b.total.comparedTo(a.total));
  const minDailyAmount = mainIncome?.dailyAmount.times(MIN_SALARY_RATIO) ?? 0;
  return allSeries.filter(
    ({ dailyAmount, transactions }) =>
      dailyAmount.gte(minDailyAmount) || transactions.some(hasSalaryCategory),
  );
}

/** Lists the largest series that was still paying at the end, then its predecessors in turn. */
function listEmployers(rankedSeries: readonly PaySeries[]): PaySeries[] {
  const endDate = max(rankedSeries.map(({ lastPayment }) => lastPayment.date));
  const employer =
    endDate && rankedSeries.find(({ nextExpected }) => !isPayOverdue(nextExpected, endDate));
  if (!employer) {
    return [];
  }
  const earlierSeries = rankedSeries.filter(
    ({ firstDate, lastPayment, nextExpected }) =>
      firstDate < employer.firstDate &&
      isPayOverdue(nextExpected, endDate) &&
      countDaysBetween(employer.firstDate, lastPayment.date) <= MAX_EMPLOYER_OVERLAP_DAYS,
  );
  return [employer, ...listEmployers(earlierSeries)];
}

/** Monthly cashback can be the only series while the real salary has just one imported payment. */
function isNegligible(series: PaySeries, inflows: readonly Transaction[]): boolean {
  const { transactions, currency, firstDate } = series;
  const inflowTotal = sumAmounts(
    inflows
      .filter((row) => row.currency === currency && row.date >= firstDate)
      .map(({ amount }) => amount),
  );
  const total = sumByAmount(transactions);
  return (
    !transactions.some(hasSalaryCategory) && total.lessThan(inflowTotal.times(MIN_INFLOW_SHARE))
  );
}

function toSalary(series: PaySeries): Salary {
  const { payer, currency, cadence, lastPayment, nextExpected } = series;
  return {
    payer,
    accountId: lastPayment.accountId,
    currency,
    cadence,
    lastDate: lastPayment.date,
    nextExpected,
    ...getCurrentPay(series),
  };
}

/** The salary is the largest current inflow with the same payer in 2 consecutive months. */
export function detectSalary(snapshot: Snapshot): SalaryDetection {
  const payerInflows = groupInflowsByPayer(snapshot);
  const recurringSeries = selectLargestPayers(payerInflows.filter(isRecurringPay)).flatMap(
    (inflows) => createPaySeries(snapshot, inflows) ?? [],
  );
  const employers = listEmployers(dropMinorSeries(recurringSeries).sort(compareSeries));
  const [employer] = employers;
  const allInflows = payerInflows.flat();
  // Left in an expense category, this pay would count as refunds.
  const merchantPay = allInflows.filter((inflow) => getBaseKind(snapshot, inflow) === 'expense');
  if (!employer || isNegligible(employer, allInflows)) {
    return { salary: null, transactions: merchantPay };
  }
  // After a missed payday, a new payer whose pay is labelled as salary needs no second month.
  const hasMissedPayday = (getLatestImportedDate(snapshot) ?? '') > employer.nextExpected;
  const [newEmployer] = (hasMissedPayday ? payerInflows : [])
    .filter(([first]) => first.date > employer.lastPayment.date && hasSalaryCategory(first))
    .flatMap((inflows) => createPaySeries(snapshot, inflows, employer.cadence) ?? [])
    .sort(compareSeries);
  return {
    salary: toSalary(newEmployer ?? employer),
    transactions: union(merchantPay, ...employers.map(({ transactions }) => transactions)),
  };
}
