import { CATEGORY_IDS } from '@/constants/categories';
import interestPhrases from '@/data/cash-flow/interestPhrases.json';
import { convertToHome } from '@/domain/currency/convertToHome';
import type { PayCadence } from '@/types/cashFlow';
import type { CurrencyCode, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { addDaysToDate, getMonthOfDate } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { memoizeByIdentity } from '@/utils/memoize';
import { memoizeByItems } from '@/utils/memoizeByItems';
import type { Decimal } from '@/utils/money';
import { findRecord } from '@/utils/records';
import { getBaseCategory, getBaseKind, isUserAssigned } from '../baseCategory';
import { hasPhrase } from '../descriptionPhrases';
import { listInflows } from '../patternRows';
import { fitPaySchedule, type ScheduleFit } from './fitPaySchedule';
import { createMerchantPayPredicate } from './merchantPay';
import { getUsualAmount, listPayments } from './payments';
import { PAY_INTERVAL_DAYS } from './paySchedules';

/** One payer's inflows in one currency, oldest first. */
export type PayerInflows = readonly [Transaction, ...Transaction[]];

export interface PaySeries extends ScheduleFit {
  payer: string;
  currency: CurrencyCode;
  firstDate: IsoDate;
  /** The usual pay per day, in the home currency where there is a rate. */
  dailyAmount: Decimal;
  /** The user or a user rule put a payment in Salary. */
  isUserConfirmed: boolean;
  /** The rows that belong in Salary if this series is the salary. */
  transactions: readonly Transaction[];
}

const isInterestIncome = memoizeByIdentity((inflow: Transaction): boolean =>
  interestPhrases.some((phrase) => hasPhrase(inflow, phrase)),
);

function canBeSalary(snapshot: Snapshot, inflow: Transaction): boolean {
  if (inflow.excluded || inflow.transferCounterpart) {
    return false;
  }
  const accountType = findRecord(snapshot.accounts, inflow.accountId)?.type;
  if (accountType !== 'current' && accountType !== 'savings') {
    return false;
  }
  return isUserAssigned(inflow)
    ? inflow.categoryId === CATEGORY_IDS.salary
    : getBaseKind(snapshot, inflow) !== 'transfer';
}

export function hasSalaryCategory(inflow: Transaction): boolean {
  return getBaseCategory(inflow).categoryId === CATEGORY_IDS.salary;
}

/** Groups the inflows that could be pay. Transfers and refunds are left out. */
export function groupInflowsByPayer(snapshot: Snapshot): PayerInflows[] {
  const isMerchantPay = createMerchantPayPredicate(snapshot);
  const inflows = listInflows(snapshot.transactionsByMonth).filter(
    (inflow) =>
      canBeSalary(snapshot, inflow) &&
      (getBaseKind(snapshot, inflow) === 'income' || isMerchantPay(inflow)),
  );
  return [...groupByKey(inflows, ({ currency, merchant }) => currency + merchant).values()];
}

function hasConsecutiveMonths(inflows: PayerInflows): boolean {
  const months = new Set(inflows.map(({ date }) => getMonthOfDate(date)));
  return [...months].some((month) => months.has(getMonthOfDate(addDaysToDate(`${month}-01`, -1))));
}

export function isRecurringPay(inflows: PayerInflows): boolean {
  return (
    inflows.length > 1 &&
    hasConsecutiveMonths(inflows) &&
    inflows.some((inflow) => hasSalaryCategory(inflow) || !isInterestIncome(inflow))
  );
}

/** Fitting is the slow step, and a commit changes the rows of few payers. */
const fitInflows = memoizeByItems((inflows: PayerInflows) => fitPaySchedule(listPayments(inflows)));

/** Returns null when no schedule fits `inflows`. */
export function createPaySeries(
  snapshot: Snapshot,
  inflows: PayerInflows,
  expectedCadence?: PayCadence,
): PaySeries | null {
  const fit = expectedCadence
    ? fitPaySchedule(listPayments(inflows), expectedCadence)
    : fitInflows(inflows);
  if (!fit) {
    return null;
  }
  const { merchant: payer, currency, date: firstDate } = inflows[0];
  const dailyAmount = getUsualAmount(fit.regularPayments).dividedBy(PAY_INTERVAL_DAYS[fit.cadence]);
  return {
    ...fit,
    payer,
    currency,
    firstDate,
    dailyAmount: convertToHome(snapshot, dailyAmount, currency) ?? dailyAmount,
    isUserConfirmed: inflows.some(isUserAssigned),
    transactions: inflows,
  };
}
