import { CATEGORY_IDS } from '@/constants/categories';
import { hasRefundWording } from '@/domain/categorization/descriptionWording';
import { listTransactionMonths } from '@/domain/transactions/partitions';
import type { CurrencyCode, IsoMonth } from '@/types/primitives';
import type { Snapshot } from '@/types/store';
import type { Transaction } from '@/types/transactions';
import { addMonthsToMonth } from '@/utils/dates';
import { groupByKey } from '@/utils/groupByKey';
import { memoizeByIdentity, memoizeByValue } from '@/utils/memoize';
import { Decimal, isNegativeAmount, sumAmounts, sumByAmount } from '@/utils/money';
import { getBaseCategory, getBaseKind } from '../baseCategory';
import { listPartitionPatternRows } from '../patternRows';
import { getUsualAmount, listPayments } from './payments';

/** What one payer paid in one currency in one month. */
interface PayerTotal {
  rows: [Transaction, ...Transaction[]];
  total: Decimal;
}

interface MerchantMonth extends PayerTotal {
  month: IsoMonth;
  /** `total` as a fraction of the money that arrives or leaves in a month. */
  turnoverShare: Decimal;
}

const MIN_REPEATED_PAY_SHARE = 0.1;
const MIN_SINGLE_PAY_SHARE = 0.5;

/** An employee's own refunds are smaller than this fraction of the usual pay. */
const MAX_REFUND_RATIO = 0.2;
const RECENT_ROW_COUNT = 12;

/** A refund arrives in the month of its purchase or in one of the next two. */
const PURCHASE_MONTH_OFFSETS = [-2, -1, 0];

/** The adjacent months give the turnover when only a few days of a month are imported. */
const TURNOVER_MONTH_OFFSETS = [-1, 0, 1];

/** A loan, a claim or a cancelled trip can be as large as pay, but does not repeat. */
const LARGE_INFLOW_CATEGORY_IDS: readonly string[] = [
  CATEGORY_IDS.debtRepayments,
  CATEGORY_IDS.insurance,
  CATEGORY_IDS.travel,
];

function isUnpairedInflow({ amount, transferCounterpart }: Transaction): boolean {
  return !isNegativeAmount(amount) && !transferCounterpart;
}

/** Lists the few payers whose share of the partition's inflows is large enough to be pay. */
const listLargePayers = memoizeByIdentity((partition: readonly Transaction[]): PayerTotal[] => {
  const inflows = listPartitionPatternRows(partition).filter(isUnpairedInflow);
  return [...groupByKey(inflows, ({ currency }) => currency).values()].flatMap((currencyRows) => {
    const minTotal = sumByAmount(currencyRows).times(MIN_REPEATED_PAY_SHARE);
    return [...groupByKey(currencyRows, ({ merchant }) => merchant).values()]
      .map((rows) => ({ rows, total: sumByAmount(rows) }))
      .filter(({ total }) => total.gte(minTotal));
  });
});

const getTurnoverLookup = memoizeByIdentity((partition: readonly Transaction[]) =>
  memoizeByValue((currency: CurrencyCode) => {
    const rows = partition.filter((row) => row.currency === currency && !row.transferCounterpart);
    const outflows = rows.filter(({ amount }) => isNegativeAmount(amount));
    return Decimal.max(sumByAmount(rows.filter(isUnpairedInflow)), sumByAmount(outflows).negated());
  }),
);

const getPurchaseTotalLookup = memoizeByIdentity((partition: readonly Transaction[]) =>
  memoizeByValue((merchant: string) =>
    sumByAmount(
      partition.filter((row) => row.merchant === merchant && isNegativeAmount(row.amount)),
    ).negated(),
  ),
);

const isLabeledRefund = memoizeByIdentity(({ description }: Transaction) =>
  hasRefundWording(description),
);

function listPartitions(
  { transactionsByMonth }: Snapshot,
  month: IsoMonth,
  monthOffsets: readonly number[],
): (readonly Transaction[])[] {
  return monthOffsets.map((offset) => transactionsByMonth[addMonthsToMonth(month, offset)] ?? []);
}

/** Lists the merchants that paid more in `month` than recent purchases could have refunded. */
function listMerchantMonths(snapshot: Snapshot, month: IsoMonth): MerchantMonth[] {
  const partition = snapshot.transactionsByMonth[month] ?? [];
  const hasExpenseCategory = (row: Transaction): boolean =>
    getBaseKind(snapshot, row) === 'expense';
  if (!listPartitionPatternRows(partition).some(hasExpenseCategory)) {
    return [];
  }
  return listLargePayers(partition)
    .filter(({ rows }) => rows.some(hasExpenseCategory))
    .flatMap(({ rows, total }) => {
      const { merchant, currency } = rows[0];
      const purchaseTotals = listPartitions(snapshot, month, PURCHASE_MONTH_OFFSETS).map(
        (partition) => getPurchaseTotalLookup(partition)(merchant),
      );
      if (total.lte(sumAmounts(purchaseTotals))) {
        return [];
      }
      const turnovers = listPartitions(snapshot, month, TURNOVER_MONTH_OFFSETS).map((partition) =>
        getTurnoverLookup(partition)(currency),
      );
      return { rows, total, month, turnoverShare: total.dividedBy(Decimal.max(...turnovers)) };
    });
}

function isMainIncome({ rows, turnoverShare }: MerchantMonth): boolean {
  return (
    turnoverShare.gte(MIN_SINGLE_PAY_SHARE) &&
    !LARGE_INFLOW_CATEGORY_IDS.includes(getBaseCategory(rows[0]).categoryId)
  );
}

/** `merchantMonths` belong to one merchant. */
function isEmployer(merchantMonths: readonly MerchantMonth[]): boolean {
  const payMonths = merchantMonths
    .filter(({ turnoverShare }) => turnoverShare.gte(MIN_REPEATED_PAY_SHARE))
    .map(({ month }) => month);
  return (
    merchantMonths.some(isMainIncome) ||
    payMonths.some((month) => payMonths.includes(addMonthsToMonth(month, 1)))
  );
}

/**
 * An employer can be a known merchant, whose inflows the keywords read as refunds. Returns a
 * predicate for the inflows that are pay instead.
 */
export function createMerchantPayPredicate(snapshot: Snapshot): (inflow: Transaction) => boolean {
  const merchantMonths = listTransactionMonths(snapshot.transactionsByMonth).flatMap((month) =>
    listMerchantMonths(snapshot, month),
  );
  const minPayByEmployer = new Map<string, Decimal>();
  for (const [merchant, months] of groupByKey(merchantMonths, ({ rows }) => rows[0].merchant)) {
    if (isEmployer(months)) {
      const payments = listPayments(months.flatMap(({ rows }) => rows).slice(-RECENT_ROW_COUNT));
      minPayByEmployer.set(merchant, getUsualAmount(payments).times(MAX_REFUND_RATIO));
    }
  }
  return (inflow) =>
    minPayByEmployer.get(inflow.merchant)?.lte(inflow.amount) === true && !isLabeledRefund(inflow);
}
