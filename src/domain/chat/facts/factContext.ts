import { listCompleteMonths } from '@/domain/cash-flow/coverage';
import { listTransactionMonths } from '@/domain/transactions/partitions';
import type { CurrencyCode, DateRange, IsoDate, IsoMonth } from '@/types/primitives';
import { getMonthOfDate, getMonthRange } from '@/utils/dates';
import { formatMoney } from '@/utils/formatMoney';
import { formatNearbyDate } from '@/utils/formatNearbyDate';
import type { Amount } from '@/utils/money';
import { describePeriod, getDataRange, intersectRanges, type PeriodWording } from '../periods';
import type { ChatInputs, Query } from '../question/query';

/** What every fact builder receives. */
export interface FactContext extends ChatInputs {
  query: Query;
  /** Only `today` when there are no transactions. */
  dataRange: DateRange;
  /** `currency` defaults to the home currency. */
  formatAmount: (amount: Amount, currency?: CurrencyCode) => string;
  formatDay: (date: IsoDate) => string;
  describeRange: (range: DateRange) => PeriodWording;
}

export function createFactContext(query: Query, inputs: ChatInputs): FactContext {
  const { snapshot, today } = inputs;
  const { homeCurrency } = snapshot.settings;
  return {
    ...inputs,
    query,
    dataRange: getDataRange(snapshot) ?? { start: today, end: today },
    formatAmount: (amount, currency = homeCurrency) =>
      formatMoney(amount, currency, { homeCurrency }),
    formatDay: (date) => formatNearbyDate(date, today),
    describeRange: (range) => describePeriod(range, today),
  };
}

/** Lists the complete months in `range`, or its months with transactions when none is complete. */
export function listUsableMonths(
  { snapshot, dataRange }: FactContext,
  range = dataRange,
): IsoMonth[] {
  const isInRange = (month: IsoMonth): boolean =>
    intersectRanges(getMonthRange(month), range) !== null;
  const completeMonths = listCompleteMonths(snapshot).filter(isInRange);
  return completeMonths.length > 0
    ? completeMonths
    : listTransactionMonths(snapshot.transactionsByMonth).filter(isInRange);
}

export function getLatestMonthRange(context: FactContext): DateRange {
  return getMonthRange(listUsableMonths(context).at(-1) ?? getMonthOfDate(context.dataRange.end));
}

/** Returns the range from the first of the sorted `months` to the last. */
export function getRangeOfMonths(
  { dataRange }: FactContext,
  months: readonly IsoMonth[],
): DateRange {
  const [firstMonth] = months;
  const lastMonth = months.at(-1);
  return firstMonth && lastMonth
    ? { start: getMonthRange(firstMonth).start, end: getMonthRange(lastMonth).end }
    : dataRange;
}
