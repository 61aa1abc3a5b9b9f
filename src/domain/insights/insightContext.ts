import { listCompleteMonths } from '@/domain/cash-flow/coverage';
import { createFlowClassifier } from '@/domain/cash-flow/flow';
import { convertToHome, createFloatRateLookup } from '@/domain/currency/convertToHome';
import { isBillCategory, isMerchantCategory } from '@/domain/subscriptions/categoryGroups';
import { toMagnitude } from '@/domain/subscriptions/charges';
import { getOriginalMerchant } from '@/domain/subscriptions/getOriginalMerchant';
import { listTransactionsInRange } from '@/domain/transactions/partitions';
import type { InsightLink } from '@/types/insights';
import type { CurrencyCode, DateRange, IsoDate, IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { addDaysToDate, addMonthsToDate, MONTHS_PER_YEAR } from '@/utils/dates';
import { formatMoney } from '@/utils/formatMoney';
import { formatNearbyDate, formatNearbyMonth } from '@/utils/formatNearbyDate';
import { groupByKey } from '@/utils/groupByKey';
import { isNegativeAmount, ZERO, type Amount, type Decimal } from '@/utils/money';
import { getRecord } from '@/utils/records';

/** What the detectors share, computed once. */
export interface InsightContext {
  snapshot: Snapshot;
  today: IsoDate;
  /** The year up to the latest imported date. Anything earlier is stale. */
  range: DateRange;
  /** Every complete month, oldest first. */
  completeMonths: readonly IsoMonth[];
  /** The payments and refunds in `range`, oldest first. */
  spendRows: readonly Transaction[];
  spendRowsByMerchant: ReadonlyMap<string, readonly Transaction[]>;
  /** The IDs of the charges of every subscription and bill that is not dismissed. */
  recurringIds: ReadonlySet<string>;
  /** The median `getHomeMagnitude` of the purchases in `range`. */
  medianPurchaseMagnitude: number;
  /** For comparing amounts across currencies. Zero when the row's currency has no rate. */
  getHomeMagnitude: (row: Transaction) => number;
  /** Zero when `currency` has no rate. */
  toHomeAmount: (amount: Amount, currency: CurrencyCode) => Decimal;
  /** `currency` defaults to the home currency. */
  formatAmount: (amount: Amount, currency?: CurrencyCode) => string;
  formatDay: (date: IsoDate) => string;
  /** Adds the year to a month that is a year old or more. */
  formatMonthName: (month: IsoMonth) => string;
  getAccountName: (accountId: string) => string;
  /** Identifies a merchant in an insight's ID, before and after a rename. */
  getMerchantKey: (merchant: string) => string;
}

/** Returns the `monthCount` months that end on `end`. */
export function getTrailingRange(end: IsoDate, monthCount: number): DateRange {
  return { start: addMonthsToDate(addDaysToDate(end, 1), -monthCount), end };
}

export function isPurchase({ amount, categoryId }: Transaction): boolean {
  return isNegativeAmount(amount) && isMerchantCategory(categoryId) && !isBillCategory(categoryId);
}

/** Returns the lower median, or 0 when `values` is empty. */
export function getMedian(values: readonly number[]): number {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) / 2)] ?? 0;
}

export function createTransactionsLink(title: string, ids: readonly string[]): InsightLink {
  return { type: 'transactions', title, filter: { ids: ids.join(',') }, count: ids.length };
}

export function createInsightContext(
  snapshot: Snapshot,
  today: IsoDate,
  latestDate: IsoDate,
): InsightContext {
  const { homeCurrency } = snapshot.settings;
  const range = getTrailingRange(latestDate, MONTHS_PER_YEAR);
  const classifyFlow = createFlowClassifier(snapshot);
  const spendRows = listTransactionsInRange(snapshot.transactionsByMonth, range).filter(
    (row) => classifyFlow(row) === 'spend',
  );
  const getRate = createFloatRateLookup(snapshot);
  const getHomeMagnitude = (row: Transaction): number =>
    toMagnitude(row.amount) * getRate(row.currency);
  const purchaseMagnitudes = spendRows.filter(isPurchase).map(getHomeMagnitude);
  return {
    snapshot,
    today,
    range,
    completeMonths: listCompleteMonths(snapshot),
    spendRows,
    spendRowsByMerchant: groupByKey(spendRows, ({ merchant }) => merchant),
    recurringIds: new Set(
      snapshot.subscriptions
        .filter(({ status }) => status !== 'dismissed')
        .flatMap(({ transactionIds }) => transactionIds),
    ),
    medianPurchaseMagnitude: getMedian(purchaseMagnitudes.filter((magnitude) => magnitude > 0)),
    getHomeMagnitude,
    toHomeAmount: (amount, currency) => convertToHome(snapshot, amount, currency) ?? ZERO,
    formatAmount: (amount, currency = homeCurrency) =>
      formatMoney(amount, currency, { homeCurrency }),
    formatDay: (date) => formatNearbyDate(date, today),
    formatMonthName: (month) => formatNearbyMonth(month, today),
    getAccountName: (accountId) => getRecord(snapshot.accounts, accountId).name,
    getMerchantKey: (merchant) => getOriginalMerchant(snapshot.merchantAliases, merchant),
  };
}
