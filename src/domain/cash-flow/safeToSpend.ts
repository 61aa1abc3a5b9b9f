import { convertToHome } from '@/domain/currency/convertToHome';
import { listUpcomingCharges } from '@/domain/subscriptions/upcomingCharges';
import { listTransactionMonths } from '@/domain/transactions/partitions';
import type { Account } from '@/types/accounts';
import type { CurrencyCode, DateRange, IsoDate } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Subscription } from '@/types/subscriptions';
import { getCurrency } from '@/utils/currencies';
import { countDaysBetween } from '@/utils/dates';
import { Decimal, sumAmounts, ZERO } from '@/utils/money';
import { getAccountCoverage, getLatestImportedDate, listAccountsInUse } from './coverage';
import { getPayCycle, type PayCycle } from './payCycle';
import { calculateRangeTotals } from './totals';

export interface ExpectedCharge {
  subscription: Subscription;
  date: IsoDate;
  /** In the home currency. Null when the subscription's currency has no rate. */
  amount: Decimal | null;
}

/** An account in use whose statements stop at `endDate`, before the latest imported date. */
type LaggingAccount = Account & { endDate: IsoDate };

/** Amounts are in the home currency. */
export interface SafeToSpend {
  /** `income - spend - upcomingTotal - buffer`, which may be negative. */
  amount: Decimal;
  /** `amount` per day from `asOfDate` to `nextPayday`, rounded down. Never negative. */
  dailyAmount: Decimal;
  income: Decimal;
  spend: Decimal;
  upcomingTotal: Decimal;
  upcomingCharges: ExpectedCharge[];
  buffer: Decimal;
  cycle: DateRange;
  cycleSource: PayCycle['source'];
  nextPayday: IsoDate;
  asOfDate: IsoDate;
  /** A new cycle has begun that no statement shows. */
  isOutOfDate: boolean;
  laggingAccounts: LaggingAccount[];
  /** The figure is out of date, or misses more than a few days of an account. */
  needsNewerStatement: boolean;
  missingCurrencies: CurrencyCode[];
}

/** Files exported together end on different dates when an account has a few days with no row. */
const MAX_EXPECTED_LAG_DAYS = 5;

function getAsOfDate(snapshot: Snapshot, today: IsoDate): IsoDate | null {
  const { transactionsByMonth, salary } = snapshot;
  const lastMonth = listTransactionMonths(transactionsByMonth).at(-1);
  const lastRowDate = lastMonth && transactionsByMonth[lastMonth]?.at(-1)?.date;
  if (!lastRowDate) {
    return null;
  }
  const importedDate = getLatestImportedDate(snapshot) ?? lastRowDate;
  // A printed period can end in the future, and a manually entered salary can follow it.
  const date = importedDate < today ? importedDate : today;
  return salary && salary.lastDate > date ? salary.lastDate : date;
}

function listLaggingAccounts(snapshot: Snapshot, asOfDate: IsoDate): LaggingAccount[] {
  return listAccountsInUse(snapshot, { start: asOfDate, end: asOfDate }).flatMap((account) => {
    const endDate = getAccountCoverage(snapshot, account.id).at(-1)?.end;
    return endDate && endDate < asOfDate ? [{ ...account, endDate }] : [];
  });
}

function listExpectedCharges(snapshot: Snapshot, cycle: DateRange): ExpectedCharge[] {
  return listUpcomingCharges(snapshot.subscriptions, cycle).map(({ subscription, date }) => ({
    subscription,
    date,
    amount: convertToHome(snapshot, subscription.typicalAmount, subscription.currency),
  }));
}

/** Returns null when there are no transactions. */
export function calculateSafeToSpend(snapshot: Snapshot, today: IsoDate): SafeToSpend | null {
  const asOfDate = getAsOfDate(snapshot, today);
  if (asOfDate === null) {
    return null;
  }
  const { homeCurrency, bufferAmount } = snapshot.settings;
  const { range: cycle, nextPayday, source: cycleSource } = getPayCycle(snapshot, asOfDate);
  const { income, spend, missingCurrencies } = calculateRangeTotals(snapshot, cycle);
  const upcomingCharges = listExpectedCharges(snapshot, cycle);
  const upcomingTotal = sumAmounts(upcomingCharges.map((charge) => charge.amount ?? ZERO));
  const missingChargeCurrencies = upcomingCharges
    .filter((charge) => charge.amount === null)
    .map(({ subscription }) => subscription.currency);
  const amount = income.minus(spend).minus(upcomingTotal).minus(bufferAmount);
  const dailyAmount = Decimal.max(amount, ZERO)
    .dividedBy(Math.max(1, countDaysBetween(asOfDate, nextPayday)))
    .toDecimalPlaces(getCurrency(homeCurrency).minorUnits, Decimal.ROUND_DOWN);
  const isOutOfDate = today >= nextPayday;
  const laggingAccounts = listLaggingAccounts(snapshot, asOfDate);
  const hasLongLag = laggingAccounts.some(
    ({ endDate }) => countDaysBetween(endDate, asOfDate) > MAX_EXPECTED_LAG_DAYS,
  );
  return {
    amount,
    dailyAmount,
    income,
    spend,
    upcomingTotal,
    upcomingCharges,
    buffer: new Decimal(bufferAmount),
    cycle,
    cycleSource,
    nextPayday,
    asOfDate,
    isOutOfDate,
    laggingAccounts,
    needsNewerStatement: isOutOfDate || hasLongLag,
    missingCurrencies: [...new Set([...missingCurrencies, ...missingChargeCurrencies])].sort(),
  };
}
