import { convertToHome } from '@/domain/currency/convertToHome';
import { listTransactionMonths } from '@/domain/transactions/partitions';
import type { CurrencyCode, DateRange, IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { getCurrency } from '@/utils/currencies';
import { getMonthOfDate, getMonthRange, isDateInRange } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { memoizeByIdentity } from '@/utils/memoize';
import { isNegativeAmount, sumAmounts, toDecimalString, ZERO, type Decimal } from '@/utils/money';
import { listCompleteMonths } from './coverage';
import { createFlowClassifier, type FlowFields } from './flow';

/** Amounts are in the home currency. Spend is positive, and net of refunds. */
export interface Totals {
  spend: Decimal;
  income: Decimal;
  /** Adds up to `spend`. A value is negative where refunds exceed purchases. */
  spendByCategory: ReadonlyMap<string, Decimal>;
  /** The currencies of the rows that are left out for lack of an exchange rate. */
  missingCurrencies: CurrencyCode[];
}

export interface MerchantSpend {
  merchant: string;
  spend: Decimal;
  /** The number of payments. Refunds reduce `spend` and are not counted. */
  count: number;
}

type TotalsTables = Pick<Snapshot, 'accounts' | 'categories' | 'settings' | 'fxRates'>;
type LedgerTables = TotalsTables & Pick<Snapshot, 'transactionsByMonth'>;

/** The sum of rows that are classified and converted alike. It depends on no other table. */
type Subtotal = FlowFields & Pick<Transaction, 'currency'>;

const AVERAGE_MONTH_COUNT = 3;

function listSubtotals(transactions: readonly Transaction[]): Subtotal[] {
  const groups = groupByKey(
    transactions.filter(({ excluded }) => !excluded),
    (row) => `${row.accountId} ${row.categoryId} ${row.currency} ${isNegativeAmount(row.amount)}`,
  );
  return [...groups.values()].map((rows) => {
    const { accountId, categoryId, currency } = rows[0];
    const amount = toDecimalString(sumAmounts(rows.map((row) => row.amount)));
    return { accountId, categoryId, currency, amount, excluded: false };
  });
}

const listPartitionSubtotals = memoizeByIdentity(listSubtotals);

/** Rounds to minor units, so that the displayed parts of a total add up to it. */
function convertSubtotal(tables: TotalsTables, { amount, currency }: Subtotal): Decimal | null {
  const { minorUnits } = getCurrency(tables.settings.homeCurrency);
  return convertToHome(tables, amount, currency)?.toDecimalPlaces(minorUnits) ?? null;
}

function combineSubtotals(tables: TotalsTables, subtotals: readonly Subtotal[]): Totals {
  const classifyFlow = createFlowClassifier(tables);
  const spendByCategory = new Map<string, Decimal>();
  const missingCurrencies = new Set<CurrencyCode>();
  let income = ZERO;
  for (const subtotal of subtotals) {
    const flow = classifyFlow(subtotal);
    if (flow === null) {
      continue;
    }
    const amount = convertSubtotal(tables, subtotal);
    if (amount === null) {
      missingCurrencies.add(subtotal.currency);
    } else if (flow === 'income') {
      income = income.plus(amount);
    } else {
      const { categoryId } = subtotal;
      spendByCategory.set(categoryId, (spendByCategory.get(categoryId) ?? ZERO).minus(amount));
    }
  }
  return {
    spend: sumAmounts([...spendByCategory.values()]),
    income,
    spendByCategory,
    missingCurrencies: [...missingCurrencies].sort(),
  };
}

export function calculateTotals(
  tables: TotalsTables,
  transactions: readonly Transaction[],
): Totals {
  return combineSubtotals(tables, listSubtotals(transactions));
}

export function calculateMonthlyTotals(tables: LedgerTables, month: IsoMonth): Totals {
  return combineSubtotals(tables, listPartitionSubtotals(tables.transactionsByMonth[month] ?? []));
}

export function calculateRangeTotals(tables: LedgerTables, range: DateRange): Totals {
  const firstMonth = getMonthOfDate(range.start);
  const lastMonth = getMonthOfDate(range.end);
  const subtotals = listTransactionMonths(tables.transactionsByMonth)
    .filter((month) => month >= firstMonth && month <= lastMonth)
    .flatMap((month) => {
      const partition = tables.transactionsByMonth[month] ?? [];
      const { start, end } = getMonthRange(month);
      return start >= range.start && end <= range.end
        ? listPartitionSubtotals(partition)
        : listSubtotals(partition.filter(({ date }) => isDateInRange(date, range)));
    });
  return combineSubtotals(tables, subtotals);
}

/** Returns null when there is no income to divide by. */
export function calculateSavingsRate(totals: Pick<Totals, 'income' | 'spend'>): Decimal | null {
  const { income, spend } = totals;
  return income.isZero() ? null : income.minus(spend).dividedBy(income);
}

/** Averages the latest complete months, or the latest incomplete ones when none is complete. */
export function calculateAverageMonthlySpend(
  tables: LedgerTables & Pick<Snapshot, 'statements'>,
): { amount: Decimal; months: IsoMonth[]; isComplete: boolean } | null {
  const completeMonths = listCompleteMonths(tables);
  const isComplete = completeMonths.length > 0;
  const allMonths = isComplete ? completeMonths : listTransactionMonths(tables.transactionsByMonth);
  const months = allMonths.slice(-AVERAGE_MONTH_COUNT);
  if (months.length === 0) {
    return null;
  }
  const total = sumAmounts(months.map((month) => calculateMonthlyTotals(tables, month).spend));
  return { amount: total.dividedBy(months.length), months, isComplete };
}

/** Lists the merchants with positive net spend in `transactions`, largest first. */
export function listTopMerchants(
  tables: TotalsTables,
  transactions: readonly Transaction[],
): MerchantSpend[] {
  const classifyFlow = createFlowClassifier(tables);
  const spendRows = transactions.filter((row) => classifyFlow(row) === 'spend');
  return [...groupByKey(spendRows, ({ merchant }) => merchant)]
    .map(([merchant, rows]) => ({
      merchant,
      spend: sumAmounts(
        listSubtotals(rows).map((subtotal) => convertSubtotal(tables, subtotal) ?? ZERO),
      ).negated(),
      count: rows.filter(({ amount }) => isNegativeAmount(amount)).length,
    }))
    .filter(({ spend }) => spend.greaterThan(0))
    .sort((a, b) => b.spend.comparedTo(a.spend) || (a.merchant < b.merchant ? -1 : 1));
}
