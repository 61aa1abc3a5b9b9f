import type { IsoDate } from '@/types/primitives';
import type { Transaction } from '@/types/transactions';
import { groupByKey } from '@/utils/groupByKey';
import { Decimal, sumByAmount, ZERO } from '@/utils/money';

/** What one payer paid on one date. Pay can be split between accounts. */
export interface Payment {
  date: IsoDate;
  amount: Decimal;
  transactions: Transaction[];
  /** The account that received the largest part. */
  accountId: string;
  isUsualAmount: boolean;
  /** Far below the usual amount, like reimbursed expenses. */
  isMinor: boolean;
}

const RECENT_PAYMENT_COUNT = 12;

/** Above the median, because reimbursed expenses can outnumber the paydays. */
const USUAL_AMOUNT_QUANTILE = 0.65;
const USUAL_AMOUNT_TOLERANCE = 0.25;
const MINOR_AMOUNT_RATIO = 0.3;

export function getUsualAmount(payments: readonly Pick<Payment, 'amount'>[]): Decimal {
  const amounts = payments
    .slice(-RECENT_PAYMENT_COUNT)
    .map(({ amount }) => amount)
    .sort((a, b) => a.comparedTo(b));
  return amounts[Math.floor(amounts.length * USUAL_AMOUNT_QUANTILE)] ?? ZERO;
}

/** `inflows` are from one payer in one currency, oldest first. */
export function listPayments(inflows: readonly Transaction[]): Payment[] {
  const dailyTotals = [...groupByKey(inflows, ({ date }) => date).values()].map((transactions) => ({
    transactions,
    amount: sumByAmount(transactions),
  }));
  const usualAmount = getUsualAmount(dailyTotals);
  const minUsualAmount = usualAmount.times(1 - USUAL_AMOUNT_TOLERANCE);
  const maxUsualAmount = usualAmount.times(1 + USUAL_AMOUNT_TOLERANCE);
  const maxMinorAmount = usualAmount.times(MINOR_AMOUNT_RATIO);
  return dailyTotals.map(({ transactions, amount }) => {
    const { date, accountId } = transactions.reduce((largest, row) =>
      new Decimal(row.amount).greaterThan(largest.amount) ? row : largest,
    );
    const isUsualAmount = amount.gte(minUsualAmount) && amount.lte(maxUsualAmount);
    const isMinor = !isUsualAmount && amount.lessThan(maxMinorAmount);
    return { date, amount, transactions, accountId, isUsualAmount, isMinor };
  });
}
